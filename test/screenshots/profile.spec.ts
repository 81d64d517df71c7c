import {MS_PER_DAY} from '@roostline/core/calendar/durations';
import {seedGarage} from '../../dev/seed/seedGarage';
import {seedPitCard} from '../../dev/seed/seedPitCard';
import {expect, test} from '../support/browserTest';
import {captureScreen} from '../support/captureScreen';
import {openProfile} from '../support/pitCardDriver';

test('profile', async ({phone, page, rider, stack}) => {
  await seedGarage(stack, rider);
  await seedPitCard(stack, rider);
  await openProfile(phone, rider);
  await captureScreen(page, 'profile');
  for (const [buttonName, screenshotName] of [
    ['Edit details', 'profile-form'],
    [/^Sync/, 'profile-sync'],
    ['Export your data', 'profile-export'],
    ['Privacy', 'profile-privacy'],
    ['About', 'profile-about'],
  ]) {
    await phone.pressButton(buttonName);
    await captureScreen(page, screenshotName);
    await phone.pressButton('Back');
  }

  await phone.pressButton('Delete account');
  await captureScreen(page, 'profile-delete');
  await phone.pressButton('Delete my account');
  await captureScreen(page, 'profile-delete-confirm');
  await phone.pressDialogButton('Keep account');
  await phone.pressButton('Back');

  await page.route('**/api/bike-setups/*', route => route.fulfill({status: 400}));
  for (const buttonName of ['Pit card', 'Setups', 'Make current: Sand', 'Back', 'Back']) {
    await phone.pressButton(buttonName);
  }
  await expect(phone.getText('1 change failed')).toBeVisible();
  await phone.setOnline(false);
  await phone.chooseOption('Imperial');
  await phone.pressButton('Export your data');
  await captureScreen(page, 'profile-export-offline');
  await phone.pressButton('Review');
  await captureScreen(page, 'profile-sync-failed');
  await phone.pressButton('Back');
  await phone.pressButton('Back');
  await phone.pressButton('Sign out');
  await captureScreen(page, 'profile-sign-out');
});

test('new profile with an expired sign-in', async ({phone, page, rider}) => {
  await openProfile(phone, rider);
  await phone.advanceClock(365 * MS_PER_DAY);
  await expect(phone.getText('Paused until you sign in')).toBeVisible();
  await captureScreen(page, 'profile-expired');
});
