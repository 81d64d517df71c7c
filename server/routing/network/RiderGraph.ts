import type {GeoPoint} from '@roostline/core/geo/point';
import {type Network, type NetworkWay, buildNetwork, getWayAt} from './buildNetwork';
import {type Snap, snapToNetwork} from './snapToNetwork';
import {type Way, getPoint} from './way';

const EQUAL_POINT_RADIUS_M = 0.001;

/**
 * The shared network with one rider's own ways laid over it. A point's id is its index in `shared`,
 * or its index in `own` plus the number of shared points.
 */
export class RiderGraph {
  readonly own: Network;
  readonly pointCount: number;
  /**
   * Maps the id of a node in either network to the id of the other's node at the same coordinates.
   */
  readonly joins = new Map<number, number>();
  /** The shared ways that have a join, possibly between their junctions. */
  readonly joinedWays = new Set<NetworkWay>();

  constructor(
    readonly shared: Network,
    ownWays: Way[] = [],
  ) {
    this.own = buildNetwork(ownWays);
    this.pointCount = shared.nodes.length + this.own.nodes.length;
    for (const {first, last} of this.own.ways) {
      this.joinToShared(first);
      this.joinToShared(last);
    }
  }

  getNetwork(pointId: number): Network {
    return pointId < this.shared.nodes.length ? this.shared : this.own;
  }

  /** The id of the first point of `network`. */
  getIdOffset(network: Network): number {
    return network === this.shared ? 0 : this.shared.nodes.length;
  }

  getNodeId(pointId: number): number {
    const network = this.getNetwork(pointId);
    const offset = this.getIdOffset(network);
    return offset + network.nodes[pointId - offset]!;
  }

  getPoint(pointId: number): GeoPoint {
    const network = this.getNetwork(pointId);
    return getPoint(network.coordinates, pointId - this.getIdOffset(network));
  }

  getWay(pointId: number): NetworkWay {
    const network = this.getNetwork(pointId);
    return getWayAt(network, pointId - this.getIdOffset(network));
  }

  /** Returns the nearest position on a way of either network within `radiusM` of `target`. */
  snapPoint(target: GeoPoint, radiusM: number): Snap | undefined {
    const sharedSnap = snapToNetwork(this.shared, target, radiusM);
    return snapToNetwork(this.own, target, sharedSnap?.distanceM ?? radiusM) ?? sharedSnap;
  }

  private joinToShared(ownIndex: number): void {
    const ownNode = this.getNodeId(this.getIdOffset(this.own) + ownIndex);
    const snap = snapToNetwork(this.shared, this.getPoint(ownNode), EQUAL_POINT_RADIUS_M);
    if (snap) {
      const sharedNode = this.getNodeId(snap.index + Math.round(snap.fraction));
      this.joins.set(ownNode, sharedNode).set(sharedNode, ownNode);
      this.joinedWays.add(this.getWay(sharedNode));
    }
  }
}
