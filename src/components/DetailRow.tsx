import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {type ColorName, spacing} from '../theme';
import {Text} from './Text';

export interface DetailRowProps {
  label: string;
  value: string;
  valueColor?: ColorName;
  /** Emphasises the last line of an itemised summary. */
  isTotal?: boolean;
}

export function DetailRow({label, value, valueColor, isTotal}: DetailRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <Text
        variant={isTotal ? 'subheading' : 'body'}
        color={isTotal ? 'text' : 'muted'}
        style={styles.label}>
        {label}
      </Text>
      <Text
        variant={isTotal ? 'subheading' : 'bodyMedium'}
        color={valueColor}
        align="right"
        style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.md},
  label: {flex: 1},
  value: {maxWidth: '60%'},
});
