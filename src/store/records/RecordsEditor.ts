import {type AnyRecord, type RecordKind, getChildReferences} from '@roostline/core/records/kinds';
import type {QueueEntry, RecordTable, RecordsState} from './state';

/** Builds the next state, copying each table at most once. Immer would proxy and freeze thousands of records per edit. */
export class RecordsEditor {
  readonly state: RecordsState;
  private readonly original: RecordsState;
  private lastSequence?: number;

  constructor(original: RecordsState) {
    this.original = original;
    this.state = {...original, tables: {...original.tables}};
  }

  putRecord(kind: RecordKind, record: AnyRecord): void {
    this.getWritableTable(kind)[record.id] = record;
  }

  /**
   * Removes records as the server's foreign keys do. A removed child with unsent changes may have
   * another parent on the server, so its queue entry becomes `childOperation`.
   */
  removeRecords(kind: RecordKind, ids: string[], childOperation: 'delete' | 'restore'): void {
    const removedIds = new Set(ids.filter(id => id in this.state.tables[kind]));
    if (removedIds.size === 0) {
      return;
    }
    removedIds.forEach(id => delete this.getWritableTable(kind)[id]);

    for (const {kind: childKind, field, onDelete} of getChildReferences(kind)) {
      const children = Object.values(this.state.tables[childKind]).filter(child =>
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
      this.state.tables[kind] = {...this.original.tables[kind]};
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
