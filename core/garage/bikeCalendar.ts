import {type CalendarDate, MS_PER_DAY} from '../calendar/calendarDate';
import type {Bike} from '../records/garage';

const MS_PER_MINUTE = 60_000;

/** Returns the date of `timeMs` at the bike's UTC offset, so that phone and server agree. */
export function getBikeDate(bike: Bike, timeMs: number): CalendarDate {
  return new Date(timeMs + bike.utcOffsetMin * MS_PER_MINUTE).toISOString().slice(0, 10);
}

/** Returns the last millisecond of `date` at the bike's UTC offset. */
export function getEndOfBikeDate(bike: Bike, date: CalendarDate): number {
  return Date.parse(date) + MS_PER_DAY - 1 - bike.utcOffsetMin * MS_PER_MINUTE;
}
