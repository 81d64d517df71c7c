import {buildLine, buildPoint} from '../../test/support/routeFixtures';
import {selectSpacedPoints} from './selectSpacedPoints';

test('keeps the first of points that coincide, and none outside the radius', () => {
  const points = buildLine([0, 0], [10, 0], [500, 0], [5000, 0]);
  const options = {center: buildPoint(0, 0), radiusM: 1000, spacingM: 50, maxCount: 10};
  expect(selectSpacedPoints(points, options)).toEqual([points[0], points[2]]);
});
