import {rideSchema} from '@roostline/core/records/rides';
import {buildBike, buildRide} from '../../test/support/builders';
import {createEmptyRecordsState} from '../store/records/state';
import {groupRidesByMonth, selectFilteredRides} from './rideList';

const bike = buildBike();
const rides = [
  {name: 'Forêt d’Orléans', startedAt: '2026-04-12T08:00:00Z', bikeId: bike.id},
  {name: 'Night enduro', startedAt: '2026-06-01T04:00:00Z', utcOffsetMin: -420},
  {name: 'Club race', startedAt: '2026-05-03T08:00:00Z', notes: 'Deep ruts'},
].map(overrides => rideSchema.parse(buildRide({updatedAt: '2026-06-02T00:00:00Z', ...overrides})));
const crash = {id: 'crash', rideId: rides[2].id, label: 'crash', note: 'Bent the bars'};

function listRides(filter) {
  const records = createEmptyRecordsState();
  for (const [kind, rows] of Object.entries({rides, bikes: [bike], rideEvents: [crash]})) {
    records.tables[kind] = new Map(rows.map(row => [row.id, row]));
  }
  return selectFilteredRides({records}, {query: '', ...filter});
}

function listNames(filter) {
  return listRides(filter).map(({ride}) => ride.name);
}

test('rides are listed newest first', () => {
  expect(listNames({})).toEqual(['Night enduro', 'Club race', 'Forêt d’Orléans']);
});

test('a ride belongs to the month where it was ridden', () => {
  expect(groupRidesByMonth(listRides({})).map(({key, data}) => [key, data.length])).toEqual([
    ['2026-05', 2],
    ['2026-04', 1],
  ]);
});

test('the bike filter keeps only that bike’s rides', () => {
  expect(listNames({bikeId: bike.id})).toEqual(['Forêt d’Orléans']);
});

test.each([
  [" FORET d'orleans ", ['Forêt d’Orléans']],
  ['ktm', ['Forêt d’Orléans']],
  ['april 2026', ['Forêt d’Orléans']],
  ['ruts club', ['Club race']],
  ['crash', ['Club race']],
  ['bars', ['Club race']],
  ['club ktm', []],
])('searching for "%s" finds %j', (query, expected) => {
  expect(listNames({query})).toEqual(expected);
});
