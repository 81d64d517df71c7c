import type {Unsubscribe} from './subscription';

/** Has the shape that `useSyncExternalStore` takes. */
export interface Observable<Value> {
  getSnapshot: () => Value;
  subscribe: (listener: () => void) => Unsubscribe;
}

export interface Clock {
  /** Epoch milliseconds. */
  now(): number;
}

export type Orientation = 'portrait' | 'landscape';

export interface ScreenDevice {
  setKeepAwake(isEnabled: boolean): void;
  /** Undefined releases the lock. */
  lockOrientation(orientation: Orientation | undefined): void;
}

export interface AlertDevice {
  /** A short haptic pulse that confirms a press through gloves. */
  playHaptic(): void;
  /** Long vibration and a sound, also with the screen off. */
  playAlarm(): void;
}

export interface LocaleDevice {
  usesMetricSystem(): boolean;
  uses24HourClock(): boolean;
  getCurrency(): string;
  /** ISO 3166-1 alpha-2. */
  getCountry(): string;
}
