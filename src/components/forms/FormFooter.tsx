import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';
import {Button, type ButtonProps} from '../Button';
import {Notice} from '../feedback/Notice';
import {useIsLandscape} from '../hooks/useIsLandscape';

/**
 * The submit button with an error notice: only text fields scroll into view, so other errors could
 * go unnoticed.
 */
export function FormFooter({
  hasErrors,
  ...buttonProps
}: ButtonProps & {hasErrors: boolean}): ReactElement {
  const isLandscape = useIsLandscape();
  const cellStyle = isLandscape && styles.cell;
  return (
    <View style={isLandscape ? styles.row : styles.stack}>
      {hasErrors && (
        <View style={cellStyle}>
          <Notice tone="danger" message="Check the marked fields" />
        </View>
      )}
      <View style={cellStyle}>
        <Button {...buttonProps} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {gap: spacing.sm},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.lg},
  cell: {flex: 1},
});
