import type {RoutePoint} from '@roostline/core/geo/point';
import type {Route} from '@roostline/core/records/routes';
import {useCallback} from 'react';
import {useAccount} from '../account/useAccount';
import {type AsyncResult, useAsyncValue} from '../components/hooks/useAsyncValue';
import {useRetryOnReconnect} from '../components/hooks/useRetryOnReconnect';
import {loadRoutePoints} from '../sync/routeFiles';

/** Loads the points of `route`, and again when they change. No route has no points. */
export function useRoutePoints(
  route: Route | undefined,
): AsyncResult<RoutePoint[]> & {reload: () => void} {
  const account = useAccount();
  const {id, pointsVersion} = route ?? {};
  const result = useAsyncValue(
    useCallback(
      async () => (id === undefined ? [] : loadRoutePoints(account, {id, pointsVersion})),
      [account, id, pointsVersion],
    ),
  );
  useRetryOnReconnect(result.status !== 'loaded', result.reload);
  return result;
}
