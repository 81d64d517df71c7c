import type {MapLayer} from '@roostline/core/api/config';
import {MS_PER_HOUR} from '@roostline/core/calendar/durations';
import type {Route} from '@roostline/core/records/routes';
import type {AccountContext} from '../../account/accountContext';
import {createTaskQueue} from '../../account/createTaskQueue';
import {ApiError} from '../../api/ApiError';
import type {Observable} from '../../device/system';
import {createObservable} from '../../store/createObservable';
import {selectRecord} from '../../store/records/selectors';
import {
  offlineMapAdded,
  offlineMapRemoved,
  offlineMapUpdated,
} from '../../store/slices/routesSlice';
import {subscribeToValue} from '../../store/subscribeToValue';
import {getTileDirectory, isDownloadable} from '../mapLayers';
import {type DownloadFailure, downloadTiles} from './downloadTiles';
import {MAX_CACHE_BYTES, MAX_DOWNLOAD_BYTES} from './limits';
import {listMissingTiles, verifyManifest, writeManifest} from './manifests';
import {type DownloadPlan, planDownload, summarizeManifest} from './planDownload';
import {type TileUsage, reconcileTiles} from './reconcileTiles';
import {listStoredTiles} from './tileFiles';

const CACHE_CHECK_INTERVAL_MS = MS_PER_HOUR;

export type DownloadActivity =
  {status: 'downloading'; percent: number} | {status: 'failed'; failure: DownloadFailure};

export interface OfflineMaps {
  /**
   * Running and failed downloads since the app started, by route id. The store holds what is on
   * disk.
   */
  activities: Observable<Record<string, DownloadActivity | undefined>>;
  /** Undefined until the tiles have been counted. */
  usage: Observable<TileUsage | undefined>;
  estimateDownload(route: Route, layer: MapLayer): Promise<DownloadPlan>;
  /**
   * Fetches the tiles that are missing, so it also resumes. A failure goes to `activities`; it
   * never rejects.
   */
  downloadMap(route: Route, layer: MapLayer): Promise<void>;
  /** Keeps the tiles fetched so far. */
  cancelDownload(routeId: string): void;
  removeMap(routeId: string): Promise<void>;
  refreshUsage: () => Promise<void>;
  clearCache: () => Promise<void>;
  stop(): Promise<void>;
}

export function startOfflineMaps(account: AccountContext): OfflineMaps {
  const {store, devices} = account;
  const {files, clock} = devices;
  // Downloads and eviction never overlap.
  const queue = createTaskQueue();
  const activities = createObservable<Record<string, DownloadActivity | undefined>>({});
  const usage = createObservable<TileUsage | undefined>(undefined);
  const abortControllers = new Map<string, AbortController>();
  let lastReconciledAt = clock.now();

  function setActivity(routeId: string, activity: DownloadActivity | undefined): void {
    activities.setValue({...activities.getSnapshot(), [routeId]: activity});
  }

  /** A failure leaves the files as they are for the next run. */
  async function reconcileNow(maxCacheBytes = MAX_CACHE_BYTES): Promise<void> {
    lastReconciledAt = clock.now();
    usage.setValue(await reconcileTiles(account, maxCacheBytes).catch(usage.getSnapshot));
  }

  function refreshUsage(): Promise<void> {
    return queue.enqueue(() => reconcileNow());
  }

  function getUsedBytes(): number {
    return usage.getSnapshot()?.downloadBytes ?? 0;
  }

  async function runDownload(
    route: Route,
    layer: MapLayer,
    signal: AbortSignal,
  ): Promise<DownloadFailure | undefined> {
    if (!isDownloadable(layer)) {
      return 'refused';
    }
    const {manifest, refusal} = await planDownload(account, route, layer, getUsedBytes());
    if (!manifest || refusal) {
      return refusal;
    }
    const directory = getTileDirectory(account, layer.id);
    await verifyManifest(account, manifest, await listStoredTiles(files, directory));
    await writeManifest(account, route.id, manifest);
    if (signal.aborted) {
      return undefined;
    }
    const map = summarizeManifest(manifest);
    store.dispatch(offlineMapAdded({routeId: route.id, map}));
    await account.flushStore();

    let {storedTileCount} = map;
    let reportedPercent = 0;
    const failure = await downloadTiles({
      files,
      directory,
      urlTemplate: layer.urlTemplate,
      keys: listMissingTiles(manifest),
      maxBytes: MAX_DOWNLOAD_BYTES - getUsedBytes(),
      signal,
      onStored(key, sizeBytes) {
        manifest.sizes[key] = sizeBytes;
        storedTileCount += 1;
        const percent = Math.floor((100 * storedTileCount) / map.tileCount);
        if (percent > reportedPercent && !signal.aborted) {
          reportedPercent = percent;
          setActivity(route.id, {status: 'downloading', percent});
        }
      },
    });
    store.dispatch(offlineMapUpdated({routeId: route.id, map: summarizeManifest(manifest)}));
    await writeManifest(account, route.id, manifest);
    return failure;
  }

  async function downloadMap(route: Route, layer: MapLayer): Promise<void> {
    if (abortControllers.has(route.id)) {
      return;
    }
    const abortController = new AbortController();
    abortControllers.set(route.id, abortController);
    setActivity(route.id, {status: 'downloading', percent: 0});
    await queue.enqueue(async () => {
      const failure = await runDownload(route, layer, abortController.signal).catch(
        (error: unknown): DownloadFailure => (error instanceof ApiError ? 'connection' : 'storage'),
      );
      await reconcileNow();
      if (!abortController.signal.aborted) {
        abortControllers.delete(route.id);
        setActivity(route.id, failure && {status: 'failed', failure});
      }
    });
  }

  function cancelDownload(routeId: string): void {
    abortControllers.get(routeId)?.abort();
    abortControllers.delete(routeId);
    setActivity(routeId, undefined);
  }

  /** A deleted route releases its tiles, and an edited one may need others. */
  function handleRouteChanges(): void {
    const state = store.getState();
    [...abortControllers.keys()]
      .filter(routeId => !state.records.tables.routes.has(routeId))
      .forEach(cancelDownload);
    const hasStaleMap = Object.entries(state.routes.offlineMaps).some(
      ([routeId, map]) =>
        selectRecord(state, 'routes', routeId)?.pointsVersion !== map.pointsVersion,
    );
    if (hasStaleMap) {
      void refreshUsage();
    }
  }

  const subscriptions = [
    subscribeToValue(store, state => state.records.tables.routes, handleRouteChanges),
    devices.isForeground.subscribe(() => {
      if (clock.now() - lastReconciledAt > CACHE_CHECK_INTERVAL_MS) {
        void refreshUsage();
      }
    }),
  ];
  void refreshUsage();

  return {
    activities,
    usage,
    estimateDownload: (route, layer) => planDownload(account, route, layer, getUsedBytes()),
    downloadMap,
    cancelDownload,
    removeMap(routeId) {
      cancelDownload(routeId);
      store.dispatch(offlineMapRemoved(routeId));
      return refreshUsage();
    },
    refreshUsage,
    clearCache: () => queue.enqueue(() => reconcileNow(0)),
    stop() {
      subscriptions.forEach(unsubscribe => unsubscribe());
      [...abortControllers.keys()].forEach(cancelDownload);
      return queue.close();
    },
  };
}
