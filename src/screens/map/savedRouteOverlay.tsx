import {weakMapMemoize} from '@reduxjs/toolkit';
import type {GeoPoint} from '@roostline/core/geo/point';
import {estimateDistanceM} from '@roostline/core/geo/projection';
import type {Route} from '@roostline/core/records/routes';
import {readOverview} from '@roostline/core/routes/overview';
import RouteIcon from 'lucide-react-native/icons/route';
import {createCasedLine, lineStyles, mergeCasedLines} from '../../components/map/mapLines';
import {MapPin} from '../../components/map/MapPin';
import type {MapCamera, MapLine, MapMarker} from '../../device/mapView';
import {getOverviewPoints} from '../../routes/selectors';
import {sizes} from '../../theme';
import {selectVisiblePins} from './shared/selectVisiblePins';
import {LOCAL_ZOOM, type Viewport} from './shared/useMapCamera';

const NEARBY_DISTANCE_M = 12_000;
// Each line is a native view, so only the routes nearest to the middle of the map are drawn.
const MAX_DRAWN_ROUTES = 30;
const SAMPLE_STRIDE = 8;
const routePin = <MapPin icon={RouteIcon} />;

/** Enough points to rank routes by distance, which happens each time the map moves. */
const sampleOverview = weakMapMemoize((overview: Route['overview']) =>
  readOverview(overview.filter((_point, index) => index % SAMPLE_STRIDE === 0)),
);

function selectNearestRoutes(routes: readonly Route[], center: GeoPoint): Route[] {
  return routes
    .filter(route => route.overview.length > 1)
    .map(route => ({
      route,
      distanceM: Math.min(
        ...sampleOverview(route.overview).map(point => estimateDistanceM(center, point)),
      ),
    }))
    .sort((a, b) => a.distanceM - b.distanceM)
    .slice(0, MAX_DRAWN_ROUTES)
    .map(({route}) => route);
}

/**
 * Shows the rider with the routes nearby; with no position, the area where the first route starts.
 */
export function createHomeCamera(
  routes: readonly Route[],
  position: GeoPoint | undefined,
): MapCamera | undefined {
  const firstRoute = routes.find(route => route.overview.length > 0);
  const home = position ?? (firstRoute && getOverviewPoints(firstRoute.overview)[0]);
  if (!home) {
    return undefined;
  }
  const points = selectNearestRoutes(routes, home)
    .flatMap(route => getOverviewPoints(route.overview))
    .filter(point => estimateDistanceM(home, point) <= NEARBY_DISTANCE_M);
  return points.length > 1
    ? {kind: 'fit', points: [home, ...points]}
    : {kind: 'center', point: home, zoom: LOCAL_ZOOM};
}

/** A route's pin is halfway along it, because many routes share a start. */
function getPinPoint(route: Route): GeoPoint & {route: Route} {
  const points = getOverviewPoints(route.overview);
  return {...points[Math.floor(points.length / 2)]!, route};
}

export function createRouteOverlay(
  routes: readonly Route[],
  viewport: Viewport | undefined,
  onPress: (routeId: string) => void,
): {lines: MapLine[]; markers: MapMarker[]} {
  const nearestRoutes = viewport ? selectNearestRoutes(routes, viewport.center) : [];
  return {
    lines: mergeCasedLines(
      nearestRoutes.map(route =>
        createCasedLine(route.id, getOverviewPoints(route.overview), lineStyles.savedRoute),
      ),
    ),
    markers: selectVisiblePins(nearestRoutes.map(getPinPoint), viewport).map(
      ({route, ...point}) => ({
        id: route.id,
        point,
        content: routePin,
        size: sizes.target,
        label: `Open ${route.name}`,
        onPress: () => onPress(route.id),
      }),
    ),
  };
}
