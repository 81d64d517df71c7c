import {MS_PER_DAY} from '@roostline/core/calendar/durations';
import {getRideReadingId} from '@roostline/core/garage/rideHours';
import {signInRider} from '../../dev/server/signInRider';
import {buildBike, buildReading, buildRide} from '../../test/support/builders';
import {buildPlan, buildService, putBikeWithPlans} from '../../test/support/garageRecords';
import {setUpStack} from '../../test/support/setUpStack';

const stack = setUpStack({hasTwoInstances: true});
let rider;

beforeEach(async () => {
  rider = await signInRider(stack);
});

async function getResource(path) {
  return (await rider.http.get(path)).data;
}

function putNewerVersion(kind, record) {
  return rider.putRecord(kind, {...record, updatedAt: new Date(Date.now() + 1).toISOString()});
}

describe('bikes', () => {
  test('currentHours follows the readings of each bike in a list', async () => {
    const bike = await rider.putRecord('bikes', buildBike({startingHours: 12}));
    await rider.putRecord('bikes', buildBike({startingHours: 40}));
    await rider.putRecord('hourReadings', buildReading(bike.id, {hours: 13.6}));
    const {items} = await getResource('/bikes');
    expect(items.map(item => item.currentHours).sort()).toEqual([13.6, 40]);
  });

  test('a new bike without startingHours starts at currentHours', async () => {
    const bike = await rider.putRecord(
      'bikes',
      buildBike({startingHours: undefined, currentHours: 12}),
    );
    expect(bike).toMatchObject({startingHours: 12, currentHours: 12});
  });

  test('an update without startingHours keeps them', async () => {
    const bike = await rider.putRecord('bikes', buildBike({startingHours: 12}));
    const updated = await putNewerVersion('bikes', {
      ...bike,
      model: '250 EXC',
      startingHours: undefined,
      currentHours: 30,
    });
    expect(updated).toMatchObject({model: '250 EXC', startingHours: 12, currentHours: 12});
  });

  test('negative currentHours are refused', async () => {
    await expect(
      rider.putRecord('bikes', buildBike({startingHours: undefined, currentHours: -1})),
    ).rejects.toThrow(/400.*currentHours/);
  });
});

describe('service plans', () => {
  test('status follows the readings', async () => {
    const {bikeId, planIds} = await putBikeWithPlans(rider);
    await rider.putRecord('hourReadings', buildReading(bikeId, {hours: 13.6}));
    expect(await getResource(`/service-plans/${planIds[0]}`)).toMatchObject({
      status: 'dueSoon',
      lastDoneHours: 0,
    });
  });

  test('status follows the date', async () => {
    const bike = {createdAt: new Date(Date.now() - 31 * MS_PER_DAY).toISOString()};
    await putBikeWithPlans(rider, {bike, plans: [{intervalDays: 30}]});
    expect((await getResource('/service-plans')).items).toMatchObject([{status: 'overdue'}]);
  });

  test('a service sets last done', async () => {
    const {bikeId, planIds} = await putBikeWithPlans(rider);
    await rider.putRecord(
      'serviceRecords',
      buildService(bikeId, {planIds, hours: 16, date: '2026-03-08'}),
    );
    expect(await getResource(`/service-plans/${planIds[0]}`)).toMatchObject({
      status: 'ok',
      lastDoneHours: 16,
      lastDoneDate: '2026-03-08',
    });
  });

  test('last-done values in a write become the baseline', async () => {
    const bike = await rider.putRecord('bikes', buildBike({startingHours: 60}));
    const lastDone = {lastDoneHours: 40, lastDoneDate: '2026-01-05'};
    expect(await rider.putRecord('servicePlans', buildPlan(bike.id, lastDone))).toMatchObject({
      ...lastDone,
      status: 'overdue',
    });
  });

  test('writing a response back does not store its derived last-done values', async () => {
    const {bikeId, planIds} = await putBikeWithPlans(rider, {
      bike: {startingHours: 9},
      plans: [{lastDoneHours: 5}],
    });
    const path = `/service-plans/${planIds[0]}`;
    const service = await rider.putRecord(
      'serviceRecords',
      buildService(bikeId, {planIds, hours: 16}),
    );
    await putNewerVersion('servicePlans', {
      ...(await getResource(path)),
      baselineHours: undefined,
      task: 'Oil',
    });
    await rider.http.delete(`/service-records/${service.id}`);
    expect(await getResource(path)).toMatchObject({task: 'Oil', lastDoneHours: 5});
  });
});

test('hoursAdded is true only while the ride has a reading that is not voided', async () => {
  const {bikeId} = await putBikeWithPlans(rider);
  const ride = await rider.putRecord('rides', buildRide({bikeId}));
  expect(ride.hoursAdded).toBe(false);

  const reading = buildReading(bikeId, {
    id: getRideReadingId(ride.id),
    source: 'ride',
    addedHours: 1,
  });
  await rider.putRecord('hourReadings', reading);
  expect((await getResource(`/rides/${ride.id}`)).hoursAdded).toBe(true);

  await putNewerVersion('hourReadings', {...reading, voidedAt: reading.readAt});
  expect((await getResource(`/rides/${ride.id}`)).hoursAdded).toBe(false);
});
