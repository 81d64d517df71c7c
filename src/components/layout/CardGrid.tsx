import type {ReactElement} from 'react';
import {FlatList, type FlatListProps, StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';
import {useIsLandscape} from '../hooks/useIsLandscape';
import {cardListProps} from './cardListProps';
import {screenContentStyle} from './Screen';

interface CardGridProps<Item> extends Omit<FlatListProps<Item>, 'renderItem'> {
  renderCard: (item: Item) => ReactElement;
}

/** A virtualised list of cards, in two columns in landscape. */
export function CardGrid<Item>({renderCard, ...listProps}: CardGridProps<Item>): ReactElement {
  const isLandscape = useIsLandscape();
  const columnCount = isLandscape ? 2 : 1;
  return (
    <FlatList
      // FlatList cannot change its column count while mounted.
      key={columnCount}
      {...cardListProps}
      numColumns={columnCount}
      columnWrapperStyle={isLandscape ? styles.row : undefined}
      contentContainerStyle={screenContentStyle}
      keyboardShouldPersistTaps="handled"
      renderItem={({item}) => <View style={isLandscape && styles.cell}>{renderCard(item)}</View>}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  row: {marginHorizontal: -spacing.md / 2},
  cell: {width: '50%', paddingHorizontal: spacing.md / 2},
});
