import type {CatalogueInfo} from '@roostline/core/api/catalogue';
import type {Part, PartDetail} from '@roostline/core/catalogue/part';
import type {Database} from '../database/openDatabase';

export type PartRow = Omit<Part, 'tire'> & {tire: Part['tire'] | null};

/** Selects a `PartRow` from catalogue_items. */
export const PART_COLUMNS = `sku, category, brand, name, price, currency,
  availability, is_universal AS "isUniversal", tire`;

function toPart<Row extends PartRow>(row: Row): Omit<Row, 'tire'> & Pick<Part, 'tire'> {
  return {...row, tire: row.tire ?? undefined};
}

export async function findCatalogueInfo(database: Database): Promise<CatalogueInfo | undefined> {
  const [row] = await database.runQuery<{version: string; importedAt: Date; currency: string}>(
    'SELECT version, imported_at AS "importedAt", currency FROM catalogue',
  );
  return row && {...row, importedAt: row.importedAt.toISOString()};
}

/** Keeps the order of `skus`. Includes retired items, and omits unknown SKUs. */
export async function findPartsBySku(database: Database, skus: string[]): Promise<Part[]> {
  const rows = await database.runQuery<PartRow>(
    `SELECT ${PART_COLUMNS} FROM catalogue_items
     WHERE sku = ANY($skus) ORDER BY array_position($skus, sku)`,
    {skus},
  );
  return rows.map(toPart);
}

export async function findPartDetail(
  database: Database,
  sku: string,
): Promise<PartDetail | undefined> {
  const [row] = await database.runQuery<PartRow & Pick<PartDetail, 'description' | 'fitments'>>(
    `SELECT ${PART_COLUMNS}, description, fitments FROM catalogue_items WHERE sku = $sku`,
    {sku},
  );
  return row && toPart(row);
}
