import {type ComponentType, createContext, useContext} from 'react';
import type {FileDevice} from './files';
import type {HandoffDevice} from './handoffs';
import type {ImageViewProps} from './imageView';
import type {LocationDevice} from './location';
import type {MapViewProps} from './mapView';
import type {DatePickerProps, PickerDevice} from './pickers';
import type {PushGateway} from './pushGateway';
import type {KeyValueStorage, SecretStorage} from './storage';
import type {AlertDevice, Clock, LocaleDevice, Observable, ScreenDevice} from './system';

/** Everything platform-specific, injected by the entry point. */
export interface Devices {
  location: LocationDevice;
  files: FileDevice;
  storage: KeyValueStorage;
  secrets: SecretStorage;
  pickers: PickerDevice;
  handoffs: HandoffDevice;
  screen: ScreenDevice;
  alerts: AlertDevice;
  locale: LocaleDevice;
  clock: Clock;
  /** A hint only: a request can fail while this is true. */
  isOnline: Observable<boolean>;
  isForeground: Observable<boolean>;
  MapView: ComponentType<MapViewProps>;
  /** False if `MapView` ignores a camera's `headingDeg`. */
  canRotateMap: boolean;
  ImageView: ComponentType<ImageViewProps>;
  /** Removes the remote photos that `ImageView` has cached. */
  clearImageCache(): Promise<void>;
  DatePicker: ComponentType<DatePickerProps>;
  pushGateway?: PushGateway;
}

export const DevicesContext = createContext<Devices | undefined>(undefined);

export function useDevices(): Devices {
  const devices = useContext(DevicesContext);
  if (!devices) {
    throw new Error('useDevices requires a DevicesContext provider');
  }
  return devices;
}
