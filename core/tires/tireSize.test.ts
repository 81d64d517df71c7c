import fc from 'fast-check';
import {parseTireSize, tireSizeSchema} from './tireSize';

test.each([
  ['110/100-18', '110/100-18'],
  ['110/100 x 18', '110/100-18'],
  ['110 100 18', '110/100-18'],
  ['110/100/18', '110/100-18'],
  ['110-100-18', '110/100-18'],
  [' 110 / 100 × 18" ', '110/100-18'],
  ['110/100-18 64M TT', '110/100-18'],
  ['140/80-18 M/C (70R) M+S', '140/80-18'],
  ['90/90 – 21', '90/90-21'],
  ['120/90R18', '120/90-18'],
  ['4.00-18', '4.00-18'],
  ['4.00R18', '4.00-18'],
  ['3,00x21', '3.00-21'],
  ['2.5 X 10 4PR', '2.50-10'],
])('parses %j as %s', (input, expected) => {
  expect(parseTireSize(input)).toBe(expected);
});

test.each([
  '',
  '18',
  '110/100',
  '110/100-180',
  '110/100-18.5',
  '110/100-99',
  '18-110/100',
  '110/100-18 80/100-21',
  '110/100-18 or 19',
  'knobby',
])('rejects %j with an example', input => {
  expect(tireSizeSchema.safeParse(input).error.issues[0].message).toContain('110/100-18');
});

test('the separators do not affect a metric size', () => {
  const separator = fc.constantFrom('/', '-', ' ', ' x ', 'X', ' – ');
  fc.assert(
    fc.property(
      fc.integer({min: 60, max: 150}),
      fc.integer({min: 70, max: 100}),
      fc.integer({min: 10, max: 21}),
      separator,
      separator,
      (width, aspect, rim, first, second) => {
        expect(parseTireSize(`${width}${first}${aspect}${second}${rim}`)).toBe(
          `${width}/${aspect}-${rim}`,
        );
      },
    ),
  );
});
