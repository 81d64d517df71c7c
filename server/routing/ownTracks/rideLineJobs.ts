import type {ServerContext} from '../../context';
import {deriveMissingRideLines} from './rideLines';

const QUEUE = 'derive-ride-lines';
/** Lets the rest of an upload arrive first. */
const START_DELAY_SEC = 30;

/** Prepares uploaded rides for routing ahead of time, so the planner's first request need not. */
export async function enqueueRideLines(
  {jobs, logger}: ServerContext,
  ownerId: string,
): Promise<void> {
  // The upload stands without the job, since a segment request derives any missing lines.
  await jobs
    .send(QUEUE, {ownerId}, {singletonKey: ownerId, startAfter: START_DELAY_SEC})
    .catch((error: unknown) => logger.warn({err: error}, 'ride line job not enqueued'));
}

export async function startRideLineJobs({jobs, database}: ServerContext): Promise<void> {
  // The `short` policy keeps one waiting job for each singleton key.
  await jobs.createQueue(QUEUE, {name: QUEUE, policy: 'short'});
  await jobs.work<{ownerId: string}>(QUEUE, {batchSize: 50}, async batch => {
    for (const {data} of batch) {
      await deriveMissingRideLines(database, data.ownerId);
    }
  });
}
