import {measureRoute} from '@roostline/core/geo/measureRoute';
import {prepareRoute} from '@roostline/core/routes/prepareRoute';
import {simulateRide} from '../../../dev/rides/simulateRide';
import {signInRider} from '../../../dev/server/signInRider';
import {buildRide, buildRoute} from '../../../test/support/builders';
import {buildLine, buildOsmWay} from '../../../test/support/regionFiles';
import {setUpRouting} from '../../../test/support/setUpRouting';

const {stack, rider, importWays, requestSegment} = setUpRouting();

const START_T = Date.parse('2026-05-09T08:00:00Z');
const PARALLEL_TRACKS = [buildOsmWay('0,-900 0,900'), buildOsmWay('1000,-900 1000,900')];
const CROSSING = '-200,0 1200,0';

function simulatePoints(positions, options = {}) {
  return simulateRide({
    path: buildLine(positions),
    seed: 1,
    startT: START_T,
    style: 'trail',
    ...options,
  }).points;
}

async function uploadRide(points, owner = rider) {
  const ride = await owner.putRecord('rides', buildRide());
  await owner.uploadPoints(ride.id, points);
  return ride;
}

function requestCrossing() {
  return requestSegment('0,-600', '1000,600');
}

test('a ride links the two tracks that it crosses', async () => {
  await importWays(PARALLEL_TRACKS);
  await uploadRide(simulatePoints(CROSSING));
  expect(measureRoute((await requestCrossing()).points).distanceM).toBeCloseTo(2200, -2);
});

test('a route links the two tracks that it crosses', async () => {
  await importWays(PARALLEL_TRACKS);
  await rider.putRecord('routes', buildRoute({points: buildLine(CROSSING)}));
  expect(measureRoute((await requestCrossing()).points).distanceM).toBeCloseTo(2200, -2);
});

test("another rider's rides and routes are never followed", async () => {
  await importWays(PARALLEL_TRACKS);
  const otherRider = await signInRider(stack);
  await uploadRide(simulatePoints(CROSSING), otherRider);
  await otherRider.putRecord('routes', buildRoute({points: buildLine('0,300 1000,300')}));
  await requestSegment('0,-600', '1000,600', {http: otherRider.http});
  expect((await requestCrossing()).reason).toBe('not_connected');
});

test('two rides connect where they cross, with no region loaded', async () => {
  await uploadRide(simulatePoints('0,0 1500,0'));
  await uploadRide(simulatePoints('1000,900 1000,-500'));
  const {points} = await requestSegment('200,0', '1000,800');
  expect(measureRoute(points).distanceM).toBeCloseTo(1600, -2);
});

test('a ride of many laps is followed as one lap', async () => {
  await uploadRide(simulatePoints('0,0 400,0 400,400 0,400 0,0', {lapCount: 5}));
  const {points} = await requestSegment('0,200', '200,0');
  expect(measureRoute(points).distanceM).toBeCloseTo(400, -2);
});

test('a ride bridges a short gap between two tracks', async () => {
  await importWays([buildOsmWay('0,0 470,0'), buildOsmWay('530,0 1000,0')]);
  await uploadRide(simulatePoints('0,0 1000,0'));
  expect((await requestSegment('0,0', '1000,0')).kind).toBe('tracks');
});

test('riding against a one-way, with GPS drift, does not open it', async () => {
  await importWays([buildOsmWay('0,0 1000,0', {oneway: 'yes'})]);
  await uploadRide(simulatePoints('1000,0 900,25 100,25 0,0'));
  expect((await requestSegment('800,25', '200,25')).reason).toBe('not_connected');
});

test('points that are uploaded after a request are followed by the next', async () => {
  await importWays(PARALLEL_TRACKS);
  const points = simulatePoints(CROSSING);
  const ride = await uploadRide(points.slice(0, 40));
  await requestCrossing();
  await rider.uploadPoints(ride.id, points.slice(40));
  expect((await requestCrossing()).kind).toBe('tracks');
});

test('a deleted ride is no longer followed', async () => {
  await importWays(PARALLEL_TRACKS);
  const ride = await uploadRide(simulatePoints(CROSSING));
  await requestCrossing();
  await rider.http.delete(`/rides/${ride.id}`);
  expect((await requestCrossing()).reason).toBe('not_connected');
});

test('the trimmed part of a ride is no longer followed', async () => {
  await importWays(PARALLEL_TRACKS);
  const ride = await uploadRide(simulatePoints(CROSSING));
  await requestCrossing();
  await rider.putRecord(
    'rides',
    buildRide({id: ride.id, trimEndAt: new Date(START_T + 60_000).toISOString()}),
  );
  expect((await requestCrossing()).reason).toBe('not_connected');
});

test('a pause in a ride is not followed', async () => {
  await importWays(PARALLEL_TRACKS);
  const afterPause = simulatePoints('700,0 1200,0', {startT: START_T + 600_000});
  await uploadRide([
    ...simulatePoints('-200,0 300,0'),
    ...afterPause.map(point => ({...point, segment: 1})),
  ]);
  expect((await requestCrossing()).reason).toBe('not_connected');
});

test('the straight segment of a loop that is stored reversed is not followed', async () => {
  const {points, fields} = prepareRoute(buildLine('0,0 900,0 900,900 0,900 0,0'), [
    {kind: 'straight', endIndex: 1, usesOneWay: false},
    {kind: 'imported', endIndex: 4, usesOneWay: false},
  ]);
  await rider.putRecord('routes', buildRoute({...fields, points}));
  expect((await requestSegment('0,0', '900,0')).corners).toBe('0,0 0,900 900,900 900,0');
});

test('a leg of many kilometres between two route points is not followed', async () => {
  await rider.putRecord('routes', buildRoute({points: buildLine('0,0 8000,0')}));
  expect((await requestSegment('1000,0', '2000,0')).reason).toBe('no_track_nearby');
});
