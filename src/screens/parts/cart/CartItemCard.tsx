import {calculateTotal} from '@roostline/core/orders/cartItems';
import type {PricedItem} from '@roostline/core/orders/priceCart';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useFormatter} from '../../../account/useSettings';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {showToast} from '../../../components/feedback/toast';
import {Fill, Row} from '../../../components/layout/Row';
import {Text} from '../../../components/Text';
import {addToCart, setCartQuantity} from '../../../parts/cart';
import {useAppDispatch} from '../../../store/hooks';
import {spacing} from '../../../theme';
import {PartPicture} from '../art/PartPicture';
import {AvailabilityBadge} from '../shop/PartBadges';
import {QuantityStepper} from './QuantityStepper';

export function CartItemCard({item, currency}: {item: PricedItem; currency: string}): ReactElement {
  const dispatch = useAppDispatch();
  const {formatMoney} = useFormatter();
  const unitPrice = `${formatMoney(item.price, currency)} each`;

  function removeItem(): void {
    dispatch(setCartQuantity(item.sku, 0));
    showToast(`Removed ${item.name}`, {
      action: {label: 'Undo', onPress: () => dispatch(addToCart(item, currency))},
    });
  }

  return (
    <Card testID="cart-item" style={styles.card}>
      <Row gap="md">
        <PartPicture {...item} size={52} />
        <Fill>
          <Text variant="bodyStrong">{item.name}</Text>
          <Text variant="caption" color={item.hasPriceChanged ? 'warning' : 'muted'}>
            {item.hasPriceChanged ? `New price: ${unitPrice}` : unitPrice}
          </Text>
        </Fill>
      </Row>
      {item.availability === 'inStock' ? (
        <Row style={styles.controls}>
          <QuantityStepper
            itemName={item.name}
            quantity={item.qty}
            onChange={qty => dispatch(setCartQuantity(item.sku, qty))}
            onRemove={removeItem}
          />
          <Text variant="heading">{formatMoney(calculateTotal([item], currency), currency)}</Text>
        </Row>
      ) : (
        <Row style={styles.controls}>
          <Button
            variant="pill"
            label="Remove"
            accessibilityLabel={`Remove ${item.name}`}
            onPress={removeItem}
          />
          <AvailabilityBadge availability={item.availability} />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1, justifyContent: 'space-between', padding: spacing.md},
  controls: {justifyContent: 'space-between', flexWrap: 'wrap'},
});
