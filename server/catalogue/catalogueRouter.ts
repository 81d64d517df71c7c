import {MAX_TIRES_PER_PAGE} from '@roostline/core/api/catalogue';
import {CATEGORIES} from '@roostline/core/catalogue/categories';
import {createTextField, idField} from '@roostline/core/records/fields';
import type {Bike} from '@roostline/core/records/garage';
import {MAX_CART_ITEMS, cartItemSchema} from '@roostline/core/records/parts';
import {TERRAINS, TIRE_POSITIONS, TIRE_USES} from '@roostline/core/tires/tireModel';
import {tireSizeSchema} from '@roostline/core/tires/tireSize';
import {Router} from 'express';
import {z} from 'zod';
import type {ServerContext} from '../context';
import type {Database} from '../database/openDatabase';
import {createNotFoundError} from '../http/HttpError';
import {parseInput} from '../http/parseInput';
import {findRecords} from '../records/findRecords';
import {findCatalogueInfo, findPartDetail, findPartsBySku} from './findParts';
import {createPartIndexCache} from './partIndex';
import {searchParts} from './searchParts';
import {searchTires} from './searchTires';

const skuField = cartItemSchema.shape.sku;
const searchTextField = createTextField(100).optional();
const limitField = z.coerce.number().int().min(1);

export const tireQuerySchema = z.object({
  position: z.enum(TIRE_POSITIONS).optional(),
  size: tireSizeSchema.optional(),
  terrain: z.enum(TERRAINS).optional(),
  use: z.enum(TIRE_USES).optional(),
  q: searchTextField,
  includeRetired: z.stringbool().default(false),
  after: createTextField(200).optional(),
  limit: limitField.max(MAX_TIRES_PER_PAGE).default(100),
});

export const partQuerySchema = z.object({
  bikeId: idField.optional(),
  category: z.enum(CATEGORIES).optional(),
  q: searchTextField,
  task: searchTextField,
  /** Comma-separated. Replaces the search with a lookup. */
  skus: z
    .string()
    .transform(text => text.split(','))
    .pipe(z.array(skuField).max(MAX_CART_ITEMS))
    .optional(),
  after: skuField.optional(),
  limit: limitField.max(100).default(30),
});

async function requireOwnBike(database: Database, ownerId: string, id: string): Promise<Bike> {
  const [bike] = await findRecords(database, 'bikes', {where: {id, ownerId}});
  if (!bike) {
    throw createNotFoundError('That bike');
  }
  return bike;
}

export function createCatalogueRouter({database}: ServerContext): Router {
  const getPartIndex = createPartIndexCache(database);
  return Router()
    .get('/catalogue', async (_request, response) => {
      response.json({catalogue: (await findCatalogueInfo(database)) ?? null});
    })
    .get('/tires', async (request, response) => {
      response.json(await searchTires(database, parseInput(tireQuerySchema, request.query)));
    })
    .get('/parts', async (request, response) => {
      const {bikeId, skus, ...search} = parseInput(partQuerySchema, request.query);
      if (skus) {
        response.json({items: await findPartsBySku(database, skus), next: null});
        return;
      }
      const bike = bikeId
        ? await requireOwnBike(database, response.locals.userId, bikeId)
        : undefined;
      response.json(await searchParts(database, await getPartIndex(), {...search, bike}));
    })
    .get('/parts/:sku', async (request, response) => {
      const {sku} = parseInput(z.object({sku: skuField}), request.params);
      const part = await findPartDetail(database, sku);
      if (!part) {
        throw createNotFoundError('That part');
      }
      response.json(part);
    });
}
