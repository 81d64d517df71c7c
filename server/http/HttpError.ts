import {ERROR_CODES} from '@roostline/core/api/errors';

/** A refusal whose `message` the app shows to the rider. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
  }
}

export function createNotFoundError(subject = 'That record'): HttpError {
  return new HttpError(404, ERROR_CODES.notFound, `${subject} was not found.`);
}
