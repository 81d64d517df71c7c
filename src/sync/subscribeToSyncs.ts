import type {Unsubscribe} from '../device/subscription';
import type {AppStore} from '../store/openStore';

/** Calls `listener` after each successful sync cycle. */
export function subscribeToSyncs(store: AppStore, listener: () => void): Unsubscribe {
  let observedSyncTime = store.getState().syncStatus.lastSyncedAt;
  return store.subscribe(() => {
    const {lastSyncedAt} = store.getState().syncStatus;
    if (lastSyncedAt !== observedSyncTime) {
      observedSyncTime = lastSyncedAt;
      listener();
    }
  });
}
