import {type Vector, computeDotProduct, divideDifference, measureChordM} from '../../geo/vector';
import {createRunningMean} from '../runningMean';
import {measureVelocity} from './legs';
import type {ScreenedFix} from './screenFix';
import {type Stage, createWindowStage} from './stage';

const MAX_RADIUS_MS = 7000;
const MIN_RADIUS_M = 5;
const RADIUS_PER_JITTER = 15;
const JITTER_FIX_COUNT = 30;
// Over longer intervals, real corners alternate as jitter does.
const MAX_JITTER_INTERVAL_MS = 1500;

export interface SmoothedFix extends Vector {
  t: number;
  ele: number | undefined;
  /** As reported, for the estimate of elevation noise. */
  rawEle: number | undefined;
  receiverSpeedMps: number | undefined;
  /** Length of the smoothed line from the start of the segment, drift included. */
  lineLengthM: number;
}

interface JitterMeter {
  addFix(fix: ScreenedFix): void;
  getJitterM(): number;
}

/**
 * Estimates the standard deviation of uncorrelated position noise. Such noise gives successive
 * velocity changes a covariance of -8σ², while real cornering and braking give a positive one.
 */
function createJitterMeter(): JitterMeter {
  const covariance = createRunningMean(JITTER_FIX_COUNT);
  let jitterM = 0;
  let previous: ScreenedFix | undefined;
  let previousVelocity: Vector | undefined;
  let previousChange: Vector | undefined;

  return {
    addFix(fix) {
      const velocity =
        previous && fix.t - previous.t <= MAX_JITTER_INTERVAL_MS && fix.bridgedLegM === undefined
          ? measureVelocity(previous, fix)
          : undefined;
      const change =
        velocity && previousVelocity && divideDifference(previousVelocity, velocity, 1);
      if (change && previousChange) {
        jitterM = Math.sqrt(
          Math.max(0, -covariance.addValue(computeDotProduct(change, previousChange)) / 8),
        );
      }
      previous = fix;
      previousVelocity = velocity;
      previousChange = change;
    },
    getJitterM: () => jitterM,
  };
}

/** Weighted mean over pairs of neighbours. Pairs keep the mean centred where the speed changes. */
function averageNeighbours(
  window: readonly ScreenedFix[],
  index: number,
  radiusM: number,
): SmoothedFix {
  const fix = window[index]!;
  let {x, y, z} = fix;
  let weightSum = 1;
  let ele = fix.ele ?? 0;
  let eleWeightSum = 1;
  for (let offset = 1; offset <= index && index + offset < window.length; offset += 1) {
    const before = window[index - offset]!;
    const after = window[index + offset]!;
    const weight =
      1 -
      Math.max(
        (fix.t - before.t) / MAX_RADIUS_MS,
        (after.t - fix.t) / MAX_RADIUS_MS,
        measureChordM(before, fix) / radiusM,
        measureChordM(fix, after) / radiusM,
      );
    if (weight <= 0) {
      break;
    }
    x += (before.x + after.x) * weight;
    y += (before.y + after.y) * weight;
    z += (before.z + after.z) * weight;
    weightSum += 2 * weight;
    if (before.ele !== undefined && after.ele !== undefined) {
      ele += (before.ele + after.ele) * weight;
      eleWeightSum += 2 * weight;
    }
  }
  return {
    x: x / weightSum,
    y: y / weightSum,
    z: z / weightSum,
    t: fix.t,
    ele: fix.ele === undefined ? undefined : ele / eleWeightSum,
    rawEle: fix.ele,
    receiverSpeedMps: fix.receiverSpeedMps,
    lineLengthM: 0,
  };
}

/**
 * Averages each position with those a few metres and seconds from it. The radius in metres spans
 * many fixes at a crawl, where noise adds length, and none at speed, where averaging cuts corners.
 */
export function smoothPositions(next: Stage<SmoothedFix>): Stage<ScreenedFix> {
  const jitterMeter = createJitterMeter();
  let radiusM = MIN_RADIUS_M;
  let previous: SmoothedFix | undefined;

  const windowStage = createWindowStage<ScreenedFix, SmoothedFix>(
    {
      isWindowComplete: (fix, newest) =>
        newest.t - fix.t >= MAX_RADIUS_MS || measureChordM(fix, newest) >= radiusM,
      transform(window, index) {
        const smoothed = averageNeighbours(window, index, radiusM);
        if (previous) {
          smoothed.lineLengthM =
            previous.lineLengthM +
            Math.min(measureChordM(previous, smoothed), window[index]!.bridgedLegM ?? Infinity);
        }
        previous = smoothed;
        return smoothed;
      },
    },
    next,
  );

  return {
    push(fix) {
      jitterMeter.addFix(fix);
      radiusM = MIN_RADIUS_M + RADIUS_PER_JITTER * jitterMeter.getJitterM();
      windowStage.push(fix);
    },
    flush: windowStage.flush,
  };
}
