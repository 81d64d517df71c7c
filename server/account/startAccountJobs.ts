import type {ServerContext} from '../context';
import {ERASURE_QUEUE, erasePendingAccounts} from './deleteAccount';
import {removeExpiredData} from './removeExpiredData';

const CLEANUP_QUEUE = 'remove-expired-data';
const HOURLY = '0 * * * *';
const DAILY = '30 3 * * *';

export async function startAccountJobs(context: ServerContext): Promise<void> {
  const {jobs} = context;

  await jobs.createQueue(ERASURE_QUEUE, {
    name: ERASURE_QUEUE,
    retryLimit: 8,
    retryDelay: 1,
    retryBackoff: true,
  });
  await jobs.work(ERASURE_QUEUE, () => erasePendingAccounts(context));
  // Covers a deletion whose own job was never enqueued or ran out of retries.
  await jobs.schedule(ERASURE_QUEUE, HOURLY);

  await jobs.createQueue(CLEANUP_QUEUE);
  await jobs.work(CLEANUP_QUEUE, () => removeExpiredData(context));
  await jobs.schedule(CLEANUP_QUEUE, DAILY);
}
