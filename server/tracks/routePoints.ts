import {randomUUID} from 'node:crypto';
import type {RoutePoint} from '@roostline/core/geo/point';
import type {AnyRecord} from '@roostline/core/records/kinds';
import {routePointsSchema} from '@roostline/core/records/routes';
import {createOverview} from '@roostline/core/routes/overview';
import {z} from 'zod';
import type {ServerContext} from '../context';
import type {Database} from '../database/openDatabase';
import {HttpError} from '../http/HttpError';
import {parseInput} from '../http/parseInput';
import {writeRecord} from '../records/writeRecord';
import {compressJson, decompressJson} from './compressJson';

const bodySchema = z.object({points: routePointsSchema.nullish()});

export async function readRoutePoints(
  database: Database,
  ownerId: string,
  routeId: string,
  version: string,
): Promise<RoutePoint[] | undefined> {
  const [row] = await database.runQuery<{points: Buffer}>(
    `SELECT points FROM route_points JOIN routes ON routes.id = route_id
     WHERE route_id = $routeId AND version = $version AND owner_id = $ownerId`,
    {routeId, version, ownerId},
  );
  return row && decompressJson<RoutePoint[]>(row.points);
}

/** A version is immutable, so different points sent under an existing version get a new one. */
async function chooseVersion(
  database: Database,
  ownerId: string,
  route: AnyRecord,
  points: RoutePoint[] | undefined,
): Promise<string> {
  const version = (route.pointsVersion as string | undefined) ?? randomUUID();
  const storedPoints = points && (await readRoutePoints(database, ownerId, route.id, version));
  return storedPoints && JSON.stringify(storedPoints) !== JSON.stringify(points)
    ? randomUUID()
    : version;
}

/**
 * Writes a route together with its points. Earlier versions are retained, because a newer edit from
 * a phone that was offline can still refer to one.
 */
export async function writeRoute(
  context: ServerContext,
  ownerId: string,
  route: AnyRecord,
  pointsInput: unknown,
): Promise<AnyRecord> {
  const points = parseInput(bodySchema, {points: pointsInput}).points ?? undefined;
  const version = await chooseVersion(context.database, ownerId, route, points);
  const key = {routeId: route.id, version};
  return writeRecord(
    context,
    ownerId,
    'routes',
    {...route, pointsVersion: version, overview: points ? createOverview(points) : route.overview},
    async ({database, transaction}) => {
      if (points) {
        await database.runQuery(
          'INSERT INTO route_points VALUES ($routeId, $version, $bytes) ON CONFLICT DO NOTHING',
          {...key, bytes: await compressJson(points)},
          transaction,
        );
        return;
      }
      const rows = await database.runQuery(
        'SELECT 1 FROM route_points WHERE route_id = $routeId AND version = $version',
        key,
        transaction,
      );
      if (rows.length === 0) {
        throw new HttpError(400, 'invalid_input', 'points: a route needs at least 2 points.');
      }
    },
  );
}
