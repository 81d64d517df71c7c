import {randomUUID} from 'node:crypto';
import {buildBike, buildRide, buildRoute, buildTrackPoints} from '../../test/support/builders';
import {flushPromises, startRecordingPhone} from '../../test/support/recordingPhone';
import {setUpStack} from '../../test/support/setUpStack';
import {startTestPhone} from '../../test/support/testPhone';
import {loadRideTrack} from '../rides/loadRideTrack';
import {saveRecord} from '../store/records/edits';
import {selectRecord} from '../store/records/selectors';

const stack = setUpStack();
const fixes = buildTrackPoints(600);
let phone;

beforeEach(async () => {
  phone = await startRecordingPhone(stack);
});

function countPointsPerSegment(points = phone.recorder.getPoints()) {
  const counts = [];
  points.forEach(({segment}) => (counts[segment] = (counts[segment] ?? 0) + 1));
  return counts;
}

/** Fixes heading north at 10 m/s, from `startM` to `endM`. */
function buildStraightFixes(startM, endM) {
  return Array.from({length: (endM - startM) / 10 + 1}, (_, index) => ({
    t: index * 1000,
    lat: 47 + (startM + index * 10) / 111_319.5,
    lon: 11,
    speedMps: 10,
  }));
}

describe('recording', () => {
  test('appends each fix to the track file as it arrives', async () => {
    await phone.startRide();
    await phone.emitFixes(fixes.slice(0, 1));
    expect(await phone.readTrack(phone.getDraft().id)).toHaveLength(1);
  });

  test('drops fixes with an accuracy over 30 m', async () => {
    await phone.startRide();
    await phone.emitFixes([30, 31, 4].map((accuracyM, index) => ({...fixes[index], accuracyM})));
    expect(phone.recorder.getPoints().map(point => point.accuracyM)).toEqual([30, 4]);
  });

  test('drops a fix that arrives out of order', async () => {
    await phone.startRide();
    await phone.emitFixes([fixes[0], fixes[2], fixes[1], fixes[3]]);
    expect(countPointsPerSegment()).toEqual([3]);
  });

  test('a second start does not replace the ride', async () => {
    await phone.startRide();
    const {id} = phone.getDraft();
    await phone.startRide();
    expect(phone.getDraft().id).toBe(id);
  });

  test('elapsed time keeps counting while the signal is lost', async () => {
    await phone.startRide();
    await phone.emitFixes(fixes.slice(0, 101));
    phone.simulator.clock.advanceBy(200_000);
    expect(phone.recorder.getElapsedSec()).toBeCloseTo(300, -1);
  });

  test('a ride with no usable fixes is discarded, and leaves no file', async () => {
    await phone.startRide();
    const {id} = phone.getDraft();
    await phone.emitFixes(fixes.map(fix => ({...fix, accuracyM: 80})));
    expect(await phone.recorder.finishRide()).toBeUndefined();
    expect(phone.listRides()).toEqual([]);
    expect([...phone.stored.files.keys()].filter(key => key.includes(id))).toEqual([]);
  });

  test('signing out during a ride releases the GPS and erases the track', async () => {
    await phone.startRide();
    phone.simulator.gps.emitFixes(fixes);
    await phone.session.signOut();
    expect(phone.simulator.gps.countWatchers()).toBe(0);
    expect(phone.simulator.gps.isServiceRunning.getSnapshot()).toBe(false);
    expect(await phone.devices.files.listDirectory('accounts')).toEqual([]);
  });
});

describe('2 km, a pause for 20 km in the van, then 3 km', () => {
  beforeEach(async () => {
    await phone.startRide();
    await phone.emitFixes(buildStraightFixes(0, 2000));
    await phone.pauseRide();
    await phone.emitFixes(buildStraightFixes(2000, 22_000));
    await phone.resumeRide();
    await phone.emitFixes(buildStraightFixes(22_000, 25_000));
  });

  test('counts about 5 km and draws two lines while recording', () => {
    const {totals, elapsedSec, chunks} = phone.recorder.progress.getSnapshot();
    expect(totals.distanceM).toBeGreaterThan(4800);
    expect(totals.distanceM).toBeLessThan(5010);
    expect(elapsedSec).toBe(500);
    expect(chunks).toHaveLength(2);
  });

  test('is 5 km in two segments on a second phone', async () => {
    const rideId = await phone.recorder.finishRide();
    await phone.syncNow();
    const secondPhone = await startTestPhone(stack, phone.rider.email);
    const ride = selectRecord(secondPhone.getState(), 'rides', rideId);
    const {points} = await loadRideTrack(secondPhone.account, ride);
    expect(ride.distanceM).toBeCloseTo(5000, -2);
    expect(countPointsPerSegment(points)).toEqual([201, 301]);
  });
});

