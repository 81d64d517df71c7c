import {weakMapMemoize} from '@reduxjs/toolkit';
import type {Route} from '@roostline/core/records/routes';
import {readOverview} from '@roostline/core/routes/overview';
import {selectRecords} from '../store/records/selectors';
import type {RootState} from '../store/rootReducer';

export type OfflineStatus = 'none' | 'partial' | 'ready';

const sortNewestFirst = weakMapMemoize((routes: readonly Route[]) =>
  [...routes].sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt)),
);

/** Returns the same array for the same overview, so that the map does not rebuild its line. */
export const getOverviewPoints = weakMapMemoize(readOverview);

/** Newest first. */
export function selectRoutes(state: RootState): readonly Route[] {
  return sortNewestFirst(selectRecords(state, 'routes'));
}

/** `ready` only when every tile of the route's current line is on the phone. */
export function selectOfflineStatus(state: RootState, route: Route): OfflineStatus {
  const map = state.routes.offlineMaps[route.id];
  if (!map) {
    return 'none';
  }
  return map.pointsVersion === route.pointsVersion && map.storedTileCount === map.tileCount
    ? 'ready'
    : 'partial';
}
