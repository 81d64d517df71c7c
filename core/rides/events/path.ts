import type {Vector} from '../../geo/vector';

export const NODE_SPACING_M = 10;

/**
 * The ridden line resampled by distance, which makes shape independent of speed. Each array holds
 * one value per node, because a day's ride has too many nodes for an object each.
 */
export interface Path {
  nodeCount: number;
  x: Float64Array;
  y: Float64Array;
  z: Float64Array;
  t: Float64Array;
  /** Relative to the start of the ride; 0 throughout when elevation is unknown. */
  heightM: Float32Array;
  /** The last node before the next pause, gap or position jump. */
  sectionEndIndex: Int32Array;
}

/** Consecutive nodes of a path, both ends included. */
export interface PathRange {
  firstIndex: number;
  lastIndex: number;
}

export function countLegs(range: PathRange): number {
  return range.lastIndex - range.firstIndex;
}

/** Straight-line distance between two nodes. */
export function measureSeparationM(path: Path, fromIndex: number, toIndex: number): number {
  const x = path.x[toIndex]! - path.x[fromIndex]!;
  const y = path.y[toIndex]! - path.y[fromIndex]!;
  const z = path.z[toIndex]! - path.z[fromIndex]!;
  return Math.sqrt(x * x + y * y + z * z);
}

/** Unit vector from the node at `fromIndex` to that at `toIndex`, both clamped to the path. */
export function measureDirection(path: Path, fromIndex: number, toIndex: number): Vector {
  const from = Math.max(fromIndex, 0);
  const to = Math.min(toIndex, path.nodeCount - 1);
  const lengthM = measureSeparationM(path, from, to) || 1;
  return {
    x: (path.x[to]! - path.x[from]!) / lengthM,
    y: (path.y[to]! - path.y[from]!) / lengthM,
    z: (path.z[to]! - path.z[from]!) / lengthM,
  };
}

/** Index of the first node from `firstIndex` to `lastIndex` within `radiusM` of the target node. */
export function findNodeNear(
  path: Path,
  targetIndex: number,
  radiusM: number,
  firstIndex: number,
  lastIndex: number,
): number | undefined {
  let index = firstIndex;
  while (index <= lastIndex) {
    const excessM = measureSeparationM(path, index, targetIndex) - radiusM;
    if (excessM <= 0) {
      return index;
    }
    // Within a section each node is at most one spacing closer, so the search can skip ahead.
    index = Math.min(index + Math.ceil(excessM / NODE_SPACING_M), path.sectionEndIndex[index]! + 1);
  }
  return undefined;
}

/**
 * Like `findNodeNear`, but follows the path on for as long as it gets closer to the target node.
 */
export function findClosestApproach(
  path: Path,
  targetIndex: number,
  radiusM: number,
  firstIndex: number,
  lastIndex: number,
): number | undefined {
  let index = findNodeNear(path, targetIndex, radiusM, firstIndex, lastIndex);
  while (
    index !== undefined &&
    index < lastIndex &&
    measureSeparationM(path, index + 1, targetIndex) < measureSeparationM(path, index, targetIndex)
  ) {
    index += 1;
  }
  return index;
}
