import type {Request, RequestHandler, Response} from 'express';
import type {Logger} from 'pino';
import {pinoHttp} from 'pino-http';
import {serializeError} from '../createLogger';

/** Logs no headers, query or body, which carry tokens, codes and positions. */
export function logRequests(logger: Logger): RequestHandler {
  return pinoHttp({
    logger,
    wrapSerializers: false,
    serializers: {
      req: (request: Request) => ({
        method: request.method,
        path: request.originalUrl.split('?')[0],
      }),
      res: (response: Response) => ({status: response.statusCode}),
      err: serializeError,
    },
  });
}
