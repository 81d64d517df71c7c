import {acceptOptionalText} from '@roostline/core/input/textSchemas';
import {settingsSchema} from '@roostline/core/records/settings';
import type {ReactElement} from 'react';
import {type Control, type FieldPath, useWatch} from 'react-hook-form';
import {z} from 'zod';
import type {RiderSettings} from '../../../account/settings';
import {FormTextField} from '../../../components/forms/formFields';
import {usePhoneNumber} from '../../../pitCard/hooks';

export const contactFormSchema = z.object({
  displayName: settingsSchema.shape.displayName,
  emergencyContact: acceptOptionalText(settingsSchema.shape.emergencyContact),
});

type ContactValues = z.input<typeof contactFormSchema>;

export function getContactValues({
  displayName,
  emergencyContact = '',
}: RiderSettings): ContactValues {
  return {displayName, emergencyContact};
}

function getContactHint(contactText: string, phoneNumber: string | undefined): string {
  if (phoneNumber?.startsWith('+')) {
    return `Call dials ${phoneNumber}.`;
  }
  if (phoneNumber) {
    return `Call dials ${phoneNumber}. Add the country code if you ride abroad.`;
  }
  return contactText.trim()
    ? 'No phone number found yet, so the Pit card will have no Call button.'
    : 'A name and a phone number, in your own words.';
}

/** The name and emergency contact, which both Profile and the Pit card edit. */
export function ContactFields<Values extends ContactValues, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}): ReactElement {
  const contactPath = 'emergencyContact' as FieldPath<Values>;
  const contactText: string = useWatch({control, name: contactPath});
  const phoneNumber = usePhoneNumber(contactText);
  return (
    <>
      <FormTextField
        control={control}
        name={'displayName' as FieldPath<Values>}
        label="Name"
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name={contactPath}
        label="Emergency contact"
        autoCorrect={false}
        hint={getContactHint(contactText, phoneNumber)}
      />
    </>
  );
}
