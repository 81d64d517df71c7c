import {createContext} from 'react';
import type {MapPadding} from '../../device/mapView';

export interface MapInsets {
  /** The edges hidden by the system bars or the panel. */
  covered: MapPadding;
  /** The default padding of a `fit` camera, which also clears the floating controls. */
  fitPadding: MapPadding;
}

export const MapInsetsContext = createContext<MapInsets>({
  covered: {top: 0, right: 0, bottom: 0, left: 0},
  fitPadding: {top: 28, right: 28, bottom: 36, left: 28},
});
