import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {SearchField, type SearchFieldProps} from '../../../components/forms/SearchField';
import {screenContentStyle} from '../../../components/layout/Screen';
import {spacing} from '../../../theme';

/** Stays above the scrolling results, so that it keeps the focus while they change. */
export function PartSearchBar(props: Omit<SearchFieldProps, 'label'>): ReactElement {
  return (
    <View style={styles.bar}>
      <SearchField label="Search parts" {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {...screenContentStyle, flexGrow: 0, paddingBottom: spacing.sm},
});
