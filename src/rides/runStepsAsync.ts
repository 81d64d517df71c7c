import type {Steps} from '@roostline/core/steps/steps';

/** Short enough for a touch to feel immediate, long enough to keep the cost of suspending small. */
const TIME_SLICE_MS = 40;

export interface StepOptions {
  /** Receives the progress, from 0 to 1, before each suspension. Short work reports none. */
  onProgress?: (fraction: number) => void;
  /** Aborting rejects the promise at the next suspension. */
  signal?: AbortSignal;
}

/**
 * Runs `steps` in time slices, so that the screen keeps responding. It suspends with a timer, and
 * timers can stop in the background.
 */
export async function runStepsAsync<Result>(
  steps: Steps<Result>,
  {onProgress, signal}: StepOptions = {},
): Promise<Result> {
  let sliceEnd = Date.now() + TIME_SLICE_MS;
  while (!signal?.aborted) {
    const step = steps.next();
    if (step.done) {
      return step.value;
    }
    if (Date.now() >= sliceEnd) {
      onProgress?.(step.value);
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      sliceEnd = Date.now() + TIME_SLICE_MS;
    }
  }
  throw new Error('runStepsAsync: signal was aborted');
}
