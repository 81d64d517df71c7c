import {buildBike, buildReading} from '../../test/support/builders';
import {buildTireSetup} from '../../test/support/partsFixtures';
import {buildHourLedger} from '../garage/hourLedger';
import {buildWheelHistory} from './tireHistory';

const bike = buildBike({createdAt: '2026-01-01T12:00:00.000Z'});
const reading = buildReading(bike.id, {hours: 60.3, readAt: '2026-09-01T12:00:00.000Z'});
const ledger = buildHourLedger(bike, [reading], []);
const setups = [
  buildTireSetup(bike.id, {fittedAt: '2026-05-01', fittedHours: 20.1}),
  buildTireSetup(bike.id, {fittedAt: '2026-08-01', fittedHours: 50.1}),
  buildTireSetup(bike.id, {fittedAt: '2026-02-01', fittedHours: 0.1}),
  buildTireSetup(bike.id, {fittedAt: '2026-06-01', fittedHours: 30, position: 'front'}),
];

test('the current tire has the hours since the latest fitting', () => {
  expect(buildWheelHistory(ledger, setups, 'rear').current).toEqual({
    setup: setups[1],
    hours: 10.2,
  });
});

test('an earlier tire lasted until the next fitting on its wheel', () => {
  const {earlier} = buildWheelHistory(ledger, setups, 'rear');
  expect(earlier.map(fitting => fitting.hours)).toEqual([30, 20]);
});

test('the average life omits a tire that was never ridden', () => {
  const unridden = buildTireSetup(bike.id, {fittedAt: '2026-07-31', fittedHours: 50.1});
  expect(buildWheelHistory(ledger, [...setups, unridden], 'rear').averageLifeHours).toBe(25);
});

test('of two fittings on one day, the one created later is current', () => {
  const later = buildTireSetup(bike.id, {createdAt: '2026-03-01T11:00:00.000Z'});
  const earlier = buildTireSetup(bike.id, {
    createdAt: '2026-03-01T10:00:00.000Z',
    updatedAt: '2026-04-01T10:00:00.000Z',
  });
  expect(buildWheelHistory(ledger, [earlier, later], 'rear').current.setup).toBe(later);
});

test('hours continue across a replaced meter', () => {
  const newMeterReadings = [
    buildReading(bike.id, {hours: 0, correction: 'newMeter', readAt: '2026-09-02T12:00:00.000Z'}),
    buildReading(bike.id, {hours: 4, readAt: '2026-09-09T12:00:00.000Z'}),
  ];
  const newLedger = buildHourLedger(bike, [reading, ...newMeterReadings], []);
  expect(buildWheelHistory(newLedger, setups, 'rear').current.hours).toBe(14.2);
});
