import {HEIGHTS_PATH, SEGMENT_PATH} from '@roostline/core/api/routing';
import {measureRoute} from '@roostline/core/geo/measureRoute';
import {listRegions} from '../../server/routing/regions/createRegionCache';
import {setUpStack} from '../../test/support/setUpStack';
import {seedRegion} from '../seed/seedRegion';
import {signInRider} from '../server/signInRider';
import {getCircuitLap, getJunction, getTrailPoints} from './trails';

const stack = setUpStack();
let rider;

beforeAll(async () => {
  await seedRegion(stack);
  rider = await signInRider(stack);
});

async function requestSegment(from, to) {
  const {data} = await rider.http.post(SEGMENT_PATH, {from, to});
  return {...data, ...measureRoute(data.points)};
}

test('seeding again changes nothing', async () => {
  const regions = await listRegions(stack.context.database);
  await seedRegion(stack);
  expect(await listRegions(stack.context.database)).toEqual(regions);
});

test('a named trail lies on the imported ways', async () => {
  const trail = getTrailPoints('quarryClimb');
  const segment = await requestSegment(trail[0], trail.at(-1));
  expect(segment.distanceM).toBeCloseTo(measureRoute(trail).distanceM, -1);
});

test('the imported heights match the terrain', async () => {
  const points = getTrailPoints('grandLoop');
  const {heights} = (await rider.http.post(HEIGHTS_PATH, {points})).data;
  const errorsM = points.map((point, index) => Math.abs(point.ele - heights[index]));
  expect(Math.max(...errorsM)).toBeLessThan(8);
});

test('the footpath from the quarry to the lookout is closed', async () => {
  const segment = await requestSegment(getJunction('quarry'), getJunction('lookout'));
  expect(segment.distanceM).toBeGreaterThan(5000);
});

test('the circuit is one-way', async () => {
  const lap = getCircuitLap();
  const segment = await requestSegment(lap[30], lap[20]);
  expect(segment.distanceM).toBeGreaterThan(1200);
});
