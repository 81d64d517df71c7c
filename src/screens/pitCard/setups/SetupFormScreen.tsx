import {zodResolver} from '@hookform/resolvers/zod';
import {SETUP_FIELDS, type SetupField} from '@roostline/core/pitCard/setupFields';
import {type SetupSettings, createSetupForm} from '@roostline/core/pitCard/setupForm';
import {type ReactElement, useState} from 'react';
import {useForm} from 'react-hook-form';
import {v4 as createUuid} from 'uuid';
import {Deferred} from '../../../components/Deferred';
import {DeletedRecordScreen} from '../../../components/feedback/DeletedRecordScreen';
import {Notice} from '../../../components/feedback/Notice';
import {FieldRow} from '../../../components/forms/FieldRow';
import {FormTextField} from '../../../components/forms/formFields';
import {FormScreen} from '../../../components/forms/FormScreen';
import {Columns} from '../../../components/layout/Columns';
import {SectionHeader} from '../../../components/layout/SectionHeader';
import type {ScreenProps} from '../../../navigation/params';
import {useInitialFormatter} from '../../../pitCard/hooks';
import {selectCurrentSetup, selectSetupRideCount, selectSetups} from '../../../pitCard/selectors';
import {saveSetup} from '../../../pitCard/setupEdits';
import {useAppDispatch, useAppSelector, useRecord} from '../../../store/hooks';
import {deleteRecord} from '../../../store/records/edits';

export function SetupFormScreen({navigation, route}: ScreenProps<'SetupForm'>): ReactElement {
  const {bikeId, setupId} = route.params;
  const dispatch = useAppDispatch();
  const {units, getUnit, formatCount} = useInitialFormatter();
  const bike = useRecord('bikes', bikeId);
  const setup = useRecord('bikeSetups', setupId);
  const setups = useAppSelector(state => selectSetups(state, bikeId));
  const currentSetup = useAppSelector(state => selectCurrentSetup(state, bikeId));
  const rideCount = useAppSelector(state => (setup ? selectSetupRideCount(state, setup) : 0));
  const [{schema, defaultValues}] = useState(() => {
    const usedNames = setups.filter(other => other !== setup).map(other => other.name);
    return createSetupForm(
      units,
      setup ?? {...currentSetup, name: '', notes: undefined},
      usedNames,
    );
  });
  const form = useForm({resolver: zodResolver(schema), defaultValues});
  const {control} = form;
  if (!bike) {
    return <DeletedRecordScreen noun="bike" />;
  }

  function saveSettings(settings: SetupSettings): void {
    // A setup deleted on another phone during the edit is saved under a new id.
    dispatch(saveSetup({id: createUuid(), bikeId, ...setup, ...settings}));
  }

  function renderNumberFields(...fields: SetupField[]): ReactElement {
    return (
      <FieldRow>
        {fields.map(field => {
          const {label, quantity, unitNames} = SETUP_FIELDS[field];
          const unit = quantity ? getUnit(quantity) : unitNames?.[1];
          return (
            <FormTextField
              key={field}
              control={control}
              name={field}
              label={label}
              unit={unit}
              inputMode="decimal"
            />
          );
        })}
      </FieldRow>
    );
  }

  return (
    <FormScreen
      title={setupId ? 'Edit setup' : 'New setup'}
      form={form}
      onSave={saveSettings}
      deletion={
        setupId === undefined
          ? undefined
          : {
              label: 'Delete setup',
              title: `Delete ${defaultValues.name}?`,
              message: 'Rides on this setup are kept, without it.',
              onDelete() {
                dispatch(deleteRecord('bikeSetups', setupId));
                navigation.goBack();
              },
            }
      }>
      {!setupId && currentSetup && (
        <Notice message={`Filled in from ${currentSetup.name}. Change what is different.`} />
      )}
      {rideCount > 0 && (
        <Notice
          message={`Used on ${formatCount(rideCount, 'ride')}. To keep a record of these settings, add a new setup instead of changing them.`}
        />
      )}
      <FormTextField control={control} name="name" label="Name" placeholder="Sand, Wet roots…" />
      <Columns>
        <>
          <SectionHeader title="Suspension" />
          {renderNumberFields('forkCompression', 'forkRebound')}
          {renderNumberFields('forkAirBar', 'forkHeightMm')}
          {renderNumberFields('shockCompression', 'shockHighSpeedTurns')}
          <Deferred>
            {renderNumberFields('shockRebound')}
            {renderNumberFields('riderSagMm', 'staticSagMm')}
          </Deferred>
        </>
        <Deferred>
          <SectionHeader title="Tires and engine" />
          {renderNumberFields('frontPressureBar', 'rearPressureBar')}
          {renderNumberFields('frontTeeth', 'rearTeeth')}
          <FormTextField control={control} name="jetting" label={SETUP_FIELDS.jetting.label} />
          <FormTextField
            control={control}
            name="notes"
            label={SETUP_FIELDS.notes.label}
            multiline
          />
        </Deferred>
      </Columns>
    </FormScreen>
  );
}
