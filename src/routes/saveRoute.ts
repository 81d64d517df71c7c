import type {RoutePoint} from '@roostline/core/geo/point';
import type {Route, RoutePlan} from '@roostline/core/records/routes';
import {type PreparedRoute, prepareRoute} from '@roostline/core/routes/prepareRoute';
import {v4 as createId} from 'uuid';
import type {AccountContext} from '../account/accountContext';
import {saveRecord} from '../store/records/edits';
import {selectRecord, selectRecords} from '../store/records/selectors';
import {heightsRequested} from '../store/slices/routesSlice';
import {writeRoutePoints} from '../sync/routeFiles';

export interface RouteInput extends Pick<Route, 'name' | 'bikeId'> {
  /** The route to replace. If it has been deleted meanwhile, a new route is saved. */
  id?: string;
  /** Two or more, in the order drawn or ridden. */
  points: readonly RoutePoint[];
  segments?: RoutePlan['segments'];
  /** Replaces the measured ascent. A ride's own figure discounts the GPS noise in its heights. */
  ascentM?: number;
}

async function storeRoute(
  account: AccountContext,
  {id, name, bikeId, ascentM}: RouteInput,
  {points, fields}: PreparedRoute,
): Promise<Route> {
  const {store, devices} = account;
  const existing = selectRecord(store.getState(), 'routes', id);
  const draft = {
    ...fields,
    id: existing?.id ?? createId(),
    name,
    bikeId,
    ascentM: ascentM ?? fields.ascentM,
    createdAt: existing?.createdAt ?? new Date(devices.clock.now()).toISOString(),
    pointsVersion: createId(),
  };
  await writeRoutePoints(account, draft, points);
  store.dispatch(saveRecord('routes', draft));
  if (points.some(point => point.ele === undefined)) {
    store.dispatch(heightsRequested(draft.id));
  }
  return selectRecord(store.getState(), 'routes', draft.id)!;
}

export function saveRoute(account: AccountContext, input: RouteInput): Promise<Route> {
  return storeRoute(account, input, prepareRoute(input.points, input.segments));
}

/** Saves `input` unless a route with the same line exists, as after importing a file twice. */
export async function importRoute(
  account: AccountContext,
  input: RouteInput,
): Promise<{route: Route; isDuplicate: boolean}> {
  const prepared = prepareRoute(input.points);
  const {distanceM, overview} = prepared.fields;
  const duplicate = selectRecords(account.store.getState(), 'routes').find(
    route => route.distanceM === distanceM && String(route.overview) === String(overview),
  );
  return duplicate
    ? {route: duplicate, isDuplicate: true}
    : {route: await storeRoute(account, input, prepared), isDuplicate: false};
}
