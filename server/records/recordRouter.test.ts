import {randomUUID} from 'node:crypto';
import {MS_PER_DAY} from '@roostline/core/calendar/durations';
import {RECORD_KINDS, getParentReferences, recordKinds} from '@roostline/core/records/kinds';
import {signInRider} from '../../dev/server/signInRider';
import {buildBike, buildReading} from '../../test/support/builders';
import {buildRecord, putOneOfEachKind} from '../../test/support/recordBuilders';
import {setUpStack} from '../../test/support/setUpStack';

const stack = setUpStack({hasTwoInstances: true});
const getStamp = (offsetMs = 0) => new Date(Date.now() + offsetMs).toISOString();

describe('every kind', () => {
  let owner;
  let drafts;
  let otherRider;
  let otherRiderDrafts;
  const getPath = kind => `${recordKinds[kind].path}/${drafts[kind].id}`;

  beforeAll(async () => {
    [owner, otherRider] = [await signInRider(stack), await signInRider(stack)];
    [drafts, otherRiderDrafts] = [
      await putOneOfEachKind(owner),
      await putOneOfEachKind(otherRider),
    ];
  });

  test.each(RECORD_KINDS)('%s: a stored record is returned unchanged', async kind => {
    expect((await owner.http.get(getPath(kind))).data).toMatchObject(drafts[kind]);
  });

  test.each(RECORD_KINDS)('%s: another rider cannot read, overwrite or delete it', async kind => {
    const responses = [
      await otherRider.http.get(getPath(kind)),
      await otherRider.http.put(getPath(kind), {...otherRiderDrafts[kind], updatedAt: getStamp()}),
      await otherRider.http.delete(getPath(kind)),
    ];
    expect(responses.map(response => response.status)).toEqual([404, 404, 404]);
  });

  test.each(RECORD_KINDS)('%s: a list holds only the rider’s own', async kind => {
    expect((await otherRider.http.get(recordKinds[kind].path)).data).toMatchObject({
      items: [{id: otherRiderDrafts[kind].id}],
      next: null,
    });
  });

  test('changes hold only the rider’s own', async () => {
    const {changes} = (await otherRider.http.get('/changes')).data;
    expect(changes.map(change => change.id)).toEqual(
      RECORD_KINDS.map(kind => otherRiderDrafts[kind].id),
    );
  });

  const references = RECORD_KINDS.flatMap(kind =>
    getParentReferences(kind).map(reference => [kind, reference.field, reference.kind]),
  );
  test.each(references)(
    '%s: %s cannot refer to another rider’s record',
    async (kind, field, parentKind) => {
      const draft = {...otherRiderDrafts[kind], id: randomUUID(), [field]: drafts[parentKind].id};
      await expect(otherRider.putRecord(kind, draft)).rejects.toThrow(new RegExp(`404.*${field}`));
    },
  );

  const extremeValues = [
    -1,
    0.123,
    2 ** 31,
    1e308,
    '',
    'a\0b',
    '\ud800',
    'x'.repeat(5000),
    '0000-01-01',
    '0000-01-01T00:00:00Z',
    [{}],
    {},
  ];
  test.each(RECORD_KINDS)('%s: an extreme value is stored or refused by field name', async kind => {
    const unexpected = [];
    for (const field of Object.keys(recordKinds[kind].schema.shape)) {
      const responses = await Promise.all(
        extremeValues.map(value => {
          const draft = buildRecord(kind, 1, parentKind => drafts[parentKind].id);
          return owner.http.put(`${recordKinds[kind].path}/${draft.id}`, {
            ...draft,
            updatedAt: getStamp(),
            [field]: value,
          });
        }),
      );
      const failures = responses.filter(
        ({status, data}) =>
          status !== 200 && !(status === 400 && data.error.message.startsWith(field)),
      );
      unexpected.push(...failures.map(({status, data}) => ({field, status, data})));
    }
    expect(unexpected).toEqual([]);
  });
});

