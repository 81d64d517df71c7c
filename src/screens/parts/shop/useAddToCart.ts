import {useNavigation} from '@react-navigation/native';
import {getQuantity} from '@roostline/core/orders/cartItems';
import type {OrderItem} from '@roostline/core/orders/order';
import {useRef} from 'react';
import {useAccount} from '../../../account/useAccount';
import {DOUBLE_TAP_TIMEOUT_MS} from '../../../components/DoubleTapGuard';
import {showToast} from '../../../components/feedback/toast';
import {addToCart, getCartId} from '../../../parts/cart';
import {selectRecord} from '../../../store/records/selectors';

/** A double tap adds once. */
export function useAddToCart(): (item: OrderItem, currency: string) => void {
  const navigation = useNavigation();
  const {store, devices, user} = useAccount();
  const lastAddedAt = useRef(-Infinity);
  return (item, currency) => {
    const now = devices.clock.now();
    if (Math.abs(now - lastAddedAt.current) < DOUBLE_TAP_TIMEOUT_MS) {
      return;
    }
    lastAddedAt.current = now;
    const action = {label: 'View cart', onPress: () => navigation.navigate('Cart')};
    if (store.dispatch(addToCart(item, currency))) {
      devices.alerts.playHaptic();
      const cart = selectRecord(store.getState(), 'carts', getCartId(user.id));
      showToast(`In your cart: ${getQuantity(cart?.items ?? [], item.sku)} × ${item.name}`, {
        action,
      });
    } else {
      showToast('The cart cannot hold any more of that.', {tone: 'warning', action});
    }
  };
}
