import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import type {Logger} from 'pino';
import {startAccountJobs} from './account/startAccountJobs';
import {readMapLayers} from './config/mapLayers';
import type {Clock, ServerContext} from './context';
import {createApp} from './createApp';
import {openDatabase} from './database/openDatabase';
import {startJobQueue} from './jobs/startJobQueue';
import {createSmtpMailer} from './mail/smtpMailer';
import {createDiskMediaStore} from './media/mediaStore';
import {createHttpRetailer} from './orders/createHttpRetailer';
import {startOrderJobs} from './orders/startOrderJobs';
import {startRideLineJobs} from './routing/ownTracks/rideLineJobs';
import {type Environment, readServerSettings} from './settings';

const SHUTDOWN_TIMEOUT_MS = 20_000;
// Longer than a proxy's usual 60 s, so the proxy never reuses a connection that the server is
// closing.
const KEEP_ALIVE_TIMEOUT_MS = 75_000;

export interface RunningServer {
  port: number;
  context: ServerContext;
  /** Stops accepting connections, completes requests and jobs in progress, then disconnects. */
  stop(): Promise<void>;
}

export async function startServer(
  environment: Environment,
  clock: Clock,
  logger: Logger,
): Promise<RunningServer> {
  const settings = readServerSettings(environment);
  const mapLayers = readMapLayers(environment);
  const retailer = createHttpRetailer(environment);
  const database = await openDatabase(settings.DATABASE_URL);
  const context: ServerContext = {
    settings,
    database,
    jobs: await startJobQueue(settings.DATABASE_URL, logger),
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    mediaStore: createDiskMediaStore(settings.MEDIA_DIR),
    retailer,
    clock,
    logger,
  };
  await startAccountJobs(context);
  await startOrderJobs(context);
  await startRideLineJobs(context);

  const app = createApp(context, {mapLayers, partnerName: retailer?.name});
  const httpServer = app.listen(settings.PORT, settings.HOST);
  httpServer.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  await once(httpServer, 'listening');

  async function stop(): Promise<void> {
    // A connection that is busy now then closes right after its response.
    httpServer.keepAliveTimeout = 1;
    const timeout = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
    await once(httpServer.close(), 'close');
    clearTimeout(timeout);
    await context.jobs.stop({timeout: SHUTDOWN_TIMEOUT_MS});
    await database.sequelize.close();
  }

  return {port: (httpServer.address() as AddressInfo).port, context, stop};
}
