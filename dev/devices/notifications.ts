import type {PushGateway, ReminderContent, ReminderKind} from '../../src/device/pushGateway';
import {type WritableObservable, createObservable} from '../../src/store/createObservable';
import type {DevClock} from './clock';

export interface SimulatedNotification extends ReminderContent {
  planId: string;
  kind: ReminderKind;
}

export interface NotificationStandIn {
  gateway: PushGateway;
  scheduled: WritableObservable<SimulatedNotification[]>;
  /** Oldest first. */
  delivered: WritableObservable<SimulatedNotification[]>;
  pressNotification(planId: string): void;
}

export function createNotificationStandIn(clock: DevClock): NotificationStandIn {
  const scheduled = createObservable<SimulatedNotification[]>([]);
  const delivered = createObservable<SimulatedNotification[]>([]);
  const pressListeners = new Set<(planId: string) => void>();

  function removeScheduled(shouldRemove: (notification: SimulatedNotification) => boolean): void {
    scheduled.setValue(scheduled.getSnapshot().filter(notification => !shouldRemove(notification)));
  }

  function deliverDueNotifications(): void {
    const due = scheduled.getSnapshot().filter(({fireAt = 0}) => fireAt <= clock.now());
    if (due.length > 0) {
      removeScheduled(notification => due.includes(notification));
      delivered.setValue([...delivered.getSnapshot(), ...due]);
    }
  }
  clock.offsetMs.subscribe(deliverDueNotifications);

  return {
    scheduled,
    delivered,
    pressNotification: planId => pressListeners.forEach(listener => listener(planId)),
    gateway: {
      register: async () => undefined,
      async schedule(planId, kind, content) {
        removeScheduled(
          notification => notification.planId === planId && notification.kind === kind,
        );
        scheduled.setValue([...scheduled.getSnapshot(), {planId, kind, ...content}]);
        deliverDueNotifications();
      },
      cancel: async planId => removeScheduled(notification => notification.planId === planId),
      subscribeToPresses(listener) {
        pressListeners.add(listener);
        return () => pressListeners.delete(listener);
      },
    },
  };
}
