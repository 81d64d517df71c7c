import type {TrackPoint} from '@roostline/core/geo/point';
import type {GpxItem} from '@roostline/core/gpx/gpxItem';
import {writeGpx} from '@roostline/core/gpx/writeGpx';
import type {Ride} from '@roostline/core/records/rides';
import type {Route} from '@roostline/core/records/routes';
import {applyTrim} from '@roostline/core/tracks/applyTrim';
import type {AccountContext} from '../account/accountContext';
import {getRideDate, getRideTitle} from '../rides/rideTime';
import {runStepsAsync} from '../rides/runStepsAsync';
import {loadRoutePoints} from '../sync/routeFiles';
import {shareTextFile} from './shareTextFile';

async function shareGpx(account: AccountContext, title: string, item: GpxItem): Promise<void> {
  const text = await runStepsAsync(writeGpx(item));
  await shareTextFile(account, {title, extension: 'gpx', mimeType: 'application/gpx+xml', text});
}

/**
 * Shares the ride as GPX. Trimmed points are left out, because they often lead to the rider's home.
 */
export async function exportRide(
  account: AccountContext,
  ride: Ride,
  points: readonly TrackPoint[],
): Promise<void> {
  const name = getRideTitle(ride);
  await shareGpx(account, `${getRideDate(ride)} ${name}`, {
    kind: 'ride',
    name,
    points: applyTrim(points, ride),
    utcOffsetMin: ride.utcOffsetMin,
  });
}

export async function exportRoute(account: AccountContext, route: Route): Promise<void> {
  const points = await loadRoutePoints(account, route);
  await shareGpx(account, route.name, {kind: 'route', name: route.name, points});
}
