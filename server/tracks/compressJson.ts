import {promisify} from 'node:util';
import {deflate, inflate} from 'node:zlib';

export function compressJson(value: unknown): Promise<Buffer> {
  return promisify(deflate)(JSON.stringify(value));
}

export async function decompressJson<Value>(bytes: Buffer): Promise<Value> {
  return JSON.parse((await promisify(inflate)(bytes)).toString());
}
