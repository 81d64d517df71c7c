import type {RoutePoint} from '@roostline/core/geo/point';
import {type Route, routePointsSchema} from '@roostline/core/records/routes';
import {z} from 'zod';
import type {AccountContext} from '../account/accountContext';
import {readJsonFile, writeJsonFile} from '../account/atomicFiles';

type RouteVersion = Pick<Route, 'id' | 'pointsVersion'>;

const responseSchema = z.object({points: routePointsSchema});

export function getRoutePath({directory}: AccountContext, route: RouteVersion): string {
  return `${directory}/routes/${route.id}.${route.pointsVersion}.json`;
}

/** Call with a new `pointsVersion` before saving the route record. */
export function writeRoutePoints(
  account: AccountContext,
  route: RouteVersion,
  points: readonly RoutePoint[],
): Promise<void> {
  return writeJsonFile(account.devices.files, getRoutePath(account, route), points);
}

/** Resolves to undefined if the file is missing or corrupt. */
export function readLocalRoutePoints(
  account: AccountContext,
  route: RouteVersion,
): Promise<RoutePoint[] | undefined> {
  return readJsonFile(account.devices.files, getRoutePath(account, route));
}

export async function downloadRoutePoints(
  {api}: AccountContext,
  route: RouteVersion,
  signal?: AbortSignal,
): Promise<RoutePoint[]> {
  const {points} = await api.sendRequest({
    method: 'GET',
    path: `/routes/${route.id}/points/${route.pointsVersion}`,
    schema: responseSchema,
    signal,
  });
  return points;
}

/**
 * Returns the route's points from this phone, or else from the server; rejects with an `ApiError`
 * if neither is available.
 */
export async function loadRoutePoints(
  account: AccountContext,
  route: RouteVersion,
): Promise<RoutePoint[]> {
  const localPoints = await readLocalRoutePoints(account, route);
  if (localPoints) {
    return localPoints;
  }
  const points = await downloadRoutePoints(account, route);
  // The file is only a cache here, so a full disk must not hide the route.
  await writeRoutePoints(account, route, points).catch(() => undefined);
  return points;
}
