import {MAX_POINTS_PER_BATCH, fromApiPoint, toApiPoint} from '@roostline/core/api/trackPoints';
import fc from 'fast-check';
import {signInRider} from '../../dev/server/signInRider';
import {buildRide, buildRoute, buildTrackPoints} from '../../test/support/builders';
import {setUpStack} from '../../test/support/setUpStack';

const stack = setUpStack({hasTwoInstances: true});
let rider;
let ride;

beforeEach(async () => {
  rider = await signInRider(stack);
  ride = await rider.putRecord('rides', buildRide());
});

async function downloadPoints(rideId, after) {
  const {items, next} = (await rider.http.get(`/rides/${rideId}/points`, {params: {after}})).data;
  return [...items.map(fromApiPoint), ...(next ? await downloadPoints(rideId, next) : [])];
}

test('overlapping batches in any order store each point once', async () => {
  const points = buildTrackPoints(40).map((point, index) => ({
    ...point,
    ele: index % 3 ? point.ele : undefined,
    segment: Math.floor(index / 15),
  }));
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.shuffledSubarray(points, {minLength: 1, maxLength: 4}), {maxLength: 12}),
      async batches => {
        const {id} = await rider.putRecord('rides', buildRide());
        await Promise.all(batches.map(batch => rider.uploadPoints(id, batch)));
        expect(await downloadPoints(id)).toEqual(
          points.filter(point => batches.flat().includes(point)),
        );
      },
    ),
    {numRuns: 15},
  );
});

test.each([
  ['points.0.lat', [{...buildTrackPoints(1)[0], lat: 91}]],
  ['points', buildTrackPoints(MAX_POINTS_PER_BATCH + 1)],
])('an invalid batch is refused, naming %s', async (field, points) => {
  const response = await rider.http.post(`/rides/${ride.id}/points`, {
    points: points.map(toApiPoint),
  });
  expect(response).toMatchObject({
    status: 400,
    data: {error: {message: expect.stringContaining(`${field}:`)}},
  });
});

test('another rider can neither read nor add points', async () => {
  const route = await rider.putRecord('routes', buildRoute());
  const {http} = await signInRider(stack);
  const responses = [
    await http.get(`/rides/${ride.id}/points`),
    await http.get(`/rides/${ride.id}/points/count`),
    await http.post(`/rides/${ride.id}/points`, {points: buildTrackPoints(1).map(toApiPoint)}),
    await http.get(`/routes/${route.id}/points/${route.pointsVersion}`),
  ];
  expect(responses.map(response => response.status)).toEqual([404, 404, 404, 404]);
});

test('a new route without points is refused', async () => {
  await expect(rider.putRecord('routes', buildRoute({points: undefined}))).rejects.toThrow(
    /400.*points/,
  );
});

test('changed route points replace the old ones although the version is repeated', async () => {
  const route = buildRoute();
  const points = [...route.points].reverse();
  await rider.putRecord('routes', {...route, updatedAt: '2026-01-01T00:00:00Z'});
  await rider.putRecord('routes', {...route, points});
  expect((await rider.http.get(`/routes/${route.id}`)).data.points).toEqual(points);
});

test('a batch of point objects is stored with segment 0 by default', async () => {
  await rider.http.post(`/rides/${ride.id}/points`, {
    points: [
      {t: '2026-05-09T10:00:00+02:00', lat: 47, lon: 11, ele: null, speedMps: 9, accuracyM: 4},
    ],
  });
  expect(await downloadPoints(ride.id)).toEqual([
    {t: Date.UTC(2026, 4, 9, 8), lat: 47, lon: 11, speedMps: 9, accuracyM: 4, segment: 0},
  ]);
});

test.each([
  ['unequal lengths', [[1, 1], [0], [0], [0], [0], [0], [0]]],
  ['a latitude over 90', [[1], [91e7], [0], [0], [0], [0], [0]]],
  ['an impossible time', [[1e300], [0], [0], [0], [0], [0], [0]]],
])('columns with %s are refused', async (_description, columns) => {
  expect((await rider.http.post(`/rides/${ride.id}/points`, {columns})).status).toBe(400);
});
