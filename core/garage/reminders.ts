import {type CalendarDate, addCalendarDays} from '../calendar/calendarDate';
import {getBikeName} from './bikeName';
import type {BikeSummary} from './bikeSummary';
import {
  DUE_SOON_DAYS,
  type MaintenanceStatus,
  type PlanProgress,
  STATUS_SEVERITY,
} from './planStatus';
import {STATUS_LABELS, joinNames} from './planText';

const MAX_NAMED_TASKS = 3;

export type DueStatus = Exclude<MaintenanceStatus, 'ok'>;

/** The status of each plan that is not OK, keyed by plan id. */
export type DueStatuses = Record<string, DueStatus>;

/** One message about the plans of a bike that fall due together. */
export interface Reminder {
  bikeId: string;
  /** The most urgent of the plans, and its status. */
  planId: string;
  kind: DueStatus;
  statuses: DueStatuses;
  title: string;
  body: string;
}

export interface DatedReminder extends Reminder {
  date: CalendarDate;
}

type DuePlan = Pick<PlanProgress, 'plan'> & {status: DueStatus};

function listDuePlans({plans}: BikeSummary): DuePlan[] {
  return plans.flatMap(({plan, status}) => (status === 'ok' ? [] : {plan, status}));
}

function toDueStatuses(duePlans: DuePlan[]): DueStatuses {
  return Object.fromEntries(duePlans.map(({plan, status}) => [plan.id, status]));
}

function createReminder({bike}: BikeSummary, unsortedPlans: DuePlan[]): Reminder | undefined {
  const duePlans = [...unsortedPlans].sort(
    (a, b) => STATUS_SEVERITY[b.status] - STATUS_SEVERITY[a.status],
  );
  const [first] = duePlans;
  if (!first) {
    return undefined;
  }
  const subject = {
    bikeId: bike.id,
    planId: first.plan.id,
    kind: first.status,
    statuses: toDueStatuses(duePlans),
  };
  const statusText = STATUS_LABELS[first.status].toLowerCase();
  if (duePlans.length === 1) {
    return {...subject, title: `${first.plan.task}: ${statusText}`, body: getBikeName(bike)};
  }
  const firstCount = duePlans.filter(({status}) => status === first.status).length;
  const otherCount = duePlans.length - firstCount;
  const tasks = duePlans.map(({plan}) => plan.task);
  return {
    ...subject,
    title:
      otherCount > 0
        ? `${firstCount} overdue, ${otherCount} due soon`
        : `${firstCount} jobs ${statusText}`,
    body: `${getBikeName(bike)}: ${joinNames(tasks, MAX_NAMED_TASKS)}`,
  };
}

export function getDueStatuses(summaries: readonly BikeSummary[]): DueStatuses {
  return toDueStatuses(summaries.flatMap(listDuePlans));
}

/**
 * Returns one reminder for each bike with plans whose status is worse than the one in `announced`.
 */
export function listNewReminders(
  summaries: readonly BikeSummary[],
  announced: DueStatuses,
): Reminder[] {
  return summaries.flatMap(summary => {
    const duePlans = listDuePlans(summary).filter(
      ({plan, status}) => STATUS_SEVERITY[status] > STATUS_SEVERITY[announced[plan.id] ?? 'ok'],
    );
    return createReminder(summary, duePlans) ?? [];
  });
}

/** Returns the reminders that the passing of days alone will cause on a bike, one for each date. */
export function listUpcomingReminders(summary: BikeSummary): DatedReminder[] {
  const plansByDayCount = new Map<number, DuePlan[]>();
  function addPlan(dayCount: number, duePlan: DuePlan): void {
    plansByDayCount.set(dayCount, [...(plansByDayCount.get(dayCount) ?? []), duePlan]);
  }
  // Sorted by name, so that a change of urgency does not reschedule a reminder.
  const plans = [...summary.plans].sort((a, b) => (a.plan.task < b.plan.task ? -1 : 1));
  for (const {plan, status, daysLeft} of plans) {
    if (daysLeft !== undefined && status === 'ok') {
      addPlan(daysLeft - DUE_SOON_DAYS, {plan, status: 'dueSoon'});
    }
    if (daysLeft !== undefined && status !== 'overdue') {
      addPlan(daysLeft + 1, {plan, status: 'overdue'});
    }
  }
  return [...plansByDayCount].flatMap(([dayCount, duePlans]) => {
    const reminder = createReminder(summary, duePlans);
    return reminder ? {...reminder, date: addCalendarDays(summary.today, dayCount)} : [];
  });
}
