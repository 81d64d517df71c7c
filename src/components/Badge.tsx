import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {type Tone, colors, radii, spacing, toneBackgrounds} from '../theme';
import {Text} from './Text';

export interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: LucideIcon;
}

export function Badge({label, tone, icon: Icon}: BadgeProps): ReactElement {
  // The outer row keeps the badge at its content width in a column, and centred in a row.
  return (
    <View style={styles.container}>
      <View style={[styles.badge, {backgroundColor: toneBackgrounds[tone]}]}>
        {Icon && <Icon size={14} color={colors[tone]} />}
        <Text variant="captionStrong" color={tone}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flexDirection: 'row'},
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
});
