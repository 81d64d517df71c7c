import {type CalendarDate} from '../calendar/calendarDate';
import {MS_PER_DAY} from '../calendar/durations';
import {getEndOfBikeDate} from './bikeCalendar';
import type {HourLedger, LedgerEntry} from './hourLedger';

const WINDOW_DAYS = 90;
const MIN_HISTORY_DAYS = 14;
const MIN_SAMPLE_COUNT = 3;

/** A bike's recent use. A field is undefined when there is too little history for it. */
export interface Usage {
  tenthsPerDay?: number;
  tenthsPerRide?: number;
}

/** Hours ridden between two consecutive ledger entries. */
export interface UsageInterval {
  startMs: number;
  endMs: number;
  tenths: number;
  isRide: boolean;
}

/**
 * Newest first. Neither a correction nor the part of a reading that was later corrected counts as
 * use.
 */
export function listUsageIntervals({entries, latestEntry}: HourLedger): UsageInterval[] {
  const intervals: UsageInterval[] = [];
  let later: LedgerEntry = latestEntry;
  let laterTenths = later.lifetimeTenths;
  for (const earlier of entries.slice(0, -1).reverse()) {
    const earlierTenths = Math.min(earlier.lifetimeTenths, laterTenths);
    const isRide = later.kind === 'ride';
    if (later.kind !== 'wrongReading' && laterTenths > earlierTenths) {
      intervals.push({
        startMs: isRide ? later.timeMs : Math.min(earlier.timeMs, later.timeMs),
        endMs: later.timeMs,
        tenths: laterTenths - earlierTenths,
        isRide,
      });
    }
    later = earlier;
    laterTenths = earlierTenths;
  }
  return intervals;
}

/** Sums the use after `fromMs` up to `toMs`, prorating intervals that cross either bound. */
export function countTenthsBetween(
  intervals: readonly UsageInterval[],
  fromMs: number,
  toMs: number,
): number {
  let totalTenths = 0;
  for (const {startMs, endMs, tenths} of intervals) {
    if (endMs > fromMs && startMs <= toMs) {
      const overlapMs = Math.min(endMs, toMs) - Math.max(startMs, fromMs);
      totalTenths += endMs === startMs ? tenths : (tenths * overlapMs) / (endMs - startMs);
    }
  }
  return totalTenths;
}

function getMedian(values: number[]): number | undefined {
  return [...values].sort((a, b) => a - b)[Math.floor(values.length / 2)];
}

export function measureUsage(ledger: HourLedger, today: CalendarDate): Usage {
  const windowEndMs = getEndOfBikeDate(ledger.bike, today);
  const windowStartMs = windowEndMs - WINDOW_DAYS * MS_PER_DAY;
  const intervals = listUsageIntervals(ledger).filter(interval => interval.endMs > windowStartMs);
  const rideTenths = intervals.filter(interval => interval.isRide).map(ride => ride.tenths);
  const historyStartMs = Math.min(
    Date.parse(ledger.bike.createdAt),
    intervals.at(-1)?.startMs ?? Infinity,
  );
  const dayCount = Math.min(WINDOW_DAYS, (windowEndMs - historyStartMs) / MS_PER_DAY);
  const totalTenths = countTenthsBetween(intervals, windowStartMs, Infinity);
  const hasHistory = intervals.length >= MIN_SAMPLE_COUNT && dayCount >= MIN_HISTORY_DAYS;
  return {
    tenthsPerDay: hasHistory ? totalTenths / dayCount : undefined,
    tenthsPerRide: rideTenths.length >= MIN_SAMPLE_COUNT ? getMedian(rideTenths) : undefined,
  };
}
