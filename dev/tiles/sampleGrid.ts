import {TILE_PIXELS} from '@roostline/core/geo/mercator';
import type {GeoPoint} from '@roostline/core/geo/point';
import {type Tile, fromTilePixel} from './tileGeometry';

/** A raster has one more row and column than its tile, so that every pixel has a slope. */
export const RASTER_SIDE = TILE_PIXELS + 1;

const SPLINE_SUPPORT = 4;

/**
 * Samples lie about 50 m apart from zoom 13 on. The step divides the tile, so neighbours match at
 * their edges.
 */
function getStepPixels({z}: Tile): number {
  return Math.max(4, 2 ** (z - 11));
}

function getGridSide(tile: Tile): number {
  return TILE_PIXELS / getStepPixels(tile) + SPLINE_SUPPORT;
}

/**
 * A coarse grid of points over `tile`, row by row. Sampling every pixel would cost 16 times as
 * much.
 */
export function listGridPoints(tile: Tile): GeoPoint[] {
  const step = getStepPixels(tile);
  const diagonal = Array.from({length: getGridSide(tile)}, (_, index) =>
    fromTilePixel(tile, (index - 1) * step, (index - 1) * step),
  );
  return diagonal.flatMap(({lat}) => diagonal.map(({lon}) => ({lat, lon})));
}

/**
 * Replaces each run of NaN that has a known value at both ends of it in its row by a linear ramp.
 */
function fillVoids(values: Float64Array, rowLength: number): Float64Array {
  let knownIndex = -1;
  values.forEach((value, index) => {
    if (Number.isNaN(value)) {
      return;
    }
    if (knownIndex >= index - (index % rowLength)) {
      const increment = (value - values[knownIndex]!) / (index - knownIndex);
      for (let voidIndex = knownIndex + 1; voidIndex < index; voidIndex += 1) {
        values[voidIndex] = values[voidIndex - 1]! + increment;
      }
    }
    knownIndex = index;
  });
  return values;
}

/**
 * Resamples each row of `values` to `RASTER_SIDE` with a cubic B-spline, and transposes the result.
 */
function resampleRows(values: Float64Array, rowLength: number, step: number): Float64Array {
  const rowCount = values.length / rowLength;
  const result = new Float64Array(RASTER_SIDE * rowCount);
  for (let pixel = 0; pixel < RASTER_SIDE; pixel += 1) {
    const t = (pixel % step) / step;
    const weight0 = (1 - t) ** 3 / 6;
    const weight1 = (3 * t ** 3 - 6 * t ** 2 + 4) / 6;
    const weight3 = t ** 3 / 6;
    const weight2 = 1 - weight0 - weight1 - weight3;
    const column = Math.floor(pixel / step);
    for (let row = 0; row < rowCount; row += 1) {
      const index = row * rowLength + column;
      result[pixel * rowCount + row] =
        weight0 * values[index]! +
        weight1 * values[index + 1]! +
        weight2 * values[index + 2]! +
        weight3 * values[index + 3]!;
    }
  }
  return result;
}

/**
 * Interpolates the values at `listGridPoints(tile)` to a smooth raster. NaN marks an unknown value.
 */
export function interpolateRaster(tile: Tile, gridValues: number[]): Float64Array {
  const side = getGridSide(tile);
  const step = getStepPixels(tile);
  const values = fillVoids(new Float64Array(gridValues), side);
  return resampleRows(resampleRows(values, side, step), side, step);
}
