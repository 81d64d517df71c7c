import type {GeoPoint} from './point';
import {EARTH_RADIUS_M, RADIANS_PER_DEGREE} from './projection';

/** Earth-centred coordinates in metres, which have no seam at the antimeridian or the poles. */
export interface Vector {
  x: number;
  y: number;
  z: number;
}

export function toVector({lat, lon}: GeoPoint): Vector {
  const latRadians = lat * RADIANS_PER_DEGREE;
  const lonRadians = lon * RADIANS_PER_DEGREE;
  const parallelRadiusM = EARTH_RADIUS_M * Math.cos(latRadians);
  return {
    x: parallelRadiusM * Math.cos(lonRadians),
    y: parallelRadiusM * Math.sin(lonRadians),
    z: EARTH_RADIUS_M * Math.sin(latRadians),
  };
}

export function toGeoPoint({x, y, z}: Vector): GeoPoint {
  return {
    lat: Math.atan2(z, Math.sqrt(x * x + y * y)) / RADIANS_PER_DEGREE,
    lon: Math.atan2(y, x) / RADIANS_PER_DEGREE,
  };
}

/** Straight-line distance, which is 1 m short of the great circle at 100 km. */
export function measureChordM(from: Vector, to: Vector): number {
  const x = to.x - from.x;
  const y = to.y - from.y;
  const z = to.z - from.z;
  return Math.sqrt(x * x + y * y + z * z);
}

/** Returns `(to - from) / divisor`: a velocity for a duration, a unit vector for the distance. */
export function divideDifference(from: Vector, to: Vector, divisor: number): Vector {
  return {x: (to.x - from.x) / divisor, y: (to.y - from.y) / divisor, z: (to.z - from.z) / divisor};
}

export function computeDotProduct(a: Vector, b: Vector): number {
  return a.x * b.x + a.y * b.y + a.z * b.z;
}
