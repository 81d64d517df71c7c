import {sumBy} from '@roostline/core/arrays/sumBy';
import type {GeoPoint} from '@roostline/core/geo/point';
import {estimateDistanceM} from '@roostline/core/geo/projection';
import Flatbush from 'flatbush';
import {type PointLinks, linkEqualPoints} from './linkEqualPoints';
import {COST_FACTORS, UNITS_PER_DEGREE, type Way, type WayRules, getPoint} from './way';

/** One box per run of legs keeps the spatial index a fraction of the size of the points. */
const LEGS_PER_RUN = 12;

/** Indexes of consecutive points, both included. */
export interface PointRange {
  first: number;
  last: number;
}

export interface NetworkWay extends WayRules, PointRange {}

/** The points of all ways end to end in flat arrays, each addressed by point index. */
export interface Network extends PointLinks {
  coordinates: Int32Array;
  /** The cost from the first point of the way to each point. */
  costs: Float64Array;
  wayIndexes: Uint32Array;
  ways: NetworkWay[];
  /** The first point of each box in `runIndex`. */
  runStarts: Uint32Array;
  /** Undefined if the network has no ways. */
  runIndex?: Flatbush;
}

export function getWayAt(network: Network, pointIndex: number): NetworkWay {
  return network.ways[network.wayIndexes[pointIndex]!]!;
}

function getRun(network: Network, first: number): PointRange {
  return {first, last: Math.min(first + LEGS_PER_RUN, getWayAt(network, first).last)};
}

function indexRuns(network: Network): Flatbush {
  const {coordinates, runStarts} = network;
  const runIndex = new Flatbush(runStarts.length, undefined, Int32Array);
  for (const runStart of runStarts) {
    const {first, last} = getRun(network, runStart);
    let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
    for (let index = first; index <= last; index += 1) {
      south = Math.min(south, coordinates[index * 2]!);
      north = Math.max(north, coordinates[index * 2]!);
      west = Math.min(west, coordinates[index * 2 + 1]!);
      east = Math.max(east, coordinates[index * 2 + 1]!);
    }
    runIndex.add(west, south, east, north);
  }
  runIndex.finish();
  return runIndex;
}

export function buildNetwork(sourceWays: Way[]): Network {
  const pointCount = sumBy(sourceWays, way => way.coordinates.length / 2);
  const coordinates = new Int32Array(pointCount * 2);
  const costs = new Float64Array(pointCount);
  const wayIndexes = new Uint32Array(pointCount);
  const ways: NetworkWay[] = [];
  const runStarts: number[] = [];

  for (const {wayClass, isOneWay, isOffGround, coordinates: wayCoordinates} of sourceWays) {
    const first = (ways.at(-1)?.last ?? -1) + 1;
    const last = first + wayCoordinates.length / 2 - 1;
    const costFactor = COST_FACTORS[wayClass];
    coordinates.set(wayCoordinates, first * 2);
    wayIndexes.fill(ways.length, first, last + 1);
    ways.push({wayClass, isOneWay, isOffGround, first, last});
    for (let index = first; index < last; index += 1) {
      const legM = estimateDistanceM(
        getPoint(coordinates, index),
        getPoint(coordinates, index + 1),
      );
      costs[index + 1] = costs[index]! + legM * costFactor;
      if ((index - first) % LEGS_PER_RUN === 0) {
        runStarts.push(index);
      }
    }
  }

  const {nodes, nextInNode} = linkEqualPoints(coordinates);
  const network: Network = {
    coordinates,
    costs,
    wayIndexes,
    ways,
    nodes,
    nextInNode,
    runStarts: Uint32Array.from(runStarts),
  };
  network.runIndex = runStarts.length > 0 ? indexRuns(network) : undefined;
  return network;
}

/**
 * Returns runs of points that include every leg crossing the box from `southWest` to `northEast`.
 */
export function findRuns(network: Network, southWest: GeoPoint, northEast: GeoPoint): PointRange[] {
  const runIndexes = network.runIndex?.search(
    southWest.lon * UNITS_PER_DEGREE,
    southWest.lat * UNITS_PER_DEGREE,
    northEast.lon * UNITS_PER_DEGREE,
    northEast.lat * UNITS_PER_DEGREE,
  );
  return (runIndexes ?? []).map(index => getRun(network, network.runStarts[index]!));
}
