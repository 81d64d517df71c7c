import {readFile} from 'node:fs/promises';
import {unzipSync} from 'fflate';
import {LANDSCAPE, expect, test} from '../support/browserTest';
import {buildTrackPoints} from '../support/builders';
import {openProfile} from '../support/pitCardDriver';
import {countTraces, createPopulatedRider} from '../support/populatedAccount';
import {startRecording} from '../support/recordRide';

test.use({viewport: LANDSCAPE});

const NO_PHONE_DATA = {hasRecords: false, hasFiles: false, hasToken: false};

function inspectPhoneData(phone, rider) {
  return phone.evaluate(
    async ({simulator: {devices}}, userId) => ({
      hasRecords: (await devices.storage.getAllKeys()).some(key => key.includes(userId)),
      hasFiles: await devices.files.exists(`accounts/${userId}`),
      hasToken: (await devices.secrets.getSecret(`refreshToken.${userId}`)) !== null,
    }),
    rider.id,
  );
}

async function confirmDeletion(phone) {
  await phone.pressButton('Delete account');
  await phone.pressButton('Delete my account');
  await phone.pressDialogButton('Delete for good');
}

test('sign-out revokes the sign-in and cancels the reminders', async ({phone, stack}) => {
  const rider = await createPopulatedRider(stack);
  const countSessions = () => stack.context.database.sessions.count({where: {userId: rider.id}});
  const listScheduledReminders = () =>
    phone.evaluate(({simulator}) => simulator.notifications.scheduled.getSnapshot());
  await openProfile(phone, rider);
  expect(await countSessions()).toBe(2);
  await expect.poll(listScheduledReminders).not.toEqual([]);
  await phone.pressButton('Sign out');
  await phone.pressDialogButton('Sign out');
  await expect(phone.getButton('Skip')).toBeVisible();
  await expect.poll(countSessions).toBe(1);
  expect(await listScheduledReminders()).toEqual([]);
});

test('sign-out warns of a running ride and unsynced work, then clears the phone', async ({
  phone,
  rider,
}) => {
  await openProfile(phone, rider);
  await phone.setOnline(false);
  await phone.chooseOption('Imperial');
  await startRecording(phone);
  await phone.emitFixes(buildTrackPoints(30));
  await phone.pressButton('Back');
  await phone.openTab('Profile');
  await phone.pressButton('Sign out');
  await expect(phone.getText(/lose your ride in progress and 1 unsynced change\./)).toBeVisible();
  expect(await inspectPhoneData(phone, rider)).toEqual({
    hasRecords: true,
    hasFiles: true,
    hasToken: true,
  });

  await phone.pressDialogButton('Sign out anyway');
  await expect(phone.getButton('Skip')).toBeVisible();
  expect(await inspectPhoneData(phone, rider)).toEqual(NO_PHONE_DATA);
});

test('the export is one archive of JSON, GPX and photos', async ({phone, page, stack}) => {
  const rider = await createPopulatedRider(stack);
  await openProfile(phone, rider);
  await phone.pressButton('Export your data');
  const downloadEvent = page.waitForEvent('download');
  await phone.pressButton('Export everything');
  const download = await downloadEvent;
  expect(download.suggestedFilename()).toMatch(/^roostline-\d{4}-\d\d-\d\d\.zip$/);
  expect(Object.keys(unzipSync(await readFile(await download.path())))).toEqual(
    expect.arrayContaining([
      'records/bikes.json',
      expect.stringMatching(/^rides\/.+\.gpx$/),
      `photos/${rider.photos[0].id}.jpg`,
    ]),
  );
});

test('offline, the export names what it would leave out and fails plainly', async ({
  phone,
  rider,
}) => {
  await openProfile(phone, rider);
  await phone.setOnline(false);
  await phone.chooseOption('Imperial');
  await phone.pressButton('Export your data');
  await expect(phone.getText('The archive will leave out 1 unsynced change.')).toBeVisible();
  await phone.pressButton('Export everything');
  await expect(phone.getText(/^No connection/)).toBeVisible();
  expect(await phone.listActions()).toEqual([]);
});

test('deleting the account erases that rider everywhere and no other', async ({phone, stack}) => {
  const [rider, otherRider] = [
    await createPopulatedRider(stack),
    await createPopulatedRider(stack),
  ];
  const otherTraces = await countTraces(stack, otherRider.markers);
  await openProfile(phone, rider);
  await confirmDeletion(phone);
  await expect(phone.getText('Your account was deleted')).toBeVisible();
  expect(await inspectPhoneData(phone, rider)).toEqual(NO_PHONE_DATA);
  await expect.poll(() => countTraces(stack, rider.markers)).toEqual({});
  expect(await countTraces(stack, otherRider.markers)).toEqual(otherTraces);
});

test('offline, deletion fails and the rider stays signed in', async ({phone, rider}) => {
  await openProfile(phone, rider);
  await phone.setOnline(false);
  await confirmDeletion(phone);
  await expect(phone.getText(/^No connection/)).toBeVisible();
  expect(await inspectPhoneData(phone, rider)).toMatchObject({hasRecords: true, hasToken: true});
  expect((await rider.http.get('/me')).status).toBe(200);
});
