import type {PlanePoint} from '@roostline/core/geo/projection';
import type {WayKind} from './layout';
import {sampleNoise} from './noise';
import {getPlaneDistance, interpolateOnPlane} from './plane';
import {getLandformHeight, getValleyY} from './terrain';

const STATION_SPACING_M = 75;
/**
 * How far a way may stray from the straight line, as a share of its length. It keeps neighbours
 * apart.
 */
const MAX_OFFSET = 0.24;
const OFFSETS = Array.from({length: 17}, (_, index) => (index / 8 - 1) * MAX_OFFSET);
const GRADE_PENALTY = 60;
const SWITCHBACK_MIN_GRADE = 0.145;
const SWITCHBACK_SPACING_M = 170;
const BEND_WIDTHS_M: Partial<Record<WayKind, number>> = {track: 26, trail: 38, footpath: 24};

/** Chaikin's corner cutting; the end points stay. */
export function roundCorners(points: PlanePoint[], passCount: number): PlanePoint[] {
  if (passCount === 0) {
    return points;
  }
  const cutPoints = points
    .slice(1)
    .flatMap((to, index) => [0.25, 0.75].map(at => interpolateOnPlane(points[index]!, to, at)));
  return roundCorners([points[0]!, ...cutPoints.slice(1, -1), points.at(-1)!], passCount - 1);
}

/**
 * Chooses one sideways offset per station so that the whole line is as short and level as possible.
 */
function findGentleLine(from: PlanePoint, to: PlanePoint): PlanePoint[] {
  const stepCount = Math.ceil(getPlaneDistance(from, to) / STATION_SPACING_M);
  let candidates = [{line: [from], point: from, height: getLandformHeight(from), cost: 0}];
  for (let step = 1; step <= stepCount; step += 1) {
    const fraction = step / stepCount;
    const previousCandidates = candidates;
    candidates = OFFSETS.map(offset => {
      const point = interpolateOnPlane(from, to, fraction, offset * Math.sin(Math.PI * fraction));
      const height = getLandformHeight(point);
      const roughness = 1.5 + sampleNoise(point.x / 700, point.y / 700, 11);
      const costs = previousCandidates.map(previous => {
        const distance = getPlaneDistance(previous.point, point);
        const grade = (height - previous.height) / distance;
        return previous.cost + distance * (roughness + GRADE_PENALTY * grade * grade);
      });
      const cost = Math.min(...costs);
      return {line: [...previousCandidates[costs.indexOf(cost)]!.line, point], point, height, cost};
    });
  }
  return [...candidates[0]!.line.slice(0, -1), to];
}

function placeStations(
  from: PlanePoint,
  to: PlanePoint,
  spacingM: number,
  placeStation: (fraction: number, step: number) => PlanePoint,
): PlanePoint[] {
  const stepCount = Math.ceil(getPlaneDistance(from, to) / spacingM);
  const stations = Array.from({length: stepCount - 1}, (_, index) =>
    placeStation((index + 1) / stepCount, index + 1),
  );
  return [from, ...stations, to];
}

function traceValleyRoad(from: PlanePoint, to: PlanePoint): PlanePoint[] {
  return placeStations(from, to, STATION_SPACING_M, fraction => {
    const {x} = interpolateOnPlane(from, to, fraction);
    const bendM = 70 * Math.sin(Math.PI * fraction) ** 2 * sampleNoise(x / 900, 0, 14);
    return {x, y: getValleyY(x) + bendM};
  });
}

function traceSwitchbacks(from: PlanePoint, to: PlanePoint): PlanePoint[] {
  return placeStations(from, to, SWITCHBACK_SPACING_M, (fraction, step) => {
    const swing = (-1) ** step + 0.6 * sampleNoise(from.x + step / 2, from.y, 12);
    const offset = MAX_OFFSET * swing * Math.sin(Math.PI * fraction) ** 2;
    return interpolateOnPlane(from, to, fraction, offset);
  });
}

function addBends(line: PlanePoint[], widthM: number): PlanePoint[] {
  return line.map((point, index) => {
    if (index < 2 || index >= line.length - 2) {
      return point;
    }
    const next = line[index + 1]!;
    const offsetM = widthM * sampleNoise(point.x / 230, point.y / 230, 13);
    return interpolateOnPlane(point, next, 0, offsetM / getPlaneDistance(point, next));
  });
}

/** A winding line between two junctions, with switchbacks if the direct line is steep. */
export function traceWay(kind: WayKind, from: PlanePoint, to: PlanePoint): PlanePoint[] {
  if (kind === 'valleyRoad') {
    return roundCorners(traceValleyRoad(from, to), 2);
  }
  const grade =
    Math.abs(getLandformHeight(to) - getLandformHeight(from)) / getPlaneDistance(from, to);
  return grade > SWITCHBACK_MIN_GRADE
    ? roundCorners(traceSwitchbacks(from, to), 4)
    : roundCorners(addBends(findGentleLine(from, to), BEND_WIDTHS_M[kind] ?? 0), 3);
}
