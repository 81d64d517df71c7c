import type {Viewport} from './shared/useMapCamera';

export type MapParams = {
  RouteList: undefined;
  RouteDetail: {routeId: string};
  /** Edits the route `routeId`, or plans a new one starting at `viewport`. */
  RoutePlanner: {routeId?: string; viewport?: Viewport} | undefined;
  NavigationStart: {routeId: string};
  OfflineMaps: undefined;
};
