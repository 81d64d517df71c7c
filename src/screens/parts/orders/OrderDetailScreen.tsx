import type {Order} from '@roostline/core/orders/order';
import {isOrderOpen} from '@roostline/core/orders/orderStatus';
import type {ReactElement} from 'react';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {DetailRow} from '../../../components/DetailRow';
import {Columns} from '../../../components/layout/Columns';
import {Divider} from '../../../components/layout/Divider';
import {Screen} from '../../../components/layout/Screen';
import {ScreenHeader} from '../../../components/layout/ScreenHeader';
import {Text} from '../../../components/Text';
import type {ScreenProps} from '../../../navigation/params';
import {useOrder} from '../../../parts/hooks';
import {useOrderPolling} from '../../../parts/useOrderPolling';
import {ConnectionNotice} from '../shop/ConnectionProblem';
import {OrderHeading} from './OrderCard';
import {describeOrderStatus} from './orderText';
import {OrderTimeline} from './OrderTimeline';
import {AddressCard, ItemSummaryCard} from './summaryCards';
import {useOrderAction} from './useOrderAction';

function OrderDetails({order}: {order: Order}): ReactElement {
  return (
    <Columns>
      <Card testID="order-status">
        <OrderHeading order={order} />
        <Text color={order.status === 'failed' ? 'danger' : 'text'} aria-live="polite">
          {describeOrderStatus(order)}
        </Text>
        {order.status === 'failed' && <Text color="muted">Nothing was ordered.</Text>}
        <Divider />
        <OrderTimeline order={order} />
      </Card>
      <>
        <ItemSummaryCard {...order} />
        <Card>
          <DetailRow label="Fulfilled by" value={order.partnerName} />
          {order.trackingNumber && <DetailRow label="Tracking" value={order.trackingNumber} />}
        </Card>
        <AddressCard address={order.shipTo} />
      </>
    </Columns>
  );
}

export function OrderDetailScreen({route}: ScreenProps<'OrderDetail'>): ReactElement {
  const order = useOrder(route.params.orderId);
  const isOpen = order !== undefined && isOrderOpen(order);
  const {error, refresh} = useOrderPolling(isOpen);
  const action = useOrderAction(order);
  return (
    <Screen header={<ScreenHeader title="Your order" />} footer={action && <Button {...action} />}>
      {isOpen && error !== undefined && <ConnectionNotice error={error} onRetry={refresh} />}
      {order && <OrderDetails order={order} />}
    </Screen>
  );
}
