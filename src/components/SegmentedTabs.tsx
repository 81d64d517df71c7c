import type {ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {colors, radii, sizes, spacing} from '../theme';
import {useDeferredItems} from './Deferred';
import {Text} from './Text';
import {Touchable} from './Touchable';

const FIRST_FRAME_TAB_COUNT = 5;

export interface SegmentedTabsProps<Value> {
  options: readonly {value: Value; label: string}[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Scrolls horizontally when the labels do not fit. */
export function SegmentedTabs<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedTabsProps<Value>): ReactElement {
  const mountedOptions = useDeferredItems(options, FIRST_FRAME_TAB_COUNT);
  return (
    <View style={styles.frame}>
      <ScrollView
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tabs}>
        {mountedOptions.map(option => (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={option.value === value}
            onPress={() => onChange(option.value)}
            style={[styles.tab, option.value === value && styles.selected]}>
            <Text
              variant="bodyStrong"
              color={option.value === value ? 'accent' : 'muted'}
              numberOfLines={1}>
              {option.label}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    padding: 3,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.inset,
  },
  tabs: {flexGrow: 1},
  tab: {
    flexGrow: 1,
    minHeight: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: 12,
  },
  selected: {backgroundColor: colors.card},
});
