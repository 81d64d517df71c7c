import type {GeoPoint} from '@roostline/core/geo/point';
import {estimateDistanceM} from '@roostline/core/geo/projection';
import type {Route} from '@roostline/core/records/routes';
import RouteIcon from 'lucide-react-native/icons/route';
import {createCasedLine, lineStyles, mergeCasedLines} from '../../components/map/mapLines';
import {MapPin} from '../../components/map/MapPin';
import type {MapCamera, MapLine, MapMarker} from '../../device/mapView';
import {getOverviewPoints} from '../../routes/selectors';
import {sizes} from '../../theme';
import {LOCAL_ZOOM} from './shared/useMapCamera';

const NEARBY_DISTANCE_M = 15_000;
const routePin = <MapPin icon={RouteIcon} />;

function getStart(route: Route): GeoPoint | undefined {
  return getOverviewPoints(route.overview)[0];
}

function measureToStartM(point: GeoPoint, route: Route): number {
  const start = getStart(route);
  return start ? estimateDistanceM(point, start) : Number.MAX_VALUE;
}

export function sortByProximity(
  routes: readonly Route[],
  point: GeoPoint | undefined,
): readonly Route[] {
  return point
    ? [...routes].sort((a, b) => measureToStartM(point, a) - measureToStartM(point, b))
    : routes;
}

/** Shows the rider with the routes that start nearby; with no position, the area of the first route. */
export function createHomeCamera(
  routes: readonly Route[],
  position: GeoPoint | undefined,
): MapCamera | undefined {
  const home = position ?? (routes[0] && getStart(routes[0]));
  if (!home) {
    return undefined;
  }
  const points = routes
    .filter(route => measureToStartM(home, route) <= NEARBY_DISTANCE_M)
    .flatMap(route => getOverviewPoints(route.overview));
  return points.length > 0
    ? {kind: 'fit', points: [home, ...points]}
    : {kind: 'center', point: home, zoom: LOCAL_ZOOM};
}

/** Each route's pin is halfway along it, because many routes share a start. */
export function createRouteOverlay(
  routes: readonly Route[],
  onPress: (routeId: string) => void,
): {lines: MapLine[]; markers: MapMarker[]} {
  const drawable = routes
    .map(route => ({route, points: getOverviewPoints(route.overview)}))
    .filter(({points}) => points.length > 1);
  return {
    lines: mergeCasedLines(
      drawable.map(({route, points}) => createCasedLine(route.id, points, lineStyles.savedRoute)),
    ),
    markers: drawable.map(({route, points}) => ({
      id: route.id,
      point: points[Math.floor(points.length / 2)]!,
      content: routePin,
      size: sizes.target,
      label: `Open ${route.name}`,
      onPress: () => onPress(route.id),
    })),
  };
}
