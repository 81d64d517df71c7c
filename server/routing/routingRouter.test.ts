import {HEIGHTS_PATH, SEGMENT_PATH} from '@roostline/core/api/routing';
import {measureRoute} from '@roostline/core/geo/measureRoute';
import {createHttpClient} from '../../dev/server/signInRider';
import {
  buildHgt,
  buildLine,
  buildOsmWay,
  buildPoint,
  testPlane,
} from '../../test/support/regionFiles';
import {setUpRouting} from '../../test/support/setUpRouting';
import {startServer} from '../startServer';

const {stack, rider, importWays, requestSegment, requestHeights} = setUpRouting();

const DIRECT = '0,0 1000,0';
const DETOUR = '0,0 0,200 1000,200 1000,0';
const HILL_HGT = buildHgt(({x}) => (x > 300 && x < 700 ? 900 : 800));

describe('a segment along tracks', () => {
  test('snaps to the nearest point between two nodes', async () => {
    await importWays([buildOsmWay('0,0 1000,0 1000,1000')]);
    expect((await requestSegment('412,-80', '1050,607')).corners).toBe('412,0 1000,0 1000,607');
  });

  test('stays within one leg when both ends snap to it', async () => {
    await importWays([buildOsmWay('0,0 25,0')]);
    expect((await requestSegment('20,5', '5,5')).corners).toBe('20,0 5,0');
  });

  test('has no length when both ends are the same point', async () => {
    await importWays([buildOsmWay(DIRECT, {oneway: 'yes'})]);
    expect(await requestSegment('412,9', '412,9')).toMatchObject({
      corners: '412,0 412,0',
      usesOneWay: false,
    });
  });

  test('prefers a longer track to a paved road', async () => {
    await importWays([buildOsmWay(DIRECT, {highway: 'tertiary'}), buildOsmWay(DETOUR)]);
    expect((await requestSegment('0,0', '1000,0')).corners).toBe(DETOUR);
  });

  test('takes the road when the track is three times as long', async () => {
    await importWays([
      buildOsmWay(DIRECT, {highway: 'tertiary'}),
      buildOsmWay('0,0 0,1000 1000,1000 1000,0'),
    ]);
    expect((await requestSegment('0,0', '1000,0')).corners).toBe(DIRECT);
  });

  test('stays off a closed way', async () => {
    await importWays([buildOsmWay(DIRECT, {highway: 'footway'}), buildOsmWay(DETOUR)]);
    expect((await requestSegment('0,0', '1000,0')).corners).toBe(DETOUR);
  });

  test('does not pass a bollard', async () => {
    const blockedWay = buildOsmWay('0,0 500,0 1000,0');
    blockedWay.points[1].tags = {barrier: 'bollard'};
    await importWays([blockedWay, buildOsmWay(DETOUR)]);
    expect((await requestSegment('0,0', '1000,0')).corners).toBe(DETOUR);
  });

  test('reports a one-way that it follows', async () => {
    await importWays([buildOsmWay(DIRECT, {oneway: 'yes'}), buildOsmWay(DETOUR)]);
    expect(await requestSegment('0,0', '1000,0')).toMatchObject({
      corners: DIRECT,
      usesOneWay: true,
    });
  });

  test('goes around a one-way that runs against it', async () => {
    await importWays([buildOsmWay(DIRECT, {oneway: '-1'}), buildOsmWay(DETOUR)]);
    expect(await requestSegment('0,0', '1000,0')).toMatchObject({
      corners: DETOUR,
      usesOneWay: false,
    });
  });

  test('rides a whole lap to reach a point just behind on a one-way circuit', async () => {
    await importWays([buildOsmWay('0,0 300,0 300,300 0,0', {oneway: 'yes'})]);
    expect((await requestSegment('20,0', '10,0')).corners).toBe('20,0 300,0 300,300 0,0 10,0');
  });
});

describe('a straight segment', () => {
  test('is returned when no region is loaded', async () => {
    expect(await requestSegment('0,0', '1000,0')).toMatchObject({
      reason: 'no_track_nearby',
      points: buildLine(DIRECT),
    });
  });

  test.each([
    ['no_track_nearby', '0,-301'],
    ['not_connected', '510,400'],
    ['too_far', '0,101000'],
  ])('gives the reason %s', async (reason, to) => {
    await importWays([buildOsmWay(DIRECT), buildOsmWay('510,-100 510,400', {bridge: 'yes'})]);
    expect(await requestSegment('0,0', to)).toMatchObject({reason, corners: `0,0 ${to}`});
  });

  test('ignores the tracks when it is requested', async () => {
    await importWays([buildOsmWay(DETOUR)]);
    expect(await requestSegment('0,0', '1000,0', {mode: 'straight'})).toMatchObject({
      reason: 'requested',
      corners: DIRECT,
    });
  });

  test('includes the hill between its ends', async () => {
    await importWays([buildOsmWay(DETOUR)], {
      hgt: HILL_HGT,
    });
    const {points} = await requestSegment('0,0', '1000,0', {mode: 'straight'});
    expect(Math.max(...points.map(point => point.ele))).toBe(900);
  });
});

