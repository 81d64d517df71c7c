import express from 'express';
import type {Logger} from 'pino';
import type {ServerContext} from '../../server/context';
import {createLogger} from '../../server/createLogger';
import type {Environment} from '../../server/settings';
import {startServer} from '../../server/startServer';
import {type DevClock, createDevClock} from '../devices/clock';
import {createRetailerRouter, getPartnerSettings} from '../retailer/retailerStandIn';
import {createTileRouter, getTileSettings} from '../tiles/tileStandIn';
import {createControlRouter} from './controlRouter';
import {ensureDatabase} from './database';
import {type Inbox, startInbox} from './inbox';
import {listenOnLoopback} from './listenOnLoopback';

export interface StackOptions {
  databaseName: string;
  mediaDirectory: string;
  /** Both ports default to any free one. */
  apiPort?: number;
  standInPort?: number;
  /** Overrides the server's settings. */
  environment?: Environment;
  logger?: Logger;
}

export interface Stack {
  apiUrl: string;
  /** Serves `/control`, `/tiles` and `/retailer`. */
  standInUrl: string;
  environment: Environment;
  context: ServerContext;
  clock: DevClock;
  inbox: Inbox;
  stop(): Promise<void>;
}

/**
 * The dev server entry: the real server, with its real clients pointed at stand-ins on loopback.
 */
export async function startStack(options: StackOptions): Promise<Stack> {
  const databaseUrl = await ensureDatabase(options.databaseName);
  const clock = createDevClock();
  const inbox = await startInbox();
  const standInApp = express();
  const standIns = await listenOnLoopback(standInApp, options.standInPort);

  const environment: Environment = {
    DATABASE_URL: databaseUrl,
    HOST: '127.0.0.1',
    PORT: String(options.apiPort ?? 0),
    TOKEN_SECRET: 'a-secret-for-development-and-tests-only',
    SMTP_URL: `smtp://127.0.0.1:${inbox.port}`,
    MAIL_FROM: 'Roostline <sign-in@roostline.example>',
    MEDIA_DIR: options.mediaDirectory,
    ...getTileSettings(`${standIns.url}/tiles`),
    ...getPartnerSettings(`${standIns.url}/retailer`),
    ...options.environment,
  };
  const {context, port, stop} = await startServer(
    environment,
    clock,
    options.logger ?? createLogger('error'),
  );
  standInApp.use('/control', createControlRouter(context, clock, inbox));
  standInApp.use('/tiles', createTileRouter(context));
  standInApp.use('/retailer', createRetailerRouter(context));

  return {
    apiUrl: `http://127.0.0.1:${port}`,
    standInUrl: standIns.url,
    environment,
    context,
    clock,
    inbox,
    async stop() {
      await standIns.stop();
      await Promise.all([stop(), inbox.stop()]);
    },
  };
}
