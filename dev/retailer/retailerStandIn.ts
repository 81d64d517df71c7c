import {Router} from 'express';
import type {ServerContext} from '../../server/context';
import type {Environment} from '../../server/settings';

export function getPartnerSettings(_retailerUrl: string): Environment {
  return {};
}

export function createRetailerRouter(_context: ServerContext): Router {
  return Router();
}
