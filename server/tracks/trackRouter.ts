import {
  columnBatchSchema,
  fromApiPoint,
  pointBatchSchema,
  toApiPoint,
} from '@roostline/core/api/trackPoints';
import {idField} from '@roostline/core/records/fields';
import {toDeltaColumns} from '@roostline/core/tracks/deltaColumns';
import {type Request, Router} from 'express';
import type {Transaction} from 'sequelize';
import {z} from 'zod';
import type {ServerContext} from '../context';
import {createNotFoundError} from '../http/HttpError';
import {parseIdParameter} from '../http/parseIdParameter';
import {parseInput} from '../http/parseInput';
import {runRiderTransaction} from '../records/changeLog';
import {enqueueRideLines} from '../routing/ownTracks/rideLineJobs';
import {countRidePoints, readRidePoints, storeRidePoints} from './ridePoints';
import {readRoutePoints} from './routePoints';

export const pointQuerySchema = z.object({
  after: z.coerce.number().int().optional(),
  format: z.enum(['points', 'columns']).default('points'),
});
const routeVersionSchema = z.object({id: idField, version: idField});

export function createTrackRouter(context: ServerContext): Router {
  const {database} = context;

  async function requireOwnRideId(
    request: Request,
    ownerId: string,
    transaction?: Transaction,
  ): Promise<string> {
    const id = parseIdParameter(request);
    if ((await database.records.rides.count({where: {id, ownerId}, transaction})) === 0) {
      throw createNotFoundError('That ride');
    }
    return id;
  }

  return Router()
    .post('/rides/:id/points', async (request, response) => {
      const points = request.body?.columns
        ? parseInput(columnBatchSchema, request.body).columns
        : parseInput(pointBatchSchema, request.body).points.map(fromApiPoint);
      const pointCount = await runRiderTransaction(database, response.locals.userId, async scope =>
        storeRidePoints(
          scope,
          await requireOwnRideId(request, scope.ownerId, scope.transaction),
          points,
        ),
      );
      await enqueueRideLines(context, response.locals.userId);
      response.json({pointCount});
    })
    .get('/rides/:id/points', async (request, response) => {
      const rideId = await requireOwnRideId(request, response.locals.userId);
      const {after, format} = parseInput(pointQuerySchema, request.query);
      const {points, hasMore} = await readRidePoints(database, rideId, {
        afterTime: after,
        batchCount: 1,
      });
      const next = hasMore ? String(points.at(-1)?.t) : null;
      response.json(
        format === 'columns'
          ? {columns: toDeltaColumns(points), next}
          : {items: points.map(toApiPoint), next},
      );
    })
    .get('/rides/:id/points/count', async (request, response) => {
      const rideId = await requireOwnRideId(request, response.locals.userId);
      response.json({pointCount: await countRidePoints(database, rideId)});
    })
    .get('/routes/:id/points/:version', async (request, response) => {
      const {id, version} = parseInput(routeVersionSchema, request.params);
      const points = await readRoutePoints(database, response.locals.userId, id, version);
      if (!points) {
        throw createNotFoundError('That route');
      }
      response.json({points});
    });
}
