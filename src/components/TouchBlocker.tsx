import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';

interface TouchBlockerProps extends Pick<ViewProps, 'style' | 'children'> {
  isBlocking: boolean;
}

export function TouchBlocker({isBlocking, style, children}: TouchBlockerProps): ReactElement {
  return (
    <View
      // Captures a touch that the UI thread hit-tested before `pointerEvents` reached it.
      onStartShouldSetResponderCapture={() => isBlocking}
      style={[style, isBlocking && styles.blocking]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({blocking: {pointerEvents: 'none'}});
