import {SHIP_TO} from '../../test/support/partsFixtures';
import {startScriptedPartner} from '../../test/support/scriptedPartner';
import {createHttpRetailer} from './createHttpRetailer';

const ITEMS = [{sku: 'OIL', name: 'Lubrix Oil', qty: 2, price: 14.1}];
const ORDER = {id: 'order-1', items: ITEMS, currency: 'EUR', shipTo: SHIP_TO};

let partner;
let retailer;

beforeAll(async () => {
  partner = await startScriptedPartner();
  retailer = createHttpRetailer(partner.settings);
});
afterEach(() => partner.reset());
afterAll(() => partner.stop());

describe('settings', () => {
  test('no setting means no partner', () => {
    expect(createHttpRetailer({PARTNER_NAME: ' '})).toBeUndefined();
  });

  test('a partial configuration names what is missing', () => {
    expect(() => createHttpRetailer({PARTNER_NAME: 'Moto Depot'})).toThrow(
      'PARTNER_URL is required; PARTNER_API_KEY is required',
    );
  });

  test('plain HTTP is refused outside loopback', () => {
    const settings = {...partner.settings, PARTNER_URL: 'http://shop.example'};
    expect(() => createHttpRetailer(settings)).toThrow('PARTNER_URL: expected an https:// URL');
  });
});

describe('placeOrder', () => {
  test('sends the documented request', async () => {
    await retailer.placeOrder(ORDER);
    const {headers, body} = partner.lastRequest;
    expect(headers).toMatchObject({authorization: 'Bearer test-key', 'idempotency-key': 'order-1'});
    expect(body).toEqual({reference: 'order-1', items: ITEMS, currency: 'EUR', shipTo: SHIP_TO});
  });

  test('returns the partner’s id and checkout link', async () => {
    const checkoutUrl = 'https://shop.example/pay/1';
    partner.afterStoring = (response, order) => response.status(201).json({...order, checkoutUrl});
    const update = await retailer.placeOrder(ORDER);
    expect(update).toEqual({partnerOrderId: 'P1', status: 'submitted', checkoutUrl});
  });

  test('drops a checkout link that is not HTTPS', async () => {
    partner.afterStoring = (response, order) => response.json({...order, checkoutUrl: 'tel:555'});
    expect(await retailer.placeOrder(ORDER)).toEqual({partnerOrderId: 'P1', status: 'submitted'});
  });

  test('a refusal fails with the partner’s reason', async () => {
    partner.beforeStoring = response => response.status(422).json({reason: 'No stock'});
    expect(await retailer.placeOrder(ORDER)).toEqual({status: 'failed', failureReason: 'No stock'});
  });

  test('a refusal without a reason gets one', async () => {
    partner.beforeStoring = response => response.sendStatus(401);
    const {failureReason} = await retailer.placeOrder(ORDER);
    expect(failureReason).toContain('Moto Depot could not take the order (error 401)');
  });

  test.each([
    ['a 500', response => response.sendStatus(500), 'status_500'],
    ['a 503', response => response.status(503).json({reason: 'Closed'}), 'status_503'],
    ['a 429', response => response.sendStatus(429), 'status_429'],
    ['a redirect', response => response.redirect(307, '/orders'), 'status_307'],
    ['a dropped connection', response => response.destroy(), 'ECONNRESET'],
    ['HTML', response => response.send('<h1>Welcome</h1>'), 'malformed_reply'],
    ['truncated JSON', response => response.type('json').send('{"orderId":'), 'malformed_reply'],
    [
      'an unknown status',
      (response, order) => response.json({...order, status: 'paused'}),
      'malformed_reply',
    ],
    [
      'another order’s reference',
      (response, order) => response.json({...order, reference: 'order-2'}),
      'malformed_reply',
    ],
  ])('%s leaves the outcome unknown', async (_description, sendReply, code) => {
    partner.afterStoring = sendReply;
    await expect(retailer.placeOrder(ORDER)).rejects.toMatchObject({code});
  });

  test.each([
    ['no reply', () => undefined],
    ['an unfinished reply', response => response.write('{')],
  ])('%s times out', async (_description, sendReply) => {
    partner.afterStoring = sendReply;
    const quickRetailer = createHttpRetailer({...partner.settings, PARTNER_TIMEOUT_MS: '150'});
    await expect(quickRetailer.placeOrder(ORDER)).rejects.toMatchObject({code: 'timeout'});
  });
});

describe('findOrder', () => {
  test('returns undefined when the partner states that it has no such order', async () => {
    expect(await retailer.findOrder('order-3')).toBeUndefined();
  });

  test('any other 404 leaves the outcome unknown', async () => {
    partner.beforeStoring = response => response.sendStatus(404);
    await expect(retailer.findOrder('order-3')).rejects.toMatchObject({code: 'status_404'});
  });
});
