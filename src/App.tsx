import {type ReactElement, useEffect} from 'react';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import type {Session} from './account/createSession';
import {OpenAccountContext, SessionContext, useSession} from './account/useAccount';
import {ToastHost, ToastListener} from './components/feedback/toast';
import {type Devices, DevicesContext} from './device/devices';
import {RootStack} from './navigation/RootStack';
import {LaunchScreen} from './screens/auth/LaunchScreen';
import {useObservable} from './store/useObservable';

export interface AppProps {
  devices: Devices;
  /** Created once by the entry point, from the same devices. */
  session: Session;
}

function SessionScreens(): ReactElement {
  const state = useObservable(useSession().state);
  if (state.status === 'guest') {
    return <RootStack isSignedIn={false} />;
  }
  if (state.status !== 'signedIn') {
    return <LaunchScreen state={state} />;
  }
  return (
    <OpenAccountContext key={state.account.user.id} value={state.account}>
      <Provider store={state.account.store}>
        <RootStack isSignedIn />
      </Provider>
    </OpenAccountContext>
  );
}

export function App({devices, session}: AppProps): ReactElement {
  useEffect(() => {
    void session.restore();
  }, [session]);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <DevicesContext value={devices}>
          <SessionContext value={session}>
            <StatusBar barStyle="light-content" />
            <SessionScreens />
            <ToastHost />
            <ToastListener />
          </SessionContext>
        </DevicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
