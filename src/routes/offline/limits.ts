export const BYTES_PER_MEGABYTE = 1024 * 1024;

/** For the downloads of all routes together. */
export const MAX_DOWNLOAD_BYTES = 500 * BYTES_PER_MEGABYTE;
/** For the tiles that the map keeps after showing them. */
export const MAX_CACHE_BYTES = 100 * BYTES_PER_MEGABYTE;
/** A download leaves this much free, so that rides can still be recorded. */
export const RESERVED_FREE_BYTES = 100 * BYTES_PER_MEGABYTE;
