import {interpolatePoint} from '../geo/distance';
import type {Gap, RideSample} from './analysis';
import {findSortedIndex} from './findSortedIndex';

/** The fields of a sample that never decrease along a ride. */
export type SampleAxis = 't' | 'distanceM' | 'totalSec';

/** Index of the first sample at or past `value`, or of the last sample if there is none. */
export function findSampleIndex(
  samples: readonly RideSample[],
  axis: SampleAxis,
  value: number,
): number {
  return findSortedIndex(samples, axis, value);
}

/**
 * Position, time and running totals at `value`, clamped to the ride. `samples` must not be empty.
 */
export function interpolateSample(
  samples: readonly RideSample[],
  axis: SampleAxis,
  value: number,
): RideSample {
  const index = findSampleIndex(samples, axis, value);
  const from = samples[index - 1];
  const to = samples[index]!;
  if (!from || value >= to[axis] || to.motion === 'start') {
    return to;
  }
  const fraction = (value - from[axis]) / (to[axis] - from[axis]);
  const interpolateField = (field: SampleAxis | 'movingSec' | 'ascentM'): number =>
    from[field] + (to[field] - from[field]) * fraction;
  return {
    ...to,
    ...interpolatePoint(from, to, fraction),
    t: Math.round(interpolateField('t')),
    distanceM: interpolateField('distanceM'),
    movingSec: interpolateField('movingSec'),
    totalSec: interpolateField('totalSec'),
    ascentM: interpolateField('ascentM'),
  };
}

/** The solid lines of a track: a pause or a gap ends one and begins the next. */
export function splitIntoLines(samples: readonly RideSample[]): RideSample[][] {
  const lines: RideSample[][] = [];
  let line: RideSample[] | undefined;
  for (const sample of samples) {
    if (!line || sample.motion === 'start' || sample.motion === 'gap') {
      line = [sample];
      lines.push(line);
    } else if (sample.motion === 'moving') {
      line.push(sample);
    }
  }
  return lines;
}

export function findGaps(samples: readonly RideSample[]): Gap[] {
  const gaps: Gap[] = [];
  samples.forEach((to, index) => {
    if (to.motion === 'gap') {
      gaps.push({from: samples[index - 1]!, to});
    }
  });
  return gaps;
}
