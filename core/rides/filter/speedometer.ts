import {MAX_DRIFT_SPEED_MPS, MIN_MOVING_SPEED_MPS} from '../thresholds';
import {measureSpeedMps} from './legs';
import {isPlausibleReading} from './receiverSpeed';
import type {ScreenedFix} from './screenFix';
import type {Stage} from './stage';

const WINDOW_MS = 2000;
const MAX_FIX_AGE_MS = 6000;

export interface Speedometer extends Stage<ScreenedFix> {
  /**
   * Speed at time `t`. `isStanding` comes from the later stages, and raises the threshold above
   * drift.
   */
  getSpeedMps(t: number, isStanding: boolean): number;
}

/** Passes fixes through and gives the current speed, which cannot wait for the later stages. */
export function createSpeedometer(next: Stage<ScreenedFix>): Speedometer {
  const recentFixes: ScreenedFix[] = [];

  return {
    push(fix) {
      if (fix.bridgedLegM !== undefined) {
        recentFixes.length = 0;
      }
      recentFixes.push(fix);
      while (recentFixes.length > 2 && fix.t - recentFixes[1]!.t >= WINDOW_MS) {
        recentFixes.shift();
      }
      next.push(fix);
    },
    flush: next.flush,
    getSpeedMps(t, isStanding) {
      const newest = recentFixes.at(-1);
      if (!newest || recentFixes.length < 2 || t - newest.t > MAX_FIX_AGE_MS) {
        return 0;
      }
      const positionSpeedMps = measureSpeedMps(recentFixes[0]!, newest);
      const {receiverSpeedMps = positionSpeedMps} = newest;
      const speedMps = isPlausibleReading(receiverSpeedMps, positionSpeedMps)
        ? receiverSpeedMps
        : positionSpeedMps;
      return speedMps >= (isStanding ? MAX_DRIFT_SPEED_MPS : MIN_MOVING_SPEED_MPS) ? speedMps : 0;
    },
  };
}
