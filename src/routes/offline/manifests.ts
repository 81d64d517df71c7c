import {splitIntoBatches} from '@roostline/core/arrays/splitIntoBatches';
import type {TileKey} from '@roostline/core/routes/corridor';
import type {AccountContext} from '../../account/accountContext';
import {readJsonFile, writeJsonFile} from '../../account/atomicFiles';
import {getTileDirectory} from '../mapLayers';
import {type TileSizes, isImageFile} from './tileFiles';

const PARALLEL_READ_COUNT = 32;

/** The tiles of one route's corridor. No tile in a manifest is evicted. */
export interface Manifest {
  layerId: string;
  pointsVersion?: string;
  /** Each tile's size when it was last verified as an image; 0 if it is missing. */
  sizes: Record<TileKey, number>;
}

export function getManifestRoot({directory}: AccountContext): string {
  return `${directory}/offline`;
}

function getManifestPath(account: AccountContext, routeId: string): string {
  return `${getManifestRoot(account)}/${routeId}/manifest.json`;
}

/** Resolves to undefined if the file is missing or corrupt. */
export function readManifest(
  account: AccountContext,
  routeId: string,
): Promise<Manifest | undefined> {
  return readJsonFile(account.devices.files, getManifestPath(account, routeId));
}

export function writeManifest(
  account: AccountContext,
  routeId: string,
  manifest: Manifest,
): Promise<void> {
  return writeJsonFile(account.devices.files, getManifestPath(account, routeId), manifest);
}

/**
 * Updates `manifest.sizes` from the files on disk, and resolves to true if any changed. Only a file
 * whose size differs from the verified one is read.
 */
export async function verifyManifest(
  account: AccountContext,
  manifest: Manifest,
  storedSizes: TileSizes,
): Promise<boolean> {
  const directory = getTileDirectory(account, manifest.layerId);
  const getSize = (key: TileKey): number => storedSizes.get(key) ?? 0;
  const changedKeys = Object.keys(manifest.sizes).filter(
    key => getSize(key) !== manifest.sizes[key],
  );

  async function verifyTile(key: TileKey): Promise<void> {
    const isImage =
      getSize(key) > 0 && (await isImageFile(account.devices.files, `${directory}/${key}`));
    manifest.sizes[key] = isImage ? getSize(key) : 0;
  }

  for (const batch of splitIntoBatches(changedKeys, PARALLEL_READ_COUNT)) {
    await Promise.all(batch.map(verifyTile));
  }
  return changedKeys.length > 0;
}

export function listMissingTiles({sizes}: Manifest): TileKey[] {
  return Object.keys(sizes).filter(key => sizes[key] === 0);
}
