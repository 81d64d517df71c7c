import {getBikeName} from '@roostline/core/garage/bikeName';
import type {Ride} from '@roostline/core/records/rides';
import type {Formatter} from '@roostline/core/units/createFormatter';
import {type ReactElement, memo} from 'react';
import {StyleSheet} from 'react-native';
import {useFormatter} from '../../../account/useSettings';
import {Card} from '../../../components/Card';
import {TrackThumbnail} from '../../../components/charts/TrackThumbnail';
import {SyncMarker} from '../../../components/feedback/SyncMarker';
import {Fill} from '../../../components/layout/Row';
import {Text} from '../../../components/Text';
import {getRideDate, getRideTitle} from '../../../rides/rideTime';
import {useRecord} from '../../../store/hooks';
import {spacing} from '../../../theme';

interface RideCardProps {
  ride: Ride;
  onOpen?: (rideId: string) => void;
}

function formatFigures(
  ride: Ride,
  {formatQuantity, formatStopwatch, formatCount}: Formatter,
): string {
  const figures = [
    formatQuantity('distanceM', ride.distanceM).text,
    formatStopwatch(ride.movingSec),
  ];
  if (ride.lapCount > 0) {
    figures.push(formatCount(ride.lapCount, 'lap'));
  } else if (ride.ascentM !== undefined) {
    figures.push(formatQuantity('lengthM', ride.ascentM).text);
  }
  return figures.join(' · ');
}

export const RideCard = memo(function RideCardView({ride, onOpen}: RideCardProps): ReactElement {
  const formatter = useFormatter();
  const bike = useRecord('bikes', ride.bikeId);
  return (
    <Card testID="ride-card" onPress={onOpen && (() => onOpen(ride.id))} style={styles.card}>
      <TrackThumbnail outline={ride.outline} />
      <Fill style={styles.texts}>
        <Text variant="subheading" numberOfLines={2}>
          {getRideTitle(ride)}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={2}>
          {formatter.formatDate(getRideDate(ride), 'weekday')}
          {bike && ` · ${getBikeName(bike)}`}
        </Text>
        <Text variant="bodyMedium">{formatFigures(ride, formatter)}</Text>
        <SyncMarker recordId={ride.id} />
      </Fill>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md},
  texts: {gap: 1},
});
