import type {Logger} from 'pino';
import type {Database} from './database/openDatabase';
import type {JobQueue} from './jobs/startJobQueue';
import type {Mailer} from './mail/mailer';
import type {MediaStore} from './media/mediaStore';
import type {Retailer} from './orders/retailer';
import type {ServerSettings} from './settings';

export interface Clock {
  /** Epoch milliseconds. */
  now(): number;
}

/** The dependencies that every area shares, injected by the entry point. */
export interface ServerContext {
  settings: ServerSettings;
  database: Database;
  jobs: JobQueue;
  mailer: Mailer;
  mediaStore: MediaStore;
  /** Undefined when no partner is configured. */
  retailer?: Retailer;
  clock: Clock;
  logger: Logger;
}
