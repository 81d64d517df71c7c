import type {Ride} from '@roostline/core/records/rides';
import {type ReactElement, type ReactNode, memo} from 'react';
import {StyleSheet} from 'react-native';
import {useFormatter} from '../../../account/useSettings';
import {Card} from '../../../components/Card';
import {SyncMarker} from '../../../components/feedback/SyncMarker';
import {Figure} from '../../../components/Figure';
import {Row} from '../../../components/layout/Row';
import {spacing} from '../../../theme';
import {TimeBar} from './TimeBar';

interface FiguresCardProps {
  ride: Ride;
  header?: ReactNode;
}

export const FiguresCard = memo(function FiguresCardView({
  ride,
  header,
}: FiguresCardProps): ReactElement {
  const {formatQuantity, formatStopwatch} = useFormatter();
  const ascent =
    ride.ascentM === undefined
      ? {value: '–', unit: 'unknown'}
      : formatQuantity('lengthM', ride.ascentM);
  return (
    <Card style={styles.card}>
      {header}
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
});

const styles = StyleSheet.create({
  card: {gap: spacing.xs, paddingVertical: spacing.md},
  figure: {flex: 1},
});
