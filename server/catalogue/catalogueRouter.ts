import {Router} from 'express';
import type {ServerContext} from '../context';

export function createCatalogueRouter(_context: ServerContext): Router {
  return Router();
}
