import {useNavigation} from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {LoadingState} from '../../../components/feedback/LoadingState';
import {Notice} from '../../../components/feedback/Notice';
import {BikeIllustration} from '../../../components/illustrations/BikeIllustration';
import {selectArchivedBikes} from '../../../garage/selectors';
import {useAppSelector} from '../../../store/hooks';
import {useFirstSyncStatus} from '../../../sync/useFirstSyncStatus';

export function EmptyGarage(): ReactElement {
  const navigation = useNavigation();
  const firstSyncStatus = useFirstSyncStatus();
  const hasArchivedBikes = useAppSelector(selectArchivedBikes).length > 0;
  if (firstSyncStatus === 'pending') {
    return <LoadingState message="Opening your garage…" />;
  }
  return (
    <EmptyState
      illustration={<BikeIllustration width={240} />}
      title={hasArchivedBikes ? 'Add your next bike' : 'Add your first bike'}
      message="Keep its hours and services in one place, and know what is due before you ride.">
      <Button icon={Plus} label="Add a bike" onPress={() => navigation.navigate('BikeForm')} />
      {firstSyncStatus === 'unavailable' && (
        <Notice
          icon={CloudOff}
          message="Bikes already in your account will appear once you are back online."
        />
      )}
    </EmptyState>
  );
}
