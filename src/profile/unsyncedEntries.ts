import {createSelector} from '@reduxjs/toolkit';
import {selectQueueEntries} from '../store/records/selectors';
import type {QueueEntry} from '../store/records/state';
import type {RootState} from '../store/rootReducer';

/**
 * The queue as a rider counts it. It omits discarded edits that await their restore, and the
 * waiting events of a ride that is queued itself.
 */
export const selectUnsyncedEntries: (state: RootState) => QueueEntry[] = createSelector(
  [selectQueueEntries, (state: RootState) => state.records],
  (entries, {queue, tables}) =>
    entries.filter(({id, operation, error}) => {
      const rideId = tables.rideEvents.get(id)?.rideId as string | undefined;
      const isPartOfQueuedRide = rideId !== undefined && rideId in queue;
      return error !== undefined || (operation !== 'restore' && !isPartOfQueuedRide);
    }),
);

export function selectUnsyncedCount(state: RootState): number {
  return selectUnsyncedEntries(state).length;
}

export function selectFailedCount(state: RootState): number {
  return selectUnsyncedEntries(state).filter(entry => entry.error !== undefined).length;
}
