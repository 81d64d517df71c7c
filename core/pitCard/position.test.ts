import {createFormatter} from '../units/createFormatter';
import {composePositionMessage, describeFixQuality} from './position';

const formatter = createFormatter('metric');
const fix = {t: new Date(2026, 4, 9, 14, 5).getTime(), lat: -33.8, lon: -170.518734, accuracyM: 4};

test('the message gives the rider, time, coordinates, accuracy and a map link', () => {
  expect(composePositionMessage('Alex', fix, 2, formatter).split('\n')).toEqual([
    "Alex's position at 14:05:",
    '-33.80000, -170.51873, within 4 m',
    'https://www.openstreetmap.org/?mlat=-33.80000&mlon=-170.51873&zoom=16',
  ]);
});

test('the message fits one text message', () => {
  expect(composePositionMessage('Alexandra Montgomery', fix, 2, formatter)).toMatch(
    /^[\n -z]{1,160}$/,
  );
});

test('the message says that an old fix is old', () => {
  expect(composePositionMessage('', fix, 1080, formatter)).toContain(
    'My last known position (18 min old)',
  );
});

test('an unknown accuracy is omitted', () => {
  expect(describeFixQuality({...fix, accuracyM: undefined}, 2, formatter)).toEqual(['2 s ago']);
});
