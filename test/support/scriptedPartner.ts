import express from 'express';
import {listenOnLoopback} from '../../dev/server/listenOnLoopback';

/**
 * A partner on loopback that ignores idempotency keys, so `orders` shows every duplicate.
 * Set `beforeStoring` or `afterStoring` to a function of the response to replace the normal reply.
 */
export async function startScriptedPartner() {
  const partner = {
    reset() {
      Object.assign(partner, {orders: [], beforeStoring: undefined, afterStoring: undefined});
    },
  };
  partner.reset();

  const app = express()
    .use(express.json())
    .use((request, response, next) => {
      partner.lastRequest = request;
      return partner.beforeStoring ? partner.beforeStoring(response) : next();
    })
    .post('/orders', (request, response) => {
      const orderId = `P${partner.orders.length + 1}`;
      const order = {orderId, reference: request.body.reference, status: 'submitted'};
      partner.orders.push(order);
      return partner.afterStoring ? partner.afterStoring(response, order) : response.json(order);
    })
    .get('/orders/:reference', (request, response) => {
      const order = partner.orders.find(({reference}) => reference === request.params.reference);
      response.status(order ? 200 : 404).json(order ?? {error: 'order_not_found'});
    });
  const {url, stop} = await listenOnLoopback(app);
  const settings = {PARTNER_NAME: 'Moto Depot', PARTNER_URL: url, PARTNER_API_KEY: 'test-key'};
  return Object.assign(partner, {settings, stop});
}
