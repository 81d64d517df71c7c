import {clamp} from '@roostline/core/math/clamp';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {type ColorName, colors} from '../theme';

export interface ProgressBarProps {
  /** Clamped to 0..1. */
  fraction: number;
  label: string;
  color?: ColorName;
  trackColor?: ColorName;
}

export function ProgressBar({
  fraction,
  label,
  color = 'accent',
  trackColor = 'inset',
}: ProgressBarProps): ReactElement {
  const percent = Math.round(clamp(fraction, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, {backgroundColor: colors[trackColor]}]}>
      <View style={[styles.bar, {width: `${percent}%`, backgroundColor: colors[color]}]} />
    </View>
  );
}

const styles = StyleSheet.create({bar: {height: 6, borderRadius: 3}});
