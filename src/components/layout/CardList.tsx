import type {ReactElement} from 'react';
import {FlatList, type FlatListProps, StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';
import {screenContentStyle} from './Screen';

const styles = StyleSheet.create({
  // Spacing must be inside the cells: a list whose window ends in a `gap` mounts all its items.
  content: {...screenContentStyle, gap: 0},
  separator: {height: spacing.md},
  header: {paddingBottom: spacing.md},
  footer: {paddingTop: spacing.md},
});

/**
 * The defaults of a virtualised list suit short rows: they would render about two screens of cards
 * before the first frame, and keep 21 screens mounted.
 */
export const cardListProps = {
  initialNumToRender: 5,
  maxToRenderPerBatch: 3,
  windowSize: 3,
  keyboardShouldPersistTaps: 'handled',
  contentContainerStyle: styles.content,
} as const;

function CardSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

/** A virtualised list of cards that fills a `Screen`. */
export function CardList<Item>(props: FlatListProps<Item>): ReactElement {
  return (
    <FlatList
      {...cardListProps}
      ItemSeparatorComponent={CardSeparator}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponentStyle={styles.footer}
      {...props}
    />
  );
}
