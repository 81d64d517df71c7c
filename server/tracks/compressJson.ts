import {promisify} from 'node:util';
import {deflate, inflate} from 'node:zlib';

// Higher levels are several times slower on digits, for a few percent in size.
const COMPRESSION_LEVEL = 3;

export function compressJson(value: unknown): Promise<Buffer> {
  return promisify(deflate)(JSON.stringify(value), {level: COMPRESSION_LEVEL});
}

export async function decompressJson<Value>(bytes: Buffer): Promise<Value> {
  return JSON.parse((await promisify(inflate)(bytes)).toString());
}
