import {buildLine} from '../../test/support/routeFixtures';
import {compareWithRoute} from './compareWithRoute';

const ROUTE = buildLine([0, 0], [0, 10_000]);

test('a ride beside the whole route covers all of it', () => {
  expect(compareWithRoute(ROUTE, [buildLine([20, 0], [20, 10_000])])).toEqual({
    coveredFraction: 1,
    offRouteM: 0,
  });
});

test('the stretch skipped during a pause is not covered', () => {
  const ridden = [buildLine([0, 0], [0, 2000]), buildLine([0, 7150], [0, 10_000])];
  expect(compareWithRoute(ROUTE, ridden).coveredFraction).toBeCloseTo(0.5);
});

test('a detour counts from 75 m outwards', () => {
  const ridden = buildLine([0, 0], [0, 5000], [1075, 5000], [0, 5000], [0, 10_000]);
  expect(compareWithRoute(ROUTE, [ridden]).offRouteM / 1000).toBeCloseTo(2, 1);
});
