import {getBikeName} from '@roostline/core/garage/bikeName';
import type {Ride} from '@roostline/core/records/rides';
import {type ReactElement, memo} from 'react';
import {useFormatter} from '../../../account/useSettings';
import {Card} from '../../../components/Card';
import {DetailRow} from '../../../components/DetailRow';
import {Divider} from '../../../components/layout/Divider';
import {SectionHeader} from '../../../components/layout/SectionHeader';
import {Text} from '../../../components/Text';
import {getRideDate, getRideTitle} from '../../../rides/rideTime';
import {useRecord} from '../../../store/hooks';

export const AboutSection = memo(function AboutSectionView({ride}: {ride: Ride}): ReactElement {
  const {formatDate, formatTimeOfDay} = useFormatter();
  const bike = useRecord('bikes', ride.bikeId);
  const setup = useRecord('bikeSetups', ride.setupId);
  const times = [ride.startedAt, ride.endedAt].map(instant =>
    formatTimeOfDay(instant, ride.utcOffsetMin),
  );
  return (
    <>
      <SectionHeader title="About this ride" />
      <Card>
        <DetailRow label="Name" value={getRideTitle(ride)} />
        <DetailRow label="Date" value={formatDate(getRideDate(ride))} />
        <DetailRow label="Time" value={times.join(' to ')} />
        <DetailRow label="Bike" value={bike ? getBikeName(bike) : 'No bike'} />
        {setup && <DetailRow label="Setup" value={setup.name} />}
        {ride.notes !== '' && (
          <>
            <Divider />
            <Text selectable>{ride.notes}</Text>
          </>
        )}
      </Card>
    </>
  );
});
