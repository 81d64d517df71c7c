import {
  type Identity,
  type Tokens,
  identitySchema,
  signInResponseSchema,
} from '@roostline/core/api/auth';
import {startRevocationQueue} from '../api/revocationQueue';
import {sendRequest} from '../api/sendRequest';
import type {Devices} from '../device/devices';
import type {Observable} from '../device/system';
import {createObservable} from '../store/createObservable';
import {createRedundantStorage} from '../store/persistence/redundantStorage';
import {type Account, openAccount} from './openAccount';

const USER_KEY = 'user';

export type SessionState =
  | {status: 'loading'; recoveryFraction?: number}
  | {status: 'guest'}
  | {status: 'unreadable'}
  | {status: 'signedIn'; account: Account};

/**
 * Which rider is signed in on this phone. It outlives the React tree, which Android can recreate
 * during a ride.
 */
export interface Session {
  state: Observable<SessionState>;
  /** Opens the account that was signed in last, unless it is open already. */
  restore(): Promise<void>;
  requestCode(email: string): Promise<void>;
  /** Signs a guest in, or renews the open account's expired sign-in. */
  verifyCode(email: string, code: string): Promise<void>;
  /** Revokes the sign-in and erases the rider's data from this phone. */
  signOut(): Promise<void>;
}

export function createSession(devices: Devices, apiUrl: string): Session {
  const storage = createRedundantStorage(devices.storage, 'session/');
  const state = createObservable<SessionState>({status: 'loading'});
  const revocationQueue = startRevocationQueue(apiUrl, devices);
  let pendingRestore: Promise<void> | undefined;

  function getAccount(): Account | undefined {
    const current = state.getSnapshot();
    return current.status === 'signedIn' ? current.account : undefined;
  }

  async function signOut(): Promise<void> {
    const account = getAccount();
    if (!account) {
      return;
    }
    state.setValue({status: 'loading'});
    try {
      await Promise.all([storage.removeValue(USER_KEY), account.close({isErasing: true})]);
    } finally {
      state.setValue({status: 'guest'});
    }
  }

  /** During a sign-in, the form stays on screen with its own indicator. */
  function reportRecoveryProgress(recoveryFraction: number): void {
    if (state.getSnapshot().status === 'loading') {
      state.setValue({status: 'loading', recoveryFraction});
    }
  }

  async function openUserAccount(user: Identity, tokens?: Tokens): Promise<void> {
    const account = await openAccount({
      apiUrl,
      devices,
      user,
      tokens,
      revocationQueue,
      onAccountDeleted: signOut,
      onRecoveryProgress: reportRecoveryProgress,
    });
    state.setValue({status: 'signedIn', account});
  }

  async function openStoredAccount(): Promise<void> {
    try {
      const user = identitySchema.safeParse((await storage.readAll()).values.get(USER_KEY)).data;
      if (user) {
        await openUserAccount(user);
      } else {
        state.setValue({status: 'guest'});
      }
    } catch {
      state.setValue({status: 'unreadable'});
    }
  }

  return {
    state,
    async restore() {
      if (!getAccount()) {
        pendingRestore ??= openStoredAccount();
        await pendingRestore;
        pendingRestore = undefined;
      }
    },
    requestCode: email => sendRequest(apiUrl, {method: 'POST', path: '/auth/code', body: {email}}),
    async verifyCode(email, code) {
      const {user, ...tokens} = await sendRequest(apiUrl, {
        method: 'POST',
        path: '/auth/verify',
        body: {email, code},
        schema: signInResponseSchema,
      });
      const account = getAccount();
      if (account?.user.id === user.id) {
        await account.renewSignIn(tokens);
        return;
      }
      await storage.writeValue(USER_KEY, user);
      await account?.close({isErasing: false});
      await openUserAccount(user, tokens);
    },
    signOut,
  };
}
