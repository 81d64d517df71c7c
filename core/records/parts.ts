import {z} from 'zod';
import {
  calendarDateField,
  createTextField,
  currencyField,
  hoursField,
  idField,
  moneyField,
  recordSchema,
} from './fields';

export const tireSetupSchema = recordSchema.extend({
  bikeId: idField,
  position: z.enum(['front', 'rear']),
  tireModelId: createTextField(120).min(1),
  fittedAt: calendarDateField,
  fittedHours: hoursField,
  pressureBar: z.number().min(0).max(5).optional(),
});

export const cartSchema = recordSchema.extend({
  items: z
    .array(
      z.object({sku: createTextField(64).min(1), qty: z.int().min(1).max(99), price: moneyField}),
    )
    .max(100),
  currency: currencyField,
});

export type TireSetup = z.output<typeof tireSetupSchema>;
export type Cart = z.output<typeof cartSchema>;
