import {getBikeName} from '@roostline/core/garage/bikeName';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useDeferredItems} from '../../../components/Deferred';
import {Sheet, type SheetProps} from '../../../components/feedback/Sheet';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useActiveBikes} from '../../../garage/hooks';
import {colors, radii, spacing} from '../../../theme';
import {BikeRow} from './BikeRow';

const FIRST_FRAME_BIKE_COUNT = 8;

export interface BikeChooserSheetProps extends Omit<SheetProps, 'title' | 'children'> {
  selectedBikeId: string | undefined;
  /** `onClose` follows it. */
  onSelect: (bikeId: string) => void;
}

function BikeOptions({selectedBikeId, onSelect, onClose}: BikeChooserSheetProps): ReactNode {
  const bikes = useDeferredItems(useActiveBikes(), FIRST_FRAME_BIKE_COUNT);
  if (bikes.length === 0) {
    return (
      <Text color="muted" align="center">
        Add a bike in the Garage first.
      </Text>
    );
  }
  return bikes.map(bike => (
    <Touchable
      key={bike.id}
      role="radio"
      aria-label={getBikeName(bike)}
      aria-checked={bike.id === selectedBikeId}
      onPress={() => {
        onSelect(bike.id);
        onClose();
      }}
      style={[styles.row, bike.id === selectedBikeId && styles.selected]}>
      <BikeRow
        bike={bike}
        trailing={bike.id === selectedBikeId && <CircleCheck size={24} color={colors.accent} />}
      />
    </Touchable>
  ));
}

/** Lists the active bikes. Put any other choice, such as "No bike", in `footer`. */
export function BikeChooserSheet(props: BikeChooserSheetProps): ReactElement {
  const {selectedBikeId, onSelect, ...sheetProps} = props;
  return (
    <Sheet title="Choose a bike" {...sheetProps}>
      <BikeOptions {...props} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1.5,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  selected: {borderColor: colors.accent},
});
