import {serverConfigSchema} from '@roostline/core/api/config';
import type {AccountContext, AccountService} from '../account/accountContext';
import {ApiError} from '../api/ApiError';
import {serverConfigReceived} from '../store/slices/serverConfigSlice';
import {syncStatusChanged} from '../store/slices/syncStatusSlice';
import {subscribeToValue} from '../store/subscribeToValue';
import {pullChanges} from './pullChanges';
import {pushQueue} from './pushQueue';

const POLL_INTERVAL_MS = 60_000;
const FIRST_RETRY_DELAY_MS = 2000;
// Lets the screen show an edit first, and sends quick successive edits of a record as one.
const EDIT_DEBOUNCE_MS = 300;

export interface SyncEngine extends AccountService {
  /**
   * Resolves after a full cycle that started after the call. A failure goes to `syncStatus`; it
   * never rejects.
   */
  syncNow(): Promise<void>;
}

/**
 * Syncs after each edit, on reconnecting, on returning to the foreground and on a timer with
 * back-off.
 */
export function startSync(account: AccountContext): SyncEngine {
  const {store, api, devices} = account;
  const abortController = new AbortController();
  const {signal} = abortController;
  let runningCycles: Promise<void> | undefined;
  let isCycleRequested = false;
  let hasConfig = false;
  let failureCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let editTimer: typeof timer;

  async function runCycle(): Promise<void> {
    if (!hasConfig) {
      store.dispatch(
        serverConfigReceived(
          await api.sendRequest({
            method: 'GET',
            path: '/config',
            schema: serverConfigSchema,
            signal,
          }),
        ),
      );
      hasConfig = true;
    }
    // Deletions follow writes, which may move a child off the deleted parent. Slow uploads go last.
    await pushQueue(account, ['put', 'restore'], signal);
    await pushQueue(account, ['delete'], signal);
    await pullChanges(account, signal);
    await pushQueue(account, ['upload'], signal);
  }

  async function runRequestedCycles(): Promise<void> {
    clearTimeout(timer);
    while (isCycleRequested && !signal.aborted) {
      isCycleRequested = false;
      store.dispatch(syncStatusChanged({isSyncing: true}));
      try {
        await runCycle();
        failureCount = 0;
        store.dispatch(
          syncStatusChanged({
            lastSyncedAt: devices.clock.now(),
            lastError: undefined,
            isSignInExpired: false,
          }),
        );
      } catch (error) {
        failureCount += 1;
        store.dispatch(
          syncStatusChanged({
            lastError:
              error instanceof ApiError ? error.message : 'A file on this phone could not be read.',
          }),
        );
      }
    }
    runningCycles = undefined;
    scheduleNextCycle();
    store.dispatch(syncStatusChanged({isSyncing: false}));
  }

  function syncNow(): Promise<void> {
    isCycleRequested = true;
    // Deferred, so that `runningCycles` is set before the cycle's dispatches notify subscribers.
    runningCycles ??= Promise.resolve().then(runRequestedCycles);
    return runningCycles;
  }

  // The timer ignores `isOnline`, which is only a hint.
  function scheduleNextCycle(): void {
    if (!signal.aborted) {
      const retryDelayMs =
        failureCount > 0 ? FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1) : Infinity;
      timer = setTimeout(syncNow, Math.min(retryDelayMs, POLL_INTERVAL_MS));
    }
  }

  function syncIfOnline(): void {
    if (devices.isOnline.getSnapshot()) {
      void syncNow();
    }
  }

  const subscriptions = [
    devices.isOnline.subscribe(syncIfOnline),
    devices.isForeground.subscribe(syncIfOnline),
    subscribeToValue(
      store,
      state => state.records.queue,
      queue => {
        clearTimeout(editTimer);
        if (Object.keys(queue).length > 0) {
          editTimer = setTimeout(syncIfOnline, EDIT_DEBOUNCE_MS);
        }
      },
    ),
  ];
  scheduleNextCycle();
  syncIfOnline();

  return {
    syncNow,
    async stop() {
      subscriptions.forEach(unsubscribe => unsubscribe());
      abortController.abort();
      clearTimeout(timer);
      clearTimeout(editTimer);
      await runningCycles;
    },
  };
}
