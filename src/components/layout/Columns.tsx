import {Children, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';
import {useIsLandscape} from '../hooks/useIsLandscape';

/**
 * Each child, usually a fragment, is a column in landscape. In portrait they stack, and rotation
 * remounts none.
 */
export function Columns({children}: {children: ReactNode}): ReactElement {
  const isLandscape = useIsLandscape();
  return (
    <View style={isLandscape ? styles.row : styles.stack}>
      {Children.map(children, child => (
        <View style={[styles.stack, isLandscape && styles.column]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {gap: spacing.md},
  row: {flexDirection: 'row', gap: spacing.lg},
  column: {flex: 1},
});
