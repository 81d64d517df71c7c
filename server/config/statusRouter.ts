import type {ServerConfig} from '@roostline/core/api/config';
import {Router} from 'express';
import type {ServerContext} from '../context';

export function createStatusRouter({database}: ServerContext, config: ServerConfig): Router {
  return Router()
    .get('/health', async (_request, response) => {
      await database.sequelize.authenticate();
      response.json({status: 'ok'});
    })
    .get('/config', (_request, response) => {
      response.json(config);
    });
}
