import {zodResolver} from '@hookform/resolvers/zod';
import {type Ride, rideSchema} from '@roostline/core/records/rides';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {FormTextField} from '../../components/forms/formFields';
import {FormScreen} from '../../components/forms/FormScreen';
import {Columns} from '../../components/layout/Columns';
import type {ScreenProps} from '../../navigation/params';
import {getRideTitle} from '../../rides/rideTime';
import {useAppDispatch} from '../../store/hooks';
import {saveRecord} from '../../store/records/edits';
import {RideCard} from './list/RideCard';
import {RideGuard} from './RideGuard';

const formSchema = rideSchema.pick({name: true, notes: true});

function RideForm({ride}: {ride: Ride}): ReactElement {
  const dispatch = useAppDispatch();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {name: ride.name, notes: ride.notes},
  });
  return (
    <FormScreen
      title="Name and notes"
      form={form}
      onSave={values => dispatch(saveRecord('rides', {...ride, ...values}))}>
      <Columns>
        <RideCard ride={ride} />
        <>
          <FormTextField
            control={form.control}
            name="name"
            label="Name"
            placeholder={getRideTitle({...ride, name: ''})}
            autoCapitalize="sentences"
          />
          <FormTextField
            control={form.control}
            name="notes"
            label="Notes"
            placeholder="Conditions, who you rode with, how the bike felt"
            multiline
          />
        </>
      </Columns>
    </FormScreen>
  );
}

export function RideFormScreen({route}: ScreenProps<'RideForm'>): ReactElement {
  return <RideGuard rideId={route.params.rideId}>{ride => <RideForm ride={ride} />}</RideGuard>;
}
