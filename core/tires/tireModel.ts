import {z} from 'zod';

export const TIRE_POSITIONS = ['front', 'rear'] as const;
export const TERRAINS = ['hard', 'intermediate', 'soft', 'sand', 'mud'] as const;
export const TIRE_USES = ['motocross', 'enduro'] as const;

export type TirePosition = (typeof TIRE_POSITIONS)[number];
export type Terrain = (typeof TERRAINS)[number];
export type TireUse = (typeof TIRE_USES)[number];

/** One size of a tire model, which is what the partner sells. */
const tireOfferSchema = z.object({
  size: z.string(),
  sku: z.string(),
  price: z.number(),
  isInStock: z.boolean(),
});

export const tireModelSchema = z.object({
  id: z.string(),
  brand: z.string(),
  name: z.string(),
  position: z.enum(TIRE_POSITIONS),
  /** Like `offers`, empty for a retired model. */
  sizes: z.array(z.string()),
  /** The terrain that the tread is designed for comes first. */
  terrain: z.array(z.enum(TERRAINS)),
  use: z.array(z.enum(TIRE_USES)),
  /** The SKU of the first size. */
  partSku: z.string(),
  offers: z.array(tireOfferSchema),
});

export type TireOffer = z.output<typeof tireOfferSchema>;
export type TireModel = z.output<typeof tireModelSchema>;
