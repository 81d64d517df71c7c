import {randomUUID} from 'node:crypto';
import {toCalendarDate} from '@roostline/core/calendar/calendarDate';
import {summarizeBike} from '@roostline/core/garage/bikeSummary';
import {buildHourLedger} from '@roostline/core/garage/hourLedger';
import {buildBike, buildReading} from './builders';

export function buildPlan(bikeId, overrides = {}) {
  return {id: randomUUID(), bikeId, task: 'Oil change', intervalHours: 15, ...overrides};
}

export function buildService(bikeId, overrides = {}) {
  return {
    id: randomUUID(),
    bikeId,
    date: toCalendarDate(Date.now()),
    hours: 0,
    planIds: [],
    parts: [],
    currency: 'EUR',
    notes: '',
    photoUrls: [],
    ...overrides,
  };
}

/** A manual reading at noon UTC, for `buildSummary`. */
export function readMeterOn(date, hours, overrides = {}) {
  return {readAt: `${date}T12:00:00.000Z`, hours, ...overrides};
}

export function addRideOn(date, addedHours) {
  return readMeterOn(date, 0, {source: 'ride', addedHours});
}

/**
 * Evaluates a bike added on 1 January 2026. Each record is given as overrides; a service covers
 * every plan by default.
 */
export function buildSummary({
  bike,
  readings = [],
  plans = [{}],
  services = [],
  today = '2026-06-01',
}) {
  const updatedAt = '2030-01-01T00:00:00.000Z';
  const bikeRecord = buildBike({createdAt: '2026-01-01T10:00:00.000Z', utcOffsetMin: 0, ...bike});
  const planRecords = plans.map(plan => buildPlan(bikeRecord.id, plan));
  const planIds = planRecords.map(plan => plan.id);
  const readingRecords = readings.map(reading => buildReading(bikeRecord.id, reading));
  const serviceRecords = services.map(service =>
    buildService(bikeRecord.id, {planIds, updatedAt, ...service}),
  );
  const ledger = buildHourLedger(bikeRecord, readingRecords, serviceRecords);
  return summarizeBike(ledger, planRecords, serviceRecords, today);
}

/** Stores a bike and its plans through the API. */
export async function putBikeWithPlans(rider, {bike, plans = [{}]} = {}) {
  const bikeRecord = await rider.putRecord('bikes', buildBike(bike));
  const planRecords = await Promise.all(
    plans.map(plan => rider.putRecord('servicePlans', buildPlan(bikeRecord.id, plan))),
  );
  return {bikeId: bikeRecord.id, planIds: planRecords.map(plan => plan.id)};
}
