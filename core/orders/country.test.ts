import {countries} from 'countries-list';
import {countryTextSchema, getCountryName} from './country';

test.each([
  ['Germany', 'DE'],
  [' deutschland ', 'DE'],
  ['usa', 'US'],
  ['U.S.A.', 'US'],
  ['uk', 'GB'],
  ['Wales', 'GB'],
  ['Osterreich', 'AT'],
  ['nz', 'NZ'],
])('parses %j as %s', (text, expectedCode) => {
  expect(countryTextSchema.parse(text)).toBe(expectedCode);
});

test.each(['', '.', 'Germny', 'XX'])('rejects %j', text => {
  expect(countryTextSchema.safeParse(text).error.message).toMatch('Enter a country');
});

test('every displayed name is read back as its own code', () => {
  const codes = Object.keys(countries);
  expect(codes.map(code => countryTextSchema.parse(getCountryName(code)))).toEqual(codes);
});
