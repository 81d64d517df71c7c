import {createHash, hash} from 'node:crypto';
import {createBikeKey} from '@roostline/core/catalogue/bikeKey';
import {formatPartName} from '@roostline/core/catalogue/part';
import {listIndexTerms} from '@roostline/core/catalogue/searchTerms';
import type {Transaction} from 'sequelize';
import type {Database} from '../database/openDatabase';
import type {Feed, FeedItem} from './feed/parseFeed';

const BATCH_SIZE = 5000;

export interface ImportSummary {
  tireCount: number;
  partCount: number;
  /** Items that are new or differ from the previous import. */
  changedCount: number;
  retiredCount: number;
}

type HashedItem = FeedItem & {contentHash: string};

const UPSERT_ITEMS = `
  INSERT INTO catalogue_items SELECT * FROM json_populate_recordset(NULL::catalogue_items, $rows)
  ON CONFLICT (sku) DO UPDATE SET
    (sku, category, brand, name, price_minor, currency, availability, is_universal,
     tire_model_id, tire, sort_key, search_terms) = ROW(excluded.*)`;

const UPSERT_DETAILS = `
  INSERT INTO catalogue_details SELECT * FROM json_populate_recordset(NULL::catalogue_details, $rows)
  ON CONFLICT (sku) DO UPDATE SET (sku, description, fitments, content_hash) = ROW(excluded.*)`;

const INSERT_FITMENTS = `
  INSERT INTO catalogue_fitments SELECT * FROM json_populate_recordset(NULL::catalogue_fitments, $rows)`;

function toItemRow(item: HashedItem): object {
  const {sku, tire} = item;
  const tireWords = tire ? ['tires', tire.position, ...tire.terrain, ...tire.use] : [];
  return {
    sku,
    category: item.category,
    brand: item.brand,
    name: item.name,
    price_minor: item.priceMinor,
    currency: item.currency,
    availability: item.isInStock ? 'inStock' : 'outOfStock',
    is_universal: item.isUniversal,
    tire_model_id: item.tireModelId,
    tire,
    sort_key: `${item.name.toLowerCase()}\t${sku}`,
    search_terms: listIndexTerms([formatPartName(item), sku, ...tireWords].join(' ')).join(' '),
  };
}

function toDetailRow({sku, description, fitments, contentHash}: HashedItem): object {
  return {sku, description, fitments, content_hash: contentHash};
}

function toFitmentRows({sku, fitments}: HashedItem): object[] {
  return fitments.map(({make, model, yearFrom, yearTo}) => ({
    sku,
    bike_key: createBikeKey(make, model),
    year_from: yearFrom,
    year_to: yearTo,
  }));
}

async function writeItems(
  database: Database,
  items: HashedItem[],
  transaction: Transaction,
): Promise<void> {
  const writeRows = (sql: string, rows: object[]): Promise<unknown> =>
    database.runQuery(sql, {rows: JSON.stringify(rows)}, transaction);
  for (let offset = 0; offset < items.length; offset += BATCH_SIZE) {
    const batch = items.slice(offset, offset + BATCH_SIZE);
    await writeRows(UPSERT_ITEMS, batch.map(toItemRow));
    await writeRows(UPSERT_DETAILS, batch.map(toDetailRow));
    await writeRows(INSERT_FITMENTS, batch.flatMap(toFitmentRows));
  }
}

/** Maps the SKU of each item on sale to its content hash. */
async function readContentHashes(
  database: Database,
  transaction: Transaction,
): Promise<Map<string, string>> {
  const rows = await database.runQuery<{sku: string; content_hash: string}>(
    `SELECT sku, content_hash FROM catalogue_details JOIN catalogue_items USING (sku)
     WHERE availability <> 'retired'`,
    {},
    transaction,
  );
  return new Map(rows.map(row => [row.sku, row.content_hash]));
}

function calculateVersion(items: HashedItem[]): string {
  const versionHash = createHash('sha256');
  items.forEach(item => versionHash.update(item.contentHash));
  return versionHash.digest('base64url');
}

/** Replaces the catalogue with `feed` in one transaction. Only changed items are written, and missing ones are retired. */
export function importCatalogue(
  database: Database,
  feed: Feed,
  importedAt: Date,
): Promise<ImportSummary> {
  const items = feed.items.map(item => ({
    ...item,
    contentHash: hash('sha256', JSON.stringify(item), 'base64url'),
  }));
  const feedSkus = new Set(items.map(item => item.sku));

  return database.sequelize.transaction(async transaction => {
    const runStatement = (sql: string, bind?: Record<string, unknown>): Promise<unknown> =>
      database.runQuery(sql, bind, transaction);
    // Serialises imports without blocking readers.
    await runStatement('LOCK TABLE catalogue IN EXCLUSIVE MODE');

    const storedHashes = await readContentHashes(database, transaction);
    const changedItems = items.filter(item => item.contentHash !== storedHashes.get(item.sku));
    const replacedSkus = changedItems.map(item => item.sku).filter(sku => storedHashes.has(sku));
    const retiredSkus = [...storedHashes.keys()].filter(sku => !feedSkus.has(sku));

    await runStatement(
      `UPDATE catalogue_items SET availability = 'retired' WHERE sku = ANY($retiredSkus)`,
      {retiredSkus},
    );
    await runStatement('DELETE FROM catalogue_fitments WHERE sku = ANY($skus)', {
      skus: replacedSkus.concat(retiredSkus),
    });
    await writeItems(database, changedItems, transaction);
    await runStatement('DELETE FROM catalogue');
    await runStatement(
      'INSERT INTO catalogue (version, imported_at, currency) VALUES ($version, $importedAt, $currency)',
      {version: calculateVersion(items), importedAt, currency: feed.currency},
    );
    if (changedItems.length > 0) {
      // Otherwise searches are slow until autovacuum has run.
      await runStatement(`SELECT gin_clean_pending_list('catalogue_items_search')`);
      await runStatement('ANALYZE catalogue_items, catalogue_fitments');
    }

    const tireCount = items.filter(item => item.tire).length;
    return {
      tireCount,
      partCount: items.length - tireCount,
      changedCount: changedItems.length,
      retiredCount: retiredSkus.length,
    };
  });
}
