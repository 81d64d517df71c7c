import {z} from 'zod';
import {hoursField} from '../records/fields';
import {acceptDecimalText} from './textSchemas';

test('a separator is a decimal mark if the field does not reach the thousands', () => {
  expect(acceptDecimalText(z.number().max(10)).parse('1.125')).toBe(1.125);
});

test('a separator groups digits if the field has fewer decimals', () => {
  expect(acceptDecimalText(hoursField).parse('1,234')).toBe(1234);
});

test('a separator is ambiguous if the field accepts both interpretations', () => {
  expect(acceptDecimalText(hoursField).safeParse('1,200').error.message).toMatch('1200 or 1.2');
});
