import {buildRide} from '../../test/support/builders';
import {filterSeason, listMonthlyHours, listWeeklyHours, sumRides} from './rideTotals';

function buildDatedRides(...dates) {
  return dates.map(date => ({date, ride: buildRide({movingSec: 3600})}));
}

test('the season runs on across the turn of a year', () => {
  const rides = buildDatedRides('2027-01-02', '2026-11-20', '2026-01-09', '2026-01-08');
  expect(filterSeason(rides, '2027-01-08')).toEqual(rides.slice(0, 3));
});

test('a week runs from Monday to Sunday', () => {
  const rides = buildDatedRides('2027-01-04', '2027-01-03', '2026-12-28');
  expect(listWeeklyHours(rides, '2027-01-08').slice(-3)).toEqual([
    {startDate: '2026-12-21', movingHours: 0},
    {startDate: '2026-12-28', movingHours: 2},
    {startDate: '2027-01-04', movingHours: 1},
  ]);
});

test('monthly hours count one year only', () => {
  const months = listMonthlyHours(
    buildDatedRides('2026-01-31', '2026-12-01', '2027-01-01'),
    '2026',
  );
  expect(months.map(month => month.movingHours)).toEqual([1, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 1]);
});

test('an unknown ascent adds nothing to the total', () => {
  const rides = [650, undefined].map(ascentM => ({ride: buildRide({ascentM})}));
  expect(sumRides(rides).ascentM).toBe(650);
});
