import type {Clock} from '../../src/device/system';
import {type WritableObservable, createObservable} from '../../src/store/createObservable';

export interface DevClock extends Clock {
  /** Added to real time. */
  offsetMs: WritableObservable<number>;
  advanceBy(durationMs: number): void;
  /** Does nothing if `time` has passed. */
  advanceTo(time: number): void;
}

export function createDevClock(initialOffsetMs = 0): DevClock {
  const offsetMs = createObservable(initialOffsetMs);
  return {
    offsetMs,
    now: () => Date.now() + offsetMs.getSnapshot(),
    advanceBy: durationMs => offsetMs.setValue(offsetMs.getSnapshot() + durationMs),
    advanceTo: time => offsetMs.setValue(Math.max(offsetMs.getSnapshot(), time - Date.now())),
  };
}
