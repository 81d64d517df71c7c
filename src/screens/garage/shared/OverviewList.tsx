import type {ReactElement, ReactNode} from 'react';
import {FlatList, type FlatListProps, ScrollView, StyleSheet, View} from 'react-native';
import {useIsLandscape} from '../../../components/hooks/useIsLandscape';
import {cardListProps} from '../../../components/layout/cardListProps';
import {screenContentStyle} from '../../../components/layout/Screen';
import {spacing} from '../../../theme';

// The overview and the list header leave room for no more.
const INITIAL_ITEM_COUNT = 2;

interface OverviewListProps<Item> extends Pick<
  FlatListProps<Item>,
  'data' | 'renderItem' | 'keyExtractor' | 'ListFooterComponent'
> {
  /** Scrolls away above the list in portrait, and has its own pane in landscape. */
  overview: ReactNode;
  listHeader?: ReactNode;
  /** Hides the overview in portrait, where it would push the results under the keyboard. */
  isSearching?: boolean;
}

export function OverviewList<Item>({
  overview,
  listHeader,
  isSearching,
  ...listProps
}: OverviewListProps<Item>): ReactElement {
  const isLandscape = useIsLandscape();
  const header = (
    <View style={styles.header}>
      {!isLandscape && !isSearching && overview}
      {listHeader}
    </View>
  );
  return (
    <View style={styles.panes}>
      {isLandscape && (
        <ScrollView
          tabIndex={0}
          style={styles.pane}
          contentContainerStyle={[screenContentStyle, styles.overview]}>
          {overview}
        </ScrollView>
      )}
      <FlatList
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        style={styles.pane}
        contentContainerStyle={screenContentStyle}
        ListHeaderComponent={isLandscape && !listHeader ? null : header}
        {...cardListProps}
        initialNumToRender={INITIAL_ITEM_COUNT}
        {...listProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panes: {flex: 1, flexDirection: 'row'},
  pane: {flex: 1},
  overview: {paddingRight: 0, paddingBottom: spacing.sm},
  header: {gap: spacing.md},
});
