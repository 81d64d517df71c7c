import notifee, {
  type Event,
  EventType,
  type Notification,
  TriggerType,
} from '@notifee/react-native';
import type {PushGateway, ReminderKind} from '../../src/device/pushGateway';

const CHANNEL = {id: 'maintenance', name: 'Maintenance reminders'};
const REMINDER_KINDS: ReminderKind[] = ['dueSoon', 'overdue'];
// notifee throws for a trigger time that has passed when it validates the call.
const MIN_TRIGGER_DELAY_MS = 5000;

function getNotificationId(planId: string, kind: ReminderKind): string {
  return `${planId}.${kind}`;
}

/** Raises reminders as local notifications; no push vendor is involved. */
export function createNotifeeGateway(): PushGateway {
  const listeners = new Set<(planId: string) => void>();

  function reportPress(notification: Notification | undefined): void {
    const planId = notification?.data?.planId;
    if (typeof planId === 'string') {
      listeners.forEach(listener => listener(planId));
    }
  }

  async function handleEvent({type, detail}: Event): Promise<void> {
    if (type === EventType.PRESS) {
      reportPress(detail.notification);
    }
  }
  notifee.onBackgroundEvent(handleEvent);

  return {
    async register() {
      await notifee.requestPermission();
    },
    async schedule(planId, kind, {title, body, fireAt = 0}) {
      const notification: Notification = {
        id: getNotificationId(planId, kind),
        title,
        body,
        data: {planId},
        android: {
          channelId: await notifee.createChannel(CHANNEL),
          smallIcon: 'ic_notification',
          pressAction: {id: 'default'},
        },
      };
      if (fireAt > Date.now() + MIN_TRIGGER_DELAY_MS) {
        await notifee.createTriggerNotification(notification, {
          type: TriggerType.TIMESTAMP,
          timestamp: fireAt,
          alarmManager: false,
        });
      } else {
        await notifee.cancelTriggerNotification(getNotificationId(planId, kind));
        await notifee.displayNotification(notification);
      }
    },
    cancel: planId =>
      notifee.cancelTriggerNotifications(
        REMINDER_KINDS.map(kind => getNotificationId(planId, kind)),
      ),
    subscribeToPresses(listener) {
      listeners.add(listener);
      const unsubscribe = notifee.onForegroundEvent(handleEvent);
      void notifee.getInitialNotification().then(initial => reportPress(initial?.notification));
      return () => {
        unsubscribe();
        listeners.delete(listener);
      };
    },
  };
}
