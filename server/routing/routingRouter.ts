import {Router} from 'express';
import type {ServerContext} from '../context';

export function createRoutingRouter(_context: ServerContext): Router {
  return Router();
}
