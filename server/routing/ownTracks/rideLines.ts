import type {GeoPoint} from '@roostline/core/geo/point';
import {simplifyLine} from '@roostline/core/geo/simplifyLine';
import {analyseRide} from '@roostline/core/rides/rideAnalyser';
import {splitIntoLines} from '@roostline/core/rides/samples';
import {runSteps} from '@roostline/core/steps/steps';
import {applyTrim} from '@roostline/core/tracks/applyTrim';
import type {Database} from '../../database/openDatabase';
import {readRidePoints} from '../../tracks/ridePoints';
import {createWay, decodeWays, encodeWays, listPoints} from '../network/way';
import {OWN_WAY_RULES} from './OwnWayCollector';

const SIMPLIFY_TOLERANCE_M = 2;

export const RIDE_VERSIONS = `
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

/**
 * Filters the ride's fixes as its summary does, and stores the result so that this is done once.
 */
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

function listRides(database: Database, ownerId: string): Promise<RideRow[]> {
  return database.runQuery<RideRow>(
    `SELECT id, ride.version, trim_start_at AS "trimStartAt", trim_end_at AS "trimEndAt", ways
     FROM (${RIDE_VERSIONS}) ride
     LEFT JOIN ride_lines ON ride_id = id AND ride_lines.version = ride.version
     ORDER BY started_at DESC, id`,
    {ownerId},
  );
}

export async function deriveMissingRideLines(database: Database, ownerId: string): Promise<void> {
  for (const ride of await listRides(database, ownerId)) {
    if (!ride.ways) {
      await deriveRideLines(database, ride);
    }
  }
}

export async function* readRideLines(
  database: Database,
  ownerId: string,
): AsyncGenerator<GeoPoint[]> {
  for (const ride of await listRides(database, ownerId)) {
    for (const way of decodeWays(ride.ways ?? (await deriveRideLines(database, ride)))) {
      yield listPoints(way.coordinates);
    }
  }
}
