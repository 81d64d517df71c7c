import {measureRoute} from '../geo/measureRoute';
import type {GeoPoint} from '../geo/point';
import {simplifyLine} from '../geo/simplifyLine';
import {MAX_OVERVIEW_POINTS, type Route} from '../records/routes';

const MAX_DISPLAY_POINTS = 3000;
// A trail needs a tolerance of about this share of its point spacing, so one or two passes suffice.
const FIRST_TOLERANCE_RATIO = 0.04;

/** Simplifies `points` only as far as needed to keep at most `maxCount`. */
export function limitPointCount<Point extends GeoPoint>(
  points: readonly Point[],
  maxCount: number,
): readonly Point[] {
  if (points.length <= maxCount) {
    return points;
  }
  const meanSpacingM = measureRoute(points).distanceM / maxCount;
  const firstToleranceM = Math.max(1, meanSpacingM * FIRST_TOLERANCE_RATIO);
  let remaining = points;
  for (let toleranceM = firstToleranceM; remaining.length > maxCount; toleranceM *= 1.5) {
    remaining = simplifyLine(remaining, toleranceM);
  }
  return remaining;
}

export function simplifyForDisplay<Point extends GeoPoint>(
  points: readonly Point[],
): readonly Point[] {
  return limitPointCount(points, MAX_DISPLAY_POINTS);
}

export function createOverview(points: readonly GeoPoint[]): Route['overview'] {
  return limitPointCount(points, MAX_OVERVIEW_POINTS).map(({lat, lon}) => [
    Number(lat.toFixed(5)),
    Number(lon.toFixed(5)),
  ]);
}

export function readOverview(overview: Route['overview']): GeoPoint[] {
  return overview.map(([lat, lon]) => ({lat, lon}));
}
