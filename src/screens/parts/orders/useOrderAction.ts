import {useNavigation} from '@react-navigation/native';
import type {Order} from '@roostline/core/orders/order';
import {isAwaitingPayment} from '@roostline/core/orders/orderStatus';
import ExternalLink from 'lucide-react-native/icons/external-link';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import type {ButtonProps} from '../../../components/Button';
import {useAsyncAction} from '../../../components/hooks/useAsyncAction';
import {useDevices} from '../../../device/devices';
import {restoreMissingItems} from '../../../parts/cart';
import {useAppDispatch} from '../../../store/hooks';

/** The rider's next step with `order`, if there is one. */
export function useOrderAction(order: Order | undefined): ButtonProps | undefined {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const {handoffs} = useDevices();
  const {run: openUrl} = useAsyncAction((url: string) => handoffs.openUrl(url));
  if (!order) {
    return undefined;
  }
  const {status, checkoutUrl, trackingUrl} = order;
  if (isAwaitingPayment(order) && checkoutUrl) {
    return {label: 'Pay at the shop', icon: ExternalLink, onPress: () => openUrl(checkoutUrl)};
  }
  if (status === 'shipped' && trackingUrl) {
    return {label: 'Track the parcel', icon: ExternalLink, onPress: () => openUrl(trackingUrl)};
  }
  if (status === 'failed') {
    return {
      label: 'Back to cart',
      icon: ShoppingCart,
      onPress() {
        if (order.partnerOrderId) {
          dispatch(restoreMissingItems(order));
        }
        navigation.navigate('Cart', undefined, {pop: true});
      },
    };
  }
  return undefined;
}
