import fc from 'fast-check';
import {displayUnits} from './conversions';
import {createFormatter} from './createFormatter';

const metric = createFormatter('metric');
const imperial = createFormatter('imperial', false);

test.each([
  ['distanceM', 11_700, '11.7 km', '7.3 mi'],
  ['distanceM', 1_284_300, '1,284 km', '798.0 mi'],
  ['lengthM', 1120, '1,120 m', '3,675 ft'],
  ['speedKph', 62, '62 km/h', '39 mph'],
  ['pressureBar', 0.9, '0.9 bar', '13.1 psi'],
])('formats %s %d in both unit systems', (quantity, value, expectedMetric, expectedImperial) => {
  expect(metric.formatQuantity(quantity, value).text).toBe(expectedMetric);
  expect(imperial.formatQuantity(quantity, value).text).toBe(expectedImperial);
});

test('conversion to a display unit and back preserves the value', () => {
  fc.assert(
    fc.property(fc.constantFrom(...Object.keys(displayUnits)), fc.nat(1e6), (quantity, value) => {
      expect(
        imperial.toStoredValue(quantity, imperial.toDisplayValue(quantity, value)),
      ).toBeCloseTo(value, 6);
    }),
  );
});

test.each([
  [59.6, '1:00', '1 min'],
  [312, '5:12', '5 min 12 s'],
  [7450, '2:04:10', '2 h 4 min'],
])('formats a duration of %d s', (durationSec, expectedStopwatch, expectedDuration) => {
  expect(metric.formatStopwatch(durationSec)).toBe(expectedStopwatch);
  expect(metric.formatDuration(durationSec)).toBe(expectedDuration);
});

test('formats a time of day at the given UTC offset', () => {
  expect(metric.formatTimeOfDay('2026-05-09T22:08:00Z', 120)).toBe('00:08');
  expect(imperial.formatTimeOfDay('2026-05-09T22:08:00Z', 120)).toBe('12:08 am');
});
