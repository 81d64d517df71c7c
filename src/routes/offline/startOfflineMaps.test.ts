import {listCorridorTiles} from '@roostline/core/routes/corridor';
import {listenOnLoopback} from '../../../dev/server/listenOnLoopback';
import {signInRider} from '../../../dev/server/signInRider';
import {buildLine} from '../../../test/support/routeFixtures';
import {setUpStack} from '../../../test/support/setUpStack';
import {startTestPhone} from '../../../test/support/testPhone';
import {deleteRecord} from '../../store/records/edits';
import {getTileDirectory, selectOfflineLayer} from '../mapLayers';
import {saveRoute} from '../saveRoute';
import {selectOfflineStatus} from '../selectors';
import {MAX_DOWNLOAD_BYTES} from './limits';
import {planDownload} from './planDownload';
import {reconcileTiles} from './reconcileTiles';
import {listStoredTiles} from './tileFiles';

const TILE = Buffer.from('\x89PNG\r\n\x1a\n and the rest of a tile', 'latin1');
const LAYER = {
  id: 'topo',
  name: 'Topo',
  kind: 'topographic',
  minZoom: 13,
  maxZoom: 16,
  credit: '',
  allowsPrecaching: true,
};
const LINE = buildLine([0, 0], [0, 1500]);
const TILE_KEYS = listCorridorTiles(LINE, LAYER);
const LAST_KEY = TILE_KEYS.at(-1);

const environment = {};
let tileServer;
let restrictedLayer;
let requestedKeys;
/** Returns `{status, body}` to answer in place of a tile. */
let chooseFault;
let phone;
let route;

beforeAll(async () => {
  tileServer = await listenOnLoopback((request, response) => {
    requestedKeys.push(request.url.slice(1));
    const {status = 200, body = TILE} = chooseFault(request.url.slice(1)) || {};
    response.writeHead(status).end(body);
  });
  LAYER.urlTemplate = `${tileServer.url}/{z}/{x}/{y}`;
  restrictedLayer = {...LAYER, id: 'view-only', allowsPrecaching: false};
  environment.MAP_LAYERS = JSON.stringify([restrictedLayer, LAYER]);
});
afterAll(() => tileServer.stop());
const stack = setUpStack({environment});

beforeEach(async () => {
  requestedKeys = [];
  chooseFault = () => undefined;
  phone = await startTestPhone(stack, (await signInRider(stack)).email);
  route = await saveLine(LINE);
});

function saveLine(line, id) {
  return saveRoute(phone.account, {
    id,
    name: 'Route',
    points: line.map(point => ({...point, ele: 800})),
  });
}

const getOfflineMaps = () => phone.account.routes.offlineMaps;
const downloadMap = (target = route) => getOfflineMaps().downloadMap(target, LAYER);
const getStatus = (target = route) => selectOfflineStatus(phone.getState(), target);
const getFailure = (target = route) =>
  getOfflineMaps().activities.getSnapshot()[target.id]?.failure;
const getTilePath = key => `${getTileDirectory(phone.account, LAYER.id)}/${key}`;

async function listStoredKeys() {
  const sizes = await listStoredTiles(
    phone.devices.files,
    getTileDirectory(phone.account, LAYER.id),
  );
  return new Set(sizes.keys());
}

/** Writes a file as the map view does when it caches a tile. */
async function cacheTile(key, body = TILE) {
  const path = getTilePath(key);
  await phone.devices.files.makeDirectory(path.slice(0, path.lastIndexOf('/')));
  await phone.devices.files.removePath(path);
  await phone.devices.files.appendBytes(path, Buffer.from(body));
}

async function restartPhone(whileClosed) {
  await phone.killAndRestart(whileClosed);
  await getOfflineMaps().refreshUsage();
}

