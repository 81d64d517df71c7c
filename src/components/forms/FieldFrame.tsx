import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {ReactElement, ReactNode} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {colors, radii, sizes, spacing} from '../../theme';
import {Row} from '../layout/Row';
import {Text} from '../Text';

export interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

export const inputBoxStyle: ViewStyle = {
  minHeight: sizes.button,
  flexDirection: 'row',
  alignItems: 'center',
  gap: spacing.sm,
  paddingHorizontal: spacing.lg,
  borderRadius: radii.card,
  borderWidth: 1.5,
  borderColor: colors.outline,
  backgroundColor: colors.field,
};

export function FieldError({message}: {message: string}): ReactElement {
  return (
    <Row role="alert" aria-live="polite">
      <CircleAlert size={18} color={colors.danger} />
      <Text color="danger" style={styles.error}>
        {message}
      </Text>
    </Row>
  );
}

/** The label above a control, and its error or hint below. */
export function FieldFrame({
  label,
  hint,
  error,
  style,
  children,
}: FieldFrameProps & {children: ReactNode}): ReactElement {
  return (
    <View style={[styles.frame, style]}>
      <Text variant="bodyMedium">{label}</Text>
      {children}
      {error !== undefined && <FieldError message={error} />}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({frame: {gap: 6}, error: {flex: 1}});
