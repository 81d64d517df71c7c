import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Row} from '../../../components/layout/Row';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {colors, radii, sizes, spacing} from '../../../theme';

export interface OptionPairProps<Value> {
  label: string;
  options: readonly {value: Value; label: string; icon: LucideIcon}[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  isLarge?: boolean;
}

/**
 * A choice of two that fills the width. The selection is outlined, so it does not compete with the
 * yellow action.
 */
export function OptionPair<Value extends string>({
  label,
  options,
  value,
  onChange,
  isLarge,
}: OptionPairProps<Value>): ReactElement {
  return (
    <Row role="radiogroup" aria-label={label}>
      {options.map(({icon: Icon, ...option}) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'accent' : 'muted';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.option, isLarge && styles.large, isSelected && styles.selected]}>
            <Icon size={isLarge ? 24 : 18} color={colors[color]} />
            <Text
              variant="bodyStrong"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              style={styles.label}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: {
    flex: 1,
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.inset,
  },
  large: {minHeight: sizes.ridingTarget, flexDirection: 'column', gap: 0},
  selected: {borderWidth: 2, borderColor: colors.accent, backgroundColor: colors.card},
  label: {flexShrink: 1},
});
