import {randomUUID} from 'node:crypto';
import {writeGpx} from '@roostline/core/gpx/writeGpx';
import {runSteps} from '@roostline/core/steps/steps';
import {getTrailPoints} from '../../dev/practiceArea/trails';
import {expect, test} from '../support/browserTest';
import {buildBike, buildRoute, buildTrackPoints} from '../support/builders';
import {openPreview} from '../support/previewDriver';

function buildGpxFile(text) {
  return {name: 'ride.gpx', mimeType: 'application/gpx+xml', buffer: Buffer.from(text)};
}

const rideFile = buildGpxFile(
  runSteps(writeGpx({kind: 'ride', name: 'Test ride', points: buildTrackPoints(120)})),
);

test('one click signs in the demo rider', async ({page}) => {
  const {app, pressControl} = await openPreview(page);
  await pressControl('Try the demo rider');
  await expect(app.getByRole('heading', {name: 'Garage'})).toBeVisible();
});

test('the inbox shows a code that signs in', async ({page}) => {
  const email = `${randomUUID()}@roostline.example`;
  const {app, panel, pressAppButton} = await openPreview(page);
  await pressAppButton('Skip');
  await app.getByLabel('E-mail', {exact: true}).fill(email);
  await pressAppButton('Send code');
  const code = panel
    .getByRole('article')
    .filter({hasText: email})
    .getByText(/^\d{6}$/);
  await app.getByLabel('Code', {exact: true}).fill(await code.innerText());
  await expect(app.getByRole('heading', {name: 'Garage'})).toBeVisible();
});

test('Record plays a built-in ride, which a restart recovers', async ({page, rider}) => {
  const {app, ...preview} = await openPreview(page, rider.email);
  await preview.chooseOption('60×');
  await preview.startRecording();
  await expect(app.getByRole('group', {name: /^Distance (0\.[5-9]|[1-9])/})).toBeVisible();
  await preview.pressControl('Restart app');
  await preview.pressAppButton('Finish ride');
  await expect(app.getByRole('heading', {name: 'Ride summary'})).toBeVisible();
});

test('a started route is ridden to its end', async ({page, rider}) => {
  const points = getTrailPoints('quarryClimb').slice(100, 150);
  const route = await rider.putRecord('routes', buildRoute({points}));
  const {app, chooseOption} = await openPreview(page, rider.email);
  await chooseOption('60×');
  await page.evaluate(async routeId => {
    const {account} = (await window.frames[0].phone).session.state.getSnapshot();
    await account.sync.syncNow();
    account.recorder.startRide({routeId});
  }, route.id);
  await app.getByRole('button', {name: /Back to ride/}).click();
  await expect(app.getByText('Finished Ridge route')).toBeVisible();
});

test('a GPX file played as GPS is recorded and synced', async ({page, rider}) => {
  const {panel, ...preview} = await openPreview(page, rider.email);
  await panel.getByLabel('Load a GPX').setInputFiles(rideFile);
  await preview.chooseOption('60×');
  await preview.startRecording();
  await expect(panel.getByText('1:59 of 1:59')).toBeVisible();
  await preview.pressAppButton('Stop');
  await preview.pressAppButton('Finish ride');
  await expect
    .poll(async () => (await rider.http.get('/rides')).data.items[0]?.distanceM ?? 0)
    .toBeCloseTo(1330, -2);
});

test('a file that is not GPX is refused', async ({page}) => {
  const {panel} = await openPreview(page);
  await panel.getByLabel('Load a GPX').setInputFiles(buildGpxFile('lat,lon'));
  await expect(panel.getByRole('alert')).toContainText('GPX');
});

test('rotating obeys the orientation lock', async ({page, rider}) => {
  const preview = await openPreview(page, rider.email);
  const getAppWidth = () => page.evaluate(() => window.frames[0].innerWidth);
  await preview.startRecording();
  await preview.pressAppButton('Lock orientation');
  await preview.pressControl('Rotate');
  expect(await getAppWidth()).toBe(390);
  await preview.pressAppButton('Unlock orientation');
  await expect.poll(getAppWidth).toBe(844);
});

test('a lost signal and a full disk reach the Recording screen', async ({page, rider}) => {
  const {app, ...preview} = await openPreview(page, rider.email);
  await preview.startRecording();
  await preview.chooseOption('None');
  await expect(app.getByText(/^Storage is full/)).toBeVisible();
  await preview.pressControl('Lose signal');
  await expect(app.getByText('No GPS signal')).toBeVisible();
});

test('a hand-off from the app is listed', async ({page, rider}) => {
  const {app, panel, pressAppButton} = await openPreview(page, rider.email);
  await panel.getByLabel('Location').selectOption('Denied');
  await app.getByRole('tab', {name: 'Map'}).click();
  await pressAppButton('Open settings');
  await expect(panel.getByText('Opened the phone’s settings')).toBeVisible();
});

test('moving the date on raises a notification that opens the job', async ({page, rider}) => {
  const bike = await rider.putRecord('bikes', buildBike());
  const plan = {id: randomUUID(), bikeId: bike.id, task: 'Brake fluid', intervalDays: 40};
  await rider.putRecord('servicePlans', plan);
  const {app, panel, pressControl} = await openPreview(page, rider.email);
  await expect(app.getByText('KTM 300 EXC')).toBeVisible();
  await pressControl('+ Month');
  await panel.getByRole('button', {name: /Brake fluid/}).click();
  await expect(app.getByRole('button', {name: 'Mark done'})).toBeVisible();
});

test('"open with" imports a file', async ({page, rider}) => {
  const {app, panel} = await openPreview(page, rider.email);
  await expect(app.getByRole('heading', {name: 'Garage'})).toBeVisible();
  await panel.getByLabel('Open a file with Roostline').setInputFiles(rideFile);
  await expect(app.getByText('Test ride').first()).toBeVisible();
});

test('the retailer can be set to refuse', async ({page, request}) => {
  const {chooseOption} = await openPreview(page);
  const getMode = async () => (await (await request.get('/retailer/control')).json()).mode;
  await chooseOption('Refuse');
  await expect.poll(getMode).toBe('refuse');
  await chooseOption('Accept');
  await expect.poll(getMode).toBe('accept');
});
