import {type CalendarDate, addCalendarDays, toCalendarDate, toLocalMidnight} from '../calendar/calendarDate';
import type {ServiceRecord} from '../records/garage';
import {type HourLedger, findMeterAt, stampReading} from './hourLedger';

/** Where a service sits in the hour ledger. */
export type ServicePlacement = Required<Pick<ServiceRecord, 'readAt' | 'meterId'>>;

/** A service dated today follows the latest reading. An earlier one goes at the end of its day. */
export function placeService(ledger: HourLedger, date: CalendarDate, nowMs: number): ServicePlacement {
  if (date >= toCalendarDate(nowMs)) {
    return {readAt: stampReading(ledger, nowMs), meterId: ledger.meterId};
  }
  const endOfDayMs = toLocalMidnight(addCalendarDays(date, 1)).getTime() - 1;
  return {readAt: new Date(endOfDayMs).toISOString(), meterId: findMeterAt(ledger, endOfDayMs).id};
}
