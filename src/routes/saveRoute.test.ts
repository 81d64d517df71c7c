import {seedRegion} from '../../dev/seed/seedRegion';
import {signInRider} from '../../dev/server/signInRider';
import {buildSquareLoop} from '../../test/support/routeFixtures';
import {setUpStack} from '../../test/support/setUpStack';
import {startTestPhone} from '../../test/support/testPhone';
import {waitUntil} from '../../test/support/waitUntil';
import {deleteRecord} from '../store/records/edits';
import {selectRecord} from '../store/records/selectors';
import {loadRoutePoints} from '../sync/routeFiles';
import {importRoute, saveRoute} from './saveRoute';
import {selectRoutes} from './selectors';

const stack = setUpStack();
const INPUT = {name: 'Square', points: buildSquareLoop(8000)};
let rider;
let phone;

beforeAll(() => seedRegion(stack));
beforeEach(async () => {
  rider = await signInRider(stack);
  phone = await startTestPhone(stack, rider.email);
});

async function waitForHeights() {
  await phone.syncNow();
  await waitUntil(() => phone.getState().routes.pendingHeightRouteIds.length === 0);
  await phone.syncNow();
}

test('a second phone gets the same route and points', async () => {
  await saveRoute(phone.account, {
    ...INPUT,
    segments: [{kind: 'straight', endIndex: 4, usesOneWay: false}],
  });
  await waitForHeights();
  const secondPhone = await startTestPhone(stack, rider.email);
  const [route] = selectRoutes(phone.getState());

  expect(selectRoutes(secondPhone.getState())).toEqual([route]);
  expect(await loadRoutePoints(secondPhone.account, route)).toEqual(
    await loadRoutePoints(phone.account, route),
  );
});

test('a route saved offline gets its heights after a restart with a connection', async () => {
  phone.simulator.isOnline.setValue(false);
  const route = await saveRoute(phone.account, INPUT);
  expect(route.ascentM).toBeUndefined();

  await phone.account.flushStore();
  await phone.killAndRestart(() => phone.simulator.isOnline.setValue(true));
  await waitForHeights();
  expect((await rider.http.get(`/routes/${route.id}`)).data.ascentM).toBeGreaterThan(0);
});

test('a route outside every region keeps an unknown ascent and its version', async () => {
  const route = await saveRoute(phone.account, {
    name: 'Desert',
    points: [
      {lat: 25, lon: 10},
      {lat: 25.1, lon: 10},
    ],
  });
  await waitForHeights();
  expect(selectRecord(phone.getState(), 'routes', route.id)).toEqual(route);
});

test('an edit to a route deleted meanwhile is saved as a new route', async () => {
  const {id} = await saveRoute(phone.account, INPUT);
  phone.dispatch(deleteRecord('routes', id));
  const saved = await saveRoute(phone.account, {...INPUT, id});

  expect(saved.id).not.toBe(id);
  expect(selectRoutes(phone.getState())).toEqual([saved]);
});

test('importing the same line twice saves one route', async () => {
  await importRoute(phone.account, INPUT);
  await waitForHeights();

  expect(await importRoute(phone.account, INPUT)).toMatchObject({isDuplicate: true});
  expect(selectRoutes(phone.getState())).toHaveLength(1);
});
