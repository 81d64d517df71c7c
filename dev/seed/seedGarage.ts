import {toCalendarDate} from '@roostline/core/calendar/calendarDate';
import {MS_PER_DAY} from '@roostline/core/calendar/durations';
import {getLocalUtcOffsetMin} from '@roostline/core/calendar/utcOffset';
import {suggestPlans} from '@roostline/core/garage/guidance/suggestPlans';
import {deriveId} from '@roostline/core/records/deriveId';
import type {ApiRider} from '../server/signInRider';
import type {Stack} from '../server/startStack';
import {DEMO_GARAGE} from './demoGarage';
import {type DemoBike, getDemoBikeId} from './demoRider';

const LATEST_READING_AGE_DAYS = 2;

async function seedBike(rider: ApiRider, demoBike: DemoBike, nowMs: number): Promise<void> {
  const {bike, readingIntervalDays, readings, services} = DEMO_GARAGE[demoBike];
  const bikeId = getDemoBikeId(rider, demoBike);

  /** Index -1 is the day on which the bike was added. */
  function getReadingTime(index: number): string {
    const ageDays = LATEST_READING_AGE_DAYS + (readings.length - 1 - index) * readingIntervalDays;
    return new Date(nowMs - ageDays * MS_PER_DAY).toISOString();
  }

  await rider.putRecord('bikes', {
    ...bike,
    id: bikeId,
    createdAt: getReadingTime(-1),
    utcOffsetMin: getLocalUtcOffsetMin(nowMs),
  });
  const plans = suggestPlans(bike, 'normal')
    .filter(suggestion => suggestion.isSelected)
    .map(suggestion => ({...suggestion, id: deriveId(bikeId, suggestion.taskKey), bikeId}));
  for (const plan of plans) {
    await rider.putRecord('servicePlans', plan);
  }
  for (const [index, hours] of readings.entries()) {
    const id = deriveId(bikeId, `reading-${index}`);
    await rider.putRecord('hourReadings', {
      id,
      bikeId,
      hours,
      readAt: getReadingTime(index),
      source: 'manual',
    });
  }
  for (const {hours, tasks, parts, cost, notes = ''} of services) {
    const readAt = getReadingTime(readings.indexOf(hours));
    const coveredPlans = plans.filter(plan => tasks.includes(plan.taskKey));
    await rider.putRecord('serviceRecords', {
      id: deriveId(bikeId, `service-${hours}`),
      bikeId,
      date: toCalendarDate(readAt),
      readAt: new Date(Date.parse(readAt) + 1).toISOString(),
      hours,
      planIds: coveredPlans.map(plan => plan.id),
      taskNames: Object.fromEntries(coveredPlans.map(plan => [plan.id, plan.task])),
      parts: Object.entries(parts).map(([name, qty]) => ({name, qty})),
      cost,
      currency: 'EUR',
      notes,
      photoUrls: [],
    });
  }
}

export async function seedGarage(stack: Stack, rider: ApiRider): Promise<void> {
  const demoBikes = Object.keys(DEMO_GARAGE) as DemoBike[];
  await Promise.all(demoBikes.map(demoBike => seedBike(rider, demoBike, stack.clock.now())));
}
