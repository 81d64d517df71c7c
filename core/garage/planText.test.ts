import {buildSummary} from '../../test/support/garageRecords';
import {createFormatter} from '../units/createFormatter';
import {describeLastDone} from './planText';

const DAYS_ONLY = {intervalHours: undefined, intervalDays: 365};

test.each([
  [{baselineHours: 5}, 'last at 5.0 h'],
  [{baselineDate: '2025-10-01'}, 'from 12.0 h'],
  [{...DAYS_ONLY, baselineDate: '2025-10-01'}, 'last on 1 Oct 2025'],
  [{...DAYS_ONLY, baselineHours: 5}, 'from 1 Jan'],
])('only a typed figure is called last done: %j', (plan, expectedText) => {
  const summary = buildSummary({bike: {startingHours: 12}, plans: [plan]});
  expect(describeLastDone(summary.plans[0], summary, createFormatter('metric'))).toBe(expectedText);
});
