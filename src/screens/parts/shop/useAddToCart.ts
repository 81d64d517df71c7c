import {useNavigation} from '@react-navigation/native';
import type {OrderItem} from '@roostline/core/orders/order';
import {showToast} from '../../../components/feedback/toast';
import {useDevices} from '../../../device/devices';
import {addToCart} from '../../../parts/cart';
import {useAppDispatch} from '../../../store/hooks';

export function useAddToCart(): (item: OrderItem, currency: string) => void {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const {alerts} = useDevices();
  return (item, currency) => {
    const action = {label: 'View cart', onPress: () => navigation.navigate('Cart')};
    if (dispatch(addToCart(item, currency))) {
      alerts.playHaptic();
      showToast(`Added ${item.name}`, {action});
    } else {
      showToast('The cart cannot hold any more of that.', {tone: 'warning', action});
    }
  };
}
