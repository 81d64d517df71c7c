import {useNavigation} from '@react-navigation/native';
import {joinDetails} from '@roostline/core/text/joinDetails';
import {getStartingPressureBar} from '@roostline/core/tires/terrain';
import {type TireFitting, buildWheelHistory} from '@roostline/core/tires/tireHistory';
import {TERRAINS} from '@roostline/core/tires/tireModel';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useFormatter} from '../../../account/useSettings';
import {Card} from '../../../components/Card';
import {Deferred} from '../../../components/Deferred';
import {DetailRow} from '../../../components/DetailRow';
import {SyncMarker} from '../../../components/feedback/SyncMarker';
import {Fill, Row} from '../../../components/layout/Row';
import {SectionHeader} from '../../../components/layout/SectionHeader';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useHourLedger} from '../../../garage/hooks';
import {sizes, spacing} from '../../../theme';
import {PartPicture} from '../art/PartPicture';
import {POSITION_LABELS, TERRAIN_LABELS} from '../labels';
import {useTireSetups} from './useTireSummary';
import {WheelCard} from './WheelCard';

function EarlierTireRow({setup, hours}: TireFitting): ReactElement {
  const navigation = useNavigation();
  const {formatDate, formatHours} = useFormatter();
  return (
    <Touchable onPress={() => navigation.navigate('EditTire', {setupId: setup.id})}>
      <Row gap="md">
        <PartPicture category="tires" terrain={setup.terrain} size={sizes.target} />
        <Fill>
          <Text variant="bodyStrong">{setup.tireName ?? 'Tire'}</Text>
          <Text variant="caption" color="muted">
            {joinDetails(POSITION_LABELS[setup.position], formatDate(setup.fittedAt))}
          </Text>
          <SyncMarker recordId={setup.id} />
        </Fill>
        <View>
          <Text variant="caption" color="muted" align="right">
            Lasted
          </Text>
          <Text variant="bodyStrong">{formatHours(hours).text}</Text>
        </View>
      </Row>
    </Touchable>
  );
}

function StartingPressureCard(): ReactElement {
  const {formatQuantity, units} = useFormatter();
  return (
    <Card>
      {TERRAINS.map(terrain => (
        <DetailRow
          key={terrain}
          label={TERRAIN_LABELS[terrain]}
          value={formatQuantity('pressureBar', getStartingPressureBar(terrain, units)).text}
        />
      ))}
      <Text variant="caption" color="muted">
        For cold tires with tubes. Add a little for rocks and big jumps. Your manual comes first.
      </Text>
    </Card>
  );
}

export function TiresTab({bikeId}: {bikeId: string}): ReactElement | null {
  const ledger = useHourLedger(bikeId);
  const setups = useTireSetups(bikeId);
  if (!ledger) {
    return null;
  }
  const front = buildWheelHistory(ledger, setups, 'front');
  const rear = buildWheelHistory(ledger, setups, 'rear');
  const earlierFittings = [...rear.earlier, ...front.earlier].sort(
    (first, second) => Date.parse(second.setup.fittedAt) - Date.parse(first.setup.fittedAt),
  );
  return (
    <View style={styles.tab}>
      <WheelCard bike={ledger.bike} position="front" history={front} />
      <WheelCard bike={ledger.bike} position="rear" history={rear} />
      <Deferred>
        {earlierFittings.length > 0 && (
          <>
            <SectionHeader title="Earlier tires" />
            <Card>
              {earlierFittings.map(fitting => (
                <EarlierTireRow key={fitting.setup.id} {...fitting} />
              ))}
            </Card>
          </>
        )}
        <SectionHeader title="Starting pressures" />
        <StartingPressureCard />
      </Deferred>
    </View>
  );
}

const styles = StyleSheet.create({tab: {gap: spacing.md}});
