import axios, {type AxiosError} from 'axios';
import type {z} from 'zod';
import {ApiError, toApiError} from './ApiError';

const REQUEST_TIMEOUT_MS = 15_000;

export interface ApiRequest<Result = void> {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  query?: Record<string, string | number | undefined>;
  body?: object;
  /** Validates the response body. Omit it when the response is not read. */
  schema?: z.ZodType<Result>;
  timeoutMs?: number;
  signal?: AbortSignal;
}

/** Sends one request. Every failure rejects with an `ApiError`. */
export async function sendRequest<Result = void>(
  apiUrl: string,
  request: ApiRequest<Result>,
  headers?: Record<string, string>,
): Promise<Result> {
  const response = await axios
    .request({
      baseURL: apiUrl,
      url: request.path,
      method: request.method,
      params: request.query,
      data: request.body,
      timeout: request.timeoutMs ?? REQUEST_TIMEOUT_MS,
      signal: request.signal,
      headers,
    })
    .catch((error: AxiosError) => {
      throw toApiError(error);
    });
  const result = request.schema?.safeParse(response.data);
  if (result?.success === false) {
    throw new ApiError('unavailable', 'The server sent a reply that the app cannot read.');
  }
  return result?.data as Result;
}
