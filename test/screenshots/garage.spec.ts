import {seedGarage} from '../../dev/seed/seedGarage';
import {expect, test} from '../support/browserTest';
import {captureScreen} from '../support/captureScreen';
import {putBikeWithPlans} from '../support/garageRecords';
import {
  addPhoto,
  drawPhoto,
  fillBikeForm,
  getCard,
  openBike,
  openPlan,
  submitReading,
} from '../support/garageScreens';

test('new garage', async ({phone, page, rider}) => {
  await phone.signIn(rider);
  await captureScreen(page, 'garage-empty');
  await phone.pressButton('Reminders');
  await captureScreen(page, 'reminders-empty');
  await phone.pressButton('Back');
  await phone.pressButton('Add a bike');
  await phone.pressButton('Save bike');
  await captureScreen(page, 'bike-form-errors');
  await fillBikeForm(phone);
  await phone.getButton('Add photo').scrollIntoViewIfNeeded();
  await captureScreen(page, 'bike-form');
  await phone.pressButton('Edit Oil change');
  await captureScreen(page, 'bike-form-suggestion');
});

test('bike with long names, offline', async ({phone, page, rider}) => {
  const bike = {
    make: 'Husqvarna',
    model: 'FE 350 Heritage Rockstar Edition',
    nickname: 'The one that runs when it feels like it',
    startingHours: 1234.5,
  };
  const {bikeId} = await putBikeWithPlans(rider, {bike, plans: []});
  await putBikeWithPlans(rider, {bike: {archivedAt: new Date().toISOString()}});
  await phone.signIn(rider);
  await phone.setOnline(false);
  await openBike(phone, 'Husqvarna');
  await captureScreen(page, 'bike-no-plans');
  await phone.pressButton('Suggestions');
  await captureScreen(page, 'suggested-plans');
  await phone.pressButton('Add 10 plans');
  await phone.openTab('History');
  await captureScreen(page, 'bike-no-services');
  await phone.pressButton('Edit bike');
  await addPhoto(phone, await drawPhoto());
  await expect(phone.getButton('Remove photo')).toBeVisible();
  await phone.pressButton('Save bike');
  await captureScreen(page, 'garage-offline');
  await openBike(phone, 'Husqvarna');
  await rider.http.delete(`/bikes/${bikeId}`);
  await phone.setOnline(true);
  await expect(phone.getText('This bike was deleted')).toBeVisible();
  await captureScreen(page, 'bike-deleted');
});

test('plan errors, dialogs and an archived bike', async ({phone, page, rider}) => {
  await putBikeWithPlans(rider);
  await phone.signIn(rider);
  await phone.getText('Before your next ride').click();
  await captureScreen(page, 'next-ride-ready');
  await phone.pressButton('Back');
  await openBike(phone);
  await phone.pressButton('Add plan');
  await phone.getField('Last done at (optional)').fill('40');
  await phone.pressButton('Save plan');
  await captureScreen(page, 'plan-form-errors');
  await phone.pressButton('Back');
  await captureScreen(page, 'discard-changes');
  await phone.pressDialogButton('Discard');
  await phone.getText(/^Read /).click();
  await captureScreen(page, 'hour-log-empty');
  await phone.pressButton('Edit starting hours');
  await phone.pressButton('Delete bike');
  await captureScreen(page, 'bike-delete');
  await phone.pressDialogButton('Cancel');
  await page.getByRole('switch', {name: 'Archive this bike'}).click();
  await phone.pressButton('Save bike');
  await phone.getText('KTM 300 EXC').click();
  await captureScreen(page, 'bike-archived');
});

test.describe('demo garage', () => {
  test.beforeEach(async ({phone, rider, stack}) => {
    await seedGarage(stack, rider);
    await phone.signIn(rider);
  });

  test('maintenance', async ({phone, page}) => {
    await captureScreen(page, 'garage');
    await phone.getText('Before your next ride').click();
    await captureScreen(page, 'next-ride');
    await phone.pressButton('Back');
    await openBike(phone);
    await captureScreen(page, 'bike-detail');
    await openPlan(phone, 'Fork service');
    await captureScreen(page, 'plan-detail');
    await phone.pressButton('Edit plan');
    await captureScreen(page, 'plan-form');
  });

  test('hours', async ({phone, page}) => {
    await openBike(phone);
    await phone.pressButton('Log hours');
    await phone.pressButton('+2 h');
    await phone.pressButton('+0.5 h');
    await captureScreen(page, 'log-hours');
    await phone.getField('Meter reading').fill('68.4');
    await phone.pressButton('Save reading');
    await captureScreen(page, 'log-hours-error');
    await phone.pressButton('Correct meter');
    await page.getByRole('radio', {name: 'The earlier reading was wrong'}).click();
    await captureScreen(page, 'correct-meter');
    await phone.pressButton('Back');
    await phone.pressDialogButton('Discard');
    await phone.getText('Read 2 days ago').click();
    await captureScreen(page, 'hour-log');
  });

  test('history', async ({phone, page}) => {
    await openBike(phone);
    await phone.openTab('History');
    await captureScreen(page, 'history');
    await phone.getField('Search jobs, parts and notes').fill('sidecar');
    await captureScreen(page, 'history-no-match');
    await phone.pressButton('Clear search');
    await phone.getText('All years').click();
    await getCard(phone, 'service-card').nth(1).scrollIntoViewIfNeeded();
    await captureScreen(page, 'history-years');
    await phone.pressButton('Share service book');
    await captureScreen(page, 'service-book-share');
    await phone.getText('Printable document').click();
    await expect.poll(phone.listActions).toHaveLength(1);
    const html = await phone.evaluate(({session}) => {
      const {devices, directory} = session.state.getSnapshot().account;
      return devices.files.readText(`${directory}/shared/latest.html`);
    });
    const documentPage = await page.context().newPage();
    await documentPage.setContent(html);
    await captureScreen(documentPage, 'service-book');
  });

  test('service entry', async ({phone, page}) => {
    await openBike(phone);
    await phone.pressButton('Mark done: Gear oil');
    await phone.getField('Hours').fill('87');
    await captureScreen(page, 'service-entry');
    await phone.pressButton('Add part');
    await phone.fillFields({'Part 1': 'Gear oil', Cost: '16,90'});
    await addPhoto(phone, await drawPhoto());
    await captureScreen(page, 'service-entry-parts');
    await phone.pressButton('View photo 1');
    await captureScreen(page, 'photo-viewer');
    await phone.pressButton('Close');
    await phone.pressButton('Add photo');
    await captureScreen(page, 'photo-sheet');
  });

  test('reminders', async ({phone, page}) => {
    await openBike(phone, 'Yamaha');
    await submitReading(phone, '48.2');
    await phone.pressButton('Dismiss reminder');
    await phone.pressButton('Back');
    await openBike(phone);
    await submitReading(phone, '89.5');
    await captureScreen(page, 'reminder-banner');
    await phone.pressButton('Back');
    await phone.pressButton('Reminders, 2');
    await captureScreen(page, 'reminders');
    await phone.getText('Fork service: overdue').click();
    await phone.pressButton('Mark done');
    await phone.pressButton('Save service');
    await expect(phone.getText('Service saved')).toBeVisible();
    await expect(phone.getText('Service saved')).toHaveCount(0);
    await phone.pressButton('Back');
    await captureScreen(page, 'reminders-resolved');
  });
});
