import fc from 'fast-check';
import {buildSummary, readMeterOn} from '../../test/support/garageRecords';
import {addCalendarDays} from '../calendar/calendarDate';

const getFirstPlan = records => buildSummary(records).plans[0];

describe('status', () => {
  test.each([
    [13.4, 'ok'],
    [13.5, 'dueSoon'],
    [15, 'dueSoon'],
    [15.1, 'overdue'],
  ])('a 15 h plan at %d h is %s', (hours, expected) => {
    expect(getFirstPlan({readings: [readMeterOn('2026-02-01', hours)]}).status).toBe(expected);
  });

  test.each([
    ['2026-03-23', 'ok'],
    ['2026-03-24', 'dueSoon'],
    ['2026-04-07', 'dueSoon'],
    ['2026-04-08', 'overdue'],
  ])('a 30-day plan done on 8 March is, on %s, %s', (today, expected) => {
    const plans = [{intervalHours: undefined, intervalDays: 30}];
    expect(getFirstPlan({plans, services: [{date: '2026-03-08'}], today}).status).toBe(expected);
  });

  test('done at 1.1 h with a 15 h interval is due soon at 14.6 h', () => {
    const records = {
      services: [{date: '2026-01-05', hours: 1.1}],
      readings: [readMeterOn('2026-02-01', 14.6)],
    };
    expect(getFirstPlan(records).status).toBe('dueSoon');
  });

  test('the worse of the two intervals decides', () => {
    expect(getFirstPlan({plans: [{intervalDays: 30}]})).toMatchObject({
      status: 'overdue',
      limitedBy: 'days',
      tenthsLeft: 150,
    });
  });

  test('a bike has the worst status of its plans', () => {
    const plans = [{intervalHours: 50}, {intervalHours: 5}, {intervalHours: 10}];
    expect(buildSummary({plans, readings: [readMeterOn('2026-02-01', 9.5)]}).status).toBe(
      'overdue',
    );
  });

  test('a bike with no plans is OK', () => {
    expect(buildSummary({plans: []}).status).toBe('ok');
  });

  test('oil done at 80 h has 5 h left after a new meter reads 0 at 90 h', () => {
    const readings = [
      readMeterOn('2026-03-01', 90),
      readMeterOn('2026-03-02', 0, {correction: 'newMeter'}),
    ];
    expect(getFirstPlan({readings, services: [{date: '2026-02-01', hours: 80}]}).tenthsLeft).toBe(
      50,
    );
  });
});

describe('last done', () => {
  test('is the starting hours and the local creation date for a plan never done', () => {
    const bike = {startingHours: 12, createdAt: '2026-03-07T20:00:00.000Z', utcOffsetMin: 780};
    expect(getFirstPlan({bike}).lastDone).toMatchObject({hours: 12, date: '2026-03-08'});
  });

  test('is the typed baseline on a used bike', () => {
    expect(getFirstPlan({bike: {startingHours: 60}, plans: [{baselineHours: 50}]}).tenthsLeft).toBe(
      50,
    );
  });

  test('stays on the old meter when the meter is replaced later that day', () => {
    const plans = [{baselineHours: 80, updatedAt: '2026-01-01T10:00:00.000Z'}];
    const readings = [readMeterOn('2026-01-01', 0, {correction: 'newMeter'})];
    expect(getFirstPlan({bike: {startingHours: 90}, plans, readings}).tenthsLeft).toBe(50);
  });

  test('is a service in preference to the baseline', () => {
    const records = {plans: [{baselineHours: 50}], services: [{date: '2026-02-01', hours: 61}]};
    expect(getFirstPlan(records).lastDone.hours).toBe(61);
  });

  test('stays at 40 h when an earlier service at 25 h is added', () => {
    const services = [
      {date: '2026-05-01', hours: 40},
      {date: '2026-04-01', hours: 25},
    ];
    expect(getFirstPlan({services}).lastDone.hours).toBe(40);
  });

  test('is the higher of two services on one date', () => {
    const services = [
      {date: '2026-05-01', hours: 40},
      {date: '2026-05-01', hours: 42},
    ];
    expect(getFirstPlan({services}).lastDone.hours).toBe(42);
  });

  test('falls back to the service at 10 h when the one at 25 h is deleted', () => {
    const readings = [readMeterOn('2026-05-01', 26)];
    const services = [
      {date: '2026-02-01', hours: 10},
      {date: '2026-04-01', hours: 25},
    ];
    expect(getFirstPlan({readings, services}).status).toBe('ok');
    expect(getFirstPlan({readings, services: [services[0]]})).toMatchObject({
      status: 'overdue',
      tenthsLeft: -10,
    });
  });
});

describe('urgency', () => {
  test.each([
    [10, 'By hours'],
    [0.5, 'By days'],
  ])('at %d h a week, the first of 20 h left and 40 days left is "%s"', (weeklyHours, expected) => {
    const readings = ['2026-05-18', '2026-05-25', '2026-06-01'].map((date, index) =>
      readMeterOn(date, weeklyHours * (index + 1)),
    );
    const plans = [
      {task: 'By hours', intervalHours: weeklyHours * 3 + 20},
      {task: 'By days', intervalHours: undefined, intervalDays: 61},
    ];
    const bike = {createdAt: '2026-05-11T12:00:00.000Z'};
    expect(getFirstPlan({bike, readings, plans}).plan.task).toBe(expected);
  });
});

test('the order in which readings, services and plans arrive never changes the result', () => {
  // Few distinct dates and hours, so that ties are common.
  const date = fc.integer({min: 0, max: 4}).map(week => addCalendarDays('2026-04-01', week * 7));
  const instant = date.map(day => `${day}T12:00:00.000Z`);
  const hours = fc.integer({min: 1, max: 12}).map(step => (step * 37) / 10);
  const plans = [
    {id: 'oil', intervalHours: 15},
    {id: 'filter', intervalHours: 15},
    {id: 'fork', intervalHours: 30, intervalDays: 45},
  ];
  const common = {id: fc.uuid(), readAt: instant, hours};
  const reading = fc.oneof(
    fc.record(common),
    fc.record({...common, source: fc.constant('ride'), addedHours: hours}),
    fc.record({...common, correction: fc.constantFrom('newMeter', 'wrongReading')}),
    fc.record({...common, voidedAt: instant}),
  );
  const service = fc.record(
    {...common, date, planIds: fc.subarray(plans.map(plan => plan.id))},
    {requiredKeys: ['id', 'hours', 'date', 'planIds']},
  );
  const generateList = record => fc.uniqueArray(record, {selector: ({id}) => id});
  const shuffleList = list => fc.shuffledSubarray(list, {minLength: list.length});
  const recordsInTwoOrders = fc
    .tuple(generateList(reading), generateList(service))
    .chain(([readings, services]) =>
      fc.tuple(
        fc.constant({readings, services, plans}),
        fc.record({
          readings: shuffleList(readings),
          services: shuffleList(services),
          plans: shuffleList(plans),
        }),
      ),
    );

  fc.assert(
    fc.property(recordsInTwoOrders, ([records, shuffledRecords]) => {
      const bike = {id: 'bike'};
      expect(buildSummary({bike, ...shuffledRecords})).toEqual(buildSummary({bike, ...records}));
    }),
  );
});
