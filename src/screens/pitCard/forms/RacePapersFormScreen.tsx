import {zodResolver} from '@hookform/resolvers/zod';
import {acceptOptionalText} from '@roostline/core/input/textSchemas';
import {EXPIRY_WARNING_DAYS} from '@roostline/core/pitCard/expiry';
import {racePapersSchema} from '@roostline/core/records/pitCard';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {z} from 'zod';
import {FirstSyncGate} from '../../../components/feedback/FirstSyncGate';
import {FieldRow} from '../../../components/forms/FieldRow';
import {FormDateField, FormTextField} from '../../../components/forms/formFields';
import {FormScreen} from '../../../components/forms/FormScreen';
import {Columns} from '../../../components/layout/Columns';
import {useRiderRecord} from '../../../pitCard/hooks';
import {useAppDispatch} from '../../../store/hooks';
import {saveRecord} from '../../../store/records/edits';
import {IDENTIFIER_INPUT_PROPS} from './inputProps';

const TITLE = 'Race sign-on';
const EXPIRY_HINT = `You are warned ${EXPIRY_WARNING_DAYS} days ahead.`;

const {shape} = racePapersSchema;
const formSchema = z.object({
  raceNumber: acceptOptionalText(shape.raceNumber),
  raceClass: acceptOptionalText(shape.raceClass),
  club: acceptOptionalText(shape.club),
  transponder: acceptOptionalText(shape.transponder),
  licence: acceptOptionalText(shape.licence),
  licenceExpiry: acceptOptionalText(shape.licenceExpiry),
  insurance: acceptOptionalText(shape.insurance),
  insuranceExpiry: acceptOptionalText(shape.insuranceExpiry),
});

function RacePapersForm(): ReactElement {
  const dispatch = useAppDispatch();
  const {id, record} = useRiderRecord('racePapers');
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      raceNumber: record?.raceNumber ?? '',
      raceClass: record?.raceClass ?? '',
      club: record?.club ?? '',
      transponder: record?.transponder ?? '',
      licence: record?.licence ?? '',
      licenceExpiry: record?.licenceExpiry ?? '',
      insurance: record?.insurance ?? '',
      insuranceExpiry: record?.insuranceExpiry ?? '',
    },
  });
  const {control} = form;
  return (
    <FormScreen
      title={TITLE}
      form={form}
      onSave={papers => dispatch(saveRecord('racePapers', {id, ...papers}))}>
      <Columns>
        <>
          <FieldRow>
            <FormTextField
              control={control}
              name="raceNumber"
              label="Race number"
              {...IDENTIFIER_INPUT_PROPS}
            />
            <FormTextField control={control} name="raceClass" label="Class" />
          </FieldRow>
          <FormTextField control={control} name="club" label="Club" autoCapitalize="words" />
          <FormTextField
            control={control}
            name="transponder"
            label="Transponder"
            {...IDENTIFIER_INPUT_PROPS}
          />
        </>
        <>
          <FormTextField
            control={control}
            name="licence"
            label="Licence"
            {...IDENTIFIER_INPUT_PROPS}
          />
          <FormDateField
            control={control}
            name="licenceExpiry"
            label="Licence expires"
            hint={EXPIRY_HINT}
            isClearable
          />
          <FormTextField control={control} name="insurance" label="Insurance" autoCorrect={false} />
          <FormDateField
            control={control}
            name="insuranceExpiry"
            label="Insurance expires"
            hint={EXPIRY_HINT}
            isClearable
          />
        </>
      </Columns>
    </FormScreen>
  );
}

export function RacePapersFormScreen(): ReactElement {
  return (
    <FirstSyncGate title={TITLE}>
      <RacePapersForm />
    </FirstSyncGate>
  );
}
