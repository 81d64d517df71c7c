import type {Ride} from '@roostline/core/records/rides';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {EmptyState} from '../../components/feedback/EmptyState';
import {Screen} from '../../components/layout/Screen';
import {ScreenHeader} from '../../components/layout/ScreenHeader';
import {useRecord} from '../../store/hooks';

interface RideGuardProps {
  rideId: string;
  children: (ride: Ride) => ReactElement;
}

/** Renders a ride's screen for as long as the ride exists; another phone can delete it at any time. */
export function RideGuard({rideId, children}: RideGuardProps): ReactElement {
  const ride = useRecord('rides', rideId);
  if (ride) {
    return children(ride);
  }
  return (
    <Screen header={<ScreenHeader title="Ride" />}>
      <EmptyState
        icon={Trash}
        title="This ride was deleted"
        message="Go back to see your other rides."
      />
    </Screen>
  );
}
