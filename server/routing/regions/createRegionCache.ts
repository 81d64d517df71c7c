import {LRUCache} from 'lru-cache';
import type {Database} from '../../database/openDatabase';
import {type Network, buildNetwork} from '../network/buildNetwork';
import {decodeWays} from '../network/way';
import {type HeightReader, createHeightReader} from './createHeightReader';

export interface Region {
  /** Every import gets a new id. */
  id: number;
  name: string;
}

export interface LoadedRegions {
  /** Changes whenever one of the regions is imported again. */
  version: string;
  /** The ways of all the regions, so that a path can cross from one into the next. */
  network: Network;
  readHeights: HeightReader;
}

export function listRegions(database: Database): Promise<Region[]> {
  return database.runQuery<Region>('SELECT id, name FROM regions ORDER BY id');
}

/**
 * Returns a function that loads `regions` from the database, unless they are the ones it loaded
 * last.
 */
export function createRegionCache(
  database: Database,
): (regions: Region[]) => Promise<LoadedRegions> {
  const cache = new LRUCache<string, LoadedRegions, string[]>({
    max: 1,
    ignoreFetchAbort: true,
    async fetchMethod(version, _staleValue, {context: names}) {
      // Selecting by name finds a region even if it was replaced after it was listed.
      const rows = await database.runQuery<{ways: Buffer}>(
        `SELECT ways FROM region_ways JOIN regions ON id = region_id
         WHERE name = ANY($names) ORDER BY id DESC, batch_index`,
        {names},
      );
      return {
        version,
        network: buildNetwork(rows.flatMap(row => decodeWays(row.ways))),
        readHeights: await createHeightReader(database, names),
      };
    },
  });
  return regions =>
    cache.forceFetch(regions.map(({id}) => id).join(), {context: regions.map(({name}) => name)});
}
