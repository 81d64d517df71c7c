import {useNavigation} from '@react-navigation/native';
import {useCallback, useSyncExternalStore} from 'react';
import {useDevices} from '../device/devices';
import type {Unsubscribe} from '../device/subscription';
import type {Observable} from '../device/system';

/**
 * Subscribes only while the screen is focused and the app is in the foreground. Unlike
 * `useIsFocused`, it does not re-render the screen on each change of focus.
 */
export function useObservableWhileVisible<Value>({
  subscribe,
  getSnapshot,
}: Observable<Value>): Value {
  const navigation = useNavigation();
  const {isForeground} = useDevices();
  const subscribeWhileVisible = useCallback(
    (listener: () => void) => {
      let unsubscribeFromValue: Unsubscribe | undefined;

      function updateSubscription(): void {
        if (navigation.isFocused() && isForeground.getSnapshot()) {
          unsubscribeFromValue ??= subscribe(listener);
          listener();
        } else {
          unsubscribeFromValue?.();
          unsubscribeFromValue = undefined;
        }
      }

      const subscriptions = [
        navigation.addListener('focus', updateSubscription),
        navigation.addListener('blur', updateSubscription),
        isForeground.subscribe(updateSubscription),
      ];
      updateSubscription();
      return () => {
        subscriptions.forEach(unsubscribe => unsubscribe());
        unsubscribeFromValue?.();
      };
    },
    [navigation, isForeground, subscribe],
  );
  return useSyncExternalStore(subscribeWhileVisible, getSnapshot);
}
