import {type CalendarDate} from '../calendar/calendarDate';
import {MS_PER_DAY, MS_PER_MINUTE} from '../calendar/durations';
import {getDateAtOffset} from '../calendar/utcOffset';
import type {Bike} from '../records/garage';

/** Returns the date of `timeMs` at the bike's UTC offset, so that phone and server agree. */
export function getBikeDate(bike: Bike, timeMs: number): CalendarDate {
  return getDateAtOffset(timeMs, bike.utcOffsetMin);
}

/** Returns the last millisecond of `date` at the bike's UTC offset. */
export function getEndOfBikeDate(bike: Bike, date: CalendarDate): number {
  return Date.parse(date) + MS_PER_DAY - 1 - bike.utcOffsetMin * MS_PER_MINUTE;
}
