import {MS_PER_DAY} from '@roostline/core/calendar/durations';
import {MAX_PHOTO_BYTES} from '@roostline/core/records/fields';
import {expect, test} from '../support/browserTest';
import {buildReading} from '../support/builders';
import {buildService, putBikeWithPlans, readMeterOn} from '../support/garageRecords';
import {
  addPhoto,
  getCard,
  openBike,
  openPlan,
  pickDate,
  submitReading,
} from '../support/garageScreens';
import {createPhoto, uploadPhoto} from '../support/photos';

test('check 03: a 15 h plan is Due soon at 13.6 h and a push arrives', async ({
  phone,
  page,
  rider,
}) => {
  await putBikeWithPlans(rider, {plans: []});
  await phone.signIn(rider);
  await openBike(phone);
  await phone.pressButton('Add plan');
  await phone.fillFields({Job: 'Oil change', 'Every (hours)': '15'});
  await phone.pressButton('Save plan');
  await submitReading(phone, '13.6');

  await expect(page.getByTestId('reminder-banner')).toContainText('Oil change: due soon');
  await expect(getCard(phone, 'plan-card', 'Oil change')).toContainText('Due soon');
  expect(await phone.listNotifications()).toMatchObject([
    {kind: 'dueSoon', title: 'Oil change: due soon'},
  ]);
});

test('check 04: marking an overdue plan done returns it to OK and adds to the history', async ({
  phone,
  rider,
}) => {
  const {bikeId} = await putBikeWithPlans(rider);
  await rider.putRecord('hourReadings', buildReading(bikeId, {hours: 16.2}));
  await phone.signIn(rider);
  await openBike(phone);
  await expect(getCard(phone, 'plan-card')).toContainText('Overdue');
  await phone.pressButton('Mark done: Oil change');
  await expect(phone.getField('Hours')).toHaveValue('16.2');
  await phone.pressButton('Add part');
  await phone.fillFields({'Part 1': 'Engine oil', 'Qty of part 1': '2', Cost: '572,69'});
  await phone.pressButton('Save service');

  await expect(getCard(phone, 'plan-card')).toContainText(/OK.*15\.0 h left/);
  await phone.openTab('History');
  await expect(getCard(phone, 'service-card')).toContainText(
    /16\.2 h€572\.69Oil change2 × Engine oil/,
  );
});

test('a notification for a passed date opens the plan and stays in the inbox', async ({
  phone,
  rider,
}) => {
  const {planIds} = await putBikeWithPlans(rider, {
    plans: [{task: 'Brake fluid', intervalDays: 30}],
  });
  await phone.signIn(rider);
  await phone.advanceClock(18 * MS_PER_DAY);
  await expect(phone.getButton('Reminders, 1')).toBeVisible();
  await phone.evaluate(
    ({simulator}, planId) => simulator.notifications.pressNotification(planId),
    planIds[0],
  );
  await expect(phone.getText('Why it matters')).toBeVisible();
  await phone.pressButton('Back');
  await phone.pressButton('Reminders');
  await expect(phone.getText('Brake fluid: due soon')).toBeVisible();
});

test('deleting the latest service makes the plan count from the one before', async ({
  phone,
  rider,
}) => {
  const {bikeId, planIds} = await putBikeWithPlans(rider);
  await rider.putRecord(
    'serviceRecords',
    buildService(bikeId, {planIds, hours: 10, date: '2026-02-01'}),
  );
  await rider.putRecord(
    'serviceRecords',
    buildService(bikeId, {planIds, hours: 25, date: '2026-04-01'}),
  );
  await rider.putRecord('hourReadings', buildReading(bikeId, {hours: 26}));
  await phone.signIn(rider);
  await openBike(phone);
  await phone.openTab('History');
  await getCard(phone, 'service-card').first().click();
  await phone.pressButton('Delete service');
  await phone.pressDialogButton('Delete');
  await expect(getCard(phone, 'bike-overview')).toContainText('Oil change1.0 h over');
});

