import {controlRetailer} from '../../dev/retailer/controlRetailer';
import {REFUSAL_REASON} from '../../dev/retailer/retailerStandIn';
import {advanceOrder} from '../../server/orders/advanceOrder';
import {expect, test} from '../support/browserTest';
import {buildReading} from '../support/builders';
import {buildPlan} from '../support/garageRecords';
import {getCard, openBike, openPlan} from '../support/garageScreens';
import {buildOrderRequest} from '../support/partsFixtures';
import {
  addFirstResult,
  openCheckout,
  prepareShop,
  pressMatchingButton,
} from '../support/partsSteps';
import {tapTwice} from '../support/tapTwice';

test.beforeEach(async ({phone, stack, rider}) => {
  const bike = await prepareShop(stack, rider);
  await rider.putRecord('servicePlans', buildPlan(bike.id, {task: 'Fork service'}));
  await rider.putRecord('hourReadings', buildReading(bike.id, {hours: 16}));
  await phone.signIn(rider);
});

async function checkOutGearOil(phone) {
  await phone.openTab('Parts');
  await addFirstResult(phone, 'gear oil');
  await openCheckout(phone);
  await expect(phone.getText('Fulfilled by Sample Moto Supply')).toBeVisible();
}

test('check 11: a rejected order shows Failed with the reason, and the cart remains', async ({
  phone,
  stack,
}) => {
  await controlRetailer(stack, 'refuse');
  await checkOutGearOil(phone);
  await phone.pressButton('Place order');
  await expect(getCard(phone, 'order-status')).toContainText(`Failed${REFUSAL_REASON}`);

  await phone.pressButton('Back to cart');
  await expect(getCard(phone, 'cart-item')).toContainText('Lubrix Gear oil');
  await expect(phone.getButton('Checkout')).toBeEnabled();
});

test('a double tap places one order and empties the cart', async ({phone, rider}) => {
  await checkOutGearOil(phone);
  await phone.getButton('Place order').dblclick();
  await expect(phone.getText('Order placed')).toBeVisible();
  expect((await rider.http.get('/orders')).data.items).toHaveLength(1);
  await phone.pressButton('Back');
  await expect(phone.getText('Your cart is empty')).toBeVisible();
});

test('a country typed by name reaches the order as its code', async ({phone, rider}) => {
  await checkOutGearOil(phone);
  await phone.pressButton('Change address');
  await phone.getField('Country').fill('usa');
  await phone.pressButton('Use this address');
  await expect(phone.getText(/United States/)).toBeVisible();
  await phone.pressButton('Place order');
  await expect(phone.getText('Order placed')).toBeVisible();
  expect((await rider.http.get('/orders')).data.items).toMatchObject([{shipTo: {country: 'US'}}]);
});

test('a double tap on the address form places no order', async ({phone, page, rider}) => {
  await checkOutGearOil(phone);
  await phone.pressButton('Change address');
  await tapTwice(page, phone.getButton('Use this address'), phone.getButton('Place order'));
  await phone.pressButton('Change address');
  expect((await rider.http.get('/orders')).data.items).toEqual([]);
});

test('paying on the partner’s page confirms the order', async ({phone, context}) => {
  await checkOutGearOil(phone);
  await phone.pressButton('Place order');
  await phone.pressButton('Pay at the shop');
  const [{detail: checkoutUrl}] = await phone.listActions();
  const partnerPage = await context.newPage();
  await partnerPage.goto(checkoutUrl);
  await partnerPage.getByRole('button', {name: 'Pay now'}).click();
  await expect(phone.getText('Sample Moto Supply is packing your parts.')).toBeVisible();
});

test('the cart total follows the quantities', async ({phone}) => {
  await phone.openTab('Parts');
  await addFirstResult(phone, 'gear oil');
  await phone.pressButton('View cart');
  await pressMatchingButton(phone, /^One more/);
  await expect(phone.getField('2 items €31.00')).toBeVisible();
});

test('offline, parts need a connection and checkout is disabled', async ({phone}) => {
  await phone.openTab('Parts');
  await addFirstResult(phone, 'gear oil');
  await phone.setOnline(false);
  await expect(phone.getText('Parts need a connection')).toBeVisible();
  await phone.pressButton('Cart, 1');
  await expect(phone.getButton('Checkout')).toBeDisabled();
});

test('a due plan links to its parts for that bike', async ({phone}) => {
  await openBike(phone);
  await openPlan(phone, 'Fork service');
  await phone.pressButton('Find parts');
  await expect(getCard(phone, 'part')).toHaveText([/Fork seal kit.*Fits/, /Fork oil.*Universal/]);
});

test('a delivered part can be picked in a Service entry', async ({phone, stack, rider}) => {
  const [part] = (await rider.http.get('/parts?q=fork oil')).data.items;
  const {data: order} = await rider.http.post('/orders', buildOrderRequest(part.sku));
  await controlRetailer(stack, 'deliver', order.id);
  await advanceOrder(stack.context, order.id);

  await openBike(phone);
  await pressMatchingButton(phone, /^Mark done/);
  await phone.pressButton('From my orders');
  await phone.pressDialogButton('1 × Lubrix Fork oil 5W, 1 L');
  await expect(phone.getField('Part 1')).toHaveValue('Lubrix Fork oil 5W, 1 L');
});
