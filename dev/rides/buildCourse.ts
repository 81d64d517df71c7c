import {interpolatePoint, measureBearingDeg, movePoint} from '@roostline/core/geo/distance';
import {measureLegM} from '@roostline/core/geo/measureRoute';
import type {RoutePoint} from '@roostline/core/geo/point';

export const COURSE_SPACING_M = 2;
const SPUR_GRADIENT = 0.04;

/** A dead end: the rider leaves the path at `atM`, turns after `retraceM` and comes back to it. */
export interface PlannedTurnaround {
  atM: number;
  retraceM: number;
}

export interface CourseNode extends RoutePoint {
  /** Distance along the path and its laps, without dead ends. */
  pathM: number;
}

function resamplePath(path: readonly RoutePoint[]): CourseNode[] {
  const nodes: CourseNode[] = [];
  let offsetM = 0;
  path.slice(1).forEach((to, index) => {
    const from = path[index]!;
    const lengthM = measureLegM(from, to);
    for (; offsetM < lengthM; offsetM += COURSE_SPACING_M) {
      const fraction = offsetM / lengthM;
      const {lat, lon} = interpolatePoint(from, to, fraction);
      const ele =
        from.ele === undefined
          ? undefined
          : from.ele + ((to.ele ?? from.ele) - from.ele) * fraction;
      nodes.push({lat, lon, ele, pathM: nodes.length * COURSE_SPACING_M});
    }
    offsetM -= lengthM;
  });
  return nodes;
}

/** The nodes after `junction` that lead to the far end and back, at a right angle to the path. */
function buildSpur(junction: CourseNode, next: CourseNode, lengthM: number): CourseNode[] {
  const bearingDeg = measureBearingDeg(junction, next) + 90;
  const outbound = Array.from({length: Math.round(lengthM / COURSE_SPACING_M)}, (_, index) => {
    const distanceM = (index + 1) * COURSE_SPACING_M;
    return {
      ...movePoint(junction, distanceM, bearingDeg),
      ele: junction.ele === undefined ? undefined : junction.ele + distanceM * SPUR_GRADIENT,
      pathM: junction.pathM,
    };
  });
  return [...outbound, ...outbound.slice(0, -1).reverse(), junction];
}

/** Returns the line that the rider really follows, as evenly spaced nodes. */
export function buildCourse(
  path: readonly RoutePoint[],
  lapCount: number,
  turnarounds: readonly PlannedTurnaround[],
): CourseNode[] {
  const laps = Array.from({length: lapCount}, () => path).flat();
  const nodes = resamplePath(lapCount > 1 ? [...laps, ...path.slice(0, 1)] : laps);
  const spurLengths = new Map(
    turnarounds.map(({atM, retraceM}) => [Math.round(atM / COURSE_SPACING_M), retraceM]),
  );
  return nodes.flatMap((node, index) => {
    const spurLengthM = spurLengths.get(index);
    return spurLengthM ? [node, ...buildSpur(node, nodes[index + 1] ?? node, spurLengthM)] : node;
  });
}
