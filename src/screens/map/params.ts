export type MapParams = {
  RouteDetail: {routeId: string};
};
