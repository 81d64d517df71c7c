import {ERROR_CODES} from '@roostline/core/api/errors';
import {getParentReferences} from '@roostline/core/records/kinds';
import type {AccountContext} from '../account/accountContext';
import {ApiError} from '../api/ApiError';
import {entryDiscarded, entryRefused} from '../store/records/actions';
import {selectQueueEntries} from '../store/records/selectors';
import type {QueueEntry, RecordsState} from '../store/records/state';
import {noticeRaised} from '../store/slices/noticesSlice';
import {sendEntry} from './sendEntry';

function isReadyToSend({queue, tables}: RecordsState, entry: QueueEntry): boolean {
  if (queue[entry.id] !== entry || entry.error !== undefined) {
    return false;
  }
  const record = entry.operation === 'put' ? tables[entry.kind].get(entry.id) : undefined;
  return !getParentReferences(entry.kind).some(
    ({field}) => queue[record?.[field] as string]?.isNew,
  );
}

/**
 * Records a permanent refusal on the entry. A temporary failure rejects, and the entry stays
 * queued.
 */
async function attemptEntry(
  account: AccountContext,
  entry: QueueEntry,
  signal: AbortSignal,
): Promise<void> {
  const {dispatch} = account.store;
  try {
    await sendEntry(account, entry, signal);
  } catch (error) {
    if (!(error instanceof ApiError) || error.isTemporary) {
      throw error;
    }
    if (error.code === ERROR_CODES.recordDeleted) {
      dispatch(entryDiscarded(entry.id));
      dispatch(noticeRaised('editsDropped'));
    } else {
      dispatch(entryRefused({entry, error: error.message}));
    }
  }
}

/**
 * Sends the entries with one of `operations` in order, one request at a time, until none is ready.
 */
export async function pushQueue(
  account: AccountContext,
  operations: QueueEntry['operation'][],
  signal: AbortSignal,
): Promise<void> {
  const {getState} = account.store;
  let hasProgressed = true;
  while (hasProgressed) {
    hasProgressed = false;
    for (const entry of selectQueueEntries(getState())) {
      if (operations.includes(entry.operation) && isReadyToSend(getState().records, entry)) {
        await attemptEntry(account, entry, signal);
        hasProgressed = true;
      }
    }
  }
}
