import {getShortBikeName} from '@roostline/core/garage/bikeName';
import type {Bike} from '@roostline/core/records/garage';
import type {ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {Chip} from '../../../components/Chip';
import {spacing} from '../../../theme';

interface BikeFilterProps {
  bikes: readonly Bike[];
  bikeId: string | undefined;
  onChange: (bikeId: string | undefined) => void;
}

export function BikeFilter({bikes, bikeId, onChange}: BikeFilterProps): ReactElement {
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
      {bikes.map(bike => (
        <Chip
          key={bike.id}
          label={getShortBikeName(bike)}
          isSelected={bike.id === bikeId}
          onPress={() => onChange(bike.id)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: {marginHorizontal: -spacing.screen},
  chips: {gap: spacing.sm, paddingHorizontal: spacing.screen},
});
