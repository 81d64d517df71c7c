import {useNavigation} from '@react-navigation/native';
import type {Ride} from '@roostline/core/records/rides';
import Pencil from 'lucide-react-native/icons/pencil';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useFormatter} from '../../../account/useSettings';
import {Card} from '../../../components/Card';
import {SyncMarker} from '../../../components/feedback/SyncMarker';
import {Figure} from '../../../components/Figure';
import {Divider} from '../../../components/layout/Divider';
import {Row} from '../../../components/layout/Row';
import {ListRow} from '../../../components/ListRow';
import {getRideTitle} from '../../../rides/rideTime';
import {TimeBar} from './TimeBar';

interface FiguresCardProps {
  ride: Ride;
  /** For a screen whose title is not the ride's name. */
  hasNameRow?: boolean;
}

export function FiguresCard({ride, hasNameRow}: FiguresCardProps): ReactElement {
  const navigation = useNavigation();
  const {formatQuantity, formatStopwatch} = useFormatter();
  const ascent =
    ride.ascentM === undefined
      ? {value: '–', unit: 'unknown'}
      : formatQuantity('lengthM', ride.ascentM);
  return (
    <Card>
      {hasNameRow && (
        <>
          <ListRow
            icon={Pencil}
            label={getRideTitle(ride)}
            description="Name this ride or add notes"
            onPress={() => navigation.navigate('RideForm', {rideId: ride.id})}
          />
          <Divider />
        </>
      )}
      <Row>
        <Figure
          label="Distance"
          {...formatQuantity('distanceM', ride.distanceM)}
          style={styles.figure}
        />
        <Figure label="Moving" value={formatStopwatch(ride.movingSec)} style={styles.figure} />
        <Figure label="Total" value={formatStopwatch(ride.totalSec)} style={styles.figure} />
      </Row>
      <Row>
        <Figure
          label="Average"
          {...formatQuantity('speedKph', ride.avgKph)}
          style={styles.figure}
        />
        <Figure label="Max" {...formatQuantity('speedKph', ride.maxKph)} style={styles.figure} />
        <Figure label="Ascent" {...ascent} style={styles.figure} />
      </Row>
      <TimeBar ride={ride} />
      <SyncMarker recordId={ride.id} />
    </Card>
  );
}

const styles = StyleSheet.create({figure: {flex: 1}});
