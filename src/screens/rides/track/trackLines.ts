import {simplifyLine} from '@roostline/core/geo/simplifyLine';
import type {Gap, RideSample} from '@roostline/core/rides/analysis';
import {splitIntoLines} from '@roostline/core/rides/samples';
import {type LineStyle, createCasedLine} from '../../../components/map/mapLines';
import type {MapLine} from '../../../device/mapView';
import {mapColors} from '../../../theme/map';

const TOLERANCE_M = 2;
const GAP_STYLE: LineStyle = {
  color: mapColors.routeCasing,
  casingColor: mapColors.trackCasing,
  width: 3,
  isDashed: true,
};

export function simplifyTrack(samples: readonly RideSample[]): RideSample[][] {
  return splitIntoLines(samples).map(line => simplifyLine(line, TOLERANCE_M));
}

export function createTrackLines(
  id: string,
  lines: readonly RideSample[][],
  style: LineStyle,
): MapLine[] {
  return lines.flatMap((line, index) =>
    line.length > 1 ? createCasedLine(`${id}-${index}`, line, style) : [],
  );
}

/** Consecutive gaps share one line, since a sparsely logged track can have thousands. */
export function createGapLines(gaps: readonly Gap[]): MapLine[] {
  const lines: RideSample[][] = [];
  for (const {from, to} of gaps) {
    const line = lines.at(-1);
    if (line?.at(-1) === from) {
      line.push(to);
    } else {
      lines.push([from, to]);
    }
  }
  return createTrackLines('gap', lines, GAP_STYLE);
}
