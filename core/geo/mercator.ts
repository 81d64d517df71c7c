import {clamp} from '../math/clamp';
import type {GeoPoint} from './point';
import {METRES_PER_DEGREE, type PlanePoint, RADIANS_PER_DEGREE} from './projection';

export const TILE_PIXELS = 256;

const MAX_LATITUDE = 85.051128;

/**
 * Web Mercator, with the world as a unit square and the origin at its north-west corner. Multiply
 * by `2 ** zoom` for tile coordinates.
 */
export function toMercator({lat, lon}: GeoPoint): PlanePoint {
  const latitude = clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS_PER_DEGREE;
  return {x: lon / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(latitude)) / (2 * Math.PI)};
}

export function fromMercator({x, y}: PlanePoint): GeoPoint {
  return {
    lat: Math.atan(Math.sinh(Math.PI * (1 - 2 * y))) / RADIANS_PER_DEGREE,
    lon: x * 360 - 180,
  };
}

export function getMetresPerPixel(lat: number, zoom: number): number {
  return (360 * METRES_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE)) / (TILE_PIXELS * 2 ** zoom);
}
