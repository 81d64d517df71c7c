import {createStore, delMany, getMany, keys, setMany} from 'idb-keyval';
import type {StorageBackend} from '../devices/backend';

export function createIndexedDbBackend(name: string): StorageBackend {
  const store = createStore(`roostline-${name}`, 'values');
  return {
    listKeys: () => keys<string>(store),
    getValues: storageKeys => getMany(storageKeys, store),
    setValues: entries => setMany(entries, store),
    removeValues: storageKeys => delMany(storageKeys, store),
  };
}
