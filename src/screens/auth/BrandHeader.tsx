import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {BikeIllustration} from '../../components/illustrations/BikeIllustration';
import {Text} from '../../components/Text';

export function BrandHeader(): ReactElement {
  return (
    <View style={styles.brand}>
      <BikeIllustration width={170} />
      <Text variant="title">Roostline</Text>
      <Text color="muted">Your rides, routes and garage</Text>
    </View>
  );
}

const styles = StyleSheet.create({brand: {alignItems: 'center'}});
