import {getBikeName} from '@roostline/core/garage/bikeName';
import Motorbike from 'lucide-react-native/icons/motorbike';
import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAccount} from '../../account/useAccount';
import {MapPill} from '../../components/map/MapPill';
import {Touchable} from '../../components/Touchable';
import {useActiveBikes} from '../../garage/hooks';
import {useRecord} from '../../store/hooks';
import {sizes, spacing} from '../../theme';
import {BikeChooserSheet} from '../garage/shared/BikeChooserSheet';

/** Names the bike being ridden, and switches it. */
export function RideBikeButton({bikeId}: {bikeId: string | undefined}): ReactElement | null {
  const {recorder} = useAccount();
  const bike = useRecord('bikes', bikeId);
  const hasBikes = useActiveBikes().length > 0;
  const [isChoosing, setIsChoosing] = useState(false);
  if (!hasBikes) {
    return null;
  }
  const name = bike ? getBikeName(bike) : 'No bike';
  return (
    <View style={styles.container}>
      <Touchable
        aria-label={`${name}, change bike`}
        onPress={() => setIsChoosing(true)}
        style={styles.target}>
        <MapPill icon={Motorbike} label={name} />
      </Touchable>
      <BikeChooserSheet
        isVisible={isChoosing}
        selectedBikeId={bikeId}
        onSelect={selectedId => {
          recorder.setBike(selectedId);
          setIsChoosing(false);
        }}
        onClose={() => setIsChoosing(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The target is taller than the pill.
  container: {maxWidth: '100%', marginVertical: -spacing.sm},
  target: {minHeight: sizes.ridingTarget, justifyContent: 'center'},
});
