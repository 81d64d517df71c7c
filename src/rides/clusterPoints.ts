import type {GeoPoint} from '@roostline/core/geo/point';
import {METRES_PER_DEGREE, RADIANS_PER_DEGREE, estimateDistanceM} from '@roostline/core/geo/projection';

const TILE_SIZE_POINTS = 256;

/** Groups the `points` that lie within `radiusPoints` of a group's first member on a map at `zoom`. Keeps their order. */
export function clusterPoints<Point extends GeoPoint>(
  points: readonly Point[],
  zoom: number,
  radiusPoints: number,
): [Point, ...Point[]][] {
  const equatorRadiusM = (radiusPoints * 360 * METRES_PER_DEGREE) / (TILE_SIZE_POINTS * 2 ** zoom);
  const clusters: [Point, ...Point[]][] = [];
  for (const point of points) {
    const radiusM = equatorRadiusM * Math.cos(point.lat * RADIANS_PER_DEGREE);
    const cluster = clusters.find(([first]) => estimateDistanceM(first, point) <= radiusM);
    if (cluster) {
      cluster.push(point);
    } else {
      clusters.push([point]);
    }
  }
  return clusters;
}
