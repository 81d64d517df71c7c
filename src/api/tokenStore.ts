import {type Tokens, tokensSchema} from '@roostline/core/api/auth';
import {ERROR_CODES} from '@roostline/core/api/errors';
import type {SecretStorage} from '../device/storage';
import {ApiError} from './ApiError';
import type {RevocationQueue} from './revocationQueue';
import {sendRequest} from './sendRequest';

/** The refresh token lives in the keychain, the access token in memory only. */
export interface TokenStore {
  getAccessToken(): Promise<string>;
  /** Concurrent calls share one request. */
  refreshAccessToken(): Promise<string>;
  saveTokens(tokens: Tokens): Promise<void>;
  /** Removes the tokens, and queues the session for revocation. */
  revokeTokens(): Promise<void>;
}

export function createTokenStore(
  apiUrl: string,
  secrets: SecretStorage,
  userId: string,
  revocationQueue: RevocationQueue,
): TokenStore {
  const secretKey = `refreshToken.${userId}`;
  let accessToken: string | undefined;
  let pendingRefresh: Promise<string> | undefined;

  async function saveTokens(tokens: Tokens): Promise<void> {
    accessToken = tokens.accessToken;
    await secrets.setSecret(secretKey, tokens.refreshToken);
  }

  async function requestAccessToken(): Promise<string> {
    const refreshToken = await secrets.getSecret(secretKey).catch(() => {
      throw new ApiError('unavailable', 'Unlock your phone to sync.');
    });
    if (refreshToken === null) {
      throw new ApiError('unauthorized', 'Sign in again to continue.', ERROR_CODES.signInExpired);
    }
    const tokens = await sendRequest(apiUrl, {
      method: 'POST',
      path: '/auth/refresh',
      body: {refreshToken},
      schema: tokensSchema,
    });
    // If this write fails, the stored token stays valid, because its successor is never used.
    await saveTokens(tokens).catch(() => undefined);
    return tokens.accessToken;
  }

  function refreshAccessToken(): Promise<string> {
    pendingRefresh ??= requestAccessToken().finally(() => {
      pendingRefresh = undefined;
    });
    return pendingRefresh;
  }

  return {
    getAccessToken: async () => accessToken ?? refreshAccessToken(),
    refreshAccessToken,
    saveTokens,
    async revokeTokens() {
      await pendingRefresh?.catch(() => undefined);
      const refreshToken = await secrets.getSecret(secretKey);
      accessToken = undefined;
      if (refreshToken !== null) {
        await revocationQueue.enqueueToken(refreshToken);
      }
      await secrets.removeSecret(secretKey);
    },
  };
}
