import {toMediaId} from '@roostline/core/records/photos';
import type {AccountContext} from '../account/accountContext';
import type {ImageSource} from '../device/imageView';
import {getPhotoPath} from '../sync/photoFiles';

/** Prefers the copy on this phone. `isRetry` refreshes the access token of a server request. */
export async function findPhotoSource(
  account: AccountContext,
  photoUrl: string,
  isRetry: boolean,
): Promise<ImageSource> {
  const mediaId = toMediaId(photoUrl);
  for (const state of ['pending', 'uploaded'] as const) {
    const path = getPhotoPath(account, state, mediaId);
    if (await account.devices.files.exists(path)) {
      return {path};
    }
  }
  return {...(await account.api.getImageRequest(photoUrl, isRetry)), cacheKey: mediaId};
}
