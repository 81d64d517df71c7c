import {changePageSchema} from '@roostline/core/api/changes';
import type {AccountContext} from '../account/accountContext';
import {changesPulled} from '../store/records/actions';
import {selectQueueEntries} from '../store/records/selectors';
import type {RootState} from '../store/rootReducer';
import {noticeRaised} from '../store/slices/noticesSlice';

function countUnsentEdits(state: RootState): number {
  return selectQueueEntries(state).filter(entry => entry.operation === 'put').length;
}

export async function pullChanges(
  {api, store}: AccountContext,
  signal: AbortSignal,
): Promise<void> {
  let hasMore = true;
  while (hasMore) {
    const since = store.getState().records.cursor;
    const page = await api.sendRequest({
      method: 'GET',
      path: '/changes',
      query: {since},
      schema: changePageSchema,
      signal,
    });
    const unsentCount = countUnsentEdits(store.getState());
    store.dispatch(changesPulled(page));
    if (countUnsentEdits(store.getState()) < unsentCount) {
      store.dispatch(noticeRaised('editsDropped'));
    }
    hasMore = page.hasMore;
  }
}
