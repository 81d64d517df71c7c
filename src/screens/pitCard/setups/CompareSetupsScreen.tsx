import {compareSetups, describeGearingChange} from '@roostline/core/pitCard/compareSetups';
import Cog from 'lucide-react-native/icons/cog';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import {type ReactElement, useState} from 'react';
import {useFormatter} from '../../../account/useSettings';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {Notice} from '../../../components/feedback/Notice';
import {ChoiceField} from '../../../components/forms/ChoiceField';
import {Columns} from '../../../components/layout/Columns';
import {Screen} from '../../../components/layout/Screen';
import {ScreenHeader} from '../../../components/layout/ScreenHeader';
import type {ScreenProps} from '../../../navigation/params';
import {selectCurrentSetup, selectSetups} from '../../../pitCard/selectors';
import {useAppSelector} from '../../../store/hooks';
import {ComparisonTable} from './ComparisonTable';

export function CompareSetupsScreen({route}: ScreenProps<'CompareSetups'>): ReactElement {
  const {bikeId} = route.params;
  const formatter = useFormatter();
  const setups = useAppSelector(state => selectSetups(state, bikeId));
  const currentSetup = useAppSelector(state => selectCurrentSetup(state, bikeId));
  const [firstId, setFirstId] = useState(currentSetup?.id);
  const [secondId, setSecondId] = useState<string>();

  const first = setups.find(setup => setup.id === firstId) ?? setups[0];
  const otherSetups = setups.filter(setup => setup !== first);
  const second = otherSetups.find(setup => setup.id === secondId) ?? otherSetups[0];
  const header = <ScreenHeader title="Compare setups" />;
  if (!first || !second) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={SlidersHorizontal}
          title="Nothing to compare"
          message="Go back and save a second setup for this bike."
        />
      </Screen>
    );
  }

  const options = setups.map(({id, name}) => ({value: id, label: name}));
  const gearingChange = describeGearingChange(first, second);
  return (
    <Screen header={header}>
      {setups.length > 2 && (
        <Columns>
          <ChoiceField label="Compare" options={options} value={first.id} onChange={setFirstId} />
          <ChoiceField
            label="With"
            options={options.filter(option => option.value !== first.id)}
            value={second.id}
            onChange={setSecondId}
          />
        </Columns>
      )}
      <ComparisonTable
        firstName={first.name}
        secondName={second.name}
        rows={compareSetups(first, second, formatter)}
      />
      {gearingChange !== undefined && <Notice icon={Cog} message={gearingChange} />}
    </Screen>
  );
}
