import {Router} from 'express';
import type {ServerContext} from '../context';
import {parseInput} from '../http/parseInput';
import {createRateLimiter} from '../http/rateLimits';
import {deleteAccount} from './deleteAccount';
import {listExportEntries} from './listExportEntries';
import {profileUpdateSchema, readProfile, updateProfile} from './profile';
import {writeZip} from './writeZip';

export function createAccountRouter(context: ServerContext): Router {
  const countExport = createRateLimiter(context, {name: 'export', maxRequests: 10, windowSec: 600});
  return Router()
    .get('/me', async (_request, response) => {
      response.json(await readProfile(context, response.locals.userId));
    })
    .put('/me', async (request, response) => {
      await updateProfile(
        context,
        response.locals.userId,
        parseInput(profileUpdateSchema, request.body),
      );
      response.json(await readProfile(context, response.locals.userId));
    })
    .delete('/me', async (_request, response) => {
      await deleteAccount(context, response.locals.userId);
      response.status(204).end();
    })
    .get('/me/export', async (_request, response) => {
      await countExport(response.locals.userId);
      const entries = await listExportEntries(context, response.locals.userId);
      await writeZip(entries, response.attachment('roostline-export.zip'));
    });
}
