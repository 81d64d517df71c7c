/** Tells the preview server to drop this browser's API requests. */
export const OFFLINE_COOKIE = 'roostline-offline';
