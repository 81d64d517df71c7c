import {useNavigation} from '@react-navigation/native';
import {type Part, formatPartName} from '@roostline/core/catalogue/part';
import {toCartItem} from '@roostline/core/orders/cartItems';
import {joinDetails} from '@roostline/core/text/joinDetails';
import Plus from 'lucide-react-native/icons/plus';
import {type ReactElement, memo} from 'react';
import {StyleSheet} from 'react-native';
import {useFormatter} from '../../../account/useSettings';
import {Card} from '../../../components/Card';
import {IconButton} from '../../../components/IconButton';
import {Fill, Row} from '../../../components/layout/Row';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {spacing} from '../../../theme';
import {PartPicture} from '../art/PartPicture';
import {POSITION_LABELS} from '../labels';
import {AvailabilityBadge, FitBadge} from './PartBadges';
import {useAddToCart} from './useAddToCart';

export const PartCard = memo(function PartCardView({
  part,
  bikeId,
}: {
  part: Part;
  bikeId: string | undefined;
}): ReactElement {
  const navigation = useNavigation();
  const {formatMoney} = useFormatter();
  const addToCart = useAddToCart();
  return (
    <Card testID="part" style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('PartDetail', {part, bikeId})}
        style={styles.summary}>
        <PartPicture
          category={part.category}
          name={part.name}
          terrain={part.tire?.terrain[0]}
          size={64}
        />
        <Fill>
          <Text variant="caption" color="muted" numberOfLines={1}>
            {joinDetails(
              part.brand,
              part.tire && `${POSITION_LABELS[part.tire.position]} ${part.tire.size}`,
            )}
          </Text>
          <Text variant="bodyStrong" numberOfLines={2}>
            {part.name}
          </Text>
          <Row isWrapping style={styles.priceRow}>
            <Text variant="subheading">{formatMoney(part.price, part.currency)}</Text>
            <FitBadge part={part} isForBike={bikeId !== undefined} />
            <AvailabilityBadge availability={part.availability} />
          </Row>
        </Fill>
      </Touchable>
      {part.availability === 'inStock' && (
        <IconButton
          icon={Plus}
          label={`Add ${formatPartName(part)} to cart`}
          color="accent"
          backgroundColor="inset"
          onPress={() => addToCart(toCartItem(part, 1), part.currency)}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.md,
  },
  summary: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  priceRow: {marginTop: 2, columnGap: 6, rowGap: spacing.xs},
});
