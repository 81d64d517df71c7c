import {useIsFocused, useNavigation} from '@react-navigation/native';
import {type ReactElement, type ReactNode, useLayoutEffect, useMemo} from 'react';
import {Provider} from 'react-redux';
import {useAccount} from '../account/useAccount';
import {createScreenStore} from '../store/createScreenStore';

export function ScreenStoreProvider({children}: {children: ReactNode}): ReactElement {
  const {store} = useAccount();
  const navigation = useNavigation();
  const screenStore = useMemo(
    () => createScreenStore(store, navigation.isFocused),
    [store, navigation],
  );
  const isFocused = useIsFocused();
  useLayoutEffect(() => screenStore.startUpdates(), [screenStore]);
  useLayoutEffect(() => screenStore.requestUpdate(), [screenStore, isFocused]);
  return <Provider store={screenStore}>{children}</Provider>;
}
