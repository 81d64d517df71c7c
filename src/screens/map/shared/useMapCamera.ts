import type {GeoPoint} from '@roostline/core/geo/point';
import {useState} from 'react';
import type {MapCamera, MapViewProps} from '../../../device/mapView';

export const LOCAL_ZOOM = 14;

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

/** Returns the first `position` that was known, so that a camera built on it does not move with each fix. */
export function useFirstPosition(position: GeoPoint | undefined): GeoPoint | undefined {
  const [firstPosition, setFirstPosition] = useState(position);
  if (position && !firstPosition) {
    setFirstPosition(position);
  }
  return firstPosition;
}
