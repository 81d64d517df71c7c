import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useEffect, useEffectEvent} from 'react';
import {useAccount} from '../../account/useAccount';
import {selectInbox, selectUnreadReminders} from '../../reminders/selectors';
import {useAppSelector} from '../../store/hooks';
import {useObservable} from '../../store/useObservable';
import {ReminderBanner} from './reminders/ReminderBanner';
import {useOpenReminder} from './reminders/useOpenReminder';

/** Shows new reminders as a banner, and opens the plan of a pressed notification. */
export function ReminderListener(): ReactElement | null {
  const navigation = useNavigation();
  const {reminders, devices, store} = useAccount();
  const openReminder = useOpenReminder();
  const bannerIds = useObservable(reminders.bannerIds);
  const shownReminders = useAppSelector(selectUnreadReminders).filter(({id}) =>
    bannerIds.includes(id),
  );

  const openNotification = useEffectEvent((planId: string) => {
    const reminder = selectInbox(store.getState()).find(({statuses}) => planId in statuses);
    if (reminder) {
      openReminder(reminder);
    } else {
      navigation.navigate('PlanDetail', {planId});
    }
  });
  useEffect(
    () => devices.pushGateway?.subscribeToPresses(planId => openNotification(planId)),
    [devices],
  );

  function openInbox(): void {
    reminders.dismissBanner();
    navigation.navigate('Reminders');
  }

  const [first] = shownReminders;
  if (!first) {
    return null;
  }
  if (shownReminders.length === 1) {
    return (
      <ReminderBanner
        key={first.id}
        {...first}
        onPress={() => openReminder(first)}
        onDismiss={reminders.dismissBanner}
      />
    );
  }
  return (
    <ReminderBanner
      key={first.id}
      kind={shownReminders.some(({kind}) => kind === 'overdue') ? 'overdue' : 'dueSoon'}
      title={`Jobs due on ${shownReminders.length} bikes`}
      body="See your reminders"
      onPress={openInbox}
      onDismiss={reminders.dismissBanner}
    />
  );
}
