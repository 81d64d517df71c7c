import {randomUUID} from 'node:crypto';
import {PADDOCK} from '../../dev/practiceArea/plane';
import {getCircuitLap, getJunction, getTrailPoints} from '../../dev/practiceArea/trails';
import {getDemoBikeId} from '../../dev/seed/demoRider';
import {seedRegion} from '../../dev/seed/seedRegion';
import {seedRoutes} from '../../dev/seed/seedRoutes';
import {expect, test} from '../support/browserTest';
import {buildBike, buildRide} from '../support/builders';
import {captureScreen} from '../support/captureScreen';
import {buildPoint, sampleLine, toFixes} from '../support/routeFixtures';
import {
  downloadOpenRoute,
  openMapAt,
  openPlannerAt,
  openRoute,
  putRoute,
} from '../support/routeScreens';

test('no routes', async ({phone, page, rider}) => {
  await phone.signIn(rider);
  await phone.setPermission('undetermined');
  await phone.openTab('Map');
  await captureScreen(page, 'map-first-visit');
  await phone.pressButton('Show where I am');
  await openMapAt(phone, PADDOCK);
  await captureScreen(page, 'map-empty');
});

test('saved routes', async ({phone, page, rider, stack}) => {
  await rider.putRecord('bikes', buildBike({id: getDemoBikeId(rider, 'ktm')}));
  await seedRoutes(stack, rider);
  await phone.signIn(rider);
  await openMapAt(phone, PADDOCK);
  await captureScreen(page, 'map');
  await phone.pressButton('See all');
  await captureScreen(page, 'route-list');
  await phone.getText('Ridge loop').click();
  await captureScreen(page, 'route-detail');
  await phone.pressButton('Route options');
  await captureScreen(page, 'route-menu');
  await phone.pressDialogButton('Close');
  await phone.pressButton('Start');
  await page.getByRole('radio', {name: 'Counter-clockwise'}).click();
  await captureScreen(page, 'navigation-start');
  await phone.pressButton('Map layers');
  await captureScreen(page, 'map-layers');
  await page.getByRole('radio', {name: /^Satellite/}).click();
  await phone.pressButton('Back');
  await phone.pressButton('Edit');
  await captureScreen(page, 'planner-edit-satellite');
});

test('missing routes', async ({phone, page, rider}) => {
  const route = await putRoute(rider, 'Ridge loop', getTrailPoints('ridgeLoop'));
  await page.route('**/routes/*/points/*', request => request.abort());
  await phone.signIn(rider);
  await phone.setPermission('denied');
  await phone.openTab('Map');
  await captureScreen(page, 'map-location-denied');
  await phone.pressButton('See all');
  await phone.getText('Ridge loop').click();
  await expect(phone.getButton('Try again')).toBeVisible();
  await captureScreen(page, 'route-detail-unavailable');
  await rider.http.delete(`/routes/${route.id}`);
  await phone.syncNow();
  await captureScreen(page, 'route-deleted');
  await phone.pressButton('Back');
  await captureScreen(page, 'route-list-empty');
  await phone.pressButton('Offline maps');
  await captureScreen(page, 'offline-maps-empty');
});

test('planner', async ({phone, page, rider, stack}) => {
  await seedRegion(stack);
  await rider.putRecord('bikes', buildBike());
  const ride = await rider.putRecord('rides', buildRide());
  await rider.putRecord('rideEvents', {
    id: randomUUID(),
    rideId: ride.id,
    kind: 'turnaround',
    at: ride.startedAt,
    ...getJunction('quarry'),
  });
  await phone.signIn(rider);
  const planner = await openPlannerAt(phone, buildPoint(-400, 1300));
  await planner.changeZoom(-1);
  await captureScreen(page, 'planner-empty');
  await planner.tapPoints(...['paddock', 'forestGate', 'woodpile', 'spring'].map(getJunction));
  await page.getByRole('radio', {name: 'Straight'}).click();
  await planner.tapPoints(getJunction('meadow'));
  await captureScreen(page, 'planner');
  await page.getByRole('radio', {name: 'Follow tracks'}).click();
  await phone.setOnline(false);
  await phone.pressButton('Close loop');
  await phone.pressButton('Waypoint 4');
  await captureScreen(page, 'planner-offline-waypoint');
  await phone.pressButton('Done');
  await phone.pressButton('Save');
  await phone.pressDialogButton('Save route');
  await captureScreen(page, 'planner-save');
});

test('offline maps', async ({phone, page, rider}) => {
  const name = 'Practice lap of the club circuit behind the old sawmill';
  const lap = getCircuitLap();
  await putRoute(rider, name, lap, [{kind: 'tracks', endIndex: lap.length - 1, usesOneWay: true}]);
  await putRoute(rider, 'Grand loop', getTrailPoints('grandLoop'));
  await phone.signIn(rider);
  await openRoute(phone, name);
  await downloadOpenRoute(phone);
  await phone.pressButton('Start');
  await page.getByRole('radio', {name: 'Counter-clockwise'}).click();
  await captureScreen(page, 'navigation-start-one-way');
  await phone.pressButton('Back');
  await phone.pressButton('Back');

  await phone.getText('Grand loop').click();
  await phone.pressButton('Map layers');
  await page.getByRole('radio', {name: /^Relief/}).click();
  await phone.pressButton('Download');
  await captureScreen(page, 'offline-map-estimate');
  await phone.pressDialogButton('Download map');
  await phone.setOnline(false);
  await expect(phone.getText('Partly downloaded')).toBeVisible();
  await phone.pressButton('Route options');
  await phone.pressDialogButton('Offline maps');
  await expect(phone.getText('Downloaded maps')).toBeVisible();
  await captureScreen(page, 'offline-maps');
});

test('guidance', async ({phone, page, rider}) => {
  const trail = getTrailPoints('ridgeLoop');
  await putRoute(rider, 'Ridge loop', trail);
  await phone.signIn(rider);
  await openRoute(phone, 'Ridge loop');
  await phone.pressButton('Start');
  await expect(phone.getText('Which way round?')).toBeVisible();
  await phone.pressButton('Start');
  await phone.pressButton('Switch to heading up');
  await phone.emitFixes(toFixes(trail.slice(0, 147)));
  await phone.emitFixes(toFixes(trail.slice(147, 150)));
  await captureScreen(page, 'guidance-heading-up');
  await phone.pressButton('Switch to north up');
  const detourEnd = {lat: trail[150].lat - 0.001, lon: trail[150].lon - 0.0025};
  await phone.emitFixes(toFixes(sampleLine([trail[150], detourEnd], 6)));
  await captureScreen(page, 'guidance-off-route');
  await phone.emitFixes(toFixes([...sampleLine([detourEnd, trail[220]]), ...trail.slice(221)]));
  await phone.pressButton('Stop');
  await phone.pressDialogButton('Finish ride');
  await phone.getText('Ridden off the route').scrollIntoViewIfNeeded();
  await captureScreen(page, 'planned-against-ridden');
});
