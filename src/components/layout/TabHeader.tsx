import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';
import {AccountNotice} from '../feedback/AccountNotice';
import {PitCardButton} from '../PitCardButton';
import {Text} from '../Text';
import {Fill, Row} from './Row';

export interface TabHeaderProps {
  title: string;
  /** The small line above the title. */
  caption: string;
  /** Icon buttons after the Pit card button. */
  actions?: ReactNode;
}

export function TabHeader({title, caption, actions}: TabHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <Row>
        <Fill>
          <Text variant="caption" color="muted" numberOfLines={1}>
            {caption}
          </Text>
          <Text role="heading" variant="title" numberOfLines={1}>
            {title}
          </Text>
        </Fill>
        <PitCardButton />
        {actions}
      </Row>
      <AccountNotice />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {gap: spacing.sm, paddingHorizontal: spacing.screen, paddingVertical: spacing.sm},
});
