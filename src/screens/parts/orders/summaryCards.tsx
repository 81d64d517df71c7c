import {calculateTotal} from '@roostline/core/orders/cartItems';
import {getCountryName} from '@roostline/core/orders/country';
import type {Address, Order} from '@roostline/core/orders/order';
import Pencil from 'lucide-react-native/icons/pencil';
import type {ReactElement} from 'react';
import {useFormatter} from '../../../account/useSettings';
import {Card} from '../../../components/Card';
import {DetailRow} from '../../../components/DetailRow';
import {IconButton} from '../../../components/IconButton';
import {Divider} from '../../../components/layout/Divider';
import {Fill, Row} from '../../../components/layout/Row';
import {Text} from '../../../components/Text';
import {PartPicture} from '../art/PartPicture';

export function ItemSummaryCard({
  items,
  currency,
  total,
}: Pick<Order, 'items' | 'currency' | 'total'>): ReactElement {
  const {formatMoney} = useFormatter();
  return (
    <Card>
      {items.map(item => (
        <Row key={item.sku} gap="md">
          <PartPicture {...item} size={40} />
          <Fill>
            <Text>
              {item.qty} × {item.name}
            </Text>
          </Fill>
          <Text variant="bodyStrong">
            {formatMoney(calculateTotal([item], currency), currency)}
          </Text>
        </Row>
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
  const locality = [city, region, postalCode].filter(Boolean).join(', ');
  return [line1, line2, locality, getCountryName(country), phone].filter(Boolean).join('\n');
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
