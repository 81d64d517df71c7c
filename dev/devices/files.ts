import {sumBy} from '@roostline/core/arrays/sumBy';
import {v4 as createId} from 'uuid';
import type {FileDevice} from '../../src/device/files';
import type {StorageBackend} from './backend';

const NODE_PREFIX = 'node:';
// An append rewrites only the last chunk, so its cost does not grow with the file.
const CHUNK_BYTES = 8192;

interface FileNode {
  isDirectory: boolean;
  sizeBytes: number;
  chunkKeys: string[];
}

type Bytes = Uint8Array<ArrayBuffer>;

const EMPTY_FILE: FileNode = {isDirectory: false, sizeBytes: 0, chunkKeys: []};

function getParentPath(path: string): string {
  return path.slice(0, Math.max(0, path.lastIndexOf('/')));
}

function concatenateBytes(chunks: Uint8Array[]): Bytes {
  const bytes = new Uint8Array(sumBy(chunks, chunk => chunk.length));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/**
 * A file system with the phone's strictness: writes need their directory, and a move never
 * replaces.
 */
export async function createFileStandIn(
  backend: StorageBackend,
  isOnline: () => boolean,
): Promise<FileDevice> {
  const nodeKeys = (await backend.listKeys()).filter(key => key.startsWith(NODE_PREFIX));
  const storedNodes = await backend.getValues<FileNode>(nodeKeys);
  const nodes = new Map(
    nodeKeys.map((key, index) => [key.slice(NODE_PREFIX.length), storedNodes[index] ?? EMPTY_FILE]),
  );

  function requireNode(path: string): FileNode {
    const node = path === '' ? EMPTY_FILE : nodes.get(path);
    if (!node) {
      throw new Error(`ENOENT: no such file or directory: ${path}`);
    }
    return node;
  }

  async function saveNode(
    path: string,
    node: FileNode,
    chunks: [string, Bytes][] = [],
  ): Promise<void> {
    requireNode(getParentPath(path));
    await backend.setValues([[NODE_PREFIX + path, node], ...chunks]);
    nodes.set(path, node);
  }

  async function readChunks(keys: string[]): Promise<Bytes> {
    return concatenateBytes(
      (await backend.getValues<Bytes>(keys)).filter(chunk => chunk !== undefined),
    );
  }

  async function readBytes(path: string, maxLength?: number): Promise<Bytes> {
    return (await readChunks(requireNode(path).chunkKeys)).subarray(0, maxLength);
  }

  async function appendBytes(path: string, bytes: Uint8Array): Promise<void> {
    const node = nodes.get(path) ?? EMPTY_FILE;
    const lastChunk = await readChunks(node.chunkKeys.slice(-1));
    const openKey = lastChunk.length < CHUNK_BYTES ? node.chunkKeys.at(-1) : undefined;
    const key = openKey ?? createId();
    const chunkKeys = openKey ? node.chunkKeys : [...node.chunkKeys, key];
    await saveNode(path, {...node, sizeBytes: node.sizeBytes + bytes.length, chunkKeys}, [
      [key, concatenateBytes(openKey ? [lastChunk, bytes] : [bytes])],
    ]);
  }

  async function removePath(path: string): Promise<void> {
    const descendants = nodes.get(path)?.isDirectory
      ? [...nodes.keys()].filter(candidate => candidate.startsWith(`${path}/`))
      : [];
    const paths = nodes.has(path) ? [path, ...descendants] : [];
    const keys = paths.flatMap(removed => [
      NODE_PREFIX + removed,
      ...requireNode(removed).chunkKeys,
    ]);
    paths.forEach(removed => nodes.delete(removed));
    await backend.removeValues(keys);
  }

  async function writeBytes(path: string, bytes: Uint8Array): Promise<void> {
    await removePath(path);
    await appendBytes(path, bytes);
  }

  async function makeDirectory(path: string): Promise<void> {
    if (path !== '' && !nodes.has(path)) {
      await makeDirectory(getParentPath(path));
      await saveNode(path, {...EMPTY_FILE, isDirectory: true});
    }
  }

  return {
    exists: async path => nodes.has(path),
    getSize: async path => requireNode(path).sizeBytes,
    readText: async path => new TextDecoder().decode(await readBytes(path)),
    readBytes,
    writeText: (path, text) => writeBytes(path, new TextEncoder().encode(text)),
    appendText: (path, text) => appendBytes(path, new TextEncoder().encode(text)),
    appendBytes,
    async moveFile(sourcePath, targetPath) {
      if (nodes.has(targetPath)) {
        throw new Error(`EEXIST: move target exists: ${targetPath}`);
      }
      await saveNode(targetPath, requireNode(sourcePath));
      nodes.delete(sourcePath);
      await backend.removeValues([NODE_PREFIX + sourcePath]);
    },
    removePath,
    makeDirectory,
    listDirectory: async path =>
      [...nodes]
        .filter(([candidate]) => getParentPath(candidate) === path)
        .map(([child, {isDirectory, sizeBytes}]) => ({
          name: child.slice(child.lastIndexOf('/') + 1),
          isDirectory,
          sizeBytes,
        })),
    getFreeBytes: async () => Infinity,
    async downloadFile({url, path, headers}) {
      if (!isOnline()) {
        throw new Error(`Network unreachable: ${url}`);
      }
      const response = await fetch(url, {headers});
      if (response.ok) {
        await writeBytes(path, new Uint8Array(await response.arrayBuffer()));
      }
      return {status: response.status};
    },
    async appendToForm(form, fieldName, {path, mimeType}) {
      form.append(fieldName, new File([await readBytes(path)], 'upload', {type: mimeType}));
    },
  };
}
