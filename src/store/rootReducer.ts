import {
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
  combineReducers,
} from '@reduxjs/toolkit';
import type {Clock} from '../device/system';
import {recordsReducer} from './records/reducer';
import {garageSlice} from './slices/garageSlice';
import {noticesSlice} from './slices/noticesSlice';
import {partsSlice} from './slices/partsSlice';
import {pitCardSlice} from './slices/pitCardSlice';
import {routesSlice} from './slices/routesSlice';
import {serverConfigSlice} from './slices/serverConfigSlice';
import {syncStatusSlice} from './slices/syncStatusSlice';

/**
 * `records` is synced. The other slices belong to this phone, and each is stored as one small
 * value.
 */
export const rootReducer = combineReducers({
  records: recordsReducer,
  syncStatus: syncStatusSlice.reducer,
  notices: noticesSlice.reducer,
  serverConfig: serverConfigSlice.reducer,
  garage: garageSlice.reducer,
  routes: routesSlice.reducer,
  parts: partsSlice.reducer,
  pitCard: pitCardSlice.reducer,
});

export interface ThunkContext {
  clock: Clock;
  userId: string;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkContext, UnknownAction>;
