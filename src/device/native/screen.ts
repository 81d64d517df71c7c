import {activateKeepAwake, deactivateKeepAwake} from '@sayem314/react-native-keep-awake';
import {
  Orientation,
  OrientationLock,
  getOrientationAsync,
  lockAsync,
  unlockAsync,
} from 'expo-screen-orientation';
import type {ScreenDevice} from '../system';

/** Locks the side in use: a lock on both landscapes would still flip when the bars shake. */
async function lockCurrentLandscape(): Promise<void> {
  const isLeft = (await getOrientationAsync()) === Orientation.LANDSCAPE_LEFT;
  await lockAsync(isLeft ? OrientationLock.LANDSCAPE_LEFT : OrientationLock.LANDSCAPE_RIGHT);
}

export const screen: ScreenDevice = {
  setKeepAwake: isEnabled => (isEnabled ? activateKeepAwake() : deactivateKeepAwake()),
  lockOrientation(orientation) {
    if (orientation === 'landscape') {
      void lockCurrentLandscape();
    } else if (orientation === 'portrait') {
      void lockAsync(OrientationLock.PORTRAIT_UP);
    } else {
      void unlockAsync();
    }
  },
};
