import {hash} from 'node:crypto';
import {splitIntoBatches} from '@roostline/core/arrays/splitIntoBatches';
import {createBikeKey} from '@roostline/core/catalogue/bikeKey';
import {formatPartName} from '@roostline/core/catalogue/part';
import {createSearchText} from '@roostline/core/catalogue/searchTerms';
import type {Transaction} from 'sequelize';
import type {Database} from '../database/openDatabase';
import type {Feed, FeedItem} from './feed/parseFeed';
import {type FitmentKey, createTireKey} from './partIndex';

const BATCH_SIZE = 2000;
const MIN_YEAR = 0;
const MAX_YEAR = 9999;

export interface ImportSummary {
  tireCount: number;
  partCount: number;
  /** Items that are new or differ from the previous import. */
  changedCount: number;
  retiredCount: number;
}

interface HashedItem {
  item: FeedItem;
  contentHash: string;
}

const UPSERT_ITEMS = `
  INSERT INTO catalogue_items SELECT * FROM json_populate_recordset(NULL::catalogue_items, $rows)
  ON CONFLICT (sku) DO UPDATE SET
    (sku, category, brand, name, price, currency, availability, is_universal, tire_model_id,
     tire, description, fitments, search_text, fitment_keys, content_hash) = ROW(excluded.*)`;

const UPSERT_CATALOGUE = `
  INSERT INTO catalogue (imported_at, currency) VALUES ($importedAt, $currency)
  ON CONFLICT (is_only_row) DO UPDATE SET imported_at = $importedAt, currency = $currency,
    version = CASE WHEN $hasChanged THEN excluded.version ELSE catalogue.version END`;

/** `bikeKeys` memoises `createBikeKey`, since a feed repeats a few bikes on most of its rows. */
function listFitmentKeys({tire, fitments}: FeedItem, bikeKeys: Map<string, string>): FitmentKey[] {
  if (tire) {
    return [[createTireKey(tire.position, tire.size), MIN_YEAR, MAX_YEAR]];
  }
  return fitments.map(({make, model, yearFrom = MIN_YEAR, yearTo = MAX_YEAR}) => {
    const bikeName = `${make}\t${model}`;
    const bikeKey = bikeKeys.get(bikeName) ?? createBikeKey(make, model);
    bikeKeys.set(bikeName, bikeKey);
    return [bikeKey, yearFrom, yearTo];
  });
}

function toItemRow({item, contentHash}: HashedItem, bikeKeys: Map<string, string>): object {
  const {sku, tire} = item;
  const tireWords = tire ? ['tires', tire.position, ...tire.terrain, ...tire.use] : [];
  return {
    sku,
    category: item.category,
    brand: item.brand,
    name: item.name,
    price: item.price,
    currency: item.currency,
    availability: item.isInStock ? 'inStock' : 'outOfStock',
    is_universal: item.isUniversal,
    tire_model_id: item.tireModelId,
    tire,
    description: item.description,
    fitments: item.fitments,
    search_text: createSearchText([formatPartName(item), sku, ...tireWords].join(' ')),
    fitment_keys: listFitmentKeys(item, bikeKeys),
    content_hash: contentHash,
  };
}

async function writeItems(
  database: Database,
  items: HashedItem[],
  transaction: Transaction,
): Promise<void> {
  const bikeKeys = new Map<string, string>();
  for (const batch of splitIntoBatches(items, BATCH_SIZE)) {
    const rows = batch.map(item => toItemRow(item, bikeKeys));
    await database.runQuery(UPSERT_ITEMS, {rows: JSON.stringify(rows)}, transaction);
  }
}

/** Maps the SKU of each item on sale to its content hash. */
async function readContentHashes(
  database: Database,
  transaction: Transaction,
): Promise<Map<string, string>> {
  const rows = await database.runQuery<{sku: string; content_hash: string}>(
    `SELECT sku, content_hash FROM catalogue_items WHERE availability <> 'retired'`,
    {},
    transaction,
  );
  return new Map(rows.map(row => [row.sku, row.content_hash]));
}

/**
 * Replaces the catalogue with a feed in one transaction. Only changed items are written, and
 * missing ones are retired.
 */
export function importCatalogue(
  database: Database,
  {items, currency}: Feed,
  importedAt: Date,
): Promise<ImportSummary> {
  const feedSkus = new Set(items.map(item => item.sku));
  const tireCount = items.filter(item => item.tire).length;

  return database.sequelize.transaction(async transaction => {
    // Serialises imports without blocking readers.
    await database.runQuery('LOCK TABLE catalogue IN EXCLUSIVE MODE', {}, transaction);
    const storedHashes = await readContentHashes(database, transaction);
    const changedItems = items
      .map(item => ({item, contentHash: hash('sha256', JSON.stringify(item), 'base64url')}))
      .filter(({item, contentHash}) => contentHash !== storedHashes.get(item.sku));
    const retiredSkus = [...storedHashes.keys()].filter(sku => !feedSkus.has(sku));
    const hasChanged = changedItems.length > 0 || retiredSkus.length > 0;

    await writeItems(database, changedItems, transaction);
    await database.runQuery(
      `UPDATE catalogue_items SET availability = 'retired' WHERE sku = ANY($retiredSkus)`,
      {retiredSkus},
      transaction,
    );
    await database.runQuery(UPSERT_CATALOGUE, {importedAt, currency, hasChanged}, transaction);
    return {
      tireCount,
      partCount: items.length - tireCount,
      changedCount: changedItems.length,
      retiredCount: retiredSkus.length,
    };
  });
}
