import {type AnyRecord, type RecordKind, getChildReferences} from '@roostline/core/records/kinds';
import isDeepEqual from 'fast-deep-equal';
import type {QueueEntry, RecordTable, RecordsState} from './state';

/**
 * Builds the next state, copying each table at most once. Immer would proxy and freeze thousands of
 * records per edit.
 */
export class RecordsEditor {
  readonly state: RecordsState;
  private readonly original: RecordsState;
  private lastSequence?: number;

  constructor(original: RecordsState) {
    this.original = original;
    this.state = {...original, tables: {...original.tables}};
  }

  /** An equal record keeps its identity, so the server's echo of an edit re-renders nothing. */
  putRecord(kind: RecordKind, record: AnyRecord): void {
    if (!isDeepEqual(this.state.tables[kind].get(record.id), record)) {
      this.getWritableTable(kind).set(record.id, record);
    }
  }

  /**
   * Removes records as the server's foreign keys do. A removed child with unsent changes may have
   * another parent on the server, so its queue entry becomes `childOperation`.
   */
  removeRecords(kind: RecordKind, ids: string[], childOperation: 'delete' | 'restore'): void {
    const removedIds = new Set(ids.filter(id => this.state.tables[kind].has(id)));
    if (removedIds.size === 0) {
      return;
    }
    removedIds.forEach(id => this.getWritableTable(kind).delete(id));

    for (const {kind: childKind, field, onDelete} of getChildReferences(kind)) {
      const children = [...this.state.tables[childKind].values()].filter(child =>
        removedIds.has(child[field] as string),
      );
      if (onDelete === 'clear') {
        children.forEach(child => this.putRecord(childKind, {...child, [field]: undefined}));
        continue;
      }
      const childIds = children.map(child => child.id);
      childIds
        .filter(id => id in this.state.queue)
        .forEach(id => this.enqueue(childKind, id, childOperation));
      this.removeRecords(childKind, childIds, childOperation);
    }
  }

  enqueue(kind: RecordKind, id: string, operation: QueueEntry['operation'], isNew = false): void {
    this.lastSequence ??= Object.values(this.original.queue).reduce(
      (maximum, entry) => Math.max(maximum, entry.sequence),
      0,
    );
    this.lastSequence += 1;
    this.setQueueEntry({kind, id, operation, sequence: this.lastSequence, isNew});
  }

  setQueueEntry(entry: QueueEntry): void {
    this.getWritableQueue()[entry.id] = entry;
  }

  dequeue(id: string): void {
    if (id in this.state.queue) {
      delete this.getWritableQueue()[id];
    }
  }

  private getWritableTable(kind: RecordKind): RecordTable {
    if (this.state.tables[kind] === this.original.tables[kind]) {
      this.state.tables[kind] = new Map(this.original.tables[kind]);
    }
    return this.state.tables[kind];
  }

  private getWritableQueue(): RecordsState['queue'] {
    if (this.state.queue === this.original.queue) {
      this.state.queue = {...this.original.queue};
    }
    return this.state.queue;
  }
}
