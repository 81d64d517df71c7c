import type {GeoPoint} from '@roostline/core/geo/point';
import {type PlanePoint, createProjection} from '@roostline/core/geo/projection';

export interface Bounds {
  southWest: GeoPoint;
  northEast: GeoPoint;
}

/** The middle of the practice area. The landscape is invented; only the coordinates are real. */
export const PADDOCK: GeoPoint = {lat: 45.5, lon: 3.5};

/** The area is laid out in metres east and north of the paddock. */
export const practicePlane = createProjection(PADDOCK);

export function getPlaneDistance(from: PlanePoint, to: PlanePoint): number {
  return Math.sqrt((to.x - from.x) ** 2 + (to.y - from.y) ** 2);
}

/**
 * The point at `fraction` of the way from `from` to `to`, shifted left by `offset` times their
 * distance.
 */
export function interpolateOnPlane(
  from: PlanePoint,
  to: PlanePoint,
  fraction: number,
  offset = 0,
): PlanePoint {
  const dx = to.x - from.x;
  const dy = to.y - from.y;
  return {x: from.x + dx * fraction - dy * offset, y: from.y + dy * fraction + dx * offset};
}
