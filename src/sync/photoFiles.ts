import {z} from 'zod';
import type {AccountContext} from '../account/accountContext';

const PHOTO_TIMEOUT_MS = 120_000;

const responseSchema = z.object({url: z.string()});

export type PhotoState = 'pending' | 'uploaded';

/** A new photo goes into `pending` before its record is saved; sync moves it to `uploaded`. */
export function getPhotoDirectory({directory}: AccountContext, state: PhotoState): string {
  return `${directory}/photos/${state}`;
}

export function getPhotoPath(account: AccountContext, state: PhotoState, mediaId: string): string {
  return `${getPhotoDirectory(account, state)}/${mediaId}.jpg`;
}

export async function uploadPendingPhoto(
  account: AccountContext,
  mediaId: string,
  signal: AbortSignal,
): Promise<void> {
  const {files} = account.devices;
  const path = getPhotoPath(account, 'pending', mediaId);
  if (!(await files.exists(path))) {
    return;
  }
  const body = new FormData();
  body.append('id', mediaId);
  await files.appendToForm(body, 'file', {path, mimeType: 'image/jpeg'});
  await account.api.sendRequest({
    method: 'POST',
    path: '/media',
    body,
    schema: responseSchema,
    timeoutMs: PHOTO_TIMEOUT_MS,
    signal,
  });

  const uploadedPath = getPhotoPath(account, 'uploaded', mediaId);
  await files.makeDirectory(getPhotoDirectory(account, 'uploaded'));
  await files.removePath(uploadedPath);
  await files.moveFile(path, uploadedPath);
}
