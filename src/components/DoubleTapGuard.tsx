import {type ReactElement, type ReactNode, useEffect, useState} from 'react';
import {TouchBlocker} from './TouchBlocker';

export const DOUBLE_TAP_TIMEOUT_MS = 400;

export interface DoubleTapGuardProps {
  /** Names what a tap on `children` does. */
  actionKey: string;
  children: ReactNode;
}

/**
 * Ignores touches briefly after mounting and after `actionKey` changes, so that a double tap cannot
 * trigger two actions.
 */
export function DoubleTapGuard({actionKey, children}: DoubleTapGuardProps): ReactElement {
  const [enabledActionKey, setEnabledActionKey] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setEnabledActionKey(actionKey), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [actionKey]);
  return <TouchBlocker isBlocking={enabledActionKey !== actionKey}>{children}</TouchBlocker>;
}
