import {
  MAX_SEGMENT_SPAN_M,
  SNAP_RADIUS_M,
  type SegmentRequest,
  type SegmentResponse,
  type StraightReason,
} from '@roostline/core/api/routing';
import type {GeoPoint, RoutePoint} from '@roostline/core/geo/point';
import {estimateDistanceM} from '@roostline/core/geo/projection';
import {roundTo} from '@roostline/core/math/roundTo';
import {MAX_ROUTE_POINTS} from '@roostline/core/records/routes';
import {sampleStraightLine} from '@roostline/core/routes/sampleStraightLine';
import type {Database} from '../database/openDatabase';
import {estimatePathHeights} from './estimatePathHeights';
import {type Path, findPath} from './network/findPath';
import {createRiderGraphCache} from './ownTracks/createRiderGraphCache';
import type {Heights} from './regions/createHeightReader';
import {type LoadedRegions, createRegionCache, listRegions} from './regions/createRegionCache';

// The cost limit keeps the search for an unreachable goal from scanning a whole country.
const BASE_COST_LIMIT = 200_000;
const COST_LIMIT_PER_METRE = 8;

export interface RoutingService {
  planSegment(ownerId: string, request: SegmentRequest): Promise<SegmentResponse>;
  addHeights(points: GeoPoint[]): Promise<RoutePoint[]>;
}

function toRoutePoints(points: GeoPoint[], heights: Heights): RoutePoint[] {
  return points.map(({lat, lon}, index) => {
    const height = heights[index];
    return height === undefined ? {lat, lon} : {lat, lon, ele: roundTo(height, 1)};
  });
}

async function addHeights(regions: LoadedRegions, points: GeoPoint[]): Promise<RoutePoint[]> {
  return toRoutePoints(points, await regions.readHeights(points));
}

export function createRoutingService(database: Database): RoutingService {
  const loadRegions = createRegionCache(database);
  const getRiderGraph = createRiderGraphCache(database);

  async function followTracks(
    regions: LoadedRegions,
    ownerId: string,
    {from, to}: SegmentRequest,
  ): Promise<Path | StraightReason> {
    const spanM = estimateDistanceM(from, to);
    if (spanM > MAX_SEGMENT_SPAN_M) {
      return 'too_far';
    }
    const graph = await getRiderGraph(regions, ownerId);
    const start = graph.snapPoint(from, SNAP_RADIUS_M);
    const goal = graph.snapPoint(to, SNAP_RADIUS_M);
    if (!start || !goal) {
      return 'no_track_nearby';
    }
    const path = findPath(graph, start, goal, BASE_COST_LIMIT + COST_LIMIT_PER_METRE * spanM);
    if (!path) {
      return 'not_connected';
    }
    return path.points.length > MAX_ROUTE_POINTS ? 'too_far' : path;
  }

  return {
    async planSegment(ownerId, request) {
      const regions = await loadRegions(await listRegions(database));
      const result =
        request.mode === 'tracks' ? await followTracks(regions, ownerId, request) : 'requested';
      if (typeof result !== 'string') {
        const heights = estimatePathHeights(result, await regions.readHeights(result.points));
        const points = toRoutePoints(result.points, heights);
        return {kind: 'tracks', points, usesOneWay: result.usesOneWay};
      }
      const {from, to} = request;
      const points = await addHeights(regions, sampleStraightLine(from, to));
      const hasHeights = points.some(point => point.ele !== undefined);
      return {kind: 'straight', points: hasHeights ? points : [from, to], reason: result};
    },
    async addHeights(points) {
      return addHeights(await loadRegions(await listRegions(database)), points);
    },
  };
}
