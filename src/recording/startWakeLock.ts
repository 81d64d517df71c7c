import type {Devices} from '../device/devices';
import type {LocationPermission} from '../device/location';
import type {Unsubscribe} from '../device/subscription';
import type {Observable} from '../device/system';
import type {RideDraft} from './rideDrafts';

export interface WakeLock {
  /** Keeps the screen on until the returned function is called. */
  acquire(): Unsubscribe;
  stop(): void;
}

export interface WakeLockSources {
  ride: Observable<RideDraft | undefined>;
  permission: Observable<LocationPermission>;
  hasBackgroundFailed: Observable<boolean>;
}

/**
 * Also keeps every screen on during a ride that records only in the foreground, which a screen
 * timeout would interrupt.
 */
export function startWakeLock(
  {screen}: Devices,
  {ride, permission, hasBackgroundFailed}: WakeLockSources,
): WakeLock {
  let holderCount = 0;
  let isStopped = false;

  function updateScreen(): void {
    const isRecording = ride.getSnapshot()?.status === 'recording';
    const needsForeground =
      permission.getSnapshot() === 'whileUsing' || hasBackgroundFailed.getSnapshot();
    screen.setKeepAwake(!isStopped && (holderCount > 0 || (isRecording && needsForeground)));
  }

  const subscriptions = [ride, permission, hasBackgroundFailed].map(({subscribe}) =>
    subscribe(updateScreen),
  );

  return {
    acquire() {
      holderCount += 1;
      updateScreen();
      return () => {
        holderCount -= 1;
        updateScreen();
      };
    },
    stop() {
      subscriptions.forEach(unsubscribe => unsubscribe());
      isStopped = true;
      updateScreen();
    },
  };
}
