import type {MapLayer} from '@roostline/core/api/config';
import {Router} from 'express';
import {LRUCache} from 'lru-cache';
import {z} from 'zod';
import type {ServerContext} from '../../server/context';
import {createRegionCache, listRegions} from '../../server/routing/regions/createRegionCache';
import type {Environment} from '../../server/settings';
import {PRACTICE_REGION_NAME} from '../practiceArea/writeRegionFiles';
import type {TerrainStyle} from './paintTerrain';
import {renderTile} from './renderTile';

const MAX_ZOOM = 17;
const MAX_CACHED_TILES = 3000;

const LAYERS = [
  {id: 'practice-topo', name: 'Topographic', style: 'topographic', allowsPrecaching: true},
  {id: 'practice-satellite', name: 'Satellite', style: 'satellite', allowsPrecaching: true},
  {id: 'practice-relief', name: 'Relief', style: 'relief', allowsPrecaching: false},
] satisfies (Partial<MapLayer> & {style: TerrainStyle})[];

const tileIndex = z.coerce.number().int().min(0);
const tileSchema = z
  .object({z: tileIndex.max(MAX_ZOOM), x: tileIndex, y: tileIndex})
  .refine(tile => Math.max(tile.x, tile.y) < 2 ** tile.z);

export function getTileSettings(tilesUrl: string): Environment {
  const layers = LAYERS.map(({style, ...layer}): MapLayer => ({
    ...layer,
    kind: style === 'satellite' ? 'satellite' : 'topographic',
    urlTemplate: `${tilesUrl}/${layer.id}/{z}/{x}/{y}.jpg`,
    minZoom: 0,
    maxZoom: MAX_ZOOM,
    credit: 'Practice map · © OpenStreetMap contributors',
  }));
  return {MAP_LAYERS: JSON.stringify(layers)};
}

export function createTileRouter({database}: ServerContext): Router {
  const loadRegions = createRegionCache(database);
  const images = new LRUCache<string, Buffer>({max: MAX_CACHED_TILES});

  return Router().get('/:layerId/:z/:x/:y.jpg', async (request, response) => {
    // Browsers revalidate each tile, so a newly imported region shows at once.
    response.set({'Access-Control-Allow-Origin': '*', 'Cache-Control': 'no-cache'});
    const layer = LAYERS.find(({id}) => id === request.params.layerId);
    const tile = tileSchema.safeParse(request.params).data;
    if (!layer || !tile) {
      response.sendStatus(404);
      return;
    }
    // The practice area is drawn from its generator, whether or not it has been imported.
    const regions = await loadRegions(
      (await listRegions(database)).filter(({name}) => name !== PRACTICE_REGION_NAME),
    );
    const key = regions.version + request.path;
    const image = images.get(key) ?? (await renderTile(tile, layer.style, regions));
    images.set(key, image);
    response.type('jpeg').send(image);
  });
}
