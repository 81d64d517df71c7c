import {computeDotProduct} from '../../geo/vector';
import {
  NODE_SPACING_M,
  type Path,
  type PathRange,
  countLegs,
  findClosestApproach,
  findNodeNear,
  measureDirection,
  measureSeparationM,
} from './path';

const MIN_LOOP_NODES = 150 / NODE_SPACING_M;
const MAX_LOOP_NODES = 100_000 / NODE_SPACING_M;
export const MAX_LENGTH_DIFFERENCE_RATIO = 0.2;
// Track width plus the drift between two passes under tree cover.
export const PASS_RADIUS_M = 25;
const MIN_SAME_DIRECTION_COSINE = Math.cos(Math.PI / 3);
// Narrower than the spacing of a motocross track's lanes.
const SAME_LINE_RADIUS_M = 12;
const SAME_PASS_NODES = 40 / NODE_SPACING_M;
const PROBE_COUNT = 20;
const MAX_MISSED_PROBES = 5;
const MAX_REPEATED_PROBES = 13;

/**
 * Index of the closest approach on the first pass of the node at `targetIndex` in its direction.
 */
function findPass(
  path: Path,
  targetIndex: number,
  firstIndex: number,
  lastIndex: number,
): number | undefined {
  let index = findClosestApproach(path, targetIndex, PASS_RADIUS_M, firstIndex, lastIndex);
  while (index !== undefined) {
    const cosine = computeDotProduct(
      measureDirection(path, targetIndex - 1, targetIndex + 1),
      measureDirection(path, index - 1, index + 1),
    );
    if (cosine >= MIN_SAME_DIRECTION_COSINE) {
      return index;
    }
    index = findClosestApproach(path, targetIndex, PASS_RADIUS_M, index + 1, lastIndex);
  }
  return undefined;
}

/**
 * The loop from `firstIndex` to the next pass of that node, up to `lastIndex`. Undefined if the
 * pass is wide enough to be on another lane: a real circuit closes tightly at some later node.
 */
export function findLoop(path: Path, firstIndex: number, lastIndex: number): PathRange | undefined {
  const passIndex = findPass(
    path,
    firstIndex,
    firstIndex + MIN_LOOP_NODES,
    Math.min(lastIndex, firstIndex + MAX_LOOP_NODES),
  );
  return passIndex !== undefined &&
    measureSeparationM(path, firstIndex, passIndex) <= SAME_LINE_RADIUS_M
    ? {firstIndex, lastIndex: passIndex}
    : undefined;
}

/** Walks back from the start of `circuit`, down to `minIndex`, to where the rider joined it. */
export function findJoinIndex(path: Path, circuit: PathRange, minIndex: number): number {
  const minLegCount = Math.ceil(countLegs(circuit) * (1 - MAX_LENGTH_DIFFERENCE_RATIO));
  const isOnCircuit = (index: number): boolean =>
    findNodeNear(path, index, PASS_RADIUS_M, index + minLegCount, circuit.lastIndex) !== undefined;
  let joinIndex = circuit.firstIndex;
  while (joinIndex > minIndex && isOnCircuit(joinIndex - 1)) {
    joinIndex -= 1;
  }
  return joinIndex;
}

/** Whether `predicate` holds at no more than `maxCount` of the evenly spaced probes of `loop`. */
function holdsAtMost(
  loop: PathRange,
  maxCount: number,
  predicate: (probeIndex: number) => boolean,
): boolean {
  const probeSpacing = (loop.lastIndex - loop.firstIndex) / PROBE_COUNT;
  let count = 0;
  for (let probe = 0; probe < PROBE_COUNT && count <= maxCount; probe += 1) {
    if (predicate(loop.firstIndex + Math.floor((probe + 0.5) * probeSpacing))) {
      count += 1;
    }
  }
  return count <= maxCount;
}

/** Whether `range` covers nearly all of `loop`, in its direction. */
export function coversLoop(path: Path, loop: PathRange, range: PathRange): boolean {
  return holdsAtMost(
    loop,
    MAX_MISSED_PROBES,
    probeIndex => findPass(path, probeIndex, range.firstIndex, range.lastIndex) === undefined,
  );
}

/** False for a line ridden out and back, and for several laps between two visits to the paddock. */
function isSimpleLoop(path: Path, loop: PathRange): boolean {
  return holdsAtMost(loop, MAX_REPEATED_PROBES, probeIndex => {
    const otherPassIndex =
      findNodeNear(
        path,
        probeIndex,
        SAME_LINE_RADIUS_M,
        loop.firstIndex,
        probeIndex - SAME_PASS_NODES,
      ) ??
      findNodeNear(
        path,
        probeIndex,
        SAME_LINE_RADIUS_M,
        probeIndex + SAME_PASS_NODES,
        loop.lastIndex,
      );
    return otherPassIndex !== undefined;
  });
}

/** Whether `loop` is a closed line that is ridden again before `lastIndex`. */
export function isCircuit(path: Path, loop: PathRange, lastIndex: number): boolean {
  const later = {
    firstIndex: loop.lastIndex,
    lastIndex: Math.min(lastIndex, loop.lastIndex + MAX_LOOP_NODES),
  };
  return coversLoop(path, loop, later) && isSimpleLoop(path, loop);
}
