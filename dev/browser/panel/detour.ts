import {movePoint} from '@roostline/core/geo/distance';
import type {GeoPoint} from '@roostline/core/geo/point';
import {estimateDistanceM} from '@roostline/core/geo/projection';

// Twice the distance at which the app reports being off route.
const MAX_DETOUR_M = 150;
const STEP_M = 4;
const STEERING_STEP_DEG = 3;
const COMPASS_BEARINGS_DEG = [0, 45, 90, 135, 180, 225, 270, 315];

/** The offset of the reported position from the played one. */
export interface Detour {
  distanceM: number;
  bearingDeg: number;
}

export const NO_DETOUR: Detour = {distanceM: 0, bearingDeg: 0};

/**
 * Moves one step further out, steering away from `line`, since a fixed bearing would cross it after
 * a bend.
 */
export function extendDetour(
  detour: Detour,
  position: GeoPoint,
  line: readonly GeoPoint[],
): Detour {
  const bearingsDeg =
    detour.distanceM === 0
      ? COMPASS_BEARINGS_DEG
      : [0, -STEERING_STEP_DEG, STEERING_STEP_DEG].map(turnDeg => detour.bearingDeg + turnDeg);
  const clearancesM = bearingsDeg.map(bearingDeg => {
    const target = movePoint(position, MAX_DETOUR_M, bearingDeg);
    return line.reduce((minM, point) => Math.min(minM, estimateDistanceM(target, point)), Infinity);
  });
  return {
    distanceM: Math.min(MAX_DETOUR_M, detour.distanceM + STEP_M),
    bearingDeg: bearingsDeg[clearancesM.indexOf(Math.max(...clearancesM))]!,
  };
}

export function shortenDetour(detour: Detour): Detour {
  return {...detour, distanceM: Math.max(0, detour.distanceM - STEP_M)};
}
