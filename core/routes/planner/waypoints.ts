import type {SegmentRequest} from '../../api/routing';
import type {GeoPoint} from '../../geo/point';
import {isSamePoint} from '../isSamePoint';

export type SegmentMode = SegmentRequest['mode'];

/** `mode` and `savedKey` describe the segment that arrives at the waypoint. */
export interface Waypoint extends GeoPoint {
  mode: SegmentMode;
  /** Key of the segment's saved geometry, which stands until an edit touches the segment. */
  savedKey?: string;
}

export type Waypoints = readonly Waypoint[];

/** True when the last waypoint is the first one again. The two then move together. */
export function isClosed(waypoints: Waypoints): boolean {
  return waypoints.length > 2 && isSamePoint(waypoints[0]!, waypoints.at(-1)!);
}

function createWaypoint({lat, lon}: GeoPoint, mode: SegmentMode): Waypoint {
  return {lat, lon, mode};
}

function releaseSavedSegment(waypoints: Waypoints, endIndex: number): Waypoints {
  return waypoints.map((waypoint, index) =>
    index === endIndex ? createWaypoint(waypoint, waypoint.mode) : waypoint,
  );
}

/** Ignores the second tap of a double tap. */
export function appendWaypoint(
  waypoints: Waypoints,
  point: GeoPoint,
  mode: SegmentMode,
): Waypoints {
  const last = waypoints.at(-1);
  return last && isSamePoint(last, point) ? waypoints : [...waypoints, createWaypoint(point, mode)];
}

export function closeLoop(waypoints: Waypoints, mode: SegmentMode): Waypoints {
  return waypoints.length < 2 ? waypoints : appendWaypoint(waypoints, waypoints[0]!, mode);
}

/** Splits the segment that ends at `endIndex`. Both halves keep its mode. */
export function insertWaypoint(waypoints: Waypoints, endIndex: number, point: GeoPoint): Waypoints {
  const inserted = createWaypoint(point, waypoints[endIndex]!.mode);
  return releaseSavedSegment(
    [...waypoints.slice(0, endIndex), inserted, ...waypoints.slice(endIndex)],
    endIndex + 1,
  );
}

export function moveWaypoint(waypoints: Waypoints, movedIndex: number, point: GeoPoint): Waypoints {
  const endIndexes = [0, waypoints.length - 1];
  const movedIndexes =
    isClosed(waypoints) && endIndexes.includes(movedIndex) ? endIndexes : [movedIndex];
  const moved = waypoints.map((waypoint, index) =>
    movedIndexes.includes(index) ? createWaypoint(point, waypoint.mode) : waypoint,
  );
  return releaseSavedSegment(moved, movedIndexes[0]! + 1);
}

export function removeWaypoint(waypoints: Waypoints, removedIndex: number): Waypoints {
  return releaseSavedSegment(
    waypoints.filter((_, index) => index !== removedIndex),
    removedIndex,
  );
}

export function setSegmentMode(
  waypoints: Waypoints,
  endIndex: number,
  mode: SegmentMode,
): Waypoints {
  return waypoints.map((waypoint, index) =>
    index === endIndex ? createWaypoint(waypoint, mode) : waypoint,
  );
}
