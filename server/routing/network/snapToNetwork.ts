import {interpolatePoint} from '@roostline/core/geo/distance';
import type {GeoPoint} from '@roostline/core/geo/point';
import {
  METRES_PER_DEGREE,
  RADIANS_PER_DEGREE,
  estimateDistanceM,
} from '@roostline/core/geo/projection';
import {type Network, type NetworkWay, findRuns, getWayAt} from './buildNetwork';
import {UNITS_PER_DEGREE, getPoint} from './way';

/**
 * A snap this close to a point moves onto it, so that rounding cannot push a junction into a
 * one-way.
 */
const POINT_TOLERANCE_M = 0.5;

/** A position on the leg from point `index` to point `index + 1`. */
export interface Snap {
  network: Network;
  way: NetworkWay;
  index: number;
  fraction: number;
  point: GeoPoint;
  distanceM: number;
}

/** Returns the nearest position on a way within `radiusM` of `target`. */
export function snapToNetwork(
  network: Network,
  target: GeoPoint,
  radiusM: number,
): Snap | undefined {
  const {coordinates} = network;
  const metresPerDegreeLon = METRES_PER_DEGREE * Math.cos(target.lat * RADIANS_PER_DEGREE);
  const latRadius = radiusM / METRES_PER_DEGREE;
  const lonRadius = radiusM / metresPerDegreeLon;
  const runs = findRuns(
    network,
    {lat: target.lat - latRadius, lon: target.lon - lonRadius},
    {lat: target.lat + latRadius, lon: target.lon + lonRadius},
  );

  const nearest = {index: -1, fraction: 0, squaredDistance: radiusM ** 2};
  for (const {first, last} of runs) {
    let fromX = NaN;
    let fromY = NaN;
    for (let index = first; index <= last; index += 1) {
      const x = (coordinates[index * 2 + 1]! / UNITS_PER_DEGREE - target.lon) * metresPerDegreeLon;
      const y = (coordinates[index * 2]! / UNITS_PER_DEGREE - target.lat) * METRES_PER_DEGREE;
      if (index > first) {
        const dx = x - fromX;
        const dy = y - fromY;
        const projection = -(fromX * dx + fromY * dy) / (dx * dx + dy * dy || 1);
        const fraction = Math.min(1, Math.max(0, projection));
        const squaredDistance = (fromX + fraction * dx) ** 2 + (fromY + fraction * dy) ** 2;
        // Overlapping regions repeat ways; the lower index wins, so all snaps choose the same copy.
        if (
          squaredDistance < nearest.squaredDistance ||
          (squaredDistance === nearest.squaredDistance && index <= nearest.index)
        ) {
          nearest.index = index - 1;
          nearest.fraction = fraction;
          nearest.squaredDistance = squaredDistance;
        }
      }
      fromX = x;
      fromY = y;
    }
  }
  if (nearest.index < 0) {
    return undefined;
  }

  const from = getPoint(coordinates, nearest.index);
  const to = getPoint(coordinates, nearest.index + 1);
  const nearerEnd = Math.round(nearest.fraction);
  const toEndM = Math.abs(nearest.fraction - nearerEnd) * estimateDistanceM(from, to);
  const fraction = toEndM < POINT_TOLERANCE_M ? nearerEnd : nearest.fraction;
  return {
    network,
    way: getWayAt(network, nearest.index),
    index: nearest.index,
    fraction,
    point: fraction === 1 ? to : interpolatePoint(from, to, fraction),
    distanceM: Math.sqrt(nearest.squaredDistance),
  };
}
