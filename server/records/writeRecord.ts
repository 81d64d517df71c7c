import {ERROR_CODES} from '@roostline/core/api/errors';
import {type AnyRecord, type RecordKind, getParentReferences} from '@roostline/core/records/kinds';
import {listMediaIds} from '@roostline/core/records/photos';
import {stampEdit} from '@roostline/core/records/stampEdit';
import type {ServerContext} from '../context';
import {HttpError, createNotFoundError} from '../http/HttpError';
import {
  type ChangeEntry,
  type RiderTransaction,
  findChangeEntries,
  isOwnEntry,
  logChanges,
  runRiderTransaction,
} from './changeLog';
import {columnsByKind} from './columns';
import {findRecords} from './findRecords';

const MAX_CLAMPED_STAMPS = 50;

function createDeletedError(): HttpError {
  return new HttpError(410, ERROR_CODES.recordDeleted, 'This was deleted on another phone.');
}

/**
 * A ride's reading has a fixed id. If it went with its bike, the ride's hours may still go to
 * another bike.
 */
function canRecreate(entry: ChangeEntry, record: AnyRecord): boolean {
  return (
    entry.outcome === 'cascaded' && entry.kind === 'hourReadings' && record.rideId !== undefined
  );
}

function listParentIds(kind: RecordKind, record: AnyRecord): string[] {
  return getParentReferences(kind).flatMap(
    ({field}) => (record[field] as string | undefined) ?? [],
  );
}

/**
 * Returns `record` with links to deleted parents cleared. Throws if it cannot exist without one, or
 * a parent is not the rider's.
 */
function resolveReferences(
  scope: RiderTransaction,
  kind: RecordKind,
  record: AnyRecord,
  entries: Map<string, ChangeEntry>,
): AnyRecord {
  const resolved = {...record};
  for (const reference of getParentReferences(kind).filter(({field}) => record[field])) {
    const parent = entries.get(record[reference.field] as string);
    if (!parent || !isOwnEntry(scope, reference.kind, parent)) {
      throw createNotFoundError(`${reference.field}: the linked record`);
    }
    if (parent.outcome !== 'written' && reference.onDelete === 'cascade') {
      throw createDeletedError();
    }
    if (parent.outcome !== 'written') {
      delete resolved[reference.field];
    }
  }
  return resolved;
}

/** A photo may be named before its upload, so only ids that another rider owns are refused. */
async function rejectForeignPhotos(
  {database, ownerId, transaction}: RiderTransaction,
  record: AnyRecord,
): Promise<void> {
  const ids = listMediaIds(record);
  if (ids.length === 0) {
    return;
  }
  const rows = await database.runQuery(
    'SELECT 1 FROM media WHERE id = ANY($ids::uuid[]) AND owner_id <> $ownerId',
    {ids, ownerId},
    transaction,
  );
  if (rows.length > 0) {
    throw createNotFoundError('A photo');
  }
}

async function saveClampedStamps(
  {database, transaction}: RiderTransaction,
  id: string,
  stamps: string[],
): Promise<void> {
  await database.runQuery(
    'UPDATE record_changes SET clamped_stamps = $stamps WHERE id = $id',
    {id, stamps: stamps.slice(-MAX_CLAMPED_STAMPS)},
    transaction,
  );
}

/**
 * Stores `incoming` unless it is a replay or the stored version is newer, and returns the version
 * that stands. `onWritten` runs in the same transaction, only if `incoming` was stored.
 */
export function writeRecord(
  {database, clock}: ServerContext,
  ownerId: string,
  kind: RecordKind,
  incoming: AnyRecord,
  onWritten?: (scope: RiderTransaction) => Promise<void>,
): Promise<AnyRecord> {
  return runRiderTransaction(database, ownerId, async scope => {
    const {id} = incoming;
    const {transaction} = scope;
    const entries = await findChangeEntries(scope, [id, ...listParentIds(kind, incoming)]);
    const entry = entries.get(id);
    if (entry && !isOwnEntry(scope, kind, entry)) {
      throw createNotFoundError();
    }
    if (entry && entry.outcome !== 'written' && !canRecreate(entry, incoming)) {
      throw createDeletedError();
    }

    const [stored] = entry
      ? await findRecords(database, kind, {where: {id, ownerId}, transaction})
      : [];
    const incomingStamp = new Date(incoming.updatedAt).toISOString();
    const clampedStamps = entry?.clampedStamps ?? [];
    if (stored && (incomingStamp <= stored.updatedAt || clampedStamps.includes(incomingStamp))) {
      return stored;
    }

    const latestAllowedStamp = stampEdit(clock.now(), stored?.updatedAt);
    const isClamped = incomingStamp > latestAllowedStamp;
    const record: AnyRecord = {
      ...resolveReferences(scope, kind, incoming, entries),
      updatedAt: isClamped ? latestAllowedStamp : incomingStamp,
    };
    await rejectForeignPhotos(scope, record);

    const row = Object.fromEntries(
      columnsByKind[kind].map(({field}) => [field, record[field] ?? null]),
    );
    if (stored) {
      await database.records[kind].update(row, {where: {id, ownerId}, transaction});
    } else {
      await database.records[kind].create({...row, ownerId}, {transaction, returning: false});
    }
    await logChanges(scope, kind, [id], 'written');
    if (isClamped) {
      await saveClampedStamps(scope, id, [...clampedStamps, incomingStamp]);
    }
    await onWritten?.(scope);
    return record;
  });
}
