import type {TrackPoint} from '@roostline/core/geo/point';
import type {Ride} from '@roostline/core/records/rides';
import {analyseRide} from '@roostline/core/rides/rideAnalyser';
import type {AccountContext} from '../account/accountContext';
import {loadTrack} from '../sync/trackFiles';
import type {RideTrack} from './rideRecord';
import {type StepOptions, runStepsAsync} from './runStepsAsync';

export type RideTrim = Pick<Ride, 'trimStartAt' | 'trimEndAt'>;
export type TrackVersion = Pick<Ride, 'id' | 'pointCount'> & RideTrim;

/** The server has only part of the track, because the phone that recorded it is still uploading. */
export class IncompleteTrackError extends Error {}

/** The latest track of each open account, so that Stop, Ride detail and its map share one analysis. */
const cachedTracks = new WeakMap<object, {ride: Pick<Ride, 'id'> & RideTrim; track: RideTrack}>();

export function cacheRideTrack(
  {store}: AccountContext,
  ride: Pick<Ride, 'id'> & RideTrim,
  track: RideTrack,
): void {
  cachedTracks.set(store, {ride, track});
}

/** Returns the points that `trim` keeps, both ends included. */
export function applyTrim(points: readonly TrackPoint[], trim: RideTrim): TrackPoint[] {
  const startT = trim.trimStartAt ? Date.parse(trim.trimStartAt) : -Infinity;
  const endT = trim.trimEndAt ? Date.parse(trim.trimEndAt) : Infinity;
  return points.filter(({t}) => t >= startT && t <= endT);
}

/** Reads or downloads the ride's points and analyses them. Rejects with an `ApiError` or `IncompleteTrackError` if they are unavailable. */
export async function loadRideTrack(
  account: AccountContext,
  ride: TrackVersion,
  options?: StepOptions,
): Promise<RideTrack> {
  const latest = cachedTracks.get(account.store);
  const cached = latest?.ride.id === ride.id && latest.track.points.length === ride.pointCount ? latest : undefined;
  if (cached && cached.ride.trimStartAt === ride.trimStartAt && cached.ride.trimEndAt === ride.trimEndAt) {
    return cached.track;
  }
  const points = cached?.track.points ?? (await loadTrack(account, ride));
  if (points.length === 0 || points.length < ride.pointCount) {
    throw new IncompleteTrackError(`Loaded ${points.length} of ${ride.pointCount} points`);
  }
  const track = {points, analysis: await runStepsAsync(analyseRide(applyTrim(points, ride)), options)};
  cacheRideTrack(account, ride, track);
  return track;
}
