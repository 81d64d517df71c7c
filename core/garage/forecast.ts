import {type CalendarDate, addCalendarDays} from '../calendar/calendarDate';
import type {PlanProgress} from './planStatus';
import type {Usage} from './usage';

/** Beyond this count, a date is easier to plan with. */
const MAX_RIDE_COUNT = 5;
/** Recent use says little about next year. */
const MAX_ESTIMATE_DAYS = 365;

export type Forecast =
  {kind: 'rides'; rideCount: number} | {kind: 'estimatedDate' | 'dueDate'; date: CalendarDate};

/**
 * Returns when a plan falls due. Undefined if it is due already, or depends on hours and there is
 * too little history.
 */
export function forecastPlan(
  {tenthsLeft = Infinity, daysLeft = Infinity, limitedBy}: PlanProgress,
  {tenthsPerDay, tenthsPerRide}: Usage,
  today: CalendarDate,
): Forecast | undefined {
  if (tenthsLeft <= 0 || daysLeft <= 0) {
    return undefined;
  }
  const estimatedDays = tenthsPerDay ? Math.ceil(tenthsLeft / tenthsPerDay) : Infinity;
  const isDateFirst = tenthsPerDay ? daysLeft < estimatedDays : limitedBy === 'days';
  if (isDateFirst) {
    return {kind: 'dueDate', date: addCalendarDays(today, daysLeft)};
  }
  const rideCount = tenthsPerRide ? Math.max(1, Math.round(tenthsLeft / tenthsPerRide)) : Infinity;
  if (rideCount <= MAX_RIDE_COUNT) {
    return {kind: 'rides', rideCount};
  }
  if (estimatedDays <= MAX_ESTIMATE_DAYS) {
    return {kind: 'estimatedDate', date: addCalendarDays(today, estimatedDays)};
  }
  return undefined;
}
