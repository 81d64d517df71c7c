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

function isOnOneWay({network, index}: Snap): boolean {
  return getWayAt(network, index).isOneWay;
}

function isInsideLeg({fraction}: Snap): boolean {
  return fraction > 0 && fraction < 1;
}

/** The point that the snap lies on, or else the ends of its leg; of a one-way leg, only `oneWayEnd`. */
function listLegEnds(graph: RiderGraph, snap: Snap, oneWayEnd: 0 | 1): LegEnd[] {
  const openEnds = isOnOneWay(snap) ? [oneWayEnd] : [0, 1];
  return (isInsideLeg(snap) ? openEnds : [snap.fraction]).map(end => {
    const pointId = graph.getIdOffset(snap.network) + snap.index + end;
    const cost = Math.abs(end - snap.fraction) * getLegCost(snap);
    return {pointId, nodeId: graph.getNodeId(pointId), cost};
  });
}

/** A* that moves along each way from junction to junction. */
class PathSearch {
  private readonly queue = new FlatQueue();
  private readonly goalWay: NetworkWay;

  constructor(
    private readonly graph: RiderGraph,
    private readonly start: Snap,
    private readonly goal: Snap,
  ) {
    this.goalWay = getWayAt(goal.network, goal.index);
  }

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
      const stopsAtEveryPoint = way === this.goalWay || graph.joinedWays.has(way);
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

  private tracePath(lastNodeId: number, cost: number): Path {
    const {graph, start, goal} = this;
    let usesOneWay = [start, goal].some(snap => isInsideLeg(snap) && isOnOneWay(snap));

    const points = isInsideLeg(goal) ? [goal.point] : [];
    points.push(graph.getPoint(lastNodeId));
    for (let nodeId = lastNodeId; labels.departures[nodeId] !== NO_POINT;) {
      const departure = labels.departures[nodeId]!;
      const arrival = labels.arrivals[nodeId]!;
      // A move between the two networks has no length.
      if (graph.getNetwork(departure) === graph.getNetwork(arrival)) {
        usesOneWay ||= graph.getWay(arrival).isOneWay;
        const step = Math.sign(departure - arrival);
        for (let pointId = arrival; pointId !== departure; pointId += step) {
          points.push(graph.getPoint(pointId + step));
        }
      }
      nodeId = graph.getNodeId(departure);
    }
    if (isInsideLeg(start) || points.length === 1) {
      points.push(start.point);
    }
    return {points: points.reverse(), cost, usesOneWay};
  }
}

/** Returns the cheapest path from `start` to `goal`, or undefined if none costs less than `maxCost`. */
export function findPath(
  graph: RiderGraph,
  start: Snap,
  goal: Snap,
  maxCost = Infinity,
): Path | undefined {
  const advance = goal.fraction - start.fraction;
  const isSameLeg = start.network === goal.network && start.index === goal.index;
  if (isSameLeg && (advance >= 0 || !isOnOneWay(start))) {
    return {
      points: [start.point, goal.point],
      cost: Math.abs(advance) * getLegCost(start),
      usesOneWay: advance > 0 && isOnOneWay(start),
    };
  }
  return new PathSearch(graph, start, goal).findPath(maxCost);
}
