import type {Formatter} from '@roostline/core/units/createFormatter';
import {useSyncExternalStore} from 'react';
import {type RiderSettings, getFormatter, getSettings} from './settings';
import {useAccount} from './useAccount';

export function useSettings(): RiderSettings {
  const account = useAccount();
  return useSyncExternalStore(account.store.subscribe, () => getSettings(account));
}

/** The formatter for the rider's units. Every figure on screen goes through it. */
export function useFormatter(): Formatter {
  const account = useAccount();
  return useSyncExternalStore(account.store.subscribe, () => getFormatter(account));
}
