import {randomUUID} from 'node:crypto';
import type {RoutePoint, TrackPoint} from '@roostline/core/geo/point';
import type {RecordDraft} from '@roostline/core/records/kinds';
import {quantizePoint} from '@roostline/core/tracks/fixedPoint';

// The smallest valid draft of each kind that other records refer to.

export function buildBike(overrides = {}): RecordDraft<'bikes'> {
  return {
    id: randomUUID(),
    make: 'KTM',
    model: '300 EXC',
    year: 2024,
    type: 'enduro',
    engineCc: 293,
    stroke: '2T',
    frontTireSize: '90/90-21',
    rearTireSize: '140/80-18',
    createdAt: new Date().toISOString(),
    startingHours: 0,
    ...overrides,
  };
}

export function buildReading(bikeId: string, overrides = {}): RecordDraft<'hourReadings'> {
  return {
    id: randomUUID(),
    bikeId,
    hours: 1,
    readAt: new Date().toISOString(),
    source: 'manual',
    ...overrides,
  };
}

export function buildRide(overrides = {}): RecordDraft<'rides'> {
  return {
    id: randomUUID(),
    name: 'Forest climb',
    direction: 'none',
    startedAt: '2026-05-09T08:00:00.000Z',
    endedAt: '2026-05-09T09:10:00.000Z',
    distanceM: 30_000,
    movingSec: 3600,
    totalSec: 4200,
    maxKph: 62,
    avgKph: 30,
    ascentM: 650,
    state: 'finished',
    ...overrides,
  };
}

export function buildRoute(overrides = {}): RecordDraft<'routes'> & {points: RoutePoint[]} {
  return {
    id: randomUUID(),
    name: 'Ridge route',
    distanceM: 1112,
    isLoop: false,
    createdAt: new Date().toISOString(),
    pointsVersion: randomUUID(),
    points: [
      {lat: 47, lon: 11, ele: 800},
      {lat: 47.01, lon: 11},
    ],
    ...overrides,
  };
}

/** A track heading north at about 40 km/h, one point a second. */
export function buildTrackPoints(pointCount: number): TrackPoint[] {
  const startTime = Date.parse('2026-05-09T08:00:00Z');
  return Array.from({length: pointCount}, (_, index) =>
    quantizePoint({
      t: startTime + index * 1000,
      lat: 47 + index * 1e-4,
      lon: 11 + Math.sin(index / 30) * 1e-3,
      ele: 800 + Math.sin(index / 200) * 50,
      speedMps: 11.1,
      accuracyM: 4,
      segment: 0,
    }),
  );
}
