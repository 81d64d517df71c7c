import {randomUUID} from 'node:crypto';
import {readGpx} from '@roostline/core/gpx/readGpx';
import {RECORD_KINDS, recordKinds} from '@roostline/core/records/kinds';
import {toPhotoUrl} from '@roostline/core/records/photos';
import {runSteps} from '@roostline/core/steps/steps';
import {strFromU8, unzipSync} from 'fflate';
import {signInRider} from '../../dev/server/signInRider';
import {buildBike, buildRide, buildRoute} from '../../test/support/builders';
import {createPopulatedRider} from '../../test/support/populatedAccount';
import {setUpStack} from '../../test/support/setUpStack';
import {createLogger} from '../createLogger';

const stack = setUpStack({hasTwoInstances: true, logger: createLogger('silent')});

afterEach(() => jest.restoreAllMocks());

async function downloadExport(rider) {
  const response = await rider.http.get('/me/export', {responseType: 'arraybuffer'});
  return unzipSync(response.data);
}

describe('the export of a populated account', () => {
  let rider, otherRider, files;
  const readJson = path => JSON.parse(strFromU8(files[path]));

  beforeAll(async () => {
    rider = await createPopulatedRider(stack);
    otherRider = await createPopulatedRider(stack);
    files = await downloadExport(rider);
  });

  test.each(RECORD_KINDS)('holds the %s', kind => {
    expect(readJson(`records${recordKinds[kind].path}.json`)).toMatchObject([
      {id: rider.records[kind].id},
    ]);
  });

  test('holds the profile and the orders', () => {
    expect(readJson('profile.json')).toMatchObject({id: rider.id, email: rider.email});
    expect(readJson('orders.json')).toMatchObject([
      {id: rider.order.id, shipTo: {name: rider.text}},
    ]);
  });

  test('holds each ride as GPX that reads back as its track', () => {
    const path = Object.keys(files).find(name => name.startsWith('rides/'));
    const points = rider.points.map(({t, lat, lon}) => ({t, lat, lon}));
    expect(runSteps(readGpx(files[path]))).toMatchObject([{kind: 'ride', points}]);
  });

  test('holds each route as GPX that reads back as its points', () => {
    const path = Object.keys(files).find(name => name.startsWith('routes/'));
    expect(runSteps(readGpx(files[path]))).toMatchObject([
      {kind: 'route', points: buildRoute().points},
    ]);
  });

  test('holds each photo unchanged', async () => {
    for (const {id} of rider.photos) {
      const storedPhoto = await stack.context.mediaStore.readPhoto(rider.id, id);
      expect(storedPhoto.equals(files[`photos/${id}.jpg`])).toBe(true);
    }
  });

  test('holds nothing of another rider', () => {
    const content = Object.entries(files)
      .map(([path, bytes]) => path + strFromU8(bytes))
      .join();
    expect(otherRider.markers.filter(marker => content.includes(marker))).toEqual([]);
  });

  test('is aborted, never silently incomplete, if a photo cannot be read', async () => {
    for (const {mediaStore} of stack.contexts) {
      jest.spyOn(mediaStore, 'readPhoto').mockRejectedValueOnce(new Error('EIO'));
    }
    await expect(rider.http.get('/me/export')).rejects.toThrow('aborted');
  });
});

test.each([
  ['../../etc/passwd', 'etc-passwd-'],
  ['Über den Paß: 林道 🏁', 'Über-den-Paß-林道-'],
  ['', ''],
])('the ride name "%s" gives a plain file name', async (name, expectedWords) => {
  const rider = await signInRider(stack);
  const {id} = await rider.putRecord('rides', buildRide({name}));
  expect(Object.keys(await downloadExport(rider))).toContain(
    `rides/2026-05-09-${expectedWords}${id}.gpx`,
  );
});

test('a photo that has not been uploaded yet is omitted', async () => {
  const rider = await signInRider(stack);
  await rider.putRecord('bikes', buildBike({photoUrl: toPhotoUrl(randomUUID())}));
  const paths = Object.keys(await downloadExport(rider));
  expect(paths.filter(path => path.startsWith('photos/'))).toEqual([]);
});
