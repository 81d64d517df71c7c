import type {RecordKind, RecordOf} from '@roostline/core/records/kinds';
import type {FindOptions} from 'sequelize';
import type {Database} from '../database/openDatabase';
import {columnsByKind} from './columns';

/** `ownerId` is mandatory, so no query can return another rider's records by omission. */
type OwnedFindOptions = Omit<FindOptions, 'where'> & {
  where: {ownerId: string} & Record<string, unknown>;
};

/** Returns records in their schema's shape: null columns are omitted. */
export async function findRecords<Kind extends RecordKind>(
  database: Database,
  kind: Kind,
  options: OwnedFindOptions,
): Promise<RecordOf<Kind>[]> {
  const rows: unknown[] = await database.records[kind].findAll({...options, raw: true});
  return (rows as Record<string, unknown>[]).map(row => {
    const record: Record<string, unknown> = {};
    for (const column of columnsByKind[kind]) {
      if (row[column.field] !== null) {
        record[column.field] = column.decodeValue(row[column.field]);
      }
    }
    return record as RecordOf<Kind>;
  });
}
