import {
  HEIGHTS_PATH,
  type HeightsResponse,
  SEGMENT_PATH,
  heightsRequestSchema,
  segmentRequestSchema,
} from '@roostline/core/api/routing';
import {Router} from 'express';
import type {ServerContext} from '../context';
import {parseInput} from '../http/parseInput';
import {createRoutingService} from './createRoutingService';

export function createRoutingRouter({database}: ServerContext): Router {
  const routing = createRoutingService(database);
  return Router()
    .post(SEGMENT_PATH, async (request, response) => {
      const segmentRequest = parseInput(segmentRequestSchema, request.body);
      response.json(await routing.planSegment(response.locals.userId, segmentRequest));
    })
    .post(HEIGHTS_PATH, async (request, response) => {
      const points = await routing.addHeights(
        parseInput(heightsRequestSchema, request.body).points,
      );
      response.json({heights: points.map(point => point.ele ?? null)} satisfies HeightsResponse);
    });
}
