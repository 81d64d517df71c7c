const MEDIA_PATH = '/media/';

export function toPhotoUrl(mediaId: string): string {
  return MEDIA_PATH + mediaId;
}

export function toMediaId(photoUrl: string): string {
  return photoUrl.slice(MEDIA_PATH.length);
}

/** Returns the media ids of the photos that a record of any kind refers to. */
export function listMediaIds(record: object): string[] {
  const {photoUrl, photoUrls = []} = record as {photoUrl?: string; photoUrls?: string[]};
  return (photoUrl ? [photoUrl] : photoUrls).map(toMediaId);
}
