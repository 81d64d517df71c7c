import {createDrift, createRandom} from '../../dev/rides/createRandom';
import {analysePoints, buildTrack, expectWithin} from '../../test/support/trackBuilder';
import {movePoint} from '../geo/distance';
import {createProjection} from '../geo/projection';
import {analyseRide, createRideAnalyser} from './rideAnalyser';
import {splitIntoLines} from './samples';
import {computeSplits} from './splits';

const SEEDS = [1, 2, 3, 4, 5];

function displacePoints(points, distanceM, isDisplaced) {
  return points.map((point, index) =>
    isDisplaced(index) ? {...point, ...movePoint(point, distanceM, 90)} : point,
  );
}

function addElevationJitter(points, seed) {
  const random = createRandom(seed);
  return points.map(point => ({...point, ele: point.ele + 3 * random.drawNormal()}));
}

describe('30 min parked, wandering 8 m, with 2 km/h blips', () => {
  const driftGenerators = {
    drift: random => createDrift(random, 4, 60),
    jitter: random => () => random.drawUniform(-5.7, 5.7),
  };

  describe.each(['drift', 'jitter'])('as %s', kind => {
    test.each(SEEDS)('is one stop with under 20 m added (seed %i)', seed => {
      const random = createRandom(seed);
      const [getEastDrift, getNorthDrift] = [
        driftGenerators[kind](random),
        driftGenerators[kind](random),
      ];
      const points = buildTrack()
        .halt(1800)
        .points.map((point, index) => ({
          ...point,
          ...createProjection(point).unproject({x: getEastDrift(1), y: getNorthDrift(1)}),
          speedMps: index % 47 < 2 ? 2 / 3.6 : 0.1,
        }));

      const {totals, stops, turnarounds} = analysePoints(points);

      expect(stops).toHaveLength(1);
      expectWithin(stops[0].durationSec, 1800, 10);
      expect(totals.distanceM).toBeLessThan(20);
      expect(turnarounds).toEqual([]);
    });
  });
});

describe('the speed field', () => {
  test.each([0, -1, undefined, 0.01])('10 min at 5 km/h is moving when it reads %p', speedMps => {
    const {points} = buildTrack().ride(833, {kph: 5});
    const {totals} = analysePoints(points.map(point => ({...point, speedMps})));
    expect(totals).toMatchObject({movingSec: 600, distanceM: 833, avgKph: 5});
  });

  test('is ignored when it holds km/h', () => {
    const {points} = buildTrack().ride(833, {kph: 5});
    const {totals} = analysePoints(points.map(point => ({...point, speedMps: 5})));
    expect(totals).toMatchObject({distanceM: 833, maxKph: 5});
  });

  test('one wild reading does not set the top speed', () => {
    const {points} = buildTrack().ride(2000);
    const {totals} = analysePoints(
      points.map((point, index) => ({...point, speedMps: index === 90 ? 55 : 10})),
    );
    expect(totals.maxKph).toBe(36);
  });
});

describe('bad fixes at a steady 40 km/h', () => {
  const {points} = buildTrack().ride(2000, {kph: 40});

  test.each([
    ['one fix 100 m aside', 100, index => index === 90],
    ['three fixes 60 m aside', 60, index => index >= 90 && index < 93],
    ['a first fix 5 km away', 5000, index => index === 0],
    ['20 first fixes 5 km away', 5000, index => index < 20],
    ['a second fix 100 m aside', 100, index => index === 1],
    ['a last fix 300 m aside', 300, index => index === 180],
    ['a lasting 80 m shift', 80, index => index >= 90],
  ])('%s changes neither top speed nor distance', (_, distanceM, isDisplaced) => {
    const {totals} = analysePoints(displacePoints(points, distanceM, isDisplaced));
    expectWithin(totals.maxKph, 40, 0.5);
    expectWithin(totals.distanceM, 2000, 25);
  });

  test('a stored first fix, 20 s old and 800 m away, is dropped', () => {
    const staleFix = {...points[0], ...movePoint(points[0], 800, 90), t: points[0].t - 20_000};
    expect(analysePoints([staleFix, ...points]).totals).toEqual(analysePoints(points).totals);
  });

  test("a spike among sparse fixes leaves the top speed near the receiver's", () => {
    const sparsePoints = displacePoints(points, 70, index => index === 90)
      .filter((_, index) => index % 5 === 0)
      .map(point => ({...point, speedMps: 40 / 3.6}));
    expectWithin(analysePoints(sparsePoints).totals.maxKph, 40, 2);
  });

  test.each([
    [30, 181],
    [31, 1],
  ])('an accuracy of %i m leaves %i samples', (accuracyM, sampleCount) => {
    const {samples} = analysePoints([
      points[0],
      ...points.slice(1).map(point => ({...point, accuracyM})),
    ]);
    expect(samples).toHaveLength(sampleCount);
  });

  test('a lasting 20 m shift adds under 6 km/h to the top speed', () => {
    expect(
      analysePoints(displacePoints(points, 20, index => index >= 90)).totals.maxKph,
    ).toBeLessThan(46);
  });

  test('repeated and out-of-order fixes are dropped', () => {
    const shuffled = [...points.slice(0, 100), points[99], points[40], ...points.slice(100)];
    expect(analysePoints(shuffled)).toEqual(analysePoints(points));
  });

  test.each([Math.floor, Math.ceil])(
    'a position that updates every third fix is steady (%p)',
    round => {
      const stepped = points.map((point, index) => ({...points[round(index / 3) * 3], t: point.t}));
      const {totals} = analysePoints(stepped);
      expectWithin(totals.maxKph, 40, 1);
      expectWithin(totals.distanceM, 2000, 40);
    },
  );
});

