import {type ReactElement, useEffect} from 'react';
import {AccessibilityInfo, Platform, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
  type ToastShowParams,
} from 'react-native-toast-message';
import {ApiError} from '../../api/ApiError';
import {createObservable} from '../../store/createObservable';
import {useObservable} from '../../store/useObservable';
import {type Tone, colors, radii, sizes, spacing} from '../../theme';
import {Button} from '../Button';
import {Row} from '../layout/Row';
import {Text} from '../Text';

const pendingToast = createObservable<ToastShowParams | undefined>(undefined);

export interface ToastOptions {
  tone?: Tone;
  action?: {label: string; onPress: () => void};
}

export function showToast(message: string, {tone = 'ok', action}: ToastOptions = {}): void {
  const visibilityTime = action || tone !== 'ok' ? 6000 : 3000;
  // iOS has no live regions.
  if (Platform.OS === 'ios') {
    AccessibilityInfo.announceForAccessibilityWithOptions(message, {queue: true});
  }
  pendingToast.setValue({type: 'message', text1: message, visibilityTime, props: {tone, action}});
}

export function hideToast(): void {
  Toast.hide();
}

/** Returns text for the rider: an API error's own message, else a general one. */
export function describeError(error: unknown): string {
  return error instanceof ApiError ? error.message : 'That did not work. Try again.';
}

export function showErrorToast(error: unknown): void {
  showToast(describeError(error), {tone: 'danger'});
}

function renderToast({
  text1,
  isVisible,
  hide,
  props: {tone = 'ok', action},
}: ToastConfigParams<ToastOptions>): ReactElement | null {
  if (!isVisible) {
    return null;
  }
  return (
    <Row
      role="alert"
      aria-live="polite"
      style={[styles.toast, {borderLeftColor: colors[tone]}, !action && styles.passive]}>
      <Text variant="bodyMedium" style={styles.message}>
        {text1}
      </Text>
      {action && (
        <Button
          variant="link"
          label={action.label}
          onPress={() => {
            hide();
            action.onPress();
          }}
        />
      )}
    </Row>
  );
}

const toastConfig: ToastConfig = {message: renderToast, success: () => null};
const HEADER_HEIGHT = 68;

/** Mounted at the root, and again in each modal, which would cover the root one. */
export function ToastHost(): ReactElement {
  const {top} = useSafeAreaInsets();
  return (
    <View style={[styles.host, {top: top + HEADER_HEIGHT}]}>
      <Toast config={toastConfig} topOffset={0} />
    </View>
  );
}

/**
 * Shows a toast after the next render, so that a modal closing in it does not receive the toast.
 */
export function ToastListener(): null {
  const toast = useObservable(pendingToast);
  useEffect(() => {
    if (toast) {
      Toast.show(toast);
      pendingToast.setValue(undefined);
    }
  }, [toast]);
  return null;
}

const styles = StyleSheet.create({
  // Clipped, so that a toast sliding in or out takes no tap meant for the header.
  host: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '92%',
    maxWidth: 480,
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
    borderRadius: radii.small,
    borderWidth: 1,
    borderLeftWidth: 10,
    borderColor: colors.outline,
    backgroundColor: colors.inset,
  },
  // Presses reach the control underneath.
  passive: {pointerEvents: 'none'},
  message: {flex: 1, paddingVertical: spacing.sm},
});
