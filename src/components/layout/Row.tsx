import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {spacing} from '../../theme';
import {createTokenStyles} from '../createTokenStyles';

export interface RowProps extends ViewProps {
  gap?: keyof typeof spacing;
  isWrapping?: boolean;
}

export function Row({gap = 'sm', isWrapping, style, ...props}: RowProps): ReactElement {
  return (
    <View style={[styles.row, gapStyles[gap], isWrapping && styles.wrapping, style]} {...props} />
  );
}

/** Takes the remaining space of its parent. */
export function Fill({style, ...props}: ViewProps): ReactElement {
  return <View style={[styles.fill, style]} {...props} />;
}

const gapStyles = createTokenStyles(spacing, gap => ({gap}));

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  wrapping: {flexWrap: 'wrap'},
  fill: {flex: 1},
});
