import type {LucideIcon} from 'lucide-react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {colors, radii, spacing} from '../../theme';
import {Button} from '../Button';
import {DoubleTapGuard} from '../DoubleTapGuard';
import {useIsLandscape} from '../hooks/useIsLandscape';
import {Text} from '../Text';
import {Overlay} from './Overlay';

export interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  onClosed?: () => void;
  icon?: LucideIcon;
  isDestructive?: boolean;
  isBusy?: boolean;
  /** Uses riding-size buttons. */
  isLarge?: boolean;
  children?: ReactNode;
}

export function ConfirmDialog({
  icon: Icon = TriangleAlert,
  cancelLabel = 'Cancel',
  isDestructive,
  isLarge,
  ...props
}: ConfirmDialogProps): ReactElement {
  const isLandscape = useIsLandscape();
  const buttonStyle = isLandscape && styles.rowButton;
  return (
    <Overlay
      label={props.title}
      position="center"
      isVisible={props.isVisible}
      onClose={props.onCancel}
      onClosed={props.onClosed}>
      <View style={styles.dialog}>
        <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
          <View style={styles.iconCircle}>
            <Icon size={28} color={isDestructive ? colors.danger : colors.accent} />
          </View>
          <Text role="heading" variant="heading" align="center">
            {props.title}
          </Text>
          <Text color="muted" align="center">
            {props.message}
          </Text>
          {props.children}
        </ScrollView>
        <DoubleTapGuard actionKey={props.confirmLabel}>
          <View style={[styles.buttons, isLandscape && styles.buttonRow]}>
            <Button
              label={props.confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              isBusy={props.isBusy}
              isLarge={isLarge}
              onPress={props.onConfirm}
              style={buttonStyle}
            />
            <Button
              label={cancelLabel}
              variant="outline"
              isLarge={isLarge}
              onPress={props.onCancel}
              style={buttonStyle}
            />
          </View>
        </DoubleTapGuard>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: '88%',
    maxWidth: 480,
    maxHeight: '92%',
    padding: spacing.screen,
    gap: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  content: {gap: spacing.sm},
  iconCircle: {
    alignSelf: 'center',
    padding: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.inset,
  },
  buttons: {gap: spacing.sm},
  buttonRow: {flexDirection: 'row-reverse'},
  rowButton: {flex: 1},
});
