import {zodResolver} from '@hookform/resolvers/zod';
import {acceptOptionalText} from '@roostline/core/input/textSchemas';
import {BLOOD_GROUPS, healthNotesSchema} from '@roostline/core/records/pitCard';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {z} from 'zod';
import {updateSettings} from '../../../account/settings';
import {useAccount} from '../../../account/useAccount';
import {useSettings} from '../../../account/useSettings';
import {FirstSyncGate} from '../../../components/feedback/FirstSyncGate';
import {Notice} from '../../../components/feedback/Notice';
import {FormChoiceField, FormTextField} from '../../../components/forms/formFields';
import {FormScreen} from '../../../components/forms/FormScreen';
import {Columns} from '../../../components/layout/Columns';
import {useRiderRecord} from '../../../pitCard/hooks';
import {saveRecord} from '../../../store/records/edits';
import {ContactFields, contactFormSchema, getContactValues} from './ContactFields';

const TITLE = 'Emergency details';
const BLOOD_GROUP_OPTIONS = [
  ...BLOOD_GROUPS.map(group => ({value: group, label: group})),
  {value: '', label: 'Not sure'},
];

const {shape} = healthNotesSchema;
const healthFormSchema = z.object({
  bloodGroup: acceptOptionalText(shape.bloodGroup),
  allergies: acceptOptionalText(shape.allergies),
  medication: acceptOptionalText(shape.medication),
  conditions: acceptOptionalText(shape.conditions),
  insurer: acceptOptionalText(shape.insurer),
});
const formSchema = contactFormSchema.extend(healthFormSchema.shape);

function EmergencyForm(): ReactElement {
  const account = useAccount();
  const settings = useSettings();
  const {id, record} = useRiderRecord('healthNotes');
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      ...getContactValues(settings),
      bloodGroup: record?.bloodGroup ?? '',
      allergies: record?.allergies ?? '',
      medication: record?.medication ?? '',
      conditions: record?.conditions ?? '',
      insurer: record?.insurer ?? '',
    },
  });
  const {control} = form;
  const {dirtyFields} = form.formState;

  // Each record is written only if edited, since a write overrides edits from other phones.
  function saveDetails({
    displayName,
    emergencyContact,
    ...healthNotes
  }: z.output<typeof formSchema>): void {
    if (dirtyFields.displayName || dirtyFields.emergencyContact) {
      updateSettings(account, {displayName, emergencyContact});
    }
    if (healthFormSchema.keyof().options.some(field => dirtyFields[field])) {
      account.store.dispatch(saveRecord('healthNotes', {id, ...healthNotes}));
    }
  }

  return (
    <FormScreen title={TITLE} form={form} onSave={saveDetails}>
      <Columns>
        <>
          <ContactFields control={control} />
          <FormChoiceField
            control={control}
            name="bloodGroup"
            label="Blood group"
            options={BLOOD_GROUP_OPTIONS}
          />
          <FormTextField
            control={control}
            name="insurer"
            label="Insurer"
            hint="Your health insurer and policy number."
          />
        </>
        <>
          <FormTextField control={control} name="allergies" label="Allergies" multiline />
          <FormTextField control={control} name="medication" label="Medication" multiline />
          <FormTextField control={control} name="conditions" label="Conditions" multiline />
        </>
      </Columns>
      <Notice message="A helper cannot open Roostline on a locked phone. Put the same details in its medical ID: the Health app on an iPhone, or Safety & emergency in Android’s settings." />
    </FormScreen>
  );
}

export function EmergencyFormScreen(): ReactElement {
  return (
    <FirstSyncGate title={TITLE}>
      <EmergencyForm />
    </FirstSyncGate>
  );
}
