import type {MapLayer} from '@roostline/core/api/config';
import {TILE_PIXELS, toMercator} from '@roostline/core/geo/mercator';
import type {TileKey} from '@roostline/core/routes/corridor';
import type {ViewSize, Viewport} from './viewport';

export interface Tile {
  z: number;
  x: number;
  y: number;
}

export interface PositionedTile extends Tile {
  frame: ViewSize & {left: number; top: number};
}

/** The key of the tile that covers `tile`, `levelCount` zoom levels further out. */
export function getTileKey({z, x, y}: Tile, levelCount = 0): TileKey {
  const scale = 2 ** levelCount;
  return `${z - levelCount}/${Math.floor(x / scale)}/${Math.floor(y / scale)}`;
}

/** Returns the tiles that cover the view, or none if it is zoomed out beyond the layer. */
export function listVisibleTiles(
  {center, zoom}: Viewport,
  size: ViewSize,
  {minZoom, maxZoom}: Pick<MapLayer, 'minZoom' | 'maxZoom'>,
): PositionedTile[] {
  const z = Math.min(maxZoom, Math.round(zoom));
  if (z < minZoom) {
    return [];
  }
  const tileCount = 2 ** z;
  const tileLength = TILE_PIXELS * 2 ** (zoom - z);

  function listSpans(
    centerFraction: number,
    viewLength: number,
  ): {index: number; start: number; length: number}[] {
    const worldStart = viewLength / 2 - centerFraction * tileCount * tileLength;
    // Neighbours share a rounded edge, so no seam shows between them.
    const getEdge = (index: number): number => Math.round(worldStart + index * tileLength);
    const firstIndex = Math.max(0, Math.floor(-worldStart / tileLength));
    const endIndex = Math.min(tileCount, Math.ceil((viewLength - worldStart) / tileLength));
    return Array.from({length: endIndex - firstIndex}, (_, offset) => {
      const index = firstIndex + offset;
      return {index, start: getEdge(index), length: getEdge(index + 1) - getEdge(index)};
    });
  }

  const origin = toMercator(center);
  const rows = listSpans(origin.y, size.height);
  return listSpans(origin.x, size.width).flatMap(column =>
    rows.map(row => ({
      z,
      x: column.index,
      y: row.index,
      frame: {left: column.start, top: row.start, width: column.length, height: row.length},
    })),
  );
}
