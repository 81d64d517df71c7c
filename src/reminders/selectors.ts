import {createSelector} from '@reduxjs/toolkit';
import {selectActiveBikes} from '../garage/selectors';
import type {RootState} from '../store/rootReducer';

/** Newest first, without the reminders of deleted and archived bikes. */
export const selectInbox = createSelector(
  [(state: RootState) => state.garage.inbox, (state: RootState) => selectActiveBikes(state)],
  (inbox, bikes) => inbox.filter(reminder => bikes.some(bike => bike.id === reminder.bikeId)),
);

export const selectUnreadReminders = createSelector([selectInbox], inbox =>
  inbox.filter(reminder => !reminder.isRead && !reminder.isResolved),
);
