import type {RideSample} from '@roostline/core/rides/analysis';

export type AxisField = 'totalSec' | 'distanceM';

/**
 * Inserts samples so that none is further than `maxStep` from the next along `field`. A sample's speed holds for
 * the whole interval before it, so a chart must draw a signal gap or an automatic pause flat, not as a slope.
 */
export function fillLongIntervals(
  samples: readonly RideSample[],
  field: AxisField,
  maxStep: number,
): RideSample[] {
  const filled: RideSample[] = [];
  samples.forEach((sample, index) => {
    const previous = samples[index - 1] ?? sample;
    const interval = sample[field] - previous[field];
    for (let offset = maxStep; offset < interval; offset += maxStep) {
      const ele =
        previous.ele === undefined || sample.ele === undefined
          ? undefined
          : previous.ele + ((sample.ele - previous.ele) * offset) / interval;
      filled.push({...sample, ele, [field]: previous[field] + offset});
    }
    filled.push(sample);
  });
  return filled;
}
