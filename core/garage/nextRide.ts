import type {CalendarDate} from '../calendar/calendarDate';
import type {Formatter} from '../units/createFormatter';
import type {BikeSummary} from './bikeSummary';
import {type PlanProgress, evaluatePlan} from './planStatus';
import {toTenths} from './tenths';

export interface PlannedRide {
  date: CalendarDate;
  hours: number;
}

export interface RideJob {
  /** The plan as it stands today. */
  progress: PlanProgress;
  /**
   * `dueByDate` and `dueByHours` fall due by the end of the ride; `dueAfter` is only due soon by
   * then.
   */
  reason: 'overdue' | 'dueByDate' | 'dueByHours' | 'dueAfter';
}

function findReason(current: PlanProgress, projected: PlanProgress): RideJob['reason'] | undefined {
  const {tenthsLeft = Infinity, daysLeft = Infinity} = projected;
  if (current.status === 'overdue') {
    return 'overdue';
  }
  if (daysLeft <= 0) {
    return 'dueByDate';
  }
  if (tenthsLeft <= 0) {
    return 'dueByHours';
  }
  return projected.status === 'dueSoon' ? 'dueAfter' : undefined;
}

/** Lists what is due or will fall due on a bike by the end of `ride`, most urgent first. */
export function listRideJobs({plans, ledger}: BikeSummary, ride: PlannedRide): RideJob[] {
  const lifetimeTenths = ledger.latestEntry.lifetimeTenths + toTenths(ride.hours);
  return plans.flatMap(progress => {
    const reason = findReason(progress, evaluatePlan(progress, lifetimeTenths, ride.date));
    return reason ? {progress, reason} : [];
  });
}

/** `1 job overdue, 2 due within 3 h`. */
export function describeRideJobs(
  jobs: readonly RideJob[],
  ride: PlannedRide,
  formatter: Formatter,
): string {
  const countJobs = (reason: RideJob['reason']): number =>
    jobs.filter(job => job.reason === reason).length;
  const overdueCount = countJobs('overdue');
  const dueCount = countJobs('dueByDate') + countJobs('dueByHours');
  const dueText =
    countJobs('dueByDate') > 0
      ? `due by ${formatter.formatDate(ride.date, 'dayMonth')}`
      : `due within ${ride.hours} h`;
  if (overdueCount > 0) {
    const overdueText = `${formatter.formatCount(overdueCount, 'job')} overdue`;
    return dueCount > 0 ? `${overdueText}, ${dueCount} ${dueText}` : overdueText;
  }
  return `${dueCount > 0 ? formatter.formatCount(dueCount, 'job') : 'Nothing'} ${dueText}`;
}
