import {z} from 'zod';
import type {TrackPoint} from '../geo/point';
import {countField, instantField, latitudeField, longitudeField} from '../records/fields';
import {fromDeltaColumns} from '../tracks/deltaColumns';

export const MAX_POINTS_PER_BATCH = 5000;
export const MAX_POINTS_PER_RIDE = 1_000_000;

// Raw receiver values are stored as reported; the analyser decides which are plausible.
const sensorValue = z.number().min(-1e9).max(1e9).optional();

const trackPointSchema = z.object({
  t: z.number().min(Date.UTC(1950, 0)).lt(Date.UTC(2200, 0)),
  lat: latitudeField,
  lon: longitudeField,
  ele: sensorValue,
  speedMps: sensorValue,
  accuracyM: sensorValue,
  segment: countField,
});

const apiPointSchema = trackPointSchema.extend({
  t: instantField,
  ele: sensorValue.nullable(),
  speedMps: sensorValue.nullable(),
  accuracyM: sensorValue.nullable(),
  segment: countField.default(0),
});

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
  .pipe(z.array(trackPointSchema));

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
