import {z} from 'zod';
import {createTaskQueue} from '../account/createTaskQueue';
import type {Devices} from '../device/devices';
import {sendRequest} from './sendRequest';

const SECRET_KEY = 'pendingRevocations';
const tokenListSchema = z.array(z.string());

/**
 * Holds the refresh tokens of signed-out accounts in the keychain until the server has revoked
 * them.
 */
export interface RevocationQueue {
  /** Resolves once `refreshToken` is stored, without waiting for the server. */
  enqueueToken(refreshToken: string): Promise<void>;
}

/** Retries at launch, on reconnecting and on returning to the foreground. */
export function startRevocationQueue(
  apiUrl: string,
  {secrets, isOnline, isForeground}: Devices,
): RevocationQueue {
  const updateQueue = createTaskQueue();

  async function readTokens(): Promise<string[]> {
    return tokenListSchema.parse(JSON.parse((await secrets.getSecret(SECRET_KEY)) ?? '[]'));
  }

  /** Updates run in sequence, so that none overwrites another. */
  function updateTokens(getNewTokens: (tokens: string[]) => string[]): Promise<void> {
    return updateQueue.enqueue(async () => {
      const tokens = getNewTokens(await readTokens());
      await (tokens.length > 0
        ? secrets.setSecret(SECRET_KEY, JSON.stringify(tokens))
        : secrets.removeSecret(SECRET_KEY));
    });
  }

  async function revokeTokens(): Promise<void> {
    for (const refreshToken of await readTokens()) {
      await sendRequest(apiUrl, {method: 'POST', path: '/auth/sign-out', body: {refreshToken}});
      await updateTokens(tokens => tokens.filter(token => token !== refreshToken));
    }
  }

  function revokeInBackground(): void {
    // After a failure, the token stays queued for the next attempt.
    revokeTokens().catch(() => undefined);
  }

  isOnline.subscribe(revokeInBackground);
  isForeground.subscribe(revokeInBackground);
  revokeInBackground();

  return {
    async enqueueToken(refreshToken) {
      await updateTokens(tokens => [...tokens, refreshToken]);
      revokeInBackground();
    },
  };
}
