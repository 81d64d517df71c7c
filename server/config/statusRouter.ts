import type {ServerConfig} from '@roostline/core/api/config';
import {Router} from 'express';
import type {ServerContext} from '../context';
import {HttpError} from '../http/HttpError';

export function createStatusRouter({database}: ServerContext, config: ServerConfig): Router {
  return Router()
    .get('/health', async (_request, response) => {
      await database.sequelize.authenticate().catch(() => {
        throw new HttpError(503, 'unavailable', 'The database is unreachable.');
      });
      response.json({status: 'ok'});
    })
    .get('/config', (_request, response) => {
      response.json(config);
    });
}
