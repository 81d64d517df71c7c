import type {TrackPoint} from '../geo/point';

/** A track point as integers: milliseconds, 1e-7 degrees, and hundredths for the sensor values. */
export type FixedPointRow = [
  t: number,
  lat: number,
  lon: number,
  ele: number | null,
  speedMps: number | null,
  accuracyM: number | null,
  segment: number,
];

const DEGREE_SCALE = 1e7;
const SENSOR_SCALE = 100;

function scaleSensorValue(value: number | undefined): number | null {
  return value === undefined ? null : Math.round(value * SENSOR_SCALE);
}

function unscaleSensorValue(value: number | null): number | undefined {
  return value === null ? undefined : value / SENSOR_SCALE;
}

export function toFixedPointRow(point: TrackPoint): FixedPointRow {
  return [
    Math.round(point.t),
    Math.round(point.lat * DEGREE_SCALE),
    Math.round(point.lon * DEGREE_SCALE),
    scaleSensorValue(point.ele),
    scaleSensorValue(point.speedMps),
    scaleSensorValue(point.accuracyM),
    point.segment,
  ];
}

export function fromFixedPointRow(row: FixedPointRow): TrackPoint {
  return {
    t: row[0],
    lat: row[1] / DEGREE_SCALE,
    lon: row[2] / DEGREE_SCALE,
    ele: unscaleSensorValue(row[3]),
    speedMps: unscaleSensorValue(row[4]),
    accuracyM: unscaleSensorValue(row[5]),
    segment: row[6],
  };
}

/**
 * Rounds `point` to stored precision, so figures computed before and after storage are identical.
 */
export function quantizePoint(point: TrackPoint): TrackPoint {
  return fromFixedPointRow(toFixedPointRow(point));
}
