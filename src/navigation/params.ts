import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {ComponentType} from 'react';
import type {GarageParams} from '../screens/garage/params';
import type {MapParams} from '../screens/map/params';
import type {PartsParams} from '../screens/parts/params';
import type {PitCardParams} from '../screens/pitCard/params';
import type {ProfileParams} from '../screens/profile/params';
import type {RecordingParams} from '../screens/recording/params';
import type {RidesParams} from '../screens/rides/params';

export type TabParams = {
  Garage: undefined;
  Rides: undefined;
  Map: undefined;
  Parts: undefined;
  Profile: undefined;
};

export type GuestParams = {Onboarding: undefined; SignIn: undefined};

export type RiderParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  RenewSignIn: undefined;
} & GarageParams &
  RidesParams &
  RecordingParams &
  MapParams &
  PartsParams &
  PitCardParams &
  ProfileParams;

export type StackParams = GuestParams & RiderParams;

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

/**
 * A getter for every screen name in `Params`. With Metro's inline requires, a screen's code is
 * evaluated when it first opens.
 */
export type ScreenTable<Params> = {
  [Name in keyof Params & keyof StackParams]: () => ComponentType<ScreenProps<Name>>;
};

declare global {
  namespace ReactNavigation {
    /** Types `useNavigation()` everywhere. */
    interface RootParamList extends StackParams {}
  }
}
