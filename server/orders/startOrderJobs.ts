import {OPEN_STATUSES} from '@roostline/core/orders/orderStatus';
import {Op} from 'sequelize';
import type {ServerContext} from '../context';
import {advanceOrder} from './advanceOrder';
import {type OrderAttributes, getOrderModel} from './orderStore';

const SWEEP_QUEUE = 'sweep-orders';
const CHECK_QUEUE = 'check-order';
const CHECK_BATCH_SIZE = 20;
const EVERY_MINUTE = '* * * * *';

/** Account deletion removes jobs by `ownerId`. */
type OrderCheck = Pick<OrderAttributes, 'id' | 'ownerId'>;

/** The queue holds at most one waiting job for each order. */
export async function enqueueOrderChecks(
  {jobs}: ServerContext,
  orders: OrderCheck[],
): Promise<void> {
  if (orders.length > 0) {
    await jobs.insert(
      orders.map(({id, ownerId}) => ({name: CHECK_QUEUE, data: {id, ownerId}, singletonKey: id})),
    );
  }
}

/**
 * The schedule is derived from the orders table, so a lost job only delays a check until the next
 * sweep.
 */
export async function enqueueDueOrders(context: ServerContext): Promise<void> {
  const orders = await getOrderModel(context.database).findAll({
    attributes: ['id', 'ownerId'],
    where: {status: OPEN_STATUSES, nextCheckAt: {[Op.lte]: new Date(context.clock.now())}},
    raw: true,
  });
  await enqueueOrderChecks(context, orders);
}

export async function startOrderJobs(context: ServerContext): Promise<void> {
  const {jobs, logger} = context;
  for (const name of [SWEEP_QUEUE, CHECK_QUEUE]) {
    await jobs.createQueue(name, {name, policy: 'short', retryLimit: 0});
  }
  const logFailure = (error: unknown): void => logger.error({err: error}, 'order job failed');
  await jobs.work<OrderCheck>(CHECK_QUEUE, {batchSize: CHECK_BATCH_SIZE}, checks =>
    Promise.all(checks.map(check => advanceOrder(context, check.data.id).catch(logFailure))),
  );
  await jobs.work(SWEEP_QUEUE, () => enqueueDueOrders(context).catch(logFailure));
  await jobs.schedule(SWEEP_QUEUE, EVERY_MINUTE);
}
