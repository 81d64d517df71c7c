import {Router} from 'express';
import type {ServerContext} from '../context';

export function createOrderRouter(_context: ServerContext): Router {
  return Router();
}
