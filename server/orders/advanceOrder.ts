import {MS_PER_MINUTE} from '@roostline/core/calendar/durations';
import type {OrderStatus} from '@roostline/core/orders/order';
import {OPEN_STATUSES, canChangeStatus} from '@roostline/core/orders/orderStatus';
import {Op} from 'sequelize';
import type {ServerContext} from '../context';
import {MAX_PARTNER_TIMEOUT_MS} from './createHttpRetailer';
import {type OrderAttributes, type OrderRow, getOrderModel} from './orderStore';
import {PartnerUnavailableError, type PartnerUpdate, type Retailer} from './retailer';

/** Covers a lookup and a resend, with a margin. */
const LEASE_DURATION_MS = 4 * MAX_PARTNER_TIMEOUT_MS;
/** The partner may still be processing a request that timed out. */
export const RESEND_DELAY_MS = 2 * MS_PER_MINUTE;
/** By then the rider may have bought the parts elsewhere. */
export const RESEND_WINDOW_MS = 60 * MS_PER_MINUTE;
const MAX_CHECK_INTERVAL_MS = 6 * 60 * MS_PER_MINUTE;

/** Returns undefined if the order is final, or if another request or job holds its lease. */
async function acquireLease(
  {database, clock}: ServerContext,
  id: string,
): Promise<OrderRow | undefined> {
  const nowMs = clock.now();
  const [, [order]] = await getOrderModel(database).update(
    {leasedUntil: new Date(nowMs + LEASE_DURATION_MS)},
    {
      where: {
        id,
        status: OPEN_STATUSES,
        [Op.or]: [{leasedUntil: null}, {leasedUntil: {[Op.lt]: new Date(nowMs)}}],
      },
      returning: true,
    },
  );
  return order;
}

function getStatusChanges(
  order: OrderAttributes,
  status: OrderStatus,
  nowMs: number,
): Partial<OrderAttributes> {
  if (!canChangeStatus(order.status, status)) {
    return {};
  }
  return {status, history: [...order.history, {status, at: new Date(nowMs).toISOString()}]};
}

/** The interval is a tenth of the order's age, from a minute to six hours. */
function getNextCheckTime(order: OrderAttributes, nowMs: number): Date {
  const intervalMs = Math.max((nowMs - order.createdAt.getTime()) / 10, MS_PER_MINUTE);
  return new Date(nowMs + Math.min(intervalMs, MAX_CHECK_INTERVAL_MS));
}

async function sendOrder(
  retailer: Retailer,
  order: OrderRow,
  nowMs: number,
): Promise<PartnerUpdate> {
  // Stored first, so that after a crash the order is looked up before it is sent again.
  await order.update({...getStatusChanges(order, 'submitted', nowMs), sentAt: new Date(nowMs)});
  return retailer.placeOrder(order);
}

/** An order is sent a second time only after the partner has stated that it does not have it. */
async function fetchPartnerUpdate(
  retailer: Retailer,
  order: OrderRow,
  nowMs: number,
): Promise<PartnerUpdate | undefined> {
  const isExpired = nowMs - order.createdAt.getTime() > RESEND_WINDOW_MS;
  if (order.sentAt) {
    const update = await retailer.findOrder(order.id);
    if (update || order.partnerOrderId || nowMs - order.sentAt.getTime() < RESEND_DELAY_MS) {
      return update;
    }
  }
  if (isExpired) {
    return {status: 'failed', failureReason: `The order did not reach ${order.partnerName}.`};
  }
  return sendOrder(retailer, order, nowMs);
}

/**
 * Hands the order to the partner, or stores its current status there. Safe to call concurrently
 * from any instance.
 */
export async function advanceOrder(context: ServerContext, orderId: string): Promise<void> {
  const {database, retailer, clock, logger} = context;
  const order = retailer && (await acquireLease(context, orderId));
  if (!retailer || !order) {
    return;
  }
  const update = await fetchPartnerUpdate(retailer, order, clock.now()).catch((error: unknown) => {
    if (!(error instanceof PartnerUnavailableError)) {
      throw error;
    }
    logger.warn({orderId, code: error.code}, 'partner call failed');
    return undefined;
  });
  const nowMs = clock.now();
  const {status = order.status, ...partnerFields} = update ?? {};
  await getOrderModel(database).update(
    {
      ...partnerFields,
      ...getStatusChanges(order, status, nowMs),
      checkedAt: new Date(nowMs),
      nextCheckAt: getNextCheckTime(order, nowMs),
      leasedUntil: null,
    },
    // The write is dropped if the lease has expired and another instance has taken over.
    {where: {id: orderId, leasedUntil: order.leasedUntil}},
  );
}
