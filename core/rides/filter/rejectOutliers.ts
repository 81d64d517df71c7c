import {type Vector, measureChordM} from '../../geo/vector';
import {MAX_FIX_INTERVAL_SEC, MAX_DRIFT_SPEED_MPS} from '../thresholds';
import {measureSpeedMps, measureVelocity} from './legs';
import type {ScreenedFix} from './screenFix';
import type {Stage} from './stage';

const MAX_SPEED_MPS = 110;
const MAX_ACCELERATION_MPS2 = 6;
// A fix that changes the velocity by less than this is passed on without waiting for later fixes.
const MAX_STEADY_VELOCITY_CHANGE_MPS = 4;
const MAX_SPIKE_FIX_COUNT = 4;
// A spike, the fix that ends it, and one more to measure the speed afterwards.
const LOOKAHEAD_FIX_COUNT = MAX_SPIKE_FIX_COUNT + 2;
const MIN_DETOUR_M = 20;
const MIN_DETOUR_RATIO = 1.3;

/** Whether the leg is too fast to lie next to one ridden at `adjacentSpeedMps`. */
function isJump(from: ScreenedFix, to: ScreenedFix, adjacentSpeedMps: number): boolean {
  const reachableSpeedMps = adjacentSpeedMps + (MAX_ACCELERATION_MPS2 * (to.t - from.t)) / 1000;
  return measureSpeedMps(from, to) > Math.min(reachableSpeedMps, MAX_SPEED_MPS);
}

/** Whether the first fixes of a segment are followed by a jump, as after a cold start. */
function startsBeforeJump(fixes: readonly ScreenedFix[]): boolean {
  let laterSpeedMps: number | undefined;
  for (let index = fixes.length - 1; index > 0; index -= 1) {
    const [from, to] = [fixes[index - 1]!, fixes[index]!];
    if (
      measureChordM(from, to) > MIN_DETOUR_M &&
      isJump(from, to, laterSpeedMps ?? MAX_SPEED_MPS)
    ) {
      return true;
    }
    laterSpeedMps = Math.max(laterSpeedMps ?? 0, measureSpeedMps(from, to));
  }
  return false;
}

/** Counts the leading `fixes` that form a detour too long for the speed before and after it. */
function countSpikeFixes(
  last: ScreenedFix,
  lastSpeedMps: number,
  fixes: readonly ScreenedFix[],
): number {
  let detourM = measureChordM(last, fixes[0]!);
  for (let count = 1; count < fixes.length && count <= MAX_SPIKE_FIX_COUNT; count += 1) {
    const end = fixes[count]!;
    const afterEnd = fixes[count + 1];
    detourM += measureChordM(fixes[count - 1]!, end);
    const speedMps = Math.max(
      lastSpeedMps,
      measureSpeedMps(last, end),
      afterEnd ? measureSpeedMps(end, afterEnd) : 0,
    );
    const expectedM = (speedMps * (end.t - last.t)) / 1000;
    if (detourM > expectedM * MIN_DETOUR_RATIO + MIN_DETOUR_M) {
      return count;
    }
  }
  return 0;
}

/** Counts the leading `fixes` that repeat the position of `last` before the position updates. */
function countStaleFixes(last: ScreenedFix, fixes: readonly ScreenedFix[]): number {
  return Math.max(
    0,
    fixes.findIndex(fix => measureChordM(last, fix) > 0),
  );
}

/** Drops spikes, stale positions and bad first or last fixes, and bridges a lasting position jump. */
export function rejectOutliers(next: Stage<ScreenedFix>): Stage<ScreenedFix> {
  const pending: ScreenedFix[] = [];
  let last: ScreenedFix | undefined;
  let lastVelocity: Vector = {x: 0, y: 0, z: 0};
  let lastSpeedMps = 0;

  function acceptFix(fix: ScreenedFix): void {
    if (last && fix.bridgedLegM === undefined) {
      lastVelocity = measureVelocity(last, fix);
      lastSpeedMps = measureSpeedMps(last, fix);
    }
    last = fix;
    next.push(fix);
  }

  function isSteady(fix: ScreenedFix): boolean {
    return (
      last !== undefined &&
      measureChordM(lastVelocity, measureVelocity(last, fix)) < MAX_STEADY_VELOCITY_CHANGE_MPS
    );
  }

  function countOutliers(): number {
    if (!last) {
      return startsBeforeJump(pending) ? 1 : 0;
    }
    if (pending.length === 1) {
      const fix = pending[0]!;
      return measureChordM(last, fix) > MIN_DETOUR_M && isJump(last, fix, lastSpeedMps) ? 1 : 0;
    }
    const wasMoving = lastSpeedMps > MAX_DRIFT_SPEED_MPS || last.bridgedLegM !== undefined;
    const staleCount = wasMoving ? countStaleFixes(last, pending) : 0;
    return staleCount || countSpikeFixes(last, lastSpeedMps, pending);
  }

  function resolveFirstPending(): void {
    const outlierCount = countOutliers();
    if (outlierCount > 0) {
      pending.splice(0, outlierCount);
      return;
    }
    const fix = pending.shift()!;
    const [following] = pending;
    if (
      last &&
      following &&
      isJump(last, fix, Math.max(lastSpeedMps, measureSpeedMps(fix, following)))
    ) {
      const intervalSec = (fix.t - last.t) / 1000;
      fix.bridgedLegM = intervalSec > MAX_FIX_INTERVAL_SEC ? 0 : lastSpeedMps * intervalSec;
    }
    acceptFix(fix);
  }

  function drainPending(minLookaheadCount: number): void {
    while (pending.length > 0) {
      if (isSteady(pending[0]!)) {
        acceptFix(pending.shift()!);
      } else if (pending.length >= minLookaheadCount) {
        resolveFirstPending();
      } else {
        return;
      }
    }
  }

  return {
    push(fix) {
      pending.push(fix);
      drainPending(LOOKAHEAD_FIX_COUNT);
    },
    flush() {
      drainPending(1);
      next.flush();
    },
  };
}
