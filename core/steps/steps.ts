/** Long work that yields its progress, from 0 to 1, at each point where it can be suspended. */
export type Steps<Result> = Generator<number, Result, void>;

/** Runs `steps` to completion without suspending. */
export function runSteps<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
}

/** Maps the progress of `steps` onto the range from `start` to `end`, for use with `yield*`. */
export function* scaleProgress<Result>(
  steps: Steps<Result>,
  start: number,
  end: number,
): Steps<Result> {
  let step = steps.next();
  while (!step.done) {
    yield start + step.value * (end - start);
    step = steps.next();
  }
  return step.value;
}
