import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import {zipSync} from 'fflate';
import {encodeHgt} from '../../../dev/practiceArea/encodeHgt';
import {encodeOsmPbf} from '../../../dev/practiceArea/encodeOsmPbf';
import {buildHgt, buildOsmWay, buildPoint} from '../../../test/support/regionFiles';
import {setUpRouting} from '../../../test/support/setUpRouting';
import {listRegions} from '../regions/createRegionCache';
import {deriveRegionName, importRegion} from './importRegion';

const {stack, writeFile, importWays, requestSegment, requestHeights} = setUpRouting();

const DIRECT = '0,0 1000,0';
const DETOUR = '0,0 500,400 1000,0';
const PBF = encodeOsmPbf([buildOsmWay(DIRECT)]);
const HGT = buildHgt();
const ZIP = zipSync({'N47E011.hgt': HGT}, {level: 1});

function importFiles(osmBytes, elevationFiles = {}) {
  return importRegion(stack.context.database, {
    osmFile: writeFile('valley.osm.pbf', osmBytes),
    elevationFiles: Object.entries(elevationFiles).map(([name, bytes]) => writeFile(name, bytes)),
  });
}

describe('refusals', () => {
  test.each([
    ['empty', '', 'valley.osm.pbf is empty'],
    ['XML', '<?xml version="1.0"?><osm/>', 'not an OpenStreetMap extract in PBF format'],
    ['truncated', PBF.subarray(0, -9), 'valley.osm.pbf is truncated or damaged'],
    [
      'corrupt',
      Buffer.from(PBF).fill(7, PBF.length - 20),
      'valley.osm.pbf is truncated or damaged',
    ],
    ['all closed', encodeOsmPbf([buildOsmWay(DIRECT, {access: 'no'})]), 'no ways that are open'],
  ])('an extract that is %s', async (_case, bytes, message) => {
    await expect(importFiles(bytes)).rejects.toThrow(message);
  });

  test.each([
    ['N47E011.hgt', 'is truncated or not an SRTM tile', HGT.subarray(0, 1000)],
    ['N47E011.hgt', 'does not hold big-endian', Buffer.alloc(HGT.length, Buffer.of(0x70, 3))],
    ['heights.hgt', 'must be named after its south-west corner', HGT],
    ['N47E011.tif', 'is not an SRTM tile', HGT],
    ['N47E011.hgt.zip', 'is truncated or not a ZIP archive', ZIP.subarray(0, 500)],
    ['N47E011.hgt.zip', 'is damaged', zipSync({'N47E011.hgt': HGT}, {level: 0}).fill(1, 500, 502)],
    ['N47E011.hgt.zip', 'contains no .hgt file', zipSync({'notes.txt': Buffer.of(1)})],
  ])('%s that %s', async (name, message, bytes) => {
    await expect(importFiles(PBF, {[name]: bytes})).rejects.toThrow(`${name} ${message}`);
  });

  test('tiles from another part of the world', async () => {
    await expect(importFiles(PBF, {'S47E011.hgt': HGT})).rejects.toThrow('which lies in N47E011');
  });

  test('a missing file', async () => {
    const files = {osmFile: 'absent.osm.pbf', elevationFiles: []};
    await expect(importRegion(stack.context.database, files)).rejects.toThrow(
      'absent.osm.pbf does not exist',
    );
  });
});

describe('elevation files', () => {
  test.each([
    ['a zipped tile', () => ({'N47E011.SRTMGL3.hgt.zip': ZIP})],
    ['a renamed download', () => ({'n47e011 (1).HGT': HGT})],
    ['one tile given twice', () => ({'N47E011.hgt': HGT, 'N47E011.hgt.zip': ZIP})],
    ['a tile of one arc-second', () => ({'N47E011.hgt': buildHgt(() => 800, 3600)})],
    [
      'an archive made on macOS',
      () => ({
        'L32.zip': zipSync(
          {'L32/N47E011.hgt': HGT, '__MACOSX/L32/._N47E011.hgt': Buffer.of(1)},
          {level: 0},
        ),
      }),
    ],
  ])('%s is read', async (_case, createFiles) => {
    await importFiles(PBF, createFiles());
    expect(await requestHeights([buildPoint('0,0')])).toEqual([800]);
  });

  test('a tile south and west of the origin is placed correctly', async () => {
    const bounds = {southWest: {lat: -33.31, lon: -70.61}, northEast: {lat: -33.29, lon: -70.59}};
    const hgt = encodeHgt(bounds, ({lat, lon}) => (lat + 34) * 1200 + (lon + 71) * 2400);
    const pbf = encodeOsmPbf([{tags: {highway: 'track'}, points: Object.values(bounds)}]);
    await importFiles(pbf, {'S34W071.hgt': hgt});
    expect(await requestHeights([{lat: -33.3, lon: -70.6}])).toEqual([840 + 960]);
  });

  test('the summary names the tiles that were not supplied', async () => {
    const summary = await importWays([buildOsmWay('0,0 -5000,0')], {hgt: HGT});
    expect(summary).toMatchObject({storedTiles: ['N47E011'], missingTiles: ['N47E010']});
  });
});

describe('replacing a region', () => {
  test('removes its old ways', async () => {
    await importWays([buildOsmWay(DIRECT)]);
    await importWays([buildOsmWay(DETOUR)]);
    expect((await requestSegment('0,0', '1000,0')).corners).toBe(DETOUR);
  });

  test('changes nothing if it fails after the ways were written', async () => {
    await importWays([buildOsmWay(DETOUR)]);
    await expect(importFiles(PBF, {'N47E011.hgt': HGT.subarray(2)})).rejects.toThrow('truncated');
    expect((await requestSegment('0,0', '1000,0')).corners).toBe(DETOUR);
  });

  test('leaves one region after concurrent imports', async () => {
    const files = {osmFile: writeFile('valley.osm.pbf', PBF), elevationFiles: []};
    await Promise.all([1, 2, 3].map(() => importRegion(stack.context.database, files)));
    expect(await listRegions(stack.context.database)).toMatchObject([{name: 'valley'}]);
  });

  test.each([
    'andorra.pbf',
    'maps/Andorra-latest.osm.pbf',
    'andorra-260101.osm.pbf',
    'andorra-latest.osm (1).pbf',
  ])('%s names the region andorra', file => {
    expect(deriveRegionName(file)).toBe('andorra');
  });
});

test('the command imports into DATABASE_URL and reports its progress', async () => {
  const files = [writeFile('valley.osm.pbf', PBF), writeFile('N47E011.hgt.zip', ZIP)];
  const {stdout, stderr} = await promisify(execFile)(
    'npm',
    ['run', '-s', 'import:region', '--', '--name', 'Tyrol', ...files],
    {
      env: {...process.env, DATABASE_URL: stack.environment.DATABASE_URL},
    },
  );
  expect(stderr).toContain('Storing heights: 100%');
  expect(stdout).toContain('Imported region "tyrol".');
  expect((await requestSegment('0,0', '1000,0')).kind).toBe('tracks');
});
