import {Platform} from 'react-native';
import {
  PERMISSIONS,
  check,
  checkLocationAccuracy,
  request,
  requestMultiple,
} from 'react-native-permissions';
import type {LocationDevice, LocationPermission} from '../location';

type PermissionMethods = Pick<
  LocationDevice,
  'getPermission' | 'requestPermission' | 'requestBackgroundPermission'
>;

const iosPermission: PermissionMethods = {
  async getPermission() {
    const status = await check(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE);
    if (status !== 'granted') {
      // The library's `denied` means "not requested yet"; a refusal is `blocked`.
      return status === 'denied' ? 'undetermined' : 'denied';
    }
    if ((await checkLocationAccuracy()) === 'reduced') {
      return 'approximate';
    }
    return (await check(PERMISSIONS.IOS.LOCATION_ALWAYS)) === 'granted' ? 'always' : 'whileUsing';
  },
  requestPermission: () =>
    request(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE).then(iosPermission.getPermission),
  requestBackgroundPermission: () =>
    request(PERMISSIONS.IOS.LOCATION_ALWAYS).then(iosPermission.getPermission),
};

// Android's check cannot tell "never asked" from "refused", so a refusal is known only after a
// request.
let androidUngrantedState: LocationPermission = 'undetermined';

const androidPermission: PermissionMethods = {
  async getPermission() {
    if ((await check(PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION)) !== 'granted') {
      return (await check(PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION)) === 'granted'
        ? 'approximate'
        : androidUngrantedState;
    }
    // Before Android 10 there is no separate background permission.
    const isAlways =
      Number(Platform.Version) < 29 ||
      (await check(PERMISSIONS.ANDROID.ACCESS_BACKGROUND_LOCATION)) === 'granted';
    return isAlways ? 'always' : 'whileUsing';
  },
  async requestPermission() {
    await requestMultiple([
      PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
      PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
    ]);
    androidUngrantedState = 'denied';
    return androidPermission.getPermission();
  },
  requestBackgroundPermission: () =>
    request(PERMISSIONS.ANDROID.ACCESS_BACKGROUND_LOCATION).then(androidPermission.getPermission),
};

export const locationPermission = Platform.OS === 'ios' ? iosPermission : androidPermission;
