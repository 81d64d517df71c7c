import {getMetresPerPixel} from '@roostline/core/geo/mercator';
import type {GeoPoint} from '@roostline/core/geo/point';
import {estimateDistanceM} from '@roostline/core/geo/projection';

/**
 * Groups the `points` that lie within `radiusPixels` of a group's first member on a map at `zoom`.
 * Keeps their order.
 */
export function clusterPoints<Point extends GeoPoint>(
  points: readonly Point[],
  zoom: number,
  radiusPixels: number,
): [Point, ...Point[]][] {
  const clusters: [Point, ...Point[]][] = [];
  for (const point of points) {
    const radiusM = radiusPixels * getMetresPerPixel(point.lat, zoom);
    const cluster = clusters.find(([first]) => estimateDistanceM(first, point) <= radiusM);
    if (cluster) {
      cluster.push(point);
    } else {
      clusters.push([point]);
    }
  }
  return clusters;
}
