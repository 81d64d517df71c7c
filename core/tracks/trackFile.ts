import type {TrackPoint} from '../geo/point';
import {type FixedPointRow, fromFixedPointRow, toFixedPointRow} from './fixedPoint';

const INTEGER = '-?(?:0|[1-9]\\d*)';
const COMPLETE_ROW = new RegExp(
  `\\[(?:${INTEGER},){3}(?:(?:${INTEGER}|null),){3}${INTEGER}\\]`,
  'g',
);

/**
 * Encodes one JSON row per line. Each starts with its newline, so an append after a torn write
 * begins a new line.
 */
export function encodeTrackLines(points: readonly TrackPoint[]): string {
  return points.map(point => `\n${JSON.stringify(toFixedPointRow(point))}`).join('');
}

/** Decodes a track file, skipping torn lines and the duplicates that a retried append leaves. */
export function decodeTrackFile(text: string): TrackPoint[] {
  const rows: FixedPointRow[] = JSON.parse(`[${text.match(COMPLETE_ROW)?.join(',') ?? ''}]`);
  const points: TrackPoint[] = [];
  let previousTime = -Infinity;
  for (const row of rows) {
    if (row[0] > previousTime) {
      points.push(fromFixedPointRow(row));
      previousTime = row[0];
    }
  }
  return points;
}
