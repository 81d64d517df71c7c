import {fuelAmountTextSchema, premixRatioTextSchema} from '@roostline/core/pitCard/premix';
import type {Units} from '@roostline/core/records/settings';
import {createFormatter} from '@roostline/core/units/createFormatter';
import {type ReactElement, useState} from 'react';
import {useSettings} from '../../../account/useSettings';
import {Chip} from '../../../components/Chip';
import {FieldRow} from '../../../components/forms/FieldRow';
import {TextField} from '../../../components/forms/TextField';
import {Columns} from '../../../components/layout/Columns';
import {Screen} from '../../../components/layout/Screen';
import {ScreenHeader} from '../../../components/layout/ScreenHeader';
import {SegmentedTabs} from '../../../components/SegmentedTabs';
import {Text} from '../../../components/Text';
import type {ScreenProps} from '../../../navigation/params';
import {selectBikeSpec} from '../../../pitCard/selectors';
import {useAppSelector} from '../../../store/hooks';
import {PremixResult, PremixTable} from './PremixResult';
import {SaveRatioButton} from './SaveRatioButton';

const COMMON_RATIOS = [32, 40, 50, 60];
const INITIAL_FUEL_TEXT: Record<Units, string> = {metric: '10', imperial: '2.5'};
const UNIT_OPTIONS = [
  {value: 'metric', label: 'Litres'},
  {value: 'imperial', label: 'US gallons'},
] as const;

export function PremixScreen({route}: ScreenProps<'Premix'>): ReactElement {
  const {bikeId} = route.params;
  const bikeRatio = useAppSelector(state => selectBikeSpec(state, bikeId)?.premixRatio);
  const [units, setUnits] = useState(useSettings().units);
  const [fuelText, setFuelText] = useState(INITIAL_FUEL_TEXT[units]);
  // No ratio is assumed: a wrong one can seize an engine.
  const [ratioText, setRatioText] = useState(bikeRatio?.toString() ?? '');
  const fuel = fuelAmountTextSchema.safeParse(fuelText);
  const ratio = premixRatioTextSchema.safeParse(ratioText);
  const formatter = createFormatter(units);
  return (
    <Screen header={<ScreenHeader title="Premix" />}>
      <Columns>
        <>
          <PremixResult formatter={formatter} fuelAmount={fuel.data} ratio={ratio.data} />
          <SegmentedTabs options={UNIT_OPTIONS} value={units} onChange={setUnits} />
        </>
        <>
          <FieldRow>
            <TextField
              label="Fuel"
              unit={formatter.getUnit('fuelL')}
              inputMode="decimal"
              selectTextOnFocus
              value={fuelText}
              onChangeText={setFuelText}
              error={fuel.error?.issues[0]?.message}
            />
            <TextField
              label="Ratio"
              unit=": 1"
              inputMode="decimal"
              selectTextOnFocus
              value={ratioText}
              onChangeText={setRatioText}
              error={ratio.error?.issues[0]?.message}
            />
          </FieldRow>
          <FieldRow>
            {COMMON_RATIOS.map(option => (
              <Chip
                key={option}
                label={`${option}:1`}
                isSelected={option === ratio.data}
                onPress={() => setRatioText(String(option))}
              />
            ))}
          </FieldRow>
          <Text variant="caption" color="muted">
            Use the ratio in your owner’s manual. An oil-injected bike takes straight fuel.
          </Text>
          {ratio.data !== undefined && <SaveRatioButton bikeId={bikeId} premixRatio={ratio.data} />}
        </>
      </Columns>
      {ratio.data !== undefined && <PremixTable formatter={formatter} ratio={ratio.data} />}
    </Screen>
  );
}
