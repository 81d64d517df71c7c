import {sumBy} from '../arrays/sumBy';
import type {GeoPoint} from '../geo/point';
import {createLineIndex} from './lineIndex';
import {
  type MeasuredLine,
  findPointAt,
  getLengthM,
  listMidpointDistances,
  measureLine,
} from './measuredLine';
import {OFF_ROUTE_DISTANCE_M} from './routeTracker';

const SAMPLE_COUNT = 1000;
const MIN_POINT_SPACING_M = 25;

export interface RouteComparison {
  /** The share of the route, from 0 to 1, that the ride passed within the off-route distance. */
  coveredFraction: number;
  /** The distance ridden beyond the off-route distance. */
  offRouteM: number;
}

/** Drops closely spaced points, which keeps the index small. The line keeps its measured length. */
function thinLine(line: MeasuredLine): MeasuredLine {
  let nextAlongM = 0;
  return line.filter(({alongM}, index) => {
    const isKept = alongM >= nextAlongM || index === line.length - 1;
    nextAlongM = isKept ? alongM + MIN_POINT_SPACING_M : nextAlongM;
    return isKept;
  });
}

function prepareLines(lines: readonly (readonly GeoPoint[])[]): MeasuredLine[] {
  return lines.filter(line => line.length > 1).map(line => thinLine(measureLine(line)));
}

function sumLengthsM(lines: MeasuredLine[]): number {
  return sumBy(lines, getLengthM);
}

/** Estimates the length of `lines` that is far from all of `otherLines`. */
function measureDistantLengthM(lines: MeasuredLine[], otherLines: MeasuredLine[]): number {
  const indexes = otherLines.map(createLineIndex);
  const spacingM = Math.max(1, sumLengthsM(lines) / SAMPLE_COUNT);
  let distantM = 0;
  for (const line of lines) {
    const sampleCount = Math.ceil(getLengthM(line) / spacingM);
    for (const alongM of listMidpointDistances(line, sampleCount)) {
      const point = findPointAt(line, alongM);
      if (!indexes.some(index => index.isWithin(index.project(point), OFF_ROUTE_DISTANCE_M))) {
        distantM += getLengthM(line) / sampleCount;
      }
    }
  }
  return distantM;
}

export function compareWithRoute(
  routePoints: readonly GeoPoint[],
  riddenLines: readonly (readonly GeoPoint[])[],
): RouteComparison {
  const planned = prepareLines([routePoints]);
  const ridden = prepareLines(riddenLines);
  const missedFraction = measureDistantLengthM(planned, ridden) / (sumLengthsM(planned) || 1);
  return {
    coveredFraction: Math.max(0, 1 - missedFraction),
    offRouteM: measureDistantLengthM(ridden, planned),
  };
}
