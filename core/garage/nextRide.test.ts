import {buildSummary, readMeterOn} from '../../test/support/garageRecords';
import {createFormatter} from '../units/createFormatter';
import {describeRideJobs, listRideJobs} from './nextRide';

const summary = buildSummary({
  readings: [readMeterOn('2026-05-01', 16)],
  plans: [
    {task: 'Oil change', intervalHours: 15},
    {task: 'Fork service', intervalHours: 19},
    {task: 'Spark plug', intervalHours: 20},
    {task: 'Piston', intervalHours: 80},
    {task: 'Brake fluid', intervalHours: undefined, intervalDays: 30, baselineDate: '2026-06-01'},
  ],
});

test('each job has the reason why it matters for the ride', () => {
  const jobs = listRideJobs(summary, {date: '2026-07-04', hours: 3});
  expect(Object.fromEntries(jobs.map(job => [job.progress.plan.task, job.reason]))).toEqual({
    'Oil change': 'overdue',
    'Fork service': 'dueByHours',
    'Spark plug': 'dueAfter',
    'Brake fluid': 'dueByDate',
  });
});

test.each([
  ['2026-06-01', 1, '1 job overdue'],
  ['2026-06-01', 4, '1 job overdue, 2 due within 4 h'],
  ['2026-07-04', 1, '1 job overdue, 1 due by 4 Jul'],
])('a ride on %s of %d h is summarised as "%s"', (date, hours, expected) => {
  const ride = {date, hours};
  expect(describeRideJobs(listRideJobs(summary, ride), ride, createFormatter('metric'))).toBe(
    expected,
  );
});
