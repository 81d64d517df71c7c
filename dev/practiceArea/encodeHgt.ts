import type {GeoPoint} from '@roostline/core/geo/point';
import {
  BYTES_PER_SAMPLE,
  VOID_SAMPLE,
  createVoidGrid,
} from '../../server/routing/regions/elevationGrid';
import type {Bounds} from './plane';

/** Encodes the .hgt tile that contains `bounds.southWest`, with voids outside `bounds`. */
export function encodeHgt(
  {southWest, northEast}: Bounds,
  getHeight: (point: GeoPoint) => number | undefined,
  samplesPerDegree = 1200,
): Buffer {
  const north = Math.floor(southWest.lat) + 1;
  const west = Math.floor(southWest.lon);
  const toIndex = (degrees: number): number => Math.round(degrees * samplesPerDegree);
  const side = samplesPerDegree + 1;
  const samples = createVoidGrid(side);
  for (let row = toIndex(north - northEast.lat); row <= toIndex(north - southWest.lat); row += 1) {
    const lastColumn = toIndex(northEast.lon - west);
    for (let column = toIndex(southWest.lon - west); column <= lastColumn; column += 1) {
      const point = {lat: north - row / samplesPerDegree, lon: west + column / samplesPerDegree};
      const height = Math.round(getHeight(point) ?? VOID_SAMPLE);
      samples.writeInt16BE(height, (row * side + column) * BYTES_PER_SAMPLE);
    }
  }
  return samples;
}
