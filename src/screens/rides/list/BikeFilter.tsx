import {getShortBikeName} from '@roostline/core/garage/bikeName';
import type {Bike} from '@roostline/core/records/garage';
import {type ReactElement, memo} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {Chip} from '../../../components/Chip';
import {useDeferredItems} from '../../../components/Deferred';
import {spacing} from '../../../theme';

const FIRST_FRAME_BIKE_COUNT = 3;

interface BikeFilterProps {
  bikes: readonly Bike[];
  bikeId: string | undefined;
  onChange: (bikeId: string | undefined) => void;
}

export const BikeFilter = memo(function BikeFilterView({
  bikes,
  bikeId,
  onChange,
}: BikeFilterProps): ReactElement {
  const mountedBikes = useDeferredItems(bikes, FIRST_FRAME_BIKE_COUNT);
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Bike"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.chips}>
      <Chip
        label="All bikes"
        isSelected={bikeId === undefined}
        onPress={() => onChange(undefined)}
      />
      {mountedBikes.map(bike => (
        <Chip
          key={bike.id}
          label={getShortBikeName(bike)}
          isSelected={bike.id === bikeId}
          onPress={() => onChange(bike.id)}
        />
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  scroller: {marginHorizontal: -spacing.screen},
  chips: {gap: spacing.sm, paddingHorizontal: spacing.screen},
});
