import {MAX_PHOTO_BYTES} from '@roostline/core/records/fields';
import {listMediaIds, toMediaId, toPhotoUrl} from '@roostline/core/records/photos';
import {v4 as createId} from 'uuid';
import type {AccountContext} from '../account/accountContext';
import type {PickedFile} from '../device/pickers';
import {selectRecords} from '../store/records/selectors';
import {getPhotoDirectory, getPhotoPath} from '../sync/photoFiles';

/**
 * Moves a picked file into the pending photos. Sync uploads it once a saved record has its
 * `photoUrl`.
 */
export async function importPhoto(
  account: AccountContext,
  file: PickedFile,
): Promise<{photoUrl: string} | {error: string}> {
  const {files} = account.devices;
  if (file.sizeBytes > MAX_PHOTO_BYTES) {
    await files.removePath(file.path);
    return {error: 'That photo is over 10 MB. Choose a smaller one.'};
  }
  const mediaId = createId();
  await files.makeDirectory(getPhotoDirectory(account, 'pending'));
  await files.moveFile(file.path, getPhotoPath(account, 'pending', mediaId));
  return {photoUrl: toPhotoUrl(mediaId)};
}

/** Removes the files of those imported `photoUrls` that no saved record refers to. */
export async function removeUnsavedPhotos(
  account: AccountContext,
  photoUrls: readonly string[],
): Promise<void> {
  const state = account.store.getState();
  const records = [...selectRecords(state, 'bikes'), ...selectRecords(state, 'serviceRecords')];
  for (const mediaId of photoUrls.map(toMediaId)) {
    if (!records.some(record => listMediaIds(record).includes(mediaId))) {
      await account.devices.files.removePath(getPhotoPath(account, 'pending', mediaId));
    }
  }
}
