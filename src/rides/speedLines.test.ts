import {estimateDistanceM} from '@roostline/core/geo/projection';
import {summarizeLaps} from '@roostline/core/rides/lapSummary';
import {analyseRide} from '@roostline/core/rides/rideAnalyser';
import {runSteps} from '@roostline/core/steps/steps';
import {buildInterruptedPoints, buildLapPoints} from '../../test/support/rideFixtures';
import {speedColors} from '../theme/speed';
import {buildSpeedLines, listColoredStretches} from './speedLines';

function buildLines(points) {
  return buildSpeedLines([runSteps(analyseRide(points)).samples]).lines;
}

test('an accelerating ride passes through the colours from slowest to fastest', () => {
  const points = Array.from({length: 200}, (_, sec) => ({
    t: sec * 1000,
    lat: 47 + (3 * sec + 0.04 * sec ** 2) / 111_320,
    lon: 11,
    segment: 0,
  }));
  const colors = buildLines(points)
    .filter(line => line.id.startsWith('speed'))
    .map(line => line.color);
  expect(colors).toEqual(speedColors);
});

test('no line crosses a pause', () => {
  const lines = buildLines(buildInterruptedPoints({jumpM: 20_000, isPaused: true}));
  const spansM = lines.map(({points}) => estimateDistanceM(points[0], points.at(-1)));
  expect(Math.max(...spansM)).toBeCloseTo(3000, -2);
});

test('the number of lines is bounded on a long day of laps', () => {
  expect(buildLines(buildLapPoints(60)).length).toBeLessThanOrEqual(402);
});

test('of many laps, only the best is coloured', () => {
  const analysis = runSteps(analyseRide(buildLapPoints(10)));
  const coloredSamples = listColoredStretches(analysis).flat();
  const coloredLaps = analysis.laps.filter(({startT, endT}) =>
    coloredSamples.some(({t}) => t > startT + 5000 && t < endT - 5000),
  );
  expect(coloredLaps).toEqual([analysis.laps[summarizeLaps(analysis.laps).bestIndex]]);
});
