import type {Devices} from '../../src/device/devices';
import type {Orientation} from '../../src/device/system';
import {type WritableObservable, createObservable} from '../../src/store/createObservable';
import {type StorageBackend, limitBackend} from './backend';
import {type DevClock, createDevClock} from './clock';
import {createFileStandIn} from './files';
import {type GpsStandIn, createGpsStandIn} from './gps';
import {type NotificationStandIn, createNotificationStandIn} from './notifications';
import {createKeyValueStandIn, createSecretStandIn} from './storage';

export const INITIAL_FREE_BYTES = 8 * 1024 ** 3;

/** Something that the app asked the phone to do. */
export interface PhoneAction {
  kind: 'share' | 'call' | 'textMessage' | 'openUrl' | 'openSettings' | 'copy' | 'alarm';
  detail: string;
}

/**
 * The controls and observations of a simulated phone. It needs no browser, so Node tests use it
 * too.
 */
export interface Simulator {
  devices: Omit<
    Devices,
    'MapView' | 'ImageView' | 'clearImageCache' | 'DatePicker' | 'pickers' | 'locale'
  >;
  clock: DevClock;
  gps: GpsStandIn;
  notifications: NotificationStandIn;
  isOnline: WritableObservable<boolean>;
  isForeground: WritableObservable<boolean>;
  /** Writes fail at 0. */
  freeBytes: WritableObservable<number>;
  isKeptAwake: WritableObservable<boolean>;
  orientationLock: WritableObservable<Orientation | undefined>;
  /** Oldest first. */
  actions: WritableObservable<PhoneAction[]>;
}

export async function createSimulator(
  openBackend: (name: 'files' | 'storage' | 'secrets') => StorageBackend,
): Promise<Simulator> {
  const clock = createDevClock();
  const isOnline = createObservable(true);
  const isForeground = createObservable(true);
  const freeBytes = createObservable(INITIAL_FREE_BYTES);
  const isKeptAwake = createObservable(false);
  const orientationLock = createObservable<Orientation | undefined>(undefined);
  const actions = createObservable<PhoneAction[]>([]);
  const gps = createGpsStandIn(clock, isForeground);
  const notifications = createNotificationStandIn(clock);

  const isFull = (): boolean => freeBytes.getSnapshot() <= 0;
  const files = await createFileStandIn(
    limitBackend(openBackend('files'), isFull),
    isOnline.getSnapshot,
  );

  async function recordAction(kind: PhoneAction['kind'], detail = ''): Promise<void> {
    actions.setValue([...actions.getSnapshot(), {kind, detail}]);
  }

  const devices: Simulator['devices'] = {
    clock,
    isOnline,
    isForeground,
    canRotateMap: true,
    location: gps.device,
    pushGateway: notifications.gateway,
    files: {...files, getFreeBytes: async () => freeBytes.getSnapshot()},
    storage: createKeyValueStandIn(limitBackend(openBackend('storage'), isFull)),
    secrets: createSecretStandIn(openBackend('secrets')),
    screen: {setKeepAwake: isKeptAwake.setValue, lockOrientation: orientationLock.setValue},
    alerts: {playHaptic: () => undefined, playAlarm: () => recordAction('alarm')},
    handoffs: {
      shareFile: ({name}) => recordAction('share', name),
      callNumber: phoneNumber => recordAction('call', phoneNumber),
      composeTextMessage: ({phoneNumber = '', body}) =>
        recordAction('textMessage', `${phoneNumber}\n${body}`),
      openUrl: url => recordAction('openUrl', url),
      openSettings: () => recordAction('openSettings'),
      copyText: text => recordAction('copy', text),
    },
  };
  return {
    devices,
    clock,
    gps,
    notifications,
    isOnline,
    isForeground,
    freeBytes,
    isKeptAwake,
    orientationLock,
    actions,
  };
}
