import {z} from 'zod';
import {partSchema} from '../catalogue/part';
import {tireModelSchema} from '../tires/tireModel';

export const MAX_TIRES_PER_PAGE = 500;

export const catalogueInfoSchema = z.object({
  /** Changes whenever an import changes the content. */
  version: z.string(),
  importedAt: z.string(),
  currency: z.string(),
});

/** Response of `GET /catalogue`. `catalogue` is null until a feed has been imported. */
export const catalogueStatusSchema = z.object({catalogue: catalogueInfoSchema.nullable()});

/** Response of `GET /tires`. */
export const tirePageSchema = z.object({
  items: z.array(tireModelSchema),
  next: z.string().nullable(),
});

/** Response of `GET /parts`. */
export const partPageSchema = z.object({items: z.array(partSchema), next: z.string().nullable()});

export type CatalogueInfo = z.output<typeof catalogueInfoSchema>;
