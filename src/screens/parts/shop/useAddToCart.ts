import {useNavigation} from '@react-navigation/native';
import type {CartItem} from '@roostline/core/records/parts';
import {showToast} from '../../../components/feedback/toast';
import {useDevices} from '../../../device/devices';
import {addToCart} from '../../../parts/cart';
import {useAppDispatch} from '../../../store/hooks';

export function useAddToCart(): (item: Required<CartItem>, currency: string) => void {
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
