import {getBikeSpecId} from '@roostline/core/records/pitCard';
import {seedGarage} from '../../dev/seed/seedGarage';
import {seedPitCard} from '../../dev/seed/seedPitCard';
import {expect, test} from '../support/browserTest';
import {buildBike} from '../support/builders';
import {captureScreen, scrollToTop} from '../support/captureScreen';
import {openCardOffline, putRiderRecord, putSettings, putSetup} from '../support/pitCardDriver';

const FIX = {t: 0, lat: 45.50612, lon: 3.51873, accuracyM: 4};

async function captureAndReturn(phone, buttonName, screenshotName) {
  await phone.pressButton(buttonName);
  await captureScreen(phone.page, screenshotName);
  await phone.pressButton('Back');
}

test('filled Pit card', async ({phone, page, rider, stack}) => {
  await seedGarage(stack, rider);
  await seedPitCard(stack, rider);
  await phone.signIn(rider);
  await phone.pressButton('Pit card');
  await phone.emitFixes([FIX]);
  await captureScreen(page, 'pit-card');
  await scrollToTop(page.getByRole('tablist'));
  await captureScreen(page, 'pit-card-bike');
  await scrollToTop(phone.getText('Workshop'));
  await captureScreen(page, 'pit-card-workshop');

  await captureAndReturn(phone, 'Premix', 'pit-card-premix');
  await captureAndReturn(phone, 'Edit race sign-on', 'pit-card-papers-form');
  await captureAndReturn(phone, 'Edit bike details', 'pit-card-bike-form');
  await phone.pressButton('Edit Pit card');
  await captureScreen(page, 'pit-card-edit-menu');
  await captureAndReturn(phone, /^Emergency details/, 'pit-card-emergency-form');

  await phone.pressButton('Setups');
  await captureScreen(page, 'pit-card-setups');
  await captureAndReturn(phone, 'Compare', 'pit-card-compare');
  await captureAndReturn(phone, 'New setup', 'pit-card-setup-form');
  await phone.pressButton('Back');

  await phone.pressButton('Pre-ride');
  for (const index of [0, 1, 3]) {
    await page.getByRole('checkbox').nth(index).click();
  }
  await captureScreen(page, 'pit-card-checklist');
  await captureAndReturn(phone, 'Edit checklist', 'pit-card-checklist-form');
  await phone.pressButton('Back');

  await phone.pressButton('Sag');
  await captureScreen(page, 'pit-card-sag');
  await phone.fillFields({'On the stand': '610', 'Bike alone': '575', 'With rider': '494'});
  await captureScreen(page, 'pit-card-sag-result');
  await phone.getField('With rider').fill('590');
  await phone.pressButton(/^Save to/);
  await captureScreen(page, 'pit-card-sag-error');
});

test('empty Pit card', async ({phone, page, rider}) => {
  await phone.signIn(rider);
  await phone.setPermission('denied');
  await phone.pressButton('Pit card');
  await captureScreen(page, 'pit-card-empty');
  const bike = await rider.putRecord('bikes', buildBike());
  await phone.syncNow();
  await captureAndReturn(phone, 'Premix', 'pit-card-premix-empty');
  await phone.pressButton('Setups');
  await captureScreen(page, 'pit-card-setups-empty');
  await rider.http.delete(`/bikes/${bike.id}`);
  await phone.syncNow();
  await expect(phone.getText('This bike was deleted')).toBeVisible();
  await captureScreen(page, 'pit-card-bike-deleted');
});

test('form before the first sync', async ({phone, page, rider}) => {
  await page.route('**/api/changes*', route => route.abort());
  await openCardOffline(phone, rider);
  await captureAndReturn(phone, 'Add your details', 'pit-card-first-sync');
});

test('Pit card with long text', async ({phone, page, rider}) => {
  await putSettings(rider, {
    displayName: 'Maximiliane Featherstonehaugh-Wolfeschlegel',
    units: 'imperial',
  });
  await putRiderRecord(rider, 'healthNotes', {
    bloodGroup: 'AB-',
    allergies: 'Wasp stings: adrenaline pen in the top pocket of my pack',
  });
  const bike = await rider.putRecord(
    'bikes',
    buildBike({nickname: 'The orange one that lives in the van'}),
  );
  await rider.putRecord('bikeSpecs', {
    id: getBikeSpecId(bike.id),
    bikeId: bike.id,
    gearOil: 'Fully synthetic racing 15W-50',
    gearOilL: 0.8,
  });
  await putSetup(rider, bike, {
    name: 'Wet roots and greasy limestone in winter',
    frontPressureBar: 0.8,
    riderSagMm: 108,
  });
  await phone.signIn(rider);
  await phone.pressButton('Pit card');
  await phone.emitFixes([{...FIX, lat: -43.88888, lon: -176.48888}]);
  await phone.advanceClock(18 * 60_000);
  await captureScreen(page, 'pit-card-long-text');
});
