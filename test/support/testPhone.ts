import {createMemoryBackend} from '../../dev/devices/backend';
import {createSimulator} from '../../dev/devices/createSimulator';
import {createHttpClient} from '../../dev/server/signInRider';
import {createSession} from '../../src/account/createSession';
import {startFaultProxy} from './faultProxy';
import {testLocale} from './testLocale';

const runningPhones = new Set();

export async function stopTestPhones() {
  await Promise.all([...runningPhones].map(phone => phone.stop()));
}

afterEach(stopTestPhones);

/**
 * The app's real services without React, on in-memory devices, signed in as `email`. It stops after
 * the test.
 */
export async function startTestPhone(stack, email) {
  const stored = {files: new Map(), storage: new Map(), secrets: new Map()};
  const simulator = await createSimulator(name => createMemoryBackend(stored[name]));
  const devices = {
    ...simulator.devices,
    locale: testLocale,
    clearImageCache: async () => undefined,
  };
  const proxy = await startFaultProxy(stack.apiUrl, simulator.isOnline.getSnapshot);

  const phone = {
    simulator,
    devices,
    proxy,
    /** The raw contents of the phone's three stores. */
    stored,
    session: createSession(devices, proxy.url),
    get account() {
      return phone.session.state.getSnapshot().account;
    },
    getState: () => phone.account.store.getState(),
    dispatch: action => phone.account.store.dispatch(action),
    syncNow: () => phone.account.sync.syncNow(),
    async signIn(address = email) {
      const {data} = await createHttpClient(stack.standInUrl).post('/control/sign-in-code', {
        email: address,
      });
      await phone.session.verifyCode(address, data.code);
      await phone.syncNow();
    },
    /**
     * Kills the app, keeping only what was stored at this instant, runs `whileClosed`, and starts
     * it again.
     */
    async killAndRestart(whileClosed = () => undefined) {
      const snapshots = Object.values(stored).map(values => [values, [...values]]);
      await phone.account?.close({isErasing: false});
      for (const [values, entries] of snapshots) {
        values.clear();
        entries.forEach(([key, value]) => values.set(key, value));
      }
      await whileClosed();
      phone.session = createSession(devices, proxy.url);
      await phone.session.restore();
    },
    async stop() {
      runningPhones.delete(phone);
      await phone.account?.close({isErasing: false});
      await proxy.stop();
    },
  };
  runningPhones.add(phone);
  await phone.signIn();
  return phone;
}
