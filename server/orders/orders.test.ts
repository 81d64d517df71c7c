import {signInRider} from '../../dev/server/signInRider';
import {
  buildOrderRequest,
  buildPartRow,
  buildUniversalRow,
  importRows,
} from '../../test/support/partsFixtures';
import {startScriptedPartner} from '../../test/support/scriptedPartner';
import {setUpStack} from '../../test/support/setUpStack';
import {waitUntil} from '../../test/support/waitUntil';
import {erasePendingAccounts} from '../account/deleteAccount';
import {RESEND_DELAY_MS, RESEND_WINDOW_MS, advanceOrder} from './advanceOrder';
import {createDraftOrder} from './createDraftOrder';
import {listAllOrders} from './orderStore';
import {enqueueDueOrders} from './startOrderJobs';

const environment = {};
let partner;
let rider;

beforeAll(async () => {
  partner = await startScriptedPartner();
  Object.assign(environment, partner.settings, {PARTNER_TIMEOUT_MS: '2000'});
});
const stack = setUpStack({environment, hasTwoInstances: true});
afterAll(() => partner.stop());

beforeEach(async () => {
  await stack.context.database.sequelize.query('DELETE FROM orders');
  partner.reset();
  rider = await signInRider(stack);
  await importRows(stack, [buildUniversalRow(), buildPartRow({in_stock: 'no'})]);
});

async function postOrder(request = buildOrderRequest('OIL')) {
  return (await rider.http.post('/orders', request)).data;
}

function listOrders() {
  return listAllOrders(stack.context.database, rider.id);
}

/** Checks the rider's order with the partner after `delayMs`, and returns it. */
async function checkOrderAfter(delayMs) {
  stack.clock.advanceBy(delayMs);
  await advanceOrder(stack.context, (await listOrders())[0].id);
  return (await listOrders())[0];
}

async function postUndeliveredOrder() {
  partner.beforeStoring = response => response.sendStatus(503);
  await postOrder();
  partner.reset();
}

describe('placing an order', () => {
  test('takes prices from the catalogue and ignores the request’s', async () => {
    const items = [{sku: 'OIL', qty: 3, price: 0.01}];
    expect(await postOrder(buildOrderRequest('OIL', {items, currency: 'JPY'}))).toMatchObject({
      items: [{sku: 'OIL', qty: 3, price: 14.1}],
      currency: 'EUR',
      total: 42.3,
      status: 'submitted',
      partnerOrderId: 'P1',
    });
  });

  test('a refusal is failed, with the reason', async () => {
    partner.beforeStoring = response => response.status(422).json({reason: 'No stock'});
    expect(await postOrder()).toMatchObject({status: 'failed', failureReason: 'No stock'});
  });

  test.each([
    ['FILTER', 'Airwell Oil filter is out of stock'],
    ['UNKNOWN', 'UNKNOWN is no longer sold'],
  ])('the unavailable item %s is refused before the partner is called', async (sku, message) => {
    expect((await postOrder(buildOrderRequest(sku))).error.message).toContain(message);
    expect(partner.orders).toEqual([]);
  });

  test.each([0, -1, 1.5, 100])('a quantity of %d is refused', async qty => {
    const reply = await postOrder(buildOrderRequest('OIL', {items: [{sku: 'OIL', qty}]}));
    expect(reply.error.code).toBe('invalid_input');
  });

  test('a server with no partner refuses', async () => {
    const context = {...stack.context, retailer: undefined};
    const creation = createDraftOrder(context, rider.id, buildOrderRequest('OIL'));
    await expect(creation).rejects.toMatchObject({code: 'no_partner'});
  });
});

