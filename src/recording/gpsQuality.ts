import type {Fix} from '@roostline/core/geo/point';
import {MAX_ACCURACY_M} from '@roostline/core/rides/thresholds';

const GOOD_ACCURACY_M = 12;
const SIGNAL_TIMEOUT_MS = 10_000;

/** `poor` fixes are too inaccurate to record. */
export type GpsQuality = 'searching' | 'lost' | 'poor' | 'fair' | 'good';

export function isAccurateFix(fix: Fix): boolean {
  return (fix.accuracyM ?? 0) <= MAX_ACCURACY_M;
}

/** The receiver reports no loss of signal, so it is inferred from the age of the last fix. */
export function rateGpsQuality(lastFix: Fix | undefined, fixAgeMs: number): GpsQuality {
  if (!lastFix) {
    return 'searching';
  }
  if (fixAgeMs > SIGNAL_TIMEOUT_MS) {
    return 'lost';
  }
  if (!isAccurateFix(lastFix)) {
    return 'poor';
  }
  return (lastFix.accuracyM ?? 0) <= GOOD_ACCURACY_M ? 'good' : 'fair';
}
