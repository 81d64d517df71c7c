import {useIsOnline} from '../components/hooks/useIsOnline';
import {useAppSelector} from '../store/hooks';

/** Until this is `complete`, an empty list does not mean that the account has no records. */
export function useFirstSyncStatus(): 'complete' | 'pending' | 'unavailable' {
  const isOnline = useIsOnline();
  return useAppSelector(({records, syncStatus}) => {
    if (records.hasCompletedPull) {
      return 'complete';
    }
    return isOnline && syncStatus.lastError === undefined ? 'pending' : 'unavailable';
  });
}
