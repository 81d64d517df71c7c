import {flushPromises, startRecordingPhone} from '../../test/support/recordingPhone';
import {
  buildLine,
  buildPoint,
  buildSquareLoop,
  repeatPoint,
  sampleLine,
  toFixes,
} from '../../test/support/routeFixtures';
import {setUpStack} from '../../test/support/setUpStack';
import {deleteRecord} from '../store/records/edits';
import {loadRoutePoints} from '../sync/routeFiles';
import {saveRoute} from './saveRoute';

const stack = setUpStack();
const LOOP = buildSquareLoop(10_000).map(point => ({...point, ele: 800}));

async function startRideOnLoop(direction) {
  const phone = await startRecordingPhone(stack);
  const route = await saveRoute(phone.account, {name: 'Square', points: LOOP});
  await phone.account.flushStore();
  await phone.startRide({routeId: route.id, direction});
  return Object.assign(phone, {
    route,
    getGuidance: () => phone.account.routes.guidance.getSnapshot(),
    countAlarms: () =>
      phone.simulator.actions.getSnapshot().filter(({kind}) => kind === 'alarm').length,
    rideAlong: (...corners) => phone.emitFixes(toFixes(sampleLine(buildLine(...corners)))),
    standAt: (x, y, durationSec) =>
      phone.emitFixes(toFixes(repeatPoint(buildPoint(x, y), durationSec))),
  });
}

test('100 m off for 10 s with the screen off, then hovering at 70 to 80 m, sounds one alarm', async () => {
  const phone = await startRideOnLoop('cw');
  await phone.setForeground(false);
  await phone.standAt(-100, 500, 10);
  expect(phone.countAlarms()).toBe(1);

  for (const offsetM of [70, 80, 70, 80]) {
    await phone.standAt(-offsetM, 500, 15);
  }
  expect(phone.countAlarms()).toBe(1);
});

test('leaving the route again after rejoining it sounds another alarm', async () => {
  const phone = await startRideOnLoop('cw');
  await phone.rideAlong([0, 0], [-300, 200], [0, 400], [-300, 600]);
  expect(phone.countAlarms()).toBe(2);
});

test('direction and progress survive a kill with no connection', async () => {
  const phone = await startRideOnLoop('ccw');
  await phone.rideAlong([0, 0], [2000, 0]);
  await phone.killAndRestart(() => phone.simulator.isOnline.setValue(false));
  await flushPromises();

  expect(phone.getGuidance().remainingM / 1000).toBeCloseTo(8, 1);
});

test('riding counter-clockwise leaves the saved route clockwise', async () => {
  const phone = await startRideOnLoop('ccw');
  await phone.rideAlong([0, 0], [500, 0]);
  const points = await loadRoutePoints(phone.account, phone.route);
  expect(points[1].lat).toBeCloseTo(LOOP[1].lat, 5);
});

test('a restart while off route keeps the warning and does not repeat the alarm', async () => {
  const phone = await startRideOnLoop('cw');
  await phone.rideAlong([0, 0], [-400, 200]);
  await phone.killAndRestart();
  await flushPromises();
  await phone.resumeRide();
  await phone.standAt(-400, 200, 20);

  expect(phone.getGuidance().isOffRoute).toBe(true);
  expect(phone.countAlarms()).toBe(1);
});

test('guidance goes on when the route is deleted during the ride', async () => {
  const phone = await startRideOnLoop('cw');
  phone.dispatch(deleteRecord('routes', phone.route.id));
  await phone.rideAlong([0, 0], [0, 1000]);
  expect(phone.getGuidance().remainingM / 1000).toBeCloseTo(9, 1);
});

test('the next ride without a route has no guidance', async () => {
  const phone = await startRideOnLoop('cw');
  await phone.rideAlong([0, 0], [0, 500]);
  await phone.recorder.finishRide();
  await phone.startRide();
  expect(phone.getGuidance()).toBeUndefined();
});
