import type {Reminder} from '@roostline/core/garage/reminders';
import BellRing from 'lucide-react-native/icons/bell-ring';
import X from 'lucide-react-native/icons/x';
import {type ReactElement, useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton} from '../../../components/IconButton';
import {Fill, Row} from '../../../components/layout/Row';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {colors, radii, spacing} from '../../../theme';
import {STATUS_TONES} from '../shared/StatusBadge';

const VISIBLE_MS = 6000;

interface ReminderBannerProps extends Pick<Reminder, 'kind' | 'title' | 'body'> {
  onPress: () => void;
  onDismiss: () => void;
}

/**
 * Covers the header like a system notification, which leaves room below it for a toast with Undo.
 */
export function ReminderBanner({
  kind,
  title,
  body,
  onPress,
  onDismiss,
}: ReminderBannerProps): ReactElement {
  const {top} = useSafeAreaInsets();
  useEffect(() => {
    const timeout = setTimeout(onDismiss, VISIBLE_MS);
    return () => clearTimeout(timeout);
  }, [onDismiss]);
  return (
    <View style={[styles.layer, {top: top + 2}]}>
      <Row
        testID="reminder-banner"
        role="alert"
        aria-live="polite"
        style={[styles.banner, {backgroundColor: colors[STATUS_TONES[kind]]}]}>
        <Touchable onPress={() => onPress()} style={styles.message}>
          <BellRing size={24} color={colors.onAccent} />
          <Fill>
            <Text variant="subheading" color="onAccent" numberOfLines={1}>
              {title}
            </Text>
            <Text variant="caption" color="onAccent" numberOfLines={1}>
              {body}
            </Text>
          </Fill>
        </Touchable>
        <IconButton
          icon={X}
          label="Dismiss reminder"
          color="onAccent"
          backgroundColor="transparent"
          onPress={onDismiss}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {position: 'absolute', left: 0, right: 0, alignItems: 'center', pointerEvents: 'box-none'},
  banner: {width: '92%', maxWidth: 480, paddingRight: spacing.xs, borderRadius: radii.card},
  message: {
    flex: 1,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
  },
});
