import {z} from 'zod';
import {
  countField,
  createTextField,
  idField,
  instantField,
  latitudeField,
  longitudeField,
  recordSchema,
} from './fields';

export const MAX_ROUTE_POINTS = 50_000;

export const routePointsSchema = z
  .array(
    z.object({
      lat: latitudeField,
      lon: longitudeField,
      ele: z.number().min(-1000).max(10_000).optional(),
    }),
  )
  .min(2)
  .max(MAX_ROUTE_POINTS);

/** `points` accompany the record in `PUT` and `GET /routes/{id}`, but not in lists, changes or the store. */
export const routeSchema = recordSchema.extend({
  name: createTextField(80).min(1, 'Name the route'),
  distanceM: countField,
  ascentM: countField.optional(),
  isLoop: z.boolean(),
  bikeId: idField.optional(),
  createdAt: instantField,
  /** Changes whenever the points change, which invalidates the point file on other phones. */
  pointsVersion: idField.optional(),
});

export type Route = z.output<typeof routeSchema>;
