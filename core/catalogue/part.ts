import {z} from 'zod';
import {TERRAINS, TIRE_POSITIONS, TIRE_USES} from '../tires/tireModel';
import {CATEGORIES} from './categories';

export const MAX_SKU_LENGTH = 64;

const tireFactsSchema = z.object({
  position: z.enum(TIRE_POSITIONS),
  size: z.string(),
  terrain: z.array(z.enum(TERRAINS)),
  use: z.array(z.enum(TIRE_USES)),
});

export const partSchema = z.object({
  sku: z.string(),
  category: z.enum(CATEGORIES),
  brand: z.string(),
  name: z.string(),
  price: z.number(),
  currency: z.string(),
  availability: z.enum(['inStock', 'outOfStock', 'retired']),
  /** Sold without reference to any bike, as oil is. */
  isUniversal: z.boolean(),
  tire: tireFactsSchema.optional(),
});

/** An undefined year leaves that end of the range open. */
const fitmentSchema = z.object({
  make: z.string(),
  model: z.string(),
  yearFrom: z.int().optional(),
  yearTo: z.int().optional(),
});

export const partDetailSchema = partSchema.extend({
  description: z.string(),
  fitments: z.array(fitmentSchema),
});

export type TireFacts = z.output<typeof tireFactsSchema>;
export type Fitment = z.output<typeof fitmentSchema>;
export type Part = z.output<typeof partSchema>;
export type PartDetail = z.output<typeof partDetailSchema>;

/** The name that carts and orders store: brand, name and, for a tire, its size. */
export function formatPartName(part: {brand: string; name: string; tire?: {size: string}}): string {
  return [part.brand, part.name, part.tire?.size].filter(Boolean).join(' ');
}
