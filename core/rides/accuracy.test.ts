import fc from 'fast-check';
import {generateCircuit, generateTrail} from '../../dev/rides/generatePaths';
import {simulateRide} from '../../dev/rides/simulateRide';
import {
  TRACK_ORIGIN,
  TRACK_START_T,
  analysePoints,
  expectWithin,
} from '../../test/support/trackBuilder';
import {measureBearingDeg, measureDistanceM, movePoint} from '../geo/distance';
import {runSteps} from '../steps/steps';
import {createRideAnalyser} from './rideAnalyser';
import {computeSplits} from './splits';

const seeds = fc.nat(10_000);

function simulateTrailRide(seed, overrides = {}) {
  return simulateRide({
    path: generateTrail(TRACK_ORIGIN, overrides.style === 'crawl' ? 2500 : 8000, seed),
    seed,
    startT: TRACK_START_T,
    style: 'trail',
    halts: [
      {atM: 400, durationSec: 25},
      {atM: 900, durationSec: 80},
      {atM: 2000, durationSec: 300},
    ],
    turnarounds: [{atM: 1400, retraceM: 250}],
    ...overrides,
  });
}

function simulateCircuitRide(seed, overrides = {}) {
  const path = generateCircuit(TRACK_ORIGIN, seed);
  return simulateRide({
    path,
    seed,
    startT: TRACK_START_T,
    style: 'motocross',
    lapCount: 8,
    ...overrides,
  });
}

function computeMean(values) {
  return values.reduce((sum, value) => sum + value) / values.length;
}

function countEvents({stops, turnarounds, laps}) {
  return {stops: stops.length, turnarounds: turnarounds.length, laps: laps.length};
}

describe('simulated rides against their truth', () => {
  const receivers = ['open', 'forest'].flatMap(reception =>
    [true, false].map(hasSpeed => ({reception, hasSpeed})),
  );
  const rides = receivers
    .flatMap((receiver, index) => [
      simulateTrailRide(index, receiver),
      simulateTrailRide(10 + index, receiver),
      simulateTrailRide(20 + index, {...receiver, style: 'crawl'}),
      simulateCircuitRide(30 + index, receiver),
    ])
    .map(({points, truth}) => ({truth, analysis: analysePoints(points)}));

  test.each([
    ['distanceM', 0.5],
    ['movingSec', 1],
    ['maxKph', 3],
    ['ascentM', 10],
  ])('the mean error of %s is within %f per cent', (field, maxPercent) => {
    const errors = rides.map(({truth, analysis}) =>
      Math.abs(analysis.totals[field] / truth[field] - 1),
    );
    expect(computeMean(errors) * 100).toBeLessThan(maxPercent);
  });

  test('every stop, turnaround and lap is found, and no other', () => {
    expect(rides.map(({analysis}) => countEvents(analysis))).toEqual(
      rides.map(({truth}) => countEvents(truth)),
    );
  });

  test.each(['stops', 'turnarounds'])('%s are within 25 m of where they were', kind => {
    const errorsM = rides.flatMap(({truth, analysis}) =>
      truth[kind].map((event, index) => measureDistanceM(event, analysis[kind][index])),
    );
    expect(Math.max(...errorsM)).toBeLessThan(25);
  });

  test.each([
    ['stops', 4],
    ['laps', 0.5],
  ])('the mean duration error of %s is within %f s', (kind, maxSec) => {
    const errorsSec = rides.flatMap(({truth, analysis}) =>
      truth[kind].map((event, index) =>
        Math.abs(event.durationSec - analysis[kind][index].durationSec),
      ),
    );
    expect(computeMean(errorsSec)).toBeLessThan(maxSec);
  });
});

test('a ride read after every fix, with a pause, ends with the full analysis', () => {
  fc.assert(
    fc.property(seeds, fc.integer({min: 1, max: 900}), (seed, pauseIndex) => {
      const points = simulateTrailRide(seed, {reception: 'forest'}).points.map((point, index) => ({
        ...point,
        segment: index < pauseIndex ? 0 : 1,
      }));
      const analyser = createRideAnalyser();
      const liveDistancesM = points.map((point, index) => {
        if (index === pauseIndex) {
          analyser.endSegment();
        }
        analyser.addPoint(point);
        return analyser.getTotals().distanceM;
      });

      expect(runSteps(analyser.finish())).toEqual(analysePoints(points));
      expect(liveDistancesM).toEqual([...liveDistancesM].sort((a, b) => a - b));
    }),
    {numRuns: 10},
  );
});

