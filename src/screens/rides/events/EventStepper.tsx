import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useFormatter} from '../../../account/useSettings';
import {IconButton} from '../../../components/IconButton';
import {Row} from '../../../components/layout/Row';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {EVENT_LABEL_NAMES} from '../../../rides/eventLabels';
import {colors, radii, sizes, spacing} from '../../../theme';
import type {RideView} from '../track/useRideView';
import {formatEventHeadline} from './eventText';
import {useEventSheet} from './useEventSheet';

/**
 * Steps through the stops and turnarounds in time order. Pressing the focused one edits its label.
 */
export function EventStepper({view}: {view: RideView}): ReactElement {
  const formatter = useFormatter();
  const {sheet, openSheet} = useEventSheet();
  const {events} = view;
  const focusIndex = events.findIndex(({id}) => id === view.focus?.id);
  const event = events[focusIndex];

  function focusEventAt(index: number): void {
    const nextEvent = events.at(index % events.length);
    if (nextEvent) {
      view.focusEvent(nextEvent);
    }
  }

  return (
    <Row>
      <IconButton
        icon={ChevronLeft}
        label="Previous marker"
        onPress={() => focusEventAt(Math.max(focusIndex, 0) - 1)}
      />
      <Touchable
        onPress={() => (event ? openSheet(event) : focusEventAt(0))}
        style={styles.summary}>
        <Text variant="bodyStrong" align="center">
          {event ? formatEventHeadline(event, formatter) : 'Stops and turnarounds'}
        </Text>
        <Text variant="caption" color="accent" align="center">
          {!event && `Step through ${formatter.formatCount(events.length, 'marker')}`}
          {event && (event.label ? EVENT_LABEL_NAMES[event.label] : 'Add a label')}
        </Text>
      </Touchable>
      <IconButton
        icon={ChevronRight}
        label="Next marker"
        onPress={() => focusEventAt(focusIndex + 1)}
      />
      {sheet}
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: {
    flex: 1,
    minHeight: sizes.button,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
});