describe('in the background', () => {
  async function rideThroughBackground() {
    await phone.startRide();
    await phone.emitFixes(fixes.slice(0, 100));
    await phone.setForeground(false);
    await phone.emitFixes(fixes.slice(100, 400));
    await phone.setForeground(true);
    await phone.emitFixes(fixes.slice(400));
  }

  test('permission "always" records without a break', async () => {
    await rideThroughBackground();
    expect(countPointsPerSegment()).toEqual([600]);
  });

  test('permission "while using" records the foreground stretches as segments', async () => {
    await phone.setPermission('whileUsing');
    await rideThroughBackground();
    expect(countPointsPerSegment()).toEqual([100, 200]);
  });

  test('a refused service is reported, and the foreground is still recorded', async () => {
    jest.spyOn(phone.devices.location, 'startBackgroundService').mockRejectedValue(new Error());
    await rideThroughBackground();
    expect(phone.recorder.hasBackgroundFailed.getSnapshot()).toBe(true);
    expect(countPointsPerSegment()).toEqual([100, 200]);
  });

  test('the service runs through a pause and ends with the ride', async () => {
    const {isServiceRunning} = phone.simulator.gps;
    await phone.startRide();
    await phone.pauseRide();
    expect(isServiceRunning.getSnapshot()).toBe(true);
    await phone.recorder.finishRide();
    await flushPromises();
    expect(isServiceRunning.getSnapshot()).toBe(false);
  });

  test('a permission revoked and granted again starts a new segment', async () => {
    await phone.startRide();
    await phone.emitFixes(fixes.slice(0, 100));
    await phone.setPermission('denied');
    await phone.setPermission('always');
    await phone.emitFixes(fixes.slice(400));
    expect(countPointsPerSegment()).toEqual([100, 200]);
  });
});

describe('splitting', () => {
  test('at 12 h the ride is saved, and the next begins with the next fix', async () => {
    const everyMinute = buildTrackPoints(730).map((fix, index) => ({...fix, t: index * 60_000}));
    await phone.startRide({direction: 'ccw'});
    await phone.emitFixes(everyMinute);
    await phone.recorder.finishRide();
    expect(phone.listRides()).toMatchObject([
      {pointCount: 720, direction: 'ccw'},
      {pointCount: 10, direction: 'ccw'},
    ]);
  });

  test('a clock set back an hour loses no fix', async () => {
    await phone.startRide();
    await phone.emitFixes(fixes.slice(0, 100));
    phone.simulator.clock.advanceBy(-3_600_000);
    await phone.emitFixes(fixes.slice(100));
    await phone.recorder.finishRide();
    expect(phone.listRides().map(ride => ride.pointCount)).toEqual([100, 500]);
  });
});

describe('links', () => {
  let firstBike;
  let secondBike;

  beforeEach(() => {
    firstBike = buildBike({createdAt: '2025-01-01T00:00:00Z'});
    secondBike = buildBike();
    [firstBike, secondBike].forEach(bike => phone.dispatch(saveRecord('bikes', bike)));
  });

  test('offers the bike that was ridden last', async () => {
    phone.dispatch(saveRecord('rides', buildRide({bikeId: secondBike.id})));
    await phone.startRide();
    expect(phone.getDraft().bikeId).toBe(secondBike.id);
  });

  test('a switched bike is saved with its current setup', async () => {
    const setup = {
      id: randomUUID(),
      bikeId: secondBike.id,
      name: 'Sand',
      activatedAt: new Date().toISOString(),
    };
    phone.dispatch(saveRecord('bikeSetups', setup));
    await phone.startRide({bikeId: firstBike.id});
    await phone.emitFixes(fixes);
    phone.recorder.setBike(secondBike.id);
    await phone.recorder.finishRide();
    expect(phone.listRides()).toMatchObject([{bikeId: secondBike.id, setupId: setup.id}]);
  });

  test('route and direction survive a kill', async () => {
    const route = await phone.rider.putRecord('routes', buildRoute());
    await phone.syncNow();
    await phone.account.flushStore();
    await phone.startRide({routeId: route.id, direction: 'ccw'});
    await phone.emitFixes(fixes);
    await phone.killAndRestart();
    await phone.recorder.finishRide();
    expect(phone.listRides()).toMatchObject([{routeId: route.id, direction: 'ccw'}]);
  });

  test('a ride whose bike was deleted elsewhere syncs with no bike', async () => {
    await phone.syncNow();
    await phone.startRide({bikeId: firstBike.id});
    await phone.emitFixes(fixes);
    await phone.rider.http.delete(`/bikes/${firstBike.id}`);
    await phone.syncNow();
    const rideId = await phone.recorder.finishRide();
    await phone.syncNow();
    const {data: ride} = await phone.rider.http.get(`/rides/${rideId}`);
    expect([ride.pointCount, ride.bikeId]).toEqual([600, undefined]);
  });
});
