import type {Identity, Tokens} from '@roostline/core/api/auth';
import {ERROR_CODES} from '@roostline/core/api/errors';
import {createApiClient} from '../api/createApiClient';
import type {RevocationQueue} from '../api/revocationQueue';
import {createTokenStore} from '../api/tokenStore';
import type {Devices} from '../device/devices';
import {type CatalogueCache, startCatalogueCache} from '../parts/startCatalogueCache';
import {type OrderService, startOrderService} from '../parts/startOrderService';
import {type Recorder, startRecorder} from '../recording/startRecorder';
import {type Reminders, startReminders} from '../reminders/startReminders';
import {type RouteServices, startRouteServices} from '../routes/startRouteServices';
import {openStore} from '../store/openStore';
import {syncStatusChanged} from '../store/slices/syncStatusSlice';
import {startFileCleanup} from '../sync/startFileCleanup';
import {type SyncEngine, startSync} from '../sync/startSync';
import type {AccountContext} from './accountContext';

export interface Account extends AccountContext {
  sync: SyncEngine;
  recorder: Recorder;
  reminders: Reminders;
  routes: RouteServices;
  catalogue: CatalogueCache;
  orders: OrderService;
  /** Resumes syncing after the rider has signed in again. */
  renewSignIn(tokens: Tokens): Promise<void>;
  /** Stops all services. With `isErasing`, also removes the rider's data from this phone. */
  close(options: {isErasing: boolean}): Promise<void>;
}

export interface AccountOptions {
  apiUrl: string;
  devices: Devices;
  user: Identity;
  /** Present directly after sign-in. */
  tokens?: Tokens;
  revocationQueue: RevocationQueue;
  onAccountDeleted: () => void;
  /** Reports the recovery of a long unfinished ride, which delays opening. */
  onRecoveryProgress?: (fraction: number) => void;
}

/** Opens the rider's local data and starts the services. Needs no connection. */
export async function openAccount(options: AccountOptions): Promise<Account> {
  const {apiUrl, devices, user} = options;
  const tokens = createTokenStore(apiUrl, devices.secrets, user.id, options.revocationQueue);
  if (options.tokens) {
    await tokens.saveTokens(options.tokens);
  }
  const {store, flushStore, closeStore, eraseStore} = await openStore(devices.storage, {
    clock: devices.clock,
    userId: user.id,
  });
  const api = createApiClient({
    apiUrl,
    tokens,
    files: devices.files,
    onUnauthorized(error) {
      if (error.code === ERROR_CODES.accountDeleted) {
        options.onAccountDeleted();
      } else {
        store.dispatch(syncStatusChanged({isSignInExpired: true}));
      }
    },
  });
  const context: AccountContext = {
    user,
    devices,
    store,
    api,
    directory: `accounts/${user.id}`,
    flushStore,
  };

  const recorder = await startRecorder(context, options.onRecoveryProgress);
  const routes = startRouteServices(context, recorder);
  const reminders = startReminders(context);
  const catalogue = startCatalogueCache(context);
  const orders = startOrderService(context);
  const fileCleanup = startFileCleanup(context);
  const sync = startSync(context);

  return {
    ...context,
    sync,
    recorder,
    reminders,
    routes,
    catalogue,
    orders,
    async renewSignIn(renewedTokens) {
      await tokens.saveTokens(renewedTokens);
      store.dispatch(syncStatusChanged({isSignInExpired: false}));
      void sync.syncNow();
    },
    async close({isErasing}) {
      for (const service of [sync, fileCleanup, orders, catalogue, reminders, routes, recorder]) {
        await service.stop({isErasing});
      }
      if (isErasing) {
        await Promise.all([
          eraseStore(),
          tokens.revokeTokens(),
          devices.files.removePath(context.directory),
          devices.clearImageCache(),
        ]);
      } else {
        await closeStore();
      }
    },
  };
}
