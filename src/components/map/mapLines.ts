import type {GeoPoint} from '@roostline/core/geo/point';
import type {MapLine} from '../../device/mapView';
import {mapColors} from '../../theme/map';

const CASING_WIDTH = 3;

export interface LineStyle {
  color: string;
  casingColor: string;
  width: number;
  isDashed?: boolean;
}

type CasedLine = [casing: MapLine, line: MapLine];

export const lineStyles = {
  /** A planned route. */
  route: {color: mapColors.route, casingColor: mapColors.routeCasing, width: 5},
  /** One of several routes on the Map tab. */
  savedRoute: {color: mapColors.route, casingColor: mapColors.routeCasing, width: 3},
  /** The part of a route behind the rider. */
  inactiveRoute: {color: mapColors.inactiveRoute, casingColor: mapColors.routeCasing, width: 3},
  /** A route under the track of the ride that followed it. */
  planned: {color: mapColors.inactiveRoute, casingColor: mapColors.routeCasing, width: 12},
  wayBack: {color: mapColors.wayBack, casingColor: mapColors.trackCasing, width: 5, isDashed: true},
  /** A recorded track. */
  track: {color: mapColors.track, casingColor: mapColors.trackCasing, width: 5},
} satisfies Record<string, LineStyle>;

/** Returns a line over its casing, which keeps it visible on any layer. */
export function createCasedLine(
  id: string,
  points: readonly GeoPoint[],
  {color, casingColor, width, isDashed}: LineStyle,
): CasedLine {
  return [
    {id: `${id}-casing`, points, color: casingColor, width: width + CASING_WIDTH},
    {id, points, color, width, isDashed},
  ];
}

/** Puts every casing under every line, so that lines join and cross without a seam. */
export function mergeCasedLines(casedLines: readonly CasedLine[]): MapLine[] {
  return [...casedLines.map(([casing]) => casing), ...casedLines.map(([, line]) => line)];
}
