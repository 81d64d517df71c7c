import {clamp} from '../../math/clamp';
import {roundTo} from '../../math/roundTo';
import type {Steps} from '../../steps/steps';
import type {Lap, RideSample} from '../analysis';
import {toRoundedKph} from '../rideLog';
import {findSampleIndex, interpolateSample} from '../samples';
import {coversLoop, findJoinIndex, findLoop, isCircuit} from './circuits';
import {NODE_SPACING_M, type Path, type PathRange, countLegs} from './path';
import {type TimingLine, chooseTimingLine, measurePastLineM} from './timingLine';

const SEARCH_STRIDE_NODES = 50 / NODE_SPACING_M;
const LINE_CANDIDATE_NODES = 80 / NODE_SPACING_M;
const SEARCHES_PER_STEP = 50;
const SAME_LOOP_LENGTH_RATIO = 0.03;
const SAME_LOOP_SHIFT_RATIO = 0.2;
const MIN_LAP_COUNT = 2;
// Standing this close to the line, as a share of the lap, is resting or waiting to start.
const REST_ZONE_RATIO = 0.03;
const MIN_REST_ZONE_M = 30;
const MAX_REST_ZONE_M = 150;

export interface FoundLaps {
  laps: Lap[];
  /** Where each lap is on the path, those that a pause or a long halt left untimed included. */
  loops: PathRange[];
}

/** Whether `loop` is `earlier` again, seen from a little further along. */
function isSameLoop(earlier: PathRange, loop: PathRange): boolean {
  const legCount = countLegs(earlier);
  return (
    Math.abs(countLegs(loop) - legCount) <= legCount * SAME_LOOP_LENGTH_RATIO &&
    loop.firstIndex - earlier.firstIndex <= legCount * SAME_LOOP_SHIFT_RATIO
  );
}

/** The timing line and laps of the first circuit in `range`. */
function* findFirstTimingLine(path: Path, range: PathRange): Steps<TimingLine | undefined> {
  let searchCount = 0;
  let testedLoop: PathRange | undefined;
  for (let index = range.firstIndex; index < range.lastIndex; index += SEARCH_STRIDE_NODES) {
    searchCount += 1;
    if (searchCount % SEARCHES_PER_STEP === 0) {
      yield index / path.nodeCount;
    }
    const loop = findLoop(path, index, range.lastIndex);
    if (!loop || (testedLoop && isSameLoop(testedLoop, loop))) {
      continue;
    }
    testedLoop = loop;
    if (!isCircuit(path, loop, range.lastIndex)) {
      continue;
    }
    const candidates = {
      firstIndex: findJoinIndex(path, loop, range.firstIndex),
      lastIndex: index + LINE_CANDIDATE_NODES,
    };
    const {lineIndex, loops} = yield* chooseTimingLine(path, loop, candidates, range.lastIndex);
    const lapLoops = loops.filter(lapLoop => coversLoop(path, loop, lapLoop));
    if (lapLoops.length >= MIN_LAP_COUNT) {
      return {lineIndex, loops: lapLoops};
    }
  }
  return undefined;
}

/** Interpolates when the pass whose closest node is at `index` crossed the line. */
function interpolateCrossing(
  path: Path,
  samples: readonly RideSample[],
  lineIndex: number,
  index: number,
): RideSample {
  const atNode = interpolateSample(samples, 't', path.t[index]!);
  const crossingM = atNode.distanceM - measurePastLineM(path, lineIndex, index);
  const crossing = interpolateSample(samples, 'distanceM', crossingM);
  return index === lineIndex || crossing.segment !== atNode.segment ? atNode : crossing;
}

/**
 * Returns undefined if the rider paused, or stood for longer than they rode, away from the line.
 */
function measureLap(
  samples: readonly RideSample[],
  start: RideSample,
  end: RideSample,
): Lap | undefined {
  const distanceM = end.distanceM - start.distanceM;
  const restZoneM = clamp(distanceM * REST_ZONE_RATIO, MIN_REST_ZONE_M, MAX_REST_ZONE_M);
  const lastIndex = findSampleIndex(samples, 't', end.t);
  let previous = start;
  let restSec = 0;
  let maxSpeedMps = 0;
  for (let index = findSampleIndex(samples, 't', start.t); index <= lastIndex; index += 1) {
    const sample = samples[index]!;
    const isAtLine =
      sample.distanceM <= start.distanceM + restZoneM ||
      sample.distanceM >= end.distanceM - restZoneM;
    if (sample.motion === 'start' && !isAtLine) {
      return undefined;
    }
    if (sample.motion === 'standing' && isAtLine) {
      restSec += Math.min(sample.totalSec, end.totalSec) - previous.totalSec;
    }
    maxSpeedMps = Math.max(maxSpeedMps, sample.speedMps);
    previous = sample;
  }
  const durationSec = end.totalSec - start.totalSec - restSec;
  if (end.movingSec - start.movingSec < durationSec / 2) {
    return undefined;
  }
  return {
    startT: start.t,
    endT: end.t,
    durationSec: roundTo(durationSec, 2),
    distanceM: Math.round(distanceM),
    maxKph: toRoundedKph(maxSpeedMps),
  };
}

/** Finds the laps of every closed line that is ridden at least twice in the same direction. */
export function* findLaps(path: Path, samples: readonly RideSample[]): Steps<FoundLaps> {
  const laps: Lap[] = [];
  const loops: PathRange[] = [];
  const unsearchedRanges: PathRange[] = [{firstIndex: 0, lastIndex: path.nodeCount - 1}];
  while (unsearchedRanges.length > 0) {
    const range = unsearchedRanges.pop()!;
    const line = yield* findFirstTimingLine(path, range);
    let {lastIndex} = range;
    // In reverse, so that the earliest stretch between laps is searched next.
    line?.loops.reverse().forEach(loop => {
      const start = interpolateCrossing(path, samples, line.lineIndex, loop.firstIndex);
      const end = interpolateCrossing(path, samples, line.lineIndex, loop.lastIndex);
      const lap = measureLap(samples, start, end);
      if (lap) {
        laps.push(lap);
      }
      loops.push(loop);
      unsearchedRanges.push({firstIndex: loop.lastIndex, lastIndex});
      lastIndex = loop.firstIndex;
    });
  }
  return {
    laps: laps.sort((a, b) => a.startT - b.startT),
    loops: loops.sort((a, b) => a.firstIndex - b.firstIndex),
  };
}
