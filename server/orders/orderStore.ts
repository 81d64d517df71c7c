import type {Page} from '@roostline/core/api/page';
import {calculateTotal} from '@roostline/core/orders/cartItems';
import type {Order} from '@roostline/core/orders/order';
import {DataTypes, type FindOptions, type Model, type ModelStatic, Op} from 'sequelize';
import type {Database} from '../database/openDatabase';
import {createPage} from '../http/createPage';

export interface OrderAttributes extends Pick<
  Order,
  'id' | 'items' | 'currency' | 'status' | 'history' | 'shipTo' | 'partnerName'
> {
  ownerId: string;
  partnerOrderId?: string | null;
  failureReason?: string | null;
  checkoutUrl?: string | null;
  trackingNumber?: string | null;
  trackingUrl?: string | null;
  createdAt: Date;
  /** The start of the latest attempt to place the order. */
  sentAt?: Date | null;
  checkedAt: Date;
  nextCheckAt: Date;
  /** Until then, one server instance has the sole right to call the partner about this order. */
  leasedUntil?: Date | null;
}

export type OrderRow = Model<OrderAttributes> & OrderAttributes;

const NEWEST_FIRST: FindOptions['order'] = [
  ['createdAt', 'DESC'],
  ['id', 'DESC'],
];

export function getOrderModel({sequelize}: Database): ModelStatic<OrderRow> {
  if (sequelize.isDefined('order')) {
    return sequelize.model('order') as ModelStatic<OrderRow>;
  }
  return sequelize.define<OrderRow>('order', {
    id: {type: DataTypes.UUID, primaryKey: true},
    ownerId: DataTypes.UUID,
    items: DataTypes.JSONB,
    currency: DataTypes.TEXT,
    status: DataTypes.TEXT,
    history: DataTypes.JSONB,
    shipTo: DataTypes.JSONB,
    partnerName: DataTypes.TEXT,
    partnerOrderId: DataTypes.TEXT,
    failureReason: DataTypes.TEXT,
    checkoutUrl: DataTypes.TEXT,
    trackingNumber: DataTypes.TEXT,
    trackingUrl: DataTypes.TEXT,
    createdAt: DataTypes.DATE,
    sentAt: DataTypes.DATE,
    checkedAt: DataTypes.DATE,
    nextCheckAt: DataTypes.DATE,
    leasedUntil: DataTypes.DATE,
  });
}

export function toOrder(row: OrderAttributes): Order {
  return {
    id: row.id,
    userId: row.ownerId,
    items: row.items,
    currency: row.currency,
    total: calculateTotal(row.items, row.currency),
    status: row.status,
    history: row.history,
    shipTo: row.shipTo,
    partnerName: row.partnerName,
    partnerOrderId: row.partnerOrderId ?? undefined,
    failureReason: row.failureReason ?? undefined,
    checkoutUrl: row.checkoutUrl ?? undefined,
    trackingNumber: row.trackingNumber ?? undefined,
    trackingUrl: row.trackingUrl ?? undefined,
    createdAt: row.createdAt.toISOString(),
  };
}

export function findOwnOrder(
  database: Database,
  ownerId: string,
  id: string,
): Promise<OrderAttributes | null> {
  return getOrderModel(database).findOne({where: {id, ownerId}, raw: true});
}

/** Returns the rider's orders that are older than the order `after`, newest first. */
export async function findOrderPage(
  database: Database,
  ownerId: string,
  limit: number,
  after?: OrderAttributes,
): Promise<Page<OrderAttributes>> {
  const isOlder = after && {
    [Op.or]: [
      {createdAt: {[Op.lt]: after.createdAt}},
      {createdAt: after.createdAt, id: {[Op.lt]: after.id}},
    ],
  };
  const rows = await getOrderModel(database).findAll({
    where: {ownerId, ...isOlder},
    order: NEWEST_FIRST,
    limit: limit + 1,
    raw: true,
  });
  return createPage(rows, limit, row => row.id);
}

export async function listAllOrders(database: Database, ownerId: string): Promise<Order[]> {
  const rows = await getOrderModel(database).findAll({where: {ownerId}, order: NEWEST_FIRST});
  return rows.map(toOrder);
}
