import {partPageSchema} from '@roostline/core/api/catalogue';
import {type PricedCart, priceCart} from '@roostline/core/orders/priceCart';
import {useCallback} from 'react';
import {useAccount} from '../account/useAccount';
import {createUnreachableError} from '../api/ApiError';
import {type AsyncResult, useAsyncValue} from '../components/hooks/useAsyncValue';
import {useIsOnline} from '../components/hooks/useIsOnline';
import {useCart} from './hooks';

export interface CartPricing {
  /** Undefined if the cart is empty. It has its stored prices until `lookup` has loaded. */
  cart: PricedCart | undefined;
  lookup: AsyncResult<unknown> & {reload: () => void};
}

/** The cart with the catalogue's current prices and stock. */
export function usePricedCart(): CartPricing {
  const {api} = useAccount();
  const cart = useCart();
  const isOnline = useIsOnline();
  const skus = cart?.items.map(item => item.sku).join(',');
  const lookup = useAsyncValue(
    useCallback(
      async signal => {
        if (!isOnline) {
          throw createUnreachableError();
        }
        if (!skus) {
          return undefined;
        }
        const request = {path: '/parts', query: {skus}, schema: partPageSchema, signal};
        return (await api.sendRequest({method: 'GET', ...request})).items;
      },
      [api, skus, isOnline],
    ),
  );
  const parts = lookup.status === 'loaded' ? lookup.value : undefined;
  return {cart: cart && skus ? priceCart(cart, parts) : undefined, lookup};
}
