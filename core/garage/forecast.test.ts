import {addRideOn, buildSummary, readMeterOn} from '../../test/support/garageRecords';
import {createFormatter} from '../units/createFormatter';
import {describeForecast} from './planText';

/** 6 h in the 30 days up to 1 June. */
const bike = {createdAt: '2026-05-03T00:00:00.000Z'};
const readings = [
  readMeterOn('2026-05-10', 2),
  readMeterOn('2026-05-20', 4),
  readMeterOn('2026-05-30', 6),
];

function getForecastText(records) {
  const summary = buildSummary({bike, readings, ...records});
  return describeForecast(summary.plans[0], summary, createFormatter('metric'));
}

test('9 h left at 0.2 h a day is 45 days away', () => {
  expect(getForecastText({})).toBe('about 16 Jul');
});

test('a near job is counted in typical rides', () => {
  const rides = ['2026-05-10', '2026-05-20', '2026-05-30'].map(date => addRideOn(date, 2.5));
  expect(getForecastText({readings: rides})).toBe('about 3 rides');
});

test('a due date that comes before the hours is given exactly', () => {
  expect(getForecastText({plans: [{intervalDays: 60}]})).toBe('due 2 Jul');
});

test('a corrected typo does not count as riding', () => {
  const correctedReadings = [
    readMeterOn('2026-05-31', 96),
    readMeterOn('2026-06-01', 6, {correction: 'wrongReading'}),
  ];
  expect(getForecastText({readings: [...readings, ...correctedReadings]})).toBe('about 16 Jul');
});

test.each([
  ['two readings', {readings: readings.slice(1)}],
  ['a bike parked for three months', {today: '2026-09-15'}],
  ['an overdue plan', {plans: [{intervalHours: 5}]}],
  ['a job more than a year away', {plans: [{intervalHours: 160}]}],
  [
    'less than two weeks of history',
    {
      bike: {createdAt: '2026-05-25T00:00:00.000Z'},
      readings: [26, 27, 28].map(day => readMeterOn(`2026-05-${day}`, day - 25)),
    },
  ],
])('there is no forecast for %s', (_name, records) => {
  expect(getForecastText(records)).toBeUndefined();
});
