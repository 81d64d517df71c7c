import {randomUUID} from 'node:crypto';
import {measureDistanceM} from '@roostline/core/geo/distance';
import {PADDOCK} from '../../dev/practiceArea/plane';
import {expect, test} from '../support/browserTest';
import {buildRide, buildTrackPoints} from '../support/builders';
import {buildLine, buildPoint, buildSquareLoop, toFixes} from '../support/routeFixtures';
import {openMapAt, openPlannerAt, putRoute, savePlannedRoute} from '../support/routeScreens';

function expectDistance(page, text) {
  return expect(page.getByRole('group', {name: `Distance ${text}`})).toBeVisible();
}

async function openStraightPlanner(phone, rider) {
  await phone.signIn(rider);
  const planner = await openPlannerAt(phone, PADDOCK);
  await phone.page.getByRole('radio', {name: 'Straight'}).click();
  return planner;
}

test('check 06: a route ending 30 m from its start is saved as a loop, and Start asks for the direction', async ({
  phone,
  page,
  rider,
}) => {
  const planner = await openStraightPlanner(phone, rider);
  await planner.changeZoom(3);
  await planner.tapPoints(...buildLine([0, 0], [0, 100], [-120, 100], [-120, 0], [-30, 0]));
  await savePlannedRoute(phone, 'Paddock lap');

  await phone.syncNow();
  const [{id}] = (await rider.http.get('/routes')).data.items;
  const {isLoop, points} = (await rider.http.get(`/routes/${id}`)).data;
  expect(isLoop).toBe(true);
  expect(measureDistanceM(points[0], points.at(-1))).toBeCloseTo(30, -1);

  await phone.pressButton('Start');
  await expect(page.getByRole('radio', {name: 'Clockwise', exact: true})).toBeChecked();
  await expect(page.getByRole('radio', {name: 'Counter-clockwise'})).toBeVisible();
});

test('dragging, inserting and removing waypoints updates the distance, and can be undone', async ({
  phone,
  page,
  rider,
}) => {
  const planner = await openStraightPlanner(phone, rider);
  await planner.tapPoints(...buildLine([0, -600], [0, 400]));
  await expectDistance(page, '1.0 km');

  await planner.dragMarker('Waypoint 2', buildPoint(0, 600));
  await expectDistance(page, '1.2 km');
  await planner.dragMarker('Insert a waypoint after 1', buildPoint(-800, 0));
  await expectDistance(page, '2.0 km');
  await phone.pressButton('Waypoint 2');
  await phone.pressButton('Remove');
  await expectDistance(page, '1.2 km');

  await phone.pressButton('Undo');
  await expectDistance(page, '2.0 km');
  await phone.pressButton('Redo');
  await expectDistance(page, '1.2 km');
});

test('a plan made offline says that it is straight, and is back after a restart', async ({
  phone,
  page,
  rider,
}) => {
  await phone.signIn(rider);
  await phone.setOnline(false);
  const planner = await openPlannerAt(phone, PADDOCK);
  await planner.tapPoints(...buildLine([0, -600], [0, 400]));
  await expect(
    phone.getText('No connection, so the dashed part is a straight line.'),
  ).toBeVisible();
  await expect(phone.getText('Heights fill in when you have a connection.')).toBeVisible();

  await phone.evaluate(({session}) =>
    session.state.getSnapshot().account.routes.plannerDrafts.readDraft(),
  );
  await phone.restart();
  await phone.openTab('Map');
  await phone.pressButton('Plan');
  await expectDistance(page, '1.0 km');
});

test('the planner warns where the rider turned around before', async ({phone, page, rider}) => {
  const ride = await rider.putRecord('rides', buildRide());
  await rider.putRecord('rideEvents', {
    id: randomUUID(),
    rideId: ride.id,
    kind: 'turnaround',
    at: ride.startedAt,
    ...buildPoint(300, 500),
  });
  await openStraightPlanner(phone, rider);
  await expect(page.getByLabel(/^Possible dead end/)).toBeVisible();
});

test('a saved route is edited, exported and deleted', async ({phone, page, rider}) => {
  await putRoute(rider, 'Hut run', buildLine([0, 0], [0, 1000], [1000, 1000]));
  await phone.signIn(rider);
  await phone.openTab('Map');
  await phone.pressButton('Open Hut run');
  await phone.pressButton('Edit');
  await phone.pressButton('Waypoint 3');
  await phone.pressButton('Remove');
  await savePlannedRoute(phone, 'Short hut run');
  await expectDistance(page, '1.0 km');

  await phone.pressButton('Route options');
  await phone.pressDialogButton('Export GPX');
  await expect.poll(phone.listActions).toEqual([{kind: 'share', detail: 'Short hut run.gpx'}]);

  await phone.pressButton('Route options');
  await phone.pressDialogButton('Delete route');
  await phone.pressDialogButton('Delete');
  await expect(phone.getText(/^No routes yet/)).toBeVisible();
});

test('a GPX route imported on the Map tab opens as a route', async ({phone, page, rider}) => {
  const routePoints = buildSquareLoop(4000).map(
    ({lat, lon}) => `<rtept lat="${lat}" lon="${lon}"/>`,
  );
  const buffer = Buffer.from(`<gpx><rte><name>Club loop</name>${routePoints.join('')}</rte></gpx>`);
  await phone.signIn(rider);
  await phone.openTab('Map');
  await phone.pickFile('Import GPX', {name: 'club.gpx', mimeType: 'application/gpx+xml', buffer});

  await expect(page.getByRole('heading', {name: 'Club loop'})).toBeVisible();
  await expectDistance(page, '4.0 km');
});

test('a ride saved as a route keeps its ascent', async ({phone, page, rider}) => {
  const points = buildTrackPoints(300);
  const ride = await rider.putRecord('rides', buildRide({pointCount: points.length, ascentM: 44}));
  await rider.uploadPoints(ride.id, points);
  await phone.signIn(rider);
  await phone.openTab('Rides');
  await phone.getText(ride.name).click();
  await phone.pressButton('Save as route');
  await phone.pressDialogButton('Save route');

  await expect(phone.getButton('Route options')).toBeVisible();
  await expect(page.getByRole('group', {name: 'Ascent 44 m'})).toBeVisible();
});

test('the Map tab shows the rider after a drive to the trail', async ({phone, rider}) => {
  await phone.signIn(rider);
  await openMapAt(phone, buildPoint(0, -30_000));
  await phone.emitFixes(toFixes([PADDOCK]));
  await expect(phone.getField('Your position')).toBeInViewport();
});
