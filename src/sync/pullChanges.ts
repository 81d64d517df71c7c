import {type ChangePage, changePageSchema} from '@roostline/core/api/changes';
import type {AccountContext} from '../account/accountContext';
import type {AppStore} from '../store/openStore';
import {changesPulled} from '../store/records/actions';
import {selectQueueEntries} from '../store/records/selectors';
import type {RootState} from '../store/rootReducer';
import {noticeRaised} from '../store/slices/noticesSlice';

// A dispatch costs in proportion to the records already stored. Batches that grow geometrically
// show the first page at once and keep the cost of a long pull linear.
const BATCH_GROWTH_FACTOR = 4;

function countUnsentEdits(state: RootState): number {
  return selectQueueEntries(state).filter(entry => entry.operation === 'put').length;
}

function applyPages(store: AppStore, pages: ChangePage[]): void {
  const unsentCount = countUnsentEdits(store.getState());
  store.dispatch(changesPulled(pages));
  if (countUnsentEdits(store.getState()) < unsentCount) {
    store.dispatch(noticeRaised('editsDropped'));
  }
}

/** Applies up to `maxPageCount` pages in one dispatch, and returns whether more remain. */
async function pullBatch(
  {api, store}: AccountContext,
  maxPageCount: number,
  signal: AbortSignal,
): Promise<boolean> {
  const startCursor = store.getState().records.cursor;
  const pages: ChangePage[] = [];
  let hasMore = true;
  try {
    while (hasMore && pages.length < maxPageCount) {
      const page = await api.sendRequest({
        method: 'GET',
        path: '/changes',
        query: {since: pages.at(-1)?.cursor ?? startCursor},
        schema: changePageSchema,
        signal,
      });
      pages.push(page);
      hasMore = page.hasMore;
    }
  } finally {
    if (store.getState().records.cursor !== startCursor) {
      // Discarding a deletion reset the cursor meanwhile, and these pages would undo the reset.
      hasMore = true;
    } else if (pages.length > 0) {
      // Also after a failed request, so that the next pull continues from here.
      applyPages(store, pages);
    }
  }
  return hasMore;
}

export async function pullChanges(account: AccountContext, signal: AbortSignal): Promise<void> {
  let maxPageCount = 1;
  while (await pullBatch(account, maxPageCount, signal)) {
    maxPageCount *= BATCH_GROWTH_FACTOR;
  }
}
