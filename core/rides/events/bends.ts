import {RADIANS_PER_DEGREE} from '../../geo/projection';
import {computeDotProduct} from '../../geo/vector';
import {findSortedIndex} from '../findSortedIndex';
import {
  NODE_SPACING_M,
  type Path,
  type PathRange,
  findNodeNear,
  measureDirection,
  measureSeparationM,
} from './path';

const MAX_REVERSAL_COSINE = Math.cos(150 * RADIANS_PER_DEGREE);
const REVERSAL_NODES = 40 / NODE_SPACING_M;
const BEND_ARM_NODES = 30 / NODE_SPACING_M;
const MAX_HAIRPIN_OPENING_M = 40;
const SAME_BEND_RADIUS_M = 30;

/**
 * Distance between the points 30 m before and after `index`: 60 m on a straight, 0 at a reversal.
 */
function measureOpeningM(path: Path, index: number): number {
  return index >= BEND_ARM_NODES && index + BEND_ARM_NODES < path.nodeCount
    ? measureSeparationM(path, index - BEND_ARM_NODES, index + BEND_ARM_NODES)
    : Infinity;
}

/** Whether the node at `index` is the tightest point of a hairpin. */
export function isApex(path: Path, index: number): boolean {
  const openingM = measureOpeningM(path, index);
  return (
    openingM <= MAX_HAIRPIN_OPENING_M &&
    openingM < measureOpeningM(path, index - 1) &&
    openingM <= measureOpeningM(path, index + 1)
  );
}

/** Whether the heading changes by 150° or more within 40 m of travel around `apexIndex`. */
export function reversesHeading(path: Path, apexIndex: number): boolean {
  for (let inIndex = apexIndex - BEND_ARM_NODES; inIndex <= apexIndex; inIndex += 1) {
    const headingIn = measureDirection(path, inIndex - 1, inIndex);
    const lastOutIndex = Math.min(inIndex + REVERSAL_NODES, path.nodeCount - 2);
    for (let outIndex = apexIndex; outIndex <= lastOutIndex; outIndex += 1) {
      const headingOut = measureDirection(path, outIndex, outIndex + 1);
      if (computeDotProduct(headingIn, headingOut) <= MAX_REVERSAL_COSINE) {
        return true;
      }
    }
  }
  return false;
}

function takesSameBend(path: Path, apexIndex: number, {firstIndex, lastIndex}: PathRange): boolean {
  let index = findNodeNear(path, apexIndex, SAME_BEND_RADIUS_M, firstIndex, lastIndex);
  while (index !== undefined && measureOpeningM(path, index) > MAX_HAIRPIN_OPENING_M) {
    index = findNodeNear(path, apexIndex, SAME_BEND_RADIUS_M, index + 1, lastIndex);
  }
  return index !== undefined;
}

/** Whether one of `loops` just before or after the hairpin at `apexIndex` takes it too. */
export function isCircuitCorner(
  path: Path,
  apexIndex: number,
  loops: readonly PathRange[],
): boolean {
  const loopIndex = findSortedIndex(loops, 'lastIndex', apexIndex);
  return loops
    .slice(Math.max(0, loopIndex - 1), loopIndex + 2)
    .filter(loop => apexIndex <= loop.firstIndex || apexIndex > loop.lastIndex)
    .some(loop => takesSameBend(path, apexIndex, loop));
}
