import {createFormatter} from '../units/createFormatter';
import {compareSetups, describeGearingChange} from './compareSetups';

const formatter = createFormatter('metric');

test('lists the fields set in either setup and marks those that differ', () => {
  const first = {forkCompression: 15, forkRebound: 1};
  const second = {forkCompression: 0, forkRebound: 1, jetting: 'Map 2'};
  expect(compareSetups(first, second, formatter)).toEqual([
    {label: 'Jetting or map', secondText: 'Map 2', isDifferent: true},
    {label: 'Fork compression', firstText: '15 clicks', secondText: '0 clicks', isDifferent: true},
    {label: 'Fork rebound', firstText: '1 click', secondText: '1 click', isDifferent: false},
  ]);
});

test('108 mm and 4.25 in are the same sag', () => {
  const [row] = compareSetups({riderSagMm: 108}, {riderSagMm: 4.25 * 25.4}, formatter);
  expect(row.isDifferent).toBe(false);
});

test.each([
  [13, 52, 'Sand is geared 4.0% shorter: more drive, less top speed.'],
  [14, 50, 'Sand is geared 7.1% taller: more top speed, less drive.'],
  [13, 50, undefined],
  [undefined, 52, undefined],
])('describes %s/%s against 13/50', (frontTeeth, rearTeeth, expected) => {
  const second = {name: 'Sand', frontTeeth, rearTeeth};
  expect(describeGearingChange({frontTeeth: 13, rearTeeth: 50}, second)).toBe(expected);
});
