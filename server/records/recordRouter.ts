import {idField} from '@roostline/core/records/fields';
import {
  type AnyRecord,
  RECORD_KINDS,
  type RecordKind,
  recordKinds,
} from '@roostline/core/records/kinds';
import {type Request, Router} from 'express';
import {Op} from 'sequelize';
import {z} from 'zod';
import type {ServerContext} from '../context';
import {createPage} from '../http/createPage';
import {createNotFoundError} from '../http/HttpError';
import {parseIdParameter} from '../http/parseIdParameter';
import {parseInput} from '../http/parseInput';
import {readRoutePoints, writeRoute} from '../tracks/routePoints';
import {acceptDerivedFields} from './acceptDerivedFields';
import {addDerivedFields} from './addDerivedFields';
import {deleteRecord} from './deleteRecord';
import {findRecords} from './findRecords';
import {readChanges} from './readChanges';
import {writeRecord} from './writeRecord';

const pageLimit = z.coerce.number().int().min(1).max(2000);
export const listQuerySchema = z.object({after: idField.optional(), limit: pageLimit.default(200)});
export const changesQuerySchema = z.object({
  since: z
    .string()
    .regex(/^\d{0,15}$/, 'Expected a cursor')
    .default(''),
  limit: pageLimit.default(1000),
});

/** Reads null as "not set", and takes the id from the path. */
function parseRecord(kind: RecordKind, request: Request): AnyRecord {
  const body = parseInput(z.record(z.string(), z.unknown()), request.body);
  const fields = Object.fromEntries(Object.entries(body).filter(([, value]) => value !== null));
  return parseInput<AnyRecord>(recordKinds[kind].schema, {
    ...fields,
    id: parseIdParameter(request),
  });
}

function createKindRouter(context: ServerContext, kind: RecordKind): Router {
  const {database} = context;
  return Router()
    .get('/', async (request, response) => {
      const ownerId = response.locals.userId;
      const {after, limit} = parseInput(listQuerySchema, request.query);
      const where = after ? {ownerId, id: {[Op.gt]: after}} : {ownerId};
      const records = await findRecords(database, kind, {where, order: ['id'], limit: limit + 1});
      const {items, next} = createPage(records, limit, record => record.id);
      response.json({items: await addDerivedFields(context, ownerId, kind, items), next});
    })
    .get('/:id', async (request, response) => {
      const ownerId = response.locals.userId;
      const records = await findRecords(database, kind, {
        where: {id: parseIdParameter(request), ownerId},
      });
      const [record] = await addDerivedFields(context, ownerId, kind, records);
      if (!record) {
        throw createNotFoundError();
      }
      const points =
        kind === 'routes'
          ? await readRoutePoints(database, ownerId, record.id, record.pointsVersion as string)
          : undefined;
      response.json({...record, points});
    })
    .put('/:id', async (request, response) => {
      const ownerId = response.locals.userId;
      const incoming = await acceptDerivedFields(
        context,
        ownerId,
        kind,
        parseRecord(kind, request),
        request.body,
      );
      const stored =
        kind === 'routes'
          ? await writeRoute(context, ownerId, incoming, request.body.points)
          : await writeRecord(context, ownerId, kind, incoming);
      const [record] = await addDerivedFields(context, ownerId, kind, [stored]);
      response.json(record);
    })
    .delete('/:id', async (request, response) => {
      await deleteRecord(database, response.locals.userId, kind, parseIdParameter(request));
      response.status(204).end();
    });
}

export function createRecordRouter(context: ServerContext): Router {
  const router = Router().get('/changes', async (request, response) => {
    const {since, limit} = parseInput(changesQuerySchema, request.query);
    response.json(await readChanges(context.database, response.locals.userId, since || '0', limit));
  });
  for (const kind of RECORD_KINDS) {
    router.use(recordKinds[kind].path, createKindRouter(context, kind));
  }
  return router;
}
