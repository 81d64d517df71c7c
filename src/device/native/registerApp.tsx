import './installRuntime';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {registerRootComponent} from 'expo';
import {createSession} from '../../account/createSession';
import {App} from '../../App';
import type {Devices} from '../devices';
import type {PushGateway} from '../pushGateway';
import {alerts} from './alerts';
import {isForeground, observeConnectivity} from './appConditions';
import {excludeFilesFromBackup, files} from './files';
import {handoffs, removeSharedFiles} from './handoffs';
import {locale} from './locale';
import {location} from './location';
import {NativeMapView, hasPlatformMap} from './map/NativeMapView';
import {NativeDatePicker} from './NativeDatePicker';
import {NativeImageView, clearImageCache} from './NativeImageView';
import {createPickers} from './pickers';
import {screen} from './screen';
import {secrets} from './secrets';

/** Hands the phone's real devices to the app. Only entry points call this. */
export function registerApp({
  apiUrl,
  pushGateway,
}: {
  apiUrl: string;
  pushGateway?: PushGateway;
}): void {
  const devices: Devices = {
    location,
    files,
    secrets,
    handoffs,
    screen,
    alerts,
    locale,
    isForeground,
    pushGateway,
    clearImageCache: () => clearImageCache().then(removeSharedFiles),
    storage: AsyncStorage,
    pickers: createPickers(),
    clock: {now: Date.now},
    isOnline: observeConnectivity(apiUrl),
    MapView: NativeMapView,
    canRotateMap: hasPlatformMap,
    ImageView: NativeImageView,
    DatePicker: NativeDatePicker,
  };
  // The next launch retries a failure.
  excludeFilesFromBackup().catch(() => undefined);
  const session = createSession(devices, apiUrl);
  registerRootComponent(() => <App devices={devices} session={session} />);
}
