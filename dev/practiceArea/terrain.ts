import type {GeoPoint} from '@roostline/core/geo/point';
import type {PlanePoint} from '@roostline/core/geo/projection';
import {sampleNoise} from './noise';
import {practicePlane} from './plane';

/** The map draws terrain this far from the paddock, so that it fills the screen around the ways. */
export const TERRAIN_RADIUS_M = 60_000;

const VALLEY_FLOOR_M = 610;
const VALLEY_GRADE = 0.008;
const VALLEY_HALF_WIDTH_M = 1350;

/** The northing of the main valley's centre line at easting `x`. */
export function getValleyY(x: number): number {
  return 0.22 * x + 600 * Math.sin(x / 1900) - 250;
}

/**
 * Folding noise at zero leaves rounded hills with a branching network of side valleys between them.
 */
function sampleFoldedNoise(x: number, y: number, seed: number): number {
  const value = sampleNoise(x, y, seed);
  return Math.sqrt(value * value + 0.012);
}

/** The ridge north of the paddock, which carries the lookout. */
function getRidgeHeight(x: number, y: number): number {
  return 230 * Math.exp(-(((x - 1200) / 1700) ** 2) - ((y - 3950) / 950) ** 2);
}

/** The hills and valleys that the ways are laid out on, without the small gullies. */
export function getLandformHeight({x, y}: PlanePoint): number {
  const warpedX = x + 260 * sampleNoise(x / 2600, y / 2600, 1);
  const warpedY = y + 260 * sampleNoise(x / 2600, y / 2600, 2);
  const relief =
    130 +
    getRidgeHeight(warpedX, warpedY) +
    120 * sampleNoise(x / 11_000, y / 11_000, 3) +
    270 * sampleFoldedNoise(warpedX / 7600, warpedY / 7600, 4) +
    85 * sampleFoldedNoise(warpedX / 3100, warpedY / 3100, 5) +
    15 * sampleNoise(x / 1100, y / 1100, 6) +
    3.5 * sampleNoise(x / 420, y / 420, 7);
  const valleyOffset = (y - getValleyY(x)) / VALLEY_HALF_WIDTH_M;
  const reliefShare = 1 - 0.97 * Math.exp(-valleyOffset * valleyOffset * 0.6);
  return VALLEY_FLOOR_M + VALLEY_GRADE * x + relief * reliefShare;
}

/** Metres above sea level. */
export function getTerrainHeight(point: GeoPoint): number {
  const {x, y} = practicePlane.project(point);
  const gullyDepthM = 24 - 19 * Math.exp(-(((y - getValleyY(x)) / 550) ** 2));
  return getLandformHeight({x, y}) + gullyDepthM * (sampleFoldedNoise(x / 1050, y / 1700, 8) - 0.4);
}
