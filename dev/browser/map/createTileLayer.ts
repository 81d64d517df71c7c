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

async function fillTile(
  source: TileSource,
  coordinates: L.Coords,
  frame: HTMLElement,
): Promise<void> {
  const tile = await findTile(source, coordinates);
  if (!tile) {
    return;
  }
  const size = TILE_PIXELS * tile.scale;
  const image = Object.assign(new Image(size, size), {src: tile.url, alt: ''});
  image.style.marginLeft = `${-(coordinates.x % tile.scale) * TILE_PIXELS}px`;
  image.style.marginTop = `${-(coordinates.y % tile.scale) * TILE_PIXELS}px`;
  await image.decode();
  frame.append(image);
  frame.dataset.tileSource = tile.url.startsWith('blob:') ? 'cache' : 'network';
  URL.revokeObjectURL(tile.url);
}

/** Reads the same `<z>/<x>/<y>` cache layout as the phone's map. */
export function createTileLayer(source: TileSource): L.GridLayer {
  class CachedTileLayer extends L.GridLayer {
    override createTile(coordinates: L.Coords, done: L.DoneCallback): HTMLElement {
      const frame = document.createElement('div');
      frame.style.overflow = 'hidden';
      fillTile(source, coordinates, frame)
        .catch(() => undefined)
        .then(() => done(undefined, frame));
      return frame;
    }
  }
  return new CachedTileLayer({
    minZoom: source.layer.minZoom,
    maxNativeZoom: source.layer.maxZoom,
    updateWhenZooming: false,
  });
}
