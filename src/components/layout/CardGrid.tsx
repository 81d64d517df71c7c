import type {ReactElement} from 'react';
import {type FlatListProps, StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';
import {useIsLandscape} from '../hooks/useIsLandscape';
import {CardList} from './CardList';

interface CardGridProps<Item> extends Omit<FlatListProps<Item>, 'renderItem'> {
  renderCard: (item: Item) => ReactElement;
}

/** A virtualised list of cards, in two columns in landscape. */
export function CardGrid<Item>({renderCard, ...listProps}: CardGridProps<Item>): ReactElement {
  const isLandscape = useIsLandscape();
  const columnCount = isLandscape ? 2 : 1;
  return (
    <CardList
      // FlatList cannot change its column count while mounted.
      key={columnCount}
      numColumns={columnCount}
      columnWrapperStyle={isLandscape ? styles.row : undefined}
      renderItem={({item}) => <View style={isLandscape && styles.cell}>{renderCard(item)}</View>}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  row: {marginHorizontal: -spacing.md / 2},
  cell: {width: '50%', paddingHorizontal: spacing.md / 2},
});
