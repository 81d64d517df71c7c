import {useFocusEffect} from '@react-navigation/native';
import type {Address, Order} from '@roostline/core/orders/order';
import type {Cart} from '@roostline/core/records/parts';
import {useCallback, useState} from 'react';
import {useAccount} from '../account/useAccount';
import {useDevices} from '../device/devices';
import {useAppSelector, useRecord} from '../store/hooks';
import {useObservable} from '../store/useObservable';
import {getCartId} from './cart';
import type {TireCatalogue} from './startCatalogueCache';

export function usePartnerName(): string | undefined {
  return useAppSelector(state => state.serverConfig.partnerName);
}

export function useTireCatalogue(): TireCatalogue | undefined {
  return useObservable(useAccount().catalogue.value);
}

export function useCart(): Cart | undefined {
  return useRecord('carts', getCartId(useAccount().user.id));
}

/** Newest first. Undefined until they have been loaded once. */
export function useOrders(): Order[] | undefined {
  return useObservable(useAccount().orders.value);
}

export function useOrder(orderId: string | undefined): Order | undefined {
  return useOrders()?.find(order => order.id === orderId);
}

/** The address last typed on this phone, else that of the latest order. */
export function useDeliveryAddress(): Address | undefined {
  const latestOrder = useOrders()?.[0];
  return useAppSelector(state => state.parts.address) ?? latestOrder?.shipTo;
}

export interface Refresh {
  /** Undefined unless the latest refresh failed. */
  error: unknown;
  refresh: () => void;
}

/**
 * Refreshes `cache` when the screen gains focus, on reconnecting, and every `intervalMs` if given.
 */
export function useRefresh(cache: {refresh(): Promise<void>}, intervalMs?: number): Refresh {
  const {isOnline} = useDevices();
  const [error, setError] = useState<unknown>();
  const refresh = useCallback(() => {
    cache.refresh().then(() => setError(undefined), setError);
  }, [cache]);

  useFocusEffect(
    useCallback(() => {
      refresh();
      const interval = intervalMs === undefined ? undefined : setInterval(refresh, intervalMs);
      const unsubscribe = isOnline.subscribe(refresh);
      return () => {
        clearInterval(interval);
        unsubscribe();
      };
    }, [refresh, intervalMs, isOnline]),
  );
  return {error, refresh};
}
