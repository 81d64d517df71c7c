import {useNavigation} from '@react-navigation/native';
import {getQuantity} from '@roostline/core/orders/cartItems';
import type {OrderItem} from '@roostline/core/orders/order';
import {useAccount} from '../../../account/useAccount';
import {showToast} from '../../../components/feedback/toast';
import {addToCart, getCartId} from '../../../parts/cart';
import {selectRecord} from '../../../store/records/selectors';

export function useAddToCart(): (item: OrderItem, currency: string) => void {
  const navigation = useNavigation();
  const {store, devices, user} = useAccount();
  return (item, currency) => {
    const action = {label: 'View cart', onPress: () => navigation.navigate('Cart')};
    if (store.dispatch(addToCart(item, currency))) {
      devices.alerts.playHaptic();
      const cart = selectRecord(store.getState(), 'carts', getCartId(user.id));
      // The total quantity reveals an accidental second tap.
      showToast(`In your cart: ${getQuantity(cart?.items ?? [], item.sku)} × ${item.name}`, {
        action,
      });
    } else {
      showToast('The cart cannot hold any more of that.', {tone: 'warning', action});
    }
  };
}
