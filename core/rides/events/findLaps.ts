import {computeDotProduct, divideDifference, measureChordM} from '../../geo/vector';
import type {Steps} from '../../steps/steps';
import type {Lap, RideSample} from '../analysis';
import {toRoundedKph} from '../rideLog';
import {findSampleIndex, interpolateSample} from '../samples';
import {type Loop, coversLoop, findCircuit, findLoop} from './circuits';
import {NODE_SPACING_M, type Path, measureDirection} from './path';

const SEARCH_STRIDE_NODES = 50 / NODE_SPACING_M;
const SEARCHES_PER_STEP = 50;
const MAX_LENGTH_DIFFERENCE_RATIO = 0.15;
const MIN_LAP_COUNT = 2;

function countNodes(loop: Loop): number {
  return loop.lastIndex - loop.firstIndex;
}

/** The loops between passes of the node at `lineIndex` that are about as long as `circuit`. */
function listLoops(path: Path, circuit: Loop, lineIndex: number, lastIndex: number): Loop[] {
  const loops: Loop[] = [];
  let loop = findLoop(path, lineIndex, lineIndex, lastIndex);
  while (loop) {
    if (Math.abs(countNodes(loop) / countNodes(circuit) - 1) <= MAX_LENGTH_DIFFERENCE_RATIO) {
      loops.push(loop);
    }
    loop = findLoop(path, lineIndex, loop.lastIndex, lastIndex);
  }
  return loops;
}

interface TimingLine {
  lineIndex: number;
  loops: Loop[];
}

/** Signed distance by which the node at `index` is past the line through the node at `lineIndex`. */
function measurePastLineM(path: Path, lineIndex: number, index: number): number {
  return computeDotProduct(
    divideDifference(path[lineIndex]!, path[index]!, 1),
    measureDirection(path, index - 1, index + 1),
  );
}

/** How far to the side of the line the first and last laps end. */
function measureLineOffsetM(path: Path, {lineIndex, loops}: TimingLine): number {
  const offsets = [loops[0]!, loops.at(-1)!].map(({lastIndex}) => {
    const distanceM = measureChordM(path[lineIndex]!, path[lastIndex]!);
    return Math.sqrt(
      Math.max(0, distanceM ** 2 - measurePastLineM(path, lineIndex, lastIndex) ** 2),
    );
  });
  return Math.max(...offsets);
}

/** Puts the line near where the rider joined `circuit`, at the node that completes the most laps. */
function chooseTimingLine(path: Path, circuit: Loop, range: Loop): TimingLine {
  const firstIndex = Math.max(range.firstIndex, circuit.firstIndex - SEARCH_STRIDE_NODES);
  const lines: TimingLine[] = [];
  for (
    let lineIndex = firstIndex;
    lineIndex <= circuit.firstIndex + SEARCH_STRIDE_NODES;
    lineIndex += 1
  ) {
    lines.push({lineIndex, loops: listLoops(path, circuit, lineIndex, range.lastIndex)});
  }
  const maxLoopCount = Math.max(...lines.map(({loops}) => loops.length));
  return lines
    .filter(({loops}) => loops.length === maxLoopCount)
    .sort((a, b) => measureLineOffsetM(path, a) - measureLineOffsetM(path, b))[0]!;
}

/** Interpolates when the pass whose closest node is at `index` crossed the line. */
function interpolateCrossing(
  path: Path,
  samples: readonly RideSample[],
  lineIndex: number,
  index: number,
): RideSample {
  const atNode = interpolateSample(samples, 't', path[index]!.t);
  const crossing = interpolateSample(
    samples,
    'distanceM',
    atNode.distanceM - measurePastLineM(path, lineIndex, index),
  );
  return index === lineIndex || crossing.segment !== atNode.segment ? atNode : crossing;
}

/** Returns undefined if the rider paused or stood for longer than they rode: that is a break. */
function measureLap(
  samples: readonly RideSample[],
  start: RideSample,
  end: RideSample,
): Lap | undefined {
  const durationSec = (end.t - start.t) / 1000;
  if (start.segment !== end.segment || end.movingSec - start.movingSec < durationSec / 2) {
    return undefined;
  }
  const maxSpeedMps = samples
    .slice(findSampleIndex(samples, 't', start.t), findSampleIndex(samples, 't', end.t))
    .reduce((max, sample) => Math.max(max, sample.speedMps), 0);
  return {
    startT: start.t,
    endT: end.t,
    durationSec: Math.round(durationSec * 100) / 100,
    distanceM: Math.round(end.distanceM - start.distanceM),
    maxKph: toRoundedKph(maxSpeedMps),
  };
}

/** The parts of `range` before, between and after `loops`, without the part before the first. */
function listRangesAfter(loops: Loop[], range: Loop): Loop[] {
  return loops.map((loop, index) => ({
    firstIndex: loop.lastIndex,
    lastIndex: loops[index + 1]?.firstIndex ?? range.lastIndex,
  }));
}

/** Finds the laps of every closed line that is ridden at least twice in the same direction. */
export function* findLaps(path: Path, samples: readonly RideSample[]): Steps<Lap[]> {
  const laps: Lap[] = [];
  const ranges: Loop[] = [{firstIndex: 0, lastIndex: path.length - 1}];
  let searchCount = 0;
  for (let range = ranges.pop(); range; range = ranges.pop()) {
    for (let index = range.firstIndex; index < range.lastIndex; index += SEARCH_STRIDE_NODES) {
      searchCount += 1;
      if (searchCount % SEARCHES_PER_STEP === 0) {
        yield index / path.length;
      }
      const circuit = findCircuit(path, index, range.lastIndex);
      if (!circuit) {
        continue;
      }
      yield index / path.length;
      const {lineIndex, loops} = chooseTimingLine(path, circuit, range);
      const lapLoops = loops.filter(loop =>
        coversLoop(path, circuit, loop.firstIndex, loop.lastIndex),
      );
      if (lapLoops.length < MIN_LAP_COUNT) {
        index += Math.floor(countNodes(circuit) / 20);
        continue;
      }
      for (const {firstIndex, lastIndex} of lapLoops) {
        const lap = measureLap(
          samples,
          interpolateCrossing(path, samples, lineIndex, firstIndex),
          interpolateCrossing(path, samples, lineIndex, lastIndex),
        );
        if (lap) {
          laps.push(lap);
        }
      }
      ranges.push(...listRangesAfter(lapLoops, range).reverse());
      break;
    }
  }
  return laps.sort((a, b) => a.startT - b.startT);
}
