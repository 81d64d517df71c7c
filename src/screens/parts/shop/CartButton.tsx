import {useNavigation} from '@react-navigation/native';
import {countUnits} from '@roostline/core/orders/cartItems';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import type {ReactElement} from 'react';
import {hideToast} from '../../../components/feedback/toast';
import {IconButton} from '../../../components/IconButton';
import {useCart} from '../../../parts/hooks';

export function CartButton(): ReactElement {
  const navigation = useNavigation();
  const cart = useCart();

  function openCart(): void {
    // The "View cart" toast would cover the top of the cart.
    hideToast();
    navigation.navigate('Cart');
  }

  return (
    <IconButton
      icon={ShoppingCart}
      label="Cart"
      badgeCount={countUnits(cart?.items ?? [])}
      onPress={openCart}
    />
  );
}
