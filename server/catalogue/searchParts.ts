import type {Page} from '@roostline/core/api/page';
import {createBikeKey} from '@roostline/core/catalogue/bikeKey';
import type {Category} from '@roostline/core/catalogue/categories';
import type {Part} from '@roostline/core/catalogue/part';
import {listSearchSubstrings} from '@roostline/core/catalogue/searchTerms';
import {listTaskPhrases} from '@roostline/core/catalogue/taskPhrases';
import type {Bike} from '@roostline/core/records/garage';
import {getBikeTireSize} from '@roostline/core/tires/tireHistory';
import {TIRE_POSITIONS} from '@roostline/core/tires/tireModel';
import {parseTireSize} from '@roostline/core/tires/tireSize';
import type {Database} from '../database/openDatabase';
import {createPage} from '../http/createPage';
import {findPartsBySku} from './findParts';
import {type IndexEntry, type PartIndex, createTireKey} from './partIndex';

export interface PartSearch {
  bike?: Bike;
  category?: Category;
  q?: string;
  /** A maintenance task, such as "Fork service". */
  task?: string;
  /** The SKU of the previous page's last part. */
  after?: string;
  limit: number;
}

/** Returns the bike's own parts, its tires and the universal parts, in rank order. */
function listBikeEntries(index: PartIndex, bike: Bike): IndexEntry[] {
  const tireKeys = TIRE_POSITIONS.map(position =>
    createTireKey(position, parseTireSize(getBikeTireSize(bike, position)) ?? ''),
  );
  const entries = new Set<IndexEntry>();
  for (const key of [createBikeKey(bike.make, bike.model), ...tireKeys]) {
    for (const {entry, yearFrom, yearTo} of index.fitmentsByKey.get(key) ?? []) {
      if (bike.year >= yearFrom && bike.year <= yearTo) {
        entries.add(entry);
      }
    }
  }
  return [...entries]
    .sort((first, second) => first.rank - second.rank)
    .concat(index.universalEntries);
}

/** Returns a predicate that accepts an entry matching any one of `phrases`. */
function createTextFilter(phrases: string[]): (entry: IndexEntry) => boolean {
  const alternatives = phrases.map(listSearchSubstrings);
  return ({searchText}) =>
    alternatives.some(substrings => substrings.every(substring => searchText.includes(substring)));
}

export async function searchParts(
  database: Database,
  index: PartIndex,
  {bike, category, q = '', task = '', after = '', limit}: PartSearch,
): Promise<Page<Part>> {
  const matchesText = createTextFilter([q]);
  const matchesTask = createTextFilter(listTaskPhrases(task));
  const afterRank = index.ranksBySku.get(after) ?? -1;
  const skus: string[] = [];
  for (const entry of bike ? listBikeEntries(index, bike) : index.allEntries) {
    const matchesCategory = category === undefined || entry.category === category;
    if (entry.rank > afterRank && matchesCategory && matchesText(entry) && matchesTask(entry)) {
      skus.push(entry.sku);
    }
    if (skus.length > limit) {
      break;
    }
  }
  return createPage(await findPartsBySku(database, skus), limit, part => part.sku);
}
