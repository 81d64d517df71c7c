import type {Route} from '@roostline/core/records/routes';
import type {Formatter} from '@roostline/core/units/createFormatter';

export const DIRECTION_LABELS = {cw: 'Clockwise', ccw: 'Counter-clockwise'} as const;

export function describeShape(isLoop: boolean): string {
  return isLoop ? 'Loop' : 'A to B';
}

export function formatAscent(ascentM: number | undefined, formatter: Formatter): string {
  return ascentM === undefined ? 'Unknown' : formatter.formatQuantity('lengthM', ascentM).text;
}

/** `12.4 km · 380 m up`. */
export function describeRoute({distanceM, ascentM}: Route, formatter: Formatter): string {
  const ascent =
    ascentM === undefined ? 'ascent unknown' : `${formatAscent(ascentM, formatter)} up`;
  return `${formatter.formatQuantity('distanceM', distanceM).text} · ${ascent}`;
}

export function describeMissingHeights(arePending: boolean): string {
  return arePending
    ? 'Heights fill in when you have a connection.'
    : 'No heights are known for this area.';
}
