import type {RideSample} from '@roostline/core/rides/analysis';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Fill, Row} from '../../../components/layout/Row';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {createSpanFocus} from '../../../rides/rideFocus';
import {colors, radii, sizes, spacing} from '../../../theme';
import type {RideView} from '../track/useRideView';
import {PagedList} from './PagedList';

/** A lap or a split. */
export interface SpanRow {
  startT: number;
  endT: number;
  /** Unique in the ride, such as `Lap 3`. */
  title: string;
  number: string;
  time: string;
  /** The length of the bar, from 0 to 1. */
  fraction: number;
  comparison: string;
  isBest: boolean;
}

interface SpanTableProps {
  view: RideView;
  samples: readonly RideSample[];
  headings: Pick<SpanRow, 'number' | 'time' | 'comparison'>;
  rows: readonly SpanRow[];
}

/** Pressing a row focuses the map and the chart on it. */
export function SpanTable({view, samples, headings, rows}: SpanTableProps): ReactElement {
  function renderRow(row: SpanRow): ReactElement {
    const isFocused = view.focus?.id === row.title;
    return (
      <Touchable
        key={row.title}
        aria-label={`${row.title}: ${row.time}, ${row.comparison}`}
        onPress={() =>
          view.setFocus(isFocused ? undefined : createSpanFocus(samples, row.title, row))
        }
        style={[styles.row, isFocused && styles.focused]}>
        <Text color="muted" style={styles.number}>
          {row.number}
        </Text>
        <Text variant="bodyStrong" style={styles.time}>
          {row.time}
        </Text>
        <Fill>
          <View
            style={[styles.bar, row.isBest && styles.bestBar, {width: `${row.fraction * 100}%`}]}
          />
        </Fill>
        <Text
          variant="bodyMedium"
          color={row.isBest ? 'accent' : 'text'}
          align="right"
          style={styles.comparison}>
          {row.comparison}
        </Text>
      </Touchable>
    );
  }

  return (
    <View>
      <Row aria-hidden>
        <Text variant="caption" color="muted" style={styles.number}>
          {headings.number}
        </Text>
        <Text variant="caption" color="muted">
          {headings.time}
        </Text>
        <Fill />
        <Text variant="caption" color="muted">
          {headings.comparison}
        </Text>
      </Row>
      <PagedList items={rows} renderItem={renderRow} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: -10,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.small,
    borderWidth: 2,
    borderColor: colors.transparent,
  },
  focused: {borderColor: colors.accent},
  number: {minWidth: 32},
  time: {minWidth: 56},
  comparison: {minWidth: 66},
  bar: {height: 10, minWidth: 10, borderRadius: 5, backgroundColor: colors.chartBar},
  bestBar: {backgroundColor: colors.accent},
});
