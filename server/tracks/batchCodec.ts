import type {TrackPoint} from '@roostline/core/geo/point';
import {
  type FixedPointRow,
  fromFixedPointRow,
  toFixedPointRow,
} from '@roostline/core/tracks/fixedPoint';
import {compressJson, decompressJson} from './compressJson';

type DeltaColumn = (number | null)[];

const COLUMN_COUNT: FixedPointRow['length'] = 7;

/** Stores each field as a column of deltas, which are small and repetitive and so deflate well. */
export function encodeBatch(points: TrackPoint[]): Promise<Buffer> {
  const rows = points.map(toFixedPointRow);
  const columns = Array.from({length: COLUMN_COUNT}, (_, columnIndex): DeltaColumn => {
    let previous = 0;
    return rows.map(row => {
      const value = row[columnIndex] ?? null;
      const delta = value === null ? null : value - previous;
      previous = value ?? previous;
      return delta;
    });
  });
  return compressJson(columns);
}

export async function decodeBatch(bytes: Buffer): Promise<TrackPoint[]> {
  const columns = (await decompressJson<DeltaColumn[]>(bytes)).map(deltas => {
    let total = 0;
    return deltas.map(delta => (delta === null ? null : (total += delta)));
  });
  const [times = []] = columns;
  return times.map((_, rowIndex) =>
    fromFixedPointRow(columns.map(column => column[rowIndex]) as FixedPointRow),
  );
}
