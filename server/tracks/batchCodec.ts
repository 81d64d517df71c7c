import type {TrackPoint} from '@roostline/core/geo/point';
import {fromDeltaColumns, toDeltaColumns} from '@roostline/core/tracks/deltaColumns';
import {compressJson, decompressJson} from './compressJson';

export function encodeBatch(points: TrackPoint[]): Promise<Buffer> {
  return compressJson(toDeltaColumns(points));
}

export async function decodeBatch(bytes: Buffer): Promise<TrackPoint[]> {
  return fromDeltaColumns(await decompressJson(bytes));
}
