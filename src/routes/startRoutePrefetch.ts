import type {Route} from '@roostline/core/records/routes';
import type {AccountContext, AccountService} from '../account/accountContext';
import {createTaskQueue} from '../account/createTaskQueue';
import {ApiError} from '../api/ApiError';
import {downloadRoutePoints, getRoutePath, writeRoutePoints} from '../sync/routeFiles';
import {subscribeToSyncs} from '../sync/subscribeToSyncs';
import {selectRoutes} from './selectors';

/**
 * After each successful sync, stores the points of routes from other phones, so that they can be
 * ridden offline.
 */
export function startRoutePrefetch(account: AccountContext): AccountService {
  const {store, devices} = account;
  const abortController = new AbortController();
  const queue = createTaskQueue();
  const checkedPaths = new Set<string>();

  /** Rejects on a temporary failure or a full disk. A route that the server refuses is skipped. */
  async function prefetchRoute(route: Route): Promise<void> {
    try {
      const points = await downloadRoutePoints(account, route, abortController.signal);
      await writeRoutePoints(account, route, points);
    } catch (error) {
      if (!(error instanceof ApiError) || error.isTemporary) {
        throw error;
      }
    }
  }

  /** Newest first and one at a time, which leaves the connection to other requests. */
  async function prefetchMissingRoutes(): Promise<void> {
    for (const route of selectRoutes(store.getState())) {
      const path = getRoutePath(account, route);
      if (!checkedPaths.has(path) && !(await devices.files.exists(path))) {
        await prefetchRoute(route);
      }
      checkedPaths.add(path);
    }
  }

  const unsubscribe = subscribeToSyncs(store, () => {
    // After a failure, the next sync resumes the work.
    queue.enqueue(prefetchMissingRoutes).catch(() => undefined);
  });

  return {
    stop() {
      unsubscribe();
      abortController.abort();
      return queue.close();
    },
  };
}
