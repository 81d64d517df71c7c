import {useNavigation} from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type {ReactElement} from 'react';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {LoadingState} from '../../../components/feedback/LoadingState';
import {useFirstSyncStatus} from '../../../sync/useFirstSyncStatus';
import {TrailIllustration} from './TrailIllustration';

export function NoRides({onImport}: {onImport: () => void}): ReactElement {
  const navigation = useNavigation();
  const firstSyncStatus = useFirstSyncStatus();

  if (firstSyncStatus === 'pending') {
    return <LoadingState message="Fetching your rides" />;
  }
  if (firstSyncStatus === 'unavailable') {
    return (
      <EmptyState
        icon={CloudOff}
        title="No connection"
        message="Your earlier rides will appear when you have signal. You can record one meanwhile."
      />
    );
  }
  return (
    <EmptyState
      illustration={<TrailIllustration />}
      title="No rides yet"
      message="Record one to see your speed, stops, turnarounds and lap times.">
      <Button label="Record a ride" onPress={() => navigation.navigate('Tabs', {screen: 'Map'})} />
      <Button variant="outline" label="Import a GPX file" onPress={onImport} />
    </EmptyState>
  );
}
