import {createAction} from '@reduxjs/toolkit';
import type {ChangePage} from '@roostline/core/api/changes';
import type {AnyRecord, RecordKind} from '@roostline/core/records/kinds';
import type {QueueEntry} from './state';

/** A change without `record` is a deletion. */
export interface LocalChange {
  kind: RecordKind;
  id: string;
  record?: AnyRecord;
}

export const recordsEdited = createAction<LocalChange[]>('records/edited');
export const changesPulled = createAction<ChangePage[]>('records/changesPulled');

/** `serverRecord` is the version that stands on the server; undefined if it has none. */
export const entryAcknowledged = createAction<{entry: QueueEntry; serverRecord?: AnyRecord}>(
  'records/entryAcknowledged',
);
export const entryUploaded = createAction<QueueEntry>('records/entryUploaded');
export const entryRefused = createAction<{entry: QueueEntry; error: string}>(
  'records/entryRefused',
);

/** The payload of these two is the record id. */
export const entryRetried = createAction<string>('records/entryRetried');
export const entryDiscarded = createAction<string>('records/entryDiscarded');
