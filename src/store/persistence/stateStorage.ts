import type {KeyValueStorage} from '../../device/storage';
import type {RecordsState} from '../records/state';
import {RecordBuckets} from './RecordBuckets';
import {createRedundantStorage} from './redundantStorage';

const PULL_PROGRESS_KEY = 'pullProgress';
const SLICE_PREFIX = 'slices/';

/** The persisted slices by name, including redux-persist's `_persist` with the format version. */
export type StoredState = {records: RecordsState} & Record<string, object>;

type PullProgress = Pick<RecordsState, 'cursor' | 'hasCompletedPull'>;

export interface LoadedState {
  /** Undefined for an account that is new to this phone. */
  state?: StoredState;
  damage?: 'repaired' | 'lost';
}

/** Maps one account's state to many small values. Calls to `writeState` must not overlap. */
export interface StateStorage {
  readState(): Promise<LoadedState>;
  /** Writes what differs from storage, so calling it again after a failure completes the write. */
  writeState(state: StoredState): Promise<void>;
  eraseState(): Promise<void>;
}

export function createStateStorage(keyValueStorage: KeyValueStorage, userId: string): StateStorage {
  const storage = createRedundantStorage(keyValueStorage, `accounts/${userId}/`);
  const buckets = new RecordBuckets();
  const writtenSlices = new Map<string, unknown>();
  let writtenProgress: PullProgress | undefined;
  let hasLostValues = false;

  return {
    async readState() {
      const {values, repairedKeys, lostKeys} = await storage.readAll();
      const slices: Record<string, object> = {};
      for (const [key, value] of values) {
        const needsRewrite = repairedKeys.includes(key);
        if (!buckets.loadValue(key, value, needsRewrite) && key.startsWith(SLICE_PREFIX)) {
          slices[key.slice(SLICE_PREFIX.length)] = value as object;
          writtenSlices.set(key, needsRewrite ? undefined : value);
        }
      }
      lostKeys.forEach(key => buckets.loadValue(key, {}, true));
      hasLostValues = lostKeys.length > 0;

      // Without a cursor, the next sync pulls every record again, the lost ones included.
      const progress = hasLostValues
        ? undefined
        : (values.get(PULL_PROGRESS_KEY) as PullProgress | undefined);
      const state =
        values.size > 0 ? {...slices, records: {...buckets.state, ...progress}} : undefined;
      if (hasLostValues) {
        return {state, damage: 'lost'};
      }
      return {state, damage: repairedKeys.length > 0 ? 'repaired' : undefined};
    },

    async writeState({records, ...slices}) {
      if (hasLostValues) {
        // The old cursor goes before the damaged values that are the evidence against it.
        await storage.removeValue(PULL_PROGRESS_KEY);
        hasLostValues = false;
      }
      buckets.applyState(records);
      await buckets.writeDirtyBuckets(storage.writeValues);

      // The cursor follows its records, so a kill cannot leave it ahead of them.
      const {cursor, hasCompletedPull} = records;
      if (
        cursor !== writtenProgress?.cursor ||
        hasCompletedPull !== writtenProgress.hasCompletedPull
      ) {
        await storage.writeValue(PULL_PROGRESS_KEY, {cursor, hasCompletedPull});
        writtenProgress = {cursor, hasCompletedPull};
      }
      for (const [name, value] of Object.entries(slices)) {
        if (writtenSlices.get(SLICE_PREFIX + name) !== value) {
          await storage.writeValue(SLICE_PREFIX + name, value);
          writtenSlices.set(SLICE_PREFIX + name, value);
        }
      }
    },

    async eraseState() {
      await storage.removeValue(PULL_PROGRESS_KEY);
      await storage.removeAll();
    },
  };
}
