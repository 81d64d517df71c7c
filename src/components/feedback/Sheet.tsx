import X from 'lucide-react-native/icons/x';
import type {ReactElement, ReactNode} from 'react';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {
  Directions,
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, radii, spacing} from '../../theme';
import {IconButton} from '../IconButton';
import {Footer} from '../layout/Footer';
import {Text} from '../Text';
import {Overlay} from './Overlay';

export interface SheetProps {
  title: string;
  isVisible: boolean;
  onClose: () => void;
  /**
   * Called after the closing animation. iOS cannot present a picker or another modal before then.
   */
  onClosed?: () => void;
  footer?: ReactNode;
  children: ReactNode;
}

export function Sheet({title, footer, children, ...overlayProps}: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const {onClose} = overlayProps;
  const swipeDown = Gesture.Fling()
    .direction(Directions.DOWN)
    .runOnJS(true)
    .onStart(() => onClose());
  return (
    <Overlay label={title} position="bottom" {...overlayProps}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, {marginTop: insets.top + spacing.sm}]}>
        {/* A modal is a separate native root on Android, so it needs its own gesture root. */}
        <GestureHandlerRootView style={[styles.sheet, {paddingBottom: insets.bottom}]}>
          <GestureDetector gesture={swipeDown}>
            <View collapsable={false} style={styles.titleBar}>
              <Text
                role="heading"
                variant="heading"
                color="onAccent"
                numberOfLines={1}
                style={styles.title}>
                {title}
              </Text>
              <IconButton
                icon={X}
                label="Close"
                color="onAccent"
                backgroundColor="transparent"
                onPress={onClose}
              />
            </View>
          </GestureDetector>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer ? <Footer style={styles.footer}>{footer}</Footer> : null}
        </GestureHandlerRootView>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: {flexShrink: 1, width: '100%', maxWidth: 560},
  sheet: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radii.pill,
    borderTopRightRadius: radii.pill,
    backgroundColor: colors.background,
  },
  titleBar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.xs,
    paddingLeft: spacing.xl,
    paddingRight: spacing.md,
    backgroundColor: colors.accent,
  },
  title: {flex: 1},
  content: {gap: spacing.md, paddingHorizontal: spacing.screen, paddingVertical: spacing.lg},
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
});
