import {type PayloadAction, createSlice} from '@reduxjs/toolkit';
import type {PlannedRide} from '@roostline/core/garage/nextRide';
import {STATUS_SEVERITY} from '@roostline/core/garage/planStatus';
import type {DueStatuses, Reminder} from '@roostline/core/garage/reminders';

const MAX_INBOX_LENGTH = 30;

export interface InboxReminder extends Reminder {
  id: string;
  createdAtMs: number;
  isRead: boolean;
  /** True once all of its plans have a better status than it announced. */
  isResolved: boolean;
}

export interface ScheduledReminder extends Reminder {
  fireAt: number;
}

export interface GarageState {
  /** Undefined until this phone has the whole account. */
  announcedStatuses?: DueStatuses;
  /** Newest first. */
  inbox: InboxReminder[];
  /** What the push gateway holds for future dates. */
  scheduledReminders: ScheduledReminder[];
  /** A date in the past means today. */
  plannedRide: PlannedRide;
}

const initialState: GarageState = {
  inbox: [],
  scheduledReminders: [],
  plannedRide: {date: '', hours: 3},
};

export const garageSlice = createSlice({
  name: 'garage',
  initialState,
  reducers: {
    statusesAnnounced(
      state,
      {payload}: PayloadAction<{statuses: DueStatuses; reminders: InboxReminder[]}>,
    ) {
      for (const reminder of state.inbox) {
        reminder.isResolved ||= Object.entries(reminder.statuses).every(
          ([planId, status]) =>
            STATUS_SEVERITY[payload.statuses[planId] ?? 'ok'] < STATUS_SEVERITY[status],
        );
      }
      state.announcedStatuses = payload.statuses;
      state.inbox = [...payload.reminders, ...state.inbox].slice(0, MAX_INBOX_LENGTH);
    },
    remindersScheduled(state, {payload}: PayloadAction<ScheduledReminder[]>) {
      state.scheduledReminders = payload;
    },
    remindersRead(state, {payload: reminderIds}: PayloadAction<string[]>) {
      for (const reminder of state.inbox) {
        reminder.isRead ||= reminderIds.includes(reminder.id);
      }
    },
    inboxCleared(state) {
      state.inbox = [];
    },
    plannedRideChanged(state, {payload}: PayloadAction<Partial<PlannedRide>>) {
      Object.assign(state.plannedRide, payload);
    },
  },
});

export const {
  statusesAnnounced,
  remindersScheduled,
  remindersRead,
  inboxCleared,
  plannedRideChanged,
} = garageSlice.actions;
