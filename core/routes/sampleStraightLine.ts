import {interpolatePoint} from '../geo/distance';
import type {GeoPoint} from '../geo/point';
import {estimateDistanceM} from '../geo/projection';

const SPACING_M = 30;
const MAX_LEG_COUNT = 500;

/** Points from `from` to `to`, close enough together to carry an elevation profile. */
export function sampleStraightLine(from: GeoPoint, to: GeoPoint): GeoPoint[] {
  const legCount = Math.min(MAX_LEG_COUNT, Math.ceil(estimateDistanceM(from, to) / SPACING_M) || 1);
  const innerPoints = Array.from({length: legCount - 1}, (_, index) =>
    interpolatePoint(from, to, (index + 1) / legCount),
  );
  return [from, ...innerPoints, to];
}
