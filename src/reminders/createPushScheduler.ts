import {weakMapMemoize} from '@reduxjs/toolkit';
import {toLocalMidnight} from '@roostline/core/calendar/calendarDate';
import type {BikeSummary} from '@roostline/core/garage/bikeSummary';
import {type Reminder, listUpcomingReminders} from '@roostline/core/garage/reminders';
import type {AccountContext} from '../account/accountContext';
import {createTaskQueue} from '../account/createTaskQueue';
import type {PushGateway} from '../device/pushGateway';
import {type ScheduledReminder, remindersScheduled} from '../store/slices/garageSlice';

/** Well under the 50 (Android) and 64 (iOS) pending notifications that a phone keeps. */
const MAX_SCHEDULED_COUNT = 20;
const FIRE_HOUR = 9;

export interface PushScheduler {
  /**
   * Displays `newReminders` now, and keeps the upcoming reminders of `summaries`, and no others,
   * scheduled.
   */
  updateNotifications(summaries: readonly BikeSummary[], newReminders: readonly Reminder[]): void;
  waitUntilIdle(): Promise<void>;
}

const listBikeSchedule = weakMapMemoize((summary: BikeSummary): ScheduledReminder[] =>
  listUpcomingReminders(summary).map(({date, ...reminder}) => ({
    ...reminder,
    fireAt: toLocalMidnight(date).setHours(FIRE_HOUR),
  })),
);

function isCoveredBy(reminder: Reminder, firedReminders: readonly Reminder[]): boolean {
  return Object.entries(reminder.statuses).every(([planId, status]) =>
    firedReminders.some(fired => fired.statuses[planId] === status),
  );
}

export function createPushScheduler(
  {store, devices}: AccountContext,
  gateway: PushGateway,
): PushScheduler {
  const callQueue = createTaskQueue();
  let isRegistered = false;
  // False at launch and after a failure, because the system may then hold a different schedule.
  let isScheduleCurrent = false;

  /**
   * Calls run in order. A failure loses no reminder, since the inbox does not depend on the
   * gateway.
   */
  function enqueueCall(call: () => Promise<void>): void {
    callQueue.enqueue(call).catch(() => {
      isScheduleCurrent = false;
    });
  }

  function sendReminder({planId, kind, title, body, fireAt}: Reminder & {fireAt?: number}): void {
    enqueueCall(() => gateway.schedule(planId, kind, {title, body, fireAt}));
  }

  return {
    updateNotifications(summaries, newReminders) {
      // Permission is requested with the first plan, when the rider can see what it is for.
      if (!isRegistered && summaries.some(summary => summary.plans.length > 0)) {
        isRegistered = true;
        enqueueCall(() => gateway.register());
      }
      const previousSchedule = store.getState().garage.scheduledReminders;
      const schedule = summaries
        .flatMap(summary => listBikeSchedule(summary))
        .sort((a, b) => a.fireAt - b.fireAt)
        .slice(0, MAX_SCHEDULED_COUNT);
      if (!isScheduleCurrent || JSON.stringify(schedule) !== JSON.stringify(previousSchedule)) {
        isScheduleCurrent = true;
        previousSchedule.forEach(({planId}) => enqueueCall(() => gateway.cancel(planId)));
        schedule.forEach(sendReminder);
        store.dispatch(remindersScheduled(schedule));
      }
      const firedReminders = previousSchedule.filter(({fireAt}) => fireAt <= devices.clock.now());
      newReminders.filter(reminder => !isCoveredBy(reminder, firedReminders)).forEach(sendReminder);
    },
    waitUntilIdle: callQueue.waitUntilIdle,
  };
}
