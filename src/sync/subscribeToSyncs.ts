import type {Unsubscribe} from '../device/subscription';
import type {AppStore} from '../store/openStore';
import {subscribeToValue} from '../store/subscribeToValue';

/** Calls `listener` after each successful sync cycle. */
export function subscribeToSyncs(store: AppStore, listener: () => void): Unsubscribe {
  return subscribeToValue(store, state => state.syncStatus.lastSyncedAt, listener);
}
