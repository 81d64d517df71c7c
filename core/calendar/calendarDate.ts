import {addDays} from 'date-fns/addDays';
import {lightFormat} from 'date-fns/lightFormat';
import {parseISO} from 'date-fns/parseISO';
import {MS_PER_DAY} from './durations';

/** A day in the rider's own calendar, as `YYYY-MM-DD`. It has no time zone. */
export type CalendarDate = string;

/** Returns the calendar date of `instant` in the local time zone. */
export function toCalendarDate(instant: Date | number | string): CalendarDate {
  return lightFormat(new Date(instant), 'yyyy-MM-dd');
}

/** Returns local midnight at the start of `date`. */
export function toLocalMidnight(date: CalendarDate): Date {
  return parseISO(date);
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(toLocalMidnight(date), dayCount));
}

/** Returns `end - start` in days. Both parse as UTC, so daylight saving has no effect. */
export function countDaysBetween(start: CalendarDate, end: CalendarDate): number {
  return (Date.parse(end) - Date.parse(start)) / MS_PER_DAY;
}
