import type {GeoPoint} from '@roostline/core/geo/point';
import {StyleSheet, View} from 'react-native';
import type {MapMarker} from '../../device/mapView';
import {mapColors} from '../../theme/map';

const HALO_SIZE = 52;
const DOT_SIZE = 24;

const styles = StyleSheet.create({
  halo: {
    width: HALO_SIZE,
    height: HALO_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: HALO_SIZE / 2,
    backgroundColor: mapColors.positionHalo,
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    borderWidth: 3,
    borderColor: mapColors.trackCasing,
    backgroundColor: mapColors.position,
  },
});

// One element for every fix, so that a move does not render the marker again.
const content = (
  <View style={styles.halo}>
    <View style={styles.dot} />
  </View>
);

/**
 * The rider's position. Returns a list, empty while the position is unknown, to spread into
 * `markers`.
 */
export function createPositionMarkers(point: GeoPoint | undefined): MapMarker[] {
  return point ? [{id: 'position', point, content, size: HALO_SIZE, label: 'Your position'}] : [];
}
