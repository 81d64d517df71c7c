import {createAscentCounter} from '../geo/ascent';
import {clamp} from '../math/clamp';
import type {Leg} from './filter/estimateMotion';
import {createRunningMean} from './runningMean';
import {MAX_FIX_INTERVAL_SEC} from './thresholds';

const NOISE_FIX_COUNT = 120;
const MAX_NOISE_INTERVAL_SEC = 3;
const MAX_NOISE_LEG_M = 20;
// Past this interval, the change that drift causes between two fixes grows little.
const MAX_NOISE_GROWTH_SEC = 4;
const MIN_DEAD_BAND_M = 2;
const MAX_DEAD_BAND_M = 10;
const DEAD_BAND_PER_NOISE = 6;
const SMOOTHING_LENGTH_PER_NOISE = 30;
const MAX_SMOOTHING_LENGTH_M = 60;
// A change that exceeds the leg's length by this much is the altimeter settling, not a slope.
const MAX_ELEVATION_STEP_M = 20;

export interface ClimbMeter {
  addLeg(leg: Leg, intervalSec: number): void;
  /** Undefined until a fix has an elevation. */
  getAscentM(): number | undefined;
  /** Net height gained while moving, which leaves out the drift during halts. */
  getHeightM(): number;
}

/** Whether a leg is too brief or too short for the terrain to change its gradient much. */
function showsNoise(intervalSec: number, lengthM: number): boolean {
  return (
    intervalSec <= MAX_NOISE_INTERVAL_SEC ||
    (intervalSec <= MAX_FIX_INTERVAL_SEC && lengthM <= MAX_NOISE_LEG_M)
  );
}

/** Sums ascent while moving, with smoothing and a dead band that follow the altimeter's noise. */
export function createClimbMeter(): ClimbMeter {
  const counter = createAscentCounter();
  const meanRiseChange = createRunningMean(NOISE_FIX_COUNT);
  let noiseM = 0;
  let previousEle: number | undefined;
  let previousRiseM: number | undefined;
  let movedM = 0;
  let heightM = 0;
  let smoothedHeightM = 0;

  return {
    addLeg({end: {rawEle}, motion, lengthM}, intervalSec) {
      if (motion === 'start') {
        previousEle = undefined;
      } else if (motion !== 'standing') {
        movedM += lengthM;
      }
      if (rawEle === undefined) {
        return;
      }
      const riseM = rawEle - (previousEle ?? rawEle);
      if (Math.abs(riseM) <= movedM + MAX_ELEVATION_STEP_M) {
        if (previousRiseM !== undefined && showsNoise(intervalSec, movedM)) {
          noiseM = meanRiseChange.addValue(
            Math.abs(riseM - previousRiseM) / clamp(intervalSec, 1, MAX_NOISE_GROWTH_SEC),
          );
        }
        previousRiseM = riseM;
        if (movedM > 0) {
          const smoothingLengthM = Math.min(
            noiseM * SMOOTHING_LENGTH_PER_NOISE,
            MAX_SMOOTHING_LENGTH_M,
          );
          heightM += riseM;
          smoothedHeightM += ((heightM - smoothedHeightM) * movedM) / (movedM + smoothingLengthM);
        }
      }
      const deadBandM = Math.min(
        Math.max(noiseM * DEAD_BAND_PER_NOISE, MIN_DEAD_BAND_M),
        MAX_DEAD_BAND_M,
      );
      counter.addElevation(smoothedHeightM, deadBandM);
      previousEle = rawEle;
      movedM = 0;
    },
    getAscentM: counter.getAscentM,
    getHeightM: () => heightM,
  };
}
