import {useNavigation} from '@react-navigation/native';
import {joinDetails} from '@roostline/core/text/joinDetails';
import Pencil from 'lucide-react-native/icons/pencil';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useFormatter} from '../../../account/useSettings';
import {IconButton} from '../../../components/IconButton';
import {Fill, Row} from '../../../components/layout/Row';
import {Text} from '../../../components/Text';
import {getRideTitle} from '../../../rides/rideTime';
import {colors, spacing} from '../../../theme';
import type {RideView} from '../track/useRideView';

/**
 * Heads the summary after Stop with the ride's name, what the analysis found, and a way to rename
 * it.
 */
export function SummaryHeader({view: {ride, events}}: {view: RideView}): ReactElement {
  const navigation = useNavigation();
  const {formatCount} = useFormatter();
  const eventCounts = ['stop', 'turnaround'].map(kind =>
    formatCount(events.filter(event => event.kind === kind).length, kind),
  );
  return (
    <Row style={styles.header}>
      <Fill>
        <Text variant="subheading">{getRideTitle(ride)}</Text>
        <Text variant="caption" color="muted">
          {joinDetails(ride.lapCount > 0 && formatCount(ride.lapCount, 'lap'), ...eventCounts)}
        </Text>
      </Fill>
      <IconButton
        icon={Pencil}
        label="Name this ride"
        color="accent"
        backgroundColor="inset"
        onPress={() => navigation.navigate('RideForm', {rideId: ride.id})}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    marginBottom: spacing.xs,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
});
