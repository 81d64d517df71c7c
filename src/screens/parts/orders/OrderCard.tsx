import {useNavigation} from '@react-navigation/native';
import {toCalendarDate} from '@roostline/core/calendar/calendarDate';
import {countUnits} from '@roostline/core/orders/cartItems';
import type {Order} from '@roostline/core/orders/order';
import {isAwaitingPayment} from '@roostline/core/orders/orderStatus';
import {joinDetails} from '@roostline/core/text/joinDetails';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {useFormatter} from '../../../account/useSettings';
import {Badge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {Fill, Row} from '../../../components/layout/Row';
import {Text} from '../../../components/Text';
import {colors} from '../../../theme';
import {PartPicture} from '../art/PartPicture';
import {STATUS_BADGES, describeOrderStatus, getOrderTitle} from './orderText';

const MAX_PICTURE_COUNT = 3;

export function OrderHeading({order}: {order: Order}): ReactElement {
  const {formatCount, formatDate} = useFormatter();
  return (
    <Row>
      <Fill>
        <Text variant="subheading" numberOfLines={2}>
          {getOrderTitle(order)}
        </Text>
        <Text variant="caption" color="muted">
          {joinDetails(
            formatDate(toCalendarDate(order.createdAt)),
            formatCount(countUnits(order.items), 'item'),
          )}
        </Text>
      </Fill>
      <Badge {...STATUS_BADGES[order.status]} />
    </Row>
  );
}

export function OrderCard({order}: {order: Order}): ReactElement {
  const navigation = useNavigation();
  const {formatMoney} = useFormatter();
  return (
    <Card testID="order" onPress={() => navigation.navigate('OrderDetail', {orderId: order.id})}>
      <OrderHeading order={order} />
      <Row>
        {order.items.slice(0, MAX_PICTURE_COUNT).map(item => (
          <PartPicture key={item.sku} {...item} size={44} />
        ))}
        <Fill>
          <Text variant="heading" align="right" numberOfLines={1} adjustsFontSizeToFit>
            {formatMoney(order.total, order.currency)}
          </Text>
        </Fill>
        <ChevronRight size={20} color={colors.muted} />
      </Row>
      <Text variant="caption" color="muted" numberOfLines={1}>
        {joinDetails(...order.items.map(item => item.name))}
      </Text>
      {order.status === 'failed' && <Text color="danger">{describeOrderStatus(order)}</Text>}
      {isAwaitingPayment(order) && <Text color="warning">Waiting for your payment</Text>}
    </Card>
  );
}
