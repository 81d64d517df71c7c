import {markAccountDeleted} from '../auth/deletedAccounts';
import type {ServerContext} from '../context';
import {runRiderTransaction} from '../records/changeLog';

export const ERASURE_QUEUE = 'erase-accounts';

/**
 * Ends every sign-in and frees the address in one transaction. The `pending_erasures` row is the
 * durable request for erasure; the job carries no data, so it leaves no trace of the rider.
 */
export async function deleteAccount(context: ServerContext, ownerId: string): Promise<void> {
  const {database, jobs, logger} = context;
  await runRiderTransaction(database, ownerId, async ({transaction}) => {
    await database.sessions.destroy({where: {userId: ownerId}, transaction});
    // `email` is unique and required. An id has no @, so no sign-in can match it.
    await database.users.update(
      {email: ownerId, pushToken: null},
      {where: {id: ownerId}, transaction},
    );
    await markAccountDeleted(context, ownerId, transaction);
    await database.runQuery(
      'INSERT INTO pending_erasures VALUES ($ownerId) ON CONFLICT DO NOTHING',
      {ownerId},
      transaction,
    );
  });
  await jobs.send(ERASURE_QUEUE, {}).catch((error: unknown) => {
    logger.error({err: error}, 'erasure job was not enqueued; the scheduled run will erase');
  });
}

/**
 * Idempotent. The user row goes first: without it, an upload in flight cannot write another photo.
 */
async function eraseAccount({database, mediaStore}: ServerContext, ownerId: string): Promise<void> {
  await database.users.destroy({where: {id: ownerId}});
  // pg-boss has no API that finds jobs by their data or removes archived ones.
  for (const table of ['pgboss.job', 'pgboss.archive']) {
    await database.runQuery(`DELETE FROM ${table} WHERE data ->> 'ownerId' = $ownerId`, {ownerId});
  }
  await mediaStore.removeAllPhotos(ownerId);
  await database.runQuery('DELETE FROM pending_erasures WHERE owner_id = $ownerId', {ownerId});
}

/** Attempts every pending erasure, then rejects if any failed, so that the job is retried. */
export async function erasePendingAccounts(context: ServerContext): Promise<void> {
  const pendingErasures = await context.database.runQuery<{ownerId: string}>(
    'SELECT owner_id AS "ownerId" FROM pending_erasures',
  );
  let failureCount = 0;
  for (const {ownerId} of pendingErasures) {
    try {
      await eraseAccount(context, ownerId);
    } catch (error) {
      failureCount += 1;
      context.logger.error({err: error}, 'account erasure failed');
    }
  }
  if (failureCount > 0) {
    // pg-boss stores a thrown error, and the original can name the rider's media directory.
    throw new Error(`${failureCount} of ${pendingErasures.length} account erasures failed`);
  }
}
