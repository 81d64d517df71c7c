import {MS_PER_MINUTE} from '@roostline/core/calendar/durations';
import type {z} from 'zod';
import type {AccountContext, AccountService} from '../account/accountContext';
import {readAtomicFile, writeAtomicFile} from '../account/atomicFiles';
import type {Observable} from '../device/system';
import {createObservable} from '../store/createObservable';
import {subscribeToSyncs} from '../sync/subscribeToSyncs';

const BACKGROUND_REFRESH_INTERVAL_MS = 15 * MS_PER_MINUTE;

export interface ResourceCache<Value> extends AccountService {
  /** Undefined until the file or the server has supplied a value. */
  value: Observable<Value | undefined>;
  /** Rejects with an `ApiError`, keeping the cached value, if the download fails. */
  refresh(): Promise<void>;
  /** Applies a change that the server has confirmed, and discards any download in progress. */
  setValue(value: Value): void;
}

export interface ResourceCacheOptions<Value> {
  fileName: string;
  schema: z.ZodType<Value>;
  /** Returns `cachedValue` itself if it is current. */
  downloadValue(cachedValue: Value | undefined, signal: AbortSignal): Promise<Value>;
}

/**
 * Keeps a read-only server resource in a file, and refreshes it after syncs, so that it is
 * available offline.
 */
export function startResourceCache<Value>(
  {devices, store, directory}: AccountContext,
  {fileName, schema, downloadValue}: ResourceCacheOptions<Value>,
): ResourceCache<Value> {
  const path = `${directory}/${fileName}`;
  const value = createObservable<Value | undefined>(undefined);
  const abortController = new AbortController();
  let serializedValue: string | undefined;
  let runningRefresh: Promise<void> | undefined;
  let refreshedAt = -Infinity;

  async function readFile(): Promise<void> {
    const text = await readAtomicFile(devices.files, path);
    if (text !== undefined && serializedValue === undefined) {
      value.setValue(schema.parse(JSON.parse(text)));
      serializedValue = text;
    }
  }

  // The server holds the original, so a failed read or write costs only a download.
  let fileOperations = readFile().catch(() => undefined);

  function setValue(newValue: Value): void {
    const text = JSON.stringify(newValue);
    if (text !== serializedValue && !abortController.signal.aborted) {
      serializedValue = text;
      value.setValue(newValue);
      fileOperations = fileOperations
        .then(() => writeAtomicFile(devices.files, path, text))
        .catch(() => undefined);
    }
  }

  async function runRefresh(): Promise<void> {
    await fileOperations;
    const cachedValue = value.getSnapshot();
    const downloadedValue = await downloadValue(cachedValue, abortController.signal);
    refreshedAt = devices.clock.now();
    if (downloadedValue !== cachedValue && value.getSnapshot() === cachedValue) {
      setValue(downloadedValue);
      await fileOperations;
    }
  }

  function refresh(): Promise<void> {
    runningRefresh ??= runRefresh().finally(() => {
      runningRefresh = undefined;
    });
    return runningRefresh;
  }

  const unsubscribe = subscribeToSyncs(store, () => {
    if (devices.clock.now() - refreshedAt >= BACKGROUND_REFRESH_INTERVAL_MS) {
      // The next sync retries a failure.
      refresh().catch(() => undefined);
    }
  });

  return {
    value,
    refresh,
    setValue,
    async stop() {
      unsubscribe();
      abortController.abort();
      await runningRefresh?.catch(() => undefined);
      await fileOperations;
    },
  };
}
