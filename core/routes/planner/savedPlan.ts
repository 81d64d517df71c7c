import type {RoutePoint} from '../../geo/point';
import type {Route, RoutePlan} from '../../records/routes';
import {sampleStraightLine} from '../sampleStraightLine';
import type {Plan, Segment} from './resolvePlan';
import type {Waypoint} from './waypoints';

// Moving a waypoint of an imported line replaces only the two parts beside it.
const IMPORTED_SEGMENT_COUNT = 12;

/** Joins consecutive segments into the points and the plan that a route stores. */
export function joinSegments(segments: readonly Segment[]): {
  points: RoutePoint[];
  segments: RoutePlan['segments'];
} {
  let endIndex = 0;
  return {
    points: segments.flatMap((segment, index) => segment.points.slice(index === 0 ? 0 : 1)),
    segments: segments.map(({kind, points, usesOneWay = false}) => {
      endIndex += points.length - 1;
      return {kind, endIndex, usesOneWay};
    }),
  };
}

/** Gives a segment planned offline the intermediate points whose heights are filled in later. */
export function sampleBareSegment(segment: Segment): Segment {
  const {kind, points} = segment;
  const hasEndsOnly = kind === 'straight' && points.length === 2;
  return hasEndsOnly ? {...segment, points: sampleStraightLine(points[0]!, points[1]!)} : segment;
}

function createImportedPlan(pointCount: number): RoutePlan {
  const segmentCount = Math.min(IMPORTED_SEGMENT_COUNT, pointCount - 1);
  return {
    isReversed: false,
    segments: Array.from({length: segmentCount}, (_, index) => ({
      kind: 'imported',
      endIndex: Math.round(((index + 1) * (pointCount - 1)) / segmentCount),
      usesOneWay: false,
    })),
  };
}

/** An API client can replace a route's points and leave its plan. */
function isPlanValid({segments}: RoutePlan, pointCount: number): boolean {
  return (
    segments.at(-1)?.endIndex === pointCount - 1 &&
    segments.every(({endIndex}, index) => endIndex > (segments[index - 1]?.endIndex ?? 0))
  );
}

/** Opens a saved route for editing, in the order in which it was drawn and with its exact line. */
export function restorePlan(
  {plan: savedPlan, pointsVersion}: Pick<Route, 'plan' | 'pointsVersion'>,
  storedPoints: readonly RoutePoint[],
): Plan {
  const {isReversed, segments} =
    savedPlan && isPlanValid(savedPlan, storedPoints.length)
      ? savedPlan
      : createImportedPlan(storedPoints.length);
  const points = isReversed ? [...storedPoints].reverse() : storedPoints;
  const waypoints: Waypoint[] = [{lat: points[0]!.lat, lon: points[0]!.lon, mode: 'tracks'}];
  const segmentsByKey: Record<string, Segment> = {};
  segments.forEach(({kind, endIndex, usesOneWay}, index) => {
    const savedKey = `${pointsVersion},${index}`;
    const {lat, lon} = points[endIndex]!;
    waypoints.push({lat, lon, mode: kind === 'straight' ? 'straight' : 'tracks', savedKey});
    segmentsByKey[savedKey] = {
      kind,
      usesOneWay,
      points: points.slice(segments[index - 1]?.endIndex ?? 0, endIndex + 1),
    };
  });
  return {waypoints, segmentsByKey};
}
