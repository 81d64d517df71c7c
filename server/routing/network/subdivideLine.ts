import {interpolatePoint} from '@roostline/core/geo/distance';
import type {GeoPoint} from '@roostline/core/geo/point';
import {estimateDistanceM} from '@roostline/core/geo/projection';

/** Returns `points` with evenly spaced points added to each leg longer than `maxSpacingM`. */
export function subdivideLine(points: readonly GeoPoint[], maxSpacingM: number): GeoPoint[] {
  const result = points.slice(0, 1);
  for (let index = 1; index < points.length; index += 1) {
    const from = points[index - 1]!;
    const to = points[index]!;
    const stepCount = Math.ceil(estimateDistanceM(from, to) / maxSpacingM);
    for (let step = 1; step < stepCount; step += 1) {
      result.push(interpolatePoint(from, to, step / stepCount));
    }
    result.push(to);
  }
  return result;
}
