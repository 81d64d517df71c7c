import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';
import {createObservable} from '../../store/createObservable';
import type {Observable} from '../system';

/** iOS reports `inactive` under a dialog or the notification centre, where location still flows. */
export const isForeground: Observable<boolean> = {
  getSnapshot: () => AppState.currentState !== 'background',
  subscribe(listener) {
    let wasForeground = isForeground.getSnapshot();
    const subscription = AppState.addEventListener('change', () => {
      if (wasForeground !== isForeground.getSnapshot()) {
        wasForeground = !wasForeground;
        listener();
      }
    });
    return () => subscription.remove();
  },
};

export function observeConnectivity(apiUrl: string): Observable<boolean> {
  const isOnline = createObservable(true);
  // The default probe goes to Google.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async response => response.ok,
  });
  NetInfo.addEventListener(state =>
    isOnline.setValue(state.isConnected !== false && state.isInternetReachable !== false),
  );
  return isOnline;
}
