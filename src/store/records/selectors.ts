import {weakMapMemoize} from '@reduxjs/toolkit';
import {groupBy} from '@roostline/core/arrays/groupBy';
import type {AnyRecord, BikeRecordKind, RecordKind, RecordOf} from '@roostline/core/records/kinds';
import type {RideEvent} from '@roostline/core/records/rides';
import type {QueueEntry, RecordTable, RecordsState} from './state';

type State = {records: RecordsState};

const NO_RECORDS: readonly AnyRecord[] = [];

/** The latest group that starts with a given record. */
const groupsByFirstRecord = new WeakMap<AnyRecord, readonly AnyRecord[]>();

/**
 * Returns the previous array if it has the same elements, so that an edit to one bike does not
 * recompute the others.
 */
function reuseEqualGroup(group: [AnyRecord, ...AnyRecord[]]): readonly AnyRecord[] {
  const previous = groupsByFirstRecord.get(group[0]);
  if (
    previous?.length === group.length &&
    previous.every((record, index) => record === group[index])
  ) {
    return previous;
  }
  groupsByFirstRecord.set(group[0], group);
  return group;
}

const listRecords = weakMapMemoize((table: RecordTable) => [...table.values()]);

const groupRecords = weakMapMemoize((table: RecordTable, field: 'bikeId' | 'rideId') => {
  const groups = groupBy(listRecords(table), record => record[field]);
  return new Map([...groups].map(([parentId, group]) => [parentId, reuseEqualGroup(group)]));
});

const sortQueue = weakMapMemoize((queue: RecordsState['queue']) =>
  Object.values(queue).sort((a, b) => a.sequence - b.sequence),
);

export function selectRecord<Kind extends RecordKind>(
  state: State,
  kind: Kind,
  id: string | undefined,
): RecordOf<Kind> | undefined {
  return id === undefined
    ? undefined
    : (state.records.tables[kind].get(id) as RecordOf<Kind> | undefined);
}

/**
 * Unordered. Like the two selectors below, it returns the same array until one of its records
 * changes.
 */
export function selectRecords<Kind extends RecordKind>(
  state: State,
  kind: Kind,
): readonly RecordOf<Kind>[] {
  return listRecords(state.records.tables[kind]) as RecordOf<Kind>[];
}

export function selectBikeRecords<Kind extends BikeRecordKind>(
  state: State,
  kind: Kind,
  bikeId: string,
): readonly RecordOf<Kind>[] {
  return (groupRecords(state.records.tables[kind], 'bikeId').get(bikeId) ??
    NO_RECORDS) as RecordOf<Kind>[];
}

export function selectRideEvents(state: State, rideId: string): readonly RideEvent[] {
  return (groupRecords(state.records.tables.rideEvents, 'rideId').get(rideId) ??
    NO_RECORDS) as RideEvent[];
}

/** In the order of the edits. */
export function selectQueueEntries(state: State): readonly QueueEntry[] {
  return sortQueue(state.records.queue);
}
