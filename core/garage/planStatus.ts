import {type CalendarDate, countDaysBetween} from '../calendar/calendarDate';
import type {ServicePlan, ServiceRecord} from '../records/garage';
import {getBikeDate} from './bikeCalendar';
import {type HourLedger, type RecordedHours, findMeterOf, toLifetimeTenths} from './hourLedger';
import {toTenths} from './tenths';

export const DUE_SOON_DAYS = 14;
const DUE_SOON_PERCENT = 10;

export type MaintenanceStatus = 'ok' | 'dueSoon' | 'overdue';

export const STATUS_SEVERITY: Record<MaintenanceStatus, number> = {ok: 0, dueSoon: 1, overdue: 2};

export interface LastDone extends RecordedHours {
  meterId: string;
  source: 'service' | 'baseline' | 'start';
  lifetimeTenths: number;
}

export interface PlanProgress {
  plan: ServicePlan;
  lastDone: LastDone;
  status: MaintenanceStatus;
  /** Negative when overdue; undefined if the plan has no such interval. */
  tenthsLeft?: number;
  daysLeft?: number;
  /**
   * The interval that decides the status: the one with the worse status, else the one more used up.
   */
  limitedBy: 'hours' | 'days';
  /** The used share of that interval; above 1 when overdue. */
  usedFraction: number;
}

interface IntervalProgress {
  remaining?: number;
  status: MaintenanceStatus;
  usedFraction: number;
}

const NO_INTERVAL: IntervalProgress = {status: 'ok', usedFraction: -Infinity};

function createLastDone(
  ledger: HourLedger,
  source: LastDone['source'],
  recorded: RecordedHours,
): LastDone {
  return {
    source,
    hours: recorded.hours,
    date: recorded.date,
    meterId: findMeterOf(ledger, recorded).id,
    lifetimeTenths: toLifetimeTenths(ledger, recorded),
  };
}

/** Sorts by date, then lifetime hours, then id. */
export function sortServicesNewestFirst(
  ledger: HourLedger,
  services: readonly ServiceRecord[],
): ServiceRecord[] {
  return [...services].sort((a, b) => {
    if (a.date !== b.date) {
      return a.date < b.date ? 1 : -1;
    }
    return toLifetimeTenths(ledger, b) - toLifetimeTenths(ledger, a) || (a.id < b.id ? 1 : -1);
  });
}

/**
 * The latest service that covers `plan`, else its typed baseline, else the bike's starting hours
 * and creation date.
 */
export function findLastDone(
  ledger: HourLedger,
  plan: ServicePlan,
  servicesNewestFirst: readonly ServiceRecord[],
): LastDone {
  const service = servicesNewestFirst.find(({planIds}) => planIds.includes(plan.id));
  if (service) {
    return createLastDone(ledger, 'service', service);
  }
  const {bike} = ledger;
  const date = plan.baselineDate ?? getBikeDate(bike, Date.parse(bike.createdAt));
  if (plan.baselineHours !== undefined) {
    const baseline = {
      hours: plan.baselineHours,
      meterId: plan.baselineMeterId,
      date,
      updatedAt: plan.updatedAt,
    };
    return createLastDone(ledger, 'baseline', baseline);
  }
  const start = {hours: bike.startingHours, meterId: bike.id, date};
  return createLastDone(ledger, plan.baselineDate ? 'baseline' : 'start', start);
}

function evaluateInterval(length: number, used: number, dueSoonMargin: number): IntervalProgress {
  const remaining = length - used;
  const usedFraction = used / length;
  if (remaining < 0) {
    return {remaining, usedFraction, status: 'overdue'};
  }
  return {remaining, usedFraction, status: remaining <= dueSoonMargin ? 'dueSoon' : 'ok'};
}

/** Evaluates `plan` at a lifetime reading and a date, which may lie in the future. */
export function evaluatePlan(
  {plan, lastDone}: Pick<PlanProgress, 'plan' | 'lastDone'>,
  lifetimeTenths: number,
  date: CalendarDate,
): PlanProgress {
  const intervalTenths = toTenths(plan.intervalHours ?? 0);
  const usedTenths = lifetimeTenths - lastDone.lifetimeTenths;
  const hours = intervalTenths
    ? evaluateInterval(intervalTenths, usedTenths, (intervalTenths * DUE_SOON_PERCENT) / 100)
    : NO_INTERVAL;
  const days = plan.intervalDays
    ? evaluateInterval(plan.intervalDays, countDaysBetween(lastDone.date, date), DUE_SOON_DAYS)
    : NO_INTERVAL;
  const isLimitedByDays =
    days.status === hours.status
      ? days.usedFraction > hours.usedFraction
      : STATUS_SEVERITY[days.status] > STATUS_SEVERITY[hours.status];
  const {status, usedFraction} = isLimitedByDays ? days : hours;
  return {
    plan,
    lastDone,
    status,
    tenthsLeft: hours.remaining,
    daysLeft: days.remaining,
    limitedBy: isLimitedByDays ? 'days' : 'hours',
    usedFraction: Math.max(0, usedFraction),
  };
}
