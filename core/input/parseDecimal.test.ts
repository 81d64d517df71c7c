import fc from 'fast-check';
import {parseDecimal, toDecimalText} from './parseDecimal';

test.each([
  ['12,5', 12.5],
  [' 12.5 ', 12.5],
  ['572,69', 572.69],
  [',5', 0.5],
  ['0,750', 0.75],
  ['1 250', 1250],
  ['1.250,50', 1250.5],
  ['1,250.50', 1250.5],
  ["1'250.50", 1250.5],
])('parses %j as %d', (text, value) => {
  expect(parseDecimal(text)).toEqual({value});
});

test.each(['', '12,5,1', '-3', '1e3', 'twelve', '1,250,5'])('rejects %j', text => {
  expect(parseDecimal(text)).toHaveProperty('error');
});

test('names both interpretations of an ambiguous separator', () => {
  expect(parseDecimal('1,250').error).toMatch('1250 or 1.25');
});

test('yields the same value for either decimal mark', () => {
  fc.assert(
    fc.property(fc.nat(9_999_999), cents => {
      const text = (cents / 100).toFixed(2);
      expect(parseDecimal(text.replace('.', ','))).toEqual({value: Number(text)});
    }),
  );
});

test('an ambiguous number is not offered as its own replacement', () => {
  expect(parseDecimal('1.125').error).toMatch(/1125 or 1\.1250$/);
});

test('toDecimalText is read back as the same value', () => {
  fc.assert(
    fc.property(fc.nat(2_000_000), thousandths => {
      const value = thousandths / 1000;
      expect(parseDecimal(toDecimalText(value))).toEqual({value});
    }),
  );
});
