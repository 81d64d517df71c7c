import {useNavigation} from '@react-navigation/native';
import {formatGearing, formatSetupField} from '@roostline/core/pitCard/setupFields';
import type {BikeSetup} from '@roostline/core/records/pitCard';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import type {ReactElement} from 'react';
import {type StyleProp, StyleSheet, type ViewStyle} from 'react-native';
import {useFormatter} from '../../../account/useSettings';
import {Badge} from '../../../components/Badge';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {SyncMarker} from '../../../components/feedback/SyncMarker';
import {IconButton} from '../../../components/IconButton';
import {Fill, Row} from '../../../components/layout/Row';
import {Text} from '../../../components/Text';
import {selectCurrentSetup, selectSetupRideCount} from '../../../pitCard/selectors';
import {activateSetup} from '../../../pitCard/setupEdits';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {colors} from '../../../theme';
import {FactGrid} from '../card/FactGrid';

export interface SetupCardProps {
  setup: BikeSetup;
  style: StyleProp<ViewStyle>;
}

function formatClickPair(compression?: number, rebound?: number): string | undefined {
  const hasClicks = compression !== undefined || rebound !== undefined;
  return hasClicks ? `${compression ?? '–'} · ${rebound ?? '–'} clicks` : undefined;
}

export function SetupCard({setup, style}: SetupCardProps): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const formatter = useFormatter();
  const {id, bikeId, name} = setup;
  const isCurrent = useAppSelector(state => selectCurrentSetup(state, bikeId)?.id === id);
  const rideCount = useAppSelector(state => selectSetupRideCount(state, setup));
  return (
    <Card style={[styles.card, isCurrent && styles.current, style]}>
      <Row>
        <Fill>
          <Text role="heading" aria-level={2} variant="heading">
            {name}
          </Text>
          <Text variant="caption" color="muted">
            {rideCount > 0 ? formatter.formatCount(rideCount, 'ride') : 'Not ridden yet'}
          </Text>
        </Fill>
        {isCurrent && <Badge label="Current" tone="ok" icon={Check} />}
        <IconButton
          icon={Pencil}
          label={`Edit ${name}`}
          backgroundColor="inset"
          onPress={() => navigation.navigate('SetupForm', {bikeId, setupId: id})}
        />
      </Row>
      <FactGrid
        facts={[
          {
            label: 'Fork comp · reb',
            value: formatClickPair(setup.forkCompression, setup.forkRebound),
          },
          {
            label: 'Shock comp · reb',
            value: formatClickPair(setup.shockCompression, setup.shockRebound),
          },
          {label: 'Rider sag', value: formatSetupField(setup, 'riderSagMm', formatter)},
          {label: 'Gearing', value: formatGearing(setup)},
        ]}
      />
      <SyncMarker recordId={id} />
      {!isCurrent && (
        <Button
          variant="pill"
          label="Make current"
          accessibilityLabel={`Make current: ${name}`}
          onPress={() => dispatch(activateSetup(setup))}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {borderWidth: 1.5, borderColor: colors.card},
  current: {borderColor: colors.accent},
});
