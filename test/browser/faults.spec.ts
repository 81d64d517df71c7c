import {expect, test} from '../support/browserTest';
import {finishRecording, simulateRidgeFixes, startRecording} from '../support/recordRide';
import {getRideCard} from '../support/rideScreens';

const fixes = simulateRidgeFixes(120);

test.beforeEach(async ({phone, rider}) => {
  await phone.signIn(rider);
  // Offline, so that nothing can come back from the server.
  await phone.setOnline(false);
  await startRecording(phone);
});

function flushStore(phone) {
  return phone.evaluate(({session}) => session.state.getSnapshot().account.flushStore());
}

/** Makes every map throw while rendering, until the returned function is called. */
async function breakMapView(phone) {
  await phone.evaluate(({session}) => {
    const {devices} = session.state.getSnapshot().account;
    const {MapView} = devices;
    window.restoreMapView = () => {
      devices.MapView = MapView;
    };
    devices.MapView = () => {
      throw new Error('Simulated map crash');
    };
  });
  return () => phone.evaluate(() => window.restoreMapView());
}

test('a crash in a screen shows a way back and leaves the recording running', async ({
  phone,
  pageErrors,
  rider,
}) => {
  const restoreMapView = await breakMapView(phone);
  await phone.emitFixes(fixes.slice(0, 60));
  await expect(phone.getText('This screen hit a problem')).toBeVisible();
  await phone.emitFixes(fixes.slice(60));
  await restoreMapView();
  await phone.pressButton('Go back');
  await phone.pressButton('Back to ride');
  await finishRecording(phone);
  await phone.setOnline(true);

  await expect
    .poll(async () => (await rider.http.get('/rides')).data.items)
    .toMatchObject([{pointCount: fixes.length}]);
  expect(pageErrors.splice(0)).toEqual([expect.stringContaining('Simulated map crash')]);
});

test('a full phone says so, and stores an edit once there is space', async ({phone}) => {
  const setFreeBytes = freeBytes =>
    phone.evaluate(({simulator}, value) => simulator.freeBytes.setValue(value), freeBytes);
  const banner = phone.getText(/^Your phone’s storage is full/);
  await phone.emitFixes(fixes);
  await finishRecording(phone);
  await phone.pressButton('Name this ride');
  await setFreeBytes(0);
  await phone.getField('Name').fill('Wet roots');
  await phone.pressButton('Save');
  await expect(phone.getText(/Free some space to keep your changes/)).toBeVisible();
  await phone.pressButton('Back');
  await expect(banner).toBeVisible();

  await setFreeBytes(1e9);
  await expect(banner).toBeHidden();
  await phone.restart();
  await phone.openTab('Rides');
  await expect(getRideCard(phone, 'Wet roots')).toBeVisible();
});

test('a corrupt stored value is reported, and its unsynced ride is intact', async ({phone}) => {
  await phone.emitFixes(fixes);
  await finishRecording(phone);
  await expect(phone.getText('Ride summary')).toBeVisible();
  await flushStore(phone);
  await phone.evaluate(
    async ({
      simulator: {
        devices: {storage},
      },
    }) => {
      const entries = await storage.multiGet((await storage.getAllKeys()).toSorted());
      const [key, value] = entries.find(([, text]) => text.includes('"movingSec"'));
      await storage.multiSet([[key, value.slice(0, 40)]]);
    },
  );
  await phone.restart();

  await expect(phone.getText(/restored from its backup, and nothing was lost/)).toBeVisible();
  await phone.openTab('Rides');
  await expect(getRideCard(phone, 'Waiting to sync')).toBeVisible();
});
