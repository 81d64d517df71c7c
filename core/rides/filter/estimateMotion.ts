import {measureChordM} from '../../geo/vector';
import {MAX_DRIFT_SPEED_MPS, MAX_FIX_INTERVAL_SEC, MIN_MOVING_SPEED_MPS} from '../thresholds';
import type {Motion} from '../analysis';
import {measureSpeedMps} from './legs';
import {createReceiverCheck, isPlausibleReading} from './receiverSpeed';
import type {SmoothedFix} from './smoothPositions';
import {type Stage, createWindowStage} from './stage';

const WINDOW_RADIUS_MS = 6000;
const WINDOW_RADIUS_M = 12;
const MIN_SPARSE_INTERVAL_MS = 2000;
const MAX_SIDE_DIFFERENCE_MPS = 1.5;
// The receiver's speed is instantaneous, so it says little about a longer leg.
const MAX_RECEIVER_INTERVAL_SEC = 5.5;
// A small bias is less than the noise of a derived speed, but would add up in the distance.
const MAX_RECEIVER_SPEED_ERROR_RATIO = 0.2;
const MAX_RECEIVER_DISTANCE_ERROR_RATIO = 0.02;
// On a shorter leg, the change of heading is mostly noise.
const MIN_CURVED_LEG_M = 10;
// A longer leg can span a whole corner, or both riding and standing.
const MAX_DENSE_INTERVAL_SEC = 2.5;
// Below walking pace, and above what drift sustains.
const MIN_EDGE_PROGRESS_MPS = 0.9;
const MIN_EDGE_LEG_SPEED_MPS = 0.55;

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

function measureLineSpeedMps(from: SmoothedFix, to: SmoothedFix): number {
  return ((to.lineLengthM - from.lineLengthM) * 1000) / (to.t - from.t);
}

function derivePositionSpeedMps(window: readonly SmoothedFix[], index: number): number {
  const fix = window[index]!;
  const first = findWindowEdge(window, index, -1);
  // One sparse leg already spans a whole window; a second would only flatten the peaks.
  const isSparse =
    first === window[index - 1] &&
    fix.t - first.t >= MIN_SPARSE_INTERVAL_MS &&
    fix.lineLengthM - first.lineLengthM >= 2 * WINDOW_RADIUS_M;
  const last = isSparse ? fix : findWindowEdge(window, index, 1);
  if (first === fix || last === fix) {
    return first === last ? 0 : measureLineSpeedMps(first, last);
  }
  // A sideways step of the position speeds up one side only, by more than any bike accelerates.
  const slowerSideMps = Math.min(measureLineSpeedMps(first, fix), measureLineSpeedMps(fix, last));
  return Math.min(measureLineSpeedMps(first, last), slowerSideMps + MAX_SIDE_DIFFERENCE_MPS);
}

/**
 * Whether the rider makes net progress both up to the end of the leg and on from its start. Drift
 * adds length without progress, and one-sided windows keep the edges of a halt sharp.
 */
function makesProgress(window: readonly SmoothedFix[], index: number): boolean {
  const [start, end] = [window[index - 1]!, window[index]!];
  const earlierMps = measureSpeedMps(findWindowEdge(window, index, -1), end);
  const laterMps = measureSpeedMps(start, findWindowEdge(window, index - 1, 1));
  // The last steps before a halt and the first after it make progress on one side only.
  return (
    Math.min(earlierMps, laterMps) >= MIN_MOVING_SPEED_MPS ||
    (Math.max(earlierMps, laterMps) >= MIN_EDGE_PROGRESS_MPS &&
      measureSpeedMps(start, end) >= MIN_EDGE_LEG_SPEED_MPS)
  );
}

function changesPosition(window: readonly SmoothedFix[], index: number): boolean {
  const legSpeedMps = measureLineSpeedMps(window[index - 1]!, window[index]!);
  return legSpeedMps > MAX_DRIFT_SPEED_MPS || makesProgress(window, index);
}

/**
 * Restores what the straight leg cuts off a bend, from the further loss of skipping the fix at its
 * start. On a smooth bend that quadruples the loss; sparse legs span whole corners, and triple it.
 */
function estimateArcM(window: readonly SmoothedFix[], index: number, chordM: number): number {
  if (index < 2 || chordM < MIN_CURVED_LEG_M) {
    return chordM;
  }
  const first = window[index - 2]!;
  const last = window[index]!;
  const lossRatio = 1 - measureChordM(first, last) / (last.lineLengthM - first.lineLengthM);
  const lossGrowth = last.t - window[index - 1]!.t > MAX_DENSE_INTERVAL_SEC * 1000 ? 3 : 4;
  return chordM * (1 + Math.max(0, lossRatio) / (lossGrowth - 1));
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
    const receiverErrorRatio = receiverCheck.checkLeg(start, end);
    const readingMps =
      receiverErrorRatio <= MAX_RECEIVER_SPEED_ERROR_RATIO ? end.receiverSpeedMps : undefined;
    const endReadingMps =
      readingMps !== undefined && isPlausibleReading(readingMps, positionSpeedMps)
        ? readingMps
        : undefined;
    previousReadingMps = endReadingMps;
    // A spike in either source makes it read high.
    const speedMps = endReadingMps ?? Math.min(readingMps ?? Infinity, positionSpeedMps);

    // Sparse positions cut corners, which widens their disagreement with a correct receiver.
    const maxErrorRatio = MAX_RECEIVER_DISTANCE_ERROR_RATIO * Math.max(1, intervalSec / 2);
    if (
      startReadingMps !== undefined &&
      endReadingMps !== undefined &&
      intervalSec <= MAX_RECEIVER_INTERVAL_SEC &&
      receiverErrorRatio <= maxErrorRatio
    ) {
      const meanReadingMps = (startReadingMps + endReadingMps) / 2;
      const isMoving =
        meanReadingMps >= MIN_MOVING_SPEED_MPS &&
        (intervalSec <= MAX_DENSE_INTERVAL_SEC || changesPosition(window, index));
      return {
        end,
        motion: isMoving ? 'moving' : 'standing',
        lengthM: meanReadingMps * intervalSec,
        speedMps,
      };
    }

    const lengthM = end.lineLengthM - start.lineLengthM;
    const legSpeedMps = lengthM / intervalSec;
    if (intervalSec > MAX_FIX_INTERVAL_SEC) {
      const motion = legSpeedMps >= MIN_MOVING_SPEED_MPS ? 'gap' : 'standing';
      return {end, motion, lengthM, speedMps: legSpeedMps};
    }
    return {
      end,
      motion: changesPosition(window, index) ? 'moving' : 'standing',
      lengthM: estimateArcM(window, index, lengthM),
      speedMps,
    };
  }

  return createWindowStage({isWindowComplete: isOutsideWindow, transform: measureLeg}, next);
}
