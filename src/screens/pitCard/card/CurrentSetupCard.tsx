import {useNavigation} from '@react-navigation/native';
import {
  SETUP_FIELDS,
  SETUP_FIELD_NAMES,
  type SetupField,
  formatGearing,
  formatSetupField,
} from '@roostline/core/pitCard/setupFields';
import type {BikeSetup} from '@roostline/core/records/pitCard';
import type {Formatter} from '@roostline/core/units/createFormatter';
import {joinDetails} from '@roostline/core/text/joinDetails';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type {ReactElement} from 'react';
import {useFormatter} from '../../../account/useSettings';
import {Card} from '../../../components/Card';
import {SyncMarker} from '../../../components/feedback/SyncMarker';
import {Text} from '../../../components/Text';
import {selectCurrentSetup} from '../../../pitCard/selectors';
import {useAppSelector} from '../../../store/hooks';
import {CardHeading} from './CardHeading';
import {type Fact, FactGrid} from './FactGrid';

/** The sprockets are shown together as gearing, and the pressures beside the tire sizes. */
const OMITTED_FIELDS: SetupField[] = [
  'frontTeeth',
  'rearTeeth',
  'frontPressureBar',
  'rearPressureBar',
];

function listSetupFacts(setup: BikeSetup, formatter: Formatter): Fact[] {
  return [
    {label: 'Gearing', value: formatGearing(setup)},
    ...SETUP_FIELD_NAMES.filter(field => !OMITTED_FIELDS.includes(field)).map(field => ({
      label: SETUP_FIELDS[field].label,
      value: formatSetupField(setup, field, formatter),
    })),
  ];
}

export function CurrentSetupCard({bikeId}: {bikeId: string}): ReactElement {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const setup = useAppSelector(state => selectCurrentSetup(state, bikeId));
  return (
    <Card>
      <CardHeading
        icon={SlidersHorizontal}
        title={joinDetails('Setup', setup?.name)}
        action={{label: 'Setups', onPress: () => navigation.navigate('Setups', {bikeId})}}
      />
      {setup ? (
        <>
          <FactGrid facts={listSetupFacts(setup, formatter)} />
          <SyncMarker recordId={setup.id} />
        </>
      ) : (
        <Text color="muted">
          Save your clickers, sag, gearing and jetting, so you can always get back to what worked.
        </Text>
      )}
    </Card>
  );
}
