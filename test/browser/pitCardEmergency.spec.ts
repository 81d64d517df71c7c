import {addCalendarDays} from '@roostline/core/calendar/calendarDate';
import {MS_PER_DAY} from '@roostline/core/calendar/durations';
import {LANDSCAPE, PORTRAIT, SMALL_PORTRAIT, expect, test} from '../support/browserTest';
import {buildBike, buildTrackPoints} from '../support/builders';
import {
  expectFact,
  openCardOffline,
  putRiderRecord,
  putSettings,
  putSetup,
} from '../support/pitCardDriver';
import {startRecording} from '../support/recordRide';

const FIX = {t: 0, lat: 42.546123, lon: 1.518734, accuracyM: 4};

test('the Pit card is one tap from every tab in both orientations', async ({
  phone,
  page,
  rider,
}) => {
  await phone.signIn(rider);
  for (const viewport of [PORTRAIT, LANDSCAPE]) {
    await page.setViewportSize(viewport);
    for (const tab of ['Garage', 'Rides', 'Map', 'Parts', 'Profile']) {
      await phone.openTab(tab);
      await phone.pressButton('Pit card');
      await expect(phone.getText('In an emergency')).toBeVisible();
      await phone.pressButton('Back');
    }
  }
});

test('Call needs no scrolling on a full card at any size', async ({phone, page, rider}) => {
  await putSettings(rider);
  await putRiderRecord(rider, 'healthNotes', {
    bloodGroup: 'O+',
    allergies: 'Penicillin',
    medication: 'Inhaler',
    conditions: 'Asthma',
    insurer: 'Vitacare 48213',
  });
  await phone.signIn(rider);
  await phone.pressButton('Pit card');
  await phone.emitFixes([FIX]);
  for (const viewport of [PORTRAIT, SMALL_PORTRAIT, LANDSCAPE]) {
    await page.setViewportSize(viewport);
    await expect(phone.getButton('Call')).toBeInViewport({ratio: 1});
  }
});

test('the card opens after a cold start with an expired sign-in', async ({phone, rider}) => {
  await putRiderRecord(rider, 'healthNotes', {allergies: 'Penicillin'});
  await phone.signIn(rider);
  await phone.advanceClock(365 * MS_PER_DAY);
  await expect(phone.getText(/Your sign-in expired/)).toBeVisible();
  await phone.restart();
  await expect(phone.getText(/Your sign-in expired/)).toBeVisible();
  await phone.pressButton('Pit card');
  await expectFact(phone, 'Allergies', 'Penicillin');
});

test('a phone that has not pulled yet cannot overwrite the health notes', async ({
  phone,
  page,
  rider,
}) => {
  await putRiderRecord(rider, 'healthNotes', {allergies: 'Penicillin'});
  await page.route('**/api/changes*', route => route.abort());
  await phone.signIn(rider);
  await phone.pressButton('Pit card');
  await phone.pressButton('Add your details');
  await expect(phone.getText('Your details have not arrived yet')).toBeVisible();
  await page.unrouteAll();
  await phone.syncNow();
  await expect(phone.getField('Allergies')).toHaveValue('Penicillin');
});

