import {type PayloadAction, createSlice} from '@reduxjs/toolkit';

/** Not persisted: every field describes this run of the app. */
export interface SyncStatus {
  isSyncing: boolean;
  /** Epoch milliseconds. */
  lastSyncedAt?: number;
  /** Why the last attempt stopped. */
  lastError?: string;
  isSignInExpired: boolean;
  /** True while edits exist in memory only, because writes to storage fail. */
  isStorageFailing: boolean;
}

const initialState: SyncStatus = {
  isSyncing: false,
  isSignInExpired: false,
  isStorageFailing: false,
};

export const syncStatusSlice = createSlice({
  name: 'syncStatus',
  initialState,
  reducers: {
    syncStatusChanged(state, {payload}: PayloadAction<Partial<SyncStatus>>) {
      Object.assign(state, payload);
    },
  },
});

export const {syncStatusChanged} = syncStatusSlice.actions;
