import {calculateTotal} from '@roostline/core/orders/cartItems';
import type {Address, Order, OrderItem} from '@roostline/core/orders/order';
import Pencil from 'lucide-react-native/icons/pencil';
import type {ReactElement} from 'react';
import {useFormatter} from '../../../account/useSettings';
import {Card} from '../../../components/Card';
import {DetailRow} from '../../../components/DetailRow';
import {IconButton} from '../../../components/IconButton';
import {Divider} from '../../../components/layout/Divider';
import {Fill, Row} from '../../../components/layout/Row';
import {Text} from '../../../components/Text';

interface ItemSummaryCardProps extends Pick<Order, 'currency' | 'total'> {
  items: Omit<OrderItem, 'category'>[];
}

export function ItemSummaryCard({items, currency, total}: ItemSummaryCardProps): ReactElement {
  const {formatMoney} = useFormatter();
  return (
    <Card>
      {items.map(item => (
        <DetailRow
          key={item.sku}
          label={`${item.qty} × ${item.name}`}
          value={formatMoney(calculateTotal([item]), currency)}
        />
      ))}
      <Divider />
      <DetailRow
        label="Total before shipping"
        value={formatMoney(total, currency)}
        valueColor="accent"
        isTotal
      />
    </Card>
  );
}

function formatAddressLines(address: Address): string {
  const {line1, line2, city, region, postalCode, country, phone} = address;
  const locality = [city, region, postalCode, country].filter(Boolean).join(', ');
  return [line1, line2, locality, phone].filter(Boolean).join('\n');
}

export function AddressCard({
  address,
  onEdit,
}: {
  address: Address;
  onEdit?: () => void;
}): ReactElement {
  return (
    <Card>
      <Row>
        <Fill>
          <Text variant="caption" color="muted">
            Deliver to
          </Text>
          <Text variant="bodyStrong">{address.name}</Text>
          <Text>{formatAddressLines(address)}</Text>
        </Fill>
        {onEdit && (
          <IconButton
            icon={Pencil}
            label="Change address"
            color="accent"
            backgroundColor="inset"
            onPress={onEdit}
          />
        )}
      </Row>
    </Card>
  );
}
