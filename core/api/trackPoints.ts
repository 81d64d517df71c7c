import {z} from 'zod';
import type {TrackPoint} from '../geo/point';
import {countField, instantField, latitudeField, longitudeField} from '../records/fields';
import {fromDeltaColumns} from '../tracks/deltaColumns';

export const MAX_POINTS_PER_BATCH = 5000;
export const MAX_POINTS_PER_RIDE = 1_000_000;

// Raw receiver values are stored as reported; the analyser decides which are plausible.
const MAX_SENSOR_VALUE = 1e9;
const MIN_TIME = Date.UTC(1950, 0);
const MAX_TIME = Date.UTC(2200, 0);

const sensorValue = z.number().min(-MAX_SENSOR_VALUE).max(MAX_SENSOR_VALUE).nullish();

const apiPointSchema = z.object({
  t: instantField,
  lat: latitudeField,
  lon: longitudeField,
  ele: sensorValue,
  speedMps: sensorValue,
  accuracyM: sensorValue,
  segment: countField.default(0),
});

/** A plain predicate: a schema for each point would take longer than the rest of an upload. */
function isPointInRange({
  t,
  lat,
  lon,
  ele = 0,
  speedMps = 0,
  accuracyM = 0,
  segment,
}: TrackPoint): boolean {
  return (
    t >= MIN_TIME &&
    t < MAX_TIME &&
    Math.abs(lat) <= 90 &&
    Math.abs(lon) <= 180 &&
    Math.max(Math.abs(ele), Math.abs(speedMps), Math.abs(accuracyM)) <= MAX_SENSOR_VALUE &&
    Number.isSafeInteger(segment) &&
    segment >= 0
  );
}

const requiredColumn = z.array(z.number()).max(MAX_POINTS_PER_BATCH);
const sensorColumn = z.array(z.number().nullable()).max(MAX_POINTS_PER_BATCH);

/** Validates `DeltaColumns` and decodes them to points. */
const columnsSchema = z
  .tuple([
    requiredColumn,
    requiredColumn,
    requiredColumn,
    sensorColumn,
    sensorColumn,
    sensorColumn,
    requiredColumn,
  ])
  .refine(
    columns => columns.every(column => column.length === columns[0].length),
    'Columns must have equal lengths',
  )
  .transform(fromDeltaColumns)
  .refine(points => points.every(isPointInRange), 'A value is out of range');

export const pointBatchSchema = z.object({
  points: z.array(apiPointSchema).min(1).max(MAX_POINTS_PER_BATCH),
});
export const pointPageSchema = z.object({
  items: z.array(apiPointSchema),
  next: z.string().nullable(),
});
export const pointCountSchema = z.object({pointCount: countField});

// The compact form of the two above, which the phone uses.
export const columnBatchSchema = z.object({columns: columnsSchema});
export const columnPageSchema = columnBatchSchema.extend({next: z.string().nullable()});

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
