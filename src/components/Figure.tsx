import type {ReactElement} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import type {ColorName} from '../theme';
import {Text} from './Text';

export interface FigureProps {
  value: string;
  unit?: string;
  label?: string;
  variant?: 'figure' | 'figureLarge' | 'figureHuge' | 'title';
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

/** A large number with a small unit and a caption. Spread a formatter's `Measure` into it. */
export function Figure({
  value,
  unit,
  label,
  variant = 'figure',
  color,
  style,
}: FigureProps): ReactElement {
  return (
    <View
      accessible
      role="group"
      aria-label={[label, value, unit].filter(Boolean).join(' ')}
      style={style}>
      <View style={styles.valueRow}>
        <Text
          variant={variant}
          color={color}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.value}>
          {value}
        </Text>
        {unit !== undefined && (
          <Text
            variant={variant === 'figure' ? 'caption' : 'body'}
            color="muted"
            maxFontSizeMultiplier={1.2}>
            {unit}
          </Text>
        )}
      </View>
      {label !== undefined && (
        <Text variant="caption" color="muted">
          {label}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  valueRow: {flexDirection: 'row', alignItems: 'baseline', gap: 3},
  value: {flexShrink: 1},
});
