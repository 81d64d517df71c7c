import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from '../theme';
import {Text} from './Text';
import {Touchable} from './Touchable';

export interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  icon?: LucideIcon;
}

export function Chip({
  label,
  isSelected,
  onPress,
  role = 'radio',
  icon: Icon,
}: ChipProps): ReactElement {
  const color = isSelected ? 'onAccent' : 'text';
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected]}>
      {Icon && <Icon size={18} color={colors[color]} />}
      <Text variant="bodyStrong" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.target,
    minWidth: 60,
    maxWidth: 280,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.inset,
  },
  selected: {borderColor: colors.accent, backgroundColor: colors.accent},
  label: {flexShrink: 1},
});
