export const MAX_GPX_BYTES = 50 * 1024 * 1024;

/** A file that cannot be imported. The message is for the rider. */
export class GpxError extends Error {}

/** Call with a file's size before reading it. */
export function checkGpxSize(byteCount: number): void {
  if (byteCount > MAX_GPX_BYTES) {
    throw new GpxError('This file is over 50 MB. Export one ride or route at a time.');
  }
}
