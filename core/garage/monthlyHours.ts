import {addMonths} from 'date-fns/addMonths';
import {startOfMonth} from 'date-fns/startOfMonth';
import {toCalendarDate, toLocalMidnight} from '../calendar/calendarDate';
import type {BikeSummary} from './bikeSummary';
import {toHours} from './tenths';
import {countTenthsBetween, listUsageIntervals} from './usage';

const MONTH_COUNT = 12;

/** Oldest first, ending with the current month. */
export function listMonthlyHours({
  ledger,
  today,
}: BikeSummary): {firstDate: string; hours: number}[] {
  const intervals = listUsageIntervals(ledger);
  return Array.from({length: MONTH_COUNT}, (_, index) => {
    const start = addMonths(startOfMonth(toLocalMidnight(today)), index + 1 - MONTH_COUNT);
    const tenths = countTenthsBetween(intervals, start.getTime(), addMonths(start, 1).getTime());
    return {firstDate: toCalendarDate(start), hours: toHours(tenths)};
  });
}
