import type {TrackPoint} from '../geo/point';
import type {Ride} from '../records/rides';

export type RideTrim = Pick<Ride, 'trimStartAt' | 'trimEndAt'>;

/** Returns the points that `trim` keeps, both ends included. */
export function applyTrim(points: readonly TrackPoint[], trim: RideTrim): TrackPoint[] {
  const startT = trim.trimStartAt ? Date.parse(trim.trimStartAt) : -Infinity;
  const endT = trim.trimEndAt ? Date.parse(trim.trimEndAt) : Infinity;
  return points.filter(({t}) => t >= startT && t <= endT);
}
