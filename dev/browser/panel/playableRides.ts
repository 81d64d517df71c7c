import {createOutline} from '@roostline/core/geo/outline';
import type {Fix, RoutePoint} from '@roostline/core/geo/point';
import {checkGpxSize} from '@roostline/core/gpx/gpxError';
import {readGpx} from '@roostline/core/gpx/readGpx';
import {orderPoints} from '@roostline/core/routes/direction';
import {runSteps} from '@roostline/core/steps/steps';
import type {Account} from '../../../src/account/openAccount';
import {selectRecord} from '../../../src/store/records/selectors';
import {loadRoutePoints} from '../../../src/sync/routeFiles';
import {getCircuitLap, getTrailPoints} from '../../practiceArea/trails';
import {type RidePlan, simulateRide} from '../../rides/simulateRide';

export interface PlayableRide {
  name: string;
  /** Never empty. */
  fixes: readonly Fix[];
  durationMs: number;
  outline: string;
}

type CoursePlan = Omit<RidePlan, 'seed' | 'startT'>;

const BUILT_IN_PLANS = {
  'Quarry and back': (): CoursePlan => {
    const climb = getTrailPoints('quarryClimb');
    return {
      path: [...climb, ...climb.slice(0, -1).reverse()],
      style: 'trail',
      halts: [{atM: 1500, durationSec: 120}],
    };
  },
  'Ridge scouting': (): CoursePlan => ({
    path: getTrailPoints('ridgeScouting'),
    style: 'trail',
    halts: [
      {atM: 5200, durationSec: 150},
      {atM: 11_000, durationSec: 300},
    ],
  }),
  'Motocross practice': (): CoursePlan => ({
    path: getCircuitLap(),
    style: 'motocross',
    lapCount: 8,
  }),
  'Grand loop': (): CoursePlan => ({
    path: getTrailPoints('grandLoop'),
    style: 'trail',
    reception: 'forest',
    halts: [{atM: 12_000, durationSec: 600}],
  }),
};

export type BuiltInRideName = keyof typeof BUILT_IN_PLANS;

export const BUILT_IN_RIDE_NAMES = Object.keys(BUILT_IN_PLANS) as BuiltInRideName[];

function createPlayableRide(name: string, points: readonly Fix[]): PlayableRide {
  const startT = points[0]?.t ?? 0;
  const fixes = points.map(point => ({...point, t: point.t - startT}));
  return {name, fixes, durationMs: fixes.at(-1)?.t ?? 0, outline: createOutline([fixes])};
}

function simulatePlan(name: string, plan: CoursePlan): PlayableRide {
  return createPlayableRide(name, simulateRide({...plan, seed: 1, startT: 0}).points);
}

function simulateRoute(name: string, path: readonly RoutePoint[]): PlayableRide {
  return simulatePlan(name, {path, style: 'trail'});
}

export function createBuiltInRide(name: BuiltInRideName = 'Quarry and back'): PlayableRide {
  return simulatePlan(name, BUILT_IN_PLANS[name]());
}

/** Plays the file's first ride, or else rides along its first route. Rejects with a `GpxError`. */
export async function readGpxRide(file: File): Promise<PlayableRide> {
  checkGpxSize(file.size);
  const item = runSteps(readGpx(new Uint8Array(await file.arrayBuffer())))[0]!;
  return item.kind === 'ride'
    ? createPlayableRide(file.name, item.points)
    : simulateRoute(file.name, item.points);
}

/** Rides the route that the recording follows, or else the first built-in ride. */
export async function createAutomaticRide(account: Account): Promise<PlayableRide> {
  const draft = account.recorder.ride.getSnapshot();
  const route = selectRecord(account.store.getState(), 'routes', draft?.routeId);
  const points = route && (await loadRoutePoints(account, route).catch(() => undefined));
  return draft && route && points
    ? simulateRoute(route.name, orderPoints(points, draft.direction))
    : createBuiltInRide();
}
