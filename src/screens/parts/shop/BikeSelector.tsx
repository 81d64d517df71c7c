import {getBikeName} from '@roostline/core/garage/bikeName';
import type {Bike} from '@roostline/core/records/garage';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {type ReactElement, useState} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Fill} from '../../../components/layout/Row';
import {Text} from '../../../components/Text';
import {useActiveBikes} from '../../../garage/hooks';
import {colors, sizes, spacing} from '../../../theme';
import {BikeChooserSheet} from '../../garage/shared/BikeChooserSheet';
import {BikePicture} from '../../garage/shared/BikePicture';

interface BikeSelectorProps {
  caption: string;
  bike: Bike | undefined;
  onSelect: (bikeId: string) => void;
  /** Offers "All bikes". */
  onClear?: () => void;
}

/** Renders nothing while the garage is empty. */
export function BikeSelector({
  caption,
  bike,
  onSelect,
  onClear,
}: BikeSelectorProps): ReactElement | null {
  const [isChoosing, setIsChoosing] = useState(false);
  if (useActiveBikes().length === 0 && !bike) {
    return null;
  }

  function clearBike(): void {
    setIsChoosing(false);
    onClear?.();
  }

  return (
    <>
      <Card onPress={() => setIsChoosing(true)} style={styles.card}>
        {bike && <BikePicture bike={bike} width={60} />}
        <Fill style={styles.texts}>
          <Text variant="caption" color="muted">
            {caption}
          </Text>
          <Text variant="subheading" numberOfLines={1}>
            {bike ? `${getBikeName(bike)} · ${bike.year}` : 'All bikes'}
          </Text>
        </Fill>
        <ChevronDown size={22} color={colors.accent} />
      </Card>
      <BikeChooserSheet
        isVisible={isChoosing}
        selectedBikeId={bike?.id}
        onSelect={onSelect}
        onClose={() => setIsChoosing(false)}
        footer={onClear && <Button variant="outline" label="All bikes" onPress={clearBike} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingRight: spacing.lg,
  },
  texts: {paddingLeft: spacing.xs},
});
