import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle} from 'react-native';
import {type ColorName, colors, radii, sizes, spacing} from '../theme';
import {Text} from './Text';
import {Touchable} from './Touchable';

type ButtonVariant = 'primary' | 'outline' | 'danger' | 'pill' | 'link';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** `pill` is the compact action on a card; `link` is text only. */
  variant?: ButtonVariant;
  icon?: LucideIcon;
  /** 64 points high, for use while riding. */
  isLarge?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** Distinguishes buttons that repeat in a list. Start it with `label`. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onAccent',
  outline: 'text',
  danger: 'danger',
  pill: 'accent',
  link: 'accent',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isLarge,
  isDisabled,
  isBusy,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const color = LABEL_COLORS[variant];
  const isCompact = variant === 'pill' || variant === 'link';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, variantStyles[variant], isLarge && styles.large, style]}>
      {isBusy && <ActivityIndicator color={colors[color]} aria-hidden />}
      {!isBusy && Icon && <Icon size={isCompact ? 18 : 20} color={colors[color]} />}
      <Text
        variant={isCompact ? 'bodyStrong' : 'subheading'}
        color={color}
        align="center"
        style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const variantStyles = StyleSheet.create({
  primary: {backgroundColor: colors.accent},
  outline: {borderWidth: 2, borderColor: colors.text},
  danger: {borderWidth: 1.5, borderColor: colors.danger},
  pill: {
    minHeight: sizes.target,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.inset,
  },
  link: {minHeight: sizes.target, paddingHorizontal: spacing.sm},
} satisfies Record<ButtonVariant, ViewStyle>);

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    minWidth: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
  },
  large: {minHeight: sizes.ridingTarget},
  label: {flexShrink: 1},
});
