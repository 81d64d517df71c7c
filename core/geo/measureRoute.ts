import {createAscentCounter} from './ascent';
import {measureDistanceM} from './distance';
import type {GeoPoint, RoutePoint} from './point';
import {estimateDistanceM} from './projection';

const LOOP_RADIUS_M = 50;
const ASCENT_DEAD_BAND_M = 3;
const MAX_PLANAR_LEG_M = 1000;

export interface RouteMeasures {
  distanceM: number;
  /** Undefined when no point has an elevation. */
  ascentM: number | undefined;
  isLoop: boolean;
}

/** A loop ends within 50 m of its start and has been further than that from it. */
export function isLoop(points: readonly GeoPoint[]): boolean {
  const start = points[0];
  const end = points.at(-1);
  if (!start || !end || measureDistanceM(start, end) > LOOP_RADIUS_M) {
    return false;
  }
  return points.some(point => measureDistanceM(start, point) > LOOP_RADIUS_M);
}

/** Length of a leg of any size. Short legs are planar, which is faster and does not round. */
export function measureLegM(from: GeoPoint, to: GeoPoint): number {
  const estimateM = estimateDistanceM(from, to);
  return estimateM <= MAX_PLANAR_LEG_M ? estimateM : measureDistanceM(from, to);
}

/** Returns whole metres, as a Route record stores them. */
export function measureRoute(points: readonly RoutePoint[]): RouteMeasures {
  const ascent = createAscentCounter();
  let distanceM = 0;
  let previous: RoutePoint | undefined;
  for (const point of points) {
    if (previous) {
      distanceM += measureLegM(previous, point);
    }
    if (point.ele !== undefined) {
      ascent.addElevation(point.ele, ASCENT_DEAD_BAND_M);
    }
    previous = point;
  }
  const ascentM = ascent.getAscentM();
  return {
    distanceM: Math.round(distanceM),
    ascentM: ascentM === undefined ? undefined : Math.round(ascentM),
    isLoop: isLoop(points),
  };
}
