import type {KeyValueStorage} from '../../device/storage';

const BACKUP_SUFFIX = '~backup';

export interface StoredValues {
  values: Map<string, unknown>;
  /** Keys with a damaged copy and an intact one. */
  repairedKeys: string[];
  /** Keys with no intact copy. */
  lostKeys: string[];
}

/** Stores each JSON object twice under a key prefix, so one corrupted value loses nothing. */
export interface RedundantStorage {
  readAll(): Promise<StoredValues>;
  writeValue(key: string, value: object): Promise<void>;
  writeValues(entries: [key: string, value: object][]): Promise<void>;
  removeValue(key: string): Promise<void>;
  removeAll(): Promise<void>;
}

function parseObject(text: string | null | undefined): object | undefined {
  try {
    const value: unknown = JSON.parse(text ?? '');
    return typeof value === 'object' && value !== null ? value : undefined;
  } catch {
    return undefined;
  }
}

export function createRedundantStorage(storage: KeyValueStorage, prefix: string): RedundantStorage {
  async function listKeys(): Promise<string[]> {
    const storageKeys = (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
    return [
      ...new Set(storageKeys.map(key => key.slice(prefix.length).replace(BACKUP_SUFFIX, ''))),
    ];
  }

  async function writeValues(entries: [string, object][]): Promise<void> {
    const texts = entries.map(([key, value]) => [prefix + key, JSON.stringify(value)] as const);
    await storage.multiSet(texts);
    await storage.multiSet(texts.map(([key, text]) => [key + BACKUP_SUFFIX, text]));
  }

  async function removeValue(key: string): Promise<void> {
    // Backup first: a backup without its primary would be restored as if the primary were damaged.
    await storage.removeItem(prefix + key + BACKUP_SUFFIX);
    await storage.removeItem(prefix + key);
  }

  return {
    async readAll() {
      const keys = await listKeys();
      const texts = new Map(
        keys.length > 0 ? await storage.multiGet(keys.map(key => prefix + key)) : [],
      );
      const result: StoredValues = {values: new Map(), repairedKeys: [], lostKeys: []};
      for (const key of keys) {
        let value = parseObject(texts.get(prefix + key));
        if (!value) {
          value = parseObject(await storage.getItem(prefix + key + BACKUP_SUFFIX));
          (value ? result.repairedKeys : result.lostKeys).push(key);
        }
        if (value) {
          result.values.set(key, value);
        }
      }
      return result;
    },
    writeValue: (key, value) => writeValues([[key, value]]),
    writeValues,
    removeValue,
    async removeAll() {
      await Promise.all((await listKeys()).map(removeValue));
    },
  };
}
