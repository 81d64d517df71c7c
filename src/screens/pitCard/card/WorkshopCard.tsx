import {useNavigation} from '@react-navigation/native';
import type {Bike} from '@roostline/core/records/garage';
import Wrench from 'lucide-react-native/icons/wrench';
import type {ReactElement} from 'react';
import {useFormatter} from '../../../account/useSettings';
import {Card} from '../../../components/Card';
import {DetailRow} from '../../../components/DetailRow';
import {SyncMarker} from '../../../components/feedback/SyncMarker';
import {Divider} from '../../../components/layout/Divider';
import {Text} from '../../../components/Text';
import {selectBikeSpec} from '../../../pitCard/selectors';
import {useAppSelector} from '../../../store/hooks';
import {CardHeading} from './CardHeading';
import {type Fact, FactGrid, hasValue} from './FactGrid';

export function WorkshopCard({bike}: {bike: Bike}): ReactElement {
  const navigation = useNavigation();
  const {formatQuantity} = useFormatter();
  const spec = useAppSelector(state => selectBikeSpec(state, bike.id));
  const torques = spec?.torques ?? [];
  const facts: Fact[] = [
    {label: 'VIN', value: bike.vin, isCopyable: true, isFullWidth: true},
    {label: 'Plate', value: spec?.plate, isCopyable: true, isFullWidth: true},
  ];
  const isEmpty = !facts.some(hasValue) && torques.length === 0 && !spec?.notes;
  const actionLabel = spec ? 'Edit' : 'Add';
  return (
    <Card>
      <CardHeading
        icon={Wrench}
        title="Workshop"
        action={{
          label: actionLabel,
          accessibilityLabel: `${actionLabel} bike details`,
          onPress: () => navigation.navigate('BikeSpecForm', {bikeId: bike.id}),
        }}
      />
      {isEmpty && (
        <Text color="muted">Keep this bike’s oils, fuel, plug, plate, torques and notes here.</Text>
      )}
      <FactGrid facts={facts} />
      {torques.length > 0 && <Divider />}
      {torques.map(({fastener, torqueNm}, index) => (
        <DetailRow key={index} label={fastener} value={formatQuantity('torqueNm', torqueNm).text} />
      ))}
      {spec?.notes !== undefined && (
        <>
          <Divider />
          <Text>{spec.notes}</Text>
        </>
      )}
      {spec && <SyncMarker recordId={spec.id} />}
    </Card>
  );
}
