import {expect, test} from '../support/browserTest';
import {
  buildInterruptedPoints,
  buildLapPoints,
  buildOutAndBackPoints,
  buildTrailPoints,
  seedRide,
} from '../support/rideFixtures';
import {
  dragChart,
  getFigure,
  getMapLines,
  getRideCard,
  openRide,
  waitForTrack,
} from '../support/rideScreens';
import {recordPoints} from '../support/recordPoints';

async function openSeededRide(phone, rider, points = buildTrailPoints(), annotations = {}) {
  const ride = await seedRide(rider, points, {}, annotations);
  await phone.signIn(rider);
  await openRide(phone);
  await waitForTrack(phone);
  return ride;
}

test('check 08: a track that goes out 500 m and returns shows one turnaround marker', async ({
  phone,
  page,
  rider,
}) => {
  await phone.signIn(rider);
  await recordPoints(phone, buildOutAndBackPoints(500));
  await expect(page.getByRole('tab', {name: 'Turnarounds 1'})).toBeVisible();
  await expect(phone.getButton(/^Turnaround \d+ marker/)).toHaveCount(1);
  await expect(phone.getButton('Turnaround 1 marker')).toBeInViewport();
});

test('dragging along the chart moves a marker on the map', async ({phone, page, rider}) => {
  await openSeededRide(phone, rider);
  await phone.pressButton('Time axis, switch to distance');
  const marker = page.getByRole('img', {name: 'Chart position'});
  await dragChart(phone, 'Speed and elevation', 0.1, 0.32);
  await expect(page.getByTestId('chart-readout')).toContainText(/at 2\.\d km/);
  const firstBox = await marker.boundingBox();
  await dragChart(phone, 'Speed and elevation', 0.3, 0.7);
  await expect(page.getByTestId('chart-readout')).toContainText(/at 6\.\d km/);
  expect(await marker.boundingBox()).not.toEqual(firstBox);
});

test('tapping a stop focuses the map and the chart on it', async ({phone, page, rider}) => {
  await openSeededRide(phone, rider);
  await phone.getButton(/^Stop 2: /).click();
  await expect(page.getByTestId('chart-readout')).toContainText(/^0 km\/h.*at 6\.\d km/);
  const map = await page.getByTestId('map').filter({visible: true}).boundingBox();
  const marker = await phone.getButton('Stop 2 marker').boundingBox();
  expect(marker.x + marker.width / 2).toBeCloseTo(map.x + map.width / 2, -1);
});

test('repeated taps reach a stop and a turnaround at the same spot', async ({
  phone,
  page,
  rider,
}) => {
  await openSeededRide(phone, rider, buildOutAndBackPoints(500, [{atM: 500, durationSec: 120}]));
  const marker = phone.getButton(/marker, and 1 more here$/);
  const caption = page.getByTestId('map-caption');
  await marker.click();
  await expect(caption).toHaveText(/^(Stop|Turnaround) 1$/);
  const firstTitle = await caption.textContent();
  await marker.click();
  await expect(caption).toHaveText(firstTitle === 'Stop 1' ? 'Turnaround 1' : 'Stop 1');
});

test('the full-screen map steps through the markers in time order', async ({
  phone,
  page,
  rider,
}) => {
  await openSeededRide(phone, rider);
  await phone.pressButton('Full-screen map');
  for (const expected of ['Stop 1', 'Turnaround 1', 'Stop 2']) {
    await phone.pressButton('Next marker');
    await expect(page.getByTestId('map-caption').filter({visible: true})).toHaveText(expected);
  }
});

test('a stop’s label and note reach the server', async ({phone, page, rider}) => {
  await openSeededRide(phone, rider);
  await phone.pressButton('Label stop 2');
  await page.getByRole('radio', {name: 'Repair'}).click();
  await phone.getField('Note').fill('Loose chain');
  await phone.pressDialogButton('Close');
  await expect(phone.getButton(/^Stop 2: .*Repair, Loose chain$/)).toBeVisible();
  await phone.syncNow();
  expect((await rider.http.get('/ride-events')).data.items).toContainEqual(
    expect.objectContaining({label: 'repair', note: 'Loose chain'}),
  );
});

test('a trim drops the end of a ride, and undoing it brings back its label', async ({
  phone,
  page,
  rider,
}) => {
  await openSeededRide(phone, rider, buildTrailPoints(), {stop: [{}, {label: 'fuel'}]});
  await phone.pressButton('Trim start or end');
  await phone.pressButton('Previous stop');
  await phone.pressButton('Save trim');
  await expect(getFigure(phone, /^Distance 6\.\d km/)).toBeVisible();
  await expect(page.getByRole('tab', {name: 'Stops 1'})).toBeVisible();
  await phone.pressButton('Change or undo the trim');
  await phone.pressButton('Undo trim');
  await expect(phone.getButton(/^Stop 2: .*Fuel$/)).toBeVisible();
});

test('a circuit shows its laps with the gap to the best', async ({phone, rider}) => {
  const {lapCount} = await openSeededRide(phone, rider, buildLapPoints(5));
  await expect(getFigure(phone, /^Best lap 1:\d\d\.\d$/)).toBeVisible();
  await expect(phone.getButton(/^Lap \d: .*, Best$/)).toHaveCount(1);
  await expect(phone.getButton(/^Lap \d: .*, \+\d+\.\d s$/)).toHaveCount(lapCount - 1);
});

test('a signal gap is drawn dashed', async ({phone, rider}) => {
  await openSeededRide(phone, rider, buildInterruptedPoints({jumpM: 4000, isPaused: false}));
  await expect(getMapLines(phone, 'gap').last()).toHaveAttribute('stroke-dasharray');
});

test('offline, a second phone shows the stops, and the track once it is back online', async ({
  phone,
  rider,
}) => {
  await seedRide(rider, buildTrailPoints());
  await phone.signIn(rider);
  await phone.setOnline(false);
  await openRide(phone);
  await expect(phone.getText('The track isn’t on this phone yet')).toBeVisible();
  await expect(phone.getButton(/^Stop \d: /)).toHaveCount(2);
  await phone.setOnline(true);
  await waitForTrack(phone);
});

test('a renamed ride shows its new name in the list', async ({phone, rider}) => {
  await openSeededRide(phone, rider);
  await phone.pressButton('Rename or add notes');
  await phone.getField('Name').fill('Wet Sunday');
  await phone.pressButton('Save');
  await phone.pressButton('Back');
  await expect(getRideCard(phone, 'Wet Sunday')).toBeVisible();
});

test('export opens the share sheet', async ({phone, rider}) => {
  await openSeededRide(phone, rider);
  await phone.pressButton('Export GPX');
  await expect
    .poll(phone.listActions)
    .toEqual([{kind: 'share', detail: '2026-05-09 Forest loop.gpx'}]);
});

test('deleting the only ride empties the list', async ({phone, rider}) => {
  await openSeededRide(phone, rider);
  await phone.pressButton('Delete ride');
  await phone.pressDialogButton('Delete');
  await expect(phone.getText('No rides yet')).toBeVisible();
});

test('an open ride that another phone deletes says so', async ({phone, rider}) => {
  const ride = await openSeededRide(phone, rider);
  await rider.http.delete(`/rides/${ride.id}`);
  await phone.syncNow();
  await expect(phone.getText('This ride was deleted')).toBeVisible();
});
