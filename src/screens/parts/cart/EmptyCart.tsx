import {useNavigation} from '@react-navigation/native';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import type {ReactElement} from 'react';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {Screen} from '../../../components/layout/Screen';
import {ScreenHeader} from '../../../components/layout/ScreenHeader';
import {useOrders} from '../../../parts/hooks';
import {BrowsePartsButton} from '../shop/BrowsePartsButton';

export function EmptyCart(): ReactElement {
  const navigation = useNavigation();
  const orders = useOrders() ?? [];
  return (
    <Screen header={<ScreenHeader title="Cart" />}>
      <EmptyState
        icon={ShoppingCart}
        title="Your cart is empty"
        message="Tires and parts that you add wait here until you order.">
        <BrowsePartsButton />
        {orders.length > 0 && (
          <Button
            variant="link"
            label="View orders"
            onPress={() => navigation.navigate('Orders')}
          />
        )}
      </EmptyState>
    </Screen>
  );
}
