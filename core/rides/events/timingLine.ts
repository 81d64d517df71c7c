import {sumBy} from '../../arrays/sumBy';
import {computeDotProduct} from '../../geo/vector';
import type {Steps} from '../../steps/steps';
import {MAX_LENGTH_DIFFERENCE_RATIO, PASS_RADIUS_M} from './circuits';
import {
  NODE_SPACING_M,
  type Path,
  type PathRange,
  countLegs,
  findClosestApproach,
  measureDirection,
  measureSeparationM,
} from './path';

// This far from the line, the circuit differs from the opposite lane and from the way to the
// paddock.
const APPROACH_NODES = 40 / NODE_SPACING_M;
const APPROACH_RADIUS_M = 30;
const MIN_FULL_LENGTH_RATIO = 0.98;
// Costs per metre of a lap's difference in length, and of the line's offset along the circuit.
// A metre by which a lap misses the line costs 1.
const LENGTH_COST_RATIO = 0.25;
const OFFSET_COST_RATIO = 0.1;

export interface TimingLine {
  /** The node that the line runs through. */
  lineIndex: number;
  /** The stretches from the line back to it that are about as long as the circuit. */
  loops: PathRange[];
}

/**
 * Signed distance by which the node at `index` is past the line through the node at `lineIndex`.
 */
export function measurePastLineM(path: Path, lineIndex: number, index: number): number {
  const cosine = computeDotProduct(
    measureDirection(path, lineIndex, index),
    measureDirection(path, index - 1, index + 1),
  );
  return measureSeparationM(path, lineIndex, index) * cosine;
}

/**
 * Indices of the closest approaches to the node at `lineIndex`, in any direction, itself included.
 */
function listPasses(path: Path, lineIndex: number, endIndex: number): number[] {
  const passes = [lineIndex];
  let index = findClosestApproach(path, lineIndex, PASS_RADIUS_M, lineIndex + 1, endIndex);
  while (index !== undefined) {
    const startsSection = path.sectionEndIndex[index - 1] === index - 1;
    const isCloser =
      measureSeparationM(path, index, lineIndex) < measureSeparationM(path, index - 1, lineIndex);
    if (startsSection || isCloser) {
      passes.push(index);
    }
    index = findClosestApproach(path, lineIndex, PASS_RADIUS_M, index + 1, endIndex);
  }
  return passes;
}

/** Whether `loop` leaves and reaches the line the way that `other` does. */
function hasSameApproaches(path: Path, loop: PathRange, other: PathRange): boolean {
  const departureM = measureSeparationM(
    path,
    loop.firstIndex + APPROACH_NODES,
    other.firstIndex + APPROACH_NODES,
  );
  const arrivalM = measureSeparationM(
    path,
    loop.lastIndex - APPROACH_NODES,
    other.lastIndex - APPROACH_NODES,
  );
  return Math.max(departureM, arrivalM) <= APPROACH_RADIUS_M;
}

/** Every pair of `passes` that is about `legCount` apart, in order of their start. */
function pairPasses(passes: readonly number[], legCount: number): PathRange[] {
  const minLegCount = legCount * (1 - MAX_LENGTH_DIFFERENCE_RATIO);
  const maxLegCount = legCount * (1 + MAX_LENGTH_DIFFERENCE_RATIO);
  const pairs: PathRange[] = [];
  passes.forEach((firstIndex, passNumber) => {
    for (let laterNumber = passNumber + 1; laterNumber < passes.length; laterNumber += 1) {
      const pair = {firstIndex, lastIndex: passes[laterNumber]!};
      if (countLegs(pair) > maxLegCount) {
        break;
      }
      if (countLegs(pair) >= minLegCount) {
        pairs.push(pair);
      }
    }
  });
  return pairs;
}

/** The stretches of about `legCount` legs from the line back to it, one for each lap. */
function listLoops(path: Path, legCount: number, lineIndex: number, endIndex: number): PathRange[] {
  const computeCost = (loop: PathRange): number =>
    measureSeparationM(path, loop.firstIndex, lineIndex) +
    measureSeparationM(path, loop.lastIndex, lineIndex) +
    Math.abs(countLegs(loop) - legCount) * NODE_SPACING_M * LENGTH_COST_RATIO;
  const pairs = pairPasses(listPasses(path, lineIndex, endIndex), legCount);
  const [firstLoop] = pairs
    .filter(pair => pair.firstIndex === lineIndex)
    .sort((a, b) => computeCost(a) - computeCost(b));
  if (!firstLoop) {
    return [];
  }
  // A short loop may have begun or ended on a lane that only runs close to the line.
  const isComplete = (loop: PathRange): boolean =>
    countLegs(loop) >= legCount * MIN_FULL_LENGTH_RATIO || hasSameApproaches(path, loop, firstLoop);

  const loops = [firstLoop];
  for (const loop of pairs.filter(isComplete)) {
    const previous = loops.at(-1)!;
    const isSameLap = loop.firstIndex - previous.firstIndex < legCount / 2;
    if (loop.firstIndex >= previous.lastIndex) {
      loops.push(loop);
    } else if (isSameLap && computeCost(loop) < computeCost(previous)) {
      loops[loops.length - 1] = loop;
    }
  }
  return loops;
}

/** Sums the distances by which the loops miss the line's node, to one side or by ending short. */
function sumMissDistancesM(path: Path, {lineIndex, loops}: TimingLine): number {
  const measureMissM = (loop: PathRange): number => {
    if (!hasSameApproaches(path, loop, loops[0]!)) {
      return PASS_RADIUS_M;
    }
    const distanceM = measureSeparationM(path, lineIndex, loop.lastIndex);
    const alongM = Math.min(
      Math.abs(measurePastLineM(path, lineIndex, loop.lastIndex)),
      NODE_SPACING_M / 2,
      distanceM,
    );
    return Math.sqrt(distanceM ** 2 - alongM ** 2);
  };
  return sumBy(loops, measureMissM);
}

/**
 * Picks the node of `candidates` that completes the most laps. Among equals it prefers one that is
 * on the ridden line, and early, because riders rest where they join the circuit.
 */
export function* chooseTimingLine(
  path: Path,
  circuit: PathRange,
  candidates: PathRange,
  endIndex: number,
): Steps<TimingLine> {
  const lines: (TimingLine & {cost: number})[] = [];
  for (let lineIndex = candidates.firstIndex; lineIndex <= candidates.lastIndex; lineIndex += 1) {
    yield circuit.firstIndex / path.nodeCount;
    const loops = listLoops(path, countLegs(circuit), lineIndex, endIndex);
    const offsetM = (lineIndex - candidates.firstIndex) * NODE_SPACING_M;
    const cost =
      sumMissDistancesM(path, {lineIndex, loops}) + loops.length * offsetM * OFFSET_COST_RATIO;
    lines.push({lineIndex, loops, cost});
  }
  return lines.sort((a, b) => b.loops.length - a.loops.length || a.cost - b.cost)[0]!;
}
