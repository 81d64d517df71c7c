import {MS_PER_DAY} from '@roostline/core/calendar/durations';
import type {ServerContext} from '../context';
import {runRiderTransaction} from '../records/changeLog';
import {listReferencedMediaIds} from './listReferencedMediaIds';

/** A phone that was offline can still send an edit that refers to the photo again. */
const UNREFERENCED_PHOTO_RETENTION_MS = 30 * MS_PER_DAY;

/**
 * Holds the rider's write lock, so no record can gain a reference between the check and the
 * removal.
 */
function removeUnreferencedPhotos(
  {database, mediaStore, clock}: ServerContext,
  ownerId: string,
): Promise<void> {
  return runRiderTransaction(database, ownerId, async ({transaction}) => {
    const referencedIds = await listReferencedMediaIds(database, ownerId, transaction);
    await database.runQuery(
      `UPDATE media SET unreferenced_since = NULL
       WHERE owner_id = $ownerId AND unreferenced_since IS NOT NULL AND id = ANY($referencedIds::uuid[])`,
      {ownerId, referencedIds},
      transaction,
    );
    await database.runQuery(
      `UPDATE media SET unreferenced_since = $now
       WHERE owner_id = $ownerId AND unreferenced_since IS NULL AND id <> ALL($referencedIds::uuid[])`,
      {ownerId, referencedIds, now: new Date(clock.now())},
      transaction,
    );
    const expiredPhotos = await database.runQuery<{id: string}>(
      'DELETE FROM media WHERE owner_id = $ownerId AND unreferenced_since <= $cutoff RETURNING id',
      {ownerId, cutoff: new Date(clock.now() - UNREFERENCED_PHOTO_RETENTION_MS)},
      transaction,
    );
    for (const {id} of expiredPhotos) {
      await mediaStore.removePhoto(ownerId, id);
    }
  });
}

/** Removes expired codes and sessions, and photos that no record has referred to for 30 days. */
export async function removeExpiredData(context: ServerContext): Promise<void> {
  const {database, clock, logger} = context;
  const now = new Date(clock.now());
  await database.runQuery('DELETE FROM sign_in_codes WHERE expires_at <= $now', {now});
  await database.runQuery('DELETE FROM sessions WHERE expires_at <= $now', {now});

  const photoOwners = await database.runQuery<{ownerId: string}>(
    'SELECT DISTINCT owner_id AS "ownerId" FROM media',
  );
  for (const {ownerId} of photoOwners) {
    await removeUnreferencedPhotos(context, ownerId).catch((error: unknown) => {
      logger.error({err: error}, 'photo clean-up failed for one rider; the next run repeats it');
    });
  }
}
