import type {CalendarDate} from './calendarDate';
import {MS_PER_MINUTE} from './durations';

/** Returns the minutes that the local time zone is ahead of UTC at `timeMs`. */
export function getLocalUtcOffsetMin(timeMs: number): number {
  // Subtracting from 0 avoids -0 in UTC.
  return 0 - new Date(timeMs).getTimezoneOffset();
}

/** Returns a date whose UTC fields are the wall-clock time at `utcOffsetMin`. */
export function toWallClock(timeMs: number, utcOffsetMin: number): Date {
  return new Date(timeMs + utcOffsetMin * MS_PER_MINUTE);
}

export function getDateAtOffset(timeMs: number, utcOffsetMin: number): CalendarDate {
  return toWallClock(timeMs, utcOffsetMin).toISOString().slice(0, 10);
}
