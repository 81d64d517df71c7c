import {fromMercator} from '@roostline/core/geo/mercator';
import fc from 'fast-check';
import {getTileKey, listVisibleTiles} from './tileGrid';
import {toScreenPoint} from './viewport';

const size = {width: 390, height: 844};
const layer = {minZoom: 5, maxZoom: 17};
const arbitraryViewport = fc.record({
  center: fc.record({
    lat: fc.double({min: -50, max: 60, noNaN: true}),
    lon: fc.double({min: -150, max: 150, noNaN: true}),
  }),
  zoom: fc.double({min: 5, max: 20, noNaN: true}),
});

test('exactly one tile covers each pixel of the view', () => {
  fc.assert(
    fc.property(
      arbitraryViewport,
      fc.nat(size.width - 1),
      fc.nat(size.height - 1),
      (viewport, x, y) => {
        const coveringTiles = listVisibleTiles(viewport, size, layer).filter(
          ({frame: {left, top, width, height}}) =>
            x >= left && x < left + width && y >= top && y < top + height,
        );
        expect(coveringTiles).toHaveLength(1);
      },
    ),
  );
});

test('a tile’s corner is where lines and markers put the same position', () => {
  fc.assert(
    fc.property(arbitraryViewport, viewport => {
      const [{z, x, y, frame}] = listVisibleTiles(viewport, size, layer);
      const corner = toScreenPoint(fromMercator({x: x / 2 ** z, y: y / 2 ** z}), viewport, size);
      expect(Math.hypot(corner.x - frame.left, corner.y - frame.top)).toBeLessThan(1);
    }),
  );
});

test('a view zoomed out beyond the layer has no tiles', () => {
  expect(listVisibleTiles({center: {lat: 47, lon: 11}, zoom: 3}, size, layer)).toEqual([]);
});

test('finds the key of a covering tile', () => {
  expect(getTileKey({z: 10, x: 543, y: 361}, 2)).toBe('8/135/90');
});
