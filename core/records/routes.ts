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
export const MAX_ROUTE_NAME_LENGTH = 80;
export const MAX_OVERVIEW_POINTS = 120;
export const MAX_WAYPOINTS = 99;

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

/** How the planner divided the points, in the order in which they were drawn. */
const routePlanSchema = z.object({
  /** True for a loop drawn counter-clockwise, whose points are stored in reverse. */
  isReversed: z.boolean(),
  segments: z
    .array(
      z.object({
        kind: z.enum(['tracks', 'straight', 'imported']),
        /** Index of the segment's last point, which is also the next segment's first. */
        endIndex: countField,
        usesOneWay: z.boolean(),
      }),
    )
    .max(MAX_WAYPOINTS),
});

/**
 * `points` accompany the record in `PUT` and `GET /routes/{id}`, but not in lists, changes or the
 * store.
 */
export const routeSchema = recordSchema.extend({
  name: createTextField(MAX_ROUTE_NAME_LENGTH).min(1, 'Name the route'),
  distanceM: countField,
  ascentM: countField.optional(),
  isLoop: z.boolean(),
  bikeId: idField.optional(),
  createdAt: instantField,
  /** Changes whenever the points change, which invalidates the point file on other phones. */
  pointsVersion: idField.optional(),
  /** A simplified line as `[lat, lon]` pairs, so that lists and the map read no point file. */
  overview: z
    .array(z.tuple([latitudeField, longitudeField]))
    .max(MAX_OVERVIEW_POINTS)
    .default([]),
  plan: routePlanSchema.optional(),
});

export type Route = z.output<typeof routeSchema>;
export type RoutePlan = z.output<typeof routePlanSchema>;
