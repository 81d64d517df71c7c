import Geolocation from '@react-native-community/geolocation';
import type {Fix} from '@roostline/core/geo/point';
import {Platform} from 'react-native';
import BackgroundService from 'react-native-background-actions';
import {requestNotifications} from 'react-native-permissions';
import {colors} from '../../theme';
import type {LocationDevice} from '../location';
import {locationPermission} from './locationPermission';
import {toFix} from './toFix';

// The defaults are 100 m between fixes, low accuracy and a 10 s interval.
const WATCH_OPTIONS = {
  enableHighAccuracy: true,
  distanceFilter: 0,
  interval: 1000,
  fastestInterval: 1000,
  maximumAge: 0,
};

let listener: {onFix: (fix: Fix) => void; onError: () => void} | undefined;
let watchId: number | undefined;
let isBackgroundEnabled = false;

/** Replaces the single watch with one that matches the current listener and background setting. */
function restartWatch(): void {
  if (watchId !== undefined) {
    Geolocation.clearWatch(watchId);
    watchId = undefined;
  }
  if (!listener) {
    return;
  }
  // iOS enables background updates only when the library itself requests "always".
  Geolocation.setRNConfiguration({
    skipPermissionRequests: !isBackgroundEnabled,
    authorizationLevel: 'always',
    locationProvider: 'android',
  });
  watchId = Geolocation.watchPosition(
    position => {
      const fix = toFix(position, Platform.OS);
      if (fix) {
        listener?.onFix(fix);
      }
    },
    ({code, POSITION_UNAVAILABLE}) => {
      // iOS reports the same code while it is still searching, and its watch carries on.
      if (Platform.OS === 'android' && code === POSITION_UNAVAILABLE) {
        listener?.onError();
      }
    },
    WATCH_OPTIONS,
  );
}

async function startAndroidService(): Promise<void> {
  // The service lives until its task settles, and only `stop` settles it.
  await BackgroundService.start(() => new Promise<void>(() => undefined), {
    taskName: 'RideRecording',
    taskTitle: 'Recording your ride',
    taskDesc: 'Roostline keeps recording with the screen off.',
    taskIcon: {name: 'ic_notification', type: 'drawable'},
    color: colors.accent,
    foregroundServiceType: ['location'],
  });
  // The service runs without this permission, but its notification stays hidden.
  void requestNotifications([]);
}

export const location: LocationDevice = {
  ...locationPermission,
  watchPosition(onFix, onError) {
    listener = {onFix, onError};
    restartWatch();
    return () => {
      listener = undefined;
      restartWatch();
    };
  },
  async startBackgroundService() {
    if (Platform.OS === 'ios') {
      isBackgroundEnabled = true;
      restartWatch();
    } else if (!BackgroundService.isRunning()) {
      await startAndroidService();
    }
  },
  async stopBackgroundService() {
    isBackgroundEnabled = false;
    if (BackgroundService.isRunning()) {
      await BackgroundService.stop();
    }
  },
};
