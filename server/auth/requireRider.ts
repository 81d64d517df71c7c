import type {RequestHandler} from 'express';
import type {ServerContext} from '../context';
import {authenticateAccessToken} from './sessions';

declare module 'express-serve-static-core' {
  interface Locals {
    /** The authenticated rider; set for every route mounted after `requireRider`. */
    userId: string;
  }
}

export function requireRider(context: ServerContext): RequestHandler {
  return async (request, response, next) => {
    const [, accessToken = ''] = /^Bearer +(\S+)$/i.exec(request.get('Authorization') ?? '') ?? [];
    const claims = await authenticateAccessToken(context, accessToken);
    response.locals.userId = claims.userId;
    next();
  };
}
