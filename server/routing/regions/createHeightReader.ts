import type {GeoPoint} from '@roostline/core/geo/point';
import {LRUCache} from 'lru-cache';
import type {Database} from '../../database/openDatabase';
import {type ElevationBlock, getCell, interpolateHeight} from './elevationGrid';

const MAX_CACHED_BYTES = 64 * 1024 * 1024;

/** Metres above sea level for each of a list of points; undefined where unknown. */
export type Heights = (number | undefined)[];
export type HeightReader = (points: readonly GeoPoint[]) => Promise<Heights>;

export async function createHeightReader(
  database: Database,
  regionNames: string[],
): Promise<HeightReader> {
  const cellRows = await database.runQuery<{cell: number}>(
    'SELECT cell FROM elevation_blocks JOIN regions ON id = region_id WHERE name = ANY($regionNames)',
    {regionNames},
  );
  const storedCells = new Set(cellRows.map(row => row.cell));
  const blocks = new LRUCache<number, Buffer>({
    maxSize: MAX_CACHED_BYTES,
    sizeCalculation: samples => samples.length,
    ignoreFetchAbort: true,
    async fetchMethod(cell) {
      // Where regions overlap, the finest grid wins, then the latest import.
      const [block] = await database.runQuery<ElevationBlock>(
        `SELECT samples FROM elevation_blocks WHERE cell = $cell
         ORDER BY octet_length(samples) DESC, region_id DESC LIMIT 1`,
        {cell},
      );
      return block?.samples;
    },
  });

  return async points => {
    // Grouping by cell reads each block once, in whatever order the points come.
    const indexesByCell = new Map<number, number[]>();
    points.forEach((point, index) => {
      const cell = getCell(point);
      if (storedCells.has(cell)) {
        const indexes = indexesByCell.get(cell) ?? [];
        indexes.push(index);
        indexesByCell.set(cell, indexes);
      }
    });
    const heights = new Array<number | undefined>(points.length).fill(undefined);
    for (const [cell, indexes] of indexesByCell) {
      const samples = await blocks.fetch(cell);
      for (const index of indexes) {
        heights[index] = samples && interpolateHeight(samples, points[index]!);
      }
    }
    return heights;
  };
}
