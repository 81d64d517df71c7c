import {buildBike, buildTrackPoints} from '../../test/support/builders';
import {flushPromises, startRecordingPhone} from '../../test/support/recordingPhone';
import {setUpStack} from '../../test/support/setUpStack';
import {createSession} from '../account/createSession';
import {deleteRecord, saveRecord} from '../store/records/edits';
import {selectRecords} from '../store/records/selectors';
import {getTrackPath} from '../sync/trackFiles';
import {writeDraft} from './rideDrafts';

const stack = setUpStack();
const fixes = buildTrackPoints(700);
let phone;
let rideId;

beforeEach(async () => {
  phone = await startRecordingPhone(stack);
  // Offline, so that nothing can come back from the server.
  phone.simulator.isOnline.setValue(false);
  await phone.startRide();
  await phone.emitFixes(fixes.slice(0, 600));
  rideId = phone.getDraft().id;
});

async function truncateLastLine() {
  const {files} = phone.devices;
  const path = getTrackPath(phone.account, rideId);
  await files.writeText(path, (await files.readText(path)).slice(0, -20));
}

describe('after a kill', () => {
  test('the ride is offered again, and only the half-written line is lost', async () => {
    await phone.killAndRestart(truncateLastLine);
    expect(phone.getDraft()).toMatchObject({id: rideId, status: 'interrupted'});
    expect(phone.recorder.getPoints()).toHaveLength(599);
  });

  test('the live figures and track are as they were', async () => {
    await phone.pauseRide();
    const expected = phone.recorder.progress.getSnapshot();
    await phone.killAndRestart();
    expect(phone.recorder.progress.getSnapshot()).toEqual(expected);
  });

  test('resuming appends a new segment after the torn line', async () => {
    await phone.killAndRestart(truncateLastLine);
    await phone.resumeRide();
    await phone.emitFixes(fixes.slice(600));
    const points = await phone.readTrack(rideId);
    expect([points.length, points[598].segment, points[599].segment]).toEqual([699, 0, 1]);
  });

  test('resuming asks again for a one-time permission that has expired', async () => {
    await phone.killAndRestart(() => phone.setPermission('undetermined'));
    await phone.resumeRide();
    await phone.emitFixes(fixes.slice(600));
    expect(await phone.readTrack(rideId)).toHaveLength(700);
  });

  test('a slow recovery reports its progress to the launch screen', async () => {
    await phone.account.close({isErasing: false});
    const fractions = [];
    phone.session = createSession(phone.devices, phone.proxy.url);
    const {state, restore} = phone.session;
    state.subscribe(() => fractions.push(state.getSnapshot().recoveryFraction));
    let time = Date.now();
    const slowClock = jest.spyOn(Date, 'now').mockImplementation(() => (time += 50));
    await restore().finally(() => slowClock.mockRestore());
    expect(fractions).toContain(0.5);
  });

  test('a paused ride is still paused an hour later', async () => {
    await phone.pauseRide();
    await phone.killAndRestart(() => phone.simulator.clock.advanceBy(3_600_000));
    expect(phone.getDraft()).toMatchObject({id: rideId, status: 'paused'});
    expect(phone.recorder.getElapsedSec()).toBe(599);
  });

  test('a corrupt draft does not lose the track', async () => {
    const draftPath = `${phone.account.directory}/recordings/${rideId}/draft.json`;
    await phone.killAndRestart(() => phone.devices.files.writeText(draftPath, '{"id'));
    await phone.recorder.finishRide();
    expect(phone.listRides()).toMatchObject([{id: rideId, pointCount: 600}]);
  });

  test('an unreadable track neither blocks the launch nor is erased', async () => {
    const {files} = phone.devices;
    await phone.killAndRestart(() => jest.spyOn(files, 'readText').mockRejectedValue(new Error()));
    expect(phone.getDraft()).toBeUndefined();
    await phone.killAndRestart(() => files.readText.mockRestore());
    expect(phone.recorder.getPoints()).toHaveLength(600);
  });

  test('43,200 fixes and the garage are intact', async () => {
    await phone.recorder.finishRide();
    phone.dispatch(saveRecord('bikes', buildBike()));
    await phone.account.flushStore();
    await phone.startRide();
    await phone.emitFixes(buildTrackPoints(43_200));
    await phone.killAndRestart();
    expect(phone.recorder.getPoints().length).toBe(43_200);
    expect(selectRecords(phone.getState(), 'bikes')).toHaveLength(1);
  });
});

