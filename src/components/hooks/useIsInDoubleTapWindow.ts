import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';

const DOUBLE_TAP_WINDOW_MS = 500;

/**
 * True briefly after the screen gains focus and after `actionKey` changes. A button that appears
 * where the previous one was would otherwise receive the second tap of a double tap.
 */
export function useIsInDoubleTapWindow(actionKey: string): boolean {
  const [enabledActionKey, setEnabledActionKey] = useState<string>();
  useFocusEffect(
    useCallback(() => {
      const timeout = setTimeout(() => setEnabledActionKey(actionKey), DOUBLE_TAP_WINDOW_MS);
      return () => {
        clearTimeout(timeout);
        setEnabledActionKey(undefined);
      };
    }, [actionKey]),
  );
  return enabledActionKey !== actionKey;
}
