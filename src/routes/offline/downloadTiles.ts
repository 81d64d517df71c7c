import {type TileKey, buildTileUrl} from '@roostline/core/routes/corridor';
import type {FileDevice} from '../../device/files';
import {isImageFile} from './tileFiles';

// Tile providers ask for gentle downloads.
const CONNECTION_COUNT = 4;
const MAX_CONSECUTIVE_FAILURES = 12;

export type DownloadFailure =
  'connection' | 'refused' | 'notCovered' | 'storage' | 'sizeLimit' | 'tooLong';

export interface TileDownload {
  files: FileDevice;
  directory: string;
  urlTemplate: string;
  keys: readonly TileKey[];
  /** The download stops once it has stored this much. */
  maxBytes: number;
  signal: AbortSignal;
  onStored: (key: TileKey, sizeBytes: number) => void;
}

/** Resolves to the tile's size. It gets its final name only when complete and an image. */
async function downloadTile(
  {files, directory, urlTemplate}: TileDownload,
  key: TileKey,
): Promise<number | DownloadFailure> {
  const path = `${directory}/${key}`;
  const partialPath = `${path}.part`;
  await files.makeDirectory(path.slice(0, path.lastIndexOf('/')));
  const response = await files
    .downloadFile({url: buildTileUrl(urlTemplate, key), path: partialPath})
    .catch(() => undefined);
  if (!response) {
    return 'connection';
  }
  if (response.status !== 200) {
    return response.status === 404 || response.status === 204 ? 'notCovered' : 'refused';
  }
  if (!(await isImageFile(files, partialPath))) {
    await files.removePath(partialPath);
    return 'refused';
  }
  await files.removePath(path);
  await files.moveFile(partialPath, path);
  return files.getSize(path);
}

/**
 * Resolves to the last failure, if any. One bad tile does not stop the others, but a run of them
 * does.
 */
export async function downloadTiles(download: TileDownload): Promise<DownloadFailure | undefined> {
  const {keys, maxBytes, signal, onStored} = download;
  let nextIndex = 0;
  let storedBytes = 0;
  let consecutiveFailureCount = 0;
  let failure: DownloadFailure | undefined;

  async function runConnection(): Promise<void> {
    while (
      nextIndex < keys.length &&
      consecutiveFailureCount < MAX_CONSECUTIVE_FAILURES &&
      !signal.aborted
    ) {
      if (storedBytes >= maxBytes) {
        failure = 'sizeLimit';
        return;
      }
      const key = keys[nextIndex]!;
      nextIndex += 1;
      const result = await downloadTile(download, key).catch(() => 'storage' as const);
      if (typeof result === 'number') {
        consecutiveFailureCount = 0;
        storedBytes += result;
        onStored(key, result);
      } else {
        consecutiveFailureCount += 1;
        failure = result;
      }
    }
  }

  await Promise.all(Array.from({length: CONNECTION_COUNT}, runConnection));
  return failure;
}
