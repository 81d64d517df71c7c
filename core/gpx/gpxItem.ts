import type {RoutePoint, TrackPoint} from '../geo/point';

export interface GpxRide {
  kind: 'ride';
  /** Empty when the file gives none. */
  name: string;
  /** At least two, in strictly increasing time. */
  points: readonly TrackPoint[];
  /** Present when the file's times carry an offset other than `Z`. */
  utcOffsetMin?: number;
}

export interface GpxRoute {
  kind: 'route';
  /** Empty when the file gives none. */
  name: string;
  /** At least two. */
  points: readonly RoutePoint[];
}

export type GpxItem = GpxRide | GpxRoute;
