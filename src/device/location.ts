import type {Fix} from '@roostline/core/geo/point';
import type {Unsubscribe} from './subscription';

export type LocationPermission =
  'undetermined' | 'denied' | 'approximate' | 'whileUsing' | 'always';

export interface LocationDevice {
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  requestBackgroundPermission(): Promise<LocationPermission>;
  /**
   * Delivers fixes at 1 s intervals. The platform supports one watch at a time, app-wide. A watch
   * that starts with location switched off calls `onError` once and never recovers.
   */
  watchPosition(onFix: (fix: Fix) => void, onError: () => void): Unsubscribe;
  /** Keeps fixes coming with the screen off. Call in the foreground, with permission `always`. */
  startBackgroundService(): Promise<void>;
  stopBackgroundService(): Promise<void>;
}
