import type {Ride} from '@roostline/core/records/rides';
import {analyseRide} from '@roostline/core/rides/rideAnalyser';
import {type RideTrim, applyTrim} from '@roostline/core/tracks/applyTrim';
import type {AccountContext} from '../account/accountContext';
import {loadTrack} from '../sync/trackFiles';
import type {RideTrack} from './rideRecord';
import {type StepOptions, runStepsAsync} from './runStepsAsync';

type TrimmedRide = Pick<Ride, 'id'> & RideTrim;
type RequestedRide = TrimmedRide & Pick<Ride, 'pointCount'>;

interface CacheEntry {
  ride: TrimmedRide;
  track: RideTrack;
}

/**
 * The latest track of each open account, so that Stop, Ride detail and its map share one analysis.
 */
const cachedTracks = new WeakMap<object, CacheEntry>();

export function cacheRideTrack({store}: AccountContext, ride: TrimmedRide, track: RideTrack): void {
  cachedTracks.set(store, {ride, track});
}

function isSameTrim(a: RideTrim, b: RideTrim): boolean {
  return a.trimStartAt === b.trimStartAt && a.trimEndAt === b.trimEndAt;
}

function findCacheEntry({store}: AccountContext, ride: RequestedRide): CacheEntry | undefined {
  const entry = cachedTracks.get(store);
  const hasAllPoints =
    entry?.ride.id === ride.id && entry.track.points.length >= Math.max(1, ride.pointCount);
  return hasAllPoints ? entry : undefined;
}

export function findCachedTrack(
  account: AccountContext,
  ride: RequestedRide,
): RideTrack | undefined {
  const entry = findCacheEntry(account, ride);
  return entry && isSameTrim(entry.ride, ride) ? entry.track : undefined;
}

/**
 * Reads or downloads the ride's points, as `loadTrack` does, and analyses those that its trim
 * keeps.
 */
export async function loadRideTrack(
  account: AccountContext,
  ride: RequestedRide,
  options?: StepOptions,
): Promise<RideTrack> {
  const cachedTrack = findCachedTrack(account, ride);
  if (cachedTrack) {
    return cachedTrack;
  }
  const points = findCacheEntry(account, ride)?.track.points ?? (await loadTrack(account, ride));
  const track = {
    points,
    analysis: await runStepsAsync(analyseRide(applyTrim(points, ride)), options),
  };
  cacheRideTrack(account, ride, track);
  return track;
}
