import simplify from 'simplify-js';
import type {GeoPoint} from './point';
import {createProjection} from './projection';

/** Returns the subset of `points` that stays within about `toleranceM` of the line, ends included. */
export function simplifyLine<Point extends GeoPoint>(
  points: readonly Point[],
  toleranceM: number,
): Point[] {
  const [origin] = points;
  if (!origin) {
    return [];
  }
  const {project} = createProjection(origin);
  const projected = points.map(point => {
    const {x, y} = project(point);
    return {x, y, point};
  });
  // simplify-js returns the objects that it was given, which its types do not express.
  return (simplify(projected, toleranceM) as typeof projected).map(({point}) => point);
}
