import PgBoss from 'pg-boss';
import type {Logger} from 'pino';

export type JobQueue = PgBoss;

/** Jobs are stored in PostgreSQL, so any instance can run a job that another enqueued. */
export async function startJobQueue(databaseUrl: string, logger: Logger): Promise<JobQueue> {
  const jobs = new PgBoss({connectionString: databaseUrl, max: 2});
  jobs.on('error', error => logger.error({err: error}, 'job queue error'));
  return jobs.start();
}
