import {analyseRide} from '@roostline/core/rides/rideAnalyser';
import {runSteps} from '@roostline/core/steps/steps';
import fc from 'fast-check';
import {signInRider} from '../../dev/server/signInRider';
import {buildBike} from '../../test/support/builders';
import {buildTrailPoints, seedRide} from '../../test/support/rideFixtures';
import {setUpStack} from '../../test/support/setUpStack';
import {startTestPhone} from '../../test/support/testPhone';
import {addRideHours} from '../garage/rideReadings';
import {selectHourLedger} from '../garage/selectors';
import {deleteRecord} from '../store/records/edits';
import {selectRecord, selectRideEvents} from '../store/records/selectors';
import {annotateEvent} from './annotateEvent';
import {loadRideTrack} from './loadRideTrack';
import {listStoredEvents} from './rideEvents';
import {NO_TRIM, moveTrimEdge, toRideTrim, toTrimRange, trimRide} from './trimRide';

const stack = setUpStack();
const points = buildTrailPoints();
const {samples} = runSteps(analyseRide(points));
const FIRST_3_KM = {
  trimEndAt: new Date(samples.find(sample => sample.distanceM >= 3000).t).toISOString(),
};

async function setUpRide() {
  const rider = await signInRider(stack);
  const bike = await rider.putRecord('bikes', buildBike({createdAt: '2026-01-01T00:00:00Z'}));
  const ride = await seedRide(
    rider,
    points,
    {bikeId: bike.id},
    {stop: [{label: 'fuel'}, {label: 'repair'}], turnaround: [{label: 'blocked'}]},
  );
  return {rider, ride, phone: await startTestPhone(stack, rider.email)};
}

function listEvents(phone, {id}) {
  const state = phone.getState();
  return listStoredEvents(selectRideEvents(state, id), selectRecord(state, 'rides', id));
}

function listLabels(phone, ride) {
  return listEvents(phone, ride).map(event => event.label);
}

test('a trim shortens the ride and keeps its name and bike', async () => {
  const {phone, ride} = await setUpRide();
  await trimRide(phone.account, ride, FIRST_3_KM);
  expect(selectRecord(phone.getState(), 'rides', ride.id)).toMatchObject({
    name: ride.name,
    bikeId: ride.bikeId,
    distanceM: expect.closeTo(3000, -2),
  });
});

test('a trim keeps the labels inside it', async () => {
  const {phone, ride} = await setUpRide();
  await trimRide(phone.account, ride, {trimStartAt: FIRST_3_KM.trimEndAt});
  expect(listLabels(phone, ride)).toEqual(['blocked', 'repair']);
});

test('undoing a trim on a second phone restores the figures and labels on the first', async () => {
  const {phone, ride, rider} = await setUpRide();
  await trimRide(phone.account, ride, FIRST_3_KM);
  await phone.syncNow();
  const secondPhone = await startTestPhone(stack, rider.email);
  await trimRide(secondPhone.account, ride, NO_TRIM);
  await secondPhone.syncNow();
  await phone.syncNow();
  const {distanceM, movingSec, endedAt, outline} = ride;
  expect(selectRecord(phone.getState(), 'rides', ride.id)).toMatchObject({
    distanceM,
    movingSec,
    endedAt,
    outline,
  });
  expect(listLabels(phone, ride)).toEqual(['fuel', 'blocked', 'repair']);
});

test('an offline trim keeps the notes that another phone added meanwhile', async () => {
  const {phone, ride, rider} = await setUpRide();
  await loadRideTrack(phone.account, ride);
  phone.simulator.isOnline.setValue(false);
  const secondPhone = await startTestPhone(stack, rider.email);
  for (const event of listEvents(secondPhone, ride)) {
    secondPhone.dispatch(annotateEvent(event, {note: 'Deep ruts'}));
  }
  await secondPhone.syncNow();

  await trimRide(phone.account, ride, {trimStartAt: FIRST_3_KM.trimEndAt});
  phone.simulator.isOnline.setValue(true);
  await phone.syncNow();
  const notes = selectRideEvents(phone.getState(), ride.id).map(event => event.note);
  expect(notes).toEqual(['Deep ruts', 'Deep ruts', 'Deep ruts']);
});

test('a second phone computes the stored figures for a trimmed ride', async () => {
  const {phone, ride, rider} = await setUpRide();
  await trimRide(phone.account, ride, FIRST_3_KM);
  await phone.syncNow();
  const secondPhone = await startTestPhone(stack, rider.email);
  const trimmedRide = selectRecord(secondPhone.getState(), 'rides', ride.id);
  const {stoppedSec, ...totals} = (await loadRideTrack(secondPhone.account, trimmedRide)).analysis
    .totals;
  expect(trimmedRide).toMatchObject(totals);
});

test('a trim updates the hours that the ride added', async () => {
  const {phone, ride} = await setUpRide();
  const getMeterHours = () => selectHourLedger(phone.getState(), ride.bikeId).currentHours;
  phone.dispatch(addRideHours(ride.id, ride.bikeId));
  expect(getMeterHours()).toBe(0.3);
  await trimRide(phone.account, ride, FIRST_3_KM);
  expect(getMeterHours()).toBe(0.1);
});

test('a ride deleted during its trim stays deleted', async () => {
  const {phone, ride} = await setUpRide();
  await loadRideTrack(phone.account, ride);
  const trimming = trimRide(phone.account, ride, FIRST_3_KM);
  phone.dispatch(deleteRecord('rides', ride.id));
  await trimming;
  expect(selectRecord(phone.getState(), 'rides', ride.id)).toBeUndefined();
});

test('a ride whose track is still uploading cannot be trimmed', async () => {
  const {phone, ride} = await setUpRide();
  await expect(trimRide(phone.account, {...ride, pointCount: 9000}, FIRST_3_KM)).rejects.toThrow(
    'of 9000 points',
  );
});

test('the edges never cross', () => {
  const arbitraryMove = fc.tuple(fc.constantFrom('start', 'end'), fc.nat(samples.length - 1));
  fc.assert(
    fc.property(fc.array(arbitraryMove), moves => {
      const {start, end} = moves.reduce(
        (range, [edge, index]) => moveTrimEdge(samples, range, edge, index),
        toTrimRange(samples, NO_TRIM),
      );
      expect(samples[end].totalSec - samples[start].totalSec).toBeGreaterThanOrEqual(10);
    }),
  );
});

test('a saved trim opens at the same edges', () => {
  const arbitraryIndex = fc.nat(samples.length - 1);
  fc.assert(
    fc.property(arbitraryIndex, arbitraryIndex, (start, end) => {
      expect(toTrimRange(samples, toRideTrim(samples, {start, end}))).toEqual({start, end});
    }),
  );
});