test('a ride gives the same figures anywhere on Earth', () => {
  const origins = fc.record({
    lat: fc.integer({min: -89, max: 89}),
    lon: fc.integer({min: -180, max: 180}),
  });
  fc.assert(
    fc.property(seeds, origins, (seed, origin) => {
      const {points} = seed % 2 === 0 ? simulateCircuitRide(seed) : simulateTrailRide(seed);
      const movedPoints = points.map(point => ({
        ...point,
        ...movePoint(
          origin,
          measureDistanceM(TRACK_ORIGIN, point),
          measureBearingDeg(TRACK_ORIGIN, point),
        ),
      }));

      const [expected, actual] = [analysePoints(points), analysePoints(movedPoints)];

      expect(countEvents(actual)).toEqual(countEvents(expected));
      Object.entries(expected.totals).forEach(([field, value]) =>
        expectWithin(actual.totals[field], value, 1),
      );
    }),
    {
      numRuns: 20,
      examples: [
        [2, {lat: -16.8, lon: 180}],
        [4, {lat: 89.9995, lon: 0}],
      ],
    },
  );
});

test('a ride gives nearly the same figures from 10 Hz to one fix in 5 s', () => {
  fc.assert(
    fc.property(
      seeds,
      fc.constantFrom(0.1, 0.5, 2, 3, 5),
      fc.boolean(),
      (seed, intervalSec, hasSpeed) => {
        const expected = analysePoints(simulateTrailRide(seed, {hasSpeed}).points);
        const actual = analysePoints(simulateTrailRide(seed, {hasSpeed, intervalSec}).points);

        expect(countEvents(actual)).toEqual(countEvents(expected));
        expectWithin(actual.totals.distanceM / expected.totals.distanceM, 1, 0.02);
        expectWithin(actual.totals.movingSec / expected.totals.movingSec, 1, 0.02);
      },
    ),
    {numRuns: 30},
  );
});

describe.each([3, 5])('with a fix every %i s', intervalSec => {
  function computeMeanError(field, overrides) {
    const errors = [1, 2, 3, 4, 5, 6].map(seed => {
      const {points, truth} = simulateTrailRide(seed, {intervalSec, ...overrides});
      return analysePoints(points).totals[field] / truth[field] - 1;
    });
    return computeMean(errors);
  }

  test.each([
    [true, 0.01],
    [false, 0.015],
  ])('with hasSpeed %s, the bias of distance is within %f', (hasSpeed, maxBias) => {
    expectWithin(computeMeanError('distanceM', {hasSpeed}), 0, maxBias);
  });

  test('drift adds little ascent to a crawl', () => {
    expectWithin(computeMeanError('ascentM', {style: 'crawl'}), 0, 0.1);
  });
});

test('splits add up to the totals', () => {
  fc.assert(
    fc.property(seeds, fc.constantFrom(1000, 1609.344), (seed, splitLengthM) => {
      const {samples, totals} = analysePoints(simulateTrailRide(seed).points);
      const splits = computeSplits(samples, splitLengthM);
      for (const field of ['distanceM', 'movingSec', 'ascentM']) {
        expect(splits.reduce((sum, split) => sum + split[field], 0)).toBe(totals[field]);
      }
    }),
    {numRuns: 20},
  );
});

test('any sequence of fixes gives figures that a Ride record can hold', () => {
  const legs = fc.record({
    intervalMs: fc.constantFrom(-1000, 0, 100, 1000, 1000, 1000, 5000, 40_000, 4_000_000),
    distanceM: fc.constantFrom(0, 0.3, 3, 15, 15, 90, 5000, 9_000_000),
    bearingDeg: fc.constantFrom(0, 0, 10, 90, 180),
    ele: fc.constantFrom(undefined, 0, 500, 505, 9000),
    speedMps: fc.constantFrom(undefined, -1, 0, 3, 15, 1e6),
    segment: fc.constantFrom(0, 0, 0, 0, 0, 0, 0, 0, 0, 1),
  });
  fc.assert(
    fc.property(fc.array(legs, {maxLength: 60, size: 'max'}), sequence => {
      let point = {...TRACK_ORIGIN, t: TRACK_START_T};
      const points = sequence.map(({intervalMs, distanceM, bearingDeg, ...fields}) => {
        point = {...fields, ...movePoint(point, distanceM, bearingDeg), t: point.t + intervalMs};
        return point;
      });

      const {totals} = analysePoints(points);

      Object.values(totals).forEach((value = 0) => expect(value).toBeGreaterThanOrEqual(0));
      expect(totals.avgKph).toBeLessThanOrEqual(totals.maxKph);
      expect(totals.maxKph).toBeLessThan(600);
    }),
    {numRuns: 500},
  );
});
