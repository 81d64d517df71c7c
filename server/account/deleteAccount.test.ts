import {createHttpClient, signInRider} from '../../dev/server/signInRider';
import {countTraces, createPopulatedRider} from '../../test/support/populatedAccount';
import {setUpStack} from '../../test/support/setUpStack';
import {startTestPhone} from '../../test/support/testPhone';
import {waitUntil} from '../../test/support/waitUntil';
import {createLogger} from '../createLogger';
import {ERASURE_QUEUE} from './deleteAccount';

const logLines = [];
const stack = setUpStack({
  hasTwoInstances: true,
  logger: createLogger('trace', {write: line => logLines.push(line)}),
});

afterEach(() => jest.restoreAllMocks());

function waitForErasures() {
  return waitUntil(async () => {
    const rows = await stack.context.database.runQuery('SELECT 1 FROM pending_erasures');
    return rows.length === 0;
  });
}

test('deletion leaves nothing of the rider in any table or file, and all of another rider', async () => {
  const [rider, otherRider] = [
    await createPopulatedRider(stack),
    await createPopulatedRider(stack),
  ];
  const otherTraces = await countTraces(stack, otherRider.markers);
  const recordTables = Object.values(stack.context.database.records).map(model => model.tableName);
  const otherTables = ['users', 'sessions', 'media', 'orders', 'route_points', 'track_batches'];
  expect(Object.keys(await countTraces(stack, rider.markers))).toEqual(
    expect.arrayContaining([
      ...[...recordTables, ...otherTables].map(table => `public.${table}`),
      'pgboss.job',
      'mediaDirectory',
    ]),
  );

  expect((await rider.http.delete('/me')).status).toBe(204);
  await waitForErasures();

  expect(await countTraces(stack, rider.markers)).toEqual({});
  expect(await countTraces(stack, otherRider.markers)).toEqual(otherTraces);
});

test('a failed erasure is retried, and its error leaves no trace', async () => {
  const rider = await createPopulatedRider(stack);
  const removeAllPhotos = jest
    .fn(stack.context.mediaStore.removeAllPhotos)
    .mockRejectedValueOnce(new Error(`EBUSY: rmdir media/${rider.id}`));
  for (const {mediaStore} of stack.contexts) {
    jest.spyOn(mediaStore, 'removeAllPhotos').mockImplementation(removeAllPhotos);
  }
  await rider.http.delete('/me');
  await waitForErasures();
  expect(removeAllPhotos).toHaveBeenCalledTimes(2);
  expect(await countTraces(stack, rider.markers)).toEqual({});
});

describe('while the erasure job has not run', () => {
  async function deleteWithoutJob(rider) {
    for (const {jobs} of stack.contexts) {
      jest.spyOn(jobs, 'send').mockRejectedValue(new Error('connection lost'));
    }
    await rider.http.delete('/me');
    jest.restoreAllMocks();
  }

  test('every sign-in has already ended', async () => {
    const rider = await signInRider(stack);
    const secondSignIn = await signInRider(stack, rider.email);
    await deleteWithoutJob(rider);
    const responses = [
      await rider.http.get('/me'),
      await secondSignIn.http.get('/bikes'),
      await createHttpClient(stack.apiUrl).post('/auth/refresh', {
        refreshToken: secondSignIn.refreshToken,
      }),
    ];
    for (const response of responses) {
      expect(response).toMatchObject({status: 401, data: {error: {code: 'account_deleted'}}});
    }
  });

  test('the address opens a new, empty account', async () => {
    const rider = await createPopulatedRider(stack);
    await deleteWithoutJob(rider);
    const newRider = await signInRider(stack, rider.email);
    expect(newRider.id).not.toBe(rider.id);
    expect((await newRider.http.get('/changes')).data.changes).toEqual([]);
  });

  test('the scheduled job erases the account', async () => {
    const rider = await createPopulatedRider(stack);
    await deleteWithoutJob(rider);
    expect(await countTraces(stack, rider.markers)).not.toEqual({});

    const schedules = await stack.context.jobs.getSchedules();
    const {name, data} = schedules.find(schedule => schedule.name === ERASURE_QUEUE);
    await stack.context.jobs.send(name, data);
    await waitForErasures();
    expect(await countTraces(stack, rider.markers)).toEqual({});
  });
});

test('a second phone erases its copy when it next connects', async () => {
  const rider = await createPopulatedRider(stack);
  const phone = await startTestPhone(stack, rider.email);
  await phone.devices.files.makeDirectory(phone.account.directory);
  await phone.devices.files.writeText(`${phone.account.directory}/track`, 'points');
  await phone.account.flushStore();
  const listStoresWithRiderData = () =>
    Object.keys(phone.stored).filter(name =>
      JSON.stringify([...phone.stored[name]]).includes(rider.id),
    );
  expect(listStoresWithRiderData()).toEqual(['files', 'storage', 'secrets']);

  await rider.http.delete('/me');
  await phone.syncNow();
  await waitUntil(() => phone.session.state.getSnapshot().status === 'guest');
  expect(listStoresWithRiderData()).toEqual([]);
});

test('health notes, positions and the address never reach the log', async () => {
  const rider = await createPopulatedRider(stack);
  await rider.http.get('/me/export');
  await rider.http.delete('/me');
  const log = logLines.join('');
  expect(log).toContain('/health-notes');
  for (const secret of [rider.text, rider.email, String(rider.records.rideEvents.lat)]) {
    expect(log).not.toContain(secret);
  }
});
