/**
 * One step of the filter. It passes each fix on as soon as it has seen enough of the later ones.
 */
export interface Stage<Input> {
  push(fix: Input): void;
  /** Ends the segment: passes on every fix that is still held, then flushes the next stage. */
  flush(): void;
}

interface WindowOptions<Input, Output> {
  /** Whether `newest` is far enough past `fix` for `transform` to run on `fix`. */
  isWindowComplete(fix: Input, newest: Input): boolean;
  transform(window: readonly Input[], index: number): Output;
}

// Covers the longest look-behind of any stage at the highest fix rate that screening lets through.
const HISTORY_LENGTH = 32;

/** Creates a stage that maps each fix with its neighbours on both sides in view. */
export function createWindowStage<Input, Output>(
  {isWindowComplete, transform}: WindowOptions<Input, Output>,
  next: Stage<Output>,
): Stage<Input> {
  const window: Input[] = [];
  let index = 0;

  return {
    push(fix) {
      window.push(fix);
      while (index < window.length - 1 && isWindowComplete(window[index]!, fix)) {
        next.push(transform(window, index));
        index += 1;
      }
      if (index >= 2 * HISTORY_LENGTH) {
        window.splice(0, HISTORY_LENGTH);
        index -= HISTORY_LENGTH;
      }
    },
    flush() {
      for (; index < window.length; index += 1) {
        next.push(transform(window, index));
      }
      next.flush();
    },
  };
}
