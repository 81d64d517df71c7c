import {toMercator} from '@roostline/core/geo/mercator';
import sharp from 'sharp';
import {buildHgt, buildOsmWay, buildPoint} from '../../test/support/regionFiles';
import {setUpRouting} from '../../test/support/setUpRouting';
import {PADDOCK} from '../practiceArea/plane';

const {stack, rider, importWays} = setUpRouting();

const ZOOM = 15;

async function fetchLayers() {
  return (await rider.http.get('/config')).data.mapLayers;
}

async function fetchTile(point, layerName = 'Topographic') {
  const {urlTemplate} = (await fetchLayers()).find(layer => layer.name === layerName);
  const {x, y} = toMercator(point);
  const tile = {z: ZOOM, x: Math.floor(x * 2 ** ZOOM), y: Math.floor(y * 2 ** ZOOM)};
  return fetch(urlTemplate.replace(/\{(\w)\}/g, (_match, name) => tile[name]));
}

/** The range of the red channel, which is 0 for a plain tile. */
async function measureContrast(response) {
  const {channels} = await sharp(Buffer.from(await response.arrayBuffer())).stats();
  return channels[0].max - channels[0].min;
}

test('one of the layers may not be pre-cached', async () => {
  expect(await fetchLayers()).toMatchObject([
    {kind: 'topographic', allowsPrecaching: true},
    {kind: 'satellite', allowsPrecaching: true},
    {allowsPrecaching: false},
  ]);
});

test.each(['Topographic', 'Satellite', 'Relief'])(
  '%s draws the practice area before it is seeded',
  async layerName => {
    expect(await measureContrast(await fetchTile(PADDOCK, layerName))).toBeGreaterThan(50);
  },
);

test('a tile outside every region is plain', async () => {
  expect(await measureContrast(await fetchTile({lat: -30, lon: 140}))).toBe(0);
});

test('a cached plain tile gains the ways of a newly imported region', async () => {
  await fetchTile(buildPoint('0,0'));
  await importWays([buildOsmWay('-500,0 500,0')]);
  expect(await measureContrast(await fetchTile(buildPoint('0,0')))).toBeGreaterThan(50);
});

test("a region's terrain is drawn away from its ways", async () => {
  await importWays([buildOsmWay('3000,0 3100,0')], {hgt: buildHgt(({x}) => 800 + x / 5)});
  expect(await measureContrast(await fetchTile(buildPoint('0,0')))).toBeGreaterThan(20);
});

test('any origin may read a tile', async () => {
  expect((await fetchTile(PADDOCK)).headers.get('Access-Control-Allow-Origin')).toBe('*');
});

test.each(['unknown/1/0/0', 'practice-topo/1/2/0', 'practice-topo/18/0/0', 'practice-topo/1/a/0'])(
  '%s is not found',
  async path => {
    expect((await fetch(`${stack.standInUrl}/tiles/${path}.jpg`)).status).toBe(404);
  },
);
