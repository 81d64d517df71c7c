import {configureStore} from '@reduxjs/toolkit';
import {buildBike} from '../../test/support/builders';
import {entryDiscarded, recordsEdited} from '../store/records/actions';
import {selectRecords} from '../store/records/selectors';
import {rootReducer} from '../store/rootReducer';
import {pullChanges} from './pullChanges';

/** An account whose server has one bike on each page. The cursor is the number of pages read. */
function createAccount(pageCount, onRequest = () => undefined) {
  const bikes = Array.from({length: pageCount}, () => buildBike());
  const store = configureStore({reducer: rootReducer});
  async function sendRequest({query}) {
    const index = Number(query.since);
    onRequest(index);
    return {
      changes: [{kind: 'bikes', id: bikes[index].id, record: bikes[index]}],
      cursor: String(index + 1),
      hasMore: index + 1 < pageCount,
    };
  }
  return {store, api: {sendRequest}};
}

test('a long pull applies the first page alone and the others in growing batches', async () => {
  const account = createAccount(30);
  const bikeCounts = [];
  account.store.subscribe(() =>
    bikeCounts.push(selectRecords(account.store.getState(), 'bikes').length),
  );
  await pullChanges(account);
  expect(bikeCounts).toEqual([1, 5, 21, 30]);
});

test('a failed request keeps the pages received before it', async () => {
  const account = createAccount(10, index => {
    if (index === 3) {
      throw new Error('Network unreachable');
    }
  });
  await expect(pullChanges(account)).rejects.toThrow('Network unreachable');
  expect(selectRecords(account.store.getState(), 'bikes')).toHaveLength(3);
  expect(account.store.getState().records).toMatchObject({cursor: '3', hasCompletedPull: false});
});

test('discarding a deletion during a pull restarts it from the first page', async () => {
  const requestedIndexes = [];
  const account = createAccount(3, index => {
    requestedIndexes.push(index);
    if (requestedIndexes.length === 2) {
      account.store.dispatch(entryDiscarded('deleted-bike'));
    }
  });
  account.store.dispatch(recordsEdited([{kind: 'bikes', id: 'deleted-bike'}]));
  await pullChanges(account);
  expect(requestedIndexes).toEqual([0, 1, 2, 0, 1, 2]);
});
