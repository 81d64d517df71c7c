import {buildReading} from '../../test/support/builders';
import {buildSummary, readMeterOn} from '../../test/support/garageRecords';
import {createFormatter} from '../units/createFormatter';
import {getServicePosition, previewService} from './serviceRules';

/** The meter was read at 30 h on 1 May, and today is 1 June. */
function previewServiceOn(date, hours) {
  const readings = [buildReading('bike', readMeterOn('2026-05-01', 30))];
  const summary = buildSummary({bike: {id: 'bike'}, readings});
  const position = getServicePosition(summary.ledger, date, new Date(2026, 5, 1, 12).getTime());
  return previewService(
    summary,
    readings,
    {id: 'service', date, hours, ...position},
    createFormatter('metric'),
  );
}

test('a service today above the meter raises it', () => {
  expect(previewServiceOn('2026-06-01', 32)).toEqual({currentHours: 32});
});

test('a back-dated service leaves the meter alone', () => {
  expect(previewServiceOn('2026-04-01', 25)).toEqual({currentHours: 30});
});

test('a back-dated service above a later reading is refused', () => {
  expect(previewServiceOn('2026-04-01', 40).error).toMatch(/above a later reading/);
});

test('a service cannot raise the meter by more than 100 h', () => {
  expect(previewServiceOn('2026-06-01', 300).error).toMatch(/more than 100 h/);
});
