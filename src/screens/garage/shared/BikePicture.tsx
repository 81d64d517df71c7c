import {getBikeName} from '@roostline/core/garage/bikeName';
import type {Bike} from '@roostline/core/records/garage';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {BikeIllustration} from '../../../components/illustrations/BikeIllustration';
import {colors, radii} from '../../../theme';
import {getMakeColor} from '../../../theme/bikeColors';
import {Photo} from '../photos/Photo';

/** The bike's photo at 4:3, or an illustration in the colour of its make. */
export function BikePicture({bike, width}: {bike: Bike; width: number}): ReactElement {
  const illustration = <BikeIllustration width={width * 0.88} color={getMakeColor(bike.make)} />;
  return (
    <View style={[styles.frame, {width, height: width * 0.75}]}>
      {bike.photoUrl ? (
        <Photo
          photoUrl={bike.photoUrl}
          label={`Photo of ${getBikeName(bike)}`}
          fallback={illustration}
        />
      ) : (
        illustration
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.small,
    backgroundColor: colors.inset,
  },
});
