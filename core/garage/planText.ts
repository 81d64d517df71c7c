import {type CalendarDate, addCalendarDays} from '../calendar/calendarDate';
import type {ServicePlan} from '../records/garage';
import type {Formatter} from '../units/createFormatter';
import type {BikeSummary} from './bikeSummary';
import {forecastPlan} from './forecast';
import type {MaintenanceStatus, PlanProgress} from './planStatus';
import {toHours} from './tenths';

const DAYS_PER_YEAR = 365;

export const STATUS_LABELS: Record<MaintenanceStatus, string> = {
  ok: 'OK',
  dueSoon: 'Due soon',
  overdue: 'Overdue',
};

/**
 * `2.6 h left`, `1.4 h over`, `12 days left` or `Due today`, for the interval that decides the
 * status.
 */
export function describeRemaining(progress: PlanProgress, formatter: Formatter): string {
  const isInDays = progress.limitedBy === 'days';
  const remaining = isInDays ? progress.daysLeft : progress.tenthsLeft;
  if (remaining === undefined) {
    return 'No interval';
  }
  if (remaining === 0) {
    return isInDays ? 'Due today' : 'Due now';
  }
  const amount = isInDays
    ? formatter.formatCount(Math.abs(remaining), 'day')
    : formatter.formatHours(toHours(Math.abs(remaining))).text;
  return `${amount} ${remaining < 0 ? 'over' : 'left'}`;
}

function describeDays(dayCount: number, formatter: Formatter): string {
  return dayCount % DAYS_PER_YEAR === 0
    ? formatter.formatCount((dayCount / DAYS_PER_YEAR) * 12, 'month')
    : formatter.formatCount(dayCount, 'day');
}

/** `Every 30 h or 12 months`. */
export function describeInterval(
  {intervalHours, intervalDays}: Pick<ServicePlan, 'intervalHours' | 'intervalDays'>,
  formatter: Formatter,
): string {
  const intervals = [
    intervalHours && `${intervalHours} h`,
    intervalDays && describeDays(intervalDays, formatter),
  ].filter(Boolean);
  return intervals.length > 0 ? `Every ${intervals.join(' or ')}` : 'As needed';
}

/** Omits the year if it is the current one. */
export function describeDate(
  date: CalendarDate,
  today: CalendarDate,
  formatter: Formatter,
): string {
  return formatter.formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'dayMonth' : 'full');
}

/** `about 3 rides`, `about 16 May` or `due 16 May`. */
export function describeForecast(
  progress: PlanProgress,
  {usage, today}: BikeSummary,
  formatter: Formatter,
): string | undefined {
  const forecast = forecastPlan(progress, usage, today);
  if (!forecast) {
    return undefined;
  }
  if (forecast.kind === 'rides') {
    return `about ${formatter.formatCount(forecast.rideCount, 'ride')}`;
  }
  return `${forecast.kind === 'dueDate' ? 'due' : 'about'} ${describeDate(forecast.date, today, formatter)}`;
}

/**
 * `last at 65.0 h`, `last on 8 Mar`, or `from 12.0 h` where the bike's start stands in for that
 * figure.
 */
export function describeLastDone(
  {plan, lastDone}: PlanProgress,
  {ledger, today}: BikeSummary,
  formatter: Formatter,
): string {
  const isFromService = lastDone.source === 'service';
  // A figure from a replaced meter would look wrong beside the current reading.
  if (plan.intervalHours === undefined || lastDone.meterId !== ledger.meterId) {
    const isDateKnown = isFromService || plan.baselineDate !== undefined;
    return `${isDateKnown ? 'last on' : 'from'} ${describeDate(lastDone.date, today, formatter)}`;
  }
  const areHoursKnown = isFromService || plan.baselineHours !== undefined;
  return `${areHoursKnown ? 'last at' : 'from'} ${formatter.formatHours(lastDone.hours).text}`;
}

/** `A`, `A and B`, or `A, B and 2 more` when there are more than `maxCount`. */
export function joinNames(names: readonly string[], maxCount: number): string {
  const shownNames =
    names.length > maxCount
      ? [...names.slice(0, maxCount), `${names.length - maxCount} more`]
      : names;
  return [shownNames.slice(0, -1).join(', '), shownNames.at(-1)].filter(Boolean).join(' and ');
}

/** `89.0 h or 4 May 2027`. Omits hours that lie before the current meter's zero. */
export function describeDuePoint(
  progress: PlanProgress,
  summary: BikeSummary,
  formatter: Formatter,
): string {
  const {tenthsLeft = -Infinity, daysLeft} = progress;
  const dueTenths = summary.ledger.latestEntry.meterTenths + tenthsLeft;
  return [
    dueTenths >= 0 && formatter.formatHours(toHours(dueTenths)).text,
    daysLeft !== undefined && formatter.formatDate(addCalendarDays(summary.today, daysLeft)),
  ]
    .filter(Boolean)
    .join(' or ');
}
