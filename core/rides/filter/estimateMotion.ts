import {MAX_DRIFT_SPEED_MPS, MAX_FIX_INTERVAL_SEC, MIN_MOVING_SPEED_MPS} from '../thresholds';
import type {Motion} from '../analysis';
import {measureSpeedMps} from './legs';
import {createReceiverCheck, isPlausibleReading} from './receiverSpeed';
import type {SmoothedFix} from './smoothPositions';
import {type Stage, createWindowStage} from './stage';

const WINDOW_RADIUS_MS = 6000;
const WINDOW_RADIUS_M = 12;
// The receiver's speed is instantaneous, so it says little about a longer leg.
const MAX_RECEIVER_INTERVAL_SEC = 2.5;
// Above this speed a leg is long enough for its end positions to measure it.
const MAX_RECEIVER_LEG_SPEED_MPS = 8;

/** A fix with the leg that leads to it. */
export interface Leg {
  end: SmoothedFix;
  motion: Motion;
  lengthM: number;
  /** Speed at `end`. */
  speedMps: number;
}

function isOutsideWindow(fix: SmoothedFix, other: SmoothedFix): boolean {
  return (
    Math.abs(other.t - fix.t) >= WINDOW_RADIUS_MS ||
    Math.abs(other.lineLengthM - fix.lineLengthM) >= WINDOW_RADIUS_M
  );
}

/** Walks from `index` in `direction` to the first fix outside the window, stopping at a gap. */
function findWindowEdge(
  window: readonly SmoothedFix[],
  index: number,
  direction: 1 | -1,
): SmoothedFix {
  const fix = window[index]!;
  let edge = fix;
  for (
    let edgeIndex = index + direction;
    edgeIndex >= 0 && edgeIndex < window.length;
    edgeIndex += direction
  ) {
    const candidate = window[edgeIndex]!;
    if ((candidate.t - edge.t) * direction > MAX_FIX_INTERVAL_SEC * 1000) {
      break;
    }
    edge = candidate;
    if (isOutsideWindow(fix, edge)) {
      break;
    }
  }
  return edge;
}

function derivePositionSpeedMps(window: readonly SmoothedFix[], index: number): number {
  const first = findWindowEdge(window, index, -1);
  const last = findWindowEdge(window, index, 1);
  return first === last ? 0 : ((last.lineLengthM - first.lineLengthM) * 1000) / (last.t - first.t);
}

/**
 * Whether the rider makes net progress both up to the end of the leg and on from its start. Drift
 * adds length without progress, and one-sided windows keep the edges of a halt sharp.
 */
function makesProgress(window: readonly SmoothedFix[], index: number): boolean {
  return (
    measureSpeedMps(findWindowEdge(window, index, -1), window[index]!) >= MIN_MOVING_SPEED_MPS &&
    measureSpeedMps(window[index - 1]!, findWindowEdge(window, index - 1, 1)) >=
      MIN_MOVING_SPEED_MPS
  );
}

/** Measures and classifies each leg, by the receiver's speed where plausible, else by positions. */
export function estimateMotion(next: Stage<Leg>): Stage<SmoothedFix> {
  const receiverCheck = createReceiverCheck();
  let previousReadingMps: number | undefined;

  function measureLeg(window: readonly SmoothedFix[], index: number): Leg {
    const end = window[index]!;
    const positionSpeedMps = derivePositionSpeedMps(window, index);
    if (index === 0) {
      const speedMps = positionSpeedMps > MAX_DRIFT_SPEED_MPS ? positionSpeedMps : 0;
      return {end, motion: 'start', lengthM: 0, speedMps};
    }
    const start = window[index - 1]!;
    const intervalSec = (end.t - start.t) / 1000;
    const startReadingMps = previousReadingMps;
    const endReadingMps =
      end.receiverSpeedMps !== undefined &&
      receiverCheck.checkLeg(start, end) &&
      isPlausibleReading(end.receiverSpeedMps, positionSpeedMps)
        ? end.receiverSpeedMps
        : undefined;
    previousReadingMps = endReadingMps;
    const speedMps = endReadingMps ?? positionSpeedMps;

    if (
      startReadingMps !== undefined &&
      endReadingMps !== undefined &&
      intervalSec <= MAX_RECEIVER_INTERVAL_SEC
    ) {
      const meanReadingMps = (startReadingMps + endReadingMps) / 2;
      if (meanReadingMps <= MAX_RECEIVER_LEG_SPEED_MPS) {
        const motion = meanReadingMps >= MIN_MOVING_SPEED_MPS ? 'moving' : 'standing';
        return {end, motion, lengthM: meanReadingMps * intervalSec, speedMps};
      }
    }

    const lengthM = end.lineLengthM - start.lineLengthM;
    const legSpeedMps = lengthM / intervalSec;
    if (intervalSec > MAX_FIX_INTERVAL_SEC) {
      const motion = legSpeedMps >= MIN_MOVING_SPEED_MPS ? 'gap' : 'standing';
      return {end, motion, lengthM, speedMps: legSpeedMps};
    }
    const isMoving = legSpeedMps > MAX_DRIFT_SPEED_MPS || makesProgress(window, index);
    return {end, motion: isMoving ? 'moving' : 'standing', lengthM, speedMps};
  }

  return createWindowStage({isWindowComplete: isOutsideWindow, transform: measureLeg}, next);
}
