import simplify from 'simplify-js';
import type {GeoPoint} from './point';
import {createProjection} from './projection';

/** Douglas-Peucker is quadratic on long or repeated lines, so it runs on pieces of this size. */
const MAX_PIECE_POINTS = 1000;

function simplifyPiece<Point extends GeoPoint>(points: Point[], toleranceM: number): Point[] {
  const {project} = createProjection(points[0]!);
  const projected = points.map(point => {
    const {x, y} = project(point);
    return {x, y, point};
  });
  // simplify-js returns the objects that it was given, which its types do not express.
  return (simplify(projected, toleranceM) as typeof projected).map(({point}) => point);
}

/**
 * Returns the subset of `points` that stays within about `toleranceM` of the line, ends included.
 */
export function simplifyLine<Point extends GeoPoint>(
  points: readonly Point[],
  toleranceM: number,
): Point[] {
  const simplified = points.slice(0, 1);
  for (let start = 0; start < points.length - 1; start += MAX_PIECE_POINTS) {
    const piece = points.slice(start, start + MAX_PIECE_POINTS + 1);
    simplified.push(...simplifyPiece(piece, toleranceM).slice(1));
  }
  return simplified;
}
