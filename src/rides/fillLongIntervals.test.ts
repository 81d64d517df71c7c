import {fillLongIntervals} from './fillLongIntervals';

test('a long interval is filled at the speed of the sample that ends it', () => {
  const samples = [
    {totalSec: 0, speedMps: 10, ele: 100},
    {totalSec: 300, speedMps: 2, ele: 160},
  ];
  expect(fillLongIntervals(samples, 'totalSec', 100)).toEqual([
    samples[0],
    {totalSec: 100, speedMps: 2, ele: 120},
    {totalSec: 200, speedMps: 2, ele: 140},
    samples[1],
  ]);
});

test('a ride with no distance is left as it is', () => {
  const samples = [{distanceM: 0}, {distanceM: 0}];
  expect(fillLongIntervals(samples, 'distanceM', 0)).toEqual(samples);
});
