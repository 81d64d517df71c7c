import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useAccount} from '../../account/useAccount';
import {useIsLandscape} from '../../components/hooks/useIsLandscape';
import {useDevices} from '../../device/devices';
import type {Orientation} from '../../device/system';

export interface ScreenLocks {
  isTouchLocked: boolean;
  isOrientationLocked: boolean;
  toggleTouchLock(): void;
  toggleOrientationLock(): void;
}

/** Keeps the screen on, and holds the touch and orientation locks, until the component unmounts. */
export function useScreenLocks(): ScreenLocks {
  const navigation = useNavigation();
  const {screen, alerts} = useDevices();
  const {wakeLock} = useAccount().recorder;
  const orientation = useIsLandscape() ? 'landscape' : 'portrait';
  const [isTouchLocked, setIsTouchLocked] = useState(false);
  const [lockedOrientation, setLockedOrientation] = useState<Orientation>();

  useEffect(() => wakeLock.acquire(), [wakeLock]);
  useEffect(() => {
    screen.lockOrientation(lockedOrientation);
    return () => screen.lockOrientation(undefined);
  }, [screen, lockedOrientation]);
  // Ignores Android's back button and gesture.
  usePreventRemove(isTouchLocked, () => undefined);

  return {
    isTouchLocked,
    isOrientationLocked: lockedOrientation !== undefined,
    toggleTouchLock() {
      alerts.playHaptic();
      const isLocking = !isTouchLocked;
      setIsTouchLocked(isLocking);
      // The iOS back gesture would still drag the screen aside before it is cancelled.
      navigation.setOptions({gestureEnabled: !isLocking});
    },
    toggleOrientationLock() {
      alerts.playHaptic();
      setLockedOrientation(lockedOrientation ? undefined : orientation);
    },
  };
}
