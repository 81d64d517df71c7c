import {interpolatePoint} from '../geo/distance';
import {measureLegM} from '../geo/measureRoute';
import type {GeoPoint, RoutePoint} from '../geo/point';
import {clamp} from '../math/clamp';

export interface MeasuredPoint extends RoutePoint {
  /** Distance along the line from its first point. */
  alongM: number;
}

export type MeasuredLine = readonly MeasuredPoint[];

export function measureLine(points: readonly RoutePoint[]): MeasuredLine {
  let alongM = 0;
  return points.map((point, index) => {
    alongM += measureLegM(points[index - 1] ?? point, point);
    return {lat: point.lat, lon: point.lon, ele: point.ele, alongM};
  });
}

export function getLengthM(line: MeasuredLine): number {
  return line.at(-1)?.alongM ?? 0;
}

/** Returns the index of the first point of the leg that contains `alongM`, clamped to the line. */
export function findLegIndex(line: MeasuredLine, alongM: number): number {
  let low = 0;
  let high = line.length - 2;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (line[middle]!.alongM <= alongM) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  return low;
}

/** `line` needs two points or more. `alongM` is clamped to it. */
export function findPointAt(line: MeasuredLine, alongM: number): GeoPoint {
  const index = findLegIndex(line, alongM);
  const from = line[index]!;
  const to = line[index + 1]!;
  const fraction = (alongM - from.alongM) / (to.alongM - from.alongM || 1);
  return interpolatePoint(from, to, clamp(fraction, 0, 1));
}

/** Divides `line` into `count` equal parts and returns the distance to the middle of each. */
export function listMidpointDistances(line: MeasuredLine, count: number): number[] {
  const partLengthM = getLengthM(line) / count;
  return Array.from({length: count}, (_, index) => (index + 0.5) * partLengthM);
}
