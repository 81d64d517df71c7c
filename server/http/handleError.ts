import type {NextFunction, Request, Response} from 'express';
import {ConnectionError} from 'sequelize';
import {HttpError} from './HttpError';

function toHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) {
    return error;
  }
  if (error instanceof ConnectionError) {
    return new HttpError(
      503,
      'unavailable',
      'The server is unavailable for a moment. Try again shortly.',
    );
  }
  // Express and its body parser set `statusCode` on errors that the request caused.
  const {statusCode = 500} = error as {statusCode?: number};
  if (statusCode === 413) {
    return new HttpError(413, 'too_large', 'The request is too large.');
  }
  if (statusCode >= 400 && statusCode < 500) {
    return new HttpError(
      statusCode,
      'malformed_request',
      'The request path or body could not be read.',
    );
  }
  return new HttpError(500, 'internal', 'Something went wrong on the server. Try again shortly.');
}

export function handleError(
  error: unknown,
  request: Request,
  response: Response,
  _next: NextFunction,
): void {
  const {status, code, message, headers} = toHttpError(error);
  if (status >= 500) {
    request.log.error({err: error}, 'request failed');
  }
  if (response.headersSent) {
    response.destroy();
    return;
  }
  response.status(status).set(headers).json({error: {code, message}});
}

export function rejectUnknownPath(): never {
  throw new HttpError(404, 'unknown_path', 'There is no such endpoint.');
}
