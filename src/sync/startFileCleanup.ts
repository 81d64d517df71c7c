import type {AnyRecord, RecordKind} from '@roostline/core/records/kinds';
import {listMediaIds} from '@roostline/core/records/photos';
import type {AccountContext, AccountService} from '../account/accountContext';
import {listChangedIds} from '../store/records/listChangedIds';
import type {RecordsState} from '../store/records/state';
import {subscribeToValue} from '../store/subscribeToValue';
import {getPhotoPath} from './photoFiles';
import {getRoutePath} from './routeFiles';
import {getTrackPath} from './trackFiles';

type Tables = RecordsState['tables'];

const KINDS_WITH_FILES: RecordKind[] = ['rides', 'routes', 'bikes', 'serviceRecords'];

function listFilePaths(
  account: AccountContext,
  kind: RecordKind,
  record: AnyRecord | undefined,
): string[] {
  if (!record) {
    return [];
  }
  if (kind === 'rides') {
    return [getTrackPath(account, record.id)];
  }
  if (kind === 'routes') {
    return [getRoutePath(account, record)];
  }
  return listMediaIds(record).flatMap(mediaId => [
    getPhotoPath(account, 'pending', mediaId),
    getPhotoPath(account, 'uploaded', mediaId),
  ]);
}

function listReleasedPaths(account: AccountContext, previous: Tables, next: Tables): string[] {
  return KINDS_WITH_FILES.flatMap(kind =>
    listChangedIds(previous[kind], next[kind]).flatMap(id =>
      listFilePaths(account, kind, previous[kind].get(id)).filter(
        path => !listFilePaths(account, kind, next[kind].get(id)).includes(path),
      ),
    ),
  );
}

/** Removes tracks, route points and photos once the change that released them is in storage. */
export function startFileCleanup(account: AccountContext): AccountService {
  const {store, devices} = account;

  async function removeFiles(paths: string[]): Promise<void> {
    await account.flushStore();
    await Promise.all(paths.map(path => devices.files.removePath(path)));
  }

  function handleTableChanges(tables: Tables, previousTables: Tables): void {
    const paths = listReleasedPaths(account, previousTables, tables);
    if (paths.length > 0) {
      // A leftover file only occupies space until sign-out.
      removeFiles(paths).catch(() => undefined);
    }
  }

  const unsubscribe = subscribeToValue(store, state => state.records.tables, handleTableChanges);
  return {stop: async () => unsubscribe()};
}
