import type {KeyValueStorage, SecretStorage} from '../../src/device/storage';
import type {StorageBackend} from './backend';

const MAX_READABLE_LENGTH = 2 * 1024 * 1024;

/** As on Android, a value over 2 MB can be written but not read. */
export function createKeyValueStandIn(backend: StorageBackend): KeyValueStorage {
  async function multiGet(keys: readonly string[]): Promise<[string, string | null][]> {
    const values = await backend.getValues<string>([...keys]);
    if (values.some(value => value !== undefined && value.length > MAX_READABLE_LENGTH)) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return keys.map((key, index) => [key, values[index] ?? null]);
  }
  return {
    multiGet,
    getItem: async key => (await multiGet([key]))[0]?.[1] ?? null,
    multiSet: entries => backend.setValues(entries.map(entry => [...entry])),
    removeItem: key => backend.removeValues([key]),
    getAllKeys: backend.listKeys,
  };
}

export function createSecretStandIn(backend: StorageBackend): SecretStorage {
  const {getItem, multiSet, removeItem} = createKeyValueStandIn(backend);
  return {
    getSecret: getItem,
    setSecret: (key, value) => multiSet([[key, value]]),
    removeSecret: removeItem,
  };
}
