import {getMetresPerPixel} from '@roostline/core/geo/mercator';
import type {GeoPoint} from '@roostline/core/geo/point';
import {estimateDistanceM} from '@roostline/core/geo/projection';
import type {Viewport} from './useMapCamera';

const MAX_PIN_COUNT = 30;
const PIN_SPACING_PIXELS = 32;
// Half the diagonal of a large phone.
const VISIBLE_RADIUS_PIXELS = 520;

/** Selects the points in view whose pins do not overlap. Earlier points take priority. */
export function selectVisiblePins<Point extends GeoPoint>(
  points: readonly Point[],
  viewport: Viewport | undefined,
): Point[] {
  if (!viewport) {
    return [];
  }
  const metresPerPixel = getMetresPerPixel(viewport.center.lat, viewport.zoom);
  const measurePixels = (a: GeoPoint, b: GeoPoint): number =>
    estimateDistanceM(a, b) / metresPerPixel;
  const selected: Point[] = [];
  for (const point of points) {
    if (
      selected.length < MAX_PIN_COUNT &&
      measurePixels(viewport.center, point) <= VISIBLE_RADIUS_PIXELS &&
      selected.every(other => measurePixels(other, point) >= PIN_SPACING_PIXELS)
    ) {
      selected.push(point);
    }
  }
  return selected;
}
