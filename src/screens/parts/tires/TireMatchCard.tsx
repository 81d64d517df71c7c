import {formatPartName} from '@roostline/core/catalogue/part';
import {joinDetails} from '@roostline/core/text/joinDetails';
import type {TireMatch} from '@roostline/core/tires/matchTires';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Check from 'lucide-react-native/icons/check';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useFormatter} from '../../../account/useSettings';
import {Badge} from '../../../components/Badge';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Fill, Row} from '../../../components/layout/Row';
import {Text} from '../../../components/Text';
import {usePartnerName} from '../../../parts/hooks';
import {spacing} from '../../../theme';
import {PartPicture} from '../art/PartPicture';
import {USE_LABELS} from '../labels';
import {AvailabilityBadge} from '../shop/PartBadges';
import {useAddToCart} from '../shop/useAddToCart';

interface TireMatchCardProps {
  match: TireMatch;
  currency: string;
  /** Undefined when there is no bike to fit the tire to. */
  onFit: (() => void) | undefined;
}

export function TireMatchCard({match, currency, onFit}: TireMatchCardProps): ReactElement {
  const {formatMoney} = useFormatter();
  const addToCart = useAddToCart();
  const hasPartner = usePartnerName() !== undefined;
  const {model, offer} = match;
  const {sku, price} = offer;
  const [terrain] = model.terrain;
  const name = formatPartName({...model, tire: offer});
  return (
    <Card testID="tire-match" style={styles.card}>
      <Row gap="md">
        <PartPicture category="tires" terrain={terrain} size={84} />
        <Fill>
          <Text variant="subheading" numberOfLines={2}>
            {formatPartName(model)}
          </Text>
          <Text variant="caption" color="muted">
            {joinDetails(offer.size, model.use.map(use => USE_LABELS[use]).join(', '))}
          </Text>
          <Row isWrapping style={styles.priceRow}>
            <Text variant="figure">{formatMoney(price, currency)}</Text>
            {match.isEquivalent && <Badge tone="info" icon={ArrowLeftRight} label="Equivalent" />}
            {!offer.isInStock && <AvailabilityBadge availability="outOfStock" />}
          </Row>
        </Fill>
      </Row>
      <Text variant="caption" color={match.isEquivalent ? 'info' : 'ok'}>
        {match.fitReason}
      </Text>
      <Row isWrapping>
        {onFit && (
          <Button
            variant="pill"
            icon={Check}
            label="Set as fitted"
            accessibilityLabel={`Set as fitted: ${name}`}
            onPress={onFit}
            style={styles.button}
          />
        )}
        {hasPartner && offer.isInStock && (
          <Button
            variant="pill"
            icon={ShoppingCart}
            label="Order"
            accessibilityLabel={`Order ${name}`}
            onPress={() =>
              addToCart({sku, qty: 1, price, name, category: 'tires', terrain}, currency)
            }
            style={styles.button}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: spacing.md},
  priceRow: {marginTop: spacing.xs, rowGap: spacing.xs},
  button: {flexGrow: 1},
});