describe('ascent', () => {
  test.each(SEEDS)('a flat 10 km with 3 m of jitter climbs under 10 m (seed %i)', seed => {
    const {points} = buildTrack().ride(10_000);
    expect(analysePoints(addElevationJitter(points, seed)).totals.ascentM).toBeLessThan(10);
  });

  test.each(SEEDS)('a 100 m hill after it climbs 90 to 110 m (seed %i)', seed => {
    const {points} = buildTrack()
      .ride(10_000)
      .ride(1000, {gradient: 0.1})
      .ride(1000, {gradient: -0.1});
    expectWithin(analysePoints(addElevationJitter(points, seed)).totals.ascentM, 100, 10);
  });

  test('is unknown without elevations', () => {
    const {points} = buildTrack().ride(500);
    expect(analysePoints(points.map(({ele, ...point}) => point)).totals.ascentM).toBeUndefined();
  });

  test.each([undefined, 0, -32768])('skips an elevation of %p on a climb', ele => {
    const {points} = buildTrack().ride(1000, {gradient: 0.1});
    const {totals} = analysePoints(
      points.map((point, index) => (index === 50 ? {...point, ele} : point)),
    );
    expectWithin(totals.ascentM, 100, 2);
  });
});

describe('pauses and gaps', () => {
  test('20 km in the van during a pause is neither counted nor drawn', () => {
    const {points} = buildTrack().ride(2000).pause(1500, 20_000, 400).ride(3000);

    const {totals, samples, stops, gaps} = analysePoints(points);

    expect(totals).toMatchObject({distanceM: 5000, totalSec: 500, pausedSec: 1500, ascentM: 0});
    expect(splitIntoLines(samples)).toHaveLength(2);
    expect([...stops, ...gaps]).toEqual([]);
  });

  test('18 min without fixes that ends 4 km away is a gap and no stop', () => {
    const {points} = buildTrack().ride(1000).loseSignal(1080, 4000).ride(1000);

    const {totals, stops, gaps} = analysePoints(points);

    expect(gaps.map(({from, to}) => to.t - from.t)).toEqual([1_080_000]);
    expect(stops).toEqual([]);
    expect(totals).toMatchObject({distanceM: 6000, movingSec: 1280});
  });

  test('a position frozen through a tunnel is a gap and no stop', () => {
    const {points} = buildTrack().ride(1000).halt(89).loseSignal(1, 900).ride(1000);
    expect(analysePoints(points)).toMatchObject({
      totals: {distanceM: 2900, maxKph: 36},
      stops: [],
      gaps: [{}],
    });
  });

  test('10 min without fixes that ends 40 m away is a stop at the last fix', () => {
    const {points} = buildTrack().ride(1000).loseSignal(600, 40).ride(1000);

    const {stops, gaps} = analysePoints(points);

    expect(gaps).toEqual([]);
    expect(stops).toMatchObject([
      {t: points[100].t, durationSec: 600, lat: expect.closeTo(points[100].lat, 6)},
    ]);
  });
});

describe('while recording', () => {
  function recordPoints(points) {
    const analyser = createRideAnalyser();
    points.forEach(point => analyser.addPoint(point));
    return analyser;
  }

  test('totals are at most 5 s behind at riding speed', () => {
    const {totalSec} = recordPoints(buildTrack().ride(1000).points).getTotals();
    expect(totalSec).toBeGreaterThanOrEqual(95);
  });

  test('ending the segment brings the totals up to date', () => {
    const analyser = recordPoints(buildTrack().ride(1000).points);
    analyser.endSegment();
    expect(analyser.getTotals()).toMatchObject({distanceM: 1000, totalSec: 100});
  });

  test('the speed follows a change within 3 s', () => {
    const {points} = buildTrack().ride(500).ride(60, {kph: 72});
    expect(recordPoints(points).getSpeedKph()).toBe(72);
  });

  test('the speed is 0 within 3 s of braking to a halt', () => {
    expect(
      recordPoints(buildTrack().ride(500).ride(3, {kph: 10.8}).halt(3).points).getSpeedKph(),
    ).toBe(0);
  });

  test('the speed is 0 once the position has been frozen for 7 s', () => {
    expect(recordPoints(buildTrack().ride(500).halt(7).points).getSpeedKph()).toBe(0);
  });

  test('the speed ignores a spike', () => {
    const points = displacePoints(buildTrack().ride(500).points, 100, index => index === 50);
    expect(recordPoints(points).getSpeedKph()).toBe(36);
  });
});

test.each([0, 1])('a ride of %i fixes has zero totals', count => {
  const {totals, laps} = analysePoints(buildTrack().points.slice(0, count));
  expect(totals).toMatchObject({distanceM: 0, movingSec: 0, totalSec: 0, maxKph: 0, avgKph: 0});
  expect(laps).toEqual([]);
});

test('a long analysis reports rising progress from 0 to 1', () => {
  const progress = [...analyseRide(buildTrack().ride(60_000, {turnDeg: 360 * 30}).points)];
  expect(progress.length).toBeGreaterThan(10);
  expect([0, ...progress, 1]).toEqual([0, ...progress, 1].sort((a, b) => a - b));
});

test('splits give the moving time and ascent of each kilometre and of the remainder', () => {
  const {points} = buildTrack()
    .ride(1000)
    .ride(500, {kph: 18})
    .halt(120)
    .ride(500, {kph: 18, gradient: 0.1})
    .ride(400, {kph: 18});
  expect(computeSplits(analysePoints(points).samples, 1000)).toMatchObject([
    {distanceM: 1000, movingSec: 100, avgKph: 36, ascentM: 0},
    {distanceM: 1000, movingSec: 200, avgKph: 18, ascentM: 50},
    {distanceM: 400, movingSec: 80, avgKph: 18, ascentM: 0},
  ]);
});
