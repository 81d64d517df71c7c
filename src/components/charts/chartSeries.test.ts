import fc from 'fast-check';
import {buildTimeAxis} from './chartAxes';
import {BUCKET_COUNT, buildChartSeries} from './chartSeries';

const arbitraryValues = fc.array(fc.nat(150), {minLength: 1, maxLength: 2000, size: 'max'});

function buildSeries(values) {
  return buildChartSeries([[...values.entries()]], {
    unit: 'km/h',
    maxX: values.length - 1,
    getX: ([x]) => x,
    getY: ([, y]) => y,
  });
}

test('bucketing keeps the highest value', () => {
  fc.assert(
    fc.property(arbitraryValues, values => {
      expect(Math.max(...buildSeries(values).runs[0].map(bucket => bucket.max))).toBe(
        Math.max(...values),
      );
    }),
  );
});

test('the number of buckets is bounded', () => {
  fc.assert(
    fc.property(arbitraryValues, values => {
      expect(buildSeries(values).runs[0].length).toBeLessThanOrEqual(BUCKET_COUNT + 1);
    }),
  );
});

test('a series with no known value is undefined', () => {
  expect(buildSeries([undefined, undefined])).toBeUndefined();
});

test.each([
  [0, ['0']],
  [40, ['0', '15 s', '30 s']],
  [2742, ['0', '15 min', '30 min', '45 min']],
  [43_200, ['0', '3 h', '6 h', '9 h', '12 h']],
])('a time axis of %d s is labelled %j', (maxSec, expected) => {
  expect(buildTimeAxis(maxSec).ticks.map(tick => tick.label)).toEqual(expected);
});
