import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {type ColorName, colors, radii, spacing} from '../../theme';
import {Row} from '../layout/Row';
import {Text} from '../Text';

export interface MapPillProps {
  label: string;
  icon?: LucideIcon;
  iconColor?: ColorName;
  /** Marks the pill as the screen's title. */
  isHeading?: boolean;
}

/** A short title or status that floats over a map. */
export function MapPill({
  label,
  icon: Icon,
  iconColor = 'accent',
  isHeading,
}: MapPillProps): ReactElement {
  return (
    <Row style={styles.pill}>
      {Icon && <Icon size={18} color={colors[iconColor]} />}
      <Text
        role={isHeading ? 'heading' : undefined}
        variant="bodyStrong"
        numberOfLines={1}
        style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    maxWidth: '100%',
    minHeight: 40,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
  label: {flexShrink: 1},
});
