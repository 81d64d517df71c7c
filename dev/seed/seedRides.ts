import {MS_PER_MINUTE} from '@roostline/core/calendar/durations';
import {getRideHours, getRideReadingId} from '@roostline/core/garage/rideHours';
import type {TrackPoint} from '@roostline/core/geo/point';
import {findCurrentSetup} from '@roostline/core/pitCard/currentSetup';
import {deriveId} from '@roostline/core/records/deriveId';
import {type RecordKind, type RecordOf, recordKinds} from '@roostline/core/records/kinds';
import type {Ride} from '@roostline/core/records/rides';
import {addMinutes, previousSunday, startOfDay, subDays} from 'date-fns';
import {getCircuitLap, getTrailPoints} from '../practiceArea/trails';
import {simulateRide} from '../rides/simulateRide';
import type {ApiRider} from '../server/signInRider';
import type {Stack} from '../server/startStack';
import {getDemoBikeId} from './demoRider';
import {
  CIRCUIT_OUTINGS,
  type CircuitOuting,
  type Outing,
  TRAIL_OUTINGS,
  type TrailOuting,
} from './demoSeason';
import {uploadRide} from './uploadRide';

const MOTO_INTERVAL_MS = 50 * MS_PER_MINUTE;
const SPUR_LENGTH_M = 280;

/** Weekend rides end before the garage's latest meter readings, and yesterday's ride after them. */
function getStartTime({weeksAgo, isSunday}: Outing, seed: number, nowMs: number): number {
  const latestSunday = previousSunday(subDays(nowMs, 2));
  const day =
    weeksAgo === undefined
      ? subDays(nowMs, 1)
      : subDays(latestSunday, weeksAgo * 7 + (isSunday ? 0 : 1));
  return addMinutes(startOfDay(day), 9 * 60 + 40 + ((seed * 47) % 240)).getTime();
}

function simulateTrail(
  {trails, stops = [], turnarounds = []}: TrailOuting,
  seed: number,
  startT: number,
): TrackPoint[] {
  return simulateRide({
    path: trails.flatMap((name, index) => getTrailPoints(name).slice(index === 0 ? 0 : 1)),
    seed,
    startT,
    style: 'trail',
    cruiseKph: 28 + (seed % 5) * 2,
    halts: stops.map(({atKm, minutes}) => ({atM: atKm * 1000, durationSec: minutes * 60 + seed})),
    turnarounds: turnarounds.flatMap(({atKm}) =>
      atKm ? {atM: atKm * 1000, retraceM: SPUR_LENGTH_M + seed * 15} : [],
    ),
  }).points;
}

/** The rider gets a little faster over the season. */
function simulateCircuit(
  {lapCounts, weeksAgo = 0}: CircuitOuting,
  seed: number,
  startT: number,
): TrackPoint[] {
  return lapCounts.flatMap((lapCount, segment) =>
    simulateRide({
      path: getCircuitLap(),
      seed: seed * 10 + segment,
      startT: startT + segment * MOTO_INTERVAL_MS,
      style: 'motocross',
      cruiseKph: 58 - weeksAgo * 0.4,
      lapCount,
    }).points.map(point => ({...point, segment})),
  );
}

async function listRecords<Kind extends RecordKind>(
  rider: ApiRider,
  kind: Kind,
): Promise<RecordOf<Kind>[]> {
  return (await rider.http.get(recordKinds[kind].path)).data.items;
}

/** The ledger derives a ride reading's meter value from `addedHours`. */
async function addRideHours(rider: ApiRider, ride: Ride, bikeId: string): Promise<void> {
  await rider.putRecord('hourReadings', {
    id: getRideReadingId(ride.id),
    bikeId,
    rideId: ride.id,
    source: 'ride',
    hours: 0,
    addedHours: getRideHours(ride),
    readAt: ride.endedAt,
  });
}

export async function seedRides(stack: Stack, rider: ApiRider): Promise<void> {
  const routes = await listRecords(rider, 'routes');
  const setups = await listRecords(rider, 'bikeSetups');

  async function seedOuting(outing: TrailOuting | CircuitOuting, seed: number): Promise<void> {
    const {name, notes, weeksAgo} = outing;
    const isTrail = 'trails' in outing;
    const startT = getStartTime(outing, seed, stack.clock.now());
    const bikeId = getDemoBikeId(rider, isTrail ? 'ktm' : outing.bike);
    const details = {
      id: deriveId(rider.id, `demo-ride-${seed}`),
      name,
      notes,
      bikeId,
      setupId: findCurrentSetup(setups.filter(setup => setup.bikeId === bikeId))?.id,
      routeId: routes.find(route => route.name === name)?.id,
    };
    const ride = isTrail
      ? await uploadRide(rider, details, simulateTrail(outing, seed, startT), {
          stop: outing.stops,
          turnaround: outing.turnarounds,
        })
      : await uploadRide(rider, details, simulateCircuit(outing, seed, startT));
    if (weeksAgo !== undefined) {
      await addRideHours(rider, ride, bikeId);
    }
  }

  for (const [seed, outing] of [...TRAIL_OUTINGS, ...CIRCUIT_OUTINGS].entries()) {
    await seedOuting(outing, seed);
  }
}
