import {LANDSCAPE, expect, test} from '../support/browserTest';
import {buildBike} from '../support/builders';
import {finishRecording, simulateRidgeFixes, startRecording} from '../support/recordRide';

const fixes = simulateRidgeFixes(600, [{atM: 1500, durationSec: 120}]);

test.beforeEach(({phone, rider}) => phone.signIn(rider));

async function listServerRides(rider) {
  return (await rider.http.get('/rides')).data.items;
}

async function expectSyncedRide(rider, expected) {
  await expect.poll(() => listServerRides(rider)).toMatchObject([expected]);
  const [{id, pointCount}] = await listServerRides(rider);
  await expect
    .poll(async () => (await rider.http.get(`/rides/${id}/points/count`)).data)
    .toEqual({pointCount});
}

test('check 07: an offline ride with a halt shows one stop and syncs later', async ({
  phone,
  secondPhone,
  page,
  rider,
}) => {
  await phone.setOnline(false);
  await startRecording(phone);
  await phone.emitFixes(fixes);
  await finishRecording(phone);
  await expect(page.getByRole('tab', {name: 'Stops 1'})).toBeVisible();
  await expect(phone.getText('Waiting to sync')).toBeVisible();
  expect(await listServerRides(rider)).toEqual([]);

  await phone.setOnline(true);
  await expectSyncedRide(rider, {pointCount: 600});
  await secondPhone.signIn(rider);
  await secondPhone.openTab('Rides');
  await secondPhone.page.getByTestId('track-thumbnail').click();
  await expect(secondPhone.page.getByRole('tab', {name: 'Stops 1'})).toBeVisible();
});

test('check 10: denied location disables Record and links to settings', async ({phone}) => {
  await phone.setPermission('denied');
  await phone.openTab('Map');
  await expect(phone.getButton('Record')).toBeDisabled();
  await phone.pressButton('Open settings');
  expect(await phone.listActions()).toMatchObject([{kind: 'openSettings'}]);
});

test('check 12: rotating lays map and figures side by side and keeps recording', async ({
  phone,
  page,
  rider,
}) => {
  await startRecording(phone);
  await phone.emitFixes(fixes.slice(0, 300));
  await page.setViewportSize(LANDSCAPE);
  await expect(async () => {
    const map = await page.getByTestId('map').filter({visible: true}).boundingBox();
    const distance = await page.getByRole('group', {name: /^Distance/}).boundingBox();
    expect(map.height).toBe(LANDSCAPE.height);
    expect(distance.x).toBeGreaterThan(map.x + map.width);
  }).toPass();
  await phone.emitFixes(fixes.slice(300));
  expect(await phone.evaluate(({simulator}) => simulator.gps.countWatchers())).toBe(1);
  await finishRecording(phone);
  await expectSyncedRide(rider, {pointCount: 600});
});

test('approximate location disables Record', async ({phone}) => {
  await phone.setPermission('approximate');
  await phone.openTab('Map');
  await expect(phone.getText('Turn on precise location to record rides.')).toBeVisible();
  await expect(phone.getButton('Record')).toBeDisabled();
});

test('"while using" records under a banner that can ask for "always"', async ({phone}) => {
  const banner = phone.getText('Records only with the app on screen.');
  await phone.setPermission('undetermined');
  await startRecording(phone);
  await expect(banner).toBeVisible();
  await phone.pressButton('Allow always');
  await expect(banner).toHaveCount(0);
});

test('under 50 MB free, Record warns first', async ({phone}) => {
  await phone.evaluate(({simulator}) => simulator.freeBytes.setValue(49_000_000));
  await phone.openTab('Map');
  await phone.pressButton('Record');
  await phone.pressDialogButton('Record anyway');
  await expect(phone.getButton('Pause')).toBeVisible();
});

test('a killed ride can be resumed, also with a double tap', async ({phone, rider}) => {
  await startRecording(phone);
  await phone.emitFixes(fixes.slice(0, 300));
  // The most that a kill may lose.
  await phone.page.waitForTimeout(2000);
  await phone.restart();
  await phone.getButton('Resume ride').dblclick();
  await phone.emitFixes(fixes.slice(300));
  await finishRecording(phone);
  await expectSyncedRide(rider, {pointCount: 600});
});

test('a double tap on Resume does not pause the ride again', async ({phone}) => {
  await startRecording(phone);
  await phone.pressButton('Pause');
  await phone.getButton('Resume').dblclick();
  await expect(phone.getButton('Pause')).toBeVisible();
});

test('a ride that passes 12 hours says why its figures restart', async ({phone}) => {
  await startRecording(phone);
  await phone.emitFixes(fixes.slice(0, 30));
  await phone.advanceClock(12 * 3_600_000);
  await phone.emitFixes(fixes.slice(30, 40));
  await expect(phone.getText(/^A ride lasts 12 hours at most/)).toBeVisible();
});

test('the touch lock leaves only the Pit card, until it is held', async ({phone, page}) => {
  await startRecording(phone);
  await phone.pressButton('Lock touch');
  await phone.pressButton('Hold to unlock');
  await expect(page.getByRole('button')).toHaveCount(2);
  await phone.pressButton('Pit card');
  await expect(page.getByRole('heading', {name: 'Pit card'})).toBeVisible();
  await phone.pressButton('Back');
  await phone.getButton('Hold to unlock').hover();
  await page.mouse.down();
  await expect(phone.getButton('Stop')).toBeVisible();
});

test('every riding control is at least 64 points', async ({phone, page}) => {
  await startRecording(phone);
  const sizes = await page
    .getByRole('button')
    .evaluateAll(buttons => buttons.flatMap(button => [button.offsetWidth, button.offsetHeight]));
  expect(Math.min(...sizes)).toBe(64);
});

test('the screen stays on until the ride is finished', async ({phone}) => {
  const isKeptAwake = () => phone.evaluate(({simulator}) => simulator.isKeptAwake.getSnapshot());
  await startRecording(phone);
  expect(await isKeptAwake()).toBe(true);
  await finishRecording(phone);
  await expect(phone.getText(/no ride to save/)).toBeVisible();
  expect(await isKeptAwake()).toBe(false);
});

test('a bar on another tab leads back to the ride', async ({phone, page}) => {
  await startRecording(phone);
  await phone.pressButton('Pause');
  await phone.pressButton('Back');
  await phone.openTab('Garage');
  await page.getByRole('button', {name: /^Paused, 0.0 km/}).click();
  await expect(phone.getButton('Resume')).toBeVisible();
});

test('the bike can be switched during a ride', async ({phone, page, rider}) => {
  await rider.putRecord('bikes', buildBike());
  const honda = await rider.putRecord('bikes', buildBike({make: 'Honda', model: 'CRF450R'}));
  await phone.syncNow();
  await startRecording(phone);
  await phone.emitFixes(fixes.slice(0, 60));
  await phone.pressButton('KTM 300 EXC, change bike');
  await page.getByRole('dialog').getByText('Honda CRF450R').click();
  await finishRecording(phone);
  await expectSyncedRide(rider, {bikeId: honda.id});
});
