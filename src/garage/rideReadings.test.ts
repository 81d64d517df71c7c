import {getRideReadingId} from '@roostline/core/garage/rideHours';
import {signInRider} from '../../dev/server/signInRider';
import {buildBike, buildRide} from '../../test/support/builders';
import {setUpStack} from '../../test/support/setUpStack';
import {startTestPhone} from '../../test/support/testPhone';
import {deleteRecord, editRecords} from '../store/records/edits';
import {logReading, voidReading} from './readings';
import {addRideHours, listRideReadingEdits, setRideBike} from './rideReadings';
import {selectHourLedger, selectLastUsedBike} from './selectors';

const stack = setUpStack();
let rider;
let phone;
let bike;
let otherBike;
let ride;

beforeEach(async () => {
  rider = await signInRider(stack);
  otherBike = await rider.putRecord(
    'bikes',
    buildBike({createdAt: '2025-01-01T00:00:00Z', startingHours: 50}),
  );
  bike = await rider.putRecord(
    'bikes',
    buildBike({createdAt: '2026-01-01T00:00:00Z', startingHours: 12}),
  );
  ride = await rider.putRecord('rides', buildRide({bikeId: bike.id, movingSec: 3600}));
  phone = await startTestPhone(stack, rider.email);
});

function getHours({id}) {
  return selectHourLedger(phone.getState(), id).currentHours;
}

function trimRide() {
  const trimmedRide = {...ride, movingSec: 1800, endedAt: '2026-05-09T08:40:00.000Z'};
  phone.dispatch(
    editRecords([
      {kind: 'rides', save: trimmedRide},
      ...listRideReadingEdits(phone.getState(), trimmedRide),
    ]),
  );
}

async function addOnTwoPhones(firstRide, secondRide) {
  const secondPhone = await startTestPhone(stack, rider.email);
  phone.dispatch(addRideHours(firstRide.id, bike.id));
  secondPhone.dispatch(addRideHours(secondRide.id, bike.id));
  await secondPhone.syncNow();
  await phone.syncNow();
}

test('the bike of the latest ride is offered', () => {
  expect(selectLastUsedBike(phone.getState()).id).toBe(bike.id);
});

test('one ride added on two phones counts once', async () => {
  await addOnTwoPhones(ride, ride);
  expect(getHours(bike)).toBe(13);
});

test('two rides added on two phones both count', async () => {
  await addOnTwoPhones(ride, await rider.putRecord('rides', buildRide()));
  expect(getHours(bike)).toBe(14);
});

test('trimming a ride updates its hours', () => {
  phone.dispatch(addRideHours(ride.id, bike.id));
  trimRide();
  expect(getHours(bike)).toBe(12.5);
});

test('a ride added after a later manual reading counts on top of it, also when trimmed', () => {
  phone.dispatch(logReading({bikeId: bike.id, hours: 20}));
  phone.dispatch(addRideHours(ride.id, bike.id));
  trimRide();
  expect(getHours(bike)).toBe(20.5);
});

test('changing the bike moves the hours', () => {
  phone.dispatch(addRideHours(ride.id, bike.id));
  phone.dispatch(setRideBike(ride.id, otherBike.id));
  expect([getHours(bike), getHours(otherBike)]).toEqual([12, 51]);
});

test('undone hours can go to another bike', async () => {
  phone.dispatch(addRideHours(ride.id, bike.id));
  phone.dispatch(voidReading(getRideReadingId(ride.id)));
  await phone.syncNow();
  phone.dispatch(addRideHours(ride.id, otherBike.id));
  await phone.syncNow();
  expect([getHours(bike), getHours(otherBike)]).toEqual([12, 51]);
});

test('the hours can go to another bike after the first is deleted', async () => {
  for (const edit of [
    addRideHours(ride.id, bike.id),
    deleteRecord('bikes', bike.id),
    addRideHours(ride.id, otherBike.id),
  ]) {
    phone.dispatch(edit);
    await phone.syncNow();
  }
  expect(getHours(otherBike)).toBe(51);
});

test('deleting the ride keeps its hours', async () => {
  phone.dispatch(addRideHours(ride.id, bike.id));
  phone.dispatch(deleteRecord('rides', ride.id));
  await phone.syncNow();
  expect(getHours(bike)).toBe(13);
});
