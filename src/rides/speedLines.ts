import {sumBy} from '@roostline/core/arrays/sumBy';
import type {GeoPoint} from '@roostline/core/geo/point';
import {simplifyLine} from '@roostline/core/geo/simplifyLine';
import type {RideAnalysis, RideSample} from '@roostline/core/rides/analysis';
import {summarizeLaps} from '@roostline/core/rides/lapSummary';
import {findSampleIndex, splitIntoLines} from '@roostline/core/rides/samples';
import {KPH_PER_MPS} from '@roostline/core/rides/thresholds';
import {scaleQuantize} from 'd3-scale';
import type {MapLine} from '../device/mapView';
import {mapColors} from '../theme/map';
import {speedColors} from '../theme/speed';

// A native polyline has one colour and is a view of its own, so their number is bounded.
const MAX_SECTION_COUNT = 400;
const MAX_COLORED_LAP_COUNT = 6;
const MIN_SECTION_LENGTH_M = 25;
const TOLERANCE_M = 1.5;
// The slowest and fastest sections would otherwise squeeze the rest into one colour.
const OUTLIER_FRACTION = 0.05;
const MIN_SPEED_RANGE_KPH = 10;
const LINE_WIDTH = 4;
const CASING_WIDTH = 7;

interface Section {
  points: GeoPoint[];
  speedKph: number;
}

export interface SpeedLines {
  lines: MapLine[];
  /** The speeds at the ends of the colour scale. Undefined when there is no line. */
  range?: {minKph: number; maxKph: number};
}

/** Cuts `line` into sections of about `lengthM` that share their end points. */
function splitIntoSections(line: readonly RideSample[], lengthM: number): Section[] {
  const sections: Section[] = [];
  let startIndex = 0;
  line.forEach((sample, index) => {
    const start = line[startIndex] ?? sample;
    const distanceM = sample.distanceM - start.distanceM;
    if (distanceM >= lengthM || (index === line.length - 1 && distanceM > 0)) {
      sections.push({
        points: simplifyLine(line.slice(startIndex, index + 1), TOLERANCE_M),
        speedKph: (distanceM / (sample.movingSec - start.movingSec)) * KPH_PER_MPS,
      });
      startIndex = index;
    }
  });
  return sections;
}

function findSpeedRange(sections: Section[]): [minKph: number, maxKph: number] {
  const speeds = sections.map(section => section.speedKph).sort((a, b) => a - b);
  const outlierCount = Math.floor(speeds.length * OUTLIER_FRACTION);
  const low = speeds[outlierCount] ?? 0;
  const high = speeds[speeds.length - 1 - outlierCount] ?? 0;
  const minKph = Math.max(0, Math.min(low, high - MIN_SPEED_RANGE_KPH));
  return [minKph, Math.max(high, minKph + MIN_SPEED_RANGE_KPH)];
}

function mergeByColor(
  sections: Section[],
  getColor: (speedKph: number) => string,
): Pick<MapLine, 'color' | 'points'>[] {
  const merged: {color: string; points: GeoPoint[]}[] = [];
  for (const {points, speedKph} of sections) {
    const color = getColor(speedKph);
    const previous = merged[merged.length - 1];
    if (previous?.color === color) {
      previous.points = previous.points.concat(points.slice(1));
    } else {
      merged.push({color, points});
    }
  }
  return merged;
}

/**
 * Returns the whole ride, or with many laps all but the slower ones, which would only cover each
 * other in coarse sections.
 */
export function listColoredStretches({samples, laps}: RideAnalysis): (readonly RideSample[])[] {
  if (laps.length <= MAX_COLORED_LAP_COUNT) {
    return [samples];
  }
  const bestIndex = summarizeLaps(laps)?.bestIndex;
  const stretches: RideSample[][] = [];
  let startIndex = 0;
  for (const lap of laps.filter((_, index) => index !== bestIndex)) {
    stretches.push(samples.slice(startIndex, findSampleIndex(samples, 't', lap.startT) + 1));
    startIndex = findSampleIndex(samples, 't', lap.endT);
  }
  return [...stretches, samples.slice(startIndex)];
}

/**
 * Returns the solid lines of `stretches`, coloured by speed over a dark casing. Pauses and gaps
 * break them.
 */
export function buildSpeedLines(stretches: readonly (readonly RideSample[])[]): SpeedLines {
  const solidLines = stretches.flatMap(splitIntoLines);
  const distanceM = sumBy(solidLines, line => line.at(-1)!.distanceM - line[0]!.distanceM);
  const sectionLengthM = Math.max(MIN_SECTION_LENGTH_M, distanceM / MAX_SECTION_COUNT);
  const sectionsByLine = solidLines
    .map(line => splitIntoSections(line, sectionLengthM))
    .filter(sections => sections.length > 0);
  const [minKph, maxKph] = findSpeedRange(sectionsByLine.flat());
  const getColor = scaleQuantize([minKph, maxKph], speedColors);

  const casings = sectionsByLine.map((sections, index) => ({
    id: `casing-${index}`,
    points: sections.flatMap(section => section.points),
    color: mapColors.routeCasing,
    width: CASING_WIDTH,
  }));
  const coloredLines = sectionsByLine
    .flatMap(sections => mergeByColor(sections, getColor))
    .map((line, index) => ({...line, id: `speed-${index}`, width: LINE_WIDTH}));
  return {
    lines: [...casings, ...coloredLines],
    range: casings.length > 0 ? {minKph, maxKph} : undefined,
  };
}
