import {interpolatePoint} from '@roostline/core/geo/distance';
import {estimateDistanceM} from '@roostline/core/geo/projection';
import fc from 'fast-check';
import {testPlane} from '../../../test/support/regionFiles';
import {buildNetwork} from './buildNetwork';
import {findPath} from './findPath';
import {RiderGraph} from './RiderGraph';
import {COST_FACTORS, WAY_CLASSES, createWay, listPoints} from './way';

const RADIUS_M = 2000;

// Ways on a small lattice meet, overlap and repeat points often.
const latticeCoordinate = fc.integer({min: 0, max: 4}).map(index => index * 100);
const latticePoint = fc
  .record({x: latticeCoordinate, y: latticeCoordinate})
  .map(testPlane.unproject);
const freeCoordinate = fc.integer({min: -50, max: 450});
const freePoint = fc.record({x: freeCoordinate, y: freeCoordinate}).map(testPlane.unproject);
const wayList = fc.array(
  fc
    .record({
      wayClass: fc.constantFrom(...WAY_CLASSES),
      isOneWay: fc.boolean(),
      points: fc.array(latticePoint, {minLength: 2, maxLength: 6}),
    })
    .map(way => createWay(way, way.points)),
  {minLength: 1, maxLength: 8},
);

function formatPoint({lat, lon}) {
  return `${lat},${lon}`;
}

/**
 * Every permitted move between neighbouring points, with `snaps` inserted as points of their ways.
 */
function listEdges(ways, snaps = []) {
  let pointIndex = -1;
  return ways.flatMap(({coordinates, wayClass, isOneWay}) => {
    const stops = listPoints(coordinates).flatMap(point => {
      pointIndex += 1;
      const legSnaps = snaps
        .filter(snap => snap.index === pointIndex)
        .sort((a, b) => a.fraction - b.fraction);
      return [
        {key: formatPoint(point), point},
        ...legSnaps.map(snap => ({key: getSnapKey(snap), point: snap.point})),
      ];
    });
    return stops.slice(1).flatMap((to, index) => {
      const from = stops[index];
      const cost = estimateDistanceM(from.point, to.point) * COST_FACTORS[wayClass];
      const forward = {from, to, cost};
      return isOneWay ? [forward] : [forward, {from: to, to: from, cost}];
    });
  });
}

function getSnapKey({index, fraction, point}) {
  return Number.isInteger(fraction) ? formatPoint(point) : String(index + fraction);
}

/** Bellman-Ford over every point. */
function findReferenceCost(ways, start, goal) {
  const edges = listEdges(ways, [start, goal]);
  const costs = {[getSnapKey(start)]: 0};
  for (let round = 0; round < edges.length; round += 1) {
    for (const {from, to, cost} of edges) {
      costs[to.key] = Math.min(costs[to.key] ?? Infinity, (costs[from.key] ?? Infinity) + cost);
    }
  }
  return costs[getSnapKey(goal)] ?? Infinity;
}

const search = fc.tuple(wayList, freePoint, freePoint).map(([ways, from, to]) => {
  const graph = new RiderGraph(buildNetwork(ways));
  return {ways, graph, start: graph.snapPoint(from, RADIUS_M), goal: graph.snapPoint(to, RADIUS_M)};
});

test('a path costs what the reference search finds', () => {
  fc.assert(
    fc.property(search, ({ways, graph, start, goal}) => {
      expect(findPath(graph, start, goal)?.cost ?? Infinity).toBeCloseTo(
        findReferenceCost(ways, start, goal),
        0,
      );
    }),
    {numRuns: 500},
  );
});

test('a path leads from start to goal by permitted moves only', () => {
  fc.assert(
    fc.property(search, ({ways, graph, start, goal}) => {
      const path = findPath(graph, start, goal);
      fc.pre(path !== undefined);
      const permittedMoves = listEdges(ways, [start, goal]).map(({from, to}) =>
        [from.point, to.point].map(formatPoint).join(' '),
      );
      const visited = [start.point, ...path.points, goal.point]
        .map(formatPoint)
        .filter((key, index, keys) => key !== keys[index - 1]);
      const moves = visited.slice(1).map((key, index) => `${visited[index]} ${key}`);
      expect(permittedMoves).toEqual(expect.arrayContaining(moves));
    }),
    {numRuns: 300},
  );
});

test('a path that uses no one-way can be ridden in reverse', () => {
  fc.assert(
    fc.property(search, ({graph, start, goal}) => {
      const path = findPath(graph, start, goal);
      fc.pre(path?.usesOneWay === false);
      expect(findPath(graph, goal, start)?.cost).toBeLessThan(path.cost + 0.001);
    }),
  );
});

test('no position on a way is nearer than the snap, beyond the half-metre tolerance', () => {
  fc.assert(
    fc.property(wayList, freePoint, (ways, target) => {
      const snap = new RiderGraph(buildNetwork(ways)).snapPoint(target, RADIUS_M);
      const distances = listEdges(ways).flatMap(({from, to}) =>
        Array.from({length: 51}, (_, step) =>
          estimateDistanceM(target, interpolatePoint(from.point, to.point, step / 50)),
        ),
      );
      expect(estimateDistanceM(target, snap.point)).toBeLessThan(Math.min(...distances) + 0.51);
    }),
  );
});
