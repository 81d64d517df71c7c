import {useNavigation} from '@react-navigation/native';
import type {RideAnalysis} from '@roostline/core/rides/analysis';
import Maximize from 'lucide-react-native/icons/maximize-2';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {MapButton} from '../../../components/map/MapButton';
import {type MapInsets, MapInsetsContext} from '../../../components/map/mapInsets';
import type {NumberedEvent} from '../../../rides/rideFocus';
import {spacing} from '../../../theme';
import {MapCaption} from '../track/MapCaption';
import {RideMap} from '../track/RideMap';
import type {RideView} from '../track/useRideView';
import {useTrackDrawing} from '../track/useTrackDrawing';

const INSETS: MapInsets = {
  covered: {top: 0, right: 0, bottom: 0, left: 0},
  fitPadding: {top: 26, right: 68, bottom: 30, left: 36},
};

interface MapPreviewProps {
  view: RideView;
  analysis: RideAnalysis;
  onEventPress: (event: NumberedEvent) => void;
}

export function MapPreview({view, analysis, onEventPress}: MapPreviewProps): ReactElement {
  const navigation = useNavigation();
  const drawing = useTrackDrawing(analysis, view.focus);
  return (
    <>
      <MapInsetsContext value={INSETS}>
        <RideMap view={view} drawing={drawing} isInteractive={false} onEventPress={onEventPress} />
      </MapInsetsContext>
      <View style={styles.controls}>
        <MapButton
          icon={Maximize}
          label="Full-screen map"
          onPress={() => navigation.navigate('RideMap', {rideId: view.ride.id})}
        />
        {view.focus && (
          <MapButton
            icon={ZoomOut}
            label="Show the whole ride"
            onPress={() => view.setFocus(undefined)}
          />
        )}
      </View>
      <View style={styles.caption}>
        <MapCaption view={view} drawing={drawing} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  controls: {position: 'absolute', top: spacing.sm, right: spacing.sm, gap: spacing.sm},
  caption: {paddingHorizontal: spacing.lg, paddingVertical: 7},
});
