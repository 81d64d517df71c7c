import type {ScreenTable} from '../../navigation/params';
import {NavigationStartScreen} from './NavigationStartScreen';
import {OfflineMapsScreen} from './offline/OfflineMapsScreen';
import type {MapParams} from './params';
import {RoutePlannerScreen} from './planner/RoutePlannerScreen';
import {RouteDetailScreen} from './RouteDetailScreen';
import {RouteListScreen} from './RouteListScreen';

export const mapScreens: ScreenTable<MapParams> = {
  RouteList: () => RouteListScreen,
  RouteDetail: () => RouteDetailScreen,
  RoutePlanner: () => RoutePlannerScreen,
  NavigationStart: () => NavigationStartScreen,
  OfflineMaps: () => OfflineMapsScreen,
};
