import {findPointAt, getLengthM, measureLine} from '@roostline/core/routes/measuredLine';
import {practicePlane} from '../../dev/practiceArea/plane';

const START_TIME = Date.parse('2026-05-09T08:00:00Z');

/** The point `x` metres east and `y` metres north of the practice area's paddock. */
export function buildPoint(x, y) {
  return practicePlane.unproject({x, y});
}

export function buildLine(...corners) {
  return corners.map(([x, y]) => buildPoint(x, y));
}

/** A clockwise square that leaves the paddock northwards and returns to it from the east. */
export function buildSquareLoop(lengthM) {
  const sideM = lengthM / 4;
  return buildLine([0, 0], [0, sideM], [sideM, sideM], [sideM, 0], [0, 0]);
}

/** Stamps `points` one second apart. */
export function toFixes(points) {
  return points.map((point, index) => ({...point, t: START_TIME + index * 1000, segment: 0}));
}

/** Points along `line`, 10 m apart by default, including both ends. */
export function sampleLine(line, spacingM = 10) {
  const measured = measureLine(line);
  const sampleCount = Math.ceil(getLengthM(measured) / spacingM) + 1;
  return Array.from({length: sampleCount}, (_, index) => findPointAt(measured, index * spacingM));
}

/** The points of standing at `point` for `durationSec`. */
export function repeatPoint(point, durationSec) {
  return Array(durationSec + 1).fill(point);
}
