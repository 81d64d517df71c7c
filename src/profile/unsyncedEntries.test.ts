import {randomUUID} from 'node:crypto';
import {buildBike, buildReading, buildRide} from '../../test/support/builders';
import {entryDiscarded, recordsEdited} from '../store/records/actions';
import {rootReducer} from '../store/rootReducer';
import {describeEntry} from './describeEntry';
import {selectUnsyncedEntries} from './unsyncedEntries';

function createSaveAction(kind, record) {
  return recordsEdited([{kind, id: record.id, record}]);
}

function describeQueueAfter(...actions) {
  const state = actions.reduce(rootReducer, undefined);
  return selectUnsyncedEntries(state).map(entry => describeEntry(state, entry));
}

test('a record of a bike is named with that bike', () => {
  const bike = buildBike();
  expect(
    describeQueueAfter(
      createSaveAction('bikes', bike),
      createSaveAction('hourReadings', buildReading(bike.id)),
    ),
  ).toEqual([
    {title: 'Bike: KTM 300 EXC', detail: 'Added'},
    {title: 'Hour reading', detail: 'Added · KTM 300 EXC'},
  ]);
});

test('a ride and its events count as one change', () => {
  const ride = buildRide();
  const event = {id: randomUUID(), rideId: ride.id, kind: 'stop'};
  expect(
    describeQueueAfter(createSaveAction('rides', ride), createSaveAction('rideEvents', event)),
  ).toEqual([{title: 'Ride: Forest climb', detail: 'Added'}]);
});

test('a deletion is named by its kind', () => {
  expect(describeQueueAfter(recordsEdited([{kind: 'routes', id: randomUUID()}]))).toEqual([
    {title: 'Route', detail: 'Deleted'},
  ]);
});

test('a discarded change is no longer unsynced work', () => {
  const bike = buildBike();
  expect(describeQueueAfter(createSaveAction('bikes', bike), entryDiscarded(bike.id))).toEqual([]);
});
