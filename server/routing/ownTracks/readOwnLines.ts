import type {GeoPoint} from '@roostline/core/geo/point';
import {simplifyLine} from '@roostline/core/geo/simplifyLine';
import type {RoutePlan} from '@roostline/core/records/routes';
import {analyseRide} from '@roostline/core/rides/rideAnalyser';
import {splitIntoLines} from '@roostline/core/rides/samples';
import {runSteps} from '@roostline/core/steps/steps';
import {applyTrim} from '@roostline/core/tracks/applyTrim';
import type {Database} from '../../database/openDatabase';
import {readRidePoints} from '../../tracks/ridePoints';
import {readRoutePoints} from '../../tracks/routePoints';
import {createWay, decodeWays, encodeWays, listPoints} from '../network/way';
import {OWN_WAY_RULES} from './OwnWayCollector';

const SIMPLIFY_TOLERANCE_M = 2;

const RIDE_VERSIONS = `
  SELECT id, started_at, trim_start_at, trim_end_at,
         concat(sum(batch.point_count), '/', trim_start_at, '/', trim_end_at) AS version
  FROM rides JOIN track_batches batch ON batch.ride_id = id
  WHERE owner_id = $ownerId GROUP BY id`;

interface RideRow {
  id: string;
  version: string;
  trimStartAt: Date | null;
  trimEndAt: Date | null;
  /** The stored lines, or null if there are none for this version. */
  ways: Buffer | null;
}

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

/** Filters the ride's fixes as its summary does, and stores the result so that this is done once. */
async function deriveRideLines(database: Database, ride: RideRow): Promise<Buffer> {
  const trim = {
    trimStartAt: ride.trimStartAt?.toISOString(),
    trimEndAt: ride.trimEndAt?.toISOString(),
  };
  const {points} = await readRidePoints(database, ride.id);
  const {samples} = runSteps(analyseRide(applyTrim(points, trim)));
  const ways = encodeWays(
    splitIntoLines(samples).map(line =>
      createWay(OWN_WAY_RULES, simplifyLine(line, SIMPLIFY_TOLERANCE_M)),
    ),
  );
  // Selecting from rides makes this a no-op if the ride has just been deleted.
  await database.runQuery(
    `INSERT INTO ride_lines SELECT id, $version, $ways FROM rides WHERE id = $id FOR KEY SHARE
     ON CONFLICT (ride_id) DO UPDATE SET version = excluded.version, ways = excluded.ways`,
    {id: ride.id, version: ride.version, ways},
  );
  return ways;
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

/** Yields the lines of the rider's rides, newest first, then of their routes. None crosses a pause or a gap. */
export async function* readOwnLines(
  database: Database,
  ownerId: string,
): AsyncGenerator<GeoPoint[]> {
  const rides = await database.runQuery<RideRow>(
    `SELECT id, ride.version, trim_start_at AS "trimStartAt", trim_end_at AS "trimEndAt", ways
     FROM (${RIDE_VERSIONS}) ride
     LEFT JOIN ride_lines ON ride_id = id AND ride_lines.version = ride.version
     ORDER BY started_at DESC, id`,
    {ownerId},
  );
  for (const ride of rides) {
    for (const way of decodeWays(ride.ways ?? (await deriveRideLines(database, ride)))) {
      yield listPoints(way.coordinates);
    }
  }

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
