import type {ServerConfig} from '@roostline/core/api/config';
import compression from 'compression';
import express, {type Express} from 'express';
import helmet from 'helmet';
import {createAccountRouter} from './account/accountRouter';
import {createAuthRouter} from './auth/authRouter';
import {requireRider} from './auth/requireRider';
import {createCatalogueRouter} from './catalogue/catalogueRouter';
import {createStatusRouter} from './config/statusRouter';
import type {ServerContext} from './context';
import {handleError, rejectUnknownPath} from './http/handleError';
import {limitRiderRequests} from './http/rateLimits';
import {logRequests} from './http/logRequests';
import {createMediaRouter} from './media/mediaRouter';
import {createOrderRouter} from './orders/orderRouter';
import {createRecordRouter} from './records/recordRouter';
import {createRoutingRouter} from './routing/routingRouter';
import {createTrackRouter} from './tracks/trackRouter';

const MAX_JSON_BYTES = 5 * 1024 * 1024;

export function createApp(context: ServerContext, config: ServerConfig): Express {
  const app = express();
  const trustProxy = context.settings.TRUST_PROXY;
  if (trustProxy) {
    // Express reads a number as a hop count and a string as a list of addresses.
    app.set('trust proxy', /^\d+$/.test(trustProxy) ? Number(trustProxy) : trustProxy);
  }
  app.set('etag', false);
  app.use(logRequests(context.logger), helmet(), compression());
  app.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });

  app.use(createStatusRouter(context, config));
  app.use('/auth', createAuthRouter(context));

  // Authentication precedes body parsing, so a guest cannot make the server parse a large body.
  app.use(
    requireRider(context),
    limitRiderRequests(context),
    express.json({limit: MAX_JSON_BYTES}),
  );
  app.use(createAccountRouter(context));
  app.use(createRecordRouter(context));
  app.use(createTrackRouter(context));
  app.use(createMediaRouter(context));
  app.use(createRoutingRouter(context));
  app.use(createCatalogueRouter(context));
  app.use(createOrderRouter(context));

  app.use(rejectUnknownPath, handleError);
  return app;
}
