import {zodResolver} from '@hookform/resolvers/zod';
import {getBikeName} from '@roostline/core/garage/bikeName';
import {createBikeSpecForm} from '@roostline/core/pitCard/bikeSpecForm';
import type {Bike} from '@roostline/core/records/garage';
import {getBikeSpecId} from '@roostline/core/records/pitCard';
import {type ReactElement, useState} from 'react';
import {useForm} from 'react-hook-form';
import {useAccount} from '../../../account/useAccount';
import {DeletedRecordScreen} from '../../../components/feedback/DeletedRecordScreen';
import {FirstSyncGate} from '../../../components/feedback/FirstSyncGate';
import {FieldRow} from '../../../components/forms/FieldRow';
import {FormTextField} from '../../../components/forms/formFields';
import {FormScreen} from '../../../components/forms/FormScreen';
import {Columns} from '../../../components/layout/Columns';
import {SectionHeader} from '../../../components/layout/SectionHeader';
import type {ScreenProps} from '../../../navigation/params';
import {useInitialFormatter} from '../../../pitCard/hooks';
import {selectBikeSpec} from '../../../pitCard/selectors';
import {useRecord} from '../../../store/hooks';
import {saveRecord} from '../../../store/records/edits';
import {ENGINE_OIL_LABELS} from '../engineOilLabels';
import {IDENTIFIER_INPUT_PROPS} from './inputProps';
import {TorqueFields} from './TorqueFields';

function BikeSpecForm({bike}: {bike: Bike}): ReactElement {
  const {store} = useAccount();
  const {units, getUnit} = useInitialFormatter();
  const [{schema, defaultValues}] = useState(() =>
    createBikeSpecForm(units, selectBikeSpec(store.getState(), bike.id)),
  );
  const form = useForm({resolver: zodResolver(schema), defaultValues});
  const {control} = form;
  const isTwoStroke = bike.stroke === '2T';
  const amountProps = {label: 'Amount', unit: getUnit('oilL'), inputMode: 'decimal'} as const;
  return (
    <FormScreen
      title={getBikeName(bike)}
      form={form}
      onSave={fields =>
        store.dispatch(
          saveRecord('bikeSpecs', {...fields, id: getBikeSpecId(bike.id), bikeId: bike.id}),
        )
      }>
      <Columns>
        <>
          <SectionHeader title="Fuel and oils" />
          <FieldRow>
            <FormTextField control={control} name="fuel" label="Fuel" />
            {isTwoStroke && (
              <FormTextField
                control={control}
                name="premixRatio"
                label="Premix"
                unit=": 1"
                inputMode="decimal"
              />
            )}
          </FieldRow>
          <FieldRow>
            <FormTextField
              control={control}
              name="engineOil"
              label={ENGINE_OIL_LABELS[bike.stroke]}
            />
            <FormTextField
              control={control}
              name="engineOilL"
              aria-label={`${ENGINE_OIL_LABELS[bike.stroke]} amount`}
              {...amountProps}
            />
          </FieldRow>
          <FieldRow>
            <FormTextField control={control} name="gearOil" label="Gear oil" />
            <FormTextField
              control={control}
              name="gearOilL"
              aria-label="Gear oil amount"
              {...amountProps}
            />
          </FieldRow>
          <FormTextField
            control={control}
            name="sparkPlug"
            label="Spark plug"
            hint="Type and gap."
            autoCorrect={false}
          />
        </>
        <>
          <SectionHeader title="Workshop" />
          <FormTextField
            control={control}
            name="plate"
            label="Plate"
            hint="The VIN is on the bike’s own form in the Garage."
            {...IDENTIFIER_INPUT_PROPS}
          />
          <TorqueFields control={control} unit={getUnit('torqueNm')} />
          <FormTextField control={control} name="notes" label="Notes" multiline />
        </>
      </Columns>
    </FormScreen>
  );
}

export function BikeSpecFormScreen({route}: ScreenProps<'BikeSpecForm'>): ReactElement {
  const bike = useRecord('bikes', route.params.bikeId);
  if (!bike) {
    return <DeletedRecordScreen noun="bike" />;
  }
  return (
    <FirstSyncGate title={getBikeName(bike)}>
      <BikeSpecForm bike={bike} />
    </FirstSyncGate>
  );
}
