import {type PayloadAction, createSlice} from '@reduxjs/toolkit';
import type {CalendarDate} from '@roostline/core/calendar/calendarDate';

/** The pre-ride checks done on one bike on one day. */
export interface ChecklistProgress {
  date: CalendarDate;
  bikeId?: string;
  checkedIds: string[];
}

const initialState: {checklistProgress: ChecklistProgress[]} = {checklistProgress: []};

export const pitCardSlice = createSlice({
  name: 'pitCard',
  initialState,
  reducers: {
    /** Also drops the progress of other days. */
    checklistProgressChanged(state, {payload}: PayloadAction<ChecklistProgress>) {
      const otherBikes = state.checklistProgress.filter(
        ({date, bikeId}) => date === payload.date && bikeId !== payload.bikeId,
      );
      state.checklistProgress = [...otherBikes, payload];
    },
  },
});

export const {checklistProgressChanged} = pitCardSlice.actions;
