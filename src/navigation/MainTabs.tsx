import {type BottomTabBarProps, createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {useIsLandscape} from '../components/hooks/useIsLandscape';
import {GarageScreen} from '../screens/garage/GarageScreen';
import {MapScreen} from '../screens/map/MapScreen';
import {PartsScreen} from '../screens/parts/PartsScreen';
import {ProfileScreen} from '../screens/profile/ProfileScreen';
import {RecordingBar} from '../screens/recording/RecordingBar';
import {RecoveryPrompt} from '../screens/recording/RecoveryPrompt';
import {OpenedFileListener} from '../screens/rides/OpenedFileListener';
import {RidesScreen} from '../screens/rides/RidesScreen';
import type {TabParams} from './params';
import {renderRiderLayout} from './screenLayouts';
import {TabBar} from './TabBar';

const Tabs = createBottomTabNavigator<TabParams>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

function renderTabLayout(props: {children: ReactElement}): ReactElement {
  return (
    <>
      {renderRiderLayout(props)}
      <RecordingBar />
    </>
  );
}

export function MainTabs(): ReactElement {
  const tabBarPosition = useIsLandscape() ? 'left' : 'bottom';
  return (
    <>
      <Tabs.Navigator
        tabBar={renderTabBar}
        screenLayout={renderTabLayout}
        screenOptions={{headerShown: false, tabBarPosition}}>
        <Tabs.Screen name="Garage" getComponent={() => GarageScreen} />
        <Tabs.Screen name="Rides" getComponent={() => RidesScreen} />
        <Tabs.Screen name="Map" getComponent={() => MapScreen} />
        <Tabs.Screen name="Parts" getComponent={() => PartsScreen} />
        <Tabs.Screen name="Profile" getComponent={() => ProfileScreen} />
      </Tabs.Navigator>
      <RecoveryPrompt />
      <OpenedFileListener />
    </>
  );
}
