import fc from 'fast-check';
import {getTrailPoints} from '../../dev/practiceArea/trails';
import {generateCircuit} from '../../dev/rides/generatePaths';
import {simulateRide} from '../../dev/rides/simulateRide';
import {
  buildLine,
  buildPoint,
  buildSquareLoop,
  repeatPoint,
  sampleLine,
  toFixes,
} from '../../test/support/routeFixtures';
import {measureDistanceM} from '../geo/distance';
import {measureLine} from './measuredLine';
import {createRouteTracker} from './routeTracker';

// A 2 km stem and a 4 km head.
const LOLLIPOP = buildLine(
  [0, 0],
  [0, 2000],
  [0, 3000],
  [1000, 3000],
  [1000, 2000],
  [0, 2000],
  [0, 0],
);
const STRAIGHT = buildLine([0, 0], [0, 2000]);

function trackFixes(route, fixes) {
  return fixes.map(createRouteTracker(measureLine(route)).addPoint);
}

function trackToEnd(route, points) {
  return trackFixes(route, toFixes(points)).at(-1);
}

function getRemainingKm(route, points) {
  return trackToEnd(route, points).remainingM / 1000;
}

describe('progress', () => {
  test('a loop is not finished 5 m from its end and 25 m from its start', () => {
    const loop = [...buildSquareLoop(10_000).slice(0, -1), buildPoint(30, 0)];
    expect(getRemainingKm(loop, repeatPoint(buildPoint(25, 0), 60))).toBeCloseTo(10, 1);
  });

  test('reaching the start of a loop along its last stretch does not finish it', () => {
    const fixes = toFixes(sampleLine(buildLine([200, 0], [0, 0], [0, 100])));
    const remaining = trackFixes(buildSquareLoop(10_000), fixes).map(({remainingM}) => remainingM);
    expect(Math.min(...remaining)).toBeGreaterThan(9850);
  });

  test('a loop ridden all the way round is finished', () => {
    const loop = buildSquareLoop(4000);
    expect(trackToEnd(loop, sampleLine(loop)).isFinished).toBe(true);
  });

  test('riding on past the finish is not off route', () => {
    const ridden = sampleLine(buildLine([0, 0], [0, 2600]));
    expect(trackToEnd(STRAIGHT, ridden)).toMatchObject({isFinished: true, isOffRoute: false});
  });

  test('a 100 km loop left at 20 km and rejoined at 25 km has 75 km to go', () => {
    const ridden = sampleLine(buildLine([0, 0], [0, 20_000], [-900, 22_000], [0, 25_000]));
    expect(getRemainingKm(buildSquareLoop(100_000), ridden)).toBeCloseTo(75, 0);
  });

  test('progress stands still while away from the route', () => {
    expect(
      getRemainingKm(STRAIGHT, sampleLine(buildLine([0, 0], [0, 500], [300, 500], [300, 1500]))),
    ).toBeCloseTo(1.5);
  });

  test('heading out on the stem of a lollipop matches the outward leg', () => {
    expect(getRemainingKm(LOLLIPOP, sampleLine(buildLine([0, 500], [0, 1000])))).toBeCloseTo(7);
  });

  test('heading home on the stem of a lollipop matches the homeward leg', () => {
    const ridden = sampleLine([...LOLLIPOP.slice(0, -1), buildPoint(0, 1000)]);
    expect(getRemainingKm(LOLLIPOP, ridden)).toBeCloseTo(1);
  });

  test('turning back early on the stem matches the homeward leg', () => {
    expect(
      getRemainingKm(LOLLIPOP, sampleLine(buildLine([0, 0], [0, 1500], [0, 1000]))),
    ).toBeCloseTo(1);
  });

  test('going back a short way and riding on returns to the outward leg', () => {
    const ridden = sampleLine(buildLine([0, 0], [0, 800], [0, 600], [0, 1000]));
    expect(getRemainingKm(LOLLIPOP, ridden)).toBeCloseTo(7);
  });

  test.each([
    ['a figure-eight', buildLine([0, 0], [1000, 1000], [1000, 0], [0, 1000], [0, 0])],
    ['switchbacks', buildLine([0, 0], [300, 10], [0, 30], [300, 50], [0, 70], [300, 90])],
    [
      'three laps of a circuit',
      Array(3)
        .fill(generateCircuit(buildPoint(0, 0), 4))
        .flat(),
    ],
    ['a trail with three dead ends', getTrailPoints('ridgeScouting')],
  ])('progress along %s has no jump under GPS noise', (_, path) => {
    fc.assert(
      fc.property(fc.nat(), seed => {
        const {points} = simulateRide({path, seed, startT: 0, style: 'trail', reception: 'open'});
        const progress = trackFixes(path, points);
        const stepsM = progress
          .slice(1)
          .map(({progressM}, index) => Math.abs(progressM - progress[index].progressM));

        expect(Math.max(...stepsM)).toBeLessThan(200);
        expect(progress.at(-1).isFinished).toBe(true);
      }),
      {numRuns: 5},
    );
  });

  test('a route across the antimeridian is followed', () => {
    const route = [
      {lat: -16.8, lon: 179.99},
      {lat: -16.8, lon: -179.99},
    ];
    expect(trackToEnd(route, sampleLine(route))).toMatchObject({
      isFinished: true,
      isOffRoute: false,
    });
  });
});

describe('off route', () => {
  test.each([
    ['midway along a 2 km leg', STRAIGHT],
    ['on a double-tapped waypoint', buildLine([0, 0], [0, 1000], [0, 1000], [0, 2000])],
  ])('a rider %s is 0 m from the route', (_, route) => {
    const progress = trackToEnd(route, repeatPoint(buildPoint(0, 1000), 20));
    expect(progress.offsetM).toBeCloseTo(0, 0);
    expect(progress.remainingM).toBeCloseTo(1000, 0);
  });

  test.each([
    [76, 10, true],
    [76, 9, false],
    [74, 60, false],
  ])('%d m away for %d s gives isOffRoute %s', (offsetM, durationSec, expected) => {
    const points = repeatPoint(buildPoint(offsetM, 1000), durationSec);
    expect(trackToEnd(STRAIGHT, points).isOffRoute).toBe(expected);
  });

  test.each([
    [61, true],
    [59, false],
  ])('returning to %d m gives isOffRoute %s', (offsetM, expected) => {
    const points = [...repeatPoint(buildPoint(100, 1000), 10), buildPoint(offsetM, 1000)];
    expect(trackToEnd(STRAIGHT, points).isOffRoute).toBe(expected);
  });

  test('a pause does not count towards the 10 s', () => {
    const point = buildPoint(100, 1000);
    const fixes = [
      {...point, t: 0, segment: 0},
      {...point, t: 60_000, segment: 1},
    ];
    expect(trackFixes(STRAIGHT, fixes).at(-1).isOffRoute).toBe(false);
  });

  test('the way back leads to the nearest point, not the nearest bounding box', () => {
    const route = buildLine([0, 0], [3000, 3000], [3200, 0]);
    const {routePoint} = trackToEnd(route, [buildPoint(2900, 0)]);
    expect(measureDistanceM(routePoint, buildPoint(3200, 0))).toBeLessThan(25);
  });
});
