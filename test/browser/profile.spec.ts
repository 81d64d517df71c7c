import {getBikeSpecId} from '@roostline/core/records/pitCard';
import {LANDSCAPE, expect, test} from '../support/browserTest';
import {buildBike} from '../support/builders';
import {expectFact, openProfile, putSettings, putSetup} from '../support/pitCardDriver';

test.use({viewport: LANDSCAPE});

/** Opens the Sync screen with one refused change: a switch to imperial units. */
async function openRefusedChange(phone, rider) {
  await putSettings(rider);
  await openProfile(phone, rider);
  await phone.page.route(
    '**/api/settings/*',
    route =>
      route.fulfill({
        status: 400,
        json: {error: {code: 'invalid_input', message: 'Not accepted.'}},
      }),
    {times: 1},
  );
  await phone.chooseOption('Imperial');
  await phone.getText('1 change failed').click();
  await expect(phone.getText('Sync failed: Not accepted.')).toBeVisible();
}

test('profile changes wait offline and sync on reconnecting', async ({phone, page, rider}) => {
  await openProfile(phone, rider);
  await phone.setOnline(false);
  await phone.pressButton('Edit details');
  await phone.fillFields({
    Name: ' Alex ',
    'Emergency contact': 'Sam +1 202 555 0142',
    'Currency code': ' nok ',
  });
  await expect(phone.getText('Call dials +12025550142.')).toBeVisible();
  await phone.pressButton('Save');
  await page.getByRole('switch', {name: 'Notifications'}).click();
  await phone.getText('1 change waiting').click();
  await expect(phone.getText('Your profile')).toBeVisible();

  await phone.setOnline(true);
  await expect(phone.getText('Everything is synced')).toBeVisible();
  expect((await rider.http.get('/me')).data).toMatchObject({
    displayName: 'Alex',
    emergencyContact: 'Sam +1 202 555 0142',
    currency: 'NOK',
    notificationsEnabled: false,
  });
});

test('units apply at once, and saving in other units alters no stored value', async ({
  phone,
  rider,
}) => {
  const bike = await rider.putRecord('bikes', buildBike());
  const setupFields = {name: 'Sand', riderSagMm: 108, frontPressureBar: 0.9};
  const specFields = {gearOilL: 0.8, torques: [{fastener: 'Rear axle', torqueNm: 80}]};
  await putSetup(rider, bike, setupFields);
  await rider.putRecord('bikeSpecs', {id: getBikeSpecId(bike.id), bikeId: bike.id, ...specFields});
  await openProfile(phone, rider);
  await phone.chooseOption('Imperial');
  await phone.pressButton('Pit card');
  await expectFact(phone, 'Rider sag', '4.25 in');
  await expect(phone.getText('59 lb-ft')).toBeVisible();
  for (const button of ['Edit bike details', 'Save', 'Setups', 'Edit Sand', 'Save']) {
    await phone.pressButton(button);
  }
  await expect(phone.getButton('New setup')).toBeVisible();
  await phone.syncNow();
  expect((await rider.http.get('/bike-setups')).data.items).toMatchObject([setupFields]);
  expect((await rider.http.get('/bike-specs')).data.items).toMatchObject([specFields]);
});

test('a failed change can be retried', async ({phone, rider}) => {
  await openRefusedChange(phone, rider);
  await phone.pressButton('Retry Your profile');
  await expect(phone.getText('Everything is synced')).toBeVisible();
  expect((await rider.http.get('/me')).data.units).toBe('imperial');
});

test('discarding a failed change restores the synced value', async ({phone, page, rider}) => {
  await openRefusedChange(phone, rider);
  await phone.pressButton('Discard Your profile');
  await phone.pressDialogButton('Discard');
  await phone.pressButton('Back');
  await expect(page.getByRole('radio', {name: 'Metric'})).toBeChecked();
});

test('About credits every map layer, also offline', async ({phone, rider}) => {
  await openProfile(phone, rider);
  await phone.setOnline(false);
  await phone.pressButton('About');
  for (const {credit} of (await rider.http.get('/config')).data.mapLayers) {
    await expect(phone.getText(credit).first()).toBeVisible();
  }
  await expect(phone.getText(/© OpenStreetMap contributors, under/)).toBeVisible();
});

test('the privacy page covers each kind of data, also offline', async ({phone, page, rider}) => {
  await openProfile(phone, rider);
  await phone.setOnline(false);
  await phone.pressButton('Privacy');
  for (const name of ['Location', 'Contact details', 'Health notes', 'Your content']) {
    await expect(page.getByRole('heading', {name})).toBeVisible();
  }
});
