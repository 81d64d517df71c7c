import type {Fix} from '@roostline/core/geo/point';
import {useAccount} from '../account/useAccount';
import type {LocationPermission} from '../device/location';
import {useObservableWhileVisible} from '../navigation/useObservableWhileVisible';
import {useObservable} from '../store/useObservable';
import {hasPreciseLocation} from './startPositionFeed';

/**
 * The latest fix. Keeps the GPS on, and re-renders on each fix, only while the screen is visible.
 */
export function usePosition(): Fix | undefined {
  const {subscribeToFixes, getLastFix} = useAccount().recorder.position;
  return useObservableWhileVisible({subscribe: subscribeToFixes, getSnapshot: getLastFix});
}

export function useLocationPermission(): LocationPermission {
  return useObservable(useAccount().recorder.position.permission);
}

/** False while the permission or the phone's location switch prevents fixes. */
export function useCanReceiveFixes(): boolean {
  const isLocationOff = useObservable(useAccount().recorder.position.isLocationOff);
  return hasPreciseLocation(useLocationPermission()) && !isLocationOff;
}
