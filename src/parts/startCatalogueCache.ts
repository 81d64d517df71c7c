import {
  MAX_TIRES_PER_PAGE,
  catalogueInfoSchema,
  catalogueStatusSchema,
  tirePageSchema,
} from '@roostline/core/api/catalogue';
import {tireModelSchema} from '@roostline/core/tires/tireModel';
import {z} from 'zod';
import type {AccountContext} from '../account/accountContext';
import {downloadAllPages} from './downloadAllPages';
import {type ResourceCache, startResourceCache} from './startResourceCache';

const tireCatalogueSchema = z.object({
  /** Null when the server has no catalogue. */
  info: catalogueInfoSchema.nullable(),
  /** Includes retired models, which name the tires fitted earlier. */
  tires: z.array(tireModelSchema),
});

export type TireCatalogue = z.output<typeof tireCatalogueSchema>;
export type CatalogueCache = ResourceCache<TireCatalogue>;

export function startCatalogueCache(account: AccountContext): CatalogueCache {
  const {api} = account;
  return startResourceCache(account, {
    fileName: 'tire-catalogue.json',
    schema: tireCatalogueSchema,
    async downloadValue(cachedCatalogue, signal) {
      const {catalogue: info} = await api.sendRequest({
        method: 'GET',
        path: '/catalogue',
        schema: catalogueStatusSchema,
        signal,
      });
      if (!info) {
        return {info, tires: []};
      }
      if (info.version === cachedCatalogue?.info?.version) {
        const isSameImport = info.importedAt === cachedCatalogue.info.importedAt;
        return isSameImport ? cachedCatalogue : {...cachedCatalogue, info};
      }
      const tires = await downloadAllPages(api, {
        path: '/tires',
        query: {includeRetired: 'true', limit: MAX_TIRES_PER_PAGE},
        schema: tirePageSchema,
        signal,
      });
      return {info, tires};
    },
  });
}
