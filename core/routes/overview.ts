import type {GeoPoint} from '../geo/point';
import {simplifyLine} from '../geo/simplifyLine';
import {MAX_OVERVIEW_POINTS, type Route} from '../records/routes';

const MAX_DISPLAY_POINTS = 3000;

/** Simplifies `points` only as far as needed to keep at most `maxCount`. */
export function limitPointCount<Point extends GeoPoint>(
  points: readonly Point[],
  maxCount: number,
): readonly Point[] {
  let remaining = points;
  for (let toleranceM = 1; remaining.length > maxCount; toleranceM *= 1.5) {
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
