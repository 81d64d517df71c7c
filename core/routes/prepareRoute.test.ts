import fc from 'fast-check';
import {generateTrail} from '../../dev/rides/generatePaths';
import {buildLine, buildPoint, buildSquareLoop} from '../../test/support/routeFixtures';
import {measureBearingDeg, measureDistanceM, movePoint} from '../geo/distance';
import {measureRoute} from '../geo/measureRoute';
import {wrapDegrees} from '../geo/projection';
import {MAX_OVERVIEW_POINTS, MAX_ROUTE_POINTS} from '../records/routes';
import {isAgainstOneWay, orderPoints} from './direction';
import {prepareRoute} from './prepareRoute';

/** The angle that `points` sweep around `center`: 360 for one clockwise turn. */
function measureSweepDeg(points, center) {
  const bearings = points.map(point => measureBearingDeg(center, point));
  return bearings
    .slice(1)
    .reduce((sum, bearing, index) => sum + wrapDegrees(bearing - bearings[index]), 0);
}

function buildProfile(heights) {
  return heights.map((ele, index) => ({...buildPoint(0, index * 200), ele}));
}

describe('loop direction', () => {
  test('a loop drawn either way round rides in the direction chosen', () => {
    const center = fc.record({
      lat: fc.integer({min: -70, max: 70}),
      lon: fc.oneof(fc.integer({min: -179, max: 179}), fc.constant(179.999)),
    });
    const radii = fc.array(fc.integer({min: 100, max: 20_000}), {minLength: 4, maxLength: 40});
    fc.assert(
      fc.property(center, radii, fc.constantFrom(360, -360), (origin, radiiM, drawnSweepDeg) => {
        const corners = radiiM.map((radiusM, index) =>
          movePoint(origin, radiusM, (drawnSweepDeg * index) / radiiM.length),
        );
        const {points} = prepareRoute([...corners, corners[0]]);

        expect(measureSweepDeg(orderPoints(points, 'cw'), origin)).toBeCloseTo(360);
        expect(measureSweepDeg(orderPoints(points, 'ccw'), origin)).toBeCloseTo(-360);
      }),
    );
  });

  test.each([
    ['an out-and-back', buildLine([2, 0], [2, 3000], [0, 3000], [0, 0])],
    ['a figure-eight', buildLine([0, 0], [1000, 1000], [1000, 0], [0, 1000], [0, 0])],
  ])('%s keeps its drawn order', (_, line) => {
    expect(prepareRoute(line, []).fields.plan.isReversed).toBe(false);
    expect(prepareRoute([...line].reverse(), []).fields.plan.isReversed).toBe(false);
  });

  test('a lollipop with a long stem takes the direction of its head', () => {
    const line = buildLine([0, 0], [0, 20_000], [200, 20_000], [200, 20_200], [0, 20_200], [0, 0]);
    expect(prepareRoute(line, []).fields.plan.isReversed).toBe(true);
  });

  test('an open route is never reversed', () => {
    const {points} = prepareRoute(buildLine([0, 0], [1000, 0], [1000, 1000], [0, 1000]));
    expect(measureDistanceM(points[0], buildPoint(0, 0))).toBeLessThan(1);
  });

  test.each([
    ['cw', 'ccw', buildSquareLoop(4000)],
    ['ccw', 'cw', buildSquareLoop(4000).reverse()],
  ])('a loop with a one-way, drawn %s, warns when ridden %s', (drawn, opposite, line) => {
    const {fields} = prepareRoute(line, [{kind: 'tracks', endIndex: 4, usesOneWay: true}]);
    expect(isAgainstOneWay(fields, drawn)).toBe(false);
    expect(isAgainstOneWay(fields, opposite)).toBe(true);
  });
});

test.each([
  [30, true],
  [60, false],
])('a route that ends %d m from its start has isLoop %s', (gapM, expected) => {
  const line = buildLine([0, 0], [0, 500], [500, 500], [gapM, 0]);
  expect(prepareRoute(line).fields.isLoop).toBe(expected);
});

test.each([
  [[800, undefined, 805], 5],
  [[800, -32_768, 805], 5],
  [[undefined, undefined, undefined], undefined],
])('heights %j give an ascent of %s', (heights, expected) => {
  expect(prepareRoute(buildProfile(heights)).fields.ascentM).toBe(expected);
});

test('a position repeated while standing is stored once', () => {
  expect(
    prepareRoute(buildLine([0, 0], [0, 100], [0, 100], [0, 100], [0, 200])).points,
  ).toHaveLength(3);
});

test('a line over the point limit is simplified and keeps its length', () => {
  const line = generateTrail(buildPoint(0, 0), 800_000, 1);
  const {points, fields} = prepareRoute(line);

  expect(line.length).toBeGreaterThan(MAX_ROUTE_POINTS);
  expect(points.length).toBeLessThanOrEqual(MAX_ROUTE_POINTS);
  expect(fields.overview.length).toBeLessThanOrEqual(MAX_OVERVIEW_POINTS);
  expect(fields.distanceM / measureRoute(line).distanceM).toBeGreaterThan(0.99);
});
