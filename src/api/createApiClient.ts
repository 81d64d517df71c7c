import type {FileDevice} from '../device/files';
import {ApiError, createStatusError, createUnreachableError} from './ApiError';
import {type ApiRequest, sendRequest} from './sendRequest';
import type {TokenStore} from './tokenStore';

type Headers = Record<string, string>;

/** Authenticated access to the API. A 401 refreshes the token and retries once. */
export interface ApiClient {
  sendRequest<Result = void>(request: ApiRequest<Result>): Promise<Result>;
  /** Downloads the API resource `path` to the `FileDevice` path `targetPath`. */
  downloadFile(path: string, targetPath: string): Promise<void>;
  /**
   * For an image view, which sends its own request. Pass `isRetry` after it fails, to refresh the
   * token.
   */
  getImageRequest(path: string, isRetry: boolean): Promise<{url: string; headers: Headers}>;
}

export interface ApiClientOptions {
  apiUrl: string;
  tokens: TokenStore;
  files: FileDevice;
  /** Called when a refresh cannot restore access. */
  onUnauthorized: (error: ApiError) => void;
}

function isUnauthorized(error: unknown): error is ApiError {
  return error instanceof ApiError && error.kind === 'unauthorized';
}

function createHeaders(accessToken: string): Headers {
  return {Authorization: `Bearer ${accessToken}`};
}

export function createApiClient({
  apiUrl,
  tokens,
  files,
  onUnauthorized,
}: ApiClientOptions): ApiClient {
  async function runWithRetry<Result>(
    operation: (headers: Headers) => Promise<Result>,
  ): Promise<Result> {
    const accessToken = await tokens.getAccessToken();
    try {
      return await operation(createHeaders(accessToken));
    } catch (error) {
      if (!isUnauthorized(error)) {
        throw error;
      }
      return operation(createHeaders(await tokens.refreshAccessToken()));
    }
  }

  function reportUnauthorized(error: unknown): never {
    if (isUnauthorized(error)) {
      onUnauthorized(error);
    }
    throw error;
  }

  async function downloadOnce(path: string, targetPath: string, headers: Headers): Promise<void> {
    const {status} = await files
      .downloadFile({url: apiUrl + path, path: targetPath, headers})
      .catch(() => {
        throw createUnreachableError();
      });
    if (status !== 200) {
      throw createStatusError(status);
    }
  }

  return {
    sendRequest: request =>
      runWithRetry(headers => sendRequest(apiUrl, request, headers)).catch(reportUnauthorized),
    downloadFile: (path, targetPath) =>
      runWithRetry(headers => downloadOnce(path, targetPath, headers)).catch(reportUnauthorized),
    async getImageRequest(path, isRetry) {
      const accessToken = await (isRetry ? tokens.refreshAccessToken() : tokens.getAccessToken());
      return {url: apiUrl + path, headers: createHeaders(accessToken)};
    },
  };
}
