import {getTrailPoints} from '../../dev/practiceArea/trails';
import {expect, test} from '../support/browserTest';
import {buildBike, buildRide} from '../support/builders';
import {
  buildGpx,
  buildInterruptedPoints,
  buildLapPoints,
  buildTrailPoints,
} from '../support/rideFixtures';
import {getFigure, getMapLines, getRideCard, openRide, pickGpxFile} from '../support/rideScreens';
import {recordPoints} from '../support/recordPoints';

test('a ride paused for a drive in the van is 5 km and two lines on both phones', async ({
  phone,
  secondPhone,
  rider,
}) => {
  await phone.signIn(rider);
  await recordPoints(phone, buildInterruptedPoints({jumpM: 20_000, isPaused: true}));
  await phone.pressButton('Back');
  await phone.syncNow();
  await secondPhone.signIn(rider);

  for (const device of [phone, secondPhone]) {
    await device.openTab('Rides');
    const outline = getRideCard(device, '5.0 km').getByTestId('track-thumbnail').locator('path');
    await expect(outline).toHaveAttribute('d', /^M[^M]+M[^M]+$/);
    await openRide(device, '5.0 km');
    await expect(getFigure(device, 'Distance 5.0 km')).toBeVisible();
    await expect(getMapLines(device, 'casing')).toHaveCount(2);
    await expect(getMapLines(device, 'gap')).toHaveCount(0);
    await expect(device.page.getByTestId('time-bar')).toContainText(/Paused 30:\d\d/);
  }
});

test('the bike filter narrows the list and its totals, and search narrows it further', async ({
  phone,
  page,
  rider,
}) => {
  const bike = await rider.putRecord('bikes', buildBike());
  const startedAt = new Date().toISOString();
  for (const ride of [
    {name: 'Ridge', bikeId: bike.id},
    {name: 'Quarry', bikeId: bike.id},
    {name: 'Borrowed bike'},
  ]) {
    await rider.putRecord('rides', buildRide({...ride, startedAt}));
  }
  await phone.signIn(rider);
  await phone.openTab('Rides');
  await expect(getFigure(phone, 'Distance 90.0 km')).toBeVisible();
  await page.getByRole('radio', {name: '300 EXC'}).click();
  await expect(getFigure(phone, 'Distance 60.0 km')).toBeVisible();
  await phone.pressButton('Search');
  await phone.getField('Search rides').fill('quar');
  await expect(page.getByTestId('ride-card')).toHaveText([/Quarry/]);
});

test('a file opened with the app becomes a ride', async ({phone, page, rider}) => {
  await phone.signIn(rider);
  await phone.openTab('Rides');
  await phone.evaluate(
    (handle, text) => handle.openFileWithApp(new File([text], 'ride.gpx')),
    buildGpx({name: 'Shared by Sam', points: buildTrailPoints()}),
  );
  await expect(page.getByRole('heading', {name: 'Shared by Sam'})).toBeVisible();
  await expect(page.getByRole('tab', {name: 'Stops 2'})).toBeVisible();
});

test('the rider picks from a file with several tracks, rides first', async ({
  phone,
  page,
  rider,
}) => {
  await phone.signIn(rider);
  await phone.openTab('Rides');
  await pickGpxFile(
    phone,
    buildGpx(
      {kind: 'route', name: 'Ridge loop', points: getTrailPoints('ridgeLoop')},
      {name: 'Trail', points: buildTrailPoints()},
      {name: 'Moto', points: buildLapPoints(3)},
    ),
  );
  await expect(page.getByRole('checkbox')).toHaveText([/Trail/, /Moto/, /Ridge loop/]);
  await page.getByRole('checkbox', {name: 'Trail'}).click();
  await page.getByRole('checkbox', {name: 'Ridge loop'}).click();
  await phone.pressButton('Import 1 ride and 1 route');
  await expect(phone.getText('Imported 1 ride and 1 route.')).toBeVisible();
  await expect(page.getByTestId('ride-card')).toHaveText([/Moto/]);
});

test('a file that is cut short gets a message and adds no ride', async ({phone, rider}) => {
  await phone.signIn(rider);
  await phone.openTab('Rides');
  await pickGpxFile(phone, buildGpx({points: buildTrailPoints()}).slice(0, 50_000));
  await expect(phone.getText(/cut short/)).toBeVisible();
  await phone.pressButton('Back');
  await expect(phone.getText('No rides yet')).toBeVisible();
});
