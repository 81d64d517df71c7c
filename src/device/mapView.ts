import type {MapLayer} from '@roostline/core/api/config';
import type {GeoPoint} from '@roostline/core/geo/point';
import type {ReactElement} from 'react';

export interface MapLine {
  id: string;
  /** The view rebuilds a line whenever this array's identity changes. */
  points: readonly GeoPoint[];
  color: string;
  width: number;
  isDashed?: boolean;
}

export interface MapMarker {
  id: string;
  point: GeoPoint;
  /** Rendered in a square of `size` points, centred on `point`. Never rotates with the map. */
  content: ReactElement;
  size: number;
  /** Accessibility label. A marker without one is decorative. */
  label?: string;
  onPress?: () => void;
  /** Makes the marker draggable. */
  onDragEnd?: (point: GeoPoint) => void;
}

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export const NO_PADDING: MapPadding = {top: 0, right: 0, bottom: 0, left: 0};
/** Keeps a `fit` camera on a very short line from zooming past the map's detail. */
export const MAX_FIT_ZOOM = 17;

export type MapCamera =
  | {kind: 'fit'; points: readonly GeoPoint[]; padding?: MapPadding}
  /**
   * An undefined `zoom` keeps the current one. `headingDeg` is the bearing that points up, 0 by
   * default.
   */
  | {kind: 'center'; point: GeoPoint; zoom?: number; headingDeg?: number};

/** The view fills its parent. Later lines and markers are drawn over earlier ones. */
export interface MapViewProps {
  /** Undefined draws the system's base map, or a plain background where there is none. */
  layer?: MapLayer;
  /** Holds tiles as `<z>/<x>/<y>` with no extension; a `FileDevice` path. */
  tileCacheDirectory?: string;
  /** Reads tiles from the cache only. */
  isOffline?: boolean;
  /**
   * The view moves whenever this object's identity changes; between changes the rider pans freely.
   */
  camera?: MapCamera;
  lines?: readonly MapLine[];
  markers?: readonly MapMarker[];
  /** False disables pan and zoom, for a map inside a scroll view. Markers stay pressable. */
  isInteractive?: boolean;
  onPress?: (point: GeoPoint) => void;
  /** Called when a gesture, not `camera`, moves the map. */
  onPan?: () => void;
  /** Called after each move, whatever its cause. */
  onViewportChange?: (viewport: {center: GeoPoint; zoom: number}) => void;
}
