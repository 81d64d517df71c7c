import type {RecordKind} from '@roostline/core/records/kinds';
import type {Transaction} from 'sequelize';
import type {Database} from '../database/openDatabase';
import {createNotFoundError} from '../http/HttpError';

/** A transaction that holds one rider's write lock. */
export interface RiderTransaction {
  database: Database;
  ownerId: string;
  transaction: Transaction;
}

/** `cascaded` is a deletion that followed from the parent's. */
export type ChangeOutcome = 'written' | 'deleted' | 'cascaded';

/** The latest change to a record. It outlives the record as its deletion marker. */
export interface ChangeEntry {
  id: string;
  ownerId: string;
  kind: RecordKind;
  outcome: ChangeOutcome;
  /** Recent future `updatedAt` values that were clamped; identifies a replay of those writes. */
  clampedStamps: string[];
}

/**
 * Serialises one rider's writes by locking the user row. Sequence numbers therefore commit in
 * order, and a cursor cannot pass a change that is still uncommitted.
 */
export function runRiderTransaction<Result>(
  database: Database,
  ownerId: string,
  operation: (scope: RiderTransaction) => Promise<Result>,
): Promise<Result> {
  return database.sequelize.transaction(async transaction => {
    const users = await database.runQuery(
      'SELECT 1 FROM users WHERE id = $ownerId FOR NO KEY UPDATE',
      {ownerId},
      transaction,
    );
    if (users.length === 0) {
      throw createNotFoundError('This account');
    }
    return operation({database, ownerId, transaction});
  });
}

/** Returns the entries for `ids`, whoever owns them. */
export async function findChangeEntries(
  {database, transaction}: RiderTransaction,
  ids: string[],
): Promise<Map<string, ChangeEntry>> {
  const entries = await database.runQuery<ChangeEntry>(
    `SELECT id, owner_id AS "ownerId", kind, outcome, clamped_stamps AS "clampedStamps"
     FROM record_changes WHERE id = ANY($ids::uuid[])`,
    {ids},
    transaction,
  );
  return new Map(entries.map(entry => [entry.id, entry]));
}

export function isOwnEntry(
  {ownerId}: RiderTransaction,
  kind: RecordKind,
  entry: ChangeEntry,
): boolean {
  return entry.ownerId === ownerId && entry.kind === kind;
}

/**
 * Assigns the rider's next sequence numbers to `ids`. They never fall behind the time, so after a
 * restore from backup new changes still follow the cursors that phones hold.
 */
export async function logChanges(
  {database, ownerId, transaction}: RiderTransaction,
  kind: RecordKind,
  ids: string[],
  outcome: ChangeOutcome,
): Promise<void> {
  await database.runQuery(
    `WITH counter AS (
       UPDATE users
       SET change_sequence = greatest(change_sequence, extract(epoch FROM now())::bigint * 1000) + $count
       WHERE id = $ownerId
       RETURNING change_sequence - $count AS previous
     )
     INSERT INTO record_changes (id, owner_id, kind, sequence, outcome)
     SELECT id, $ownerId, $kind, previous + position, $outcome
     FROM counter, unnest($ids::uuid[]) WITH ORDINALITY AS changed (id, position)
     ON CONFLICT (id) DO UPDATE SET sequence = excluded.sequence, outcome = excluded.outcome
     WHERE record_changes.owner_id = excluded.owner_id`,
    {ownerId, kind, ids, count: ids.length, outcome},
    transaction,
  );
}