describe('a new rider', () => {
  let rider;
  beforeEach(async () => {
    rider = await signInRider(stack);
  });
  const readCursor = async () => (await rider.http.get('/changes')).data.cursor;

  test('an older write returns the newer stored version', async () => {
    const bike = await rider.putRecord('bikes', buildBike({model: 'newer'}));
    expect(
      (await rider.putRecord('bikes', {...bike, model: 'older', updatedAt: getStamp(-60_000)}))
        .model,
    ).toBe('newer');
  });

  test('a repeated write adds no change', async () => {
    const bike = await rider.putRecord('bikes', buildBike());
    const cursor = await readCursor();
    await rider.putRecord('bikes', bike);
    expect(await readCursor()).toBe(cursor);
  });

  test('a future stamp does not beat a later edit, even when replayed', async () => {
    const futureEdit = buildBike({model: 'future', updatedAt: getStamp(MS_PER_DAY)});
    await rider.putRecord('bikes', futureEdit);
    await rider.putRecord('bikes', {...futureEdit, model: 'later', updatedAt: getStamp(1)});
    expect((await rider.putRecord('bikes', futureEdit)).model).toBe('later');
  });

  test('an omitted optional field is cleared', async () => {
    const bike = await rider.putRecord('bikes', buildBike({nickname: 'Pumpkin'}));
    await rider.putRecord('bikes', {...bike, nickname: null, updatedAt: getStamp(1)});
    expect((await rider.http.get(`/bikes/${bike.id}`)).data).not.toHaveProperty('nickname');
  });

  test('a deleted record stays deleted', async () => {
    const bike = await rider.putRecord('bikes', buildBike());
    await rider.http.delete(`/bikes/${bike.id}`);
    await expect(rider.putRecord('bikes', {...bike, updatedAt: getStamp(1)})).rejects.toThrow(
      '410',
    );
  });

  test('deleting a bike reports its children as deleted and its rides as unlinked', async () => {
    const drafts = await putOneOfEachKind(rider);
    const since = await readCursor();
    await rider.http.delete(`/bikes/${drafts.bikes.id}`);
    const {changes} = (await rider.http.get('/changes', {params: {since}})).data;
    expect(changes.filter(change => !change.record).map(change => change.kind)).toEqual([
      'bikes',
      'hourReadings',
      'servicePlans',
      'serviceRecords',
      'tireSetups',
      'bikeSpecs',
      'bikeSetups',
    ]);
    expect(
      changes.filter(change => change.record).map(({kind, record}) => [kind, record.bikeId]),
    ).toEqual([
      ['routes', undefined],
      ['rides', undefined],
    ]);
  });

  test('a list pages through every record', async () => {
    const bikes = await Promise.all([1, 2, 3].map(() => rider.putRecord('bikes', buildBike())));
    const first = (await rider.http.get('/bikes?limit=2')).data;
    const second = (await rider.http.get(`/bikes?limit=2&after=${first.next}`)).data;
    expect([...first.items, ...second.items].map(bike => bike.id)).toEqual(
      bikes.map(bike => bike.id).sort(),
    );
  });

  test('a cursor misses nothing under concurrent writes', async () => {
    const bike = await rider.putRecord('bikes', buildBike());
    let since = await readCursor();
    let isWriting = true;
    const writes = Promise.all(
      Array.from({length: 60}, () => rider.putRecord('hourReadings', buildReading(bike.id))),
    ).finally(() => (isWriting = false));
    const pulledIds = [];
    for (let hasMore = true; hasMore;) {
      const wasWriting = isWriting;
      const {data} = await rider.http.get('/changes', {params: {since, limit: 7}});
      pulledIds.push(...data.changes.map(change => change.id));
      since = data.cursor;
      hasMore = wasWriting || data.hasMore;
    }
    expect(pulledIds.sort()).toEqual((await writes).map(reading => reading.id).sort());
  });

  test.each([
    ['get', '/bikes/not-a-uuid', 'id'],
    ['get', '/bikes?limit=0', 'limit'],
    ['get', '/changes?since=yesterday', 'since'],
    ['put', `/bikes/${randomUUID()}`, 'updatedAt'],
  ])('%s %s is refused, naming %s', async (method, url, field) => {
    expect(await rider.http({method, url})).toMatchObject({
      status: 400,
      data: {error: {message: expect.stringContaining(field)}},
    });
  });

  test.each([
    ['malformed', '{"make":', 400],
    ['oversized', JSON.stringify({make: 'x'.repeat(6e6)}), 413],
  ])('a %s body is refused', async (_description, text, status) => {
    const response = await rider.http.put(`/bikes/${randomUUID()}`, Buffer.from(text), {
      headers: {'Content-Type': 'application/json'},
    });
    expect(response.status).toBe(status);
  });
});
