import {z} from 'zod';

export const mapLayerSchema = z.object({
  /** Also the name of the layer's tile cache directory. */
  id: z.string().regex(/^[a-z0-9-]+$/),
  name: z.string().min(1),
  kind: z.enum(['topographic', 'satellite']),
  /** Contains `{z}`, `{x}` and `{y}`. Undefined selects the phone's own map view. */
  urlTemplate: z.string().optional(),
  minZoom: z.int().min(0).max(22),
  maxZoom: z.int().min(0).max(22),
  credit: z.string(),
  allowsPrecaching: z.boolean(),
});

/** Response of `GET /config`. */
export const serverConfigSchema = z.object({
  mapLayers: z.array(mapLayerSchema),
  partnerName: z.string().optional(),
});

export type MapLayer = z.output<typeof mapLayerSchema>;
export type ServerConfig = z.output<typeof serverConfigSchema>;
