import type {CalendarDate} from '../calendar/calendarDate';
import type {Bike, HourReading} from '../records/garage';
import {getEndOfBikeDate} from './bikeCalendar';
import {toHours, toTenths} from './tenths';

export interface Meter {
  /** The bike's id for its first meter, else the id of the reading that introduced the meter. */
  id: string;
  fittedAtMs: number;
  /** Lifetime hours minus the meter's own reading. */
  offsetTenths: number;
}

export interface LedgerEntry {
  /** The id of the bike, reading or service record that the entry comes from. */
  id: string;
  kind: 'start' | 'manual' | 'ride' | 'service' | 'wrongReading' | 'newMeter';
  timeMs: number;
  meterTenths: number;
  lifetimeTenths: number;
}

export interface HourLedger {
  bike: Bike;
  /** Oldest first, beginning with the starting hours. */
  entries: LedgerEntry[];
  latestEntry: LedgerEntry;
  /** Oldest first. */
  meters: [Meter, ...Meter[]];
  /** The current meter. Store it beside any hours that are read on it. */
  meterId: string;
  currentHours: number;
  lifetimeHours: number;
}

/**
 * Hours as a record stores them. Without a valid `meterId`, the meter in use when they were read
 * applies.
 */
export interface RecordedHours {
  hours: number;
  date: CalendarDate;
  meterId?: string;
  readAt?: string;
  updatedAt?: string;
}

/** The part of a service record that the ledger reads. */
export type ServiceReading = RecordedHours & {id: string};

type LedgerEvent = {id: string; timeMs: number} & (
  {reading: HourReading} | {service: ServiceReading}
);

/** Returns `readAt`, else the latest time at which the hours can have been read. */
export function getRecordedTimeMs(bike: Bike, {readAt, date, updatedAt}: RecordedHours): number {
  return readAt
    ? Date.parse(readAt)
    : Math.min(getEndOfBikeDate(bike, date), updatedAt ? Date.parse(updatedAt) : Infinity);
}

function listEvents(
  bike: Bike,
  readings: readonly HourReading[],
  services: readonly ServiceReading[],
): LedgerEvent[] {
  return [
    ...readings
      .filter(reading => !reading.voidedAt)
      .map(reading => ({id: reading.id, timeMs: Date.parse(reading.readAt), reading})),
    ...services.map(service => ({
      id: service.id,
      timeMs: getRecordedTimeMs(bike, service),
      service,
    })),
  ].sort((a, b) => a.timeMs - b.timeMs || (a.id < b.id ? -1 : 1));
}

/**
 * Replays a bike's records in order of (time, id), so the order of the inputs has no effect.
 * A manual reading sets the meter, a ride adds to it, and a service above the meter raises it.
 */
export function buildHourLedger(
  bike: Bike,
  readings: readonly HourReading[],
  services: readonly ServiceReading[],
): HourLedger {
  let meter: Meter = {id: bike.id, fittedAtMs: -Infinity, offsetTenths: 0};
  let latestEntry: LedgerEntry = {
    id: bike.id,
    kind: 'start',
    timeMs: Date.parse(bike.createdAt),
    meterTenths: toTenths(bike.startingHours),
    lifetimeTenths: toTenths(bike.startingHours),
  };
  const meters: HourLedger['meters'] = [meter];
  const entries = [latestEntry];

  function addEntry(
    {id, timeMs}: LedgerEvent,
    kind: LedgerEntry['kind'],
    meterTenths: number,
  ): void {
    latestEntry = {id, kind, timeMs, meterTenths, lifetimeTenths: meterTenths + meter.offsetTenths};
    entries.push(latestEntry);
  }

  for (const event of listEvents(bike, readings, services)) {
    if ('service' in event) {
      const {hours, meterId = meter.id} = event.service;
      if (meterId === meter.id && toTenths(hours) > latestEntry.meterTenths) {
        addEntry(event, 'service', toTenths(hours));
      }
      continue;
    }
    const {hours, addedHours, correction, source} = event.reading;
    const meterTenths =
      addedHours === undefined ? toTenths(hours) : latestEntry.meterTenths + toTenths(addedHours);
    if (correction === 'newMeter') {
      const offsetTenths = latestEntry.lifetimeTenths - meterTenths;
      meter = {id: event.id, fittedAtMs: event.timeMs, offsetTenths};
      meters.push(meter);
    }
    addEntry(event, correction ?? source, meterTenths);
  }

  return {
    bike,
    entries,
    latestEntry,
    meters,
    meterId: meter.id,
    currentHours: toHours(latestEntry.meterTenths),
    lifetimeHours: toHours(latestEntry.lifetimeTenths),
  };
}

export function findMeterAt({meters}: HourLedger, timeMs: number): Meter {
  return meters.filter(meter => meter.fittedAtMs <= timeMs).at(-1) ?? meters[0];
}

export function findMeterOf(ledger: HourLedger, recorded: RecordedHours): Meter {
  return (
    ledger.meters.find(meter => meter.id === recorded.meterId) ??
    findMeterAt(ledger, getRecordedTimeMs(ledger.bike, recorded))
  );
}

export function toLifetimeTenths(ledger: HourLedger, recorded: RecordedHours): number {
  return toTenths(recorded.hours) + findMeterOf(ledger, recorded).offsetTenths;
}

/**
 * Returns the `readAt` for a reading taken now. It sorts last even if another phone's clock ran
 * ahead.
 */
export function stampReading(ledger: HourLedger, nowMs: number): string {
  return new Date(Math.max(nowMs, ledger.latestEntry.timeMs + 1)).toISOString();
}

/** Returns what the meter read at `timeMs`. */
export function getHoursAt({entries, bike}: HourLedger, timeMs: number): number {
  const entry = entries.filter(candidate => candidate.timeMs <= timeMs).at(-1);
  return entry ? toHours(entry.meterTenths) : bike.startingHours;
}
