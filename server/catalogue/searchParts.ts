import type {Page} from '@roostline/core/api/catalogue';
import {createBikeKey} from '@roostline/core/catalogue/bikeKey';
import type {Category} from '@roostline/core/catalogue/categories';
import type {Part} from '@roostline/core/catalogue/part';
import {listTaskPhrases} from '@roostline/core/catalogue/taskPhrases';
import type {Bike} from '@roostline/core/records/garage';
import {parseTireSize} from '@roostline/core/tires/tireSize';
import type {Database} from '../database/openDatabase';
import {createPage} from './createPage';
import {createTextQuery} from './createTextQuery';
import {PART_COLUMNS, type PartRow, toPart} from './findParts';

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

/** The three ways in which an item can fit a bike. Each is its own subquery, so that each uses its own index. */
const BIKE_SCOPES = [
  `sku IN (SELECT sku FROM catalogue_fitments WHERE bike_key = $bikeKey
     AND $year::integer BETWEEN coalesce(year_from, 0) AND coalesce(year_to, 9999))`,
  `tire IS NOT NULL AND (tire ->> 'size' = $frontSize AND tire ->> 'position' = 'front'
     OR tire ->> 'size' = $rearSize AND tire ->> 'position' = 'rear')`,
  'is_universal',
];

function getBikeParameters(bike: Bike): Record<string, unknown> {
  return {
    bikeKey: createBikeKey(bike.make, bike.model),
    year: bike.year,
    frontSize: parseTireSize(bike.frontTireSize) ?? '',
    rearSize: parseTireSize(bike.rearTireSize) ?? '',
  };
}

/** Returns the matching items on sale, by name, with universal parts last. */
export async function searchParts(database: Database, search: PartSearch): Promise<Page<Part>> {
  const {bike, category, q = '', task, after, limit} = search;
  const textQuery = createTextQuery([q]);
  const taskQuery = task && createTextQuery(listTaskPhrases(task));
  const conditions = [
    `availability <> 'retired'`,
    category && 'category = $category',
    textQuery && 'search_terms @@ $textQuery::tsquery',
    taskQuery && 'search_terms @@ $taskQuery::tsquery',
    after &&
      '(is_universal, sort_key) > (SELECT is_universal, sort_key FROM catalogue_items WHERE sku = $after)',
  ].filter(Boolean);
  const firstRows = 'ORDER BY is_universal, sort_key LIMIT $rowLimit';
  const subqueries = (bike ? BIKE_SCOPES : ['true']).map(
    scope =>
      `(SELECT * FROM catalogue_items WHERE ${[scope, ...conditions].join(' AND ')} ${firstRows})`,
  );
  const rows = await database.runQuery<PartRow>(
    `SELECT ${PART_COLUMNS} FROM (${subqueries.join(' UNION ALL ')}) AS matches ${firstRows}`,
    {
      ...(bike && getBikeParameters(bike)),
      category,
      textQuery,
      taskQuery,
      after,
      rowLimit: limit + 1,
    },
  );
  return createPage(rows.map(toPart), limit, part => part.sku);
}
