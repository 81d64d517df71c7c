import {measureLegM} from '../geo/measureRoute';
import type {GeoPoint} from '../geo/point';
import {createProjection} from '../geo/projection';
import type {Ride} from '../records/rides';
import type {Route} from '../records/routes';

export type Direction = Ride['direction'];

// A line ridden out and back encloses a strip no wider than the GPS error.
const MIN_MEAN_WIDTH_M = 5;
// The head of a lollipop route has a direction however long its stem is.
const DECISIVE_AREA_M2 = 20_000;

/**
 * False for a loop that encloses almost no area, such as an out-and-back or an even figure-eight.
 */
export function isCounterClockwise(loop: readonly GeoPoint[]): boolean {
  const [origin] = loop;
  if (!origin) {
    return false;
  }
  const {project} = createProjection(origin);
  let signedAreaM2 = 0;
  let perimeterM = 0;
  let previous = origin;
  // The shoelace formula. The closing leg ends at the origin, so it adds no area.
  for (const point of loop) {
    const from = project(previous);
    const to = project(point);
    signedAreaM2 += (from.x * to.y - to.x * from.y) / 2;
    perimeterM += measureLegM(previous, point);
    previous = point;
  }
  return signedAreaM2 > Math.min((MIN_MEAN_WIDTH_M * perimeterM) / 2, DECISIVE_AREA_M2);
}

/** Returns a saved route's points in riding order. Loops are stored clockwise. */
export function orderPoints<Point>(
  points: readonly Point[],
  direction: Direction,
): readonly Point[] {
  return direction === 'ccw' ? [...points].reverse() : points;
}

/** The planner keeps to one-ways in the direction in which the route was drawn. */
export function isAgainstOneWay({plan}: Pick<Route, 'plan'>, direction: Direction): boolean {
  if (!plan) {
    return false;
  }
  const isAsDrawn = plan.isReversed === (direction === 'ccw');
  return !isAsDrawn && plan.segments.some(segment => segment.usesOneWay);
}
