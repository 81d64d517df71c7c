import {randomUUID} from 'node:crypto';
import {mkdir, readFile, rename, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';

/** Both ids are validated UUIDs, so neither can escape the directory. */
export interface MediaStore {
  writePhoto(ownerId: string, mediaId: string, jpeg: Buffer): Promise<void>;
  readPhoto(ownerId: string, mediaId: string): Promise<Buffer>;
  removePhoto(ownerId: string, mediaId: string): Promise<void>;
  removeAllPhotos(ownerId: string): Promise<void>;
}

export function createDiskMediaStore(directory: string): MediaStore {
  function getPhotoPath(ownerId: string, mediaId: string): string {
    return path.join(directory, ownerId, `${mediaId}.jpg`);
  }
  return {
    async writePhoto(ownerId, mediaId, jpeg) {
      const temporaryPath = path.join(directory, ownerId, `${randomUUID()}.tmp`);
      await mkdir(path.dirname(temporaryPath), {recursive: true});
      await writeFile(temporaryPath, jpeg, {flush: true});
      await rename(temporaryPath, getPhotoPath(ownerId, mediaId));
    },
    readPhoto: (ownerId, mediaId) => readFile(getPhotoPath(ownerId, mediaId)),
    removePhoto: (ownerId, mediaId) => rm(getPhotoPath(ownerId, mediaId), {force: true}),
    removeAllPhotos: ownerId => rm(path.join(directory, ownerId), {recursive: true, force: true}),
  };
}
