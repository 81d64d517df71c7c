import {isAwaitingPayment, isOrderUnsuccessful} from '@roostline/core/orders/orderStatus';
import {type ReactElement, useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {useIsLandscape} from '../../../components/hooks/useIsLandscape';
import {Columns} from '../../../components/layout/Columns';
import {Screen} from '../../../components/layout/Screen';
import {ScreenHeader} from '../../../components/layout/ScreenHeader';
import {Text} from '../../../components/Text';
import type {ScreenProps} from '../../../navigation/params';
import {useOrder} from '../../../parts/hooks';
import {useOrderPolling} from '../../../parts/useOrderPolling';
import {spacing} from '../../../theme';
import {ParcelArt} from '../art/ParcelArt';
import {describeOrderStatus, getOrderTitle} from './orderText';
import {ItemSummaryCard} from './summaryCards';
import {useOrderAction} from './useOrderAction';

export function OrderConfirmationScreen({
  route,
  navigation,
}: ScreenProps<'OrderConfirmation'>): ReactElement {
  const {orderId} = route.params;
  const order = useOrder(orderId);
  const action = useOrderAction(order);
  const artSize = useIsLandscape() ? 110 : 150;
  const isUnsuccessful = order !== undefined && isOrderUnsuccessful(order);
  useOrderPolling(order !== undefined && isAwaitingPayment(order));

  // The rider can cancel on the partner's page and come back.
  useEffect(() => {
    if (isUnsuccessful) {
      navigation.replace('OrderDetail', {orderId});
    }
  }, [isUnsuccessful, navigation, orderId]);

  return (
    <Screen
      header={<ScreenHeader title={order ? getOrderTitle(order) : 'Order'} />}
      footer={
        <Columns>
          {action && <Button {...action} />}
          <Button
            variant={action ? 'outline' : 'primary'}
            label="View order"
            onPress={() => navigation.replace('OrderDetail', {orderId})}
          />
        </Columns>
      }>
      {order && (
        <Columns>
          <View style={styles.announcement}>
            <ParcelArt size={artSize} />
            <Text role="heading" aria-level={2} variant="title">
              Order placed
            </Text>
            <Text color="muted" align="center" aria-live="polite">
              {describeOrderStatus(order)}
            </Text>
          </View>
          <ItemSummaryCard {...order} />
        </Columns>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  announcement: {alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.md},
});
