import {measureLine} from '@roostline/core/routes/measuredLine';
import type {PointRange} from './network/buildNetwork';
import type {Path} from './network/findPath';
import type {Heights} from './regions/createHeightReader';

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

/** Gives each tunnel and bridge an even grade between its ends, so the hill above or the gorge below adds no ascent. */
export function levelOffGroundHeights(path: Path, terrainHeights: Heights): Heights {
  const heights = [...terrainHeights];
  for (const {first, last} of findOffGroundRanges(path)) {
    // Where the path itself starts or ends, the range may not have reached the ground.
    const entryM = first > 0 ? heights[first] : undefined;
    const exitM = last < heights.length - 1 ? heights[last] : undefined;
    const line = measureLine(path.points.slice(first, last + 1));
    const lengthM = line.at(-1)!.alongM;
    line.forEach(({alongM}, offset) => {
      heights[first + offset] =
        entryM !== undefined && exitM !== undefined && lengthM > 0
          ? entryM + ((exitM - entryM) * alongM) / lengthM
          : (entryM ?? exitM);
    });
  }
  return heights;
}
