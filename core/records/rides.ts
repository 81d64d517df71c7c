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

/** Track points are stored apart from the record. `hoursAdded` is derived from the hour readings. */
export const rideSchema = recordSchema.extend({
  routeId: idField.optional(),
  bikeId: idField.optional(),
  direction: z.enum(['cw', 'ccw', 'none']),
  startedAt: instantField,
  endedAt: instantField,
  distanceM: countField,
  movingSec: countField,
  totalSec: countField,
  maxKph: z.number().min(0).max(2000),
  avgKph: z.number().min(0).max(2000),
  ascentM: countField.optional(),
  state: z.enum(['recording', 'paused', 'finished', 'synced']),
  name: createTextField(80).default(''),
  notes: createTextField(2000).default(''),
  utcOffsetMin: z.int().min(-720).max(840).default(0),
  setupId: idField.optional(),
  /** Number of stored track points, trimmed ones included; tells a complete download from a partial one. */
  pointCount: countField.default(0),
});

export const rideEventSchema = recordSchema.extend({
  rideId: idField,
  kind: z.enum(['stop', 'turnaround']),
  at: instantField,
  lat: latitudeField,
  lon: longitudeField,
  durationSec: countField.optional(),
});

export type Ride = z.output<typeof rideSchema>;
export type RideEvent = z.output<typeof rideEventSchema>;
