import {useNavigation} from '@react-navigation/native';
import {countUnits} from '@roostline/core/orders/cartItems';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import type {ReactElement} from 'react';
import {IconButton} from '../../../components/IconButton';
import {useCart} from '../../../parts/hooks';

export function CartButton(): ReactElement {
  const navigation = useNavigation();
  const cart = useCart();
  return (
    <IconButton
      icon={ShoppingCart}
      label="Cart"
      badgeCount={countUnits(cart?.items ?? [])}
      onPress={() => navigation.navigate('Cart')}
    />
  );
}
