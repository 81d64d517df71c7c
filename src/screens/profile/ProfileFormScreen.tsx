import {zodResolver} from '@hookform/resolvers/zod';
import {settingsSchema} from '@roostline/core/records/settings';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {updateSettings} from '../../account/settings';
import {useAccount} from '../../account/useAccount';
import {useSettings} from '../../account/useSettings';
import {FirstSyncGate} from '../../components/feedback/FirstSyncGate';
import {FormChoiceField, FormTextField} from '../../components/forms/formFields';
import {FormScreen} from '../../components/forms/FormScreen';
import {Columns} from '../../components/layout/Columns';
import {ContactFields, contactFormSchema, getContactValues} from '../pitCard/forms/ContactFields';
import {IDENTIFIER_INPUT_PROPS} from '../pitCard/forms/inputProps';

const TITLE = 'Your details';
const CURRENCY_OPTIONS = ['EUR', 'USD', 'GBP', 'AUD', 'CAD', 'NZD', 'CHF', 'SEK'].map(code => ({
  value: code,
  label: code,
}));

const formSchema = contactFormSchema.extend({currency: settingsSchema.shape.currency});

function ProfileForm(): ReactElement {
  const account = useAccount();
  const settings = useSettings();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {...getContactValues(settings), currency: settings.currency},
  });
  const {control} = form;
  return (
    <FormScreen title={TITLE} form={form} onSave={changes => updateSettings(account, changes)}>
      <Columns>
        <ContactFields control={control} />
        <>
          <FormChoiceField
            control={control}
            name="currency"
            label="Currency"
            options={CURRENCY_OPTIONS}
            error={undefined}
          />
          <FormTextField
            control={control}
            name="currency"
            label="Currency code"
            hint="For new service costs. Costs already entered keep their currency."
            {...IDENTIFIER_INPUT_PROPS}
          />
        </>
      </Columns>
    </FormScreen>
  );
}

export function ProfileFormScreen(): ReactElement {
  return (
    <FirstSyncGate title={TITLE}>
      <ProfileForm />
    </FirstSyncGate>
  );
}
