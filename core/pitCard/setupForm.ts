import {z} from 'zod';
import {createQuantityInput} from '../input/quantityInput';
import {acceptOptionalDecimalText, acceptOptionalText} from '../input/textSchemas';
import {type BikeSetup, bikeSetupSchema} from '../records/pitCard';
import type {Units} from '../records/settings';
import {SETUP_FIELDS, SETUP_FIELD_NAMES, type SetupField} from './setupFields';

export type SetupSettings = Pick<BikeSetup, SetupField | 'name'>;
export type SetupValues = Record<keyof SetupSettings, string>;

export interface SetupForm {
  schema: z.ZodType<SetupSettings, SetupValues>;
  defaultValues: SetupValues;
}

const {shape} = bikeSetupSchema;

function createFieldInput(
  units: Units,
  field: SetupField,
  initial: SetupSettings,
): {initialText: string; schema: z.ZodType<unknown, string>} {
  if (field === 'jetting' || field === 'notes') {
    return {initialText: initial[field] ?? '', schema: acceptOptionalText(shape[field])};
  }
  const {quantity} = SETUP_FIELDS[field];
  return quantity
    ? createQuantityInput(units, quantity, shape[field], initial[field])
    : {
        initialText: initial[field]?.toString() ?? '',
        schema: acceptOptionalDecimalText(shape[field]),
      };
}

/** `usedNames` are those of the bike's other setups. */
export function createSetupForm(
  units: Units,
  initial: SetupSettings,
  usedNames: string[],
): SetupForm {
  const fieldSchemas: Record<string, z.ZodType<unknown, string>> = {
    name: shape.name.refine(
      name => !usedNames.some(usedName => usedName.toLowerCase() === name.toLowerCase()),
      'This bike already has a setup with that name',
    ),
  };
  const defaultValues: Record<string, string> = {name: initial.name};
  for (const field of SETUP_FIELD_NAMES) {
    const {schema, initialText} = createFieldInput(units, field, initial);
    fieldSchemas[field] = schema;
    defaultValues[field] = initialText;
  }
  return {schema: z.object(fieldSchemas) as z.ZodType, defaultValues} as SetupForm;
}
