import {useAccount} from '../../account/useAccount';
import {useFormatter} from '../../account/useSettings';
import {useObservableWhileVisible} from '../../navigation/useObservableWhileVisible';
import {selectUnsyncedCount} from '../../profile/unsyncedEntries';
import {useAppSelector} from '../../store/hooks';

/**
 * Names what the server does not have yet, as in `your ride in progress and 2 unsynced changes`.
 * Empty if it has everything.
 */
export function useLocalOnlyWork(): string {
  const {formatCount} = useFormatter();
  const unsyncedCount = useAppSelector(selectUnsyncedCount);
  const ride = useObservableWhileVisible(useAccount().recorder.ride);
  return [
    ride && 'your ride in progress',
    unsyncedCount > 0 && formatCount(unsyncedCount, 'unsynced change'),
  ]
    .filter(Boolean)
    .join(' and ');
}
