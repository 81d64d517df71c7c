import type {Fix} from '@roostline/core/geo/point';
import type {LocationDevice, LocationPermission} from '../../src/device/location';
import type {Observable} from '../../src/device/system';
import {type WritableObservable, createObservable} from '../../src/store/createObservable';
import type {DevClock} from './clock';

export interface GpsStandIn {
  device: LocationDevice;
  permission: WritableObservable<LocationPermission>;
  isServiceRunning: Observable<boolean>;
  countWatchers(): number;
  /** Delivers `fixes` at once, shifted to begin a second from now, and moves the clock along with them. */
  emitFixes(fixes: readonly Fix[]): void;
}

export function createGpsStandIn(clock: DevClock, isForeground: Observable<boolean>): GpsStandIn {
  const permission = createObservable<LocationPermission>('always');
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

  return {
    permission,
    isServiceRunning,
    countWatchers: () => watchers.size,
    emitFixes(fixes) {
      const shiftMs = clock.now() + 1000 - (fixes[0]?.t ?? 0);
      for (const {t, lat, lon, ele, speedMps, accuracyM = 5} of fixes) {
        clock.advanceBy(Math.max(0, t + shiftMs - clock.now()));
        if (canDeliverFixes()) {
          watchers.forEach(onFix => onFix({t: t + shiftMs, lat, lon, ele, speedMps, accuracyM}));
        }
      }
    },
    device: {
      getPermission: async () => permission.getSnapshot(),
      requestPermission: () => upgradePermission('undetermined', 'whileUsing'),
      requestBackgroundPermission: () => upgradePermission('whileUsing', 'always'),
      watchPosition(onFix) {
        watchers.add(onFix);
        return () => watchers.delete(onFix);
      },
      startBackgroundService: async () => isServiceRunning.setValue(true),
      stopBackgroundService: async () => isServiceRunning.setValue(false),
    },
  };
}
