import {measureBearingDeg} from '@roostline/core/geo/distance';
import {isLoop} from '@roostline/core/geo/measureRoute';
import type {GeoPoint} from '@roostline/core/geo/point';
import {type MeasuredLine, findPointAt, getLengthM} from '@roostline/core/routes/measuredLine';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Flag from 'lucide-react-native/icons/flag';
import Play from 'lucide-react-native/icons/play';
import {View} from 'react-native';
import {MapPin, PIN_SIZE} from '../../../components/map/MapPin';
import type {MapMarker} from '../../../device/mapView';

// Asymmetric, so that the arrows on the two legs of an out-and-back do not coincide.
const ARROW_FRACTIONS = [0.11, 0.26, 0.41, 0.55, 0.69, 0.83];
// An arrow shows the bearing over this share of the route, not that of one bend.
const ARROW_SPAN_FRACTION = 0.01;

/** The start and, unless `points` is a loop, the finish. */
export function createEndMarkers(points: readonly GeoPoint[]): MapMarker[] {
  const [start] = points;
  const finish = points.at(-1);
  if (!start || !finish) {
    return [];
  }
  if (isLoop(points)) {
    const content = <MapPin icon={Flag} backgroundColor="ok" />;
    return [{id: 'route-start', point: start, content, size: PIN_SIZE, label: 'Start and finish'}];
  }
  return [
    {
      id: 'route-finish',
      point: finish,
      content: <MapPin icon={Flag} />,
      size: PIN_SIZE,
      label: 'Finish',
    },
    {
      id: 'route-start',
      point: start,
      content: <MapPin icon={Play} backgroundColor="ok" />,
      size: PIN_SIZE,
      label: 'Start',
    },
  ];
}

/** Arrows in the direction of `line`, for a north-up map that shows all of it. */
export function createArrowMarkers(line: MeasuredLine): MapMarker[] {
  const lengthM = getLengthM(line);
  return ARROW_FRACTIONS.map((fraction, index) => {
    const alongM = lengthM * fraction;
    const bearingDeg = measureBearingDeg(
      findPointAt(line, alongM - lengthM * ARROW_SPAN_FRACTION),
      findPointAt(line, alongM + lengthM * ARROW_SPAN_FRACTION),
    );
    return {
      id: `route-arrow-${index}`,
      point: findPointAt(line, alongM),
      size: PIN_SIZE,
      content: (
        <View style={{transform: [{rotate: `${bearingDeg}deg`}]}}>
          <MapPin icon={ArrowUp} />
        </View>
      ),
    };
  });
}
