import {execFile} from 'node:child_process';
import {readFile} from 'node:fs/promises';
import {promisify} from 'node:util';
import {suggestPlans} from '@roostline/core/garage/guidance/suggestPlans';
import {SAMPLE_FEED_PATH} from '../../dev/seed/seedCatalogue';
import {signInRider} from '../../dev/server/signInRider';
import {buildBike} from '../../test/support/builders';
import {
  buildPartRow,
  buildTireRow,
  buildUniversalRow,
  encodeFeed,
  importRows,
} from '../../test/support/partsFixtures';
import {setUpStack} from '../../test/support/setUpStack';
import {parseFeed} from './feed/parseFeed';
import {importCatalogue} from './importCatalogue';

const YAMAHA = {make: 'yamaha', model: 'yz 250 f', year: 2023, rearTireSize: '110/100 x 18'};
const ROWS = [
  buildPartRow(),
  buildUniversalRow(),
  buildPartRow({sku: 'PAD/F', category: 'brakes', name: 'Brake pad set', model: 'YZ250FX'}),
  buildTireRow(),
  buildTireRow({sku: 'TIRE-19', size: '100/90-19', price: '80'}),
  buildTireRow({sku: 'SLATE', name: 'Slate', size: '90/100-19', terrain: 'hard'}),
];

const stack = setUpStack({hasTwoInstances: true});
let rider;

beforeAll(async () => {
  rider = await signInRider(stack);
});

async function fetchJson(path, params) {
  return (await rider.http.get(path, {params})).data;
}

async function findSkus(params) {
  return (await fetchJson('/parts', params)).items.map(part => part.sku);
}

async function addBike(overrides) {
  return (await rider.putRecord('bikes', buildBike(overrides))).id;
}

test('a new server has no catalogue', async () => {
  expect(await fetchJson('/catalogue')).toEqual({catalogue: null});
});

describe('with a small feed', () => {
  beforeEach(() => importRows(stack, ROWS));

  test('a bike gets its parts and tires in any spelling, then the universal parts', async () => {
    expect((await fetchJson('/parts', {bikeId: await addBike(YAMAHA)})).items).toMatchObject([
      {sku: 'TIRE', isUniversal: false},
      {sku: 'FILTER', isUniversal: false, price: 8.5},
      {sku: 'OIL', isUniversal: true},
    ]);
  });

  test.each([
    [2018, []],
    [2019, ['FILTER']],
    [2024, ['FILTER']],
    [2025, []],
  ])('a %i bike gets %j from a 2019 to 2024 fitment', async (year, expected) => {
    const bikeId = await addBike({...YAMAHA, year});
    expect(await findSkus({bikeId, category: 'filters'})).toEqual(expected);
  });

  test('another rider’s bike is not found', async () => {
    const otherRider = await signInRider(stack);
    const response = await otherRider.http.get('/parts', {params: {bikeId: await addBike(YAMAHA)}});
    expect(response.status).toBe(404);
  });

  test.each([
    ['PADS brake', ['PAD/F']],
    ['lubr', ['OIL']],
    ['10w40', ['OIL']],
    ['10W-40', ['OIL']],
    ['pad/f', ['PAD/F']],
    ['100/90 x 19', ['TIRE-19']],
    ['hard tyres', ['SLATE']],
    [`oil's (new) & 100%`, []],
  ])('the search %j finds %j', async (q, expected) => {
    expect(await findSkus({q})).toEqual(expected);
  });

  test.each([
    ['Oil change', ['FILTER', 'OIL']],
    ['Replace the slate', ['SLATE']],
    ['Gear oil', []],
  ])('the task %j finds %j', async (task, expected) => {
    expect(await findSkus({task})).toEqual(expected);
  });

  test.each(['/parts', '/tires'])('pages of %s add up to the whole list', async path => {
    const items = [];
    let after;
    do {
      const page = await fetchJson(path, {limit: 1, after});
      items.push(...page.items);
      after = page.next;
    } while (after);
    expect(items).toEqual((await fetchJson(path)).items);
  });

  test('a part’s detail has its fitments', async () => {
    const {fitments} = await fetchJson(`/parts/${encodeURIComponent('PAD/F')}`);
    expect(fitments).toEqual([{make: 'Yamaha', model: 'YZ250FX', yearFrom: 2019, yearTo: 2024}]);
  });

  test('a tire search returns the matching models with all their sizes', async () => {
    const query = {position: 'rear', size: '110 100 18', terrain: 'mud', use: 'enduro'};
    expect((await fetchJson('/tires', query)).items).toMatchObject([
      {id: 'tarn-loam-rear', sizes: ['110/100-18', '100/90-19'], partSku: 'TIRE'},
    ]);
  });

  test('an invalid size is refused with an example', async () => {
    expect((await fetchJson('/tires', {size: 'wide'})).error.message).toContain('110/100-18');
  });

  test('an identical feed changes nothing', async () => {
    expect(await importRows(stack, ROWS)).toMatchObject({changedCount: 0, retiredCount: 0});
  });

  test('an item that leaves the feed leaves the search', async () => {
    await importRows(stack, [buildUniversalRow()]);
    expect(await findSkus()).toEqual(['OIL']);
    expect((await fetchJson('/tires')).items).toEqual([]);
  });

  test('a retired tire keeps its name', async () => {
    await importRows(stack, [buildUniversalRow()]);
    const {items} = await fetchJson('/tires', {includeRetired: true, q: 'loam'});
    expect(items).toMatchObject([{name: 'Loam', offers: []}]);
  });

  test('a retired part that returns fits its bikes again', async () => {
    await importRows(stack, [buildUniversalRow()]);
    await importRows(stack, ROWS);
    expect(await findSkus({bikeId: await addBike(YAMAHA)})).toContain('FILTER');
  });

  test('a changed fitment replaces the old one', async () => {
    await importRows(stack, [buildPartRow({model: 'YZ450F'})]);
    expect(await findSkus({bikeId: await addBike(YAMAHA)})).toEqual([]);
  });

  test('an import that fails in the database leaves the catalogue unchanged', async () => {
    const before = await fetchJson('/parts');
    const feed = {...parseFeed(encodeFeed([buildPartRow({price: '1'})])), currency: null};
    await expect(importCatalogue(stack.context.database, feed, new Date())).rejects.toThrow();
    expect(await fetchJson('/parts')).toEqual(before);
  });
});

describe('with the sample feed', () => {
  test('the command imports it', async () => {
    const {stdout} = await promisify(execFile)(
      process.execPath,
      ['--import', 'tsx', require.resolve('./importCatalogueCommand'), SAMPLE_FEED_PATH],
      {env: {DATABASE_URL: stack.environment.DATABASE_URL}},
    );
    expect(stdout).toContain('Imported 62 tires and 167 parts in EUR');
  });

  test.each([{}, {...YAMAHA, stroke: '4T', type: 'motocross'}])(
    'every suggested plan of bike %# has parts',
    async overrides => {
      const feed = parseFeed(await readFile(SAMPLE_FEED_PATH));
      await importCatalogue(stack.context.database, feed, new Date());
      const bike = await rider.putRecord('bikes', buildBike(overrides));
      for (const {task} of suggestPlans(bike, 'normal')) {
        expect({task, skus: await findSkus({bikeId: bike.id, task})}).not.toEqual({task, skus: []});
      }
    },
  );
});
