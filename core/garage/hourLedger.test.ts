import {addRideOn, buildSummary, readMeterOn} from '../../test/support/garageRecords';
import {getHoursAt, stampReading, toLifetimeTenths} from './hourLedger';
import {findReadingAfterRide, getRideHours} from './rideHours';
import {toHours} from './tenths';

const buildLedger = records => buildSummary(records).ledger;

test('a bike with no readings is at its starting hours', () => {
  expect(buildLedger({bike: {startingHours: 12}}).currentHours).toBe(12);
});

test('a manual reading sets the meter and later rides add to it', () => {
  const readings = [
    readMeterOn('2026-02-01', 10),
    addRideOn('2026-02-02', 0.1),
    addRideOn('2026-02-03', 0.2),
  ];
  expect(buildLedger({readings}).currentHours).toBe(10.3);
});

test('a manual reading already includes the rides before it', () => {
  const readings = [readMeterOn('2026-02-02', 10), addRideOn('2026-02-01', 2)];
  expect(buildLedger({readings}).currentHours).toBe(10);
});

test('readings are ordered by instant, whatever their UTC offset', () => {
  const readings = [
    {readAt: '2026-02-01T20:00:00+13:00', hours: 5},
    {readAt: '2026-02-01T08:00:00Z', hours: 6},
  ];
  expect(buildLedger({readings}).currentHours).toBe(6);
});

test('a voided reading has no effect', () => {
  const readings = [readMeterOn('2026-02-01', 103, {voidedAt: '2026-02-01T12:01:00.000Z'})];
  expect(buildLedger({bike: {startingHours: 12}, readings}).currentHours).toBe(12);
});

test.each([
  [14, 15],
  [8, 11],
])(
  'with 10 h read before it and a 1 h ride after it, a service at %d h gives %d h',
  (hours, expected) => {
    const readings = [readMeterOn('2026-02-01', 10), addRideOn('2026-02-09', 1)];
    expect(buildLedger({readings, services: [{date: '2026-02-05', hours}]}).currentHours).toBe(
      expected,
    );
  },
);

test('a new reading sorts after one from a phone whose clock ran ahead', () => {
  const ledger = buildLedger({readings: [readMeterOn('2026-07-01', 10)]});
  expect(stampReading(ledger, Date.parse('2026-06-01'))).toBe('2026-07-01T12:00:00.001Z');
});

describe('a meter replaced at 90 h', () => {
  const readings = [
    readMeterOn('2026-03-01', 90),
    readMeterOn('2026-03-02', 0, {correction: 'newMeter'}),
    readMeterOn('2026-03-09', 4),
  ];

  test('keeps lifetime hours', () => {
    expect(buildLedger({readings})).toMatchObject({currentHours: 4, lifetimeHours: 94});
  });

  test('counts the hours since a record on the old meter', () => {
    const ledger = buildLedger({readings});
    const recordedTenths = toLifetimeTenths(ledger, {hours: 80, date: '2026-02-01'});
    expect(ledger.lifetimeHours - toHours(recordedTenths)).toBe(14);
  });

  test('is not raised by a service read on the old meter that day', () => {
    const services = [{date: '2026-03-02', hours: 90, meterId: 'bike'}];
    const ledger = buildLedger({bike: {id: 'bike'}, readings, services});
    expect(getHoursAt(ledger, Date.parse('2026-03-05'))).toBe(0);
  });
});

describe('ride hours', () => {
  test.each([
    [179, 0],
    [180, 0.1],
    [1416, 0.4],
    [3600, 1],
  ])('%d s of moving time is %d h', (movingSec, expected) => {
    expect(getRideHours({movingSec})).toBe(expected);
  });

  test.each([
    ['a later manual reading', {readings: [readMeterOn('2026-02-02', 5)]}, 'manual'],
    [
      'later starting hours',
      {bike: {startingHours: 5, createdAt: '2026-03-01T00:00:00Z'}},
      'start',
    ],
    ['a later start at zero', {bike: {createdAt: '2026-03-01T00:00:00Z'}}, undefined],
    ['a later ride', {readings: [addRideOn('2026-02-02', 1)]}, undefined],
    ['an earlier reading', {readings: [readMeterOn('2026-01-20', 5)]}, undefined],
  ])('the reading that includes a ride, given %s', (_name, records, expectedKind) => {
    const ride = {endedAt: '2026-02-01T12:00:00.000Z'};
    expect(findReadingAfterRide(buildLedger(records), ride)?.kind).toBe(expectedKind);
  });
});
