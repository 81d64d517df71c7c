import type {LucideIcon} from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {type ColorName, colors, sizes, spacing} from '../theme';
import {Text} from './Text';
import {Touchable, type TouchableProps} from './Touchable';

export interface ListRowProps extends Pick<TouchableProps, 'role' | 'aria-checked' | 'disabled'> {
  label: string;
  description?: string;
  icon?: LucideIcon;
  iconColor?: ColorName;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  onPress: () => void;
}

/** Icon, label and chevron. It has no background: group rows in a `Card`. */
export function ListRow({
  label,
  description,
  icon: Icon,
  iconColor = 'accent',
  trailing,
  onPress,
  ...props
}: ListRowProps): ReactElement {
  return (
    <Touchable onPress={() => onPress()} style={styles.row} {...props}>
      {Icon && <Icon size={22} color={colors[iconColor]} />}
      <View style={styles.texts}>
        <Text variant="subheading">{label}</Text>
        {description !== undefined && (
          <Text variant="caption" color="muted">
            {description}
          </Text>
        )}
      </View>
      {trailing === undefined ? <ChevronRight size={20} color={colors.muted} /> : trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: sizes.target, flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  texts: {flex: 1},
});
