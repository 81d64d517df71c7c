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

export function createGapLines(gaps: readonly Gap[]): MapLine[] {
  return createTrackLines(
    'gap',
    gaps.map(({from, to}) => [from, to]),
    GAP_STYLE,
  );
}
