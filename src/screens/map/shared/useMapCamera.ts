import type {GeoPoint} from '@roostline/core/geo/point';
import {estimateDistanceM} from '@roostline/core/geo/projection';
import {useState} from 'react';
import type {MapCamera, MapViewProps} from '../../../device/mapView';

export const LOCAL_ZOOM = 14;
// About the distance from the middle of the map to its edge at `LOCAL_ZOOM`.
const COARSE_STEP_M = 1000;

export interface Viewport {
  center: GeoPoint;
  zoom: number;
}

export interface MapCameraControl {
  /** Spread into the map. */
  mapProps: Pick<MapViewProps, 'camera' | 'onPan' | 'onViewportChange'>;
  viewport: Viewport | undefined;
  centerOn: (point: GeoPoint, zoom?: number) => void;
}

/** Follows `defaultCamera` until the rider moves the map. */
export function useMapCamera(defaultCamera: MapCamera | undefined): MapCameraControl {
  const [override, setOverride] = useState<MapCamera | 'released'>();
  const [viewport, setViewport] = useState<Viewport>();
  return {
    mapProps: {
      camera: override === 'released' ? undefined : (override ?? defaultCamera),
      onPan: () => setOverride('released'),
      onViewportChange: setViewport,
    },
    viewport,
    centerOn: (point, zoom) => setOverride({kind: 'center', point, zoom}),
  };
}

/**
 * Follows `position` only in long steps, so that a camera built on it does not move with each fix.
 */
export function useCoarsePosition(position: GeoPoint | undefined): GeoPoint | undefined {
  const [coarsePosition, setCoarsePosition] = useState(position);
  if (
    position &&
    (!coarsePosition || estimateDistanceM(coarsePosition, position) > COARSE_STEP_M)
  ) {
    setCoarsePosition(position);
  }
  return coarsePosition;
}
