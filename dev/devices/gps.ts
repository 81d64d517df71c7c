import type {Fix} from '@roostline/core/geo/point';
import type {LocationDevice, LocationPermission} from '../../src/device/location';
import type {Observable} from '../../src/device/system';
import {type WritableObservable, createObservable} from '../../src/store/createObservable';
import type {DevClock} from './clock';

export interface GpsStandIn {
  device: LocationDevice;
  /**
   * Setting it stands for a trip to the system settings, so the app leaves the foreground and
   * returns.
   */
  permission: WritableObservable<LocationPermission>;
  /** Android's location switch. A watch that starts while it is off fails and never recovers. */
  isSwitchedOn: WritableObservable<boolean>;
  isServiceRunning: Observable<boolean>;
  countWatchers(): number;
  /** Delivers `fix` with its own timestamp, if the app may receive fixes. */
  deliverFix(fix: Fix): void;
  /**
   * Delivers `fixes` at once, shifted to begin a second from now, and moves the clock along with
   * them.
   */
  emitFixes(fixes: readonly Fix[]): void;
}

export function createGpsStandIn(
  clock: DevClock,
  isForeground: WritableObservable<boolean>,
): GpsStandIn {
  const permission = createObservable<LocationPermission>('always');
  const isSwitchedOn = createObservable(true);
  const isServiceRunning = createObservable(false);
  const watchers = new Set<(fix: Fix) => void>();

  function canDeliverFixes(): boolean {
    const granted = permission.getSnapshot();
    return isForeground.getSnapshot()
      ? granted === 'always' || granted === 'whileUsing'
      : granted === 'always' && isServiceRunning.getSnapshot();
  }

  async function upgradePermission(
    current: LocationPermission,
    granted: LocationPermission,
  ): Promise<LocationPermission> {
    if (permission.getSnapshot() === current) {
      permission.setValue(granted);
    }
    return permission.getSnapshot();
  }

  function changePermissionInSettings(value: LocationPermission): void {
    const wasForeground = isForeground.getSnapshot();
    isForeground.setValue(false);
    permission.setValue(value);
    isForeground.setValue(wasForeground);
  }

  function deliverFix({t, lat, lon, ele, speedMps, accuracyM = 5}: Fix): void {
    if (isSwitchedOn.getSnapshot() && canDeliverFixes()) {
      [...watchers].forEach(onFix => onFix({t, lat, lon, ele, speedMps, accuracyM}));
    }
  }

  return {
    permission: {...permission, setValue: changePermissionInSettings},
    isSwitchedOn,
    isServiceRunning,
    countWatchers: () => watchers.size,
    deliverFix,
    emitFixes(fixes) {
      const shiftMs = clock.now() + 1000 - (fixes[0]?.t ?? 0);
      for (const fix of fixes) {
        clock.advanceTo(fix.t + shiftMs);
        deliverFix({...fix, t: fix.t + shiftMs});
      }
    },
    device: {
      getPermission: async () => permission.getSnapshot(),
      requestPermission: () => upgradePermission('undetermined', 'whileUsing'),
      requestBackgroundPermission: () => upgradePermission('whileUsing', 'always'),
      watchPosition(onFix, onError) {
        if (!isSwitchedOn.getSnapshot()) {
          onError();
          return () => undefined;
        }
        watchers.add(onFix);
        return () => watchers.delete(onFix);
      },
      startBackgroundService: async () => isServiceRunning.setValue(true),
      stopBackgroundService: async () => isServiceRunning.setValue(false),
    },
  };
}
