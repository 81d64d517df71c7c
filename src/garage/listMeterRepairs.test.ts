import {buildBike, buildReading} from '../../test/support/builders';
import {buildPlan, buildService} from '../../test/support/garageRecords';
import {recordsEdited} from '../store/records/actions';
import {recordsReducer} from '../store/records/reducer';
import {listMeterRepairs} from './listMeterRepairs';
import {selectHourLedger} from './selectors';

const bike = buildBike({startingHours: 12, createdAt: '2026-01-01T00:00:00Z', utcOffsetMin: 0});
const records = [
  ['bikes', bike],
  [
    'serviceRecords',
    buildService(bike.id, {date: '2026-02-01', readAt: '2026-02-01T12:00:00Z', hours: 12.5}),
  ],
  [
    'serviceRecords',
    buildService(bike.id, {date: '2026-03-01', readAt: '2026-03-01T12:00:00Z', hours: 103}),
  ],
  ['servicePlans', buildPlan(bike.id, {baselineHours: 100})],
  ['tireSetups', {id: 'tire', bikeId: bike.id, fittedAt: '2026-03-02', fittedHours: 103}],
];

function listRepairs(kindsAndRecords, hours) {
  const changes = kindsAndRecords.map(([kind, record]) => ({kind, id: record.id, record}));
  const state = {records: recordsReducer(undefined, recordsEdited(changes))};
  return listMeterRepairs(state, selectHourLedger(state, bike.id), hours);
}

test('every record above the corrected reading is lowered to it', () => {
  expect(listRepairs(records, 13)).toMatchObject([
    {label: 'Service on 1 Mar 2026', edit: {save: {hours: 13}}},
    {label: 'Oil change, last done', edit: {save: {baselineHours: 13}}},
    {label: 'Tire fitted on 2 Mar 2026', edit: {save: {fittedHours: 13}}},
  ]);
});

test('mistyped starting hours are lowered too', () => {
  expect(listRepairs([['bikes', bike]], 1.2)).toMatchObject([{edit: {save: {startingHours: 1.2}}}]);
});

test('records from a replaced meter are left alone', () => {
  const replacement = buildReading(bike.id, {
    hours: 9,
    correction: 'newMeter',
    readAt: '2026-04-01T12:00:00Z',
  });
  expect(listRepairs([...records, ['hourReadings', replacement]], 1)).toEqual([]);
});
