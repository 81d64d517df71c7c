import type {GeoPoint} from '@roostline/core/geo/point';
import type {RoutePlan} from '@roostline/core/records/routes';
import type {Database} from '../../database/openDatabase';
import {readRoutePoints} from '../../tracks/routePoints';
import {RIDE_VERSIONS, readRideLines} from './rideLines';

/** Returns a value that changes whenever the lines of the rider's rides or routes do. */
export async function readOwnLinesVersion(database: Database, ownerId: string): Promise<string> {
  const [row] = await database.runQuery<{digest: string | null}>(
    `SELECT md5(string_agg(concat(id, version), ',' ORDER BY id)) AS digest FROM (
       SELECT id, version FROM (${RIDE_VERSIONS}) ride
       UNION ALL SELECT id, concat(points_version, updated_at) FROM routes WHERE owner_id = $ownerId
     ) track`,
    {ownerId},
  );
  return row?.digest ?? '';
}

/** A segment that was planned as a straight line is no evidence of a track. */
function omitStraightSegments(points: GeoPoint[], plan: RoutePlan | null): GeoPoint[][] {
  if (!plan) {
    return [points];
  }
  const drawnPoints = plan.isReversed ? [...points].reverse() : points;
  return plan.segments.flatMap(({kind, endIndex}, index) =>
    kind === 'straight'
      ? []
      : [drawnPoints.slice(plan.segments[index - 1]?.endIndex, endIndex + 1)],
  );
}

/**
 * Yields the lines of the rider's rides, newest first, then of their routes. None crosses a pause
 * or a gap.
 */
export async function* readOwnLines(
  database: Database,
  ownerId: string,
): AsyncGenerator<GeoPoint[]> {
  yield* readRideLines(database, ownerId);

  const routes = await database.runQuery<{id: string; version: string; plan: RoutePlan | null}>(
    `SELECT id, points_version AS version, plan FROM routes
     WHERE owner_id = $ownerId ORDER BY created_at DESC, id`,
    {ownerId},
  );
  for (const {id, version, plan} of routes) {
    yield* omitStraightSegments(
      (await readRoutePoints(database, ownerId, id, version)) ?? [],
      plan,
    );
  }
}
