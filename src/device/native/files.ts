import * as FileSystem from '@dr.pogodin/react-native-fs';
import {fromBase64, toBase64} from '@exodus/bytes/base64.js';
import type {FileDevice} from '../files';

const DOWNLOAD_TIMEOUT_MS = 15_000;

export function toAbsolutePath(path: string): string {
  return `${FileSystem.DocumentDirectoryPath}/${path}`;
}

export function toFileUrl(path: string): string {
  return `file://${toAbsolutePath(path)}`;
}

export async function removeAbsolutePath(absolutePath: string): Promise<void> {
  if (await FileSystem.exists(absolutePath)) {
    await FileSystem.unlink(absolutePath);
  }
}

/**
 * Keeps tracks, photos and tiles out of iOS backups, like the records and the sign-in. Android's
 * manifest does the same.
 */
export function excludeFilesFromBackup(): Promise<void> {
  return FileSystem.mkdir(FileSystem.DocumentDirectoryPath, {NSURLIsExcludedFromBackupKey: true});
}

export const files: FileDevice = {
  exists: path => FileSystem.exists(toAbsolutePath(path)),
  getSize: async path => (await FileSystem.stat(toAbsolutePath(path))).size,
  readText: path => FileSystem.readFile(toAbsolutePath(path), 'utf8'),
  async readBytes(path, maxLength) {
    const absolutePath = toAbsolutePath(path);
    return fromBase64(
      await (maxLength === undefined
        ? FileSystem.readFile(absolutePath, 'base64')
        : FileSystem.read(absolutePath, maxLength, 0, 'base64')),
    );
  },
  writeText: (path, text) => FileSystem.writeFile(toAbsolutePath(path), text, 'utf8'),
  appendText: (path, text) => FileSystem.appendFile(toAbsolutePath(path), text, 'utf8'),
  appendBytes: (path, bytes) =>
    FileSystem.appendFile(toAbsolutePath(path), toBase64(bytes), 'base64'),
  moveFile: (sourcePath, targetPath) =>
    FileSystem.moveFile(toAbsolutePath(sourcePath), toAbsolutePath(targetPath)),
  removePath: path => removeAbsolutePath(toAbsolutePath(path)),
  makeDirectory: path => FileSystem.mkdir(toAbsolutePath(path)),
  async listDirectory(path) {
    const entries = (await files.exists(path))
      ? await FileSystem.readDir(toAbsolutePath(path))
      : [];
    return entries.map(entry => ({
      name: entry.name,
      isDirectory: entry.isDirectory(),
      sizeBytes: entry.size,
    }));
  },
  getFreeBytes: async () => (await FileSystem.getFSInfo()).freeSpace,
  downloadFile: ({url, path, headers}) =>
    new Promise((resolve, reject) => {
      const {promise} = FileSystem.downloadFile({
        fromUrl: url,
        toFile: toAbsolutePath(path),
        headers,
        cacheable: false,
        connectionTimeout: DOWNLOAD_TIMEOUT_MS,
        readTimeout: DOWNLOAD_TIMEOUT_MS,
        // On iOS, a download that fails midway reports here and never settles its promise.
        resumable: () => reject(new Error(`Download to ${path} was interrupted`)),
      });
      promise.then(({statusCode}) => resolve({status: statusCode}), reject);
    }),
  async appendToForm(form, fieldName, {path, mimeType}) {
    // React Native's FormData streams a `{uri}` part from disk; the standard types do not know that
    // form.
    form.append(fieldName, {
      uri: toFileUrl(path),
      name: 'upload',
      type: mimeType,
    } as unknown as Blob);
  },
};
