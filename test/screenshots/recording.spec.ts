import {movePoint} from '@roostline/core/geo/distance';
import {getTrailPoints} from '../../dev/practiceArea/trails';
import {expect, test} from '../support/browserTest';
import {buildBike, buildRoute} from '../support/builders';
import {captureScreen} from '../support/captureScreen';
import {simulateRidgeFixes, startRecording} from '../support/recordRide';

const fixes = simulateRidgeFixes(900, [{atM: 1500, durationSec: 120}]);

test.beforeEach(async ({phone, rider}) => {
  await rider.putRecord('bikes', buildBike());
  await phone.signIn(rider);
});

function setFreeBytes(phone, freeBytes) {
  return phone.evaluate(({simulator}, value) => simulator.freeBytes.setValue(value), freeBytes);
}

test('recording', async ({phone, page}) => {
  await startRecording(phone);
  await captureScreen(page, 'recording-searching');
  await phone.emitFixes(fixes);
  await captureScreen(page, 'recording');
  await phone.pressButton('Pause');
  await captureScreen(page, 'recording-paused');
  await phone.emitFixes([{...fixes.at(-1), ...movePoint(fixes.at(-1), 150, 135)}]);
  await captureScreen(page, 'recording-paused-moved');
  await phone.pressButton('Resume');
  await phone.pressButton('Stop');
  await captureScreen(page, 'recording-stop');
  await phone.pressDialogButton('Keep riding');
  await phone.pressButton('Back');
  await phone.openTab('Garage');
  await captureScreen(page, 'recording-bar');
  await phone.restart();
  await expect(phone.getButton('Resume ride')).toBeVisible();
  await captureScreen(page, 'recording-recovery');
});

test('recording on a route', async ({phone, page, rider}) => {
  const route = await rider.putRecord('routes', buildRoute({points: getTrailPoints('ridgeLoop')}));
  await phone.syncNow();
  await phone.evaluate(
    ({session}, routeId) => session.state.getSnapshot().account.recorder.startRide({routeId}),
    route.id,
  );
  await page.getByRole('button', {name: /Back to ride/}).click();
  await expect(phone.getText('to go on Ridge route')).toBeVisible();
  await phone.emitFixes(fixes);
  await captureScreen(page, 'recording-route');
  const last = fixes.at(-1);
  await phone.emitFixes(
    Array.from({length: 30}, (_, index) => ({
      ...last,
      ...movePoint(last, index * 6, 70),
      speedMps: 6,
      t: index * 1000,
    })),
  );
  await expect(phone.getText('Off route')).toBeVisible();
  await captureScreen(page, 'recording-off-route');
  await phone.pressButton('Lock touch');
  await captureScreen(page, 'recording-locked');
});

test('recording problems', async ({phone, page}) => {
  await phone.setPermission('whileUsing');
  await setFreeBytes(phone, 40_000_000);
  await phone.openTab('Map');
  await phone.pressButton('Record');
  await captureScreen(page, 'recording-low-storage');
  await phone.pressDialogButton('Record anyway');
  await phone.emitFixes(fixes.slice(0, 400));
  await captureScreen(page, 'recording-while-using');
  await setFreeBytes(phone, 0);
  await phone.emitFixes(fixes.slice(400, 420));
  await phone.evaluate(({simulator}) => simulator.clock.advanceBy(10 * 3_600_000));
  await expect(phone.getText('No GPS signal')).toBeVisible();
  await captureScreen(page, 'recording-storage-full');
});

test('location switched off', async ({phone, page}) => {
  await phone.evaluate(({simulator}) => simulator.gps.isSwitchedOn.setValue(false));
  await startRecording(phone);
  await expect(phone.getText(/^Location is off/)).toBeVisible();
  await expect(phone.getText('Not recording')).toBeVisible();
  await captureScreen(page, 'recording-location-off');
});

test('location revoked during a ride', async ({phone, page}) => {
  await startRecording(phone);
  await phone.emitFixes(fixes.slice(0, 400));
  await phone.setPermission('denied');
  await captureScreen(page, 'recording-location-denied');
  await phone.pressButton('Back');
  await captureScreen(page, 'map-during-ride');
});
