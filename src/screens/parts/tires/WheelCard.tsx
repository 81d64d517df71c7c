import {useNavigation} from '@react-navigation/native';
import type {Bike} from '@roostline/core/records/garage';
import {UNLISTED_TIRE_ID} from '@roostline/core/records/parts';
import {joinDetails} from '@roostline/core/text/joinDetails';
import {TERRAIN_PHRASES, getStartingPressureBar} from '@roostline/core/tires/terrain';
import {
  type TireFitting,
  type WheelHistory,
  getBikeTireSize,
} from '@roostline/core/tires/tireHistory';
import type {TirePosition} from '@roostline/core/tires/tireModel';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useFormatter} from '../../../account/useSettings';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {SyncMarker} from '../../../components/feedback/SyncMarker';
import {Figure} from '../../../components/Figure';
import {Fill, Row} from '../../../components/layout/Row';
import {ProgressBar} from '../../../components/ProgressBar';
import {Text} from '../../../components/Text';
import {PartPicture} from '../art/PartPicture';
import {POSITION_LABELS} from '../labels';
import {useTireSummary} from './useTireSummary';

interface WheelCardProps {
  bike: Bike;
  position: TirePosition;
  history: WheelHistory;
}

function FittingFigures({setup, hours}: TireFitting): ReactElement {
  const {formatHours, formatQuantity, units} = useFormatter();
  const {hasMousse, terrain} = setup;
  const {pressureBar, pressureSetupName} = useTireSummary(setup.bikeId)[setup.position];
  return (
    <>
      <Row>
        <Figure {...formatHours(hours)} label="On this tire" style={styles.fill} />
        {hasMousse && <Figure value="Mousse" label="No air" style={styles.fill} />}
        {pressureBar !== undefined && (
          <Figure
            {...formatQuantity('pressureBar', pressureBar)}
            label={pressureSetupName ? `Setup: ${pressureSetupName}` : 'Pressure'}
            style={styles.fill}
          />
        )}
      </Row>
      {!hasMousse && terrain && (
        <Text variant="caption" color="info">
          Start at {formatQuantity('pressureBar', getStartingPressureBar(terrain, units)).text} for{' '}
          {TERRAIN_PHRASES[terrain]}
        </Text>
      )}
    </>
  );
}

function WearBar({
  hours,
  averageLifeHours,
}: {
  hours: number;
  averageLifeHours: number;
}): ReactElement {
  const {formatHours} = useFormatter();
  return (
    <>
      <ProgressBar
        label="Hours compared with earlier tires"
        fraction={hours / averageLifeHours}
        color={hours < averageLifeHours ? 'ok' : 'warning'}
      />
      <Text variant="caption" color="muted">
        Earlier ones lasted about {formatHours(averageLifeHours).text}
      </Text>
    </>
  );
}

export function WheelCard({bike, position, history}: WheelCardProps): ReactElement {
  const navigation = useNavigation();
  const {formatDate} = useFormatter();
  const {current, averageLifeHours} = history;
  const setup = current?.setup;
  return (
    <Card testID={`${position}-tire`}>
      <Row gap="md">
        <PartPicture category={setup ? 'tires' : 'wheels'} terrain={setup?.terrain} size={64} />
        <Fill>
          <Text variant="caption" color="muted">
            {joinDetails(POSITION_LABELS[position], setup?.size ?? getBikeTireSize(bike, position))}
          </Text>
          <Text variant="subheading" numberOfLines={2}>
            {setup ? (setup.tireName ?? 'Fitted tire') : 'No tire yet'}
          </Text>
          <Text variant="caption" color="muted">
            {setup ? `Fitted ${formatDate(setup.fittedAt)}` : 'Add yours to count its hours'}
          </Text>
        </Fill>
      </Row>
      {current && <FittingFigures {...current} />}
      {current && averageLifeHours !== undefined && (
        <WearBar hours={current.hours} averageLifeHours={averageLifeHours} />
      )}
      {setup && <SyncMarker recordId={setup.id} />}
      <Row>
        <Button
          variant="pill"
          icon={Search}
          label="Find a tire"
          accessibilityLabel={`Find a tire, ${position}`}
          onPress={() => navigation.navigate('TireMatcher', {bikeId: bike.id, position})}
          style={styles.fill}
        />
        {setup ? (
          <Button
            variant="pill"
            icon={Pencil}
            label="Edit"
            accessibilityLabel={`Edit ${position} tire`}
            onPress={() => navigation.navigate('EditTire', {setupId: setup.id})}
          />
        ) : (
          <Button
            variant="pill"
            icon={Plus}
            label="Add"
            accessibilityLabel={`Add ${position} tire`}
            onPress={() =>
              navigation.navigate('FitTire', {
                bikeId: bike.id,
                position,
                tireModelId: UNLISTED_TIRE_ID,
                size: getBikeTireSize(bike, position),
              })
            }
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
