import {controlRetailer, payOrder} from '../../dev/retailer/controlRetailer';
import {seedCatalogue} from '../../dev/seed/seedCatalogue';
import {seedGarage} from '../../dev/seed/seedGarage';
import {seedParts} from '../../dev/seed/seedParts';
import {expect, test} from '../support/browserTest';
import {captureScreen} from '../support/captureScreen';
import {openBike} from '../support/garageScreens';
import {
  addFirstResult,
  fillAddress,
  openCheckout,
  prepareShop,
  pressMatchingButton,
} from '../support/partsSteps';

async function waitForToastToClose(page) {
  await expect(page.getByRole('alert')).toHaveCount(0, {timeout: 10_000});
}

test('demo rider', async ({phone, page, stack, rider}) => {
  await seedCatalogue(stack);
  await seedGarage(stack, rider);
  await seedParts(stack, rider);
  await phone.signIn(rider);
  await openBike(phone);
  await pressMatchingButton(phone, /^Mark done/);
  await phone.pressButton('From my orders');
  await captureScreen(page, 'parts-delivered-picker');
  await phone.pressButton('Close');
  await phone.pressButton('Back');
  await phone.openTab('Tires');
  await captureScreen(page, 'tires-tab');
  await phone.pressButton('Back');

  await phone.openTab('Parts');
  await captureScreen(page, 'parts-home');
  await phone.pressButton('Drive');
  await expect(page.getByTestId('part').first()).toBeVisible();
  await captureScreen(page, 'parts-category');
  await phone.getText('Rear sprocket, 50 teeth').click();
  await expect(phone.getButton('Add to cart')).toBeVisible();
  await captureScreen(page, 'parts-detail');
});

test('shop states', async ({phone, page, stack, rider}) => {
  await prepareShop(stack, rider);
  await phone.signIn(rider);
  await phone.openTab('Parts');
  await captureScreen(page, 'parts-categories');
  await phone.getField('Search parts').fill('sidecar');
  await expect(phone.getText('No parts found')).toBeVisible();
  await captureScreen(page, 'parts-no-results');
  await phone.pressButton('Cart');
  await captureScreen(page, 'parts-cart-empty');
  await phone.pressButton('Browse parts');
  await phone.pressButton('Orders');
  await captureScreen(page, 'parts-orders-empty');
  await phone.pressButton('Back');
  await phone.setOnline(false);
  await captureScreen(page, 'parts-offline');
  await phone.pressButton('Orders');
  await captureScreen(page, 'parts-orders-offline');
  await phone.pressButton('Back');
  await page.route('**/api/catalogue', route => route.fulfill({json: {catalogue: null}}));
  await phone.setOnline(true);
  await expect(phone.getText('No catalogue yet')).toBeVisible();
  await captureScreen(page, 'parts-no-catalogue');
  await page.route('**/api/config', route => route.fulfill({json: {mapLayers: []}}));
  await phone.restart();
  await phone.openTab('Parts');
  await expect(phone.getText('No parts shop yet')).toBeVisible();
  await captureScreen(page, 'parts-no-partner');
});

test('matcher', async ({phone, page, stack, rider}) => {
  await prepareShop(stack, rider, {rearTireSize: '110/100-18'});
  await phone.signIn(rider);
  await openBike(phone);
  await phone.openTab('Tires');
  await captureScreen(page, 'tires-tab-empty');
  await phone.pressButton('Find a tire, rear');
  await phone.chooseOption('Soft');
  await captureScreen(page, 'tires-matcher');
  await page.getByRole('switch', {name: /Equivalent sizes/}).click();
  await phone.setOnline(false);
  await page.getByTestId('tire-match').nth(1).scrollIntoViewIfNeeded();
  await captureScreen(page, 'tires-matcher-offline');
  await pressMatchingButton(phone, /^Set as fitted/);
  await captureScreen(page, 'tires-fit');
  await phone.pressButton('Back');
  await phone.getField('Size').fill('2.00-23');
  await phone.getText('No tires match').scrollIntoViewIfNeeded();
  await captureScreen(page, 'tires-matcher-no-match');
  await phone.getField('Size').fill('110/100');
  await captureScreen(page, 'tires-matcher-bad-size');
  await phone.pressButton('My tire is not listed');
  await phone.getField('Pressure').fill('12');
  await phone.pressButton('Set as fitted');
  await captureScreen(page, 'tires-fit-unlisted');
});

test('ordering', async ({phone, page, stack, rider}) => {
  await prepareShop(stack, rider);
  await phone.signIn(rider);
  await phone.openTab('Parts');
  for (const searchText of ['Bog Claw', 'gear oil', 'gear oil', 'fork seal']) {
    await addFirstResult(phone, searchText);
    await phone.pressButton('View cart');
    await phone.pressButton('Back');
  }
  await pressMatchingButton(phone, /^Cart/);
  await captureScreen(page, 'parts-cart');
  await phone.setOnline(false);
  await captureScreen(page, 'parts-cart-offline');
  await phone.setOnline(true);
  await phone.pressButton('Checkout');
  await phone.pressButton('Use this address');
  await captureScreen(page, 'parts-address');
  await fillAddress(phone);
  await captureScreen(page, 'parts-checkout');

  await controlRetailer(stack, 'refuse');
  await phone.pressButton('Place order');
  await expect(phone.getButton('Back to cart')).toBeVisible();
  await captureScreen(page, 'parts-order-failed');
  await controlRetailer(stack, 'accept');
  await phone.pressButton('Back to cart');
  await phone.pressButton('Checkout');
  await phone.pressButton('Place order');
  await expect(phone.getText('Order placed')).toBeVisible();
  await captureScreen(page, 'parts-order-placed');

  const [order] = (await rider.http.get('/orders')).data.items;
  await payOrder(stack, order.id);
  await expect(phone.getText(/is packing your parts/)).toBeVisible();
  await phone.pressButton('View order');
  await controlRetailer(stack, 'ship', order.id);
  await expect(phone.getButton('Track the parcel')).toBeVisible();
  await captureScreen(page, 'parts-order-shipped');
  await phone.pressButton('Back');
  await phone.pressButton('View orders');
  await captureScreen(page, 'parts-orders');
});

test('unanswered order', async ({phone, page, stack, rider}) => {
  await prepareShop(stack, rider);
  await phone.signIn(rider);
  await phone.openTab('Parts');
  await addFirstResult(phone, 'gear oil');
  await waitForToastToClose(page);
  await openCheckout(phone);
  await controlRetailer(stack, 'hang');
  await phone.pressButton('Place order');
  await expect(phone.getText(/has not answered yet/)).toBeVisible();
  await captureScreen(page, 'parts-order-unanswered');
  await controlRetailer(stack, 'accept');
  const [order] = (await rider.http.get('/orders')).data.items;
  await page.goto(`${stack.standInUrl}/retailer/checkout/${order.id}`);
  await captureScreen(page, 'parts-retailer-checkout');
});
