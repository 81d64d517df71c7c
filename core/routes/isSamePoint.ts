import type {GeoPoint} from '../geo/point';

export function isSamePoint(a: GeoPoint, b: GeoPoint): boolean {
  return a.lat === b.lat && a.lon === b.lon;
}
