import {isPlausibleElevation} from '../../geo/elevation';
import type {Fix} from '../../geo/point';
import {type Vector, toVector} from '../../geo/vector';
import {MAX_ACCURACY_M} from '../thresholds';

// Thins 5 to 25 Hz loggers to about 1 Hz, which bounds the number of fixes in any time window.
const MIN_FIX_INTERVAL_MS = 750;

export interface ScreenedFix extends Vector {
  t: number;
  ele: number | undefined;
  receiverSpeedMps: number | undefined;
  /** Set when the position jumped: the distance to count instead of that from the previous fix. */
  bridgedLegM: number | undefined;
}

/** Returns undefined for a fix that is inaccurate, malformed, or not later than `previousT`. */
export function screenFix(fix: Fix, previousT: number): ScreenedFix | undefined {
  const {t, ele, speedMps = 0, accuracyM = 0} = fix;
  if (
    accuracyM > MAX_ACCURACY_M ||
    t - previousT < MIN_FIX_INTERVAL_MS ||
    !Number.isFinite(t + fix.lat + fix.lon)
  ) {
    return undefined;
  }
  const {x, y, z} = toVector(fix);
  return {
    x,
    y,
    z,
    t,
    ele: isPlausibleElevation(ele) ? ele : undefined,
    // Android reports 0 and iOS reports -1 when the speed is unknown.
    receiverSpeedMps: speedMps > 0 ? speedMps : undefined,
    bridgedLegM: undefined,
  };
}
