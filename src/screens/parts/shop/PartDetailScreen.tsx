import {
  type Fitment,
  type Part,
  type PartDetail,
  type TireFacts,
  partDetailSchema,
} from '@roostline/core/catalogue/part';
import {toCartItem} from '@roostline/core/orders/cartItems';
import {type ReactElement, useCallback, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAccount} from '../../../account/useAccount';
import {useFormatter} from '../../../account/useSettings';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {DetailRow} from '../../../components/DetailRow';
import {LoadingState} from '../../../components/feedback/LoadingState';
import {useAsyncValue} from '../../../components/hooks/useAsyncValue';
import {useIsLandscape} from '../../../components/hooks/useIsLandscape';
import {Fill, Row} from '../../../components/layout/Row';
import {Screen} from '../../../components/layout/Screen';
import {ScreenHeader} from '../../../components/layout/ScreenHeader';
import {Text} from '../../../components/Text';
import type {ScreenProps} from '../../../navigation/params';
import {usePartnerName} from '../../../parts/hooks';
import {colors, radii} from '../../../theme';
import {PartPicture} from '../art/PartPicture';
import {QuantityStepper} from '../cart/QuantityStepper';
import {Columns} from '../../../components/layout/Columns';
import {CATEGORY_LABELS, POSITION_LABELS, TERRAIN_LABELS, USE_LABELS} from '../labels';
import {CartButton} from './CartButton';
import {ConnectionProblem} from './ConnectionProblem';
import {AvailabilityBadge, FitBadge} from './PartBadges';
import {useAddToCart} from './useAddToCart';

const INITIAL_FITMENT_COUNT = 12;

function formatYears({yearFrom, yearTo}: Fitment): string {
  if (yearFrom === undefined) {
    return yearTo === undefined ? 'All years' : `Up to ${yearTo}`;
  }
  if (yearTo === undefined) {
    return `From ${yearFrom}`;
  }
  return yearFrom === yearTo ? String(yearFrom) : `${yearFrom}–${yearTo}`;
}

function FitmentCard({fitments}: {fitments: Fitment[]}): ReactElement {
  const [visibleCount, setVisibleCount] = useState(INITIAL_FITMENT_COUNT);
  return (
    <Card>
      <Text variant="subheading">Fits these bikes</Text>
      {fitments.slice(0, visibleCount).map((fitment, index) => (
        <DetailRow
          key={index}
          label={`${fitment.make} ${fitment.model}`}
          value={formatYears(fitment)}
        />
      ))}
      {fitments.length > visibleCount && (
        <Button variant="link" label="See all" onPress={() => setVisibleCount(fitments.length)} />
      )}
    </Card>
  );
}

function TireRows({tire}: {tire: TireFacts}): ReactElement {
  return (
    <>
      <DetailRow label="Size" value={`${POSITION_LABELS[tire.position]} ${tire.size}`} />
      <DetailRow
        label="Terrain"
        value={tire.terrain.map(terrain => TERRAIN_LABELS[terrain]).join(', ')}
      />
      <DetailRow label="Use" value={tire.use.map(use => USE_LABELS[use]).join(', ')} />
    </>
  );
}

function PartSummary({part, isForBike}: {part: Part; isForBike: boolean}): ReactElement {
  const {formatMoney} = useFormatter();
  const pictureSize = useIsLandscape() ? 96 : 160;
  return (
    <Card>
      <View style={styles.picture}>
        <PartPicture
          category={part.category}
          name={part.name}
          terrain={part.tire?.terrain[0]}
          size={pictureSize}
        />
      </View>
      <View>
        <Text color="muted">{part.brand}</Text>
        <Text variant="heading">{part.name}</Text>
      </View>
      <Row isWrapping>
        <Text variant="title">{formatMoney(part.price, part.currency)}</Text>
        <FitBadge part={part} isForBike={isForBike} />
        <AvailabilityBadge availability={part.availability} />
      </Row>
    </Card>
  );
}

function PartDescription({part}: {part: PartDetail}): ReactElement {
  const partnerName = usePartnerName();
  return (
    <>
      <Card>
        {part.description !== '' && <Text>{part.description}</Text>}
        {part.tire && <TireRows tire={part.tire} />}
        <DetailRow label="Part number" value={part.sku} />
        {partnerName && <DetailRow label="Fulfilled by" value={partnerName} />}
      </Card>
      {part.fitments.length > 0 && <FitmentCard fitments={part.fitments} />}
    </>
  );
}

function AddToCartBar({part}: {part: Part}): ReactElement {
  const [quantity, setQuantity] = useState(1);
  const addToCart = useAddToCart();
  return (
    <Row gap="md">
      <QuantityStepper itemName={part.name} quantity={quantity} onChange={setQuantity} />
      <Fill>
        <Button
          label="Add to cart"
          onPress={() => addToCart(toCartItem(part, quantity), part.currency)}
        />
      </Fill>
    </Row>
  );
}

export function PartDetailScreen({route}: ScreenProps<'PartDetail'>): ReactElement {
  const {part: listedPart, bikeId} = route.params;
  const {sku} = listedPart;
  const {api} = useAccount();
  const result = useAsyncValue(
    useCallback(
      signal =>
        api.sendRequest({
          method: 'GET',
          path: `/parts/${encodeURIComponent(sku)}`,
          schema: partDetailSchema,
          signal,
        }),
      [api, sku],
    ),
  );
  const part = result.status === 'loaded' ? result.value : listedPart;
  return (
    <Screen
      header={<ScreenHeader title={CATEGORY_LABELS[part.category]} actions={<CartButton />} />}
      footer={part.availability === 'inStock' && <AddToCartBar part={part} />}>
      <Columns>
        <PartSummary part={part} isForBike={bikeId !== undefined} />
        <>
          {result.status === 'loading' && <LoadingState message="Loading the details" />}
          {result.status === 'failed' && (
            <ConnectionProblem error={result.error} onRetry={result.reload} />
          )}
          {result.status === 'loaded' && <PartDescription part={result.value} />}
        </>
      </Columns>
    </Screen>
  );
}

const styles = StyleSheet.create({
  picture: {alignItems: 'center', borderRadius: radii.small, backgroundColor: colors.inset},
});
