import type {ServicePlan} from '../records/garage';
import type {Formatter} from '../units/createFormatter';
import type {MaintenanceStatus, PlanProgress} from './planStatus';
import {toHours} from './tenths';

const DAYS_PER_YEAR = 365;

export const STATUS_LABELS: Record<MaintenanceStatus, string> = {
  ok: 'OK',
  dueSoon: 'Due soon',
  overdue: 'Overdue',
};

/** `2.6 h left`, `1.4 h over`, `12 days left` or `Due today`, for the interval that decides the status. */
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
