import {type AnyRecord, RECORD_KINDS, type RecordKind} from '@roostline/core/records/kinds';

/** The work that one record still needs from the server. A later edit replaces the entry. */
export interface QueueEntry {
  kind: RecordKind;
  id: string;
  /**
   * `upload` sends the track or photos after a `put`; `restore` fetches the server's version after
   * a discarded edit.
   */
  operation: 'put' | 'delete' | 'upload' | 'restore';
  sequence: number;
  /** True until the server acknowledges the record. Records that refer to it wait until then. */
  isNew: boolean;
  /** The server's message after a refusal. The entry is then skipped until retried or discarded. */
  error?: string;
}

/** Keyed by record id. An edit copies its table, and a large Map copies faster than an object. */
export type RecordTable = Map<string, AnyRecord>;

export interface RecordsState {
  tables: Record<RecordKind, RecordTable>;
  /** Keyed by record id. */
  queue: Record<string, QueueEntry>;
  cursor: string;
  /** True once this phone has pulled the whole account. */
  hasCompletedPull: boolean;
}

export function createEmptyRecordsState(): RecordsState {
  const tables = Object.fromEntries(RECORD_KINDS.map(kind => [kind, new Map()]));
  return {tables: tables as RecordsState['tables'], queue: {}, cursor: '', hasCompletedPull: false};
}
