import type {Ride} from '@roostline/core/records/rides';
import type {ReactElement} from 'react';
import {DeletedRecordScreen} from '../../components/feedback/DeletedRecordScreen';
import {useRecord} from '../../store/hooks';

interface RideGuardProps {
  rideId: string;
  children: (ride: Ride) => ReactElement;
}

/**
 * Renders a ride's screen for as long as the ride exists; another phone can delete it at any time.
 */
export function RideGuard({rideId, children}: RideGuardProps): ReactElement {
  const ride = useRecord('rides', rideId);
  return ride ? children(ride) : <DeletedRecordScreen noun="ride" tab="Rides" />;
}
