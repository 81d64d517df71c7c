import {expect, test} from '../support/browserTest';
import {getCard, openBike, pickDate, submitReading} from '../support/garageScreens';
import {prepareShop, pressMatchingButton} from '../support/partsSteps';

test.beforeEach(async ({phone, stack, rider}) => {
  await prepareShop(stack, rider, {startingHours: 12});
  await phone.signIn(rider);
});

async function openRearMatcher(phone) {
  await openBike(phone);
  await phone.openTab('Tires');
  await phone.pressButton('Find a tire, rear');
}

test('check 05: the matcher lists only that size and terrain, and a fitting updates the Tires tab', async ({
  phone,
}) => {
  await openRearMatcher(phone);
  await expect(phone.getField('Size')).toHaveValue('140/80-18');
  await phone.getField('Size').fill('110/100-18');
  await phone.chooseOption('Soft');
  await phone.chooseOption('Any');
  // The sample feed also has this size for hard terrain and sand, and soft tires in other sizes.
  await expect(getCard(phone, 'tire-match')).toHaveText(
    ['Loam 2', 'Holeshot S', 'Allround MX', 'Crossline XC', 'Bog Claw'].map(
      name => new RegExp(`${name}110/100-18.*€.*for soft terrain`),
    ),
  );

  await phone.pressButton('Set as fitted: Ridgeback Loam 2 110/100-18');
  await phone.getField('Pressure').fill('0,85');
  await phone.pressButton('Set as fitted');
  await expect(getCard(phone, 'rear-tire')).toContainText('Rear · 110/100-18Ridgeback Loam 2');
  await expect(phone.getField('Pressure 0.85 bar')).toBeVisible();
});

test('Bike detail and the Pit card show the same fitted tire', async ({phone}) => {
  await openRearMatcher(phone);
  await pressMatchingButton(phone, /^Set as fitted/);
  await phone.chooseOption('Mousse');
  await phone.pressButton('Set as fitted');
  await expect(phone.getText('R 140/80-18 · mousse')).toBeVisible();
  await phone.pressButton('Back');
  await phone.pressButton('Pit card');
  await expect(phone.getText(/mousse/i)).toBeVisible();
});

test('a tire that is not in the catalogue counts its hours', async ({phone}) => {
  await openBike(phone);
  await phone.openTab('Tires');
  await phone.pressButton('Add rear tire');
  await phone.getField('Brand and model').fill('Club special');
  await phone.pressButton('Set as fitted');
  await submitReading(phone, '15.5');
  await expect(getCard(phone, 'rear-tire')).toContainText(/Club special.*3\.5hOn this tire/);
});

test('a back-dated fitting takes that day’s hours', async ({phone}) => {
  await openBike(phone);
  await submitReading(phone, '20');
  await phone.openTab('Tires');
  await phone.pressButton('Add rear tire');
  await expect(phone.getField('Bike hours')).toHaveValue('20.0');
  await pickDate(phone, 'Fitted on', '2026-03-08');
  await expect(phone.getField('Bike hours')).toHaveValue('12.0');
});

test('a double tap on "Order" adds one tire', async ({phone}) => {
  await openRearMatcher(phone);
  await phone
    .getButton(/^Order /)
    .first()
    .evaluate(button => {
      button.click();
      button.click();
    });
  await expect(phone.getButton(/^Cart, /)).toHaveAccessibleName('Cart, 1');
});

test('an unreadable size gets an example', async ({phone}) => {
  await openRearMatcher(phone);
  await phone.getField('Size').fill('18 inch');
  await expect(phone.getText('Enter a size such as 110/100-18 or 4.00-18')).toBeVisible();
  await expect(getCard(phone, 'tire-match')).toHaveCount(0);
});

test('"Order" puts the tire in the cart in the typed size', async ({phone}) => {
  await openRearMatcher(phone);
  await phone.getField('Size').fill('4,5 x 18');
  await pressMatchingButton(phone, /^Order Tarn/);
  await phone.pressButton('Cart, 1');
  await expect(getCard(phone, 'cart-item')).toContainText('Tarn Classic Trail 4.50-18');
});

test('offline, the matcher uses the last catalogue and shows its date', async ({phone}) => {
  await phone.evaluate(({session}) => session.state.getSnapshot().account.catalogue.refresh());
  await phone.setOnline(false);
  await openRearMatcher(phone);
  await expect(phone.getText(/^Offline\. Catalogue of \d+ \w+ \d{4}\.$/)).toBeVisible();
  await expect(getCard(phone, 'tire-match')).toHaveCount(2);
});
