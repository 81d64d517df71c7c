import {MAX_POINTS_PER_BATCH} from '@roostline/core/api/trackPoints';
import {signInRider} from '../../dev/server/signInRider';
import {entryDiscarded, entryRetried} from '../../src/store/records/actions';
import {deleteRecord, saveRecord} from '../../src/store/records/edits';
import {selectQueueEntries, selectRecord, selectRecords} from '../../src/store/records/selectors';
import {loadRoutePoints, writeRoutePoints} from '../../src/sync/routeFiles';
import {getTrackPath, loadTrack, writeTrack} from '../../src/sync/trackFiles';
import {
  buildBike,
  buildReading,
  buildRide,
  buildRoute,
  buildTrackPoints,
} from '../support/builders';
import {setUpStack} from '../support/setUpStack';
import {startTestPhone} from '../support/testPhone';

const stack = setUpStack();
const REFUSAL = {
  status: 422,
  body: {error: {code: 'invalid_input', message: 'That year is not accepted'}},
};
let rider;
let phone;
let bike;

beforeEach(async () => {
  rider = await signInRider(stack);
  bike = await rider.putRecord('bikes', buildBike());
  phone = await startTestPhone(stack, rider.email);
});

function failOnce(method, fault) {
  phone.proxy.chooseFault = request => {
    if (request.method !== method) {
      return undefined;
    }
    phone.proxy.chooseFault = () => undefined;
    return fault;
  };
}

async function saveRideWithTrack(points, overrides = {}) {
  const ride = buildRide({pointCount: points.length, ...overrides});
  await writeTrack(phone.account, ride.id, points);
  phone.dispatch(saveRecord('rides', ride));
  return ride;
}

async function saveRefusedEdit() {
  failOnce('PUT', REFUSAL);
  phone.dispatch(saveRecord('bikes', {...bike, year: 2020}));
  await phone.syncNow();
}

test('an offline edit survives a restart and syncs on reconnection', async () => {
  phone.simulator.isOnline.setValue(false);
  phone.dispatch(saveRecord('bikes', {...bike, nickname: 'Pumpkin'}));
  await phone.account.flushStore();
  await phone.killAndRestart();
  phone.simulator.isOnline.setValue(true);
  await phone.syncNow();
  expect((await rider.http.get(`/bikes/${bike.id}`)).data.nickname).toBe('Pumpkin');
});

test.each([408, 429, 500, 503])('status %d leaves the entry queued', async status => {
  phone.proxy.chooseFault = () => ({status});
  phone.dispatch(saveRecord('bikes', {...bike, year: 2020}));
  await phone.syncNow();
  expect(selectQueueEntries(phone.getState())).toEqual([
    expect.not.objectContaining({error: expect.anything()}),
  ]);
});

test('a refusal marks the entry with the server message and blocks no other record', async () => {
  await saveRefusedEdit();
  phone.dispatch(saveRecord('hourReadings', buildReading(bike.id)));
  await phone.syncNow();
  expect(selectQueueEntries(phone.getState())).toMatchObject([
    {id: bike.id, error: REFUSAL.body.error.message},
  ]);
});

test('a retried entry is sent again', async () => {
  await saveRefusedEdit();
  phone.dispatch(entryRetried(bike.id));
  await phone.syncNow();
  expect((await rider.http.get(`/bikes/${bike.id}`)).data.year).toBe(2020);
});

test('a discarded entry restores the server version', async () => {
  await saveRefusedEdit();
  phone.dispatch(entryDiscarded(bike.id));
  await phone.syncNow();
  expect(selectRecord(phone.getState(), 'bikes', bike.id).year).toBe(bike.year);
});

test('children of a refused new record wait instead of failing', async () => {
  const newBike = buildBike();
  const reading = buildReading(newBike.id);
  failOnce('PUT', REFUSAL);
  phone.dispatch(saveRecord('bikes', newBike));
  phone.dispatch(saveRecord('hourReadings', reading));
  await phone.syncNow();
  expect(phone.proxy.requests).not.toContain(`PUT /hour-readings/${reading.id}`);
});

test('a reading on a bike deleted elsewhere is dropped, and the rider is told', async () => {
  await rider.http.delete(`/bikes/${bike.id}`);
  phone.dispatch(saveRecord('hourReadings', buildReading(bike.id)));
  await phone.syncNow();
  const state = phone.getState();
  expect([
    ...selectRecords(state, 'bikes'),
    ...selectRecords(state, 'hourReadings'),
    ...selectQueueEntries(state),
  ]).toEqual([]);
  expect(state.notices.pending).toEqual(['editsDropped']);
});

test('a ride on a bike deleted elsewhere syncs with no bike', async () => {
  await rider.http.delete(`/bikes/${bike.id}`);
  const ride = await saveRideWithTrack(buildTrackPoints(10), {bikeId: bike.id});
  await phone.syncNow();
  const {data} = await rider.http.get(`/rides/${ride.id}`);
  expect([data.id, data.bikeId]).toEqual([ride.id, undefined]);
});

test('a lost response to a write creates one record', async () => {
  failOnce('PUT', 'dropResponse');
  phone.dispatch(saveRecord('hourReadings', buildReading(bike.id)));
  await phone.syncNow();
  await phone.syncNow();
  expect((await rider.http.get('/hour-readings')).data.items).toHaveLength(1);
  expect(selectQueueEntries(phone.getState())).toEqual([]);
});

test('a lost response to a point batch leaves a second phone with the exact track', async () => {
  const points = buildTrackPoints(2.5 * MAX_POINTS_PER_BATCH);
  failOnce('POST', 'dropResponse');
  const ride = await saveRideWithTrack(points);
  await phone.syncNow();
  await phone.syncNow();
  const secondPhone = await startTestPhone(stack, rider.email);
  expect(await loadTrack(secondPhone.account, ride)).toEqual(points);
});

test('route points reach a second phone', async () => {
  const {points, ...route} = buildRoute();
  await writeRoutePoints(phone.account, route, points);
  phone.dispatch(saveRecord('routes', route));
  await phone.syncNow();
  const secondPhone = await startTestPhone(stack, rider.email);
  expect(
    await loadRoutePoints(
      secondPhone.account,
      selectRecord(secondPhone.getState(), 'routes', route.id),
    ),
  ).toEqual(points);
});

test('deleting a ride removes its track file', async () => {
  const ride = await saveRideWithTrack(buildTrackPoints(10));
  phone.dispatch(deleteRecord('rides', ride.id));
  await phone.syncNow();
  expect(await phone.devices.files.exists(getTrackPath(phone.account, ride.id))).toBe(false);
});

test('an expired access token is refreshed', async () => {
  stack.clock.advanceBy(2 * 3_600_000);
  phone.dispatch(saveRecord('bikes', {...bike, year: 2020}));
  await phone.syncNow();
  expect(selectQueueEntries(phone.getState())).toEqual([]);
});

test('an expired sign-in keeps the queue, which resumes after signing in again', async () => {
  stack.clock.advanceBy(365 * 86_400_000);
  phone.dispatch(saveRecord('bikes', {...bike, year: 2020}));
  await phone.syncNow();
  expect(phone.getState().syncStatus.isSignInExpired).toBe(true);
  await phone.signIn();
  expect(selectQueueEntries(phone.getState())).toEqual([]);
});

test('sign-out leaves nothing of the rider on the phone', async () => {
  await saveRideWithTrack(buildTrackPoints(10));
  await phone.account.flushStore();
  await phone.session.signOut();
  expect(JSON.stringify(Object.values(phone.stored).map(values => [...values]))).not.toContain(
    rider.id,
  );
});
