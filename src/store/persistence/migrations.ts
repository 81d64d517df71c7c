import {type MigrationManifest, type PersistedState, createMigrate} from 'redux-persist';

export const STORAGE_VERSION = 1;

/**
 * Keyed by target version. Each must be idempotent: a kill during the following write repeats it.
 */
const migrations: MigrationManifest = {};

export async function migrateState(state: PersistedState): Promise<PersistedState> {
  const storedVersion = state?._persist?.version ?? STORAGE_VERSION;
  if (storedVersion > STORAGE_VERSION) {
    throw new Error(
      `Stored format version ${storedVersion} is newer than supported version ${STORAGE_VERSION}`,
    );
  }
  return createMigrate(migrations)(state, STORAGE_VERSION);
}
