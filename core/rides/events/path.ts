import {type Vector, divideDifference, measureChordM} from '../../geo/vector';
import type {Leg} from '../filter/estimateMotion';
import type {SmoothedFix} from '../filter/smoothPositions';

export const NODE_SPACING_M = 10;

/** A point of the ridden line resampled by distance, which makes shape independent of speed. */
export interface PathNode extends Vector {
  t: number;
  /** Relative to the start of the ride; 0 throughout when elevation is unknown. */
  heightM: number;
  /** Shared by the nodes between two pauses, gaps or position jumps. */
  section: {lastIndex: number};
}

export type Path = readonly PathNode[];

/** Consecutive nodes of a path, both ends included. */
export interface PathRange {
  firstIndex: number;
  lastIndex: number;
}

export interface PathBuilder {
  readonly path: Path;
  addLeg(leg: Leg, heightM: number): void;
}

export function createPathBuilder(): PathBuilder {
  const path: PathNode[] = [];
  let section = {lastIndex: 0};
  let previous: SmoothedFix | undefined;
  let previousHeightM = 0;
  let nextNodeOffsetM = 0;

  function addNodes(start: SmoothedFix, end: SmoothedFix, endHeightM: number): void {
    const lengthM = measureChordM(start, end);
    for (; nextNodeOffsetM < lengthM; nextNodeOffsetM += NODE_SPACING_M) {
      const fraction = nextNodeOffsetM / lengthM;
      section.lastIndex = path.length;
      path.push({
        x: start.x + (end.x - start.x) * fraction,
        y: start.y + (end.y - start.y) * fraction,
        z: start.z + (end.z - start.z) * fraction,
        t: start.t + (end.t - start.t) * fraction,
        heightM: previousHeightM + (endHeightM - previousHeightM) * fraction,
        section,
      });
    }
    nextNodeOffsetM -= lengthM;
  }

  return {
    path,
    addLeg({end, motion, lengthM}, heightM) {
      const hasJumped = previous && measureChordM(previous, end) > lengthM + NODE_SPACING_M;
      if (motion === 'start' || motion === 'gap' || hasJumped) {
        section = {lastIndex: path.length};
        nextNodeOffsetM = 0;
      } else if (previous && motion === 'moving') {
        addNodes(previous, end, heightM);
      }
      previous = end;
      previousHeightM = heightM;
    },
  };
}

export function countLegs(range: PathRange): number {
  return range.lastIndex - range.firstIndex;
}

/** Unit vector from the node at `fromIndex` to that at `toIndex`, both clamped to the path. */
export function measureDirection(path: Path, fromIndex: number, toIndex: number): Vector {
  const from = path[Math.max(fromIndex, 0)]!;
  const to = path[Math.min(toIndex, path.length - 1)]!;
  return divideDifference(from, to, measureChordM(from, to) || 1);
}

/** Index of the first node from `firstIndex` to `lastIndex` within `radiusM` of `target`. */
export function findNodeNear(
  path: Path,
  target: Vector,
  radiusM: number,
  firstIndex: number,
  lastIndex: number,
): number | undefined {
  let index = firstIndex;
  while (index <= lastIndex) {
    const node = path[index]!;
    const excessM = measureChordM(node, target) - radiusM;
    if (excessM <= 0) {
      return index;
    }
    // Within a section each node is at most one spacing closer, so the search can skip ahead.
    index = Math.min(index + Math.ceil(excessM / NODE_SPACING_M), node.section.lastIndex + 1);
  }
  return undefined;
}

/** Like `findNodeNear`, but follows the path on for as long as it gets closer to `target`. */
export function findClosestApproach(
  path: Path,
  target: Vector,
  radiusM: number,
  firstIndex: number,
  lastIndex: number,
): number | undefined {
  let index = findNodeNear(path, target, radiusM, firstIndex, lastIndex);
  while (
    index !== undefined &&
    index < lastIndex &&
    measureChordM(path[index + 1]!, target) < measureChordM(path[index]!, target)
  ) {
    index += 1;
  }
  return index;
}
