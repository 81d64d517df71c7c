import {Readable, type Writable} from 'node:stream';
import {pipeline} from 'node:stream/promises';
import {callbackify} from 'node:util';
import {ZipFile} from 'yazl';

export interface ZipEntry {
  path: string;
  readContent(): Promise<Buffer | string>;
  /** True for content that deflate cannot shrink, such as JPEG. */
  isPrecompressed?: boolean;
}

/**
 * Reads each entry only when `destination` has taken the previous one, so memory use does not grow
 * with the archive.
 */
export async function writeZip(entries: ZipEntry[], destination: Writable): Promise<void> {
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  zip.on('error', error => output.destroy(error));
  for (const entry of entries) {
    zip.addReadStreamLazy(
      entry.path,
      {compress: !entry.isPrecompressed},
      callbackify(async () => Readable.from(await entry.readContent())),
    );
  }
  zip.end();
  await pipeline(output, destination);
}
