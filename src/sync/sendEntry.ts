import {ERROR_CODES} from '@roostline/core/api/errors';
import {type AnyRecord, recordKinds} from '@roostline/core/records/kinds';
import {listMediaIds} from '@roostline/core/records/photos';
import type {Ride} from '@roostline/core/records/rides';
import type {AccountContext} from '../account/accountContext';
import {hasErrorCode} from '../api/ApiError';
import {entryAcknowledged, entryUploaded} from '../store/records/actions';
import {selectRecord} from '../store/records/selectors';
import type {QueueEntry} from '../store/records/state';
import {uploadPendingPhoto} from './photoFiles';
import {readLocalRoutePoints} from './routeFiles';
import {uploadTrack} from './trackFiles';

function ignoreNotFound(error: unknown): undefined {
  if (!hasErrorCode(error, ERROR_CODES.notFound)) {
    throw error;
  }
  return undefined;
}

/** Returns the version that stands on the server after the entry's request. */
async function exchangeRecord(
  account: AccountContext,
  {kind, id, operation}: QueueEntry,
  record: AnyRecord | undefined,
  signal: AbortSignal,
): Promise<AnyRecord | undefined> {
  const {api} = account;
  const {schema} = recordKinds[kind];
  const path = `${recordKinds[kind].path}/${id}`;
  if (operation === 'delete') {
    await api.sendRequest({method: 'DELETE', path, signal}).catch(ignoreNotFound);
    return undefined;
  }
  if (operation === 'put' && record) {
    const points = kind === 'routes' ? await readLocalRoutePoints(account, record) : undefined;
    return api.sendRequest<AnyRecord>({
      method: 'PUT',
      path,
      body: {...record, points},
      schema,
      signal,
    });
  }
  return api.sendRequest<AnyRecord>({method: 'GET', path, schema, signal}).catch(ignoreNotFound);
}

async function uploadAttachments(
  account: AccountContext,
  entry: QueueEntry,
  record: AnyRecord,
  signal: AbortSignal,
): Promise<void> {
  if (entry.kind === 'rides') {
    await uploadTrack(account, record as Ride, signal);
  }
  for (const mediaId of listMediaIds(record)) {
    await uploadPendingPhoto(account, mediaId, signal);
  }
}

/** Performs one queue entry and records its success in the store. */
export async function sendEntry(
  account: AccountContext,
  entry: QueueEntry,
  signal: AbortSignal,
): Promise<void> {
  const {store} = account;
  const record = selectRecord(store.getState(), entry.kind, entry.id);
  if (entry.operation === 'upload' && record) {
    await uploadAttachments(account, entry, record, signal);
    store.dispatch(entryUploaded(entry));
  } else {
    store.dispatch(
      entryAcknowledged({
        entry,
        serverRecord: await exchangeRecord(account, entry, record, signal),
      }),
    );
  }
}
