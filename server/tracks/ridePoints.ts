import {MAX_POINTS_PER_BATCH, MAX_POINTS_PER_RIDE} from '@roostline/core/api/trackPoints';
import {splitIntoBatches} from '@roostline/core/arrays/splitIntoBatches';
import type {TrackPoint} from '@roostline/core/geo/point';
import type {Transaction} from 'sequelize';
import type {Database} from '../database/openDatabase';
import {HttpError} from '../http/HttpError';
import type {RiderTransaction} from '../records/changeLog';
import {decodeBatch, encodeBatch} from './batchCodec';

// Callers check that the rider owns `rideId`.

export async function countRidePoints(
  database: Database,
  rideId: string,
  transaction?: Transaction,
): Promise<number> {
  const [row] = await database.runQuery<{total: string | null}>(
    'SELECT sum(point_count) AS total FROM track_batches WHERE ride_id = $rideId',
    {rideId},
    transaction,
  );
  return Number(row?.total ?? 0);
}

async function decodeBatches(rows: {points: Buffer}[]): Promise<TrackPoint[]> {
  return (await Promise.all(rows.map(row => decodeBatch(row.points)))).flat();
}

/** Sorts by time and keeps the last point for each timestamp. */
function sortUniqueByTime(points: TrackPoint[]): TrackPoint[] {
  return [...new Map(points.map(point => [point.t, point])).values()].sort((a, b) => a.t - b.t);
}

/**
 * Merges `points` into the ride by timestamp, so repeated, overlapping and reordered batches store
 * each point once. Returns the ride's point count.
 */
export async function storeRidePoints(
  {database, transaction}: RiderTransaction,
  rideId: string,
  points: TrackPoint[],
): Promise<number> {
  const incoming = sortUniqueByTime(points);
  const overlappingRows = await database.runQuery<{points: Buffer}>(
    `DELETE FROM track_batches
     WHERE ride_id = $rideId AND first_time <= $lastTime AND last_time >= $firstTime
     RETURNING points`,
    {rideId, firstTime: incoming[0]?.t, lastTime: incoming.at(-1)?.t},
    transaction,
  );
  const merged =
    overlappingRows.length > 0
      ? sortUniqueByTime([...incoming, ...(await decodeBatches(overlappingRows))])
      : incoming;
  for (const batch of splitIntoBatches(merged, MAX_POINTS_PER_BATCH)) {
    await database.runQuery(
      'INSERT INTO track_batches VALUES ($rideId, $firstTime, $lastTime, $count, $bytes)',
      {
        rideId,
        firstTime: batch[0]?.t,
        lastTime: batch.at(-1)?.t,
        count: batch.length,
        bytes: await encodeBatch(batch),
      },
      transaction,
    );
  }
  const pointCount = await countRidePoints(database, rideId, transaction);
  if (pointCount > MAX_POINTS_PER_RIDE) {
    throw new HttpError(
      413,
      'too_large',
      `points: a ride holds ${MAX_POINTS_PER_RIDE} points at most.`,
    );
  }
  return pointCount;
}

/**
 * Returns the points later than `afterTime` from up to `batchCount` batches; by default, the whole
 * track.
 */
export async function readRidePoints(
  database: Database,
  rideId: string,
  {
    afterTime = Number.MIN_SAFE_INTEGER,
    batchCount = MAX_POINTS_PER_RIDE,
  }: {afterTime?: number; batchCount?: number} = {},
): Promise<{points: TrackPoint[]; hasMore: boolean}> {
  const rows = await database.runQuery<{points: Buffer}>(
    `SELECT points FROM track_batches
     WHERE ride_id = $rideId AND last_time > $afterTime ORDER BY first_time LIMIT $limit`,
    {rideId, afterTime, limit: batchCount + 1},
  );
  const points = await decodeBatches(rows.slice(0, batchCount));
  return {points: points.filter(point => point.t > afterTime), hasMore: rows.length > batchCount};
}
