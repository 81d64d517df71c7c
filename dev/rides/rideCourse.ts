import {estimateDistanceM} from '@roostline/core/geo/projection';
import {KPH_PER_MPS} from '@roostline/core/rides/thresholds';
import {COURSE_SPACING_M, type CourseNode} from './buildCourse';
import {type Random, createDrift} from './createRandom';

export const RIDING_STYLES = {
  trail: {cruiseKph: 36, paceDeviation: 0.22, accelerationMps2: 1.8},
  motocross: {cruiseKph: 58, paceDeviation: 0.1, accelerationMps2: 3},
  crawl: {cruiseKph: 6, paceDeviation: 0.22, accelerationMps2: 1},
};

export type RidingStyle = keyof typeof RIDING_STYLES;

const PACE_CORRELATION_SEC = 40;
const PACE_RESPONSE_SEC = 5;
const CORNERING_ACCELERATION_MPS2 = 4;
const BEND_ARM_NODES = 4;
const MIN_CORNER_SPEED_MPS = 1;

export interface PlannedHalt {
  /** Distance along the path and its laps, without dead ends. Past the end means at the end. */
  atM: number;
  durationSec: number;
}

export interface RiddenNode {
  point: CourseNode;
  speedMps: number;
  arrivalSec: number;
  haltSec: number;
  isReversal: boolean;
}

/** Chord over arc length around the node at `index`: 1 on a straight, near 0 at a reversal. */
function measureStraightness(course: readonly CourseNode[], index: number): number {
  const before = course[index - BEND_ARM_NODES];
  const after = course[index + BEND_ARM_NODES];
  return before && after
    ? Math.min(1, estimateDistanceM(before, after) / (2 * BEND_ARM_NODES * COURSE_SPACING_M))
    : 1;
}

function computeCornerSpeedMps(straightness: number): number {
  const radiusM =
    (BEND_ARM_NODES * COURSE_SPACING_M * straightness) / (2 * Math.acos(straightness));
  return Math.max(MIN_CORNER_SPEED_MPS, Math.sqrt(CORNERING_ACCELERATION_MPS2 * radiusM));
}

function limitAcceleration(nodes: RiddenNode[], accelerationMps2: number): void {
  let previousMps = 0;
  for (const node of nodes) {
    node.speedMps = Math.min(
      node.speedMps,
      Math.sqrt(previousMps ** 2 + 2 * accelerationMps2 * COURSE_SPACING_M),
    );
    previousMps = node.speedMps;
  }
}

/**
 * Gives each node a speed and a time: a varying pace, slower in corners, with limited acceleration.
 */
export function rideCourse(
  course: readonly CourseNode[],
  {cruiseKph, paceDeviation, accelerationMps2}: (typeof RIDING_STYLES)[RidingStyle],
  halts: readonly PlannedHalt[],
  random: Random,
): RiddenNode[] {
  const cruiseMps = cruiseKph / KPH_PER_MPS;
  const nodeSec = COURSE_SPACING_M / cruiseMps;
  const driftPace = createDrift(random, paceDeviation, PACE_CORRELATION_SEC);
  const straightnesses = course.map((_, index) => measureStraightness(course, index));
  let logPace = 0;
  const nodes = straightnesses.map((straightness, index): RiddenNode => {
    logPace += ((driftPace(nodeSec) - logPace) * nodeSec) / (nodeSec + PACE_RESPONSE_SEC);
    return {
      point: course[index]!,
      speedMps: Math.min(cruiseMps * Math.exp(logPace), computeCornerSpeedMps(straightness)),
      arrivalSec: 0,
      haltSec: 0,
      isReversal:
        straightness < 0.15 &&
        straightness < straightnesses[index - 1]! &&
        straightness <= straightnesses[index + 1]!,
    };
  });
  for (const {atM, durationSec} of halts) {
    const node = nodes.find(({point}) => point.pathM >= atM) ?? nodes.at(-1)!;
    node.speedMps = 0;
    node.haltSec += durationSec;
  }
  limitAcceleration(nodes, accelerationMps2);
  limitAcceleration([...nodes].reverse(), accelerationMps2);
  nodes.slice(1).forEach((node, index) => {
    const previous = nodes[index]!;
    const meanSpeedMps = (previous.speedMps + node.speedMps) / 2 || MIN_CORNER_SPEED_MPS;
    node.arrivalSec = previous.arrivalSec + previous.haltSec + COURSE_SPACING_M / meanSpeedMps;
  });
  return nodes;
}
