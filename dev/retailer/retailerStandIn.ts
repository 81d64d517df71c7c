import {addressSchema} from '@roostline/core/orders/order';
import {currencyField, idField} from '@roostline/core/records/fields';
import {cartItemSchema} from '@roostline/core/records/parts';
import {type Request, type Response, Router, json, urlencoded} from 'express';
import {z} from 'zod';
import type {ServerContext} from '../../server/context';
import type {Environment} from '../../server/settings';
import {RETAILER_NAME, renderOrderPage} from './renderOrderPage';
import {type RetailerOrders, type RetailerStatus, createRetailerOrders} from './retailerOrders';

const API_KEY = 'a-key-for-the-stand-in-retailer-only';
export const REFUSAL_REASON = 'An item sold out at the warehouse before it could be reserved.';

const MODE_MESSAGES = {
  accept: 'New orders are accepted.',
  refuse: 'New orders are refused.',
  hang: 'New orders are stored, but no request is answered.',
};
const STATUS_ACTIONS = {
  ship: {from: ['submitted', 'confirmed'], to: 'shipped'},
  deliver: {from: ['submitted', 'confirmed', 'shipped'], to: 'delivered'},
  cancel: {from: ['submitted', 'confirmed'], to: 'cancelled'},
} satisfies Record<string, {from: RetailerStatus[]; to: RetailerStatus}>;

type Mode = keyof typeof MODE_MESSAGES;
export type RetailerAction = Mode | keyof typeof STATUS_ACTIONS;

interface RetailerState {
  mode: Mode;
  orders: RetailerOrders;
}

const controlSchema = z.object({
  action: z.enum(['accept', 'refuse', 'hang', 'ship', 'deliver', 'cancel']),
  /** Limits a status action to one order. */
  reference: z.string().optional(),
});
const orderRequestSchema = z.object({
  reference: idField,
  items: z.array(cartItemSchema.required({name: true})).min(1),
  currency: currencyField,
  shipTo: addressSchema,
});

export function getPartnerSettings(retailerUrl: string): Environment {
  return {PARTNER_NAME: RETAILER_NAME, PARTNER_URL: `${retailerUrl}/api`, PARTNER_API_KEY: API_KEY};
}

function isMode(action: RetailerAction): action is Mode {
  return action in MODE_MESSAGES;
}

/** The partner's side of docs/partner.md. */
function createApiRouter(state: RetailerState): Router {
  async function sendOrder(request: Request, response: Response, reference: string): Promise<void> {
    if (state.mode === 'hang') {
      return;
    }
    const order = await state.orders.findOrder(reference);
    if (!order) {
      response.status(404).json({error: 'order_not_found'});
      return;
    }
    const apiUrl = `http://${request.get('Host')}${request.baseUrl}`;
    const pageUrl = new URL(`checkout/${reference}`, apiUrl).href;
    const hasShipped = order.status === 'shipped' || order.status === 'delivered';
    response.json({
      orderId: String(order.number),
      reference,
      status: order.status,
      checkoutUrl: pageUrl,
      ...(hasShipped && {trackingNumber: `SAMPLE00${order.number}`, trackingUrl: pageUrl}),
      ...(order.status === 'cancelled' && {reason: 'Cancelled before it left the warehouse.'}),
    });
  }

  return Router()
    .use((request, response, next) => {
      if (request.get('Authorization') === `Bearer ${API_KEY}`) {
        next();
      } else {
        response.sendStatus(401);
      }
    })
    .post('/orders', async (request, response) => {
      const order = orderRequestSchema.safeParse(request.body).data;
      if (!order) {
        response.sendStatus(400);
      } else if (state.mode === 'refuse' && !(await state.orders.findOrder(order.reference))) {
        response.status(422).json({reason: REFUSAL_REASON});
      } else {
        await state.orders.addOrder(order);
        await sendOrder(request, response, order.reference);
      }
    })
    .get('/orders/:reference', (request, response) =>
      sendOrder(request, response, request.params.reference),
    );
}

function createCheckoutRouter({orders}: RetailerState): Router {
  return Router()
    .get('/:reference', async (request, response) => {
      const order = await orders.findOrder(request.params.reference);
      response.status(order ? 200 : 404).send(order ? renderOrderPage(order) : 'No such order.');
    })
    .post('/:reference', urlencoded(), async (request, response) => {
      const status = request.body?.choice === 'cancel' ? 'cancelled' : 'confirmed';
      await orders.changeStatus(['submitted'], status, request.params.reference);
      response.redirect(303, request.originalUrl);
    });
}

/** For the preview's panel and the tests. */
function createControlRouter(state: RetailerState): Router {
  async function applyAction(action: RetailerAction, reference?: string): Promise<string> {
    if (isMode(action)) {
      state.mode = action;
      return MODE_MESSAGES[action];
    }
    const {from, to} = STATUS_ACTIONS[action];
    return `Orders ${to}: ${await state.orders.changeStatus(from, to, reference)}.`;
  }

  return Router()
    .get('/', (_request, response) => {
      response.json({mode: state.mode});
    })
    .post('/', async (request, response) => {
      const control = controlSchema.safeParse(request.body).data;
      const message = control
        ? await applyAction(control.action, control.reference)
        : 'Unknown action.';
      response.status(control ? 200 : 400).json({mode: state.mode, message});
    });
}

export function createRetailerRouter({database}: ServerContext): Router {
  const state: RetailerState = {mode: 'accept', orders: createRetailerOrders(database)};
  return Router()
    .use(json())
    .use('/api', createApiRouter(state))
    .use('/checkout', createCheckoutRouter(state))
    .use('/control', createControlRouter(state));
}
