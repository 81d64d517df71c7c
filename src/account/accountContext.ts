import type {Identity} from '@roostline/core/api/auth';
import type {ApiClient} from '../api/createApiClient';
import type {Devices} from '../device/devices';
import type {AppStore} from '../store/openStore';

/** What code outside React needs in order to act for the signed-in rider. */
export interface AccountContext {
  user: Identity;
  devices: Devices;
  store: AppStore;
  api: ApiClient;
  /** The `FileDevice` path under which all of this rider's files live. Sign-out removes it. */
  directory: string;
  /**
   * Resolves when the current state is in storage, and rejects if the write fails. Uses no timer.
   */
  flushStore(): Promise<void>;
}

/** Runs for as long as the account is open. */
export interface AccountService {
  /**
   * `isErasing` is true on sign-out and account deletion. No write may follow the returned promise.
   */
  stop(options: {isErasing: boolean}): Promise<void>;
}
