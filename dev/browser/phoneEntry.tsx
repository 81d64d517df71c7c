import {createRoot} from 'react-dom/client';
import {enableScreens} from 'react-native-screens';
import {createSession} from '../../src/account/createSession';
import {App} from '../../src/App';
import type {Devices} from '../../src/device/devices';
import {locale} from '../../src/device/native/locale';
import {createSimulator} from '../devices/createSimulator';
import {BrowserDatePicker} from './BrowserDatePicker';
import {BrowserImageView, clearImageCache} from './BrowserImageView';
import {connectSimulator, syncClock} from './connectSimulator';
import {createIndexedDbBackend} from './indexedDbBackend';
import {LeafletMapView} from './map/LeafletMapView';
import type {PhoneHandle} from './phoneHandle';
import {createBrowserPickers} from './pickers';
import {postControl} from './postControl';
import {readFileUrl} from './readFileUrl';
import {reportMovedViews} from './reportMovedViews';

/** The browser entry: the real app, with stand-ins for the phone's devices. */
async function startPhone(): Promise<PhoneHandle> {
  const simulator = await createSimulator(createIndexedDbBackend);
  await connectSimulator(simulator);
  const {files, handoffs} = simulator.devices;
  const pickers = createBrowserPickers(files);
  const devices: Devices = {
    ...simulator.devices,
    // The localisation library has a browser implementation of its own.
    locale,
    pickers,
    MapView: LeafletMapView,
    ImageView: BrowserImageView,
    clearImageCache,
    DatePicker: BrowserDatePicker,
    handoffs: {
      ...handoffs,
      async shareFile(file) {
        Object.assign(document.createElement('a'), {
          href: await readFileUrl(files, file.path, file.mimeType),
          download: file.name,
        }).click();
        await handoffs.shareFile(file);
      },
    },
  };
  const session = createSession(devices, `${window.location.origin}/api`);
  createRoot(document.getElementById('root') as HTMLElement).render(
    <App devices={devices} session={session} />,
  );
  await session.restore();

  return {
    simulator,
    session,
    openFileWithApp: pickers.openFileWithApp,
    async signIn(email) {
      const {code} = await postControl<{code: string}>('/control/sign-in-code', {email});
      await session.verifyCode(email, code);
    },
    async advanceClock(durationMs) {
      simulator.isForeground.setValue(false);
      simulator.clock.advanceBy(durationMs);
      await syncClock(simulator);
      simulator.isForeground.setValue(true);
    },
  };
}

// Hides inactive tabs as the phones do; the library leaves this off in browsers.
enableScreens();
reportMovedViews();
window.phone = startPhone();
