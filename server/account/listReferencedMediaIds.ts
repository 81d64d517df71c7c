import {RECORD_KINDS} from '@roostline/core/records/kinds';
import {listMediaIds} from '@roostline/core/records/photos';
import type {Transaction} from 'sequelize';
import type {Database} from '../database/openDatabase';
import {columnsByKind} from '../records/columns';

const PHOTO_COLUMNS = RECORD_KINDS.flatMap(kind =>
  columnsByKind[kind]
    .filter(({field}) => field === 'photoUrl' || field === 'photoUrls')
    .map(({field}) => ({kind, field})),
);

/** Returns the ids of the photos that the rider's records refer to, uploaded or not. */
export async function listReferencedMediaIds(
  database: Database,
  ownerId: string,
  transaction?: Transaction,
): Promise<string[]> {
  const mediaIdLists: string[][] = [];
  for (const {kind, field} of PHOTO_COLUMNS) {
    const records = await database.records[kind].findAll({
      where: {ownerId},
      attributes: [field],
      raw: true,
      transaction,
    });
    mediaIdLists.push(records.flatMap(listMediaIds));
  }
  return mediaIdLists.flat();
}
