import {v5 as createUuidV5} from 'uuid';

/**
 * Returns the same id on every phone for the same `parentId` and `name`, so that concurrent
 * creations merge. A rider's single record of a kind (settings, cart) has the id `deriveId(userId,
 * kind)`.
 */
export function deriveId(parentId: string, name: string): string {
  return createUuidV5(name, parentId);
}
