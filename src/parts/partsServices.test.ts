import {controlRetailer} from '../../dev/retailer/controlRetailer';
import {signInRider} from '../../dev/server/signInRider';
import {
  SHIP_TO,
  buildTireRow,
  buildUniversalRow,
  importRows,
} from '../../test/support/partsFixtures';
import {setUpStack} from '../../test/support/setUpStack';
import {startTestPhone} from '../../test/support/testPhone';
import {waitUntil} from '../../test/support/waitUntil';
import {advanceOrder} from '../../server/orders/advanceOrder';
import {selectRecords} from '../store/records/selectors';
import {addToCart, restoreMissingItems} from './cart';

const ITEM = {sku: 'OIL', qty: 2, price: 14.1};

const stack = setUpStack({environment: {PARTNER_TIMEOUT_MS: '2000'}});
let rider;
let phone;

beforeEach(async () => {
  await importRows(stack, [buildUniversalRow(), buildTireRow()]);
  await controlRetailer(stack, 'accept');
  rider = await signInRider(stack);
  phone = await startTestPhone(stack, rider.email);
});

describe('the tire catalogue', () => {
  function listTireNames() {
    return phone.account.catalogue.value.getSnapshot()?.tires.map(tire => tire.name);
  }

  function getCachePath() {
    return `${phone.account.directory}/tire-catalogue.json`;
  }

  beforeEach(() => waitUntil(() => phone.devices.files.exists(getCachePath())));

  test('is available after an offline restart, without ever having been opened', async () => {
    await phone.killAndRestart(() => phone.simulator.isOnline.setValue(false));
    await expect(phone.account.catalogue.refresh()).rejects.toMatchObject({kind: 'unreachable'});
    expect(listTireNames()).toEqual(['Loam']);
  });

  test('is not downloaded again while it is unchanged', async () => {
    await phone.killAndRestart();
    await phone.account.catalogue.refresh();
    expect(phone.proxy.requests.filter(request => request.includes('/tires'))).toHaveLength(1);
  });

  test('follows a new import', async () => {
    await importRows(stack, [buildTireRow({name: 'Slate'})]);
    await phone.account.catalogue.refresh();
    expect(listTireNames()).toEqual(['Slate']);
  });

  test('is downloaded again when its file is corrupt', async () => {
    const path = getCachePath();
    await phone.killAndRestart(() => phone.devices.files.writeText(path, '{"info":'));
    await phone.account.catalogue.refresh();
    expect(listTireNames()).toEqual(['Loam']);
  });
});

describe('ordering', () => {
  function getCartItems() {
    return selectRecords(phone.getState(), 'carts')[0].items;
  }

  function placeOrder() {
    return phone.account.orders.placeOrder({items: getCartItems(), shipTo: SHIP_TO});
  }

  async function placeOrderWithFault(fault) {
    phone.proxy.chooseFault = request => (request.url === '/orders' ? fault : undefined);
    await expect(placeOrder()).rejects.toMatchObject({kind: 'unreachable'});
  }

  async function listServerOrders() {
    return (await rider.http.get('/orders')).data.items;
  }

  beforeEach(async () => {
    await phone.account.orders.refresh();
    phone.dispatch(addToCart(ITEM, 'EUR'));
  });

  test('an accepted order empties the cart', async () => {
    await placeOrder();
    expect(getCartItems()).toEqual([]);
  });

  test('restoring an order twice returns its items to the cart once', async () => {
    const order = await placeOrder();
    phone.dispatch(restoreMissingItems(order));
    phone.dispatch(restoreMissingItems(order));
    expect(getCartItems()).toMatchObject([ITEM]);
  });

  test('a refused cart can be ordered again', async () => {
    await controlRetailer(stack, 'refuse');
    await placeOrder();
    await controlRetailer(stack, 'accept');
    await placeOrder();
    expect(await listServerOrders()).toMatchObject([
      {status: 'submitted', items: [ITEM]},
      {status: 'failed', items: [ITEM]},
    ]);
  });

  test('an order that could not be sent is not sent later', async () => {
    await placeOrderWithFault('dropRequest');
    phone.proxy.chooseFault = () => undefined;
    await phone.killAndRestart();
    await phone.syncNow();
    expect(await listServerOrders()).toEqual([]);
  });

  test('a retry after a lost reply and a restart places one order', async () => {
    await placeOrderWithFault('dropResponse');
    phone.proxy.chooseFault = request => (request.method === 'GET' ? 'dropRequest' : undefined);
    await phone.killAndRestart();
    await placeOrder();
    expect(await listServerOrders()).toHaveLength(1);
  });

  test('a refresh after a lost reply empties the cart', async () => {
    await placeOrderWithFault('dropResponse');
    phone.proxy.chooseFault = () => undefined;
    await phone.account.orders.refresh();
    expect(getCartItems()).toEqual([]);
  });

  test('the cart is kept until a partner that timed out has answered', async () => {
    await controlRetailer(stack, 'hang');
    const {id} = await placeOrder();
    expect(getCartItems()).toEqual([ITEM]);
    await controlRetailer(stack, 'accept');
    await advanceOrder(stack.context, id);
    await phone.account.orders.refresh();
    expect(getCartItems()).toEqual([]);
  });
});
