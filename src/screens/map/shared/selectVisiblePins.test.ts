import {buildLine, buildPoint} from '../../../../test/support/routeFixtures';
import {selectVisiblePins} from './selectVisiblePins';

const center = buildPoint(0, 0);
const points = buildLine([0, 0], [50, 0], [2000, 0]);

test('zoomed out, only the first of two overlapping pins shows', () => {
  expect(selectVisiblePins(points, {center, zoom: 13})).toEqual([points[0], points[2]]);
});

test('zoomed in, close pins separate and distant ones are left out', () => {
  expect(selectVisiblePins(points, {center, zoom: 17})).toEqual([points[0], points[1]]);
});
