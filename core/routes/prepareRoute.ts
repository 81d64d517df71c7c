import {isPlausibleElevation} from '../geo/elevation';
import {isLoop, measureRoute} from '../geo/measureRoute';
import type {RoutePoint} from '../geo/point';
import {roundTo} from '../math/roundTo';
import {MAX_ROUTE_POINTS, type Route, type RoutePlan} from '../records/routes';
import {isCounterClockwise} from './direction';
import {isSamePoint} from './isSamePoint';
import {createOverview, limitPointCount} from './overview';

export interface PreparedRoute {
  points: RoutePoint[];
  fields: Pick<Route, 'distanceM' | 'ascentM' | 'isLoop' | 'overview' | 'plan'>;
}

/** Rounds to about 0.1 m, and drops every field that a route does not store. */
function roundPoint({lat, lon, ele}: RoutePoint): RoutePoint {
  const point: RoutePoint = {lat: roundTo(lat, 6), lon: roundTo(lon, 6)};
  if (ele !== undefined && isPlausibleElevation(ele)) {
    point.ele = roundTo(ele, 1);
  }
  return point;
}

/** A ride repeats its position for as long as the rider stands. Both ends stay. */
function dropRepeatedPoints(points: readonly RoutePoint[]): RoutePoint[] {
  return points.filter(
    (point, index) =>
      index === 0 || index === points.length - 1 || !isSamePoint(point, points[index - 1]!),
  );
}

/**
 * Returns the points as they are stored, a loop clockwise, and the record fields that follow from
 * them.
 */
export function prepareRoute(
  drawnPoints: readonly RoutePoint[],
  segments?: RoutePlan['segments'],
): PreparedRoute {
  const distinctPoints = segments ? drawnPoints : dropRepeatedPoints(drawnPoints);
  const points = limitPointCount(distinctPoints, MAX_ROUTE_POINTS).map(roundPoint);
  const isReversed = isLoop(points) && isCounterClockwise(points);
  if (isReversed) {
    points.reverse();
  }
  const measures = measureRoute(points);
  // Simplifying invalidates the segments' indices.
  const plan =
    segments && points.length === drawnPoints.length ? {isReversed, segments} : undefined;
  return {
    points,
    fields: {
      ...measures,
      isLoop: measures.isLoop || isReversed,
      overview: createOverview(points),
      plan,
    },
  };
}
