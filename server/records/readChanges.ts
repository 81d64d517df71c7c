import type {ChangePage} from '@roostline/core/api/changes';
import type {AnyRecord, RecordKind} from '@roostline/core/records/kinds';
import type {Database} from '../database/openDatabase';
import {findRecords} from './findRecords';

export async function readChanges(
  database: Database,
  ownerId: string,
  since: string,
  limit: number,
): Promise<ChangePage> {
  const rows = await database.runQuery<{id: string; kind: RecordKind; sequence: string}>(
    `SELECT id, kind, sequence FROM record_changes
     WHERE owner_id = $ownerId AND sequence > $since ORDER BY sequence LIMIT $limit`,
    {ownerId, since, limit: limit + 1},
  );
  const entries = rows.slice(0, limit);

  // A record changed since the query above is returned in its newer state now, and again later.
  const records = new Map<string, AnyRecord>();
  for (const kind of new Set(entries.map(entry => entry.kind))) {
    const ids = entries.filter(entry => entry.kind === kind).map(entry => entry.id);
    for (const record of await findRecords(database, kind, {where: {id: ids, ownerId}})) {
      records.set(record.id, record);
    }
  }
  return {
    changes: entries.map(({kind, id}) => ({kind, id, record: records.get(id)})),
    cursor: entries.at(-1)?.sequence ?? since,
    hasMore: rows.length > limit,
  };
}
