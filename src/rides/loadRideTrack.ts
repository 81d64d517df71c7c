import type {Ride} from '@roostline/core/records/rides';
import {analyseRide} from '@roostline/core/rides/rideAnalyser';
import {type RideTrim, applyTrim} from '@roostline/core/tracks/applyTrim';
import type {AccountContext} from '../account/accountContext';
import {loadTrack} from '../sync/trackFiles';
import type {RideTrack} from './rideRecord';
import {type StepOptions, runStepsAsync} from './runStepsAsync';

type TrimmedRide = Pick<Ride, 'id'> & RideTrim;

/** The latest track of each open account, so that Stop, Ride detail and its map share one analysis. */
const cachedTracks = new WeakMap<object, {ride: TrimmedRide; track: RideTrack}>();

export function cacheRideTrack({store}: AccountContext, ride: TrimmedRide, track: RideTrack): void {
  cachedTracks.set(store, {ride, track});
}

function isSameTrim(a: RideTrim, b: RideTrim): boolean {
  return a.trimStartAt === b.trimStartAt && a.trimEndAt === b.trimEndAt;
}

/** Reads or downloads the ride's points, as `loadTrack` does, and analyses those that its trim keeps. */
export async function loadRideTrack(
  account: AccountContext,
  ride: TrimmedRide & Pick<Ride, 'pointCount'>,
  options?: StepOptions,
): Promise<RideTrack> {
  const cached = cachedTracks.get(account.store);
  const hasCachedPoints =
    cached?.ride.id === ride.id && cached.track.points.length >= Math.max(1, ride.pointCount);
  if (hasCachedPoints && isSameTrim(cached.ride, ride)) {
    return cached.track;
  }
  const points = hasCachedPoints ? cached.track.points : await loadTrack(account, ride);
  const track = {
    points,
    analysis: await runStepsAsync(analyseRide(applyTrim(points, ride)), options),
  };
  cacheRideTrack(account, ride, track);
  return track;
}
