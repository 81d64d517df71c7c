import {randomUUID} from 'node:crypto';
import {movePoint} from '@roostline/core/geo/distance';
import {writeGpx} from '@roostline/core/gpx/writeGpx';
import {runSteps} from '@roostline/core/steps/steps';
import {PADDOCK} from '../../dev/practiceArea/plane';
import {getCircuitLap, getTrailPoints} from '../../dev/practiceArea/trails';
import {simulateRide} from '../../dev/rides/simulateRide';
import {uploadRide} from '../../dev/seed/uploadRide';

const START_T = Date.parse('2026-05-09T08:00:00Z');

function simulatePoints(plan) {
  return simulateRide({seed: 1, startT: START_T, style: 'trail', ...plan}).points;
}

function simulateStraight(from, lengthM, startT) {
  return simulatePoints({path: [from, movePoint(from, lengthM, 0)], startT, reception: 'perfect'});
}

/** About 8.5 km, with stops at 2 km and 6 km and a turnaround between them. */
export function buildTrailPoints(overrides = {}) {
  return simulatePoints({
    path: getTrailPoints('forestLoop'),
    halts: [
      {atM: 2000, durationSec: 120},
      {atM: 6000, durationSec: 300},
    ],
    turnarounds: [{atM: 4000, retraceM: 300}],
    ...overrides,
  });
}

export function buildLapPoints(lapCount) {
  return simulatePoints({path: getCircuitLap(), style: 'motocross', lapCount});
}

export function buildOutAndBackPoints(lengthM, halts = []) {
  return simulatePoints({path: [PADDOCK, movePoint(PADDOCK, lengthM, 0), PADDOCK], halts});
}

/** 2 km, then `jumpM` with no fixes for half an hour, then 3 km. */
export function buildInterruptedPoints({jumpM, isPaused}) {
  const first = simulateStraight(PADDOCK, 2000, START_T);
  const end = first.at(-1);
  const second = simulateStraight(movePoint(end, jumpM, 90), 3000, end.t + 1_800_000);
  return [...first, ...second.map(point => ({...point, segment: isPaused ? 1 : 0}))];
}

/** One GPX document with all of `items`. */
export function buildGpx(...items) {
  const [first, ...others] = items.map(item =>
    runSteps(writeGpx({kind: 'ride', name: '', ...item})),
  );
  const bodies = others.map(text => text.slice(text.search(/<(trk|rte)>/), text.indexOf('</gpx>')));
  return first.replace('</gpx>', `${bodies.join('')}</gpx>`);
}

export function seedRide(rider, points, details = {}, annotations = {}) {
  return uploadRide(
    rider,
    {id: randomUUID(), name: 'Forest loop', utcOffsetMin: 120, ...details},
    points,
    annotations,
  );
}
