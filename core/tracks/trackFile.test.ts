import fc from 'fast-check';
import {buildTrackPoints} from '../../test/support/builders';
import {decodeTrackFile, encodeTrackLines} from './trackFile';

const points = buildTrackPoints(20);

test('round-trips points with unknown sensor values', () => {
  const sparsePoints = [{t: 1000, lat: -33.1234567, lon: -179.9999999, segment: 2}];
  expect(decodeTrackFile(encodeTrackLines(sparsePoints))).toEqual(sparsePoints);
});

test('loses only the torn last line', () => {
  expect(decodeTrackFile(encodeTrackLines(points).slice(0, -1))).toEqual(points.slice(0, -1));
});

test('yields each point once when an append torn at any offset is retried', () => {
  const text = encodeTrackLines(points);
  fc.assert(
    fc.property(fc.nat(text.length), offset => {
      expect(decodeTrackFile(text.slice(0, offset) + text)).toEqual(points);
    }),
  );
});
