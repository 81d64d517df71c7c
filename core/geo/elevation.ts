const MIN_ELEVATION_M = -500;
const MAX_ELEVATION_M = 9000;

/** False for an unknown elevation, and for the markers that stand for one, such as -32768. */
export function isPlausibleElevation(ele: number | undefined): boolean {
  return ele !== undefined && ele >= MIN_ELEVATION_M && ele <= MAX_ELEVATION_M;
}
