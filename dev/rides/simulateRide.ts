import {interpolatePoint} from '@roostline/core/geo/distance';
import type {GeoPoint, RoutePoint, TrackPoint} from '@roostline/core/geo/point';
import {KPH_PER_MPS} from '@roostline/core/rides/thresholds';
import {quantizePoint} from '@roostline/core/tracks/fixedPoint';
import {type Reception, addGpsNoise} from './addGpsNoise';
import {COURSE_SPACING_M, type PlannedTurnaround, buildCourse} from './buildCourse';
import {createRandom} from './createRandom';
import {
  type PlannedHalt,
  RIDING_STYLES,
  type RiddenNode,
  type RidingStyle,
  rideCourse,
} from './rideCourse';

const MIN_STOP_SEC = 60;

export interface RidePlan {
  path: readonly RoutePoint[];
  seed: number;
  /** Epoch milliseconds of the first fix. */
  startT: number;
  style: RidingStyle;
  /** Overrides the style's typical speed on a straight. */
  cruiseKph?: number;
  /** Above 1, `path` is closed and ridden that many times. */
  lapCount?: number;
  halts?: readonly PlannedHalt[];
  turnarounds?: readonly PlannedTurnaround[];
  reception?: Reception;
  /** Whether fixes carry the receiver's speed. */
  hasSpeed?: boolean;
  intervalSec?: number;
}

/** What really happened, taken from the rider's motion and not from the fixes. */
export interface RideTruth {
  distanceM: number;
  movingSec: number;
  totalSec: number;
  maxKph: number;
  ascentM: number;
  stops: (GeoPoint & {t: number; durationSec: number})[];
  turnarounds: (GeoPoint & {t: number})[];
  laps: {durationSec: number}[];
}

export interface SimulatedRide {
  points: TrackPoint[];
  truth: RideTruth;
}

function sampleMotion(
  nodes: readonly RiddenNode[],
  startT: number,
  intervalSec: number,
  hasSpeed: boolean,
): TrackPoint[] {
  const points: TrackPoint[] = [];
  nodes.forEach((from, index) => {
    const departureSec = from.arrivalSec + from.haltSec;
    const to = nodes[index + 1] ?? {...from, arrivalSec: departureSec};
    while (points.length * intervalSec < to.arrivalSec) {
      const elapsedSec = points.length * intervalSec;
      const ridingSec = Math.max(0, elapsedSec - departureSec);
      const speedMps =
        from.speedMps +
        ((to.speedMps - from.speedMps) * ridingSec) / (to.arrivalSec - departureSec || 1);
      const fraction = (((from.speedMps + speedMps) / 2) * ridingSec) / COURSE_SPACING_M;
      const {ele} = from.point;
      const {lat, lon} = interpolatePoint(from.point, to.point, fraction);
      points.push({
        lat,
        lon,
        t: startT + elapsedSec * 1000,
        ele: ele === undefined ? undefined : ele + ((to.point.ele ?? ele) - ele) * fraction,
        speedMps: hasSpeed ? speedMps : undefined,
        segment: 0,
      });
    }
  });
  return points;
}

function measureLaps(nodes: readonly RiddenNode[], lapCount: number): RideTruth['laps'] {
  if (lapCount < 2) {
    return [];
  }
  const last = nodes.at(-1)!;
  const lapLengthM = (last.point.pathM + COURSE_SPACING_M / 2) / lapCount;
  const startSecs: number[] = [];
  for (const {point, arrivalSec, haltSec} of nodes) {
    startSecs[Math.floor(point.pathM / lapLengthM)] ??= arrivalSec + haltSec;
  }
  return startSecs.map((startSec, index) => ({
    durationSec: (startSecs[index + 1] ?? last.arrivalSec) - startSec,
  }));
}

function measureTruth(nodes: readonly RiddenNode[], startT: number, lapCount: number): RideTruth {
  const last = nodes.at(-1)!;
  const totalSec = last.arrivalSec + last.haltSec;
  const locateNode = ({point, arrivalSec}: RiddenNode): GeoPoint & {t: number} => ({
    lat: point.lat,
    lon: point.lon,
    t: Math.round(startT + arrivalSec * 1000),
  });
  const elevations = nodes.map(({point}) => point.ele).filter(ele => ele !== undefined);
  return {
    distanceM: (nodes.length - 1) * COURSE_SPACING_M,
    movingSec: nodes.reduce((sum, node) => sum - node.haltSec, totalSec),
    totalSec,
    maxKph: nodes.reduce((max, node) => Math.max(max, node.speedMps), 0) * KPH_PER_MPS,
    ascentM: elevations.reduce(
      (sum, ele, index) => sum + Math.max(0, ele - (elevations[index - 1] ?? ele)),
      0,
    ),
    stops: nodes
      .filter(node => node.haltSec >= MIN_STOP_SEC)
      .map(node => ({...locateNode(node), durationSec: node.haltSec})),
    turnarounds: nodes.filter(node => node.isReversal).map(locateNode),
    laps: measureLaps(nodes, lapCount),
  };
}

/** Rides `plan.path` and returns what a phone would record. The same plan gives the same ride. */
export function simulateRide(plan: RidePlan): SimulatedRide {
  const {path, startT, lapCount = 1, halts = [], turnarounds = []} = plan;
  const {reception = 'open', hasSpeed = true, intervalSec = 1} = plan;
  const style = RIDING_STYLES[plan.style];
  const random = createRandom(plan.seed);
  const course = buildCourse(path, lapCount, turnarounds);
  const nodes = rideCourse(
    course,
    {...style, cruiseKph: plan.cruiseKph ?? style.cruiseKph},
    halts,
    random,
  );
  const exactPoints = sampleMotion(nodes, startT, intervalSec, hasSpeed);
  return {
    points: addGpsNoise(exactPoints, reception, intervalSec, random).map(quantizePoint),
    truth: measureTruth(nodes, startT, lapCount),
  };
}
