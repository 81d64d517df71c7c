import type {GeoPoint} from './point';

/** The radius that geolib uses, so projected and great-circle distances agree. */
export const EARTH_RADIUS_M = 6_378_137;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Metres east (`x`) and north (`y`) of a projection's origin. */
export interface PlanePoint {
  x: number;
  y: number;
}

export interface Projection {
  project(point: GeoPoint): PlanePoint;
  unproject(point: PlanePoint): GeoPoint;
}

/** Wraps a longitude, or a difference of longitudes or bearings, into the range -180 to 180. */
export function wrapDegrees(degrees: number): number {
  return degrees >= -180 && degrees <= 180 ? degrees : degrees - 360 * Math.round(degrees / 360);
}

/**
 * Equirectangular projection. At 45° latitude its scale is off by 0.16% per 10 km from `origin`.
 */
export function createProjection(origin: GeoPoint): Projection {
  const metresPerDegreeLon = METRES_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE);
  return {
    project: ({lat, lon}) => ({
      x: wrapDegrees(lon - origin.lon) * metresPerDegreeLon,
      y: (lat - origin.lat) * METRES_PER_DEGREE,
    }),
    unproject: ({x, y}) => ({
      lat: origin.lat + y / METRES_PER_DEGREE,
      lon: wrapDegrees(origin.lon + x / metresPerDegreeLon),
    }),
  };
}

/** Planar distance at the points' mean latitude, for points up to a few kilometres apart. */
export function estimateDistanceM(from: GeoPoint, to: GeoPoint): number {
  const east =
    wrapDegrees(to.lon - from.lon) * Math.cos(((from.lat + to.lat) / 2) * RADIANS_PER_DEGREE);
  const north = to.lat - from.lat;
  return Math.sqrt(east * east + north * north) * METRES_PER_DEGREE;
}
