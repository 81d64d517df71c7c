import {
  TILE_PIXELS,
  fromMercator,
  getMetresPerPixel,
  toMercator,
} from '@roostline/core/geo/mercator';
import type {GeoPoint} from '@roostline/core/geo/point';
import type {PlanePoint} from '@roostline/core/geo/projection';
import type {Bounds} from '../practiceArea/plane';

export interface Tile {
  z: number;
  x: number;
  y: number;
}

export function fromTilePixel({z, x, y}: Tile, column: number, row: number): GeoPoint {
  return fromMercator({
    x: (x + column / TILE_PIXELS) / 2 ** z,
    y: (y + row / TILE_PIXELS) / 2 ** z,
  });
}

export function toTilePixel(tile: Tile, point: GeoPoint): PlanePoint {
  const {x, y} = toMercator(point);
  return {x: (x * 2 ** tile.z - tile.x) * TILE_PIXELS, y: (y * 2 ** tile.z - tile.y) * TILE_PIXELS};
}

export function getTileBounds(tile: Tile, marginPixels: number): Bounds {
  return {
    southWest: fromTilePixel(tile, -marginPixels, TILE_PIXELS + marginPixels),
    northEast: fromTilePixel(tile, TILE_PIXELS + marginPixels, -marginPixels),
  };
}

export function getPixelSizeM(tile: Tile): number {
  return getMetresPerPixel(fromTilePixel(tile, 0, TILE_PIXELS / 2).lat, tile.z);
}
