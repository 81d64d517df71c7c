import {computeDotProduct, measureChordM} from '../../geo/vector';
import type {Steps} from '../../steps/steps';
import type {Lap, RideSample, Turnaround} from '../analysis';
import {interpolateSample} from '../samples';
import {NODE_SPACING_M, type Path, findNodeNear, measureDirection} from './path';

const MAX_REVERSAL_COSINE = Math.cos((150 * Math.PI) / 180);
const REVERSAL_NODES = 40 / NODE_SPACING_M;
const RETRACE_RADIUS_M = 30;
const MIN_RETRACE_NODES = 100 / NODE_SPACING_M;
// The nodes this far before and after a bend are compared to measure how tight it is.
const BEND_ARM_NODES = 3;
const MAX_BEND_OPENING_M = 40;
const MATCH_LOOKBEHIND_NODES = 4;
const HEIGHT_EVIDENCE_NODES = 30;
const MIN_SWITCHBACK_GRADIENT = 0.06;
const MIN_SWITCHBACK_SEPARATION_M = 8;
const NODES_PER_STEP = 2000;

/** A node on the way back, and the nearest node on the way out. */
interface Match {
  outIndex: number;
  backIndex: number;
  separationM: number;
}

function measureOpeningM(path: Path, index: number): number {
  const before = path[index - BEND_ARM_NODES];
  const after = path[index + BEND_ARM_NODES];
  return before && after ? measureChordM(before, after) : Infinity;
}

/** Whether the node at `index` is the tightest point of a tight bend. */
function isApex(path: Path, index: number): boolean {
  const openingM = measureOpeningM(path, index);
  return (
    openingM <= MAX_BEND_OPENING_M &&
    openingM < measureOpeningM(path, index - 1) &&
    openingM <= measureOpeningM(path, index + 1)
  );
}

/** Whether the heading changes by 150° or more within 40 m of travel around `apexIndex`. */
function reversesHeading(path: Path, apexIndex: number): boolean {
  for (let inIndex = apexIndex - BEND_ARM_NODES; inIndex <= apexIndex; inIndex += 1) {
    const headingIn = measureDirection(path, inIndex - 1, inIndex);
    for (let outIndex = apexIndex; outIndex <= inIndex + REVERSAL_NODES; outIndex += 1) {
      if (
        computeDotProduct(headingIn, measureDirection(path, outIndex, outIndex + 1)) <=
        MAX_REVERSAL_COSINE
      ) {
        return true;
      }
    }
  }
  return false;
}

/** Pairs the nodes after `apexIndex` with those before it, down to `minIndex`, until they part. */
function matchRetrace(path: Path, apexIndex: number, minIndex: number): Match[] {
  const matches: Match[] = [];
  let outIndex = apexIndex;
  for (
    let backIndex = apexIndex + 1;
    backIndex < path.length && outIndex > minIndex;
    backIndex += 1
  ) {
    const previousOutIndex = outIndex;
    const searchEndIndex = Math.max(minIndex, outIndex - MATCH_LOOKBEHIND_NODES);
    let separationM = Infinity;
    for (let index = previousOutIndex; index >= searchEndIndex; index -= 1) {
      const distanceM = measureChordM(path[index]!, path[backIndex]!);
      if (distanceM < separationM) {
        separationM = distanceM;
        outIndex = index;
      }
    }
    if (separationM > RETRACE_RADIUS_M) {
      break;
    }
    if (outIndex < previousOutIndex) {
      matches.push({outIndex, backIndex, separationM});
    }
  }
  return matches;
}

/** Whether the two legs are separate lines that draw apart in height. */
function isSwitchback(path: Path, apexIndex: number, matches: Match[]): boolean {
  const evidence = matches.slice(0, HEIGHT_EVIDENCE_NODES);
  let separationSumM = 0;
  let heightDifferenceSumM = 0;
  let distanceSumM = 0;
  for (const {outIndex, backIndex, separationM} of evidence) {
    separationSumM += separationM;
    heightDifferenceSumM += path[backIndex]!.heightM - path[outIndex]!.heightM;
    distanceSumM += (backIndex - apexIndex) * NODE_SPACING_M;
  }
  return (
    separationSumM / evidence.length >= MIN_SWITCHBACK_SEPARATION_M &&
    Math.abs(heightDifferenceSumM) / distanceSumM >= MIN_SWITCHBACK_GRADIENT
  );
}

function findNodeIndex(path: Path, t: number): number {
  let low = 0;
  let high = path.length - 1;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (path[middle]!.t < t) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** Whether the nearest lap before or after the bend at `apexIndex` takes the same bend. */
function isCircuitCorner(path: Path, apexIndex: number, laps: readonly Lap[]): boolean {
  const apex = path[apexIndex]!;
  const nextLapIndex = laps.findIndex(lap => lap.endT > apex.t);
  const lapIndex = nextLapIndex < 0 ? laps.length - 1 : nextLapIndex;
  return laps
    .slice(Math.max(0, lapIndex - 1), lapIndex + 2)
    .filter(lap => apex.t < lap.startT || apex.t > lap.endT)
    .some(lap => {
      const lastIndex = findNodeIndex(path, lap.endT);
      let index = findNodeNear(
        path,
        apex,
        RETRACE_RADIUS_M,
        findNodeIndex(path, lap.startT),
        lastIndex,
      );
      while (index !== undefined && measureOpeningM(path, index) > MAX_BEND_OPENING_M) {
        index = findNodeNear(path, apex, RETRACE_RADIUS_M, index + 1, lastIndex);
      }
      return index !== undefined;
    });
}

/** Finds each reversal after which the rider goes back the way they came for 100 m or more. */
export function* findTurnarounds(
  path: Path,
  samples: readonly RideSample[],
  laps: readonly Lap[],
): Steps<Turnaround[]> {
  const turnarounds: Turnaround[] = [];
  let previousApexIndex = 0;
  for (
    let apexIndex = MIN_RETRACE_NODES;
    apexIndex < path.length - REVERSAL_NODES;
    apexIndex += 1
  ) {
    if (apexIndex % NODES_PER_STEP === 0) {
      yield apexIndex / path.length;
    }
    if (!isApex(path, apexIndex) || !reversesHeading(path, apexIndex)) {
      continue;
    }
    const matches = matchRetrace(path, apexIndex, previousApexIndex);
    const end = matches.at(-1);
    if (
      !end ||
      apexIndex - end.outIndex < MIN_RETRACE_NODES ||
      isCircuitCorner(path, apexIndex, laps) ||
      isSwitchback(path, apexIndex, matches)
    ) {
      continue;
    }
    const {t, lat, lon, distanceM} = interpolateSample(samples, 't', path[apexIndex]!.t);
    turnarounds.push({
      t,
      lat,
      lon,
      distanceM: Math.round(distanceM),
      retracedM: (apexIndex - end.outIndex) * NODE_SPACING_M,
      durationSec: Math.round(
        interpolateSample(samples, 't', path[end.backIndex]!.t).totalSec -
          interpolateSample(samples, 't', path[end.outIndex]!.t).totalSec,
      ),
    });
    previousApexIndex = apexIndex;
  }
  return turnarounds;
}