describe('exactly one order reaches the partner', () => {
  test('after concurrent requests to two instances', async () => {
    const request = buildOrderRequest('OIL');
    const replies = await Promise.all(Array.from({length: 8}, () => postOrder(request)));
    expect(replies.map(reply => reply.id)).toEqual(Array(8).fill(request.id));
    expect(partner.orders).toHaveLength(1);
  });

  test('after a repeated request whose item has since been retired', async () => {
    const request = buildOrderRequest('OIL');
    const order = await postOrder(request);
    await importRows(stack, [buildPartRow()]);
    expect(await postOrder(request)).toEqual(order);
    expect(partner.orders).toHaveLength(1);
  });

  test('after a timeout', async () => {
    partner.afterStoring = () => undefined;
    expect((await postOrder()).status).toBe('submitted');
    expect((await checkOrderAfter(RESEND_DELAY_MS)).partnerOrderId).toBe('P1');
    expect(partner.orders).toHaveLength(1);
  });

  test('after a 503 that stored nothing', async () => {
    await postUndeliveredOrder();
    expect((await checkOrderAfter(RESEND_DELAY_MS)).partnerOrderId).toBe('P1');
    expect(partner.orders).toHaveLength(1);
  });

  test('after a crash between storing the order and sending it', async () => {
    await createDraftOrder(stack.context, rider.id, buildOrderRequest('OIL'));
    await enqueueDueOrders(stack.context);
    await waitUntil(async () => (await listOrders())[0].partnerOrderId === 'P1');
    expect(partner.orders).toHaveLength(1);
  });

  test('after a crash between sending the order and storing the reply', async () => {
    const request = buildOrderRequest('OIL');
    async function placeOrder(order) {
      await stack.context.retailer.placeOrder(order);
      throw new Error('crashed');
    }
    await createDraftOrder(stack.context, rider.id, request);
    const crashingContext = {...stack.context, retailer: {placeOrder}};
    await expect(advanceOrder(crashingContext, request.id)).rejects.toThrow('crashed');
    expect((await checkOrderAfter(RESEND_DELAY_MS)).partnerOrderId).toBe('P1');
    expect(partner.orders).toHaveLength(1);
  });

  test('after a second phone orders the same cart while the first order is unanswered', async () => {
    partner.afterStoring = response => response.destroy();
    await postOrder();
    expect((await postOrder()).error.code).toBe('order_pending');
    expect(partner.orders).toHaveLength(1);
  });
});

describe('following an order', () => {
  test('does not resend while the partner may still be processing the first request', async () => {
    await postUndeliveredOrder();
    await checkOrderAfter(RESEND_DELAY_MS / 2);
    expect(partner.orders).toEqual([]);
  });

  test('fails an order that never reached the partner, instead of placing it late', async () => {
    await postUndeliveredOrder();
    expect(await checkOrderAfter(RESEND_WINDOW_MS + 1)).toMatchObject({
      status: 'failed',
      failureReason: 'The order did not reach Moto Depot.',
    });
  });

  test('keeps an order submitted for as long as the partner cannot be asked', async () => {
    partner.beforeStoring = response => response.sendStatus(500);
    await postOrder();
    expect((await checkOrderAfter(2 * RESEND_WINDOW_MS)).status).toBe('submitted');
  });

  test('records each status once, and ignores a step backward', async () => {
    await postOrder();
    for (const status of ['confirmed', 'confirmed', 'shipped', 'confirmed', 'delivered']) {
      partner.orders[0].status = status;
      await checkOrderAfter(0);
    }
    const statuses = (await listOrders())[0].history.map(entry => entry.status);
    expect(statuses).toEqual(['draft', 'submitted', 'confirmed', 'shipped', 'delivered']);
  });

  test('a background job stores a cancellation', async () => {
    await postOrder();
    Object.assign(partner.orders[0], {status: 'cancelled', reason: 'Not paid'});
    stack.clock.advanceBy(RESEND_DELAY_MS);
    await enqueueDueOrders(stack.context);
    await waitUntil(async () => (await listOrders())[0].status === 'cancelled');
    expect((await listOrders())[0].failureReason).toBe('Not paid');
  });
});

describe('reading orders', () => {
  test('pages from the newest', async () => {
    const [first, second] = [await postOrder(), await postOrder()];
    const firstPage = (await rider.http.get('/orders?limit=1')).data;
    const secondPage = (await rider.http.get(`/orders?after=${firstPage.next}`)).data;
    expect([firstPage.items, secondPage]).toEqual([[second], {items: [first], next: null}]);
  });

  test('another rider cannot list, read or repeat an order', async () => {
    const request = buildOrderRequest('OIL');
    await postOrder(request);
    const {http} = await signInRider(stack);
    expect((await http.get('/orders')).data.items).toEqual([]);
    expect((await http.get(`/orders/${request.id}`)).status).toBe(404);
    expect((await http.post('/orders', request)).status).toBe(404);
  });

  test('deleting the account deletes its orders', async () => {
    await postOrder();
    await rider.http.delete('/me');
    await erasePendingAccounts(stack.context);
    expect(await listOrders()).toEqual([]);
  });
});
