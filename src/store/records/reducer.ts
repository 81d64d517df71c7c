import type {UnknownAction} from '@reduxjs/toolkit';
import type {ChangePage} from '@roostline/core/api/changes';
import {type AnyRecord, RECORD_KINDS} from '@roostline/core/records/kinds';
import {listMediaIds} from '@roostline/core/records/photos';
import {
  type LocalChange,
  changesPulled,
  entryAcknowledged,
  entryDiscarded,
  entryRefused,
  entryRetried,
  entryUploaded,
  recordsEdited,
} from './actions';
import {RecordsEditor} from './RecordsEditor';
import {type QueueEntry, type RecordsState, createEmptyRecordsState} from './state';

function applyLocalChanges(editor: RecordsEditor, changes: LocalChange[]): void {
  for (const {kind, id, record} of changes) {
    if (record) {
      const isNew = editor.state.queue[id]?.isNew ?? !editor.state.tables[kind].has(id);
      editor.putRecord(kind, record);
      editor.enqueue(kind, id, 'put', isNew);
    } else {
      editor.removeRecords(kind, [id], 'delete');
      editor.enqueue(kind, id, 'delete');
    }
  }
}

/** Skips kinds that only a newer release knows. */
function applyPulledChanges(editor: RecordsEditor, page: ChangePage): void {
  const {state} = editor;
  for (const kind of RECORD_KINDS) {
    for (const {id, record} of page.changes.filter(change => change.kind === kind)) {
      // An unsent change stays until it is pushed; the response then carries the winning version.
      const hasUnsentChange = id in state.queue && state.queue[id]?.operation !== 'upload';
      if (record && !hasUnsentChange) {
        editor.putRecord(kind, record);
      }
    }
  }
  // Deletions follow all writes, so a child that moved to another parent is not removed with the
  // old one.
  for (const kind of RECORD_KINDS) {
    const deletedIds = page.changes
      .filter(change => change.kind === kind && !change.record)
      .map(change => change.id);
    editor.removeRecords(kind, deletedIds, 'restore');
    deletedIds.forEach(id => editor.dequeue(id));
  }
  state.cursor = page.cursor;
  state.hasCompletedPull ||= !page.hasMore;
}

/** False if the record was edited again while its request was in flight. */
function isCurrentEntry(editor: RecordsEditor, entry: QueueEntry): boolean {
  return editor.state.queue[entry.id] === entry;
}

function acknowledgeEntry(
  editor: RecordsEditor,
  {kind, id}: QueueEntry,
  serverRecord: AnyRecord | undefined,
): void {
  editor.dequeue(id);
  if (!serverRecord) {
    editor.removeRecords(kind, [id], 'restore');
    return;
  }
  editor.putRecord(kind, serverRecord);
  if (kind === 'rides' || listMediaIds(serverRecord).length > 0) {
    editor.enqueue(kind, id, 'upload');
  }
}

function retryEntry(editor: RecordsEditor, entry: QueueEntry | undefined): void {
  if (entry) {
    editor.setQueueEntry({...entry, error: undefined});
  }
}

function discardEntry(editor: RecordsEditor, entry: QueueEntry | undefined): void {
  if (entry?.operation === 'upload') {
    editor.dequeue(entry.id);
  } else if (entry) {
    editor.enqueue(entry.kind, entry.id, 'restore', entry.isNew);
  }
  if (entry?.operation === 'delete') {
    // A full pull brings back the children that were removed with the record.
    editor.state.cursor = '';
  }
}

export function recordsReducer(
  state: RecordsState = createEmptyRecordsState(),
  action: UnknownAction,
): RecordsState {
  if (!action.type.startsWith('records/')) {
    return state;
  }
  const editor = new RecordsEditor(state);
  if (recordsEdited.match(action)) {
    applyLocalChanges(editor, action.payload);
  } else if (changesPulled.match(action)) {
    action.payload.forEach(page => applyPulledChanges(editor, page));
  } else if (entryAcknowledged.match(action) && isCurrentEntry(editor, action.payload.entry)) {
    acknowledgeEntry(editor, action.payload.entry, action.payload.serverRecord);
  } else if (entryUploaded.match(action) && isCurrentEntry(editor, action.payload)) {
    editor.dequeue(action.payload.id);
  } else if (entryRefused.match(action) && isCurrentEntry(editor, action.payload.entry)) {
    editor.setQueueEntry({...action.payload.entry, error: action.payload.error});
  } else if (entryRetried.match(action)) {
    retryEntry(editor, state.queue[action.payload]);
  } else if (entryDiscarded.match(action)) {
    discardEntry(editor, state.queue[action.payload]);
  }
  return editor.state;
}
