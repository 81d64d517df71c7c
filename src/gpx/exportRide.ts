import type {TrackPoint} from '@roostline/core/geo/point';
import {writeGpx} from '@roostline/core/gpx/writeGpx';
import type {Ride} from '@roostline/core/records/rides';
import {applyTrim} from '@roostline/core/tracks/applyTrim';
import type {AccountContext} from '../account/accountContext';
import {getRideDate, getRideTitle} from '../rides/rideTime';
import {runStepsAsync} from '../rides/runStepsAsync';
import {shareTextFile} from './shareTextFile';

/** Shares the ride as GPX. Trimmed points are left out, because they often lead to the rider's home. */
export async function exportRide(
  account: AccountContext,
  ride: Ride,
  points: readonly TrackPoint[],
): Promise<void> {
  const name = getRideTitle(ride);
  const text = await runStepsAsync(
    writeGpx({
      kind: 'ride',
      name,
      points: applyTrim(points, ride),
      utcOffsetMin: ride.utcOffsetMin,
    }),
  );
  await shareTextFile(account, {
    title: `${getRideDate(ride)} ${name}`,
    extension: 'gpx',
    mimeType: 'application/gpx+xml',
    text,
  });
}
