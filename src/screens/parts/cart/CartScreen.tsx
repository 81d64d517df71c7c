import type {ReactElement} from 'react';
import {useAccount} from '../../../account/useAccount';
import {SyncMarker} from '../../../components/feedback/SyncMarker';
import {CardGrid} from '../../../components/layout/CardGrid';
import {Screen} from '../../../components/layout/Screen';
import {ScreenHeader} from '../../../components/layout/ScreenHeader';
import type {ScreenProps} from '../../../navigation/params';
import {getCartId} from '../../../parts/cart';
import {useDeliveryAddress} from '../../../parts/hooks';
import {CartItemCard} from './CartItemCard';
import {EmptyCart} from './EmptyCart';
import {TotalBar} from './TotalBar';
import {useCheckoutState} from './useCheckoutState';

export function CartScreen({navigation}: ScreenProps<'Cart'>): ReactElement {
  const {user} = useAccount();
  const {cart, notice, canOrder} = useCheckoutState();
  const address = useDeliveryAddress();
  if (!cart) {
    return <EmptyCart />;
  }

  function startCheckout(): void {
    if (address) {
      navigation.navigate('Checkout');
    } else {
      navigation.navigate('DeliveryAddress', {continuesToCheckout: true});
    }
  }

  return (
    <Screen
      header={<ScreenHeader title="Cart" />}
      footer={
        <TotalBar cart={cart} label="Checkout" isDisabled={!canOrder} onPress={startCheckout} />
      }
      isScrollable={false}>
      <CardGrid
        data={cart.items}
        keyExtractor={item => item.sku}
        renderCard={item => <CartItemCard item={item} currency={cart.currency} />}
        ListHeaderComponent={notice}
        ListFooterComponent={<SyncMarker recordId={getCartId(user.id)} />}
      />
    </Screen>
  );
}
