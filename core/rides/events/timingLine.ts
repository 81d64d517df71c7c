import {computeDotProduct, divideDifference, measureChordM} from '../../geo/vector';
import type {Steps} from '../../steps/steps';
import {SAME_LINE_RADIUS_M, findLoop} from './circuits';
import {
  NODE_SPACING_M,
  type Path,
  type PathRange,
  countLegs,
  findClosestApproach,
  measureDirection,
} from './path';

const MAX_LENGTH_DIFFERENCE_RATIO = 0.2;

export interface TimingLine {
  /** The node that the line runs through. */
  lineIndex: number;
  /** The stretches from the line back to it that are about as long as the circuit. */
  loops: PathRange[];
}

/** Signed distance by which the node at `index` is past the line through the node at `lineIndex`. */
export function measurePastLineM(path: Path, lineIndex: number, index: number): number {
  return computeDotProduct(
    divideDifference(path[lineIndex]!, path[index]!, 1),
    measureDirection(path, index - 1, index + 1),
  );
}

function listLoops(
  path: Path,
  circuit: PathRange,
  lineIndex: number,
  endIndex: number,
): PathRange[] {
  const minLegCount = Math.ceil(countLegs(circuit) * (1 - MAX_LENGTH_DIFFERENCE_RATIO));
  const maxLegCount = Math.floor(countLegs(circuit) * (1 + MAX_LENGTH_DIFFERENCE_RATIO));
  const findLineTouch = (firstIndex: number, lastIndex: number): number | undefined =>
    findClosestApproach(path, path[lineIndex]!, SAME_LINE_RADIUS_M, firstIndex, lastIndex);

  const loops: PathRange[] = [];
  let firstIndex: number | undefined = lineIndex;
  while (firstIndex !== undefined) {
    const loop = findLoop(path, lineIndex, firstIndex, endIndex);
    if (!loop || countLegs(loop) > maxLegCount) {
      // A rider who leaves or joins the circuit at the line may reach it in any direction.
      const exitIndex = findLineTouch(
        firstIndex + minLegCount,
        Math.min(firstIndex + maxLegCount, endIndex),
      );
      if (exitIndex !== undefined) {
        loops.push({firstIndex, lastIndex: exitIndex});
      }
      const entryIndex =
        loop &&
        findLineTouch(
          Math.max(loop.lastIndex - maxLegCount, exitIndex ?? 0),
          loop.lastIndex - minLegCount,
        );
      if (loop && entryIndex !== undefined) {
        loops.push({firstIndex: entryIndex, lastIndex: loop.lastIndex});
      }
    } else if (countLegs(loop) >= minLegCount) {
      loops.push(loop);
    }
    firstIndex = loop?.lastIndex;
  }
  return loops;
}

/** Sums the distances by which the loops miss the line's node, to one side or by ending short. */
function sumMissDistancesM(path: Path, {lineIndex, loops}: TimingLine): number {
  return loops.reduce((sumM, {lastIndex}) => {
    const distanceM = measureChordM(path[lineIndex]!, path[lastIndex]!);
    const alongM = Math.min(
      Math.abs(measurePastLineM(path, lineIndex, lastIndex)),
      NODE_SPACING_M / 2,
      distanceM,
    );
    return sumM + Math.sqrt(distanceM ** 2 - alongM ** 2);
  }, 0);
}

/** Picks the node of `candidates` that completes the most laps and lies best on the ridden line. */
export function* chooseTimingLine(
  path: Path,
  circuit: PathRange,
  candidates: PathRange,
  endIndex: number,
): Steps<TimingLine> {
  const lines: TimingLine[] = [];
  for (let lineIndex = candidates.firstIndex; lineIndex <= candidates.lastIndex; lineIndex += 1) {
    yield circuit.firstIndex / path.length;
    lines.push({lineIndex, loops: listLoops(path, circuit, lineIndex, endIndex)});
  }
  return lines.sort(
    (a, b) =>
      b.loops.length - a.loops.length || sumMissDistancesM(path, a) - sumMissDistancesM(path, b),
  )[0]!;
}
