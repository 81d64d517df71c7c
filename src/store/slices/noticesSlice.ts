import {type PayloadAction, createSlice} from '@reduxjs/toolkit';

export type NoticeKind = 'editsDropped' | 'storageRepaired' | 'storageDamaged';

const initialState: {pending: NoticeKind[]; hasOpenedBatterySettings: boolean} = {
  pending: [],
  hasOpenedBatterySettings: false,
};

/** Events that the rider must hear of, kept until dismissed. */
export const noticesSlice = createSlice({
  name: 'notices',
  initialState,
  reducers: {
    noticeRaised(state, {payload}: PayloadAction<NoticeKind>) {
      state.pending = [...new Set([...state.pending, payload])];
    },
    noticeDismissed(state, {payload}: PayloadAction<NoticeKind>) {
      state.pending = state.pending.filter(kind => kind !== payload);
    },
    batterySettingsOpened(state) {
      state.hasOpenedBatterySettings = true;
    },
  },
});

export const {noticeRaised, noticeDismissed, batterySettingsOpened} = noticesSlice.actions;
