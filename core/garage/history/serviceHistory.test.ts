import {buildSummary} from '../../../test/support/garageRecords';
import {getServiceTitle, searchServices} from './serviceHistory';

test.each([
  ['  OIL ', ['2026-03-01', '2026-02-01']],
  ['seal weeping', ['2026-03-01']],
  ['.*', []],
])('a search for %j finds the services of %j', (query, expectedDates) => {
  const services = [
    {date: '2026-02-01'},
    {date: '2026-03-01', parts: [{name: 'Fork seal', qty: 2}], notes: 'Was weeping'},
  ];
  expect(searchServices(buildSummary({services}), query).map(service => service.date)).toEqual(
    expectedDates,
  );
});

test('a service keeps the name of a deleted plan', () => {
  const summary = buildSummary({services: [{planIds: ['deleted'], taskNames: {deleted: 'Reeds'}}]});
  expect(getServiceTitle(summary.services[0], summary)).toBe('Reeds');
});
