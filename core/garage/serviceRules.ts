import {
  type CalendarDate,
  addCalendarDays,
  toCalendarDate,
  toLocalMidnight,
} from '../calendar/calendarDate';
import type {HourReading, ServiceRecord} from '../records/garage';
import type {Formatter} from '../units/createFormatter';
import type {BikeSummary} from './bikeSummary';
import {
  type HourLedger,
  type ServiceReading,
  buildHourLedger,
  findMeterAt,
  findMeterOf,
  getRecordedTimeMs,
  stampReading,
  toLifetimeTenths,
} from './hourLedger';
import {findRangeError} from './readingRules';

/** Where a service sits in the hour ledger. */
export type ServicePosition = Required<Pick<ServiceRecord, 'readAt' | 'meterId'>>;

export interface ServiceEffect {
  /** What the meter will read once the service is saved. */
  currentHours: number;
  error?: string;
}

/**
 * A service dated today follows the latest reading. An earlier one goes at the end of its day, and
 * `storedService` keeps its position.
 */
export function getServicePosition(
  ledger: HourLedger,
  date: CalendarDate,
  nowMs: number,
  storedService?: ServiceRecord,
): ServicePosition {
  if (storedService?.date === date) {
    const readAt = new Date(getRecordedTimeMs(ledger.bike, storedService)).toISOString();
    return {readAt, meterId: findMeterOf(ledger, storedService).id};
  }
  if (date >= toCalendarDate(nowMs)) {
    return {readAt: stampReading(ledger, nowMs), meterId: ledger.meterId};
  }
  const endOfDayMs = toLocalMidnight(addCalendarDays(date, 1)).getTime() - 1;
  return {readAt: new Date(endOfDayMs).toISOString(), meterId: findMeterAt(ledger, endOfDayMs).id};
}

/** Replays the ledger with `service` added or replaced, and checks its hours against the result. */
export function previewService(
  {bike, ledger, services}: BikeSummary,
  readings: readonly HourReading[],
  service: ServiceReading,
  formatter: Formatter,
): ServiceEffect {
  const otherServices = services.filter(({id}) => id !== service.id);
  const nextLedger = buildHourLedger(bike, readings, [...otherServices, service]);
  const {currentHours} = nextLedger;
  if (toLifetimeTenths(nextLedger, service) > nextLedger.latestEntry.lifetimeTenths) {
    return {currentHours, error: 'That is above a later reading. Check the hours and the date'};
  }
  const isRaised = currentHours > ledger.currentHours;
  return {
    currentHours,
    error: isRaised ? findRangeError(ledger.currentHours, currentHours, formatter) : undefined,
  };
}
