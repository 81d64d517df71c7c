import {computeDestinationPoint, getDistance, getGreatCircleBearing} from 'geolib';
import type {GeoPoint} from './point';
import {EARTH_RADIUS_M, wrapDegrees} from './projection';

// geolib rounds to whole metres by default, which shortens a sum of short legs.
const DISTANCE_ACCURACY_M = 0.001;

/** Great-circle distance. For neighbouring points in a hot loop, `estimateDistanceM` is faster. */
export function measureDistanceM(from: GeoPoint, to: GeoPoint): number {
  return getDistance(from, to, DISTANCE_ACCURACY_M);
}

/** Initial bearing, in degrees clockwise from north, from 0 to 360. */
export function measureBearingDeg(from: GeoPoint, to: GeoPoint): number {
  return getGreatCircleBearing(from, to);
}

export function movePoint(from: GeoPoint, distanceM: number, bearingDeg: number): GeoPoint {
  const {latitude, longitude} = computeDestinationPoint(
    from,
    distanceM,
    bearingDeg,
    EARTH_RADIUS_M,
  );
  return {lat: latitude, lon: longitude};
}

/** Linear interpolation that takes the short way across the antimeridian. */
export function interpolatePoint(from: GeoPoint, to: GeoPoint, fraction: number): GeoPoint {
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lon: wrapDegrees(from.lon + wrapDegrees(to.lon - from.lon) * fraction),
  };
}
