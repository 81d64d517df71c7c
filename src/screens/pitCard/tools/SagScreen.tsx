import {zodResolver} from '@hookform/resolvers/zod';
import {MIN_FULL_SIZE_CC, type Sag, createSagSchema} from '@roostline/core/pitCard/sag';
import {createFormatter} from '@roostline/core/units/createFormatter';
import {type ReactElement, useMemo, useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {v4 as createUuid} from 'uuid';
import {useSettings} from '../../../account/useSettings';
import {DeletedRecordScreen} from '../../../components/feedback/DeletedRecordScreen';
import {showToast} from '../../../components/feedback/toast';
import {ChoiceField} from '../../../components/forms/ChoiceField';
import {FieldRow} from '../../../components/forms/FieldRow';
import {FormTextField} from '../../../components/forms/formFields';
import {FormScreen} from '../../../components/forms/FormScreen';
import {Columns} from '../../../components/layout/Columns';
import {SectionHeader} from '../../../components/layout/SectionHeader';
import type {ScreenProps} from '../../../navigation/params';
import {selectCurrentSetup, selectSetups} from '../../../pitCard/selectors';
import {saveSetup} from '../../../pitCard/setupEdits';
import {useAppDispatch, useAppSelector, useRecord} from '../../../store/hooks';
import {SagInstructions} from './SagInstructions';
import {SagResult} from './SagResult';

const FIRST_SETUP_NAME = 'Base';
const MEASUREMENT_FIELDS = [
  {name: 'extendedMm', label: 'On the stand', hint: 'Wheel hanging'},
  {
    name: 'bikeAloneMm',
    label: 'Bike alone',
    hint: 'On its wheels',
  },
  {name: 'withRiderMm', label: 'With rider', hint: 'In full gear'},
] as const;

export function SagScreen({route}: ScreenProps<'Sag'>): ReactElement {
  const {bikeId} = route.params;
  const dispatch = useAppDispatch();
  // Sag scales and manuals mostly use millimetres, also where riders otherwise use inches.
  const [isMetric, setIsMetric] = useState(useSettings().units === 'metric');
  const formatter = useMemo(() => createFormatter(isMetric ? 'metric' : 'imperial'), [isMetric]);
  const bike = useRecord('bikes', bikeId);
  const setups = useAppSelector(state => selectSetups(state, bikeId));
  const currentSetup = useAppSelector(state => selectCurrentSetup(state, bikeId));
  const [targetId, setTargetId] = useState(currentSetup?.id);
  const targetSetup = setups.find(setup => setup.id === targetId) ?? setups[0];

  const schema = useMemo(() => createSagSchema(formatter), [formatter]);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {extendedMm: '', bikeAloneMm: '', withRiderMm: ''},
  });
  const sag = schema.safeParse(useWatch({control: form.control})).data;
  if (!bike) {
    return <DeletedRecordScreen noun="bike" />;
  }

  function switchUnit(): void {
    setIsMetric(!isMetric);
    form.clearErrors();
  }

  function saveSag(measuredSag: Sag): void {
    const setup = targetSetup ?? {id: createUuid(), bikeId, name: FIRST_SETUP_NAME};
    dispatch(saveSetup({...setup, ...measuredSag}));
    showToast(`Sag saved to ${setup.name}`);
  }

  return (
    <FormScreen
      title="Sag"
      form={form}
      submitLabel={`Save to ${targetSetup?.name ?? 'a new setup'}`}
      onSave={saveSag}>
      <Columns>
        {sag ? (
          <SagResult
            sag={sag}
            formatter={formatter}
            isFullSize={bike.engineCc >= MIN_FULL_SIZE_CC}
          />
        ) : (
          <SagInstructions />
        )}
        <>
          <SectionHeader
            title={isMetric ? 'In millimetres' : 'In inches'}
            action={{
              label: isMetric ? 'Use inches' : 'Use mm',
              onPress: switchUnit,
            }}
          />
          <FieldRow>
            {MEASUREMENT_FIELDS.map(field => (
              <FormTextField
                key={field.name}
                control={form.control}
                inputMode="decimal"
                {...field}
              />
            ))}
          </FieldRow>
          {setups.length > 1 && (
            <ChoiceField
              label="Setup"
              options={setups.map(({id, name}) => ({value: id, label: name}))}
              value={targetSetup?.id}
              onChange={setTargetId}
            />
          )}
        </>
      </Columns>
    </FormScreen>
  );
}
