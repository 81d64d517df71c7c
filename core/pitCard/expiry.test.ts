import {listExpiryWarnings} from './expiry';

const TODAY = '2026-03-08';

test.each([
  ['2026-04-07', 'Licence expires in 30 days', false],
  ['2026-03-09', 'Licence expires tomorrow', false],
  ['2026-03-08', 'Licence expires today', false],
  ['2026-03-07', 'Licence expired yesterday', true],
  ['2026-02-26', 'Licence expired 10 days ago', true],
])('an expiry on %s warns "%s"', (licenceExpiry, message, isExpired) => {
  expect(listExpiryWarnings({licenceExpiry}, TODAY)).toEqual([
    {paper: 'Licence', message, isExpired},
  ]);
});

test('only papers that expire within 30 days warn', () => {
  const papers = {licenceExpiry: '2026-04-08', insuranceExpiry: '2026-04-07'};
  expect(listExpiryWarnings(papers, TODAY)).toMatchObject([{paper: 'Insurance'}]);
});
