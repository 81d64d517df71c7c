import {Router} from 'express';
import type {ServerContext} from '../context';
import {parseInput} from '../http/parseInput';
import {profileUpdateSchema, readProfile, updateProfile} from './profile';

export function createAccountRouter(context: ServerContext): Router {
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
    });
}
