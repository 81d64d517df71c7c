import {type OrderRequest, orderPageSchema} from '@roostline/core/api/orders';
import {type Order, orderSchema} from '@roostline/core/orders/order';
import {isAwaitingPartner, isOrderUnsuccessful} from '@roostline/core/orders/orderStatus';
import {v4 as createUuid} from 'uuid';
import {z} from 'zod';
import type {AccountContext} from '../account/accountContext';
import {orderSettled, orderStarted} from '../store/slices/partsSlice';
import {removeOrderedItems} from './cart';
import {downloadAllPages} from './downloadAllPages';
import {type ResourceCache, startResourceCache} from './startResourceCache';

/** The rider's orders, newest first. */
export interface OrderService extends Omit<ResourceCache<Order[]>, 'setValue'> {
  /** Sends the order now or rejects; it is never queued. A retry cannot place a second order. */
  placeOrder(request: Omit<OrderRequest, 'id'>): Promise<Order>;
}

export function startOrderService(account: AccountContext): OrderService {
  const {api, store} = account;
  const cache = startResourceCache(account, {
    fileName: 'orders.json',
    schema: z.array(orderSchema),
    downloadValue: (_cachedOrders, signal) =>
      downloadAllPages(api, {path: '/orders', schema: orderPageSchema, signal}),
  });

  /** Empties the cart of the pending order's items once the partner has accepted it. */
  function settlePendingOrder(): void {
    const {pendingOrderId} = store.getState().parts;
    const order = cache.value.getSnapshot()?.find(({id}) => id === pendingOrderId);
    if (order && !isAwaitingPartner(order)) {
      if (!isOrderUnsuccessful(order)) {
        store.dispatch(removeOrderedItems(order.items));
      }
      store.dispatch(orderSettled());
    }
  }
  const unsubscribe = cache.value.subscribe(settlePendingOrder);

  return {
    value: cache.value,
    refresh: cache.refresh,
    async placeOrder({items, shipTo}) {
      const id = store.getState().parts.pendingOrderId ?? createUuid();
      store.dispatch(orderStarted(id));
      // The id must survive a kill that happens while the request is in flight.
      await account.flushStore();
      const order = await api.sendRequest({
        method: 'POST',
        path: '/orders',
        body: {id, items: items.map(({sku, qty}) => ({sku, qty})), shipTo},
        schema: orderSchema,
      });
      const otherOrders = cache.value.getSnapshot()?.filter(other => other.id !== id) ?? [];
      cache.setValue([order, ...otherOrders]);
      return order;
    },
    stop(options) {
      unsubscribe();
      return cache.stop(options);
    },
  };
}