test('the jobs for a longer ride open one service entry', async ({phone, rider}) => {
  await putBikeWithPlans(rider, {
    plans: [{}, {task: 'Air filter', intervalHours: 3}, {task: 'Chain', intervalHours: 4}],
  });
  await phone.signIn(rider);
  await phone.getText('1 job due within 3 h').click();
  await phone.pressButton('More hours');
  await phone.pressButton('Mark 2 jobs done on KTM 300 EXC');
  await expect(phone.getField('Jobs done').getByRole('checkbox', {checked: true})).toHaveText([
    'Air filter',
    'Chain',
  ]);
});

test('typing in the history search narrows the list', async ({phone, rider}) => {
  const {bikeId} = await putBikeWithPlans(rider);
  await rider.putRecord('serviceRecords', buildService(bikeId, {notes: 'Seal was weeping'}));
  await rider.putRecord('serviceRecords', buildService(bikeId, {notes: 'Seat cover'}));
  await phone.signIn(rider);
  await openBike(phone);
  await phone.openTab('History');
  await phone.getField('Search jobs, parts and notes').pressSequentially('seal');
  await expect(getCard(phone, 'service-card')).toHaveText([/Seal was weeping/]);
});

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({timezoneId});

    test('a service back-dated to 8 March takes that day’s hours and is next due on 7 April', async ({
      phone,
      rider,
    }) => {
      const {bikeId} = await putBikeWithPlans(rider, {
        plans: [{intervalHours: undefined, intervalDays: 30}],
      });
      await rider.putRecord('hourReadings', buildReading(bikeId, readMeterOn('2026-03-01', 25)));
      await rider.putRecord('hourReadings', buildReading(bikeId, {hours: 40}));
      await phone.signIn(rider);
      await openBike(phone);
      await openPlan(phone, 'Oil change');
      await phone.pressButton('Mark done');
      await pickDate(phone, 'Date', '2026-03-08');
      await phone.pressButton('Save service');
      await expect(phone.getText('25.0 h · 8 Mar 2026')).toBeVisible();
      await expect(phone.getText('7 Apr 2026')).toBeVisible();
    });
  });
}

test('a fifth photo added offline fills the service and uploads later', async ({phone, rider}) => {
  const {bikeId} = await putBikeWithPlans(rider);
  const photo = await createPhoto();
  const uploads = await Promise.all(Array.from({length: 4}, () => uploadPhoto(rider, photo)));
  const service = await rider.putRecord(
    'serviceRecords',
    buildService(bikeId, {photoUrls: uploads.map(({data}) => data.url)}),
  );
  await phone.signIn(rider);
  await openBike(phone);
  await phone.openTab('History');
  await expect(getCard(phone, 'service-card').getByAltText('Service photo')).toHaveCount(4);

  await phone.setOnline(false);
  await getCard(phone, 'service-card').click();
  await addPhoto(phone, photo);
  await expect(phone.getText('5 of 5. Remove one to add another.')).toBeVisible();
  await expect(phone.getButton('Add photo')).toHaveCount(0);
  await phone.pressButton('Save service');
  await expect(getCard(phone, 'service-card')).toContainText('Waiting to sync');

  await phone.setOnline(true);
  await phone.syncNow();
  const {photoUrls} = (await rider.http.get(`/service-records/${service.id}`)).data;
  expect((await rider.http.get(photoUrls[4])).status).toBe(200);
});

test('a photo over 10 MB is refused', async ({phone, rider}) => {
  await phone.signIn(rider);
  await phone.pressButton('Add bike');
  await addPhoto(phone, Buffer.alloc(MAX_PHOTO_BYTES + 1));
  await expect(phone.getText('That photo is over 10 MB. Choose a smaller one.')).toBeVisible();
  await expect(phone.getButton('Remove photo')).toHaveCount(0);
});
