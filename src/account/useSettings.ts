import type {Formatter} from '@roostline/core/units/createFormatter';
import {useAppSelector} from '../store/hooks';
import {type RiderSettings, getFormatter, getSettings} from './settings';
import {useAccount} from './useAccount';

export function useSettings(): RiderSettings {
  const account = useAccount();
  return useAppSelector(state => getSettings(account, state));
}

/** The formatter for the rider's units. Every figure on screen goes through it. */
export function useFormatter(): Formatter {
  const account = useAccount();
  return useAppSelector(state => getFormatter(account, state));
}
