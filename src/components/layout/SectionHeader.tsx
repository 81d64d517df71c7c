import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {spacing} from '../../theme';
import {Button, type ButtonProps} from '../Button';
import {Text} from '../Text';
import {Row} from './Row';

export interface SectionHeaderProps {
  title: string;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'icon' | 'accessibilityLabel'>;
}

export function SectionHeader({title, action}: SectionHeaderProps): ReactElement {
  return (
    <Row style={styles.header}>
      <Text role="heading" aria-level={2} variant="heading" style={styles.title}>
        {title}
      </Text>
      {action && <Button variant="link" style={styles.action} {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {marginTop: spacing.xs},
  title: {flex: 1},
  action: {marginVertical: -spacing.sm, marginRight: -spacing.sm},
});
