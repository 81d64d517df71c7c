import {useAccount} from '../account/useAccount';
import {useObservable} from '../store/useObservable';
import {type Refresh, useRefresh} from './hooks';

const POLL_INTERVAL_MS = 3000;

/**
 * Refreshes the orders on focus, and repeatedly while `isStatusPending` and the screen is visible.
 */
export function useOrderPolling(isStatusPending: boolean): Refresh {
  const {orders, devices} = useAccount();
  const isForeground = useObservable(devices.isForeground);
  return useRefresh(orders, isStatusPending && isForeground ? POLL_INTERVAL_MS : undefined);
}
