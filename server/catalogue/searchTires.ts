import type {Page} from '@roostline/core/api/page';
import {listSearchSubstrings} from '@roostline/core/catalogue/searchTerms';
import type {Terrain, TireModel, TirePosition, TireUse} from '@roostline/core/tires/tireModel';
import type {Database} from '../database/openDatabase';
import {createPage} from '../http/createPage';
import {PART_COLUMNS, type PartRow} from './findParts';

export interface TireSearch {
  position?: TirePosition;
  /** In canonical spelling. */
  size?: string;
  terrain?: Terrain;
  use?: TireUse;
  q?: string;
  includeRetired: boolean;
  /** The id of the previous page's last model. */
  after?: string;
  limit: number;
}

type TireRow = PartRow & {modelId: string; tire: NonNullable<PartRow['tire']>};

/** The first row of each model supplies the fields that its sizes share. */
function groupIntoModels(rows: TireRow[]): TireModel[] {
  const models = new Map<string, TireModel>();
  for (const {modelId, sku, brand, name, price, availability, tire} of rows) {
    const {size, ...sharedFacts} = tire;
    const model = models.get(modelId) ?? {
      id: modelId,
      brand,
      name,
      ...sharedFacts,
      partSku: sku,
      sizes: [],
      offers: [],
    };
    models.set(modelId, model);
    if (availability !== 'retired') {
      model.sizes.push(size);
      model.offers.push({size, sku, price, isInStock: availability === 'inStock'});
    }
  }
  return [...models.values()];
}

/** Returns the tire models that have a matching size, each with all of its sizes. */
export async function searchTires(
  database: Database,
  {position, size, terrain, use, q = '', includeRetired, after = '', limit}: TireSearch,
): Promise<Page<TireModel>> {
  const patterns = listSearchSubstrings(q).map(substring => `%${substring}%`);
  const facts = JSON.stringify({position, size, terrain: terrain && [terrain], use: use && [use]});
  const rows = await database.runQuery<TireRow>(
    `SELECT ${PART_COLUMNS}, tire_model_id AS "modelId" FROM catalogue_items
     WHERE tire_model_id = ANY(ARRAY(
       SELECT DISTINCT tire_model_id FROM catalogue_items
       WHERE tire_model_id > $after AND tire @> $facts::jsonb AND search_text LIKE ALL($patterns)
         AND ($includeRetired OR availability <> 'retired')
       ORDER BY tire_model_id LIMIT $modelLimit))
     ORDER BY tire_model_id, availability = 'retired', sku`,
    {after, facts, patterns, includeRetired, modelLimit: limit + 1},
  );
  return createPage(groupIntoModels(rows), limit, model => model.id);
}
