import {setImmediate} from 'node:timers/promises';
import {MS_PER_MINUTE} from '@roostline/core/calendar/durations';
import type {GeoPoint} from '@roostline/core/geo/point';
import {estimateDistanceM} from '@roostline/core/geo/projection';
import {LRUCache} from 'lru-cache';
import type {Database} from '../../database/openDatabase';
import type {Network} from '../network/buildNetwork';
import {RiderGraph} from '../network/RiderGraph';
import type {LoadedRegions} from '../regions/createRegionCache';
import {OwnWayCollector} from './OwnWayCollector';
import {readOwnLines, readOwnLinesVersion} from './readOwnLines';

/** A longer leg is a line between two waypoints of a sparse GPX route, not the shape of a track. */
const MAX_LEG_M = 5000;
/** Bounds the work between two turns of the event loop. */
const MAX_PIECE_M = 200_000;
/** About 10,000 km off the mapped ways. */
const MAX_POINTS_PER_RIDER = 1_000_000;
const MAX_CACHED_POINTS = 4_000_000;
const MAX_CACHED_RIDERS = 500;
/** A graph refers to the shared network, so expiry also frees one that an import has replaced. */
const CACHE_TTL_MS = 30 * MS_PER_MINUTE;

/** Splits `line` into pieces of bounded length, leaving out legs longer than `MAX_LEG_M`. */
function* splitIntoPieces(line: GeoPoint[]): Generator<GeoPoint[]> {
  let startIndex = 0;
  let pieceM = 0;
  for (let index = 1; index < line.length; index += 1) {
    const legM = estimateDistanceM(line[index - 1]!, line[index]!);
    pieceM += legM;
    if (legM > MAX_LEG_M || pieceM > MAX_PIECE_M) {
      yield line.slice(startIndex, index);
      startIndex = legM > MAX_LEG_M ? index : index - 1;
      pieceM = 0;
    }
  }
  yield line.slice(startIndex);
}

async function buildRiderGraph(
  database: Database,
  shared: Network,
  ownerId: string,
): Promise<RiderGraph> {
  const collector = new OwnWayCollector(shared);
  for await (const line of readOwnLines(database, ownerId)) {
    for (const piece of splitIntoPieces(line)) {
      if (piece.length > 1 && collector.pointCount < MAX_POINTS_PER_RIDER) {
        collector.addLine(piece);
        await setImmediate();
      }
    }
  }
  return new RiderGraph(shared, collector.ways);
}

/**
 * Returns a function that gets a rider's graph, rebuilding it after their tracks or the regions
 * change.
 */
export function createRiderGraphCache(
  database: Database,
): (regions: LoadedRegions, ownerId: string) => Promise<RiderGraph> {
  const graphs = new LRUCache<string, RiderGraph, {shared: Network; ownerId: string}>({
    max: MAX_CACHED_RIDERS,
    maxSize: MAX_CACHED_POINTS,
    sizeCalculation: graph => graph.own.nodes.length + 1,
    ttl: CACHE_TTL_MS,
    ttlAutopurge: true,
    updateAgeOnGet: true,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _staleValue, {context}) =>
      buildRiderGraph(database, context.shared, context.ownerId),
  });
  return async (regions, ownerId) => {
    const key = [ownerId, regions.version, await readOwnLinesVersion(database, ownerId)].join('/');
    return graphs.forceFetch(key, {context: {shared: regions.network, ownerId}});
  };
}
