import type {TileKey} from '@roostline/core/routes/corridor';
import type {AccountContext} from '../../account/accountContext';
import {selectRecord} from '../../store/records/selectors';
import {offlineMapRemoved, offlineMapUpdated} from '../../store/slices/routesSlice';
import {getTileDirectory, getTileRoot, selectLayer} from '../mapLayers';
import {
  type Manifest,
  getManifestRoot,
  readManifest,
  verifyManifest,
  writeManifest,
} from './manifests';
import {buildManifest, summarizeManifest} from './planDownload';
import {type TileSizes, listStoredTiles, listSubdirectories, sumSizes} from './tileFiles';

export interface TileUsage {
  /** A tile that several routes share counts once. */
  downloadBytes: number;
  cacheBytes: number;
}

type TilesByLayer = Map<string, TileSizes>;

/** Checks a route's download against its current line and the files on disk. */
async function refreshOfflineMap(
  account: AccountContext,
  routeId: string,
  tilesByLayer: TilesByLayer,
): Promise<Manifest | undefined> {
  const {store} = account;
  const route = selectRecord(store.getState(), 'routes', routeId);
  const layer = selectLayer(
    store.getState(),
    store.getState().routes.offlineMaps[routeId]?.layerId,
  );
  if (!route || !layer) {
    store.dispatch(offlineMapRemoved(routeId));
    return undefined;
  }
  const stored = await readManifest(account, routeId);
  const isCurrent = stored?.layerId === layer.id && stored.pointsVersion === route.pointsVersion;
  // A line edited on another phone may be unavailable; the old tiles then stay.
  const manifest = isCurrent
    ? stored
    : ((await buildManifest(account, route, layer).catch(() => undefined)) ?? stored);
  if (!manifest) {
    store.dispatch(offlineMapRemoved(routeId));
    return undefined;
  }
  const hasChanged = await verifyManifest(
    account,
    manifest,
    tilesByLayer.get(manifest.layerId) ?? new Map(),
  );
  store.dispatch(offlineMapUpdated({routeId, map: summarizeManifest(manifest)}));
  if (hasChanged || manifest !== stored) {
    // Eviction must go on when the disk is full; the next run verifies again.
    await writeManifest(account, routeId, manifest).catch(() => undefined);
  }
  return manifest;
}

/** Removes the manifests of deleted downloads, and returns them. */
async function removeOrphanedManifests(account: AccountContext): Promise<Manifest[]> {
  const {files} = account.devices;
  const manifests: Manifest[] = [];
  for (const routeId of await listSubdirectories(files, getManifestRoot(account))) {
    if (!account.store.getState().routes.offlineMaps[routeId]) {
      const manifest = await readManifest(account, routeId);
      manifests.push(...(manifest ? [manifest] : []));
      await files.removePath(`${getManifestRoot(account)}/${routeId}`);
    }
  }
  return manifests;
}

function collectKeys(manifests: (Manifest | undefined)[], layerId: string): Set<TileKey> {
  return new Set(
    manifests.flatMap(manifest =>
      manifest?.layerId === layerId ? Object.keys(manifest.sizes) : [],
    ),
  );
}

/**
 * Verifies every download, removes the tiles that only deleted downloads needed, and shrinks the
 * viewing cache to `maxCacheBytes`. Must not run during a download.
 */
export async function reconcileTiles(
  account: AccountContext,
  maxCacheBytes: number,
): Promise<TileUsage> {
  const {files} = account.devices;
  const tilesByLayer: TilesByLayer = new Map();
  for (const layerId of await listSubdirectories(files, getTileRoot(account))) {
    tilesByLayer.set(layerId, await listStoredTiles(files, getTileDirectory(account, layerId)));
  }
  const retainedManifests: (Manifest | undefined)[] = [];
  for (const routeId of Object.keys(account.store.getState().routes.offlineMaps)) {
    retainedManifests.push(await refreshOfflineMap(account, routeId, tilesByLayer));
  }
  const releasedManifests = await removeOrphanedManifests(account);

  let downloadBytes = 0;
  const cachedTiles: {path: string; zoom: number; sizeBytes: number}[] = [];
  for (const [layerId, sizes] of tilesByLayer) {
    const retainedKeys = collectKeys(retainedManifests, layerId);
    const releasedKeys = collectKeys(releasedManifests, layerId);
    for (const [key, sizeBytes] of sizes) {
      const path = `${getTileDirectory(account, layerId)}/${key}`;
      if (retainedKeys.has(key)) {
        downloadBytes += sizeBytes;
      } else if (releasedKeys.has(key)) {
        await files.removePath(path);
      } else {
        cachedTiles.push({path, zoom: parseInt(key, 10), sizeBytes});
      }
    }
  }

  // Files carry no access time. The most detailed tiles go first, as each covers the least ground.
  let cacheBytes = sumSizes(cachedTiles.map(tile => tile.sizeBytes));
  for (const {path, sizeBytes} of cachedTiles.sort((a, b) => b.zoom - a.zoom)) {
    if (cacheBytes <= maxCacheBytes) {
      break;
    }
    await files.removePath(path);
    cacheBytes -= sizeBytes;
  }
  return {downloadBytes, cacheBytes};
}
