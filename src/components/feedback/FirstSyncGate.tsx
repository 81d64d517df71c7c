import CloudOff from 'lucide-react-native/icons/cloud-off';
import type {ReactElement} from 'react';
import {useAccount} from '../../account/useAccount';
import {useAppSelector} from '../../store/hooks';
import {Button} from '../Button';
import {Screen} from '../layout/Screen';
import {ScreenHeader} from '../layout/ScreenHeader';
import {EmptyState} from './EmptyState';
import {LoadingState} from './LoadingState';

export interface FirstSyncGateProps {
  title: string;
  children: ReactElement;
}

/**
 * Withholds a form for a record with a derived id until the first pull. Saved earlier, its blank
 * fields would replace the server's record.
 */
export function FirstSyncGate({title, children}: FirstSyncGateProps): ReactElement {
  const {sync} = useAccount();
  const hasCompletedPull = useAppSelector(state => state.records.hasCompletedPull);
  const isPulling = useAppSelector(state => !hasCompletedPull && state.syncStatus.isSyncing);
  if (hasCompletedPull) {
    return children;
  }
  return (
    <Screen header={<ScreenHeader title={title} />}>
      {isPulling ? (
        <LoadingState message="Fetching your details" />
      ) : (
        <EmptyState
          icon={CloudOff}
          title="Your details have not arrived yet"
          message="This phone needs to sync once before you can change them.">
          <Button label="Try again" onPress={sync.syncNow} />
        </EmptyState>
      )}
    </Screen>
  );
}
