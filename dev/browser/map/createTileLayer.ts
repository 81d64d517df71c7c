import type {MapLayer} from '@roostline/core/api/config';
import {TILE_PIXELS} from '@roostline/core/geo/mercator';
import L from 'leaflet';
import type {FileDevice} from '../../../src/device/files';
import {readFileUrl} from '../readFileUrl';

/** Offline, the phone's map enlarges a missing tile from up to three zoom levels above. */
const MAX_PARENT_LEVELS = 3;

export interface TileSource {
  layer: MapLayer;
  files: FileDevice;
  cacheDirectory?: string;
  isOffline: boolean;
}

async function findTile(
  {layer, files, cacheDirectory, isOffline}: TileSource,
  {x, y, z}: L.Coords,
): Promise<{url: string; scale: number} | undefined> {
  for (let level = 0; level <= (isOffline ? MAX_PARENT_LEVELS : 0); level += 1) {
    const scale = 2 ** level;
    const path = `${cacheDirectory}/${z - level}/${Math.floor(x / scale)}/${Math.floor(y / scale)}`;
    if (cacheDirectory && (await files.exists(path))) {
      return {url: await readFileUrl(files, path), scale};
    }
  }
  return isOffline || !layer.urlTemplate
    ? undefined
    : {url: L.Util.template(layer.urlTemplate, {x, y, z}), scale: 1};
}

async function drawTile(
  source: TileSource,
  coordinates: L.Coords,
  canvas: HTMLCanvasElement,
): Promise<void> {
  const tile = await findTile(source, coordinates);
  if (!tile) {
    return;
  }
  const image = Object.assign(new Image(), {src: tile.url});
  await image.decode();
  const size = TILE_PIXELS / tile.scale;
  canvas
    .getContext('2d')
    ?.drawImage(
      image,
      (coordinates.x % tile.scale) * size,
      (coordinates.y % tile.scale) * size,
      size,
      size,
      0,
      0,
      TILE_PIXELS,
      TILE_PIXELS,
    );
  canvas.dataset.tileSource = tile.url.startsWith('blob:') ? 'cache' : 'network';
  URL.revokeObjectURL(tile.url);
}

/** Reads the same `<z>/<x>/<y>` cache layout as the phone's map. */
export function createTileLayer(source: TileSource): L.GridLayer {
  class CachedTileLayer extends L.GridLayer {
    override createTile(coordinates: L.Coords, done: L.DoneCallback): HTMLElement {
      const canvas = Object.assign(document.createElement('canvas'), {
        width: TILE_PIXELS,
        height: TILE_PIXELS,
      });
      drawTile(source, coordinates, canvas)
        .catch(() => undefined)
        .then(() => done(undefined, canvas));
      return canvas;
    }
  }
  return new CachedTileLayer({
    minZoom: source.layer.minZoom,
    maxNativeZoom: source.layer.maxZoom,
    updateWhenZooming: false,
  });
}
