import fc from 'fast-check';
import {buildLine, sampleLine} from '../../test/support/routeFixtures';
import {movePoint} from '../geo/distance';
import {toMercator} from '../geo/mercator';
import {buildTileUrl, listCorridorTiles} from './corridor';

const LAYER = {minZoom: 0, maxZoom: 17};

test('the corridor covers 300 m on both sides of every leg, at every zoom level', () => {
  const coordinate = fc.integer({min: -8000, max: 8000});
  const corners = fc.array(fc.tuple(coordinate, coordinate), {minLength: 2, maxLength: 4});
  fc.assert(
    fc.property(
      corners,
      fc.nat(359),
      fc.integer({min: 8, max: 16}),
      (cornersM, bearingDeg, zoom) => {
        const line = buildLine(...cornersM);
        const keys = new Set(listCorridorTiles(line, LAYER));
        const expectedKeys = sampleLine(line, 200)
          .map(point => toMercator(movePoint(point, 300, bearingDeg)))
          .map(({x, y}) => `${zoom}/${Math.floor(x * 2 ** zoom)}/${Math.floor(y * 2 ** zoom)}`);
        expect(expectedKeys.filter(key => !keys.has(key))).toEqual([]);
      },
    ),
  );
});

test('the corridor stays within the zoom range of the layer', () => {
  const keys = listCorridorTiles(buildLine([0, 0], [0, 2000]), {minZoom: 11, maxZoom: 13});
  expect([...new Set(keys.map(key => parseInt(key, 10)))]).toEqual([11, 12, 13]);
});

test('a leg across the antimeridian takes the short way', () => {
  const keys = listCorridorTiles(
    [
      {lat: -16.8, lon: 179.99},
      {lat: -16.8, lon: -179.99},
    ],
    LAYER,
  );
  expect(keys.length).toBeLessThan(150);
});

test('a route of 2,000 km has no corridor', () => {
  expect(listCorridorTiles(buildLine([0, 0], [2_000_000, 0]), LAYER)).toBeUndefined();
});

test('a tile URL follows the axis order of its template', () => {
  expect(buildTileUrl('https://tiles.example/{z}/{y}/{x}', '8/1/2')).toBe(
    'https://tiles.example/8/2/1',
  );
});
