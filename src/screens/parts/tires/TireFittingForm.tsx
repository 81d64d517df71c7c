import {zodResolver} from '@hookform/resolvers/zod';
import {getBikeName} from '@roostline/core/garage/bikeName';
import type {HourLedger} from '@roostline/core/garage/hourLedger';
import {UNLISTED_TIRE_ID} from '@roostline/core/records/parts';
import {joinDetails} from '@roostline/core/text/joinDetails';
import {
  type FittingValues,
  type TireSetupDraft,
  createFittingSchema,
  createPressureInput,
  toFittingValues,
} from '@roostline/core/tires/fittingForm';
import {TERRAIN_PHRASES, getStartingPressureBar} from '@roostline/core/tires/terrain';
import {createFormatter} from '@roostline/core/units/createFormatter';
import {type ReactElement, useRef} from 'react';
import {Controller, type UseFormReturn, useForm, useWatch} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {useSettings} from '../../../account/useSettings';
import {Card} from '../../../components/Card';
import {ChoiceField} from '../../../components/forms/ChoiceField';
import {DateField} from '../../../components/forms/DateField';
import {FormTextField} from '../../../components/forms/formFields';
import {FormScreen, type FormScreenProps} from '../../../components/forms/FormScreen';
import {Columns} from '../../../components/layout/Columns';
import {Fill, Row} from '../../../components/layout/Row';
import {useToday} from '../../../components/hooks/useClock';
import {Text} from '../../../components/Text';
import {saveTire, selectPressureSetup} from '../../../parts/tireEdits';
import {useAppDispatch, useAppSelector, useRecord} from '../../../store/hooks';
import {useHoursPrefill} from '../../garage/shared/useHoursPrefill';
import {PartPicture} from '../art/PartPicture';
import {POSITION_LABELS} from '../labels';
import {TerrainPicker} from './TerrainPicker';

type FittingForm = UseFormReturn<FittingValues, unknown, TireSetupDraft>;

interface TireFittingFormProps extends Pick<
  FormScreenProps<FittingValues, TireSetupDraft>,
  'title' | 'submitLabel' | 'onSaved' | 'deletion'
> {
  setup: TireSetupDraft;
  ledger: HourLedger;
}

const INFLATION_OPTIONS = [
  {value: 'metric', label: 'bar'},
  {value: 'imperial', label: 'psi'},
  {value: 'mousse', label: 'Mousse'},
] as const;

interface InflationFieldsProps {
  form: FittingForm;
  setup: TireSetupDraft;
  /** The bike setup that shares the pressure. */
  bikeSetupName: string | undefined;
}

function InflationFields({form, setup, bikeSetupName}: InflationFieldsProps): ReactElement {
  const [inflation, terrain] = useWatch({control: form.control, name: ['inflation', 'terrain']});
  const prefilledText = useRef(form.getValues('pressure'));

  // A prefilled pressure follows the unit. A typed one stays, since it was probably meant in the
  // new unit.
  function selectInflation(newInflation: FittingValues['inflation']): void {
    form.setValue('inflation', newInflation, {shouldDirty: true});
    form.clearErrors('pressure');
    if (newInflation !== 'mousse' && form.getValues('pressure') === prefilledText.current) {
      prefilledText.current = createPressureInput(newInflation, setup.pressureBar).initialText;
      form.setValue('pressure', prefilledText.current);
    }
  }

  const setupHint = bikeSetupName ? ` Also saved to your setup “${bikeSetupName}”.` : '';
  const startingPressure =
    inflation !== 'mousse' &&
    createFormatter(inflation).formatQuantity(
      'pressureBar',
      getStartingPressureBar(terrain, inflation),
    );
  return (
    <>
      <ChoiceField
        label="Air or mousse"
        options={INFLATION_OPTIONS}
        value={inflation}
        onChange={selectInflation}
      />
      {startingPressure && (
        <FormTextField
          control={form.control}
          name="pressure"
          label="Pressure"
          unit={startingPressure.unit}
          hint={`Start at ${startingPressure.text} for ${TERRAIN_PHRASES[terrain]}.${setupHint}`}
          inputMode="decimal"
        />
      )}
    </>
  );
}

function UnlistedTireFields({form: {control}}: {form: FittingForm}): ReactElement {
  return (
    <>
      <FormTextField
        control={control}
        name="tireName"
        label="Brand and model"
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="size"
        label="Size"
        placeholder="110/100-18"
        autoCorrect={false}
      />
      <Controller
        control={control}
        name="terrain"
        render={({field}) => <TerrainPicker value={field.value} onChange={field.onChange} />}
      />
    </>
  );
}

interface FittedAtFieldsProps {
  form: FittingForm;
  setupId: string;
  ledger: HourLedger;
}

function FittedAtFields({form, setupId, ledger}: FittedAtFieldsProps): ReactElement {
  const today = useToday();
  const [fittedAt, hoursText] = useWatch({
    control: form.control,
    name: ['fittedAt', 'fittedHours'],
  });
  const prefillHours = useHoursPrefill(ledger, {
    text: hoursText,
    isPrefilled: useRecord('tireSetups', setupId) === undefined,
    setText: text => form.setValue('fittedHours', text),
  });
  return (
    <Row gap="md" style={styles.fittedRow}>
      <DateField
        label="Fitted on"
        value={fittedAt}
        maximum={today}
        onChange={date => {
          form.setValue('fittedAt', date, {shouldDirty: true});
          prefillHours(date);
        }}
        style={styles.date}
      />
      <FormTextField
        control={form.control}
        name="fittedHours"
        label="Bike hours"
        style={styles.hours}
        unit="h"
        inputMode="decimal"
      />
    </Row>
  );
}

export function TireFittingForm({
  setup: tire,
  ledger,
  ...screenProps
}: TireFittingFormProps): ReactElement {
  const dispatch = useAppDispatch();
  const bikeSetup = useAppSelector(state => selectPressureSetup(state, tire));
  const setup = {
    ...tire,
    pressureBar: bikeSetup?.[`${tire.position}PressureBar`] ?? tire.pressureBar,
  };
  const form = useForm({
    resolver: zodResolver(createFittingSchema(setup, ledger)),
    defaultValues: toFittingValues(setup, useSettings().units),
  });
  const isCatalogueTire = setup.tireModelId !== UNLISTED_TIRE_ID && setup.tireName && setup.size;
  return (
    <FormScreen
      form={form}
      onSave={editedSetup => dispatch(saveTire(editedSetup))}
      {...screenProps}>
      <Columns>
        {isCatalogueTire ? (
          <Card>
            <Row gap="md">
              <PartPicture category="tires" terrain={setup.terrain} size={64} />
              <Fill>
                <Text variant="caption" color="muted">
                  {joinDetails(POSITION_LABELS[setup.position], setup.size)}
                </Text>
                <Text variant="subheading">{setup.tireName}</Text>
                <Text variant="caption" color="muted">
                  {getBikeName(ledger.bike)}
                </Text>
              </Fill>
            </Row>
          </Card>
        ) : (
          <UnlistedTireFields form={form} />
        )}
        <InflationFields form={form} setup={setup} bikeSetupName={bikeSetup?.name} />
      </Columns>
      <FittedAtFields form={form} setupId={setup.id} ledger={ledger} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  fittedRow: {alignItems: 'flex-start'},
  date: {flex: 4},
  hours: {flex: 3},
});
