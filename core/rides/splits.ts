import type {RideSample} from './analysis';
import {toRoundedKph} from './rideLog';
import {interpolateSample} from './samples';

// A shorter remainder has no meaningful pace, so it joins the last full split.
const MIN_SPLIT_M = 20;

export interface Split {
  startT: number;
  endT: number;
  /** Length of this split. Only the last one differs from the split length. */
  distanceM: number;
  movingSec: number;
  avgKph: number;
  ascentM: number;
}

/** Divides a ride every `splitLengthM`. The splits add up to the ride's totals. */
export function computeSplits(samples: readonly RideSample[], splitLengthM: number): Split[] {
  const last = samples.at(-1);
  if (!last || last.distanceM < MIN_SPLIT_M) {
    return [];
  }
  const splitCount = Math.floor((last.distanceM - MIN_SPLIT_M) / splitLengthM) + 1;
  const starts = Array.from({length: splitCount}, (_, index) =>
    interpolateSample(samples, 'distanceM', index * splitLengthM),
  );
  return starts.map((start, index) => {
    const end = starts[index + 1] ?? last;
    return {
      startT: start.t,
      endT: end.t,
      distanceM: Math.round(end.distanceM) - Math.round(start.distanceM),
      movingSec: Math.round(end.movingSec) - Math.round(start.movingSec),
      avgKph: toRoundedKph((end.distanceM - start.distanceM) / (end.movingSec - start.movingSec)),
      ascentM: Math.round(end.ascentM) - Math.round(start.ascentM),
    };
  });
}
