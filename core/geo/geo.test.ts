import {generateCircuit, generateTrail} from '../../dev/rides/generatePaths';
import {simulateRide} from '../../dev/rides/simulateRide';
import {TRACK_ORIGIN, buildTrack} from '../../test/support/trackBuilder';
import {interpolatePoint, movePoint} from './distance';
import {measureRoute} from './measureRoute';
import {MAX_OUTLINE_LENGTH, createOutline} from './outline';
import {simplifyLine} from './simplifyLine';

const moveNorth = distanceM => movePoint(TRACK_ORIGIN, distanceM, 0);

describe('measureRoute', () => {
  test.each([
    [[800, undefined, 805], 5],
    [[800, 801, 800, 801, 800], 0],
    [[undefined, undefined], undefined],
  ])('heights %p climb %p', (heights, ascentM) => {
    expect(
      measureRoute(heights.map((ele, index) => ({...moveNorth(index * 100), ele}))).ascentM,
    ).toBe(ascentM);
  });

  test.each([
    [[0, 500, 49], true],
    [[0, 500, 51], false],
    [[0, 40, 10], false],
  ])('a line through %p m is a loop: %p', (distancesM, isLoop) => {
    expect(measureRoute(distancesM.map(moveNorth)).isLoop).toBe(isLoop);
  });

  test('legs shorter than a metre are not rounded away', () => {
    expect(
      measureRoute(Array.from({length: 1001}, (_, index) => moveNorth(index * 0.4))).distanceM,
    ).toBe(400);
  });
});

describe('across the antimeridian', () => {
  const west = {lat: 0, lon: 179.999};
  const east = {lat: 0, lon: -179.997};

  test('a route takes the short way', () => {
    expect(measureRoute([west, east]).distanceM).toBe(445);
  });

  test('interpolation takes the short way', () => {
    expect(interpolatePoint(west, east, 0.5).lon).toBeCloseTo(-179.999, 6);
  });
});

test('simplifyLine keeps the ends and the corner', () => {
  const {points} = buildTrack().ride(500).turn(90).ride(500);
  expect(simplifyLine(points, 2)).toEqual([points[0], points[50], points[100]]);
});

describe('createOutline', () => {
  test('is centred, with north up', () => {
    expect(
      createOutline([
        buildTrack()
          .ride(500)
          .turn(90)
          .ride(1000)
          .points.filter((_, index) => index % 5 === 0),
      ]),
    ).toBe('M0 75L0 25L100 25');
  });

  test('draws two lapped circuits once each, with no line across the pause between them', () => {
    const lines = [0, 600].map(
      distanceM => buildTrack(moveNorth(distanceM)).ride(20_000, {turnDeg: 20 * 360}).points,
    );
    expect(createOutline(lines).match(/M/g)).toHaveLength(2);
  });

  test('is empty without a line', () => {
    expect(createOutline([[TRACK_ORIGIN]])).toBe('');
  });

  test.each([
    ['a long trail', {path: generateTrail(TRACK_ORIGIN, 40_000, 1)}],
    ['30 laps', {path: generateCircuit(TRACK_ORIGIN, 1), lapCount: 30}],
  ])('of %s fits the length limit and spans the box', (_, plan) => {
    const outline = createOutline([
      simulateRide({...plan, seed: 1, startT: 0, style: 'trail'}).points,
    ]);
    const coordinates = outline.match(/\d+/g).map(Number);
    expect(outline.length).toBeLessThanOrEqual(MAX_OUTLINE_LENGTH);
    expect(Math.max(...coordinates) - Math.min(...coordinates)).toBeGreaterThan(90);
  });
});
