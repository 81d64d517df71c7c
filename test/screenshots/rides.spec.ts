import {getTrailPoints} from '../../dev/practiceArea/trails';
import {seedGarage} from '../../dev/seed/seedGarage';
import {seedPitCard} from '../../dev/seed/seedPitCard';
import {seedRides} from '../../dev/seed/seedRides';
import {seedRoutes} from '../../dev/seed/seedRoutes';
import {expect, test} from '../support/browserTest';
import {buildRide} from '../support/builders';
import {captureScreen, scrollToTop} from '../support/captureScreen';
import {recordPoints} from '../support/recordPoints';
import {
  buildGpx,
  buildInterruptedPoints,
  buildLapPoints,
  buildTrailPoints,
  seedRide,
} from '../support/rideFixtures';
import {dragChart, getRideCard, openRide, pickGpxFile, waitForTrack} from '../support/rideScreens';

test('a season of rides', async ({phone, page, rider, stack}) => {
  for (const seedArea of [seedGarage, seedPitCard, seedRoutes, seedRides]) {
    await seedArea(stack, rider);
  }
  await phone.signIn(rider);
  await phone.openTab('Rides');
  await captureScreen(page, 'rides');
  await phone.pressButton('Earlier totals');
  await captureScreen(page, 'rides-year');
  await phone.pressButton('Search');
  await phone.getField('Search rides').fill('club');
  await captureScreen(page, 'rides-search');
  await phone.getField('Search rides').fill('dunes');
  await captureScreen(page, 'rides-search-empty');
  await phone.pressButton('Close search');

  await getRideCard(phone, 'Ridge scouting').click();
  await waitForTrack(phone);
  await captureScreen(page, 'ride-detail');
  await phone.getButton(/^Turnaround 1 marker/).click();
  await captureScreen(page, 'ride-turnarounds');
  await phone.openTab(/^Stops/);
  await phone.getButton(/^Stop 1:/).click();
  await captureScreen(page, 'ride-stops');
  await phone.pressButton('Label stop 1');
  await captureScreen(page, 'ride-stop-label');
  await phone.pressDialogButton('Done');
  await phone.openTab('Splits');
  await phone.getButton(/^Split 3:/).click();
  await scrollToTop(page.getByRole('tablist'));
  await captureScreen(page, 'ride-splits');
  await scrollToTop(phone.getText('About this ride'));
  await captureScreen(page, 'ride-about');
  await phone.pressButton('Delete ride');
  await captureScreen(page, 'ride-delete');
  await phone.pressDialogButton('Cancel');
  await phone.pressButton('Rename or add notes');
  await captureScreen(page, 'ride-form');
  await phone.pressButton('Back');
  await phone.pressButton('Trim start or end');
  await phone.pressButton('Previous stop');
  await captureScreen(page, 'ride-trim');
  await phone.pressButton('Back');
  await phone.pressDialogButton('Discard');
  await phone.pressButton('Full-screen map');
  await dragChart(phone, 'Speed and elevation', 0.3, 0.6);
  await captureScreen(page, 'ride-map');
  await phone.pressButton('Back');
  await phone.pressButton('Back');

  await getRideCard(phone, 'Sunday motos').click();
  await waitForTrack(phone);
  await captureScreen(page, 'ride-circuit');
  await phone.getButton(/^Lap 2:/).click();
  await scrollToTop(page.getByRole('tablist'));
  await captureScreen(page, 'ride-laps');
  await phone.pressButton('Back');

  await getRideCard(phone, 'Forest loop').click();
  await waitForTrack(phone);
  await scrollToTop(phone.getButton(/^Planned against ridden/));
  await captureScreen(page, 'ride-planned');
  await phone.pressButton('Back');

  await recordPoints(phone, buildTrailPoints());
  await captureScreen(page, 'ride-summary');
});

test('empty, offline and import states', async ({phone, page, rider}) => {
  await phone.signIn(rider);
  await phone.openTab('Rides');
  await captureScreen(page, 'rides-empty');
  await pickGpxFile(phone, 'Not a track');
  await expect(phone.getText('Can’t import this file')).toBeVisible();
  await captureScreen(page, 'import-refused');
  await phone.pressButton('Back');
  await pickGpxFile(
    phone,
    buildGpx(
      {name: 'Saturday in the forest', points: buildTrailPoints()},
      {name: 'Evening moto', points: buildLapPoints(4)},
      {kind: 'route', name: 'Ridge loop', points: getTrailPoints('ridgeLoop')},
    ),
  );
  await expect(phone.getButton('Import 2 rides')).toBeVisible();
  await captureScreen(page, 'import-choice');
  await phone.pressButton('Back');

  await seedRide(rider, buildInterruptedPoints({jumpM: 4000, isPaused: false}));
  await phone.syncNow();
  await phone.setOnline(false);
  await openRide(phone);
  await expect(phone.getButton('Try again')).toBeVisible();
  await captureScreen(page, 'ride-offline');
  await phone.setOnline(true);
  await waitForTrack(phone);
  await captureScreen(page, 'ride-gap');
  await phone.pressButton('Back');

  await phone.evaluate(({simulator}) => {
    simulator.devices.files.readBytes = () => new Promise(() => undefined);
  });
  await pickGpxFile(phone, 'A read that never ends');
  await captureScreen(page, 'import-progress');
});

test('missing rides', async ({phone, page, rider}) => {
  const ride = await rider.putRecord('rides', buildRide({name: 'Forest loop', pointCount: 600}));
  await phone.signIn(rider);
  await openRide(phone);
  await expect(phone.getText(/so the upload can finish/)).toBeVisible();
  await captureScreen(page, 'ride-uploading');
  await rider.http.delete(`/rides/${ride.id}`);
  await phone.syncNow();
  await captureScreen(page, 'ride-deleted');
});
