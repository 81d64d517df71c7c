export interface RunningMean {
  /** Returns the mean with `value` included. */
  addValue(value: number): number;
}

/** The plain mean of the first `memoryLength` values, and an exponential mean from then on. */
export function createRunningMean(memoryLength: number): RunningMean {
  let count = 0;
  let mean = 0;
  return {
    addValue(value) {
      if (count < memoryLength) {
        count += 1;
      }
      mean += (value - mean) / count;
      return mean;
    },
  };
}
