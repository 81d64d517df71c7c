import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsInDoubleTapWindow} from './hooks/useIsInDoubleTapWindow';

export interface DoubleTapGuardProps {
  /** Names what a tap on `children` does. */
  actionKey: string;
  children: ReactNode;
}

/** Ignores the second tap of a double tap, without making `children` look disabled. */
export function DoubleTapGuard({actionKey, children}: DoubleTapGuardProps): ReactElement {
  const isBlocked = useIsInDoubleTapWindow(actionKey);
  return <View style={isBlocked && styles.blocked}>{children}</View>;
}

const styles = StyleSheet.create({blocked: {pointerEvents: 'none'}});
