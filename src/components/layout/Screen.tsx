import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {type ReactElement, type ReactNode, useContext} from 'react';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View, type ViewStyle} from 'react-native';
import {type EdgeInsets, useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, sizes, spacing} from '../../theme';
import {useIsLandscape} from '../hooks/useIsLandscape';
import {Footer} from './Footer';

export interface ScreenProps {
  header?: ReactNode;
  /** Stays at the foot, above the keyboard. */
  footer?: ReactNode;
  /** False when the children scroll themselves, as a `CardList` does. */
  isScrollable?: boolean;
  children: ReactNode;
}

export const screenContentStyle: ViewStyle = {
  flexGrow: 1,
  width: '100%',
  maxWidth: sizes.maxContentWidth,
  alignSelf: 'center',
  gap: spacing.md,
  paddingHorizontal: spacing.screen,
  paddingTop: spacing.xs,
  paddingBottom: spacing.xl,
};

/** The safe-area insets that the current screen must apply; the tab bar covers one edge itself. */
export function useScreenInsets(): EdgeInsets {
  const insets = useSafeAreaInsets();
  const isInTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const coveredEdge = useIsLandscape() ? 'left' : 'bottom';
  return isInTabs ? {...insets, [coveredEdge]: 0} : insets;
}

export function Screen({header, footer, isScrollable = true, children}: ScreenProps): ReactElement {
  const {top, right, bottom, left} = useScreenInsets();
  return (
    // Android draws edge to edge and no longer resizes the window, so both systems need padding.
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View
        style={[
          styles.screen,
          {paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left},
        ]}>
        {header}
        {isScrollable ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={screenContentStyle}>
            {children}
          </ScrollView>
        ) : (
          <View style={styles.screen}>{children}</View>
        )}
        {footer ? <Footer style={styles.footer}>{footer}</Footer> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.background},
  footer: {
    ...screenContentStyle,
    flexGrow: 0,
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