describe('heights', () => {
  test('are interpolated along a segment', async () => {
    await importWays([buildOsmWay(DETOUR)], {hgt: buildHgt(({x, y}) => 800 + x / 10 + y / 5)});
    const {points} = await requestSegment('0,0', '500,200');
    expect([points[0].ele, points.at(-1).ele].map(Math.round)).toEqual([800, 890]);
  });

  test.each(['0,0', '500,0'])('in a tunnel entered at %s ignore the hill above it', async from => {
    const tunnel = ['200,0 600,0', '600,0 800,0'].map(part => buildOsmWay(part, {tunnel: 'yes'}));
    await importWays([buildOsmWay('0,0 200,0'), ...tunnel, buildOsmWay('800,0 1000,0')], {
      hgt: HILL_HGT,
    });
    const {points} = await requestSegment(from, '1000,0');
    expect(new Set(points.map(point => point.ele))).toEqual(new Set([800]));
  });

  test('rise evenly across a bridge', async () => {
    const ways = [
      buildOsmWay('0,0 200,0'),
      buildOsmWay('200,0 500,0 800,0', {bridge: 'viaduct'}),
      buildOsmWay('800,0 1000,0'),
    ];
    await importWays(ways, {hgt: buildHgt(({x}) => (x < 700 ? 800 : 860))});
    const {points} = await requestSegment('0,0', '1000,0');
    expect(points.find(point => testPlane.project(point).x > 499).ele).toBeCloseTo(830, 0);
  });

  test('do not count the ripple of a coarse grid as ascent', async () => {
    // The height alternates by 10 m from each sample to the next, 16 times along the way.
    const hgt = buildHgt(({x}) => 800 + 5 * Math.cos((Math.PI * x) / 63.2));
    await importWays([buildOsmWay('-1000,0 1000,0')], {hgt});
    const {points} = await requestSegment('-1000,0', '1000,0');
    expect(measureRoute(points).ascentM).toBeLessThan(20);
  });

  test('are left out where a way leaves the tiles', async () => {
    await importWays([buildOsmWay('0,0 -5000,0')], {hgt: buildHgt()});
    const {points} = await requestSegment('0,0', '-5000,0');
    expect(new Set(points.map(point => point.ele))).toEqual(new Set([800, undefined]));
  });

  test('are null in a void and unaffected beside it', async () => {
    await importWays([buildOsmWay(DIRECT)], {hgt: buildHgt(({x}) => (x < 100 ? 800 : undefined))});
    const points = Array.from({length: 30}, (_, index) => buildPoint(`${index * 10},0`));
    expect(new Set(await requestHeights(points))).toEqual(new Set([800, null]));
  });

  test.each([0, -80])('keep a real height of %d m', async heightM => {
    await importWays([buildOsmWay(DIRECT)], {hgt: buildHgt(() => heightM)});
    expect(await requestHeights([buildPoint('0,0')])).toEqual([heightM]);
  });

  test('are null outside every region', async () => {
    expect(await requestHeights([{lat: 90, lon: 180}])).toEqual([null]);
  });
});

describe('regions', () => {
  test('connect where two of them share a node', async () => {
    await importWays([buildOsmWay(DIRECT)], {name: 'west'});
    await importWays([buildOsmWay(DIRECT), buildOsmWay('1000,0 1000,900')], {name: 'east'});
    await importWays([buildOsmWay('0,0 0,900')], {name: 'north'});
    expect((await requestSegment('0,900', '1000,900')).corners).toBe('0,900 0,0 1000,0 1000,900');
  });

  test('are reloaded by every running instance after an import', async () => {
    const secondServer = await startServer(stack.environment, stack.clock, stack.context.logger);
    const clients = [
      rider.http,
      createHttpClient(`http://127.0.0.1:${secondServer.port}`, rider.accessToken),
    ];
    const requestFromBoth = () =>
      Promise.all(clients.map(http => requestSegment('0,0', '1000,0', {http})));
    try {
      await importWays([buildOsmWay(DIRECT)]);
      await requestFromBoth();
      await importWays([buildOsmWay(DETOUR)]);
      expect(await requestFromBoth()).toMatchObject([{corners: DETOUR}, {corners: DETOUR}]);
    } finally {
      await secondServer.stop();
    }
  });

  test('serve the new heights after an import', async () => {
    await importWays([buildOsmWay(DIRECT)], {hgt: buildHgt(() => 800)});
    await requestHeights([buildPoint('0,0')]);
    await importWays([buildOsmWay(DIRECT)], {hgt: buildHgt(() => 650)});
    expect(await requestHeights([buildPoint('0,0')])).toEqual([650]);
  });
});

describe('refusals', () => {
  test.each([SEGMENT_PATH, HEIGHTS_PATH])('%s requires a signed-in rider', async path => {
    expect((await createHttpClient(stack.apiUrl).post(path, {})).status).toBe(401);
  });

  test('an invalid coordinate is named', async () => {
    const response = await rider.http.post(SEGMENT_PATH, {
      from: {lat: 91, lon: 0},
      to: buildPoint('0,0'),
    });
    expect(response).toMatchObject({
      status: 400,
      data: {error: {message: expect.stringContaining('from.lat')}},
    });
  });

  test('a height request is limited to the points of one route', async () => {
    const response = await rider.http.post(HEIGHTS_PATH, {
      points: Array(50_001).fill({lat: 1, lon: 1}),
    });
    expect(response).toMatchObject({
      status: 400,
      data: {error: {message: expect.stringContaining('50000')}},
    });
  });
});
