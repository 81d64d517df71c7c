import {format} from 'date-fns/format';
import {type CalendarDate, toLocalMidnight} from '../calendar/calendarDate';
import {SEC_PER_HOUR} from '../calendar/durations';
import {getLocalUtcOffsetMin, toWallClock} from '../calendar/utcOffset';

function splitDuration(durationSec: number): {hours: number; minutes: number; seconds: number} {
  const total = Math.max(0, Math.round(durationSec));
  return {
    hours: Math.floor(total / SEC_PER_HOUR),
    minutes: Math.floor(total / 60) % 60,
    seconds: total % 60,
  };
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** `23:36` or `2:04:10`. */
export function formatStopwatch(durationSec: number): string {
  const {hours, minutes, seconds} = splitDuration(durationSec);
  const leading = hours > 0 ? `${hours}:${padTwoDigits(minutes)}` : minutes;
  return `${leading}:${padTwoDigits(seconds)}`;
}

/** The two largest units: `45 s`, `5 min 12 s` or `1 h 20 min`. */
export function formatDuration(durationSec: number): string {
  const {hours, minutes, seconds} = splitDuration(durationSec);
  if (hours > 0) {
    return minutes > 0 ? `${hours} h ${minutes} min` : `${hours} h`;
  }
  if (minutes > 0) {
    return seconds > 0 ? `${minutes} min ${seconds} s` : `${minutes} min`;
  }
  return `${seconds} s`;
}

const DATE_PATTERNS = {
  full: 'd MMM yyyy',
  dayMonth: 'd MMM',
  weekday: 'EEE d MMM',
  month: 'MMMM',
  monthYear: 'MMMM yyyy',
};

export function formatDate(date: CalendarDate, style: keyof typeof DATE_PATTERNS = 'full'): string {
  return format(toLocalMidnight(date), DATE_PATTERNS[style]);
}

/** Time of day of `instant` at `utcOffsetMin`, which defaults to the local time zone. */
export function formatTimeOfDay(
  instant: number | string,
  uses24HourClock: boolean,
  utcOffsetMin?: number,
): string {
  const timeMs = new Date(instant).getTime();
  const wallClock = toWallClock(timeMs, utcOffsetMin ?? getLocalUtcOffsetMin(timeMs));
  const hours = wallClock.getUTCHours();
  const minutes = padTwoDigits(wallClock.getUTCMinutes());
  return uses24HourClock
    ? `${padTwoDigits(hours)}:${minutes}`
    : `${hours % 12 || 12}:${minutes} ${hours < 12 ? 'am' : 'pm'}`;
}
