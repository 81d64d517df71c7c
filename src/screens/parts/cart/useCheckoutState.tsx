import {useNavigation} from '@react-navigation/native';
import {isAwaitingPartner} from '@roostline/core/orders/orderStatus';
import type {PricedCart} from '@roostline/core/orders/priceCart';
import type {ReactElement} from 'react';
import {Notice} from '../../../components/feedback/Notice';
import {useOrders, usePartnerName} from '../../../parts/hooks';
import {useOrderPolling} from '../../../parts/useOrderPolling';
import {usePricedCart} from '../../../parts/usePricedCart';
import {ConnectionNotice} from '../shop/ConnectionProblem';

export interface CheckoutState {
  cart: PricedCart | undefined;
  /** Says why the cart cannot be ordered. */
  notice: ReactElement | undefined;
  canOrder: boolean;
}

export function useCheckoutState(): CheckoutState {
  const navigation = useNavigation();
  const {cart, lookup} = usePricedCart();
  const partnerName = usePartnerName();
  const unansweredOrder = useOrders()?.find(isAwaitingPartner);
  useOrderPolling(unansweredOrder !== undefined);

  function renderNotice(): ReactElement | undefined {
    if (lookup.status === 'failed') {
      return <ConnectionNotice error={lookup.error} onRetry={lookup.reload} />;
    }
    if (partnerName === undefined) {
      return <Notice message="No partner shop is set up, so parts cannot be ordered." />;
    }
    if (unansweredOrder) {
      const orderId = unansweredOrder.id;
      return (
        <Notice
          message={`Your last order is waiting for an answer from ${partnerName}.`}
          action={{label: 'View', onPress: () => navigation.navigate('OrderDetail', {orderId})}}
        />
      );
    }
    if (cart?.hasUnavailableItem) {
      return (
        <Notice tone="warning" message="Remove what is not available from the cart to go on." />
      );
    }
    return undefined;
  }

  const notice = renderNotice();
  return {cart, notice, canOrder: !notice && lookup.status === 'loaded'};
}
