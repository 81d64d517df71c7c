import type {FileDevice} from '../../src/device/files';

/** Returns an object URL, which the caller revokes. */
export async function readFileUrl(
  files: FileDevice,
  path: string,
  mimeType?: string,
): Promise<string> {
  return URL.createObjectURL(
    new Blob([(await files.readBytes(path)) as Uint8Array<ArrayBuffer>], {type: mimeType}),
  );
}
