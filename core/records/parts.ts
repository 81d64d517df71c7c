import {z} from 'zod';
import {CATEGORIES} from '../catalogue/categories';
import {MAX_SKU_LENGTH} from '../catalogue/part';
import {TERRAINS, TIRE_POSITIONS} from '../tires/tireModel';
import {
  calendarDateField,
  createTextField,
  currencyField,
  hoursField,
  idField,
  instantField,
  moneyField,
  recordSchema,
} from './fields';

export const MAX_CART_ITEMS = 100;
export const MAX_ITEM_QUANTITY = 99;

/** The `tireModelId` of a tire that is not in the catalogue. */
export const UNLISTED_TIRE_ID = 'unlisted';

export const tireSetupSchema = recordSchema.extend({
  bikeId: idField,
  position: z.enum(TIRE_POSITIONS),
  tireModelId: createTextField(200).min(1),
  fittedAt: calendarDateField,
  fittedHours: hoursField,
  pressureBar: z.number().min(0).max(5, 'That pressure is too high. Check the unit').optional(),
  /** The meter that `fittedHours` was read on. Undefined means the meter in use on `fittedAt`. */
  meterId: idField.optional(),
  /** Orders the fittings of one day. */
  createdAt: instantField.optional(),
  tireName: createTextField(200).optional(),
  size: createTextField(30).optional(),
  terrain: z.enum(TERRAINS).optional(),
  hasMousse: z.boolean().optional(),
});

export const cartItemSchema = z.object({
  sku: createTextField(MAX_SKU_LENGTH).min(1),
  qty: z.int().min(1).max(MAX_ITEM_QUANTITY),
  /** Unit price. */
  price: moneyField,
  name: createTextField(200).optional(),
  category: z.enum(CATEGORIES).optional(),
  /** Selects a tire's drawing. */
  terrain: z.enum(TERRAINS).optional(),
});

export const cartSchema = recordSchema.extend({
  items: z.array(cartItemSchema).max(MAX_CART_ITEMS),
  currency: currencyField,
});

export type TireSetup = z.output<typeof tireSetupSchema>;
export type CartItem = z.output<typeof cartItemSchema>;
export type Cart = z.output<typeof cartSchema>;
