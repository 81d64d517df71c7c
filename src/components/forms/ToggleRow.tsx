import Check from 'lucide-react-native/icons/check';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors} from '../../theme';
import {ListRow, type ListRowProps} from '../ListRow';

export interface ToggleRowProps extends Pick<
  ListRowProps,
  'label' | 'description' | 'icon' | 'iconColor'
> {
  role: 'checkbox' | 'switch' | 'radio';
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A checkbox, switch or radio button whose whole row is the target. */
export function ToggleRow({role, value, onChange, ...rowProps}: ToggleRowProps): ReactElement {
  const indicator =
    role === 'switch' ? (
      <View style={[styles.box, styles.track, value && styles.checked]}>
        <View style={[styles.thumb, value && styles.checkedThumb]} />
      </View>
    ) : (
      <View style={[styles.box, role === 'radio' && styles.round, value && styles.checked]}>
        {value && <Check size={20} strokeWidth={3} color={colors.onAccent} />}
      </View>
    );
  return (
    <ListRow
      role={role}
      aria-checked={value}
      trailing={indicator}
      onPress={() => onChange(!value)}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  box: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    borderWidth: 2,
    borderColor: colors.outline,
    backgroundColor: colors.inset,
  },
  round: {borderRadius: 15},
  track: {width: 52, borderRadius: 15, paddingHorizontal: 3},
  checked: {borderColor: colors.accent, backgroundColor: colors.accent},
  thumb: {
    width: 20,
    height: 20,
    alignSelf: 'flex-start',
    borderRadius: 10,
    backgroundColor: colors.muted,
  },
  checkedThumb: {alignSelf: 'flex-end', backgroundColor: colors.onAccent},
});
