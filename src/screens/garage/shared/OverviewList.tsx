import type {ReactElement, ReactNode} from 'react';
import {type FlatListProps, StyleSheet, View} from 'react-native';
import {useIsLandscape} from '../../../components/hooks/useIsLandscape';
import {CardList} from '../../../components/layout/CardList';
import {SplitPanes} from '../../../components/layout/SplitPanes';
import {spacing} from '../../../theme';

// The overview and the list header leave room for no more.
export const INITIAL_ITEM_COUNT = 2;

interface OverviewListProps<Item> extends Pick<
  FlatListProps<Item>,
  | 'data'
  | 'renderItem'
  | 'keyExtractor'
  | 'initialNumToRender'
  | 'maxToRenderPerBatch'
  | 'ListFooterComponent'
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
    <SplitPanes side={overview}>
      <CardList
        tabIndex={0}
        ListHeaderComponent={isLandscape && !listHeader ? null : header}
        initialNumToRender={INITIAL_ITEM_COUNT}
        {...listProps}
      />
    </SplitPanes>
  );
}

const styles = StyleSheet.create({header: {gap: spacing.md}});
