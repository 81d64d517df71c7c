import fc from 'fast-check';
import {fitViewport, fromScreenPoint, toScreenPoint} from './viewport';

const size = {width: 390, height: 844};
const padding = {top: 80, right: 90, bottom: 300, left: 20};
const arbitraryPoint = fc.record({
  lat: fc.double({min: -50, max: 60, noNaN: true}),
  lon: fc.double({min: -90, max: 90, noNaN: true}),
});

test('a fitted viewport shows every point inside the padding', () => {
  fc.assert(
    fc.property(fc.array(arbitraryPoint, {minLength: 1}), points => {
      const viewport = fitViewport({kind: 'fit', points, padding}, size);
      for (const {x, y} of points.map(point => toScreenPoint(point, viewport, size))) {
        const margins = [
          x - padding.left,
          size.width - padding.right - x,
          y - padding.top,
          size.height - padding.bottom - y,
        ];
        expect(Math.min(...margins)).toBeGreaterThan(-0.01);
      }
    }),
  );
});

test('a screen point converts to a position and back', () => {
  const viewport = {center: {lat: 47, lon: 11}, zoom: 14};
  expect(toScreenPoint(fromScreenPoint({x: 10, y: 700}, viewport, size), viewport, size)).toEqual({
    x: expect.closeTo(10),
    y: expect.closeTo(700),
  });
});
