import type {Category} from '@roostline/core/catalogue/categories';
import type {TirePosition} from '@roostline/core/tires/tireModel';
import type {Database} from '../database/openDatabase';
import {findCatalogueInfo} from './findParts';

/** `key` is a bike key or a tire key. Both years are inclusive. */
export type FitmentKey = [key: string, yearFrom: number, yearTo: number];

export interface IndexEntry {
  /** The index in the result order: by name, with universal parts last. */
  rank: number;
  sku: string;
  category: Category;
  searchText: string;
}

/** The items on sale, each list in rank order. */
export interface PartIndex {
  allEntries: IndexEntry[];
  universalEntries: IndexEntry[];
  fitmentsByKey: Map<string, {entry: IndexEntry; yearFrom: number; yearTo: number}[]>;
  /** Includes retired items, so that a page cursor stays valid after an import. */
  ranksBySku: Map<string, number>;
}

interface IndexRow extends Omit<IndexEntry, 'rank'> {
  isRetired: boolean;
  isUniversal: boolean;
  fitmentKeys: FitmentKey[];
}

export function createTireKey(position: TirePosition, size: string): string {
  return `${position} ${size}`;
}

function addEntry(index: PartIndex, row: IndexRow, rank: number): void {
  const entry = {rank, sku: row.sku, category: row.category, searchText: row.searchText};
  index.allEntries.push(entry);
  if (row.isUniversal) {
    index.universalEntries.push(entry);
  }
  for (const [key, yearFrom, yearTo] of row.fitmentKeys) {
    const fitments = index.fitmentsByKey.get(key) ?? [];
    fitments.push({entry, yearFrom, yearTo});
    index.fitmentsByKey.set(key, fitments);
  }
}

async function loadPartIndex(database: Database): Promise<PartIndex> {
  const rows = await database.runQuery<IndexRow>(
    `SELECT sku, category, search_text AS "searchText", fitment_keys AS "fitmentKeys",
       is_universal AS "isUniversal", availability = 'retired' AS "isRetired"
     FROM catalogue_items ORDER BY is_universal, lower(name) COLLATE "C", sku`,
  );
  const index: PartIndex = {
    allEntries: [],
    universalEntries: [],
    fitmentsByKey: new Map(),
    ranksBySku: new Map(),
  };
  for (const [rank, row] of rows.entries()) {
    index.ranksBySku.set(row.sku, rank);
    if (!row.isRetired) {
      addEntry(index, row, rank);
    }
  }
  return index;
}

/**
 * Returns a function that gives the index of the current catalogue version. Each instance derives
 * its own copy.
 */
export function createPartIndexCache(database: Database): () => Promise<PartIndex> {
  let cached: {version: string | undefined; index: Promise<PartIndex>} | undefined;
  return async () => {
    const version = (await findCatalogueInfo(database))?.version;
    if (!cached || cached.version !== version) {
      const index = loadPartIndex(database).catch((error: unknown) => {
        cached = undefined;
        throw error;
      });
      cached = {version, index};
    }
    return cached.index;
  };
}
