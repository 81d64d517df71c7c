import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {act, fireEvent, render, screen, waitFor} from '@testing-library/react-native';
import {ActivityIndicator, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {createMemoryBackend} from '../../dev/devices/backend';
import {createSimulator} from '../../dev/devices/createSimulator';
import {DEMO_EMAIL, getDemoBikeId} from '../../dev/seed/demoRider';
import {spawnServer} from '../../dev/server/spawnServer';
import {createSession} from '../../src/account/createSession';
import {OpenAccountContext, SessionContext} from '../../src/account/useAccount';
import {DevicesContext} from '../../src/device/devices';
import {PlainMapView} from '../../src/device/native/map/PlainMapView';
import {guestScreens, riderScreens} from '../../src/navigation/routeTable';
import {selectBikeRecords, selectRecords} from '../../src/store/records/selectors';
import {syncStatusChanged} from '../../src/store/slices/syncStatusSlice';
import {buildTrackPoints} from '../support/builders';
import {testLocale} from '../support/testLocale';

const Stack = createNativeStackNavigator();
const FRAME = {x: 0, y: 0, width: 390, height: 844};
const METRICS = {frame: FRAME, insets: {top: 47, right: 0, bottom: 34, left: 0}};
const SCREENS = {...guestScreens, ...riderScreens};
const TABS = ['Rides', 'Map', 'Parts', 'Profile'];

let server;
let session;
let account;
/** A valid value for every route parameter that any screen requires. */
let routeParams;

async function collectRouteParams() {
  const state = account.store.getState();
  const bikeId = getDemoBikeId(account.user, 'ktm');
  const getFirstRecord = kind => selectBikeRecords(state, kind, bikeId)[0];
  const fetchFirstItem = async path => {
    const {url, headers} = await account.api.getImageRequest(path, false);
    return (await (await fetch(url, {headers})).json()).items[0];
  };
  const {id: setupId, ...tire} = getFirstRecord('tireSetups');
  const route = '<rte><rtept lat="47" lon="11"/><rtept lat="47.1" lon="11"/></rte>';
  await account.devices.files.writeText('two.gpx', `<gpx>${route}${route}</gpx>`);
  return {
    ...tire,
    setupId,
    planId: getFirstRecord('servicePlans').id,
    rideId: getFirstRecord('rides').id,
    routeId: selectRecords(state, 'routes')[0].id,
    part: await fetchFirstItem('/parts'),
    orderId: (await fetchFirstItem('/orders')).id,
    file: {path: 'two.gpx', name: 'two.gpx', sizeBytes: 200},
  };
}

beforeAll(async () => {
  server = await spawnServer({}, 'test/support/demoStackProcess.ts');
  const simulator = await createSimulator(() => createMemoryBackend());
  const MapView = props => <PlainMapView size={FRAME} {...props} />;
  session = createSession(
    {
      ...simulator.devices,
      locale: testLocale,
      MapView,
      ImageView: View,
      pickers: {subscribeToOpenedFiles: () => undefined},
    },
    server.url,
  );
  await session.verifyCode(DEMO_EMAIL, server.firstLogEntry.code);
  account = session.state.getSnapshot().account;
  await account.sync.syncNow();
  routeParams = await collectRouteParams();
  await account.recorder.startRide({});
  simulator.gps.emitFixes(buildTrackPoints(60));
}, 180_000);

afterAll(async () => {
  await account?.close({isErasing: false});
  await server.stop();
});
afterEach(() => jest.restoreAllMocks());

function renderScreen(name, params) {
  render(
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={METRICS}>
        <DevicesContext value={account.devices}>
          <SessionContext value={session}>
            <OpenAccountContext value={account}>
              <Provider store={account.store}>
                <NavigationContainer>
                  <Stack.Navigator screenOptions={{headerShown: false}}>
                    <Stack.Screen name={name} getComponent={SCREENS[name]} initialParams={params} />
                  </Stack.Navigator>
                </NavigationContainer>
              </Provider>
            </OpenAccountContext>
          </SessionContext>
        </DevicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>,
  );
}

/** Returns DOM elements and text outside `<Text>`: a browser renders both, and a phone crashes. */
function findWebOnlyNodes() {
  const hostNodes = screen.root.findAll(node => typeof node.type === 'string');
  return hostNodes
    .filter(
      ({type, children}) =>
        /^[a-z]/.test(type) ||
        (type !== 'Text' && children.some(child => typeof child === 'string')),
    )
    .map(node => node.type);
}

test.each([...Object.keys(SCREENS).map(name => [name, '']), ...TABS.map(tab => ['Tabs', tab])])(
  '%s %s renders with native components',
  async (name, tab) => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    account.store.dispatch(syncStatusChanged({isSignInExpired: name === 'RenewSignIn'}));
    renderScreen(name, tab ? {screen: tab} : routeParams);
    await waitFor(() => expect(screen.UNSAFE_queryAllByType(ActivityIndicator).length).toBe(0), {
      timeout: 20_000,
    });
    // Charts and maps draw only once they know their size.
    await act(async () =>
      screen.root
        .findAll(node => node.type === 'View' && node.props.onLayout)
        .forEach(node => fireEvent(node, 'layout', {persist() {}, nativeEvent: {layout: FRAME}})),
    );

    expect(screen.getAllByRole('button').length).toBeGreaterThan(0);
    expect(findWebOnlyNodes()).toEqual([]);
    // The services run outside React, so their updates are never inside act().
    expect(
      consoleError.mock.calls.filter(([message]) => !String(message).includes('act(')),
    ).toEqual([]);
  },
);
