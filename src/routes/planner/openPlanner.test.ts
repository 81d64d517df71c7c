import {measureDistanceM} from '@roostline/core/geo/distance';
import {appendWaypoint, closeLoop, moveWaypoint} from '@roostline/core/routes/planner/waypoints';
import {getJunction} from '../../../dev/practiceArea/trails';
import {seedRegion} from '../../../dev/seed/seedRegion';
import {signInRider} from '../../../dev/server/signInRider';
import {flushPromises} from '../../../test/support/recordingPhone';
import {buildPoint} from '../../../test/support/routeFixtures';
import {setUpStack} from '../../../test/support/setUpStack';
import {startTestPhone} from '../../../test/support/testPhone';
import {waitUntil} from '../../../test/support/waitUntil';
import {loadRoutePoints} from '../../sync/routeFiles';
import {selectRoutes} from '../selectors';
import {openPlanner} from './openPlanner';

const stack = setUpStack();
const stopFunctions = [];
let phone;

beforeAll(() => seedRegion(stack));
beforeEach(async () => {
  phone = await startTestPhone(stack, (await signInRider(stack)).email);
});
afterEach(() => stopFunctions.splice(0).forEach(stopRouting => stopRouting()));

async function startPlanner({routeId, api = phone.account.api} = {}) {
  const planner = await openPlanner(
    {...phone.account, api},
    phone.account.routes.plannerDrafts,
    routeId,
  );
  stopFunctions.push(planner.startRouting());
  const getState = planner.state.getSnapshot;
  return {
    ...planner,
    getState,
    addWaypoints: (...points) =>
      points.forEach(point =>
        planner.editWaypoints(waypoints => appendWaypoint(waypoints, point, 'tracks')),
      ),
    waitForRouting: () => waitUntil(() => !getState().isRouting),
  };
}

async function planToWoodpile() {
  const planner = await startPlanner();
  planner.addWaypoints(getJunction('paddock'), getJunction('forestGate'), getJunction('woodpile'));
  await planner.waitForRouting();
  return planner;
}

test('segments follow tracks and have heights', async () => {
  const {segments} = (await planToWoodpile()).getState();
  expect(segments.map(({kind}) => kind)).toEqual(['tracks', 'tracks']);
  expect(segments[0].points.filter(({ele}) => ele === undefined)).toEqual([]);
});

test('a segment to a point far from any track is straight and gives the reason', async () => {
  const planner = await startPlanner();
  planner.addWaypoints(getJunction('paddock'), buildPoint(9000, 9000));
  await planner.waitForRouting();
  expect(planner.getState().segments).toMatchObject([
    {kind: 'straight', reason: 'no_track_nearby'},
  ]);
});

test('segments planned offline are straight, and follow tracks after reconnecting', async () => {
  phone.simulator.isOnline.setValue(false);
  const planner = await planToWoodpile();
  expect(planner.getState().segments[0]).toMatchObject({kind: 'straight', reason: 'unanswered'});

  phone.simulator.isOnline.setValue(true);
  await waitUntil(() => planner.getState().missingRequests.size === 0);
  expect(planner.getState().segments[0].kind).toBe('tracks');
});

test('a straight segment saved offline gets heights all along it later', async () => {
  phone.simulator.isOnline.setValue(false);
  await (await planToWoodpile()).savePlan({name: 'Woodpile'});
  phone.simulator.isOnline.setValue(true);
  await waitUntil(() => phone.getState().routes.pendingHeightRouteIds.length === 0);

  const points = await loadRoutePoints(phone.account, selectRoutes(phone.getState())[0]);
  expect(points.filter(({ele}) => ele !== undefined).length).toBeGreaterThan(70);
});

test('a slow reply does not overwrite a newer edit', async () => {
  const pendingReplies = [];
  const api = {
    sendRequest: request =>
      new Promise(resolve =>
        pendingReplies.push(async () => resolve(await phone.account.api.sendRequest(request))),
      ),
  };
  const planner = await startPlanner({api});
  planner.addWaypoints(getJunction('paddock'), getJunction('forestGate'));
  planner.editWaypoints(waypoints => moveWaypoint(waypoints, 1, getJunction('meadow')));
  const [sendOlderReply, sendNewerReply] = pendingReplies;
  await sendNewerReply();
  await sendOlderReply();
  await flushPromises();

  const [{kind, points}] = planner.getState().segments;
  expect(kind).toBe('tracks');
  expect(measureDistanceM(points.at(-1), getJunction('meadow'))).toBeLessThan(5);
});

test('undo and redo restore routed segments without a connection', async () => {
  const planner = await planToWoodpile();
  const {segments} = planner.getState();
  phone.simulator.isOnline.setValue(false);

  planner.undoEdit();
  expect(planner.getState().segments).toEqual(segments.slice(0, 1));
  planner.redoEdit();
  expect(planner.getState().segments).toEqual(segments);
});

test('an edit after undo drops the redo history', async () => {
  const planner = await planToWoodpile();
  planner.undoEdit();
  planner.addWaypoints(getJunction('quarry'));
  expect(planner.getState().canRedo).toBe(false);
});

test('a draft survives a kill, with its routed segments', async () => {
  const {segments} = (await planToWoodpile()).getState();
  await flushPromises();
  await phone.killAndRestart(() => phone.simulator.isOnline.setValue(false));
  expect((await startPlanner()).getState()).toMatchObject({segments, isRestoredDraft: true});
});

test('a draft that cannot be written is reported', async () => {
  phone.simulator.freeBytes.setValue(0);
  const planner = await planToWoodpile();
  expect(planner.getState().isDraftFailing).toBe(true);
});

test('saving removes the draft', async () => {
  await (await planToWoodpile()).savePlan({name: 'Woodpile'});
  expect((await startPlanner()).getState().waypoints).toEqual([]);
});

test('editing a route replaces it and leaves the draft of a new route', async () => {
  const route = await (await planToWoodpile()).savePlan({name: 'Woodpile'});
  (await startPlanner()).addWaypoints(getJunction('village'));

  const planner = await startPlanner({routeId: route.id});
  planner.editWaypoints(waypoints => closeLoop(waypoints, 'tracks'));
  await planner.waitForRouting();
  await planner.savePlan({name: 'Woodpile and back'});

  expect(selectRoutes(phone.getState())).toMatchObject([
    {id: route.id, createdAt: route.createdAt, isLoop: true},
  ]);
  expect((await startPlanner()).getState().waypoints).toHaveLength(1);
});