test.describe('offline, in landscape', () => {
  test.use({viewport: LANDSCAPE});

  test('details entered on an empty card survive a cold start and sync later', async ({
    phone,
    rider,
  }) => {
    await openCardOffline(phone, rider);
    await expect(phone.getText(/not crash detection.*medical ID/)).toBeVisible();
    await phone.pressButton('Add your details');
    await phone.fillFields({
      Name: 'Alex',
      'Emergency contact': 'Mum 087 123 4567',
      Allergies: ' Wasps ',
    });
    await phone.chooseOption('AB-');
    await phone.pressButton('Save');
    await expectFact(phone, 'Rider', 'Alex');

    await phone.restart();
    await phone.pressButton('Pit card');
    await expectFact(phone, 'Blood group', 'AB-');
    await expectFact(phone, 'Emergency contact', 'Mum 087 123 4567');
    await expect(phone.getText('Medication')).toHaveCount(0);

    await phone.setOnline(true);
    await phone.syncNow();
    expect((await rider.http.get('/health-notes')).data.items).toMatchObject([
      {allergies: 'Wasps'},
    ]);
  });

  test('Call dials the number in the contact text', async ({phone, rider}) => {
    await putSettings(rider);
    await openCardOffline(phone, rider);
    await phone.pressButton('Call');
    expect(await phone.listActions()).toEqual([{kind: 'call', detail: '+12025550142'}]);
  });

  test('Send position prepares a text with the position shown', async ({phone, rider}) => {
    await putSettings(rider);
    await openCardOffline(phone, rider);
    await expect(phone.getButton('Send position')).toBeDisabled();
    await phone.emitFixes([FIX]);
    await expect(phone.getText('42.54612, 1.51873')).toBeVisible();
    await expect(phone.getText(/^Position · ±4 m · \d+ s ago$/)).toBeVisible();
    await phone.pressButton('Send position');
    expect(await phone.listActions()).toEqual([
      {
        kind: 'textMessage',
        detail: expect.stringMatching(
          /^\+12025550142\nAlex Moreau's position.*\n42.54612, 1.51873, within 4 m/,
        ),
      },
    ]);
  });

  test('an old fix is shown as the last known position', async ({phone, rider}) => {
    await openCardOffline(phone, rider);
    await phone.emitFixes([FIX]);
    await phone.advanceClock(18 * 60_000);
    await expect(phone.getText(/^Last known position · ±4 m · 18 min/)).toBeVisible();
  });

  test('denied location links to the settings', async ({phone, rider}) => {
    await openCardOffline(phone, rider);
    await phone.setPermission('denied');
    await phone.pressButton('Settings');
    expect(await phone.listActions()).toMatchObject([{kind: 'openSettings'}]);
  });

  test('a licence warns from 30 days before its expiry', async ({phone, page, rider}) => {
    await openCardOffline(phone, rider);
    const today = await page.evaluate(() => new Date().toLocaleDateString('sv'));
    await phone.pressButton('Add race sign-on');
    await phone.fillFields({'Race number': '007', Licence: 'EN-20418'});
    await phone.pressButton('Licence expires: Choose a date');
    await phone.getField('Date picker').fill(addCalendarDays(today, 40));
    await phone.pressDialogButton('Done');
    await phone.pressButton('Save');
    await expectFact(phone, 'Race number', '007');
    await expect(phone.getText(/^Licence expires in/)).toHaveCount(0);

    await phone.advanceClock(15 * MS_PER_DAY);
    await expect(phone.getText(/^Licence expires in 2\d days$/)).toBeVisible();
    await phone.advanceClock(30 * MS_PER_DAY);
    await expect(phone.getText(/^Licence expired \d days ago$/)).toBeVisible();
  });

  test('the card opens through the touch lock and the recording loses no fix', async ({
    phone,
    rider,
  }) => {
    const bike = await rider.putRecord('bikes', buildBike());
    const setup = await putSetup(rider, bike, {name: 'Sand'});
    const fixes = buildTrackPoints(90);
    await phone.signIn(rider);
    await phone.setOnline(false);
    await startRecording(phone);
    await phone.emitFixes(fixes.slice(0, 30));
    await phone.pressButton('Lock touch');

    await phone.pressButton('Pit card');
    await phone.emitFixes(fixes.slice(30, 60));
    await expect(phone.getText(/^47\.00590, /)).toBeVisible();
    expect(await phone.evaluate(({simulator}) => simulator.gps.countWatchers())).toBe(1);
    await phone.pressButton('Back');

    await phone.emitFixes(fixes.slice(60));
    await phone.getText('Hold to unlock').hover();
    await phone.page.mouse.down();
    await expect(phone.getButton('Stop')).toBeVisible();
    await phone.page.mouse.up();
    await phone.pressButton('Stop');
    await phone.pressDialogButton('Finish ride');
    await expect(phone.getText('Ride summary')).toBeVisible();
    await phone.setOnline(true);
    await phone.syncNow();
    expect((await rider.http.get('/rides')).data.items).toMatchObject([
      {pointCount: 90, bikeId: bike.id, setupId: setup.id},
    ]);
  });
});
