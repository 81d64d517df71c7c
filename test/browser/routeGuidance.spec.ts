import {PADDOCK} from '../../dev/practiceArea/plane';
import {getJunction, getTrailPoints} from '../../dev/practiceArea/trails';
import {seedRegion} from '../../dev/seed/seedRegion';
import {expect, test} from '../support/browserTest';
import {buildLine, buildSquareLoop, sampleLine, toFixes} from '../support/routeFixtures';
import {
  downloadOpenRoute,
  openPlannerAt,
  openRoute,
  putRoute,
  savePlannedRoute,
} from '../support/routeScreens';

async function startRide(phone) {
  await phone.pressButton('Start');
  await expect(phone.getButton('Pause')).toBeVisible();
}

test('a planned and downloaded route is ridden after a cold start with no connection', async ({
  phone,
  page,
  rider,
  stack,
}) => {
  await seedRegion(stack);
  await phone.signIn(rider);
  const planner = await openPlannerAt(phone, PADDOCK);
  await planner.changeZoom(-1);
  await planner.tapPoints(PADDOCK, getJunction('forestGate'), getJunction('quarry'));
  await savePlannedRoute(phone, 'Quarry climb');
  await downloadOpenRoute(phone);

  await phone.setOnline(false);
  await phone.restart();
  await openRoute(phone, 'Quarry climb');
  await phone.pressButton('Start');
  await expect(phone.getText('Ready to ride?')).toBeVisible();
  await expect(phone.getText('Ready offline')).toBeVisible();
  await startRide(phone);
  await phone.emitFixes(toFixes(getTrailPoints('quarryClimb')));

  await expect(phone.getText(/Finished/)).toBeVisible();
  await expect(page.locator('[data-tile-source="cache"]:visible').first()).toBeVisible();
  await expect(page.locator('.leaflet-tile:not([data-tile-source="cache"]):visible')).toHaveCount(
    0,
  );
  expect(await phone.listActions()).toEqual([]);

  await phone.pressButton('Stop');
  await phone.pressDialogButton('Finish ride');
  await expect(page.getByRole('progressbar', {name: 'Route covered'})).toHaveAttribute(
    'aria-valuenow',
    '100',
  );
});

test('leaving a loop ridden counter-clockwise warns and shows the way back', async ({
  phone,
  page,
  rider,
}) => {
  await putRoute(rider, 'Square', buildSquareLoop(10_000));
  await phone.signIn(rider);
  await openRoute(phone, 'Square');
  await phone.pressButton('Start');
  await page.getByRole('radio', {name: 'Counter-clockwise'}).click();
  await startRide(phone);

  await phone.emitFixes(toFixes(sampleLine(buildLine([0, 0], [1000, 0], [1000, -200]))));
  await expect(phone.getText('Route is 200 m north')).toBeVisible();
  await expect(page.locator('[data-line-id="way-back"]')).toBeAttached();
  await expect(page.getByRole('progressbar', {name: 'Route progress'})).toHaveAttribute(
    'aria-valuenow',
    '10',
  );

  await phone.emitFixes(toFixes(sampleLine(buildLine([1000, -200], [1000, 0]))));
  await expect(phone.getText('Off route')).toBeHidden();
});

test('a loop opens in the direction that keeps to its one-way, and warns of the other', async ({
  phone,
  page,
  rider,
}) => {
  const segments = [{kind: 'tracks', endIndex: 4, usesOneWay: true}];
  await putRoute(rider, 'Square', buildSquareLoop(4000).reverse(), segments);
  await phone.signIn(rider);
  await openRoute(phone, 'Square');
  await phone.pressButton('Start');
  await expect(page.getByRole('radio', {name: 'Counter-clockwise'})).toBeChecked();

  await page.getByRole('radio', {name: 'Clockwise', exact: true}).click();
  await expect(phone.getText('This direction runs against a one-way section.')).toBeVisible();
});
