import {type OrderRequest, orderRequestSchema} from '@roostline/core/api/orders';
import {SEC_PER_HOUR} from '@roostline/core/calendar/durations';
import {isOrderOpen} from '@roostline/core/orders/orderStatus';
import {Router} from 'express';
import type {ServerContext} from '../context';
import {HttpError, createNotFoundError} from '../http/HttpError';
import {parseIdParameter} from '../http/parseIdParameter';
import {parseInput} from '../http/parseInput';
import {type RateLimit, createRateLimiter} from '../http/rateLimits';
import {listQuerySchema} from '../records/recordRouter';
import {advanceOrder} from './advanceOrder';
import {createDraftOrder} from './createDraftOrder';
import {
  type OrderAttributes,
  findOrderPage,
  findOwnOrder,
  getOrderModel,
  toOrder,
} from './orderStore';
import {enqueueOrderChecks} from './startOrderJobs';

const NEW_ORDER_LIMIT: RateLimit = {name: 'order', maxRequests: 60, windowSec: SEC_PER_HOUR};
/** While a rider is viewing an order, the partner is asked about it this often at most. */
const VIEWED_CHECK_INTERVAL_MS = 3000;

export function createOrderRouter(context: ServerContext): Router {
  const {database, clock} = context;
  const countNewOrder = createRateLimiter(context, NEW_ORDER_LIMIT);

  async function requireOwnOrder(ownerId: string, id: string): Promise<OrderAttributes> {
    const order = await findOwnOrder(database, ownerId, id);
    if (!order) {
      throw createNotFoundError('That order');
    }
    return order;
  }

  async function hasOrder(id: string): Promise<boolean> {
    return (await getOrderModel(database).count({where: {id}})) > 0;
  }

  async function storeOrderOnce(ownerId: string, orderRequest: OrderRequest): Promise<void> {
    if (await hasOrder(orderRequest.id)) {
      return;
    }
    await countNewOrder(ownerId);
    await createDraftOrder(context, ownerId, orderRequest);
    if (!(await hasOrder(orderRequest.id))) {
      throw new HttpError(
        409,
        'order_pending',
        'You have already ordered these parts. That order is waiting for an answer.',
      );
    }
  }

  function requestChecks(orders: OrderAttributes[]): Promise<void> {
    const staleBeforeMs = clock.now() - VIEWED_CHECK_INTERVAL_MS;
    return enqueueOrderChecks(
      context,
      orders.filter(order => isOrderOpen(order) && order.checkedAt.getTime() < staleBeforeMs),
    );
  }

  return Router()
    .post('/orders', async (request, response) => {
      const ownerId = response.locals.userId;
      const orderRequest = parseInput(orderRequestSchema, request.body);
      await storeOrderOnce(ownerId, orderRequest);
      const {id} = await requireOwnOrder(ownerId, orderRequest.id);
      await advanceOrder(context, id);
      response.json(toOrder(await requireOwnOrder(ownerId, id)));
    })
    .get('/orders', async (request, response) => {
      const ownerId = response.locals.userId;
      const {after, limit} = parseInput(listQuerySchema, request.query);
      const cursorOrder = after ? await requireOwnOrder(ownerId, after) : undefined;
      const {items, next} = await findOrderPage(database, ownerId, limit, cursorOrder);
      await requestChecks(items);
      response.json({items: items.map(toOrder), next});
    })
    .get('/orders/:id', async (request, response) => {
      const order = await requireOwnOrder(response.locals.userId, parseIdParameter(request));
      await requestChecks([order]);
      response.json(toOrder(order));
    });
}
