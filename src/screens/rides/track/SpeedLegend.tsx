import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useFormatter} from '../../../account/useSettings';
import {Row} from '../../../components/layout/Row';
import {Text} from '../../../components/Text';
import {speedColors} from '../../../theme/speed';

export function SpeedLegend({minKph, maxKph}: {minKph: number; maxKph: number}): ReactElement {
  const {formatQuantity} = useFormatter();
  const min = formatQuantity('speedKph', minKph);
  const max = formatQuantity('speedKph', maxKph);
  return (
    <Row
      accessible
      role="img"
      aria-label={`Track colours run from ${min.text} in blue to ${max.text} in yellow`}>
      <Text variant="caption" color="muted">
        {min.value}
      </Text>
      <View style={styles.scale}>
        {speedColors.map(color => (
          <View key={color} style={[styles.swatch, {backgroundColor: color}]} />
        ))}
      </View>
      <Text variant="caption" color="muted">
        {max.value}+ {max.unit}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  scale: {flexDirection: 'row', overflow: 'hidden', borderRadius: 4},
  swatch: {width: 14, height: 8},
});
