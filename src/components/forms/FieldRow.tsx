import {Children, type ReactElement, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Fill, Row} from '../layout/Row';

/** Lays short fields side by side at equal widths. */
export function FieldRow({children}: {children: ReactNode}): ReactElement {
  return (
    <Row gap="md" style={styles.row}>
      {Children.map(children, child => child && <Fill>{child}</Fill>)}
    </Row>
  );
}

const styles = StyleSheet.create({row: {alignItems: 'flex-start'}});
