import type {ReactElement} from 'react';
import {Screen} from '../../../components/layout/Screen';
import {ScreenHeader} from '../../../components/layout/ScreenHeader';
import type {ScreenProps} from '../../../navigation/params';
import {getRideTitle} from '../../../rides/rideTime';
import {useRecord} from '../../../store/hooks';

export function RideDetailScreen({route}: ScreenProps<'RideDetail'>): ReactElement {
  const ride = useRecord('rides', route.params.rideId);
  const title = ride && !route.params.isSummary ? getRideTitle(ride) : 'Ride summary';
  return <Screen header={<ScreenHeader title={title} />}>{null}</Screen>;
}
