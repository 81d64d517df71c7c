import fc from 'fast-check';
import {toMajorUnits} from '../units/money';
import {parseMoney, toMoneyText} from './parseMoney';

test.each([
  ['572,69', 'EUR', 572.69],
  ['1,200', 'USD', 1200],
  ['1.200', 'EUR', 1200],
  ['12,000', 'JPY', 12_000],
  ['0.125', 'KWD', 0.125],
])('parses %j %s as %d', (text, currency, value) => {
  expect(parseMoney(text, currency)).toEqual({value});
});

test.each([
  ['0.125', 'EUR', '2 decimals'],
  ['99.5', 'JPY', 'whole amount'],
  ['1.125', 'KWD', '1125 or 1.1250'],
  ['100000000', 'EUR', 'too large'],
])('rejects %j %s', (text, currency, expectedError) => {
  expect(parseMoney(text, currency).error).toMatch(expectedError);
});

test('toMoneyText is read back as the same amount', () => {
  fc.assert(
    fc.property(fc.constantFrom('EUR', 'JPY', 'KWD'), fc.nat(2_000_000), (currency, minorUnits) => {
      const value = toMajorUnits(minorUnits, currency);
      expect(parseMoney(toMoneyText(value, currency), currency)).toEqual({value});
    }),
  );
});
