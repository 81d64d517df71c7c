import type {GeoPoint} from '../geo/point';
import {estimateDistanceM} from '../geo/projection';

export interface SpacingOptions {
  center: GeoPoint;
  radiusM: number;
  spacingM: number;
  maxCount: number;
}

/** Selects the points within `radiusM` of `center` that are `spacingM` apart. Earlier points take priority. */
export function selectSpacedPoints<Point extends GeoPoint>(
  points: readonly Point[],
  {center, radiusM, spacingM, maxCount}: SpacingOptions,
): Point[] {
  const selected: Point[] = [];
  for (const point of points) {
    if (
      selected.length < maxCount &&
      estimateDistanceM(center, point) <= radiusM &&
      selected.every(other => estimateDistanceM(other, point) >= spacingM)
    ) {
      selected.push(point);
    }
  }
  return selected;
}
