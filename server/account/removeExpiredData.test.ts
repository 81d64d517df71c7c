import {MS_PER_DAY} from '@roostline/core/calendar/durations';
import {createHttpClient, signInRider} from '../../dev/server/signInRider';
import {buildBike} from '../../test/support/builders';
import {countTraces, createPopulatedRider, addPhoto} from '../../test/support/populatedAccount';
import {setUpStack} from '../../test/support/setUpStack';
import {removeExpiredData} from './removeExpiredData';

const stack = setUpStack({hasTwoInstances: true});
const STORED_PHOTO = {'public.media': 1, mediaDirectory: 1};

async function runCleanupAfterDays(dayCount) {
  stack.clock.advanceBy(dayCount * MS_PER_DAY);
  await removeExpiredData(stack.context);
}

function listSignInCodes() {
  return stack.context.database.runQuery('SELECT 1 FROM sign_in_codes');
}

test('a sign-in code is removed only once it has expired', async () => {
  await createHttpClient(stack.apiUrl).post('/auth/code', {email: 'rider@roostline.example'});
  await runCleanupAfterDays(0);
  expect(await listSignInCodes()).toHaveLength(1);
  await runCleanupAfterDays(1);
  expect(await listSignInCodes()).toHaveLength(0);
});

test('a session is removed only once it has expired', async () => {
  const where = {userId: (await signInRider(stack)).id};
  await runCleanupAfterDays(200);
  expect(await stack.context.database.sessions.count({where})).toBe(1);
  await runCleanupAfterDays(200);
  expect(await stack.context.database.sessions.count({where})).toBe(0);
});

test('the photos of bikes and services are kept', async () => {
  const {photos} = await createPopulatedRider(stack);
  await runCleanupAfterDays(0);
  await runCleanupAfterDays(100);
  for (const {id} of photos) {
    expect(await countTraces(stack, [id])).toMatchObject(STORED_PHOTO);
  }
});

test('a photo is removed 30 days after its last reference, however old it is', async () => {
  const rider = await signInRider(stack);
  const photo = await addPhoto(rider);
  const bike = await rider.putRecord('bikes', buildBike({photoUrl: photo.url}));
  await runCleanupAfterDays(100);
  await (await signInRider(stack, rider.email)).http.delete(`/bikes/${bike.id}`);
  await runCleanupAfterDays(0);
  await runCleanupAfterDays(29);
  expect(await countTraces(stack, [photo.id])).toEqual(STORED_PHOTO);
  await runCleanupAfterDays(1);
  expect(await countTraces(stack, [photo.id])).toEqual({});
});

test('a photo that gains a reference within 30 days is kept', async () => {
  const rider = await signInRider(stack);
  const photo = await addPhoto(rider);
  await runCleanupAfterDays(0);
  await rider.putRecord('bikes', buildBike({photoUrl: photo.url}));
  await runCleanupAfterDays(31);
  expect(await countTraces(stack, [photo.id])).toMatchObject(STORED_PHOTO);
});
