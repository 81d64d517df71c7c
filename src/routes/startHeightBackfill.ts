import {HEIGHTS_PATH, heightsResponseSchema} from '@roostline/core/api/routing';
import {splitIntoBatches} from '@roostline/core/arrays/splitIntoBatches';
import {measureRoute} from '@roostline/core/geo/measureRoute';
import type {RoutePoint} from '@roostline/core/geo/point';
import {v4 as createId} from 'uuid';
import type {AccountContext, AccountService} from '../account/accountContext';
import {createTaskQueue} from '../account/createTaskQueue';
import {ApiError} from '../api/ApiError';
import {saveRecord} from '../store/records/edits';
import {selectRecord} from '../store/records/selectors';
import {heightsResolved} from '../store/slices/routesSlice';
import {getRoutePath, loadRoutePoints, writeRoutePoints} from '../sync/routeFiles';
import {subscribeToSyncs} from '../sync/subscribeToSyncs';

// About 70 kB, which a weak mobile connection sends within the request timeout.
const BATCH_POINT_COUNT = 2000;

/** After each successful sync, asks the server for the heights that routes were saved without. */
export function startHeightBackfill(account: AccountContext): AccountService {
  const {store, api, devices} = account;
  const abortController = new AbortController();
  const queue = createTaskQueue();

  async function fetchHeights(points: RoutePoint[]): Promise<Map<RoutePoint, number>> {
    const heightsByPoint = new Map<RoutePoint, number>();
    for (const batch of splitIntoBatches(points, BATCH_POINT_COUNT)) {
      const {heights} = await api.sendRequest({
        method: 'POST',
        path: HEIGHTS_PATH,
        body: {points: batch},
        schema: heightsResponseSchema,
        signal: abortController.signal,
      });
      batch.forEach((point, index) => {
        const height = heights[index];
        if (typeof height === 'number') {
          heightsByPoint.set(point, height);
        }
      });
    }
    return heightsByPoint;
  }

  /**
   * Resolves to false if the route's points changed meanwhile, so that it needs another request.
   */
  async function backfillRoute(routeId: string): Promise<boolean> {
    const route = selectRecord(store.getState(), 'routes', routeId);
    if (!route) {
      return true;
    }
    const points = await loadRoutePoints(account, route);
    const heights = await fetchHeights(points.filter(point => point.ele === undefined));
    const filledPoints = points.map(point => ({...point, ele: point.ele ?? heights.get(point)}));
    const filledVersion = {id: routeId, pointsVersion: createId()};
    if (heights.size > 0) {
      await writeRoutePoints(account, filledVersion, filledPoints);
    }
    const latest = selectRecord(store.getState(), 'routes', routeId);
    if (!latest || latest.pointsVersion !== route.pointsVersion) {
      await devices.files.removePath(getRoutePath(account, filledVersion));
      return false;
    }
    if (heights.size > 0) {
      const {ascentM} = measureRoute(filledPoints);
      store.dispatch(saveRecord('routes', {...latest, ...filledVersion, ascentM}));
    }
    return true;
  }

  async function backfillPendingRoutes(): Promise<void> {
    for (const routeId of store.getState().routes.pendingHeightRouteIds) {
      const isResolved = await backfillRoute(routeId).catch(
        (error: unknown) => error instanceof ApiError && !error.isTemporary,
      );
      if (isResolved) {
        store.dispatch(heightsResolved(routeId));
      }
    }
  }

  const unsubscribe = subscribeToSyncs(store, () => {
    void queue.enqueue(backfillPendingRoutes);
  });

  return {
    async stop() {
      unsubscribe();
      abortController.abort();
      await queue.close();
    },
  };
}
