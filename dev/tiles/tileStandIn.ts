import {Router} from 'express';
import type {ServerContext} from '../../server/context';
import type {Environment} from '../../server/settings';

export function getTileSettings(_tilesUrl: string): Environment {
  return {
    MAP_LAYERS: JSON.stringify([
      {
        id: 'plain',
        name: 'Plain',
        kind: 'topographic',
        minZoom: 0,
        maxZoom: 17,
        credit: '',
        allowsPrecaching: false,
      },
    ]),
  };
}

export function createTileRouter(_context: ServerContext): Router {
  return Router();
}
