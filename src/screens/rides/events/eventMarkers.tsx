import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {PIN_SIZE} from '../../../components/map/MapPin';
import {Text} from '../../../components/Text';
import type {MapMarker} from '../../../device/mapView';
import {clusterPoints} from '../../../rides/clusterPoints';
import type {NumberedEvent} from '../../../rides/rideFocus';
import {colors, sizes} from '../../../theme';
import {mapColors} from '../../../theme/map';
import {EventPin} from './EventPin';

export interface EventMarker extends MapMarker {
  /** The event that a press focuses. Repeated presses step through the events under one marker. */
  nextEvent: NumberedEvent;
}

interface ClusterPinProps {
  event: NumberedEvent;
  otherCount: number;
  isFocused: boolean;
}

function ClusterPin({event, otherCount, isFocused}: ClusterPinProps): ReactElement {
  return (
    <View style={[styles.frame, isFocused && styles.focused]}>
      <EventPin event={event} />
      {otherCount > 0 && (
        <View style={styles.badge}>
          <Text
            variant="captionStrong"
            color="onAccent"
            maxFontSizeMultiplier={1}
            style={styles.count}>
            +{otherCount}
          </Text>
        </View>
      )}
    </View>
  );
}

/** Events that would overlap at `zoom` share one marker. */
export function createEventMarkers(
  events: readonly NumberedEvent[],
  zoom: number,
  focusId: string | undefined,
): EventMarker[] {
  return clusterPoints(events, zoom, PIN_SIZE).map(cluster => {
    const focusIndex = cluster.findIndex(({id}) => id === focusId);
    const event = cluster[focusIndex] ?? cluster[0];
    const otherCount = cluster.length - 1;
    return {
      id: cluster[0].id,
      point: event,
      size: sizes.target,
      label: `${event.title} marker${otherCount > 0 ? `, and ${otherCount} more here` : ''}`,
      content: <ClusterPin event={event} otherCount={otherCount} isFocused={focusIndex >= 0} />,
      nextEvent: cluster[focusIndex + 1] ?? cluster[0],
    };
  });
}

const styles = StyleSheet.create({
  frame: {
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.target / 2,
  },
  focused: {backgroundColor: mapColors.positionHalo},
  badge: {
    position: 'absolute',
    top: 1,
    right: 0,
    paddingHorizontal: 3,
    borderRadius: 9,
    borderWidth: 1,
    borderColor: colors.background,
    backgroundColor: colors.text,
  },
  count: {fontSize: 10, lineHeight: 15},
});
