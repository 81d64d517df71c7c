import {z} from 'zod';
import type {TrackPoint} from '../geo/point';
import {countField, instantField, latitudeField, longitudeField} from '../records/fields';

export const MAX_POINTS_PER_BATCH = 5000;
export const MAX_POINTS_PER_RIDE = 1_000_000;

// Raw receiver values are stored as reported; the analyser decides which are plausible.
const sensorValue = z.number().min(-1e9).max(1e9).nullish();

const apiPointSchema = z.object({
  t: instantField,
  lat: latitudeField,
  lon: longitudeField,
  ele: sensorValue,
  speedMps: sensorValue,
  accuracyM: sensorValue,
  segment: countField.default(0),
});

export const pointBatchSchema = z.object({
  points: z.array(apiPointSchema).min(1).max(MAX_POINTS_PER_BATCH),
});
export const pointPageSchema = z.object({
  items: z.array(apiPointSchema),
  next: z.string().nullable(),
});
export const pointCountSchema = z.object({pointCount: countField});

export type ApiPoint = z.output<typeof apiPointSchema>;

export function toApiPoint(point: TrackPoint): ApiPoint {
  return {...point, t: new Date(point.t).toISOString()};
}

export function fromApiPoint(point: ApiPoint): TrackPoint {
  return {
    t: Date.parse(point.t),
    lat: point.lat,
    lon: point.lon,
    ele: point.ele ?? undefined,
    speedMps: point.speedMps ?? undefined,
    accuracyM: point.accuracyM ?? undefined,
    segment: point.segment,
  };
}
