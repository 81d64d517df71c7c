import {useIsFocused} from '@react-navigation/native';
import type {Fix} from '@roostline/core/geo/point';
import {useAccount} from '../account/useAccount';
import {useDevices} from '../device/devices';
import type {LocationPermission} from '../device/location';
import type {Unsubscribe} from '../device/subscription';
import type {Observable} from '../device/system';
import {useObservable} from '../store/useObservable';

function skipSubscription(): Unsubscribe {
  return () => undefined;
}

/** Subscribes only while the screen is focused and the app is in the foreground. */
export function useObservableWhileVisible<Value>({
  subscribe,
  getSnapshot,
}: Observable<Value>): Value {
  const isForeground = useObservable(useDevices().isForeground);
  const isVisible = useIsFocused() && isForeground;
  return useObservable({subscribe: isVisible ? subscribe : skipSubscription, getSnapshot});
}

/** The latest fix. Keeps the GPS on, and re-renders on each fix, only while the screen is visible. */
export function usePosition(): Fix | undefined {
  const {subscribeToFixes, getLastFix} = useAccount().recorder.position;
  return useObservableWhileVisible({subscribe: subscribeToFixes, getSnapshot: getLastFix});
}

export function useLocationPermission(): LocationPermission {
  return useObservable(useAccount().recorder.position.permission);
}
