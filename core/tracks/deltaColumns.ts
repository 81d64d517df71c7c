import type {TrackPoint} from '../geo/point';
import {type FixedPointRow, fromFixedPointRow, toFixedPointRow} from './fixedPoint';

/**
 * One array per field of `FixedPointRow`. Each value is the difference from the last non-null one.
 */
export type DeltaColumns = (number | null)[][];

const COLUMN_COUNT: FixedPointRow['length'] = 7;

/**
 * Deltas are small and repetitive: a fifth of the size of point objects as JSON, and they deflate
 * well.
 */
export function toDeltaColumns(points: readonly TrackPoint[]): DeltaColumns {
  const rows = points.map(toFixedPointRow);
  return Array.from({length: COLUMN_COUNT}, (_, columnIndex) => {
    let previous = 0;
    return rows.map(row => {
      const value = row[columnIndex] ?? null;
      const delta = value === null ? null : value - previous;
      previous = value ?? previous;
      return delta;
    });
  });
}

export function fromDeltaColumns(deltaColumns: DeltaColumns): TrackPoint[] {
  const columns = deltaColumns.map(deltas => {
    let total = 0;
    return deltas.map(delta => (delta === null ? null : (total += delta)));
  });
  const [times = []] = columns;
  return times.map((_, rowIndex) =>
    fromFixedPointRow(columns.map(column => column[rowIndex]) as FixedPointRow),
  );
}
