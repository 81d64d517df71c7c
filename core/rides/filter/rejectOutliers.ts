import {type Vector, measureChordM} from '../../geo/vector';
import {MAX_FIX_INTERVAL_SEC} from '../thresholds';
import {measureSpeedMps, measureVelocity} from './legs';
import type {ScreenedFix} from './screenFix';
import type {Stage} from './stage';

const MAX_SPEED_MPS = 110;
const MAX_ACCELERATION_MPS2 = 6;
// A fix that changes the velocity by less than this is passed on without waiting for later fixes.
const MAX_STEADY_VELOCITY_CHANGE_MPS = 4;
// Hard braking or cornering puts a fix at most this far from where it was heading.
const MAX_MANOEUVRE_M = 12;
const MAX_INSTANT_HALT_SPEED_MPS = 6;
const MAX_SPIKE_FIX_COUNT = 4;
const MAX_SPIKE_MS = 4000;
// The rest of a spike, the fix that ends it, and one more to measure the speed afterwards.
const MAX_LOOKAHEAD_FIX_COUNT = MAX_SPIKE_FIX_COUNT + 1;
const MIN_DETOUR_M = 20;
const SPEED_MARGIN_RATIO = 1.1;
const SPEED_MARGIN_MPS = 4;
const MIN_STALE_INTERVAL_RATIO = 3;
const STALE_SPEED_MARGIN_MPS = 10;

/** Whether the leg is too long to lie next to one ridden at `adjacentSpeedMps`. */
function isJump(from: ScreenedFix, to: ScreenedFix, adjacentSpeedMps: number): boolean {
  const intervalSec = (to.t - from.t) / 1000;
  const marginM = Math.max(MIN_DETOUR_M, (MAX_ACCELERATION_MPS2 * intervalSec ** 2) / 2);
  return (
    measureChordM(from, to) >
    Math.min(adjacentSpeedMps * intervalSec + marginM, MAX_SPEED_MPS * intervalSec)
  );
}

/** Whether the first fixes of a segment are followed by a jump, as after a cold start. */
function startsBeforeJump(fixes: readonly ScreenedFix[]): boolean {
  let laterSpeedMps: number | undefined;
  for (let index = fixes.length - 1; index > 0; index -= 1) {
    const [from, to] = [fixes[index - 1]!, fixes[index]!];
    if (isJump(from, to, laterSpeedMps ?? MAX_SPEED_MPS)) {
      return true;
    }
    laterSpeedMps = Math.max(laterSpeedMps ?? 0, measureSpeedMps(from, to));
  }
  return false;
}

/**
 * Whether the first fix is a stored position: long before the others, and too far for their speed.
 */
function startsWithStaleFix([first, second, third]: readonly ScreenedFix[]): boolean {
  if (!first || !second || !third) {
    return false;
  }
  return (
    second.t - first.t > MIN_STALE_INTERVAL_RATIO * (third.t - second.t) &&
    measureSpeedMps(first, second) > measureSpeedMps(second, third) + STALE_SPEED_MARGIN_MPS
  );
}

/** Counts the leading `fixes` that form a detour too long for the speed before and after it. */
function countSpikeFixes(
  last: ScreenedFix,
  lastSpeedMps: number,
  fixes: readonly ScreenedFix[],
): number {
  let detourM = measureChordM(last, fixes[0]!);
  for (let count = 1; count < fixes.length && count <= MAX_SPIKE_FIX_COUNT; count += 1) {
    if (fixes[count - 1]!.t - fixes[0]!.t > MAX_SPIKE_MS) {
      break;
    }
    const end = fixes[count]!;
    const afterEnd = fixes[count + 1];
    detourM += measureChordM(fixes[count - 1]!, end);
    const speedMps = Math.max(
      lastSpeedMps,
      measureSpeedMps(last, end),
      afterEnd ? measureSpeedMps(end, afterEnd) : 0,
    );
    const reachableM =
      ((speedMps * SPEED_MARGIN_RATIO + SPEED_MARGIN_MPS) * (end.t - last.t)) / 1000;
    if (detourM > reachableM + MIN_DETOUR_M) {
      return count;
    }
  }
  return 0;
}

/** Counts the leading `fixes` that repeat a position while the rider is moving on. */
function countRepeatedFixes(
  last: ScreenedFix,
  lastSpeedMps: number,
  fixes: readonly ScreenedFix[],
): number {
  const [first, second] = [fixes[0]!, fixes[1]!];
  if (measureChordM(last, first) > 0) {
    // Some exporters fill missing seconds with the position that follows them.
    const isEarly =
      measureChordM(first, second) === 0 && measureSpeedMps(last, first) > lastSpeedMps;
    return isEarly ? 1 : 0;
  }
  const repeatCount = fixes.findIndex(fix => measureChordM(last, fix) > 0);
  if (repeatCount < 0) {
    return 0;
  }
  // A long run is a halt, unless a jump follows it, as at the end of a tunnel.
  const isHalt =
    repeatCount > MAX_LOOKAHEAD_FIX_COUNT &&
    !isJump(fixes[repeatCount - 1]!, fixes[repeatCount]!, lastSpeedMps);
  return isHalt ? 0 : repeatCount;
}

/**
 * Drops spikes, repeated positions and bad first or last fixes, and bridges a lasting position
 * jump.
 */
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

  /** How many later fixes it takes to judge `fix`. */
  function countLookaheadFixes(fix: ScreenedFix): number {
    if (!last) {
      return MAX_LOOKAHEAD_FIX_COUNT;
    }
    const velocityChangeMps = measureChordM(lastVelocity, measureVelocity(last, fix));
    if (velocityChangeMps < MAX_STEADY_VELOCITY_CHANGE_MPS) {
      return 0;
    }
    const isRepeat = measureChordM(last, fix) === 0;
    // No rider halts from this speed in one second, so only the next new position can explain it.
    if (
      isRepeat &&
      lastSpeedMps > MAX_INSTANT_HALT_SPEED_MPS &&
      measureChordM(last, pending.at(-1)!) === 0
    ) {
      return Infinity;
    }
    const deviationM = (velocityChangeMps * (fix.t - last.t)) / 1000;
    return deviationM < MAX_MANOEUVRE_M && !isRepeat ? 1 : MAX_LOOKAHEAD_FIX_COUNT;
  }

  function countOutliers(): number {
    if (!last) {
      return startsBeforeJump(pending) || startsWithStaleFix(pending) ? 1 : 0;
    }
    if (pending.length === 1) {
      return isJump(last, pending[0]!, lastSpeedMps) ? 1 : 0;
    }
    return (
      countRepeatedFixes(last, lastSpeedMps, pending) ||
      countSpikeFixes(last, lastSpeedMps, pending)
    );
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

  function drainPending(isSegmentOver: boolean): void {
    while (pending.length > 0) {
      const lookaheadCount = countLookaheadFixes(pending[0]!);
      if (lookaheadCount === 0) {
        acceptFix(pending.shift()!);
      } else if (pending.length > lookaheadCount || isSegmentOver) {
        resolveFirstPending();
      } else {
        return;
      }
    }
  }

  return {
    push(fix) {
      pending.push(fix);
      drainPending(false);
    },
    flush() {
      drainPending(true);
      next.flush();
    },
  };
}
