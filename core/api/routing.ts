import {z} from 'zod';
import {latitudeField, longitudeField} from '../records/fields';
import {MAX_ROUTE_POINTS, routePointsSchema} from '../records/routes';

export const SEGMENT_PATH = '/routing/segment';
export const HEIGHTS_PATH = '/routing/heights';

/** A segment's end snaps to the nearest point on a way within this distance. */
export const SNAP_RADIUS_M = 300;
/** The greatest straight-line distance between the ends of a segment that follows tracks. */
export const MAX_SEGMENT_SPAN_M = 100_000;

const geoPointSchema = z.object({lat: latitudeField, lon: longitudeField});

/** Body of `POST /routing/segment`. */
export const segmentRequestSchema = z.object({
  from: geoPointSchema,
  to: geoPointSchema,
  mode: z.enum(['tracks', 'straight']).default('tracks'),
});

/** In both kinds, a point whose height is unknown has no `ele`. */
export const segmentResponseSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('tracks'),
    /** Runs from the snapped `from` to the snapped `to`. */
    points: routePointsSchema,
    /** True if riding the segment in reverse would go against a one-way. */
    usesOneWay: z.boolean(),
  }),
  z.object({
    kind: z.literal('straight'),
    /**
     * Runs from exactly `from` to exactly `to`, with intermediate points for the elevation profile.
     */
    points: routePointsSchema,
    reason: z.enum(['requested', 'no_track_nearby', 'not_connected', 'too_far']),
  }),
]);

/** Body of `POST /routing/heights`. */
export const heightsRequestSchema = z.object({
  points: z.array(geoPointSchema).min(1).max(MAX_ROUTE_POINTS),
});

/** Metres above sea level for each requested point, in order; null where unknown. */
export const heightsResponseSchema = z.object({heights: z.array(z.number().nullable())});

export type SegmentRequest = z.output<typeof segmentRequestSchema>;
export type SegmentResponse = z.output<typeof segmentResponseSchema>;
export type StraightReason = Extract<SegmentResponse, {kind: 'straight'}>['reason'];
export type HeightsResponse = z.output<typeof heightsResponseSchema>;
