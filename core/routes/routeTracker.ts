import {measureDistanceM} from '../geo/distance';
import {isLoop} from '../geo/measureRoute';
import type {GeoPoint, TrackPoint} from '../geo/point';
import {createLineIndex} from './lineIndex';
import {type MeasuredLine, findPointAt, getLengthM} from './measuredLine';
import {createProgressMatcher} from './progressMatcher';

export const OFF_ROUTE_DISTANCE_M = 75;
const OFF_ROUTE_DELAY_MS = 10_000;
// Less than the off-route distance, so that riding near that limit warns once.
const BACK_ON_ROUTE_DISTANCE_M = 60;
const FINISH_DISTANCE_M = 30;
const MAX_START_ZONE_M = 300;

export interface RouteProgress {
  position: GeoPoint;
  progressM: number;
  remainingM: number;
  isFinished: boolean;
  /** The matched point of the route; away from the route, the nearest one. */
  routePoint: GeoPoint;
  /** Distance from `position` to `routePoint`. */
  offsetM: number;
  isOffRoute: boolean;
}

export interface RouteTracker {
  addPoint(point: TrackPoint): RouteProgress;
}

/** Follows a rider along `line`, which is in riding order and has two points or more. */
export function createRouteTracker(line: MeasuredLine): RouteTracker {
  const index = createLineIndex(line);
  const matchPosition = createProgressMatcher(line, index, OFF_ROUTE_DISTANCE_M);
  const lengthM = getLengthM(line);
  const startZoneM = Math.min(MAX_START_ZONE_M, lengthM / 4);
  let isAtLoopStart = isLoop(line);
  let progressM = 0;
  let firstDistantPoint: TrackPoint | undefined;
  let isOffRoute = false;

  /** Until the rider is under way, the last stretch of a loop is the approach to its start. */
  function updateProgress(alongM: number): void {
    const isNearEnd = alongM > lengthM - startZoneM;
    isAtLoopStart &&= isNearEnd || alongM < startZoneM;
    progressM = isAtLoopStart && isNearEnd ? 0 : alongM;
  }

  function updateOffRoute(point: TrackPoint, offsetM: number): void {
    if (offsetM <= OFF_ROUTE_DISTANCE_M) {
      firstDistantPoint = undefined;
      isOffRoute &&= offsetM >= BACK_ON_ROUTE_DISTANCE_M;
      return;
    }
    // Time spent paused does not count towards the delay.
    if (firstDistantPoint?.segment !== point.segment) {
      firstDistantPoint = point;
    }
    isOffRoute ||= point.t - firstDistantPoint.t >= OFF_ROUTE_DELAY_MS;
  }

  return {
    addPoint(point) {
      const position = index.project(point);
      const match = matchPosition(position);
      if (match) {
        updateProgress(match.alongM);
      }
      const {alongM} =
        match && match.offsetM < BACK_ON_ROUTE_DISTANCE_M
          ? match
          : index.findNearestMatch(position);
      const routePoint = findPointAt(line, alongM);
      const offsetM = measureDistanceM(point, routePoint);
      updateOffRoute(point, offsetM);
      const remainingM = lengthM - progressM;
      const isFinished = remainingM <= FINISH_DISTANCE_M;
      // Riding on to the van after the finish is not straying.
      isOffRoute &&= !isFinished;
      return {position: point, progressM, remainingM, isFinished, routePoint, offsetM, isOffRoute};
    },
  };
}
