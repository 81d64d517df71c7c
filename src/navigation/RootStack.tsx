import {DarkTheme, NavigationContainer, type Theme} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ComponentType, ReactElement} from 'react';
import {StorageFailureListener} from '../components/feedback/StorageFailureListener';
import {ReminderListener} from '../screens/garage/ReminderListener';
import {colors} from '../theme';
import type {StackParams} from './params';
import {guestScreens, riderScreens} from './routeTable';
import {renderGuestLayout, renderRiderLayout} from './screenLayouts';

const Stack = createNativeStackNavigator<StackParams>();

const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accent,
    background: colors.background,
    card: colors.inset,
  },
};

// From iOS 26 a swipe anywhere goes back by default, which would compete with charts and maps.
const screenOptions = {headerShown: false, fullScreenGestureEnabled: false};

export function RootStack({isSignedIn}: {isSignedIn: boolean}): ReactElement {
  const screens = Object.entries(isSignedIn ? riderScreens : guestScreens) as [
    keyof StackParams,
    () => ComponentType,
  ][];
  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{enabled: false}}>
      <Stack.Navigator
        screenOptions={screenOptions}
        screenLayout={isSignedIn ? renderRiderLayout : renderGuestLayout}>
        {screens.map(([name, getComponent]) => (
          <Stack.Screen key={name} name={name} getComponent={getComponent} />
        ))}
      </Stack.Navigator>
      {isSignedIn && <ReminderListener />}
      {isSignedIn && <StorageFailureListener />}
    </NavigationContainer>
  );
}
