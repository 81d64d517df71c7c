import {toCalendarDate} from '@roostline/core/calendar/calendarDate';
import type {BikeSummary} from '@roostline/core/garage/bikeSummary';
import {getDueStatuses, listNewReminders} from '@roostline/core/garage/reminders';
import {shallowEqual} from 'react-redux';
import {v4 as createId} from 'uuid';
import type {AccountContext, AccountService} from '../account/accountContext';
import {getSettings} from '../account/settings';
import type {Observable} from '../device/system';
import {selectActiveSummaries} from '../garage/selectors';
import {createObservable} from '../store/createObservable';
import {type InboxReminder, statusesAnnounced} from '../store/slices/garageSlice';
import {subscribeToValue} from '../store/subscribeToValue';
import {createPushScheduler} from './createPushScheduler';

const DATE_CHECK_INTERVAL_MS = 60_000;

export interface Reminders extends AccountService {
  /** The ids of the inbox reminders that the banner shows. */
  bannerIds: Observable<string[]>;
  dismissBanner: () => void;
}

/**
 * Announces each plan once on becoming due soon and once on becoming overdue. Any improvement
 * re-arms it.
 */
export function startReminders(account: AccountContext): Reminders {
  const {store, devices} = account;
  const pushScheduler = devices.pushGateway && createPushScheduler(account, devices.pushGateway);
  const bannerIds = createObservable<string[]>([]);
  let checkedInputs: unknown[] = [];

  /** Stores the current statuses, and returns the reminders that this adds to the inbox. */
  function announceStatuses(summaries: BikeSummary[]): InboxReminder[] {
    const {announcedStatuses} = store.getState().garage;
    const statuses = getDueStatuses(summaries);
    if (shallowEqual(statuses, announcedStatuses)) {
      return [];
    }
    // A phone's first sync announces nothing.
    const reminders = listNewReminders(summaries, announcedStatuses ?? statuses).map(reminder => ({
      ...reminder,
      id: createId(),
      createdAtMs: devices.clock.now(),
      isRead: false,
      isResolved: false,
    }));
    store.dispatch(statusesAnnounced({statuses, reminders}));
    return reminders;
  }

  function checkPlans(): void {
    if (!store.getState().records.hasCompletedPull) {
      return;
    }
    const summaries = selectActiveSummaries(store.getState(), toCalendarDate(devices.clock.now()));
    const {notificationsEnabled} = getSettings(account);
    const inputs = [notificationsEnabled, ...summaries];
    if (shallowEqual(inputs, checkedInputs)) {
      return;
    }
    checkedInputs = inputs;
    const reminders = announceStatuses(summaries);
    if (!notificationsEnabled) {
      pushScheduler?.updateNotifications([], []);
      return;
    }
    pushScheduler?.updateNotifications(summaries, reminders);
    if (reminders.length > 0) {
      bannerIds.setValue(reminders.map(reminder => reminder.id));
    }
  }

  const dateCheckInterval = setInterval(checkPlans, DATE_CHECK_INTERVAL_MS);
  const subscriptions = [
    devices.isForeground.subscribe(checkPlans),
    subscribeToValue(store, state => state.records, checkPlans),
  ];
  checkPlans();

  return {
    bannerIds,
    dismissBanner: () => bannerIds.setValue([]),
    async stop({isErasing}) {
      clearInterval(dateCheckInterval);
      subscriptions.forEach(unsubscribe => unsubscribe());
      if (isErasing) {
        pushScheduler?.updateNotifications([], []);
      }
      await pushScheduler?.waitUntilIdle();
    },
  };
}
