import {OnboardingScreen} from '../screens/auth/OnboardingScreen';
import {RenewSignInScreen, SignInScreen} from '../screens/auth/SignInScreen';
import {garageScreens} from '../screens/garage/screens';
import {mapScreens} from '../screens/map/screens';
import {partsScreens} from '../screens/parts/screens';
import {pitCardScreens} from '../screens/pitCard/screens';
import {profileScreens} from '../screens/profile/screens';
import {recordingScreens} from '../screens/recording/screens';
import {ridesScreens} from '../screens/rides/screens';
import {MainTabs} from './MainTabs';
import type {GuestParams, RiderParams, ScreenTable} from './params';

// The first screen of each table is its initial route.

export const guestScreens: ScreenTable<GuestParams> = {
  Onboarding: () => OnboardingScreen,
  SignIn: () => SignInScreen,
};

export const riderScreens: ScreenTable<RiderParams> = {
  Tabs: () => MainTabs,
  RenewSignIn: () => RenewSignInScreen,
  ...garageScreens,
  ...ridesScreens,
  ...recordingScreens,
  ...mapScreens,
  ...partsScreens,
  ...pitCardScreens,
  ...profileScreens,
};
