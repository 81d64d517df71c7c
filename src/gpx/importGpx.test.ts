import {randomUUID} from 'node:crypto';
import {MS_PER_DAY} from '@roostline/core/calendar/durations';
import {MAX_GPX_BYTES} from '@roostline/core/gpx/gpxError';
import {getTrailPoints} from '../../dev/practiceArea/trails';
import {
  buildGpx,
  buildInterruptedPoints,
  buildLapPoints,
  buildTrailPoints,
} from '../../test/support/rideFixtures';
import {setUpStack} from '../../test/support/setUpStack';
import {startTestPhone} from '../../test/support/testPhone';
import {trimRide} from '../rides/trimRide';
import {deleteRecord} from '../store/records/edits';
import {selectQueueEntries, selectRecords} from '../store/records/selectors';
import {readLocalTrack} from '../sync/trackFiles';
import {exportRide} from './exportGpx';
import {importGpxItems, readGpxFile} from './importGpx';

const stack = setUpStack();
const points = buildTrailPoints();
const rideGpx = buildGpx({name: 'Forest loop', points});
const TRIM = {trimEndAt: new Date(points[600].t).toISOString()};

let phone;
beforeEach(async () => {
  phone = await startTestPhone(stack, `${randomUUID()}@roostline.example`);
});

async function readText(text, sizeBytes = text.length) {
  await phone.devices.files.makeDirectory('picked');
  await phone.devices.files.writeText('picked/file', text);
  return readGpxFile(phone.account, {path: 'picked/file', name: 'ride.gpx', sizeBytes});
}

async function importText(text) {
  return importGpxItems(phone.account, await readText(text));
}

function listRides() {
  return selectRecords(phone.getState(), 'rides');
}

function listTrackFiles() {
  return phone.devices.files.listDirectory(`${phone.account.directory}/tracks`);
}

async function exportFile(ride) {
  const shareFile = jest.spyOn(phone.devices.handoffs, 'shareFile');
  await exportRide(phone.account, ride, await readLocalTrack(phone.account, ride.id));
  const [{path, name}] = shareFile.mock.lastCall;
  return {name, text: await phone.devices.files.readText(path)};
}

test('importing a file twice makes one ride', async () => {
  const [{id}] = await importText(rideGpx);
  expect(await importText(rideGpx)).toEqual([{kind: 'ride', status: 'duplicate', id}]);
  expect(listRides()).toMatchObject([{name: 'Forest loop'}]);
});

test('a deleted ride can be imported and synced again', async () => {
  const [{id}] = await importText(rideGpx);
  await phone.syncNow();
  phone.dispatch(deleteRecord('rides', id));
  await importText(rideGpx);
  await phone.syncNow();
  expect(listRides()).toHaveLength(1);
  expect(selectQueueEntries(phone.getState())).toEqual([]);
});

test('a trimmed ride is recognised both in its original file and in its export', async () => {
  await importText(rideGpx);
  await trimRide(phone.account, listRides()[0], TRIM);
  await importText(rideGpx);
  await importText((await exportFile(listRides()[0])).text);
  expect(listRides()).toHaveLength(1);
});

test.each([
  ['a trail ride', points, {}],
  ['a trimmed ride', points, TRIM],
  ['a paused ride', buildInterruptedPoints({jumpM: 20_000, isPaused: true}), {}],
])('exporting and importing %s gives the same figures', async (_, ridePoints, trim) => {
  await importGpxItems(phone.account, [{kind: 'ride', name: 'Mud & <ruts>', points: ridePoints}]);
  await trimRide(phone.account, listRides()[0], trim);
  const [ride] = listRides();
  const {id, updatedAt, state, pointCount, trackFingerprints, trimStartAt, trimEndAt, ...expected} =
    ride;
  const {text} = await exportFile(ride);
  phone.dispatch(deleteRecord('rides', id));
  await importText(text);
  expect(listRides()).toMatchObject([expected]);
});

test('an export has a safe file name', async () => {
  await importText(buildGpx({name: '../Moto 1/2: wet?', points}));
  expect((await exportFile({...listRides()[0], utcOffsetMin: 0})).name).toBe(
    '2026-05-09 Moto 1 2 wet.gpx',
  );
});

test('a long track is stored whole', async () => {
  const longPoints = buildLapPoints(50);
  const [{id}] = await importText(buildGpx({points: longPoints}));
  expect(await readLocalTrack(phone.account, id)).toEqual(longPoints);
});

test('a track longer than 12 h becomes several rides', async () => {
  const nextDayPoints = points.map(point => ({...point, t: point.t + MS_PER_DAY}));
  await importText(buildGpx({points: [...points, ...nextDayPoints]}));
  expect(listRides().map(ride => ride.pointCount)).toEqual([points.length, points.length]);
});

test('importing a route twice makes one route and no ride', async () => {
  const routeGpx = buildGpx({kind: 'route', points: getTrailPoints('ridgeLoop')});
  await importText(routeGpx);
  await importText(routeGpx);
  expect(selectRecords(phone.getState(), 'routes')).toMatchObject([{name: 'Imported route'}]);
  expect(listRides()).toEqual([]);
});

test.each([
  ['is not GPX', 'lat,lon\n47,11', undefined, /not a GPX file/],
  ['is cut short', rideGpx.slice(0, 50_000), undefined, /cut short/],
  ['is too large', rideGpx, MAX_GPX_BYTES + 1, /over 50 MB/],
])('a file that %s is refused, and its copy removed', async (_, text, sizeBytes, expected) => {
  await expect(readText(text, sizeBytes)).rejects.toThrow(expected);
  expect(await phone.devices.files.listDirectory('picked')).toEqual([]);
});

test('a track with no accurate fix changes nothing', async () => {
  const text = buildGpx({points: points.map(point => ({...point, accuracyM: 80}))});
  await expect(importText(text)).rejects.toThrow('too inaccurate');
  expect([listRides(), await listTrackFiles()]).toEqual([[], []]);
});

test('an import on a full phone changes nothing', async () => {
  const items = await readText(rideGpx);
  phone.simulator.freeBytes.setValue(0);
  await expect(importGpxItems(phone.account, items)).rejects.toThrow();
  expect([listRides(), await listTrackFiles()]).toEqual([[], []]);
});