describe('a kill during finishing', () => {
  async function finishAndKeepDraft() {
    const draft = phone.getDraft();
    await phone.recorder.finishRide();
    await writeDraft(phone.account, {...draft, status: 'finished'});
  }

  test('before the record is stored, the next launch saves the ride', async () => {
    const multiSet = jest.spyOn(phone.devices.storage, 'multiSet').mockRejectedValue(new Error());
    await phone.recorder.finishRide();
    await phone.killAndRestart(() => multiSet.mockRestore());
    expect(phone.listRides()).toMatchObject([{id: rideId, pointCount: 600}]);
    expect(phone.getDraft()).toBeUndefined();
  });

  test('after the record is stored, the ride is not offered again', async () => {
    await finishAndKeepDraft();
    await phone.killAndRestart();
    expect(phone.listRides()).toHaveLength(1);
    expect(phone.getDraft()).toBeUndefined();
  });

  test('a leftover draft does not bring back a deleted ride', async () => {
    await finishAndKeepDraft();
    phone.dispatch(deleteRecord('rides', rideId));
    await phone.account.flushStore();
    await flushPromises();
    await phone.killAndRestart();
    expect(phone.listRides()).toEqual([]);
  });
});

describe('on a full disk', () => {
  beforeEach(async () => {
    phone.setDiskFull(true);
    await phone.emitFixes(fixes.slice(600, 699));
  });

  test('the failure is reported', () => {
    expect(phone.recorder.isStorageFailing.getSnapshot()).toBe(true);
  });

  test('the kept fixes are written when there is room', async () => {
    phone.setDiskFull(false);
    await phone.emitFixes(fixes.slice(699));
    expect(await phone.readTrack(rideId)).toEqual(phone.recorder.getPoints());
    expect(phone.recorder.isStorageFailing.getSnapshot()).toBe(false);
  });

  test('the kept fixes of a paused ride are written with no further fix', async () => {
    await phone.pauseRide();
    phone.setDiskFull(false);
    await new Promise(resolve => phone.recorder.isStorageFailing.subscribe(resolve));
    expect(await phone.readTrack(rideId)).toHaveLength(699);
  });

  test('a paused ride keeps the GPS on, so that the app is not suspended', async () => {
    await phone.pauseRide();
    expect(phone.simulator.gps.countWatchers()).toBe(1);
  });

  test('finishing is refused and leaves the ride paused', async () => {
    await expect(phone.recorder.finishRide()).rejects.toThrow('ENOSPC');
    expect(phone.getDraft()).toMatchObject({id: rideId, status: 'paused'});
  });

  test('finishing again with room saves every fix', async () => {
    await phone.recorder.finishRide().catch(() => undefined);
    phone.setDiskFull(false);
    await flushPromises();
    await phone.recorder.finishRide();
    await phone.killAndRestart();
    expect(phone.listRides()).toMatchObject([{pointCount: 699}]);
    expect(await phone.readTrack(rideId)).toHaveLength(699);
  });

  test('a ride split at 12 h is saved when there is room', async () => {
    phone.simulator.clock.advanceBy(12 * 3_600_000);
    await phone.emitFixes(fixes.slice(0, 10));
    phone.setDiskFull(false);
    await phone.emitFixes(fixes.slice(10, 20));
    await phone.recorder.finishRide();
    expect(phone.listRides().map(ride => ride.pointCount)).toEqual([699, 20]);
  });
});

test('an append that fails halfway is repeated without duplicating a fix', async () => {
  const {files} = phone.devices;
  const {appendText} = files;
  jest.spyOn(files, 'appendText').mockImplementationOnce(async (path, text) => {
    await appendText(path, text.slice(0, text.length / 2));
    throw new Error('ENOSPC');
  });
  await phone.emitFixes(fixes.slice(600, 699));
  await phone.emitFixes(fixes.slice(699));
  expect(await phone.readTrack(rideId)).toEqual(phone.recorder.getPoints());
});
