import {type ReactElement, type ReactNode, useState} from 'react';
import {Platform, Pressable, StyleSheet, useWindowDimensions} from 'react-native';
import Modal from 'react-native-modal';
import {colors} from '../../theme';
import {TouchBlocker} from '../TouchBlocker';
import {ToastHost} from './toast';

const ANIMATION_MS = 180;

export interface OverlayProps {
  label: string;
  position: 'bottom' | 'center';
  isVisible: boolean;
  onClose: () => void;
  onClosed?: () => void;
  children: ReactNode;
}

/** The only user of react-native-modal; sheets and dialogs build on it. */
export function Overlay({
  label,
  position,
  isVisible,
  onClose,
  onClosed,
  children,
}: OverlayProps): ReactElement | null {
  const {width, height} = useWindowDimensions();
  const [hasOpened, setHasOpened] = useState(isVisible);
  if (isVisible && !hasOpened) {
    setHasOpened(true);
  }
  // Most of a screen's overlays are never opened.
  if (!hasOpened) {
    return null;
  }
  const isAtBottom = position === 'bottom';
  return (
    <Modal
      aria-label={label}
      isVisible={isVisible}
      onBackButtonPress={onClose}
      // `onModalHide` precedes the native dismissal on iOS, where a picker presented then is
      // dismissed too.
      onModalHide={() => Platform.OS !== 'ios' && onClosed?.()}
      onDismiss={Platform.OS === 'ios' ? onClosed : undefined}
      animationIn={isAtBottom ? 'slideInUp' : 'fadeIn'}
      animationOut={isAtBottom ? 'slideOutDown' : 'fadeOut'}
      animationInTiming={ANIMATION_MS}
      animationOutTiming={ANIMATION_MS}
      backdropTransitionInTiming={ANIMATION_MS}
      backdropTransitionOutTiming={ANIMATION_MS}
      customBackdrop={
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => isVisible && onClose()}
          style={styles.backdrop}
        />
      }
      deviceWidth={width}
      deviceHeight={height}
      statusBarTranslucent
      style={styles.modal}>
      {/* The content stays on screen during the closing animation. */}
      <TouchBlocker isBlocking={!isVisible} style={[styles.content, isAtBottom && styles.bottom]}>
        {children}
      </TouchBlocker>
      {/* Unmounted as closing starts, so a toast shown at that moment goes to the root host. */}
      {isVisible && <ToastHost />}
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {flex: 1, backgroundColor: colors.backdrop},
  modal: {margin: 0},
  content: {flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none'},
  bottom: {justifyContent: 'flex-end'},
});
