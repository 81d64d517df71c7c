import {deriveId} from '@roostline/core/records/deriveId';
import {prepareRoute} from '@roostline/core/routes/prepareRoute';
import {subDays} from 'date-fns/subDays';
import {type TrailName, getTrailPoints} from '../practiceArea/trails';
import type {ApiRider} from '../server/signInRider';
import type {Stack} from '../server/startStack';
import {type DemoBike, getDemoBikeId} from './demoRider';

const DEMO_ROUTES: {trail: TrailName; name: string; ageDays: number; bike?: DemoBike}[] = [
  {trail: 'ridgeLoop', name: 'Ridge loop', ageDays: 150, bike: 'ktm'},
  {trail: 'forestLoop', name: 'Forest loop', ageDays: 165, bike: 'ktm'},
  {trail: 'passLoop', name: 'Rock garden and pass', ageDays: 180},
  {trail: 'grandLoop', name: 'Grand loop', ageDays: 195, bike: 'ktm'},
  {trail: 'moorCrossing', name: 'Moor crossing', ageDays: 210},
];

export async function seedRoutes(stack: Stack, rider: ApiRider): Promise<void> {
  for (const {trail, name, ageDays, bike} of DEMO_ROUTES) {
    const {points, fields} = prepareRoute(getTrailPoints(trail));
    await rider.putRecord('routes', {
      ...fields,
      id: deriveId(rider.id, `demo-${trail}`),
      name,
      bikeId: bike && getDemoBikeId(rider, bike),
      createdAt: subDays(stack.clock.now(), ageDays).toISOString(),
      points,
    });
  }
}
