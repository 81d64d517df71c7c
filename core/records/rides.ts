import {z} from 'zod';
import {MS_PER_HOUR} from '../calendar/durations';
import {MAX_OUTLINE_LENGTH} from '../geo/outline';
import {
  countField,
  createTextField,
  idField,
  instantField,
  latitudeField,
  longitudeField,
  recordSchema,
} from './fields';

/** A recording or an imported track is split into rides no longer than this. */
export const MAX_RIDE_MS = 12 * MS_PER_HOUR;
export const STOP_LABELS = ['fuel', 'rest', 'repair', 'crash', 'photo'] as const;
export const TURNAROUND_LABELS = ['deadEnd', 'blocked', 'tooHard', 'wrongTurn'] as const;

/**
 * Track points are stored apart from the record. `hoursAdded` is derived from the hour readings.
 */
export const rideSchema = recordSchema.extend({
  routeId: idField.optional(),
  bikeId: idField.optional(),
  direction: z.enum(['cw', 'ccw', 'none']),
  startedAt: instantField,
  endedAt: instantField,
  distanceM: countField,
  movingSec: countField,
  totalSec: countField,
  pausedSec: countField.default(0),
  maxKph: z.number().min(0).max(2000),
  avgKph: z.number().min(0).max(2000),
  ascentM: countField.optional(),
  state: z.enum(['recording', 'paused', 'finished', 'synced']),
  name: createTextField(80).default(''),
  notes: createTextField(2000).default(''),
  utcOffsetMin: z.int().min(-720).max(840).default(0),
  setupId: idField.optional(),
  /**
   * Number of stored track points, trimmed ones included; tells a complete download from a partial
   * one.
   */
  pointCount: countField.default(0),
  lapCount: countField.default(0),
  /**
   * SVG path data, so that a list draws the track without reading points. Malformed data crashes
   * the native parser.
   */
  outline: z
    .string()
    .max(MAX_OUTLINE_LENGTH)
    .regex(/^(M\d+ \d+(L\d+ \d+)*)*$/)
    .default(''),
  /** Identify the track as recorded and as trimmed, so that a repeated import is recognised. */
  trackFingerprints: z.array(createTextField(100)).max(2).default([]),
  /**
   * Points before `trimStartAt` or after `trimEndAt` stay stored but are left out of the analysis.
   */
  trimStartAt: instantField.optional(),
  trimEndAt: instantField.optional(),
});

/**
 * An event of the whole recording. A trim changes none, so it cannot overwrite a label from another
 * phone.
 */
export const rideEventSchema = recordSchema.extend({
  rideId: idField,
  kind: z.enum(['stop', 'turnaround']),
  at: instantField,
  lat: latitudeField,
  lon: longitudeField,
  /** The length of a stop, or the time that a turnaround cost. */
  durationSec: countField.optional(),
  /** Distance from the start of the ride. */
  distanceM: countField.optional(),
  retracedM: countField.optional(),
  label: z.enum([...STOP_LABELS, ...TURNAROUND_LABELS]).optional(),
  note: createTextField(500).default(''),
});

export type Ride = z.output<typeof rideSchema>;
export type RideEvent = z.output<typeof rideEventSchema>;
export type RideEventLabel = NonNullable<RideEvent['label']>;
