import {TILE_PIXELS, fromMercator, toMercator} from '@roostline/core/geo/mercator';
import type {GeoPoint} from '@roostline/core/geo/point';
import {type PlanePoint, wrapDegrees} from '@roostline/core/geo/projection';
import {MAX_FIT_ZOOM, type MapCamera, NO_PADDING} from '../../mapView';

export interface ViewSize {
  width: number;
  height: number;
}

export interface Viewport {
  center: GeoPoint;
  zoom: number;
}

function getWorldPixels(zoom: number): number {
  return TILE_PIXELS * 2 ** zoom;
}

export function toScreenPoint(
  point: GeoPoint,
  {center, zoom}: Viewport,
  size: ViewSize,
): PlanePoint {
  const target = toMercator(point);
  const origin = toMercator(center);
  return {
    x: (target.x - origin.x) * getWorldPixels(zoom) + size.width / 2,
    y: (target.y - origin.y) * getWorldPixels(zoom) + size.height / 2,
  };
}

export function fromScreenPoint(
  {x, y}: PlanePoint,
  {center, zoom}: Viewport,
  size: ViewSize,
): GeoPoint {
  const origin = toMercator(center);
  const {lat, lon} = fromMercator({
    x: origin.x + (x - size.width / 2) / getWorldPixels(zoom),
    y: origin.y + (y - size.height / 2) / getWorldPixels(zoom),
  });
  return {lat, lon: wrapDegrees(lon)};
}

/**
 * Returns the viewport that shows all of the camera's points inside its padding; undefined if it
 * has none.
 */
export function fitViewport(
  {points, padding = NO_PADDING}: Extract<MapCamera, {kind: 'fit'}>,
  size: ViewSize,
): Viewport | undefined {
  if (points.length === 0) {
    return undefined;
  }
  const min = {x: Infinity, y: Infinity};
  const max = {x: -Infinity, y: -Infinity};
  for (const {x, y} of points.map(toMercator)) {
    min.x = Math.min(min.x, x);
    min.y = Math.min(min.y, y);
    max.x = Math.max(max.x, x);
    max.y = Math.max(max.y, y);
  }
  const innerWidth = Math.max(1, size.width - padding.left - padding.right);
  const innerHeight = Math.max(1, size.height - padding.top - padding.bottom);
  const worldPixels = Math.min(innerWidth / (max.x - min.x), innerHeight / (max.y - min.y));
  const zoom = Math.min(MAX_FIT_ZOOM, Math.log2(worldPixels / TILE_PIXELS));

  const centered = {center: fromMercator({x: (min.x + max.x) / 2, y: (min.y + max.y) / 2}), zoom};
  const shiftedCenter = {
    x: (size.width + padding.right - padding.left) / 2,
    y: (size.height + padding.bottom - padding.top) / 2,
  };
  return {center: fromScreenPoint(shiftedCenter, centered, size), zoom};
}

/** Returns undefined if the camera has no points to fit, or keeps a zoom that is not known yet. */
export function resolveCamera(
  camera: MapCamera,
  size: ViewSize,
  currentZoom?: number,
): Viewport | undefined {
  if (camera.kind === 'fit') {
    return fitViewport(camera, size);
  }
  const zoom = camera.zoom ?? currentZoom;
  return zoom === undefined ? undefined : {center: camera.point, zoom};
}
