import type {Steps} from '../../steps/steps';
import type {RideSample, Turnaround} from '../analysis';
import {interpolateSample} from '../samples';
import {isApex, isCircuitCorner, reversesHeading} from './bends';
import {NODE_SPACING_M, type Path, type PathRange, measureSeparationM} from './path';

const RETRACE_RADIUS_M = 30;
const MIN_RETRACE_NODES = 100 / NODE_SPACING_M;
const MATCH_LOOKBEHIND_NODES = 40 / NODE_SPACING_M;
const SWITCHBACK_EVIDENCE_NODES = 300 / NODE_SPACING_M;
// Closer than this, two legs are one line seen through GPS drift, whatever the altimeter says.
const MIN_SWITCHBACK_SEPARATION_M = 9;
const DRIFT_SEPARATION_M = 5;
// Separation beyond drift times divergence in height: 8% is needed at 10 m apart, and 2.7% at 20 m.
const MIN_SWITCHBACK_EVIDENCE_M = 0.4;
const NODES_PER_STEP = 2000;

/** A node on the way back, and the nearest node on the way out. */
interface Match {
  outIndex: number;
  backIndex: number;
  separationM: number;
}

/**
 * Pairs the nodes after `apexIndex` with those before it, down to `minIndex`, while within 30 m.
 */
function matchRetrace(path: Path, apexIndex: number, minIndex: number): Match[] {
  const matches: Match[] = [];
  let outIndex = apexIndex;
  for (
    let backIndex = apexIndex + 1;
    backIndex < path.nodeCount && outIndex > minIndex;
    backIndex += 1
  ) {
    const previousOutIndex = outIndex;
    const searchEndIndex = Math.max(minIndex, outIndex - MATCH_LOOKBEHIND_NODES);
    let separationM = Infinity;
    for (let index = previousOutIndex; index >= searchEndIndex; index -= 1) {
      const distanceM = measureSeparationM(path, index, backIndex);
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
  const evidence = matches.slice(0, SWITCHBACK_EVIDENCE_NODES);
  let separationSumM = 0;
  let heightDifferenceSumM = 0;
  let distanceSumM = 0;
  for (const {outIndex, backIndex, separationM} of evidence) {
    separationSumM += separationM;
    heightDifferenceSumM += path.heightM[backIndex]! - path.heightM[outIndex]!;
    distanceSumM += (backIndex - apexIndex) * NODE_SPACING_M;
  }
  const separationM = separationSumM / evidence.length;
  const divergence = Math.abs(heightDifferenceSumM) / distanceSumM;
  return (
    separationM >= MIN_SWITCHBACK_SEPARATION_M &&
    (separationM - DRIFT_SEPARATION_M) * divergence >= MIN_SWITCHBACK_EVIDENCE_M
  );
}

/** Finds each reversal after which the rider goes back the way they came for 100 m or more. */
export function* findTurnarounds(
  path: Path,
  samples: readonly RideSample[],
  lapLoops: readonly PathRange[],
): Steps<Turnaround[]> {
  const turnarounds: Turnaround[] = [];
  let previousApexIndex = 0;
  for (let apexIndex = MIN_RETRACE_NODES; apexIndex < path.nodeCount; apexIndex += 1) {
    if (apexIndex % NODES_PER_STEP === 0) {
      yield apexIndex / path.nodeCount;
    }
    if (
      !isApex(path, apexIndex) ||
      isCircuitCorner(path, apexIndex, lapLoops) ||
      !reversesHeading(path, apexIndex)
    ) {
      continue;
    }
    const matches = matchRetrace(path, apexIndex, previousApexIndex);
    const end = matches.at(-1);
    if (
      !end ||
      Math.min(apexIndex - end.outIndex, end.backIndex - apexIndex) < MIN_RETRACE_NODES ||
      isSwitchback(path, apexIndex, matches)
    ) {
      continue;
    }
    const {t, lat, lon, distanceM} = interpolateSample(samples, 't', path.t[apexIndex]!);
    turnarounds.push({
      t,
      lat,
      lon,
      distanceM: Math.round(distanceM),
      retracedM: (apexIndex - end.outIndex) * NODE_SPACING_M,
      durationSec: Math.round(
        interpolateSample(samples, 't', path.t[end.backIndex]!).totalSec -
          interpolateSample(samples, 't', path.t[end.outIndex]!).totalSec,
      ),
    });
    previousApexIndex = apexIndex;
  }
  return turnarounds;
}
