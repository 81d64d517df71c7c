import {type RecordKind, getChildReferences} from '@roostline/core/records/kinds';
import type {Database} from '../database/openDatabase';
import {createNotFoundError} from '../http/HttpError';
import {
  type RiderTransaction,
  findChangeEntries,
  isOwnEntry,
  logChanges,
  runRiderTransaction,
} from './changeLog';

/** Logs every change that foreign keys will cause when `ids` are deleted. */
async function logCascade(scope: RiderTransaction, kind: RecordKind, ids: string[]): Promise<void> {
  for (const child of getChildReferences(kind)) {
    const rows = await scope.database.records[child.kind].findAll({
      attributes: ['id'],
      where: {[child.field]: ids},
      transaction: scope.transaction,
    });
    const childIds = rows.map(row => row.get('id') as string);
    if (childIds.length === 0) {
      continue;
    }
    if (child.onDelete === 'cascade') {
      await logChanges(scope, child.kind, childIds, 'cascaded');
      await logCascade(scope, child.kind, childIds);
    } else {
      await logChanges(scope, child.kind, childIds, 'written');
    }
  }
}

/** An unknown `id` gets a marker too, so a delayed write cannot create the record afterwards. */
export function deleteRecord(
  database: Database,
  ownerId: string,
  kind: RecordKind,
  id: string,
): Promise<void> {
  return runRiderTransaction(database, ownerId, async scope => {
    const entry = (await findChangeEntries(scope, [id])).get(id);
    if (entry && !isOwnEntry(scope, kind, entry)) {
      throw createNotFoundError();
    }
    if (entry?.outcome !== 'deleted') {
      await logChanges(scope, kind, [id], 'deleted');
      await logCascade(scope, kind, [id]);
      await database.records[kind].destroy({where: {id, ownerId}, transaction: scope.transaction});
    }
  });
}
