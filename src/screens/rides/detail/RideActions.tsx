import {useNavigation} from '@react-navigation/native';
import type {Ride} from '@roostline/core/records/rides';
import Pencil from 'lucide-react-native/icons/pencil';
import Scissors from 'lucide-react-native/icons/scissors';
import Trash from 'lucide-react-native/icons/trash';
import {type ReactElement, memo, useState} from 'react';
import {Card} from '../../../components/Card';
import {ConfirmDialog} from '../../../components/feedback/ConfirmDialog';
import {showToast} from '../../../components/feedback/toast';
import {useActionAfterClose} from '../../../components/hooks/useActionAfterClose';
import {Divider} from '../../../components/layout/Divider';
import {ListRow} from '../../../components/ListRow';
import {selectRideReading} from '../../../garage/rideReadings';
import {getRideTitle} from '../../../rides/rideTime';
import {isTrimmed} from '../../../rides/trimRide';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {deleteRecord} from '../../../store/records/edits';
import {SaveAsRouteRow} from '../../map/ride/SaveAsRouteRow';
import type {RideView} from '../track/useRideView';

interface RideActionsProps {
  ride: Ride;
  /** Undefined until every point is on this phone. */
  completeTrack: RideView['track'];
}

export const RideActions = memo(function RideActionsView({
  ride,
  completeTrack,
}: RideActionsProps): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const hasAddedHours = useAppSelector(state => selectRideReading(state, ride.id) !== undefined);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const {closeAndRun, runPendingAction} = useActionAfterClose(() => setIsConfirmingDeletion(false));
  const params = {rideId: ride.id};

  function deleteRide(): void {
    navigation.goBack();
    dispatch(deleteRecord('rides', ride.id));
    showToast('Ride deleted');
  }

  return (
    <Card>
      <ListRow
        icon={Pencil}
        label="Rename or add notes"
        onPress={() => navigation.navigate('RideForm', params)}
      />
      <Divider />
      <ListRow
        icon={Scissors}
        label={isTrimmed(ride) ? 'Change or undo the trim' : 'Trim start or end'}
        disabled={!completeTrack}
        onPress={() => navigation.navigate('RideTrim', params)}
      />
      <Divider />
      <SaveAsRouteRow
        ride={{...ride, name: getRideTitle(ride)}}
        points={completeTrack?.analysis.samples ?? []}
      />
      <Divider />
      <ListRow
        icon={Trash}
        iconColor="danger"
        label="Delete ride"
        trailing={null}
        onPress={() => setIsConfirmingDeletion(true)}
      />
      <ConfirmDialog
        isVisible={isConfirmingDeletion}
        icon={Trash}
        title="Delete this ride?"
        message={`Its track, stops and notes go for good, on all your phones.${hasAddedHours ? ' The hours it added stay on the bike.' : ''}`}
        confirmLabel="Delete"
        isDestructive
        onConfirm={() => closeAndRun(deleteRide)}
        onClosed={runPendingAction}
        onCancel={() => setIsConfirmingDeletion(false)}
      />
    </Card>
  );
});
