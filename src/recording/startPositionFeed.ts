import type {Fix} from '@roostline/core/geo/point';
import type {Devices} from '../device/devices';
import type {LocationPermission} from '../device/location';
import type {Unsubscribe} from '../device/subscription';
import type {Observable} from '../device/system';
import {createObservable} from '../store/createObservable';

export const WATCH_CHECK_INTERVAL_MS = 10_000;
// With no network, a receiver needs minutes of uninterrupted listening for its first fix.
export const WATCH_TIMEOUT_MS = 300_000;
const MAX_CLOCK_SKEW_MS = 10_000;

/** Owns the app's only GPS watch, which runs while there is a fix listener. */
export interface PositionFeed {
  permission: Observable<LocationPermission>;
  /** True while the phone's location switch is off, which is known only while a watch runs. */
  isLocationOff: Observable<boolean>;
  /** The latest fix of any accuracy. It can be old. */
  getLastFix: () => Fix | undefined;
  /** Milliseconds since the latest fix arrived, or Infinity. */
  getFixAgeMs(): number;
  subscribeToFixes: (listener: (fix: Fix) => void) => Unsubscribe;
  requestPermission(): Promise<LocationPermission>;
  requestBackgroundPermission(): Promise<LocationPermission>;
  stop(): void;
}

export function hasPreciseLocation(permission: LocationPermission): boolean {
  return permission === 'whileUsing' || permission === 'always';
}

export async function startPositionFeed({
  location,
  isForeground,
  clock,
}: Pick<Devices, 'location' | 'isForeground' | 'clock'>): Promise<PositionFeed> {
  const permission = createObservable<LocationPermission>('undetermined');
  const isLocationOff = createObservable(false);
  const listeners = new Set<(fix: Fix) => void>();
  let lastFix: Fix | undefined;
  let lastFixReceivedAt = -Infinity;
  let previousSkewMs = 0;
  let stopWatch: Unsubscribe | undefined;

  /**
   * Rejects a cached or misdated fix, but accepts the constant skew of a phone whose clock is
   * wrong.
   */
  function checkTimestamp(fix: Fix): boolean {
    const skewMs = fix.t - clock.now();
    const deviationMs = Math.min(Math.abs(skewMs), Math.abs(skewMs - previousSkewMs));
    previousSkewMs = skewMs;
    return deviationMs <= MAX_CLOCK_SKEW_MS;
  }

  function publishFix(fix: Fix): void {
    if (checkTimestamp(fix)) {
      lastFix = fix;
      lastFixReceivedAt = clock.now();
      [...listeners].forEach(listener => listener(fix));
    }
  }

  function startWatch(): Unsubscribe {
    let hasFailed = false;
    let idleMs = 0;
    const clearWatch = location.watchPosition(
      fix => {
        hasFailed = false;
        idleMs = 0;
        isLocationOff.setValue(false);
        publishFix(fix);
      },
      () => {
        hasFailed = true;
        isLocationOff.setValue(true);
      },
    );
    const watchdog = setInterval(() => {
      idleMs += WATCH_CHECK_INTERVAL_MS;
      isLocationOff.setValue(hasFailed);
      if (hasFailed || idleMs >= WATCH_TIMEOUT_MS) {
        restartWatch();
      }
    }, WATCH_CHECK_INTERVAL_MS);
    return () => {
      clearInterval(watchdog);
      clearWatch();
    };
  }

  function restartWatch(): void {
    stopWatch?.();
    const isNeeded = listeners.size > 0 && hasPreciseLocation(permission.getSnapshot());
    stopWatch = isNeeded ? startWatch() : undefined;
  }

  /** A failed query keeps the last known permission, so it cannot end a recording. */
  async function updatePermission(query: Promise<LocationPermission>): Promise<LocationPermission> {
    permission.setValue(await query.catch(permission.getSnapshot));
    return permission.getSnapshot();
  }

  await updatePermission(location.getPermission());
  const subscriptions = [
    permission.subscribe(restartWatch),
    isForeground.subscribe(() => {
      // The permission changes in the system settings, while the app is in the background.
      if (isForeground.getSnapshot()) {
        void updatePermission(location.getPermission());
      }
    }),
  ];

  return {
    permission,
    isLocationOff,
    getLastFix: () => lastFix,
    getFixAgeMs: () => clock.now() - lastFixReceivedAt,
    subscribeToFixes(listener) {
      listeners.add(listener);
      if (!stopWatch) {
        restartWatch();
      }
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) {
          restartWatch();
        }
      };
    },
    requestPermission: () => updatePermission(location.requestPermission()),
    requestBackgroundPermission: () => updatePermission(location.requestBackgroundPermission()),
    stop() {
      subscriptions.forEach(unsubscribe => unsubscribe());
      listeners.clear();
      restartWatch();
    },
  };
}
