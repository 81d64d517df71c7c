import type {GeoPoint} from '@roostline/core/geo/point';
import {estimateDistanceM} from '@roostline/core/geo/projection';
import FlatQueue from 'flatqueue';
import {type NetworkWay, getWayAt} from './buildNetwork';
import type {RiderGraph} from './RiderGraph';
import {SearchLabels} from './SearchLabels';
import type {Snap} from './snapToNetwork';

const NO_POINT = -1;

export interface Path {
  /** At least two; equal only if the path has no length. */
  points: GeoPoint[];
  /** The way that each leg, from one point to the next, lies on. */
  legWays: NetworkWay[];
  cost: number;
  usesOneWay: boolean;
}

/** An end point of a snap's leg, with the cost between it and the snap. */
interface LegEnd {
  pointId: number;
  nodeId: number;
  cost: number;
}

// A search is synchronous, so all searches can share one instance.
const labels = new SearchLabels();

function getLegCost({network, index}: Snap): number {
  return network.costs[index + 1]! - network.costs[index]!;
}

function createPath(points: GeoPoint[], legWays: NetworkWay[], cost: number): Path {
  return {points, legWays, cost, usesOneWay: cost > 0 && legWays.some(way => way.isOneWay)};
}

function isInsideLeg({fraction}: Snap): boolean {
  return fraction > 0 && fraction < 1;
}

/**
 * The point that the snap lies on, or else the ends of its leg; of a one-way leg, only `oneWayEnd`.
 */
function listLegEnds(graph: RiderGraph, snap: Snap, oneWayEnd: 0 | 1): LegEnd[] {
  const openEnds = snap.way.isOneWay ? [oneWayEnd] : [0, 1];
  return (isInsideLeg(snap) ? openEnds : [snap.fraction]).map(end => {
    const pointId = graph.getIdOffset(snap.network) + snap.index + end;
    const cost = Math.abs(end - snap.fraction) * getLegCost(snap);
    return {pointId, nodeId: graph.getNodeId(pointId), cost};
  });
}

/** A* that moves along each way from junction to junction. */
class PathSearch {
  private readonly queue = new FlatQueue();

  constructor(
    private readonly graph: RiderGraph,
    private readonly start: Snap,
    private readonly goal: Snap,
  ) {}

  findPath(maxCost: number): Path | undefined {
    const {graph, start, goal, queue} = this;
    labels.reset(graph.pointCount);
    for (const {pointId, cost} of listLegEnds(graph, start, 1)) {
      this.relaxMove(NO_POINT, pointId, cost);
    }
    const goalEnds = listLegEnds(graph, goal, 0);
    let bestEnd: LegEnd | undefined;
    let bestCost = maxCost;

    while (queue.length > 0 && queue.peekValue()! < bestCost) {
      const nodeId = queue.pop()!;
      if (labels.expandedFlags[nodeId] === 1) {
        continue;
      }
      labels.expandedFlags[nodeId] = 1;
      const cost = labels.costs[nodeId]!;
      for (const end of goalEnds) {
        if (end.nodeId === nodeId && cost + end.cost < bestCost) {
          bestEnd = end;
          bestCost = cost + end.cost;
        }
      }
      this.expandNode(nodeId, cost);
    }
    return bestEnd && this.tracePath(bestEnd.nodeId, bestCost);
  }

  private expandNode(nodeId: number, cost: number): void {
    const {graph} = this;
    const network = graph.getNetwork(nodeId);
    const {nextInNode, costs} = network;
    const offset = graph.getIdOffset(network);
    let index = nodeId - offset;
    do {
      const way = getWayAt(network, index);
      const stopsAtEveryPoint = way === this.goal.way || graph.joinedWays.has(way);
      for (let step = way.isOneWay ? 1 : -1; step <= 1; step += 2) {
        const wayEnd = step === 1 ? way.last : way.first;
        if (index === wayEnd) {
          continue;
        }
        let next = index + step;
        while (!stopsAtEveryPoint && next !== wayEnd && nextInNode[next] === next) {
          next += step;
        }
        this.relaxMove(
          offset + index,
          offset + next,
          cost + Math.abs(costs[next]! - costs[index]!),
        );
      }
      index = nextInNode[index]!;
    } while (index !== nodeId - offset);

    const joinedNodeId = graph.joins.get(nodeId);
    if (joinedNodeId !== undefined) {
      this.relaxMove(nodeId, joinedNodeId, cost);
    }
  }

  private relaxMove(departure: number, arrival: number, cost: number): void {
    const nodeId = this.graph.getNodeId(arrival);
    if (cost < labels.costs[nodeId]!) {
      labels.setLabel(nodeId, cost, departure, arrival);
      this.queue.push(
        nodeId,
        cost + estimateDistanceM(this.graph.getPoint(nodeId), this.goal.point),
      );
    }
  }

  /** Walks the labels back from the goal. */
  private tracePath(lastNodeId: number, cost: number): Path {
    const {graph, start, goal} = this;
    const points = [goal.point];
    const legWays: NetworkWay[] = [];
    function addLeg(way: NetworkWay, point: GeoPoint): void {
      legWays.push(way);
      points.push(point);
    }

    if (isInsideLeg(goal)) {
      addLeg(goal.way, graph.getPoint(lastNodeId));
    }
    for (let nodeId = lastNodeId; labels.departures[nodeId] !== NO_POINT;) {
      const departure = labels.departures[nodeId]!;
      const arrival = labels.arrivals[nodeId]!;
      const way = graph.getWay(arrival);
      // Otherwise the move is a join between the two networks, which has no length.
      if (graph.getWay(departure) === way) {
        const step = Math.sign(departure - arrival);
        for (let pointId = arrival; pointId !== departure; pointId += step) {
          addLeg(way, graph.getPoint(pointId + step));
        }
      }
      nodeId = graph.getNodeId(departure);
    }
    if (isInsideLeg(start) || points.length === 1) {
      addLeg(start.way, start.point);
    }
    return createPath(points.reverse(), legWays.reverse(), cost);
  }
}

/**
 * Returns the cheapest path from `start` to `goal`, or undefined if none costs less than `maxCost`.
 */
export function findPath(
  graph: RiderGraph,
  start: Snap,
  goal: Snap,
  maxCost = Infinity,
): Path | undefined {
  const advance = goal.fraction - start.fraction;
  const isSameLeg = start.network === goal.network && start.index === goal.index;
  if (isSameLeg && (advance >= 0 || !start.way.isOneWay)) {
    return createPath(
      [start.point, goal.point],
      [start.way],
      Math.abs(advance) * getLegCost(start),
    );
  }
  return new PathSearch(graph, start, goal).findPath(maxCost);
}
