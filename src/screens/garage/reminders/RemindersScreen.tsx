import {toCalendarDate} from '@roostline/core/calendar/calendarDate';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import ListX from 'lucide-react-native/icons/list-x';
import {type ReactElement, useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {updateSettings} from '../../../account/settings';
import {useAccount} from '../../../account/useAccount';
import {useFormatter, useSettings} from '../../../account/useSettings';
import {Badge} from '../../../components/Badge';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {Notice} from '../../../components/feedback/Notice';
import {IconButton} from '../../../components/IconButton';
import {CardList} from '../../../components/layout/CardList';
import {Fill, Row} from '../../../components/layout/Row';
import {Screen} from '../../../components/layout/Screen';
import {ScreenHeader} from '../../../components/layout/ScreenHeader';
import {Text} from '../../../components/Text';
import {useActiveBikes} from '../../../garage/hooks';
import type {ScreenProps} from '../../../navigation/params';
import {selectInbox} from '../../../reminders/selectors';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {type InboxReminder, inboxCleared, remindersRead} from '../../../store/slices/garageSlice';
import {colors, radii, spacing, toneBackgrounds} from '../../../theme';
import {STATUS_ICONS, STATUS_TONES} from '../shared/StatusBadge';
import {useOpenReminder} from './useOpenReminder';

function ReminderCard({reminder}: {reminder: InboxReminder}): ReactElement {
  const {formatDate, formatTimeOfDay} = useFormatter();
  const openReminder = useOpenReminder();
  const {title, body, createdAtMs, isRead, isResolved} = reminder;
  const status = isResolved ? 'ok' : reminder.kind;
  const resolvedLabel = reminder.kind === 'overdue' ? 'No longer overdue' : 'No longer due';
  const Icon = STATUS_ICONS[status];
  const tone = STATUS_TONES[status];
  return (
    <Card onPress={() => openReminder(reminder)}>
      <Row gap="md">
        <View style={[styles.icon, {backgroundColor: toneBackgrounds[tone]}]}>
          <Icon size={22} color={colors[tone]} />
        </View>
        <Fill>
          <Text variant="subheading" color={isResolved ? 'muted' : 'text'}>
            {title}
          </Text>
          <Text color={isResolved ? 'muted' : 'text'}>{body}</Text>
          <Row isWrapping style={styles.footer}>
            <Text variant="caption" color="muted">
              {formatDate(toCalendarDate(createdAtMs), 'weekday')} · {formatTimeOfDay(createdAtMs)}
            </Text>
            {isResolved && <Badge label={resolvedLabel} tone="ok" />}
            {!isResolved && !isRead && <Badge label="New" tone="info" />}
          </Row>
        </Fill>
      </Row>
    </Card>
  );
}

export function RemindersScreen({navigation}: ScreenProps<'Reminders'>): ReactElement {
  const account = useAccount();
  const dispatch = useAppDispatch();
  const inbox = useAppSelector(selectInbox);
  const hasBikes = useActiveBikes().length > 0;
  const {notificationsEnabled} = useSettings();

  // Reminders keep their "New" badge for as long as the screen is open.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () =>
        dispatch(remindersRead(inbox.map(({id}) => id))),
      ),
    [navigation, dispatch, inbox],
  );

  const clearButton = inbox.length > 0 && (
    <IconButton icon={ListX} label="Clear reminders" onPress={() => dispatch(inboxCleared())} />
  );
  const disabledNotice = (
    <Notice
      icon={BellOff}
      message="Notifications are off, so reminders only appear here."
      action={{
        label: 'Turn on',
        onPress: () => updateSettings(account, {notificationsEnabled: true}),
      }}
    />
  );
  return (
    <Screen header={<ScreenHeader title="Reminders" actions={clearButton} />} isScrollable={false}>
      <CardList
        tabIndex={0}
        data={inbox}
        renderItem={({item}) => <ReminderCard reminder={item} />}
        ListHeaderComponent={notificationsEnabled ? null : disabledNotice}
        ListEmptyComponent={
          <EmptyState
            icon={Bell}
            title="No reminders"
            message="You get one when a job is due soon, and one more if it becomes overdue.">
            {hasBikes && (
              <Button label="See what is due" onPress={() => navigation.navigate('NextRide')} />
            )}
          </EmptyState>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  icon: {padding: spacing.md, borderRadius: radii.pill},
  footer: {justifyContent: 'space-between'},
});
