import type {Fix, GeoPoint} from '../geo/point';
import type {Formatter} from '../units/createFormatter';

/** About one metre. */
const COORDINATE_DECIMALS = 5;

/** A rider can be far from a fix that is older than this. */
const MAX_CURRENT_FIX_AGE_SEC = 60;

export function isFixStale(ageSec: number): boolean {
  return ageSec > MAX_CURRENT_FIX_AGE_SEC;
}

export function formatCoordinates({lat, lon}: GeoPoint): string {
  return `${lat.toFixed(COORDINATE_DECIMALS)}, ${lon.toFixed(COORDINATE_DECIMALS)}`;
}

/** Returns the accuracy, if known, and the age: `['±4 m', '2 s ago']`. */
export function describeFixQuality(fix: Fix, ageSec: number, formatter: Formatter): string[] {
  const age = `${formatter.formatDuration(ageSec)} ago`;
  return fix.accuracyM === undefined
    ? [age]
    : [`±${formatter.formatQuantity('lengthM', fix.accuracyM).text}`, age];
}

/**
 * States the time of the fix, since a text sent without signal can arrive much later. The fixed
 * wording is ASCII: one character outside GSM-7 cuts a message part from 160 characters to 70.
 */
export function composePositionMessage(
  riderName: string,
  fix: Fix,
  ageSec: number,
  formatter: Formatter,
): string {
  const subject = riderName ? `${riderName}'s` : 'My';
  const description = isFixStale(ageSec)
    ? `last known position (${formatter.formatDuration(ageSec)} old)`
    : 'position';
  const accuracy =
    fix.accuracyM === undefined
      ? ''
      : `, within ${formatter.formatQuantity('lengthM', fix.accuracyM).text}`;
  const query = `mlat=${fix.lat.toFixed(COORDINATE_DECIMALS)}&mlon=${fix.lon.toFixed(COORDINATE_DECIMALS)}`;
  return [
    `${subject} ${description} at ${formatter.formatTimeOfDay(fix.t)}:`,
    formatCoordinates(fix) + accuracy,
    `https://www.openstreetmap.org/?${query}&zoom=16`,
  ].join('\n');
}
