import {buildSummary, readMeterOn} from '../../test/support/garageRecords';
import {createFormatter} from '../units/createFormatter';
import {describeReadingEffect, findRangeError, hoursTextSchema} from './readingRules';

const formatter = createFormatter('metric');

test.each([
  ['12,5', 12.5],
  [' 12.5 ', 12.5],
  ['0012.50', 12.5],
  ['1,234.5', 1234.5],
])('%j is read as %d h', (text, expected) => {
  expect(hoursTextSchema.parse(text)).toBe(expected);
});

test.each(['12,5,1', '', '-1', '12.55', '100000', 'twelve'])('%j is refused', text => {
  expect(hoursTextSchema.safeParse(text).success).toBe(false);
});

test.each([
  [11.9, 'That is below the last reading, 12.0 h'],
  [12, undefined],
  [112, undefined],
  [112.1, 'That is more than 100 h above the last reading, 12.0 h'],
])('after 12.0 h, the range error for %d h is %s', (hours, expected) => {
  expect(findRangeError(12, hours, formatter)).toBe(expected);
});

test.each([
  [12.5, '+2.5 h leaves 2.5 h to Oil change'],
  [13.6, '+3.6 h makes Oil change due soon'],
  [21, '+11.0 h makes Oil change and Fork service overdue'],
])('the effect of logging %d h is "%s"', (hours, expected) => {
  const summary = buildSummary({
    readings: [readMeterOn('2026-02-01', 10)],
    plans: [{}, {task: 'Fork service', intervalHours: 20}],
  });
  expect(describeReadingEffect(summary, hours, formatter).message).toBe(expected);
});
