import {signInRider} from '../../dev/server/signInRider';
import {buildRoute} from '../../test/support/builders';
import {buildSquareLoop} from '../../test/support/routeFixtures';
import {setUpStack} from '../../test/support/setUpStack';
import {startTestPhone} from '../../test/support/testPhone';
import {waitUntil} from '../../test/support/waitUntil';
import {getRoutePath, loadRoutePoints} from '../sync/routeFiles';

const stack = setUpStack();
const points = buildSquareLoop(8000);
let phone;
let route;

beforeEach(async () => {
  const rider = await signInRider(stack);
  phone = await startTestPhone(stack, rider.email);
  route = await rider.putRecord('routes', buildRoute({points}));
});

async function syncAndLoadOffline() {
  await phone.syncNow();
  await waitUntil(() => phone.devices.files.exists(getRoutePath(phone.account, route)));
  phone.simulator.isOnline.setValue(false);
  return loadRoutePoints(phone.account, route);
}

test('a route from another phone is available offline without having been opened', async () => {
  expect(await syncAndLoadOffline()).toHaveLength(points.length);
});

test('a route that could not be stored is fetched again after the next sync', async () => {
  const writeText = jest.spyOn(phone.devices.files, 'writeText').mockRejectedValue(new Error());
  await phone.syncNow();
  await waitUntil(() => writeText.mock.calls.some(([path]) => path.includes(route.id)));
  writeText.mockRestore();
  expect(await syncAndLoadOffline()).toHaveLength(points.length);
});
