import type {MapLayer} from '@roostline/core/api/config';
import type {Route} from '@roostline/core/records/routes';
import {listCorridorTiles} from '@roostline/core/routes/corridor';
import type {AccountContext} from '../../account/accountContext';
import type {OfflineMap} from '../../store/slices/routesSlice';
import {loadRoutePoints} from '../../sync/routeFiles';
import {getTileDirectory} from '../mapLayers';
import type {DownloadFailure} from './downloadTiles';
import {MAX_DOWNLOAD_BYTES, RESERVED_FREE_BYTES} from './limits';
import {type Manifest, readManifest} from './manifests';
import {listStoredTiles, sumSizes} from './tileFiles';

const TYPICAL_TILE_BYTES = 22_000;
const MIN_SAMPLE_TILE_COUNT = 20;

export interface DownloadPlan {
  /** Undefined if the route is too long to have one. */
  manifest?: Manifest;
  /** For the tiles that are not on the phone yet. */
  estimatedBytes: number;
  refusal?: DownloadFailure;
}

/**
 * Lists the route's corridor, keeping what an earlier manifest has verified. Undefined if it is too
 * large.
 */
export async function buildManifest(
  account: AccountContext,
  route: Route,
  layer: MapLayer,
): Promise<Manifest | undefined> {
  const keys = listCorridorTiles(await loadRoutePoints(account, route), layer);
  const previous = await readManifest(account, route.id);
  const previousSizes = previous?.layerId === layer.id ? previous.sizes : {};
  return (
    keys && {
      layerId: layer.id,
      pointsVersion: route.pointsVersion,
      sizes: Object.fromEntries(keys.map(key => [key, previousSizes[key] ?? 0])),
    }
  );
}

export function summarizeManifest({layerId, pointsVersion, sizes}: Manifest): OfflineMap {
  const tileSizes = Object.values(sizes);
  return {
    layerId,
    pointsVersion,
    tileCount: tileSizes.length,
    storedTileCount: tileSizes.filter(size => size > 0).length,
    sizeBytes: sumSizes(tileSizes),
  };
}

/**
 * Estimates what is missing, without reading any tile, and whether it fits. `usedBytes` is the size
 * of all downloads so far.
 */
export async function planDownload(
  account: AccountContext,
  route: Route,
  layer: MapLayer,
  usedBytes: number,
): Promise<DownloadPlan> {
  const {files} = account.devices;
  const manifest = await buildManifest(account, route, layer);
  if (!manifest) {
    return {estimatedBytes: 0, refusal: 'tooLong'};
  }
  const storedSizes = await listStoredTiles(files, getTileDirectory(account, layer.id));
  const missingTileCount = Object.keys(manifest.sizes).filter(key => !storedSizes.has(key)).length;
  const tileBytes =
    storedSizes.size >= MIN_SAMPLE_TILE_COUNT
      ? sumSizes(storedSizes.values()) / storedSizes.size
      : TYPICAL_TILE_BYTES;
  const estimatedBytes = missingTileCount * tileBytes;
  if (usedBytes + estimatedBytes > MAX_DOWNLOAD_BYTES) {
    return {manifest, estimatedBytes, refusal: 'sizeLimit'};
  }
  const hasSpace = estimatedBytes + RESERVED_FREE_BYTES <= (await files.getFreeBytes());
  return {manifest, estimatedBytes, refusal: hasSpace ? undefined : 'storage'};
}
