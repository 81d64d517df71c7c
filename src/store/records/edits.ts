import {
  type AnyRecord,
  type RecordDraft,
  type RecordKind,
  getParentReferences,
  recordKinds,
} from '@roostline/core/records/kinds';
import {stampEdit} from '@roostline/core/records/stampEdit';
import type {AppThunk} from '../rootReducer';
import {type LocalChange, recordsEdited} from './actions';
import type {RecordsState} from './state';

export type RecordEdit =
  | {[Kind in RecordKind]: {kind: Kind; save: RecordDraft<Kind>}}[RecordKind]
  | {kind: RecordKind; deleteId: string};

/** Clears optional links to records that no longer exist, such as a bike deleted during a ride. */
function clearDanglingLinks(
  state: RecordsState,
  batchIds: Set<string>,
  kind: RecordKind,
  record: AnyRecord,
): void {
  for (const reference of getParentReferences(kind)) {
    const parentId = record[reference.field] as string | undefined;
    if (
      parentId &&
      reference.onDelete === 'clear' &&
      !state.tables[reference.kind].has(parentId) &&
      !batchIds.has(parentId)
    ) {
      delete record[reference.field];
    }
  }
}

/**
 * Applies `edits` in one action and queues them for sync. Throws, changing nothing, if a draft
 * violates its schema. A deleted id can never be saved again.
 */
export function editRecords(edits: RecordEdit[]): AppThunk {
  return (dispatch, getState, {clock}) => {
    const state = getState().records;
    const batchIds = new Set(edits.flatMap(edit => ('save' in edit ? edit.save.id : [])));
    const changes = edits.map((edit): LocalChange => {
      const {kind} = edit;
      if ('deleteId' in edit) {
        return {kind, id: edit.deleteId};
      }
      const updatedAt = stampEdit(clock.now(), state.tables[kind].get(edit.save.id)?.updatedAt);
      const record = recordKinds[kind].schema.parse({...edit.save, updatedAt});
      clearDanglingLinks(state, batchIds, kind, record);
      return {kind, id: record.id, record};
    });
    dispatch(recordsEdited(changes));
  };
}

export function saveRecord<Kind extends RecordKind>(
  kind: Kind,
  draft: RecordDraft<Kind>,
): AppThunk {
  return editRecords([{kind, save: draft} as RecordEdit]);
}

/** Also removes the records that cannot exist without it, and clears links to it. */
export function deleteRecord(kind: RecordKind, id: string): AppThunk {
  return editRecords([{kind, deleteId: id}]);
}
