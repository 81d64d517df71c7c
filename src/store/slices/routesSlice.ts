import {type PayloadAction, createSlice} from '@reduxjs/toolkit';

/** The download of one route's map corridor. */
export interface OfflineMap {
  layerId: string;
  /** The version of the route that the counts describe. */
  pointsVersion?: string;
  tileCount: number;
  storedTileCount: number;
  sizeBytes: number;
}

export interface RoutesState {
  layerId?: string;
  isHeadingUp: boolean;
  /** Keyed by route id. */
  offlineMaps: Record<string, OfflineMap>;
  /**
   * Routes saved on this phone with missing heights, which the server has not been asked for yet.
   */
  pendingHeightRouteIds: string[];
}

const initialState: RoutesState = {isHeadingUp: false, offlineMaps: {}, pendingHeightRouteIds: []};

export const routesSlice = createSlice({
  name: 'routes',
  initialState,
  reducers: {
    layerSelected(state, {payload}: PayloadAction<string>) {
      state.layerId = payload;
    },
    headingUpToggled(state) {
      state.isHeadingUp = !state.isHeadingUp;
    },
    offlineMapAdded(state, {payload}: PayloadAction<{routeId: string; map: OfflineMap}>) {
      state.offlineMaps[payload.routeId] = payload.map;
    },
    /** Ignored for a map that was removed while its tiles were being counted. */
    offlineMapUpdated(state, {payload}: PayloadAction<{routeId: string; map: OfflineMap}>) {
      state.offlineMaps[payload.routeId] &&= payload.map;
    },
    offlineMapRemoved(state, {payload: routeId}: PayloadAction<string>) {
      delete state.offlineMaps[routeId];
    },
    heightsRequested(state, {payload: routeId}: PayloadAction<string>) {
      state.pendingHeightRouteIds = [...new Set([...state.pendingHeightRouteIds, routeId])];
    },
    heightsResolved(state, {payload: routeId}: PayloadAction<string>) {
      state.pendingHeightRouteIds = state.pendingHeightRouteIds.filter(id => id !== routeId);
    },
  },
});

export const {
  layerSelected,
  headingUpToggled,
  offlineMapAdded,
  offlineMapUpdated,
  offlineMapRemoved,
  heightsRequested,
  heightsResolved,
} = routesSlice.actions;
