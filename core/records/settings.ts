import {z} from 'zod';
import {createTextField, currencyField, recordSchema} from './fields';

export const settingsSchema = recordSchema.extend({
  displayName: createTextField(60),
  emergencyContact: createTextField(200).optional(),
  units: z.enum(['metric', 'imperial']),
  currency: currencyField,
  notificationsEnabled: z.boolean(),
});

export type Settings = z.output<typeof settingsSchema>;
export type Units = Settings['units'];
