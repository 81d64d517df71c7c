import {type Store, configureStore} from '@reduxjs/toolkit';
import {type PersistedState, persistReducer, persistStore} from 'redux-persist';
import type {KeyValueStorage} from '../device/storage';
import {createStateWriter} from './persistence/createStateWriter';
import {STORAGE_VERSION, migrateState} from './persistence/migrations';
import {type StoredState, createStateStorage} from './persistence/stateStorage';
import {type AppDispatch, type RootState, type ThunkContext, rootReducer} from './rootReducer';
import {noticeRaised} from './slices/noticesSlice';
import {syncStatusChanged} from './slices/syncStatusSlice';
import {subscribeToValue} from './subscribeToValue';

export type AppStore = Store<RootState> & {dispatch: AppDispatch};

export interface OpenStore {
  store: AppStore;
  flushStore(): Promise<void>;
  closeStore(): Promise<void>;
  eraseStore(): Promise<void>;
}

/**
 * Loads and migrates before redux-persist starts. Left to itself, it answers a slow read, a failed
 * read or a failed migration by overwriting storage with the initial state; here those reject.
 */
export async function openStore(
  keyValueStorage: KeyValueStorage,
  context: ThunkContext,
): Promise<OpenStore> {
  const storage = createStateStorage(keyValueStorage, context.userId);
  const {state, damage} = await storage.readState();
  const migratedState = await migrateState(state as PersistedState);
  const writer = createStateWriter(storage, isStored => {
    store.dispatch(syncStatusChanged({isStorageFailing: !isStored}));
  });

  const reducer = persistReducer(
    {
      key: 'root',
      version: STORAGE_VERSION,
      timeout: 0,
      serialize: false,
      blacklist: ['syncStatus'],
      getStoredState: async () => migratedState,
      storage: {
        getItem: async () => migratedState,
        // redux-persist mutates the object that it passes, so the writer gets a copy.
        setItem: async (_key: string, value: StoredState) => writer.requestWrite({...value}),
        removeItem: storage.eraseState,
      },
    },
    rootReducer,
  );
  const store = configureStore({
    reducer,
    devTools: false,
    // The two development checks traverse every record on every action.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: context},
        serializableCheck: false,
        immutableCheck: false,
      }),
  });
  const persistor = await new Promise<ReturnType<typeof persistStore>>(resolve => {
    const startedPersistor = persistStore(store, undefined, () => resolve(startedPersistor));
  });
  // By itself redux-persist writes on a timer, after the screen has shown the edit as saved.
  subscribeToValue(store, ({records}) => records.queue, persistor.flush);
  if (damage) {
    store.dispatch(noticeRaised(damage === 'lost' ? 'storageDamaged' : 'storageRepaired'));
  }

  async function flushStore(): Promise<void> {
    await persistor.flush();
    await writer.flushWrites();
  }

  return {
    store,
    flushStore,
    async closeStore() {
      await flushStore().catch(() => undefined);
      persistor.pause();
      await writer.stopWrites();
    },
    async eraseStore() {
      persistor.pause();
      await writer.stopWrites();
      await storage.eraseState();
    },
  };
}
