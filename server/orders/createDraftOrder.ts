import type {OrderRequest} from '@roostline/core/api/orders';
import {type Part, formatPartName} from '@roostline/core/catalogue/part';
import {toCartItem} from '@roostline/core/orders/cartItems';
import type {OrderItem} from '@roostline/core/orders/order';
import {findPartsBySku} from '../catalogue/findParts';
import type {ServerContext} from '../context';
import {HttpError} from '../http/HttpError';
import {getOrderModel} from './orderStore';

function requireAvailablePart(parts: Part[], sku: string): Part {
  const part = parts.find(candidate => candidate.sku === sku);
  if (part?.availability === 'inStock') {
    return part;
  }
  const problem = part?.availability === 'outOfStock' ? 'is out of stock' : 'is no longer sold';
  throw new HttpError(
    409,
    'item_unavailable',
    `${part ? formatPartName(part) : sku} ${problem}. Remove it from the cart.`,
  );
}

/**
 * Stores `request` with the catalogue's prices. Stores nothing if it conflicts with an existing
 * order.
 */
export async function createDraftOrder(
  {database, retailer, clock}: ServerContext,
  ownerId: string,
  request: OrderRequest,
): Promise<void> {
  if (!retailer) {
    throw new HttpError(409, 'no_partner', 'Ordering is not set up on this server.');
  }
  const parts = await findPartsBySku(
    database,
    request.items.map(item => item.sku),
  );
  const items: OrderItem[] = request.items.map(({sku, qty}) =>
    toCartItem(requireAvailablePart(parts, sku), qty),
  );
  const [{currency}] = parts as [Part];
  const now = new Date(clock.now());
  const order = {
    id: request.id,
    ownerId,
    items,
    currency,
    status: 'draft' as const,
    history: [{status: 'draft' as const, at: now.toISOString()}],
    shipTo: request.shipTo,
    partnerName: retailer.name,
    createdAt: now,
    checkedAt: now,
    nextCheckAt: now,
  };
  await getOrderModel(database).bulkCreate([order], {ignoreDuplicates: true});
}
