/** Where a simulated phone keeps its bytes: IndexedDB in the browser, a Map in Node. */
export interface StorageBackend {
  listKeys(): Promise<string[]>;
  getValues<Value>(keys: string[]): Promise<(Value | undefined)[]>;
  /** Atomic. */
  setValues(entries: [string, unknown][]): Promise<void>;
  removeValues(keys: string[]): Promise<void>;
}

export function createMemoryBackend(values = new Map<string, unknown>()): StorageBackend {
  return {
    listKeys: async () => [...values.keys()],
    getValues: async <Value>(keys: string[]) =>
      keys.map(key => values.get(key) as Value | undefined),
    setValues: async entries => entries.forEach(([key, value]) => values.set(key, value)),
    removeValues: async keys => keys.forEach(key => values.delete(key)),
  };
}

/** Makes writes fail, as on a full disk, while `isFull` returns true. */
export function limitBackend(backend: StorageBackend, isFull: () => boolean): StorageBackend {
  return {
    ...backend,
    async setValues(entries) {
      if (isFull()) {
        throw new Error('ENOSPC: no space left on device');
      }
      await backend.setValues(entries);
    },
  };
}