describe('downloading', () => {
  test('a complete download is still ready after a cold start with no connection', async () => {
    await downloadMap();
    await restartPhone(() => phone.simulator.isOnline.setValue(false));

    expect(getStatus()).toBe('ready');
    expect(await listStoredKeys()).toEqual(new Set(TILE_KEYS));
  });

  test('with no connection, the downloaded layer replaces the chosen one', async () => {
    await downloadMap();
    expect(selectOfflineLayer(phone.getState()).id).toBe(LAYER.id);
  });

  test.each([
    [{status: 404}, 'notCovered'],
    [{status: 429}, 'refused'],
    [{status: 200, body: '<html>Sign in to this Wi-Fi</html>'}, 'refused'],
  ])('one tile answered with %j leaves the map partial', async (fault, expectedFailure) => {
    chooseFault = key => key === LAST_KEY && fault;
    await downloadMap();

    expect([getStatus(), getFailure()]).toEqual(['partial', expectedFailure]);
    expect(await listStoredKeys()).toEqual(new Set(TILE_KEYS.slice(0, -1)));
  });

  test('a provider that refuses everything gets few requests', async () => {
    chooseFault = () => ({status: 429});
    await downloadMap();
    expect(requestedKeys.length).toBeLessThan(TILE_KEYS.length / 2);
  });

  test.each([
    ['a cancel', () => getOfflineMaps().cancelDownload(route.id)],
    ['a lost connection', () => phone.simulator.isOnline.setValue(false)],
  ])('after %s, resuming fetches only the missing tiles', async (_, interrupt) => {
    chooseFault = () => requestedKeys.length === 10 && interrupt();
    await downloadMap();
    expect(getStatus()).toBe('partial');

    phone.simulator.isOnline.setValue(true);
    await downloadMap();
    expect(getStatus()).toBe('ready');
    expect(requestedKeys).toHaveLength(TILE_KEYS.length);
  });

  test('a download cut off by a kill is partial, with the tiles on disk counted', async () => {
    await new Promise(resolve => {
      chooseFault = () => requestedKeys.length === 20 && resolve();
      void downloadMap();
    });
    await restartPhone();

    expect(getStatus()).toBe('partial');
    expect(phone.getState().routes.offlineMaps[route.id].storedTileCount).toBeGreaterThan(10);
  });

  test('a tile that the map view overwrote with an error body is noticed and fetched again', async () => {
    await downloadMap();
    await cacheTile(LAST_KEY, 'Too many requests');
    await getOfflineMaps().refreshUsage();
    expect(getStatus()).toBe('partial');

    requestedKeys = [];
    await downloadMap();
    expect(requestedKeys).toEqual([LAST_KEY]);
  });

  test.each([
    ['beyond its corridor is partial', [0, 5000], 'partial'],
    ['within its corridor stays ready', [0, 1000], 'ready'],
  ])('a route edited %s', async (_, end, expected) => {
    await downloadMap();
    const edited = await saveLine(buildLine([0, 0], end), route.id);
    await getOfflineMaps().refreshUsage();
    expect(getStatus(edited)).toBe(expected);
  });
});

describe('refusals', () => {
  test('a layer whose terms forbid it is never requested', async () => {
    await getOfflineMaps().downloadMap(route, restrictedLayer);
    expect([getStatus(), requestedKeys]).toEqual(['none', []]);
  });

  test('a download that would leave too little space for rides does not start', async () => {
    phone.simulator.freeBytes.setValue(60 * 1024 * 1024);
    await downloadMap();
    expect([getFailure(), requestedKeys]).toEqual(['storage', []]);
  });

  test('a download that would pass the size limit is refused', async () => {
    expect(
      (await planDownload(phone.account, route, LAYER, MAX_DOWNLOAD_BYTES - 1000)).refusal,
    ).toBe('sizeLimit');
  });

  test('a route with too many tiles is refused', async () => {
    const longRoute = await saveLine(buildLine([0, 0], [2_000_000, 0]));
    await downloadMap(longRoute);
    expect([getFailure(longRoute), requestedKeys]).toEqual(['tooLong', []]);
  });
});

describe('storage', () => {
  const OVERLAPPING_LINE = buildLine([0, 0], [1500, 0]);

  test('tiles shared by two routes are fetched and counted once', async () => {
    await downloadMap();
    await downloadMap(await saveLine(OVERLAPPING_LINE));
    const tileCount = new Set([...TILE_KEYS, ...listCorridorTiles(OVERLAPPING_LINE, LAYER)]).size;

    expect(requestedKeys).toHaveLength(tileCount);
    expect(getOfflineMaps().usage.getSnapshot().downloadBytes).toBe(tileCount * TILE.length);
  });

  test('deleting a map keeps exactly the tiles that another route needs', async () => {
    await downloadMap();
    await downloadMap(await saveLine(OVERLAPPING_LINE));
    await getOfflineMaps().removeMap(route.id);
    expect(await listStoredKeys()).toEqual(new Set(listCorridorTiles(OVERLAPPING_LINE, LAYER)));
  });

  test('deleting a route during its download leaves no tile and no map', async () => {
    chooseFault = () =>
      requestedKeys.length === 10 && phone.dispatch(deleteRecord('routes', route.id));
    await downloadMap();
    expect([getStatus(), await listStoredKeys()]).toEqual(['none', new Set()]);
  });

  test('the viewing cache shrinks to its cap, most detailed tiles first, and spares downloads', async () => {
    await downloadMap();
    for (const key of ['17/1/1', '9/1/1', '15/1/1']) {
      await cacheTile(key);
    }
    await reconcileTiles(phone.account, TILE.length);
    expect(await listStoredKeys()).toEqual(new Set([...TILE_KEYS, '9/1/1']));
  });
});
