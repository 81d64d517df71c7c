import {interpolatePoint} from '../../geo/distance';
import type {GeoPoint} from '../../geo/point';
import {estimateDistanceM} from '../../geo/projection';
import type {Steps} from '../../steps/steps';
import type {RideSample, Stop} from '../analysis';

const MIN_STOP_MS = 60_000;
const STOP_RADIUS_M = 25;
const SAMPLES_PER_STEP = 5000;

interface Standstill {
  start: RideSample;
  /** Mean position, weighted by time. */
  center: GeoPoint;
  durationMs: number;
}

/** Finds each standstill of at least 60 s within 25 m of its centre. */
export function* findStops(samples: readonly RideSample[]): Steps<Stop[]> {
  const standstills: Standstill[] = [];
  let current: Standstill | undefined;
  for (let index = 1; index < samples.length; index += 1) {
    if (index % SAMPLES_PER_STEP === 0) {
      yield index / samples.length;
    }
    const to = samples[index]!;
    if (to.motion !== 'standing') {
      current = undefined;
      continue;
    }
    // The time up to a sample is spent at the previous one, which matters across a gap.
    const from = samples[index - 1]!;
    if (!current || estimateDistanceM(current.center, from) > STOP_RADIUS_M) {
      current = {start: from, center: from, durationMs: 0};
      standstills.push(current);
    }
    const intervalMs = to.t - from.t;
    current.durationMs += intervalMs;
    current.center = interpolatePoint(current.center, from, intervalMs / current.durationMs);
  }
  return standstills
    .filter(({durationMs}) => durationMs >= MIN_STOP_MS)
    .map(({start, center, durationMs}) => ({
      ...center,
      t: start.t,
      durationSec: Math.round(durationMs / 1000),
      distanceM: Math.round(start.distanceM),
    }));
}
