import type {GeoPoint} from '@roostline/core/geo/point';
import Flag from 'lucide-react-native/icons/flag';
import Play from 'lucide-react-native/icons/play';
import {StyleSheet, View} from 'react-native';
import type {MapMarker} from '../../../device/mapView';
import {colors} from '../../../theme';
import {mapColors} from '../../../theme/map';

const DOT_SIZE = 22;

const styles = StyleSheet.create({
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: DOT_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.background,
  },
  start: {backgroundColor: colors.ok},
  finish: {backgroundColor: colors.text},
  cursor: {borderWidth: 4, borderColor: colors.text, backgroundColor: mapColors.position},
});

const iconProps = {size: 10, color: colors.background, fill: colors.background};

// One element for each marker, so that moving it does not render it again.
const MARKERS = {
  start: {
    label: 'Start',
    content: (
      <View style={[styles.dot, styles.start]}>
        <Play {...iconProps} />
      </View>
    ),
  },
  finish: {
    label: 'Finish',
    content: (
      <View style={[styles.dot, styles.finish]}>
        <Flag {...iconProps} />
      </View>
    ),
  },
  cursor: {label: 'Chart position', content: <View style={[styles.dot, styles.cursor]} />},
};

/** Returns a list, empty without a `point`, to spread into `markers`. */
export function createTrackMarkers(
  id: keyof typeof MARKERS,
  point: GeoPoint | undefined,
): MapMarker[] {
  return point ? [{id, point, size: DOT_SIZE, ...MARKERS[id]}] : [];
}
