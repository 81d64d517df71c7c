import {
  type MeasuredLine,
  findLegIndex,
  getLengthM,
  measureLine,
} from '@roostline/core/routes/measuredLine';
import type {PointRange} from './network/buildNetwork';
import type {Path} from './network/findPath';
import type {Heights} from './regions/createHeightReader';

const SMOOTHING_RADIUS_M = 200;

function findOffGroundRanges({legWays}: Path): PointRange[] {
  const ranges: PointRange[] = [];
  legWays.forEach(({isOffGround}, index) => {
    if (isOffGround && legWays[index - 1]?.isOffGround) {
      ranges.at(-1)!.last = index + 1;
    } else if (isOffGround) {
      ranges.push({first: index, last: index + 1});
    }
  });
  return ranges;
}

/**
 * Gives each tunnel and bridge an even grade between its ends, so the hill above or the gorge below
 * adds no ascent.
 */
function levelOffGroundHeights(path: Path, line: MeasuredLine, terrainHeights: Heights): Heights {
  const heights = [...terrainHeights];
  for (const {first, last} of findOffGroundRanges(path)) {
    // Where the path itself starts or ends, the range may not have reached the ground.
    const entryM = first > 0 ? heights[first] : undefined;
    const exitM = last < heights.length - 1 ? heights[last] : undefined;
    const startM = line[first]!.alongM;
    const lengthM = line[last]!.alongM - startM;
    for (let index = first; index <= last; index += 1) {
      heights[index] =
        entryM !== undefined && exitM !== undefined && lengthM > 0
          ? entryM + ((exitM - entryM) * (line[index]!.alongM - startM)) / lengthM
          : (entryM ?? exitM);
    }
  }
  return heights;
}

/**
 * A coarse grid mixes the slopes beside a way into its heights, and that ripple would count as
 * ascent.
 */
function smoothHeights(line: MeasuredLine, heights: Heights): Heights {
  return line.map(({alongM}, index) => {
    // The window narrows to nothing at the ends, so neighbouring segments meet at one height.
    const radiusM = Math.min(SMOOTHING_RADIUS_M, alongM, getLengthM(line) - alongM);
    if (heights[index] === undefined || radiusM === 0) {
      return heights[index];
    }
    const last = findLegIndex(line, alongM + radiusM);
    let weightedSum = 0;
    let totalWeight = 0;
    for (let other = findLegIndex(line, alongM - radiusM); other <= last; other += 1) {
      const height = heights[other];
      const weight = radiusM - Math.abs(line[other]!.alongM - alongM);
      if (height !== undefined && weight > 0) {
        weightedSum += weight * height;
        totalWeight += weight;
      }
    }
    return weightedSum / totalWeight;
  });
}

/** Estimates the height of the way at each point of `path` from the height of the terrain there. */
export function estimatePathHeights(path: Path, terrainHeights: Heights): Heights {
  const line = measureLine(path.points);
  return smoothHeights(line, levelOffGroundHeights(path, line, terrainHeights));
}
