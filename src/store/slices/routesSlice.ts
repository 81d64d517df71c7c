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
}

const initialState: RoutesState = {isHeadingUp: false, offlineMaps: {}};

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
    offlineMapUpdated(state, {payload}: PayloadAction<{routeId: string; map: OfflineMap}>) {
      state.offlineMaps[payload.routeId] = payload.map;
    },
    offlineMapRemoved(state, {payload: routeId}: PayloadAction<string>) {
      delete state.offlineMaps[routeId];
    },
  },
});

export const {layerSelected, headingUpToggled, offlineMapUpdated, offlineMapRemoved} =
  routesSlice.actions;
