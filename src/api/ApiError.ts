import {errorResponseSchema} from '@roostline/core/api/errors';
import {type AxiosError} from 'axios';

export type ApiErrorKind = 'unreachable' | 'timeout' | 'unavailable' | 'unauthorized' | 'refused';

/** A failed API call. `message` is written for the rider. */
export class ApiError extends Error {
  readonly kind: ApiErrorKind;
  /** The server's error code, if it sent one. */
  readonly code?: string;

  constructor(kind: ApiErrorKind, message: string, code?: string) {
    super(message);
    this.kind = kind;
    this.code = code;
  }

  /** Whether the same request can succeed later. */
  get isTemporary(): boolean {
    return this.kind !== 'refused';
  }
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

export function createStatusError(status: number, body?: unknown): ApiError {
  const {code, message} = errorResponseSchema.safeParse(body).data?.error ?? {};
  if (status === 401) {
    return new ApiError('unauthorized', message ?? 'Sign in again to continue.', code);
  }
  if (status === 408 || status === 429 || status >= 500) {
    return new ApiError('unavailable', message ?? 'The server is busy. Try again shortly.', code);
  }
  return new ApiError('refused', message ?? 'The server refused this.', code);
}

export function createUnreachableError(): ApiError {
  return new ApiError('unreachable', 'No connection. Try again when you have signal.');
}

export function toApiError({response, code}: AxiosError): ApiError {
  // A connection that drops in the middle of a 2xx body also has a response.
  if (response && response.status >= 400) {
    return createStatusError(response.status, response.data);
  }
  if (code === 'ECONNABORTED' || code === 'ETIMEDOUT') {
    return new ApiError('timeout', 'The connection is too slow. Try again with better signal.');
  }
  return createUnreachableError();
}
