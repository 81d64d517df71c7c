import type {ReactElement, ReactNode} from 'react';
import {ScrollView, type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {spacing} from '../../theme';
import {useIsLandscape} from '../hooks/useIsLandscape';
import {Fill} from './Row';
import {screenContentStyle} from './Screen';

export interface SplitPanesProps {
  /** Rendered only in landscape. In portrait, put it in the list's header. */
  side: ReactNode;
  /** Replaces the default of half the width. */
  sideStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A list, with a pane beside it that scrolls separately. Rotation does not remount the list. */
export function SplitPanes({
  side,
  sideStyle = styles.side,
  children,
}: SplitPanesProps): ReactElement {
  const isLandscape = useIsLandscape();
  return (
    <Fill style={styles.panes}>
      {isLandscape && (
        <View style={sideStyle}>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.sideContent}>
            {side}
          </ScrollView>
        </View>
      )}
      <Fill>{children}</Fill>
    </Fill>
  );
}

const styles = StyleSheet.create({
  panes: {flexDirection: 'row'},
  side: {flex: 1},
  sideContent: {...screenContentStyle, paddingRight: 0, paddingBottom: spacing.sm},
});
