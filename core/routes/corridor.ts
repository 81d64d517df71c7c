import type {MapLayer} from '../api/config';
import {toMercator} from '../geo/mercator';
import type {GeoPoint} from '../geo/point';
import {clamp} from '../math/clamp';

/** `z/x/y`, which is also the tile's path in its layer's directory. */
export type TileKey = string;

const MAX_CORRIDOR_TILES = 12_000;

const MIN_ZOOM = 8;
// Offline, the map enlarges these tiles for the zoom levels beyond.
const MAX_ZOOM = 16;
const SAMPLES_PER_TILE = 4;
const NEIGHBOUR_OFFSETS = [-1, 0, 1];

/**
 * Returns `x * tileCount + y` for each tile under the line, stopping early once there are too many.
 */
function findLineTiles(points: readonly GeoPoint[], tileCount: number): Set<number> {
  const tiles = new Set<number>();
  const projected = points.map(toMercator);
  for (let index = 0; index < projected.length && tiles.size <= MAX_CORRIDOR_TILES; index += 1) {
    const from = projected[index]!;
    const to = projected[index + 1] ?? from;
    // Takes the short way across the antimeridian.
    const spanX = to.x - from.x - Math.round(to.x - from.x);
    const spanY = to.y - from.y;
    const stepCount = Math.ceil(Math.hypot(spanX, spanY) * tileCount * SAMPLES_PER_TILE) || 1;
    for (let step = 0; step < stepCount; step += 1) {
      const x = Math.floor((from.x + (spanX * step) / stepCount + 1) * tileCount) % tileCount;
      const y = Math.floor((from.y + (spanY * step) / stepCount) * tileCount);
      tiles.add(x * tileCount + clamp(y, 0, tileCount - 1));
    }
  }
  return tiles;
}

/**
 * Returns the tiles under the line and their neighbours, at every zoom level from the lowest up, or
 * undefined if there are more than `MAX_CORRIDOR_TILES`.
 */
export function listCorridorTiles(
  points: readonly GeoPoint[],
  layer: Pick<MapLayer, 'minZoom' | 'maxZoom'>,
): TileKey[] | undefined {
  const clampZoom = (zoom: number): number => clamp(zoom, layer.minZoom, layer.maxZoom);
  const maxZoom = clampZoom(MAX_ZOOM);
  const maxTileCount = 2 ** maxZoom;
  const lineTiles = findLineTiles(points, maxTileCount);
  if (lineTiles.size > MAX_CORRIDOR_TILES) {
    return undefined;
  }
  const keys = new Set<TileKey>();
  for (let zoom = clampZoom(MIN_ZOOM); zoom <= maxZoom; zoom += 1) {
    const tileCount = 2 ** zoom;
    const scale = maxTileCount / tileCount;
    for (const tile of lineTiles) {
      const x = Math.floor(tile / maxTileCount / scale);
      const y = Math.floor((tile % maxTileCount) / scale);
      for (const offsetX of NEIGHBOUR_OFFSETS) {
        for (const offsetY of NEIGHBOUR_OFFSETS) {
          const row = clamp(y + offsetY, 0, tileCount - 1);
          keys.add(`${zoom}/${(x + offsetX + tileCount) % tileCount}/${row}`);
        }
      }
    }
  }
  return keys.size > MAX_CORRIDOR_TILES ? undefined : [...keys];
}

export function buildTileUrl(urlTemplate: string, key: TileKey): string {
  const [z = '', x = '', y = ''] = key.split('/');
  return urlTemplate.replace('{z}', z).replace('{x}', x).replace('{y}', y);
}
