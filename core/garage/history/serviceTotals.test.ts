import {addRideOn, buildSummary} from '../../../test/support/garageRecords';
import {listYearTotals, sumAllYears} from './serviceTotals';

const summary = buildSummary({
  bike: {startingHours: 50},
  readings: [addRideOn('2026-05-01', 8), addRideOn('2027-05-01', 2)],
  services: [
    {date: '2026-06-01', cost: 0.1},
    {date: '2026-06-02', cost: 0.2},
    {date: '2027-06-01', cost: 40, currency: 'GBP'},
    {date: '2027-06-02'},
  ],
});

test('costs are summed exactly, each currency apart, over the hours that this rider rode', () => {
  expect(sumAllYears(summary).costs).toEqual([
    {currency: 'GBP', amount: 40, amountPerHour: 4},
    {currency: 'EUR', amount: 0.3, amountPerHour: 0.03},
  ]);
});

test('each calendar year has its own hours and services', () => {
  expect(listYearTotals(summary)).toMatchObject([
    {year: 2027, serviceCount: 2, riddenHours: 2, costs: [{amountPerHour: 20}]},
    {year: 2026, serviceCount: 2, riddenHours: 8, costs: [{amount: 0.3}]},
  ]);
});

test('a bike that was not ridden has no cost per hour', () => {
  expect(sumAllYears(buildSummary({services: [{cost: 10}]})).costs).toEqual([
    {currency: 'EUR', amount: 10},
  ]);
});

test('a currency with three decimals keeps them', () => {
  const services = [1.125, 0.004].map(cost => ({cost, currency: 'KWD'}));
  expect(sumAllYears(buildSummary({services})).costs).toEqual([{currency: 'KWD', amount: 1.129}]);
});
