import {expect, test} from '../support/browserTest';
import {buildRide} from '../support/builders';
import {buildService, putBikeWithPlans} from '../support/garageRecords';
import {getCard, openBike, submitReading} from '../support/garageScreens';
import {openRide} from '../support/rideScreens';

const BIKE_AT_12_HOURS = {bike: {startingHours: 12, createdAt: '2026-01-01T00:00:00Z'}};

async function getServerHours(phone, rider, bikeId) {
  await phone.syncNow();
  return (await rider.http.get(`/bikes/${bikeId}`)).data.currentHours;
}

test.describe('a bike at 12.0 h', () => {
  let bikeId;

  test.beforeEach(async ({phone, rider}) => {
    ({bikeId} = await putBikeWithPlans(rider, BIKE_AT_12_HOURS));
    await phone.signIn(rider);
  });

  test('check 02: logging 11.5 shows an error and the hours stay at 12.0', async ({
    phone,
    rider,
  }) => {
    await submitReading(phone, '11.5');
    await expect(phone.getText('That is below the last reading, 12.0 h')).toBeVisible();
    await phone.pressButton('Close');
    await expect(getCard(phone, 'bike-card')).toContainText('12.0h');
    expect(await getServerHours(phone, rider, bikeId)).toBe(12);
  });

  test('a mistyped 103 is undone from the toast', async ({phone, page}) => {
    await submitReading(phone, '103');
    await expect(getCard(phone, 'bike-card')).toContainText('103.0hOverdue');
    await phone.pressButton('Undo');
    await expect(getCard(phone, 'bike-card')).toContainText('12.0hOK');
    await expect(page.getByTestId('reminder-banner')).toHaveCount(0);
  });

  test('a reading is undone from the hour log', async ({phone}) => {
    await openBike(phone);
    await submitReading(phone, '14');
    await phone.getText('Read today').click();
    await phone.pressButton('Undo 14.0 h');
    await phone.pressDialogButton('Undo reading');
    await expect(phone.getField('On the meter 12.0 h')).toBeVisible();
  });

  test('a reading logged offline survives a restart and then syncs', async ({phone, rider}) => {
    await phone.setOnline(false);
    await submitReading(phone, '12,5');
    await phone.evaluate(({session}) => session.state.getSnapshot().account.flushStore());
    await phone.restart();
    await expect(getCard(phone, 'bike-card')).toContainText(/12\.5h.*Waiting to sync/);
    await phone.setOnline(true);
    expect(await getServerHours(phone, rider, bikeId)).toBe(12.5);
  });

  test('the stepper adds 0.1 on a tap and repeats while held', async ({phone, page}) => {
    const reading = phone.getField('Meter reading');
    await phone.pressButton('Log hours for KTM 300 EXC');
    await phone.pressButton('0.1 hours more');
    await expect(reading).toHaveValue('12.1');
    await page.mouse.down();
    await expect.poll(async () => Number(await reading.inputValue())).toBeGreaterThan(12.4);
    await page.mouse.up();
  });
});

test('a replaced meter keeps the lifetime hours and the hours left', async ({
  phone,
  page,
  rider,
}) => {
  await putBikeWithPlans(rider, {bike: {startingHours: 90}, plans: [{baselineHours: 80}]});
  await phone.signIn(rider);
  await openBike(phone);
  await submitReading(phone, '0');
  await phone.pressButton('Correct meter');
  await page.getByRole('radio', {name: 'The meter was replaced'}).click();
  await phone.pressButton('Confirm correction');
  await expect(getCard(phone, 'bike-overview')).toContainText(
    /^0\.0hLifetime 90\.0 h.*Oil change5\.0 h left/,
  );
});

test('a downward correction lowers a service left above the meter', async ({
  phone,
  page,
  rider,
}) => {
  const {bikeId, planIds} = await putBikeWithPlans(rider, BIKE_AT_12_HOURS);
  await rider.putRecord('serviceRecords', buildService(bikeId, {planIds, hours: 103}));
  await phone.signIn(rider);
  await submitReading(phone, '13');
  await phone.pressButton('Correct meter');
  await page.getByRole('radio', {name: 'The earlier reading was wrong'}).click();
  await expect(page.getByRole('checkbox', {name: 'Lower these to 13.0 h too'})).toBeChecked();
  await phone.pressButton('Confirm correction');
  await expect(getCard(phone, 'bike-card')).toContainText(/13\.0h.*Oil change · 15\.0 h left/);
});

test('check 09: adding the hours of a 1 h ride twice adds 1.0 h once', async ({phone, rider}) => {
  const {bikeId} = await putBikeWithPlans(rider, BIKE_AT_12_HOURS);
  const ride = await rider.putRecord('rides', buildRide({movingSec: 3600}));
  await phone.signIn(rider);
  await openRide(phone, ride.name);
  await phone.getButton('Add 1.0 h to KTM 300 EXC').dblclick();
  await expect(phone.getText('1.0 h added to KTM 300 EXC')).toBeVisible();
  await expect(phone.getButton('Add 1.0 h to KTM 300 EXC')).toHaveCount(0);

  await phone.pressButton('Back');
  await phone.openTab('Garage');
  await expect(getCard(phone, 'bike-card')).toContainText('13.0h');
  expect(await getServerHours(phone, rider, bikeId)).toBe(13);
});

test('a ride from before the last meter reading is added only on confirmation', async ({
  phone,
  rider,
}) => {
  const {bikeId} = await putBikeWithPlans(rider, {bike: {startingHours: 12}});
  const ride = await rider.putRecord('rides', buildRide({bikeId}));
  await phone.signIn(rider);
  await openRide(phone, ride.name);
  await phone.pressButton('Add 1.0 h to KTM 300 EXC');
  expect(await getServerHours(phone, rider, bikeId)).toBe(12);
  await phone.pressDialogButton('Add 1.0 h anyway');
  expect(await getServerHours(phone, rider, bikeId)).toBe(13);
});

test.describe('with slow storage', () => {
  test.beforeEach(async ({phone, rider}) => {
    await putBikeWithPlans(rider, BIKE_AT_12_HOURS);
    await phone.signIn(rider);
    await phone.evaluate(
      ({
        simulator: {
          devices: {storage},
        },
      }) => {
        const {multiSet} = storage;
        storage.multiSet = entries =>
          new Promise(resolve => setTimeout(resolve, 500)).then(() => multiSet(entries));
      },
    );
    await phone.pressButton(/^Log hours/);
    await phone.pressButton('+1 h');
  });

  test('a kill directly after the confirmation loses no reading', async ({phone, page}) => {
    await phone.setOnline(false);
    await phone.pressButton('Save reading');
    await phone.getText('Logged 13.0 h').waitFor();
    await page.reload();
    await expect(getCard(phone, 'bike-card')).toContainText('13.0');
  });

  test('a double tap saves one reading', async ({phone, rider}) => {
    await phone.getButton('Save reading').dblclick();
    await phone.getText('Logged 13.0 h').waitFor();
    await phone.syncNow();
    expect((await rider.http.get('/hour-readings')).data.items).toHaveLength(1);
  });
});
