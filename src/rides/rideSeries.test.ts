import {analyseRide} from '@roostline/core/rides/rideAnalyser';
import {runSteps} from '@roostline/core/steps/steps';
import {createFormatter} from '@roostline/core/units/createFormatter';
import {buildInterruptedPoints} from '../../test/support/rideFixtures';
import {buildRideSeries} from './rideSeries';

test('a signal gap is charted flat, at the speed of crossing it', () => {
  const {samples} = runSteps(analyseRide(buildInterruptedPoints({jumpM: 4000, isPaused: false})));
  const [buckets] = buildRideSeries(samples, 'totalSec', createFormatter('metric')).line.runs;
  const gapSpeeds = buckets.filter(({x}) => x > 400 && x < 1900).map(({mean}) => Math.round(mean));
  expect(new Set(gapSpeeds)).toEqual(new Set([8]));
});

test('the chart follows the rider’s units', () => {
  const samples = [{distanceM: 0, speedMps: 4.4704, ele: 304.8}];
  expect(buildRideSeries(samples, 'distanceM', createFormatter('imperial'))).toMatchObject({
    line: {unit: 'mph', runs: [[{mean: expect.closeTo(10)}]]},
    area: {unit: 'ft', runs: [[{mean: expect.closeTo(1000)}]]},
  });
});
