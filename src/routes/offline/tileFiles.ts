import type {TileKey} from '@roostline/core/routes/corridor';
import type {FileDevice} from '../../device/files';

/** File sizes in bytes. */
export type TileSizes = Map<TileKey, number>;

const SIGNATURE_LENGTH = 12;
const IMAGE_SIGNATURE = /^(\x89PNG|\xFF\xD8\xFF|RIFF[^]{4}WEBP)/;

/**
 * The iOS map caches error bodies, and a captive portal answers 200, so a file's existence proves
 * nothing.
 */
export async function isImageFile(files: FileDevice, path: string): Promise<boolean> {
  const signature = await files.readBytes(path, SIGNATURE_LENGTH);
  return IMAGE_SIGNATURE.test(String.fromCharCode(...signature));
}

export async function listSubdirectories(files: FileDevice, directory: string): Promise<string[]> {
  const entries = await files.listDirectory(directory);
  return entries.filter(entry => entry.isDirectory).map(entry => entry.name);
}

/** Lists every file in one layer's `<z>/<x>/<y>` tree. */
export async function listStoredTiles(files: FileDevice, directory: string): Promise<TileSizes> {
  const sizes: TileSizes = new Map();
  for (const z of await listSubdirectories(files, directory)) {
    for (const x of await listSubdirectories(files, `${directory}/${z}`)) {
      for (const {name, sizeBytes} of await files.listDirectory(`${directory}/${z}/${x}`)) {
        sizes.set(`${z}/${x}/${name}`, sizeBytes);
      }
    }
  }
  return sizes;
}

export function sumSizes(sizes: Iterable<number>): number {
  return [...sizes].reduce((sum, size) => sum + size, 0);
}
