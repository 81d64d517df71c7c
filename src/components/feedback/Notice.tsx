import type {LucideIcon} from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {type StyleProp, StyleSheet, type ViewStyle} from 'react-native';
import {type Tone, colors, radii, sizes, spacing} from '../../theme';
import {Button} from '../Button';
import {Row} from '../layout/Row';
import {Text} from '../Text';

const TONE_ICONS: Record<Tone, LucideIcon> = {
  ok: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
  info: Info,
  muted: Info,
};

export interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: {label: string; onPress: () => void};
  style?: StyleProp<ViewStyle>;
}

/** An inline banner. */
export function Notice({
  message,
  tone = 'info',
  icon: Icon = TONE_ICONS[tone],
  action,
  style,
}: NoticeProps): ReactElement {
  return (
    <Row aria-live="polite" style={[styles.notice, style]}>
      <Icon size={20} color={colors[tone]} />
      <Text style={styles.message}>{message}</Text>
      {action && <Button variant="link" {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: sizes.target,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.field,
  },
  message: {flex: 1, paddingVertical: spacing.sm},
});
