import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Row} from '../layout/Row';

/** Centres a button on the input below a one-line label. */
const BUTTON_TOP_OFFSET = 30;

export interface FieldListRowProps {
  buttons: ReactNode;
  children: ReactNode;
}

/**
 * One row of an editable list: its fields, then icon buttons that stay in position when an error
 * appears.
 */
export function FieldListRow({buttons, children}: FieldListRowProps): ReactElement {
  return (
    <Row style={styles.row}>
      {children}
      <Row style={styles.buttons}>{buttons}</Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'flex-start'},
  buttons: {marginTop: BUTTON_TOP_OFFSET},
});
