import {useIsFocused} from '@react-navigation/native';
import type {Order} from '@roostline/core/orders/order';
import {isAwaitingPartner, isOrderUnsuccessful} from '@roostline/core/orders/orderStatus';
import Store from 'lucide-react-native/icons/store';
import {type ReactElement, useEffect, useState} from 'react';
import {useAccount} from '../../../account/useAccount';
import {ApiError} from '../../../api/ApiError';
import {Card} from '../../../components/Card';
import {DoubleTapGuard} from '../../../components/DoubleTapGuard';
import {LoadingState} from '../../../components/feedback/LoadingState';
import {Notice} from '../../../components/feedback/Notice';
import {describeError} from '../../../components/feedback/toast';
import {useAsyncAction} from '../../../components/hooks/useAsyncAction';
import {Columns} from '../../../components/layout/Columns';
import {Fill, Row} from '../../../components/layout/Row';
import {Screen} from '../../../components/layout/Screen';
import {ScreenHeader} from '../../../components/layout/ScreenHeader';
import {Text} from '../../../components/Text';
import type {ScreenProps} from '../../../navigation/params';
import {useDeliveryAddress, useOrder, usePartnerName} from '../../../parts/hooks';
import {useAppSelector} from '../../../store/hooks';
import {colors} from '../../../theme';
import {AddressCard, ItemSummaryCard} from '../orders/summaryCards';
import {EmptyCart} from './EmptyCart';
import {TotalBar} from './TotalBar';
import {useCheckoutState} from './useCheckoutState';

/**
 * The order placed from this screen, whether the reply to the request or a later refresh delivered
 * it.
 */
function usePlacedOrder(): Order | undefined {
  const pendingOrderId = useAppSelector(state => state.parts.pendingOrderId);
  const [orderId, setOrderId] = useState(pendingOrderId);
  if (pendingOrderId !== undefined && pendingOrderId !== orderId) {
    setOrderId(pendingOrderId);
  }
  return useOrder(orderId);
}

function describeOrderError(error: unknown): string {
  return error instanceof ApiError && error.isTemporary
    ? `${error.message} Trying again will not order twice.`
    : describeError(error);
}

function PartnerCard({partnerName}: {partnerName: string}): ReactElement {
  return (
    <Card>
      <Row gap="md">
        <Store size={24} color={colors.accent} />
        <Fill>
          <Text variant="bodyStrong">Fulfilled by {partnerName}</Text>
          <Text variant="caption" color="muted">
            They get this order and address. You pay on their page, where shipping is added.
          </Text>
        </Fill>
      </Row>
    </Card>
  );
}

export function CheckoutScreen({navigation}: ScreenProps<'Checkout'>): ReactElement {
  const {orders} = useAccount();
  const {cart, notice, canOrder} = useCheckoutState();
  const shipTo = useDeliveryAddress();
  const partnerName = usePartnerName();
  const placedOrder = usePlacedOrder();
  const isFocused = useIsFocused();
  const [error, setError] = useState<unknown>();
  const submission = useAsyncAction(orders.placeOrder, setError);

  useEffect(() => {
    if (placedOrder) {
      const isAccepted = !isAwaitingPartner(placedOrder) && !isOrderUnsuccessful(placedOrder);
      navigation.replace(isAccepted ? 'OrderConfirmation' : 'OrderDetail', {
        orderId: placedOrder.id,
      });
    }
  }, [navigation, placedOrder]);

  const header = <ScreenHeader title="Checkout" />;
  if (placedOrder) {
    return (
      <Screen header={header}>
        <LoadingState message="Opening your order" />
      </Screen>
    );
  }
  if (!cart || !shipTo) {
    return <EmptyCart />;
  }
  return (
    <Screen
      header={header}
      footer={
        <>
          {error !== undefined && !submission.isRunning && (
            <Notice tone="danger" message={describeOrderError(error)} />
          )}
          {/* The button appears where that of the cart or the address form was. */}
          <DoubleTapGuard actionKey={isFocused ? 'placeOrder' : 'none'}>
            <TotalBar
              cart={cart}
              label="Place order"
              isDisabled={!canOrder}
              isBusy={submission.isRunning}
              onPress={() => submission.run({items: cart.items, shipTo})}
            />
          </DoubleTapGuard>
        </>
      }>
      {notice}
      <Columns>
        <>
          {partnerName && <PartnerCard partnerName={partnerName} />}
          <AddressCard
            address={shipTo}
            onEdit={
              submission.isRunning
                ? undefined
                : () => navigation.navigate('DeliveryAddress', {continuesToCheckout: false})
            }
          />
        </>
        <ItemSummaryCard {...cart} />
      </Columns>
    </Screen>
  );
}
