import type {GeoPoint} from '@roostline/core/geo/point';
import {
  METRES_PER_DEGREE,
  RADIANS_PER_DEGREE,
  estimateDistanceM,
} from '@roostline/core/geo/projection';

const CELL_DEGREES = 0.0005;
const KEYS_PER_ROW = 2 ** 24;

/** Identifies the square of side `cellDegrees` that contains `point`. */
export function getCellKey({lat, lon}: GeoPoint, cellDegrees: number): number {
  return Math.floor(lat / cellDegrees) * KEYS_PER_ROW + Math.floor(lon / cellDegrees);
}

/** A spatial index that, unlike Flatbush, can be searched while points are still being added. */
export class PointGrid {
  private readonly cells = new Map<number, GeoPoint[]>();

  addPoint(point: GeoPoint): void {
    const key = getCellKey(point, CELL_DEGREES);
    const points = this.cells.get(key) ?? [];
    points.push(point);
    this.cells.set(key, points);
  }

  findNearest(target: GeoPoint, radiusM: number): GeoPoint | undefined {
    const rowRadius = radiusM / METRES_PER_DEGREE / CELL_DEGREES;
    // The lower bound keeps the search finite at the poles.
    const columnRadius = rowRadius / Math.max(Math.cos(target.lat * RADIANS_PER_DEGREE), 0.1);
    const y = target.lat / CELL_DEGREES;
    const x = target.lon / CELL_DEGREES;
    let nearest: GeoPoint | undefined;
    let nearestM = radiusM;
    for (let row = Math.floor(y - rowRadius); row <= y + rowRadius; row += 1) {
      for (let column = Math.floor(x - columnRadius); column <= x + columnRadius; column += 1) {
        for (const point of this.cells.get(row * KEYS_PER_ROW + column) ?? []) {
          const distanceM = estimateDistanceM(target, point);
          if (distanceM < nearestM) {
            nearest = point;
            nearestM = distanceM;
          }
        }
      }
    }
    return nearest;
  }
}
