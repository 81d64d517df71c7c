import type {OrderItem} from '@roostline/core/orders/order';
import type {Database} from '../../server/database/openDatabase';
import type {PartnerUpdate} from '../../server/orders/retailer';

export type RetailerStatus = PartnerUpdate['status'];

export interface RetailerOrder {
  reference: string;
  number: number;
  status: RetailerStatus;
  items: Omit<OrderItem, 'category'>[];
  currency: string;
}

/**
 * The stand-in's order book. It has its own schema in the dev database, so it survives a restart.
 */
export interface RetailerOrders {
  findOrder(reference: string): Promise<RetailerOrder | undefined>;
  /** Does nothing for a known reference. */
  addOrder(order: Pick<RetailerOrder, 'reference' | 'items' | 'currency'>): Promise<void>;
  /**
   * Changes every order in one of `fromStatuses`, or only `reference`. Returns how many changed.
   */
  changeStatus(
    fromStatuses: RetailerStatus[],
    status: RetailerStatus,
    reference?: string,
  ): Promise<number>;
}

const CREATE_TABLE = `
  CREATE SCHEMA IF NOT EXISTS retailer_stand_in;
  CREATE TABLE IF NOT EXISTS retailer_stand_in.orders (
    reference text PRIMARY KEY,
    number integer GENERATED ALWAYS AS IDENTITY (START WITH 10041),
    status text NOT NULL DEFAULT 'submitted',
    items jsonb NOT NULL,
    currency text NOT NULL
  )`;

export function createRetailerOrders(database: Database): RetailerOrders {
  let tableCreation: Promise<unknown> | undefined;

  async function runQuery(sql: string, bind: Record<string, unknown>): Promise<RetailerOrder[]> {
    tableCreation ??= database.sequelize.query(CREATE_TABLE);
    await tableCreation;
    return database.runQuery(sql, bind);
  }

  return {
    async findOrder(reference) {
      const [order] = await runQuery(
        'SELECT * FROM retailer_stand_in.orders WHERE reference = $reference',
        {reference},
      );
      return order;
    },
    async addOrder({reference, items, currency}) {
      await runQuery(
        `INSERT INTO retailer_stand_in.orders (reference, items, currency)
         VALUES ($reference, $items, $currency) ON CONFLICT DO NOTHING`,
        {reference, items: JSON.stringify(items), currency},
      );
    },
    async changeStatus(fromStatuses, status, reference) {
      const orders = await runQuery(
        `UPDATE retailer_stand_in.orders SET status = $status
         WHERE status = ANY($fromStatuses) AND reference = coalesce($reference, reference) RETURNING *`,
        {fromStatuses, status, reference: reference ?? null},
      );
      return orders.length;
    },
  };
}
