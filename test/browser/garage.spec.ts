import {expect, test} from '../support/browserTest';
import {buildReading} from '../support/builders';
import {buildService, putBikeWithPlans} from '../support/garageRecords';
import {fillBikeForm, getCard, openBike, openPlan} from '../support/garageScreens';
import {tapTwice} from '../support/tapTwice';

test('check 01: a first bike at 12.0 h shows one card with status OK', async ({phone, rider}) => {
  await phone.signIn(rider);
  await expect(phone.getText('Add your first bike')).toBeVisible();
  await phone.pressButton('Add a bike');
  await fillBikeForm(phone, {'Starting hours': '12.0'});
  await phone.getButton('Save bike').dblclick();
  await phone.openTab('Garage');

  await expect(getCard(phone, 'bike-card')).toHaveCount(1);
  await expect(getCard(phone, 'bike-card')).toContainText(/Yamaha YZ250F.*2023.*12\.0hOK/);
  await phone.syncNow();
  expect((await rider.http.get('/bikes')).data.items).toMatchObject([
    {currentHours: 12, rearTireSize: '110/90-19'},
  ]);
});

test('suggestions follow the use, the ticks and a typed last-done', async ({
  phone,
  page,
  rider,
}) => {
  await phone.signIn(rider);
  await phone.pressButton('Add bike');
  await fillBikeForm(phone, {'Starting hours': '60'});
  await page.getByRole('radio', {name: 'Race'}).click();
  await page.getByRole('checkbox', {name: 'Oil filter'}).click();
  await phone.pressButton('Edit Oil change');
  await phone.getField('Last done at (optional)').fill('52,5');
  await phone.pressButton('Use this plan');
  await phone.pressButton('Save bike');

  await openBike(phone, 'Yamaha');
  await expect(getCard(phone, 'plan-card').first()).toContainText(
    /Oil change.*Every 5 h · last at 52\.5 h.*2\.5 h over/,
  );
  await expect(getCard(phone, 'plan-card', 'Oil filter')).toHaveCount(0);
});

test('a plan can be edited and then deleted', async ({phone, rider}) => {
  await putBikeWithPlans(rider);
  await phone.signIn(rider);
  await openBike(phone);
  await openPlan(phone, 'Oil change');
  await phone.pressButton('Edit plan');
  await phone.getField('Every (hours)').fill('10');
  await phone.pressButton('Save plan');
  await expect(phone.getText('Every 10 h')).toBeVisible();

  await phone.pressButton('Edit plan');
  await phone.pressButton('Delete plan');
  await phone.pressDialogButton('Delete');
  await expect(phone.getText('No service plans yet')).toBeVisible();
});

test('an error clears once another field resolves it', async ({phone, rider}) => {
  await putBikeWithPlans(rider, {plans: []});
  await phone.signIn(rider);
  await openBike(phone);
  await phone.pressButton('Add plan');
  await phone.pressButton('Save plan');
  await expect(phone.getText('Enter hours, days or both')).toBeVisible();
  await phone.getField('Every (days)').fill('30');
  await expect(phone.getText('Enter hours, days or both')).toHaveCount(0);
});

test('a double tap on "Delete bike" does not confirm it', async ({phone, page, rider}) => {
  await putBikeWithPlans(rider);
  await phone.signIn(rider);
  await openBike(phone);
  await phone.pressButton('Edit bike');
  await tapTwice(page, phone.getButton('Delete bike'), phone.getButton('Delete'));
  await phone.pressDialogButton('Cancel');
  await expect(phone.getButton('Save bike')).toBeVisible();
});

test('an archived bike keeps its history and can return', async ({phone, page, rider}) => {
  const {bikeId, planIds} = await putBikeWithPlans(rider);
  await rider.putRecord('serviceRecords', buildService(bikeId, {planIds}));
  await phone.signIn(rider);
  await openBike(phone);
  await phone.pressButton('Edit bike');
  await page.getByRole('switch', {name: 'Archive this bike'}).click();
  await phone.pressButton('Save bike');
  await expect(phone.getText('Add your next bike')).toBeVisible();

  await phone.getText('KTM 300 EXC').click();
  await expect(getCard(phone, 'service-card', 'Oil change')).toBeVisible();
  await phone.pressButton('Return to garage');
  await phone.pressButton('Back');
  await expect(getCard(phone, 'bike-card')).toHaveCount(1);
});

test('deleting a bike removes its services, readings and plans', async ({phone, rider}) => {
  const {bikeId} = await putBikeWithPlans(rider);
  await rider.putRecord('serviceRecords', buildService(bikeId));
  await rider.putRecord('hourReadings', buildReading(bikeId));
  await phone.signIn(rider);
  await openBike(phone);
  await phone.pressButton('Edit bike');
  await phone.getField('Model').fill('An unsaved change');
  await phone.pressButton('Delete bike');
  await phone.pressDialogButton('Delete');

  await expect(phone.getText('Add your first bike')).toBeVisible();
  await phone.syncNow();
  for (const path of ['/bikes', '/service-records', '/hour-readings', '/service-plans']) {
    expect((await rider.http.get(path)).data.items).toEqual([]);
  }
});
