import {randomUUID} from 'node:crypto';
import {createMemoryBackend} from '../../dev/devices/backend';
import {createKeyValueStandIn} from '../../dev/devices/storage';
import {buildBike, buildReading} from '../../test/support/builders';
import {openStore} from './openStore';
import {changesPulled} from './records/actions';
import {saveRecord} from './records/edits';
import {selectRecord, selectRecords} from './records/selectors';

const userId = randomUUID();
const PREFIX = `accounts/${userId}/`;
const BIKES_KEY = `${PREFIX}records/bikes/0`;
const bike = buildBike();
const openStores = [];

afterEach(() => Promise.all(openStores.splice(0).map(opened => opened.closeStore())));

async function openOnValues(values, overrideStorage = _storage => ({})) {
  const storage = createKeyValueStandIn(createMemoryBackend(values));
  const opened = await openStore(
    {...storage, ...overrideStorage(storage)},
    {userId, clock: {now: Date.now}},
  );
  openStores.push(opened);
  return opened;
}

async function readState(values) {
  return (await openOnValues(new Map(values))).store.getState();
}

function createPulledReadings(count, cursor) {
  const readings = Array.from({length: count}, () =>
    buildReading(bike.id, {updatedAt: '2026-05-09T08:00:00.000Z'}),
  );
  return changesPulled([
    {
      changes: readings.map(record => ({kind: 'hourReadings', id: record.id, record})),
      cursor,
      hasMore: false,
    },
  ]);
}

async function createStoredValues() {
  const values = new Map();
  const {store, closeStore} = await openOnValues(values);
  store.dispatch(saveRecord('bikes', bike));
  store.dispatch(createPulledReadings(1, '7'));
  await closeStore();
  return values;
}

test('opens format version 1', async () => {
  const record = {id: bike.id, updatedAt: '2027-01-08T10:00:00.000Z', make: 'KTM'};
  const queueEntry = {kind: 'bikes', id: bike.id, operation: 'put', sequence: 1, isNew: true};
  const state = await readState([
    [BIKES_KEY, JSON.stringify({[bike.id]: {record, queueEntry}})],
    [`${PREFIX}pullProgress`, '{"cursor":"7","hasCompletedPull":true}'],
    [`${PREFIX}slices/_persist`, '{"version":1,"rehydrated":true}'],
  ]);
  expect(state.records).toMatchObject({
    tables: {bikes: new Map([[bike.id, record]])},
    queue: {[bike.id]: queueEntry},
    cursor: '7',
  });
});

test('a kill after any write leaves no edit unqueued, no orphan and no cursor ahead of its records', async () => {
  const values = new Map();
  const snapshots = [];
  const {store, flushStore} = await openOnValues(values, storage => ({
    async multiSet(entries) {
      for (const entry of entries) {
        await storage.multiSet([entry]);
        snapshots.push([...values]);
      }
    },
  }));
  store.dispatch(saveRecord('bikes', bike));
  store.dispatch(createPulledReadings(120, '120'));
  await flushStore();

  expect(snapshots.length).toBeGreaterThan(8);
  for (const snapshot of snapshots) {
    const {tables, queue, cursor} = (await readState(snapshot)).records;
    const readingCount = tables.hourReadings.size;
    expect(Object.keys(queue)).toEqual([...tables.bikes.keys()]);
    expect(readingCount === 0 || tables.bikes.has(bike.id)).toBe(true);
    expect(readingCount).toBeGreaterThanOrEqual(Number(cursor));
  }
});

test('an edit is written without waiting for a timer', async () => {
  const values = new Map();
  const {store, flushStore} = await openOnValues(values);
  await flushStore();
  jest.useFakeTimers({doNotFake: ['setImmediate']});
  store.dispatch(saveRecord('bikes', bike));
  await new Promise(setImmediate);
  jest.useRealTimers();
  expect(values.get(BIKES_KEY)).toContain(bike.id);
});

test('pulling a record that the phone already has keeps its identity', async () => {
  const {store} = await openOnValues(new Map());
  const action = createPulledReadings(1, '1');
  store.dispatch(JSON.parse(JSON.stringify(action)));
  const readings = selectRecords(store.getState(), 'hourReadings');
  store.dispatch(JSON.parse(JSON.stringify(action)));
  expect(selectRecords(store.getState(), 'hourReadings')).toBe(readings);
});

test('a failed read rejects and leaves storage untouched', async () => {
  const values = await createStoredValues();
  const before = [...values];
  await expect(
    openOnValues(values, () => ({multiGet: () => Promise.reject(new Error('I/O error'))})),
  ).rejects.toThrow('I/O error');
  expect([...values]).toEqual(before);
});

test('a newer format is refused', async () => {
  await expect(readState([[`${PREFIX}slices/_persist`, '{"version":999}']])).rejects.toThrow(
    'version 999',
  );
});

test('any one corrupted value loses nothing', async () => {
  const values = await createStoredValues();
  const expected = (await readState(values)).records;
  for (const [key, text] of values) {
    expect((await readState([...values, [key, text.slice(0, -1)]])).records).toEqual(expected);
  }
});

test('a repaired value is reported and written back', async () => {
  const values = (await createStoredValues()).set(BIKES_KEY, '{');
  const {store, flushStore} = await openOnValues(values);
  await flushStore();
  expect(store.getState().notices.pending).toEqual(['storageRepaired']);
  expect(values.get(BIKES_KEY)).toContain(bike.id);
});

test('losing both copies of a value resets the cursor, so that sync fetches it again', async () => {
  const values = (await createStoredValues()).set(BIKES_KEY, '{').set(`${BIKES_KEY}~backup`, '{');
  expect(await readState(values)).toMatchObject({
    records: {cursor: ''},
    notices: {pending: ['storageDamaged']},
  });
});

test('an edit made while storage is full is reported, and stored once there is room', async () => {
  const values = new Map();
  let isFull = true;
  const {store, flushStore} = await openOnValues(values, storage => ({
    multiSet: entries => (isFull ? Promise.reject(new Error('ENOSPC')) : storage.multiSet(entries)),
  }));
  store.dispatch(saveRecord('bikes', bike));
  await expect(flushStore()).rejects.toThrow('ENOSPC');
  expect(store.getState().syncStatus.isStorageFailing).toBe(true);

  isFull = false;
  await new Promise(resolve =>
    store.subscribe(() => !store.getState().syncStatus.isStorageFailing && resolve()),
  );
  expect(selectRecord(await readState(values), 'bikes', bike.id)).toMatchObject(bike);
});

test('with 20,000 records, one edit writes under 100 KB', async () => {
  let writtenLength = 0;
  const {store, flushStore} = await openOnValues(new Map(), () => ({
    multiSet: async entries => entries.forEach(([, text]) => (writtenLength += text.length)),
  }));
  store.dispatch(createPulledReadings(20_000, '1'));
  await flushStore();
  writtenLength = 0;
  store.dispatch(
    saveRecord('hourReadings', {...selectRecords(store.getState(), 'hourReadings')[123], hours: 2}),
  );
  await flushStore();
  expect(writtenLength).toBeGreaterThan(0);
  expect(writtenLength).toBeLessThan(100_000);
});
