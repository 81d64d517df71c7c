import {findPhoneNumber} from './findPhoneNumber';

test.each([
  ['Sam (partner) +1 202 555 0142', 'DE', '+12025550142'],
  ['Jo, born 12/03/1980, +44 (0)7400 123456', 'US', '+447400123456'],
  ['Sam \u202a+44 7400\u00a0123456\u202c', 'US', '+447400123456'],
  ['Sam (202) 555-0142 or 202-555-0199', 'US', '2025550142'],
  ['Ann, Hauptstr. 12, 80331 München, 0151 23456789', 'DE', '015123456789'],
  ['Mum0871234567', 'IE', '0871234567'],
  ['Sam +1 555 0100', 'US', '+15550100'],
  ['Sam +1 202 555 0142', '419', '+12025550142'],
  [' 112 ', 'DE', '112'],
])('finds the number in "%s"', (text, country, expected) => {
  expect(findPhoneNumber(text, country)).toBe(expected);
});

test.each([
  ['Papa 0151/23456789', '015123456789'],
  ['Kari 912 34 567', '91234567'],
  ['Giulia 347 234 5678', '3472345678'],
])('dials "%s" as typed on a phone set to another region', (text, expected) => {
  expect(findPhoneNumber(text, 'US')).toBe(expected);
});

test.each(['', 'Ask for Sam at van 214', 'Ann, 12 High St, 90210', 'Jo, born 12.03.1980'])(
  'finds no number in "%s"',
  text => {
    expect(findPhoneNumber(text, 'US')).toBeUndefined();
  },
);
