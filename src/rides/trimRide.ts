import type {Ride} from '@roostline/core/records/rides';
import type {RideAnalysis, RideSample} from '@roostline/core/rides/analysis';
import {findSampleIndex} from '@roostline/core/rides/samples';
import type {RideTrim} from '@roostline/core/tracks/applyTrim';
import type {AccountContext} from '../account/accountContext';
import {selectRecord} from '../store/records/selectors';
import {loadRideTrack} from './loadRideTrack';
import type {StepOptions} from './runStepsAsync';
import {saveRide} from './saveRide';

const MIN_KEPT_SEC = 10;
const NUDGE_SEC = 10;

export const NO_TRIM: RideTrim = {trimStartAt: undefined, trimEndAt: undefined};

export type TrimEdge = 'start' | 'end';

/** The first and last kept sample, as indices into the samples of the untrimmed ride. */
export type TrimRange = Record<TrimEdge, number>;

export function isTrimmed({trimStartAt, trimEndAt}: RideTrim): boolean {
  return trimStartAt !== undefined || trimEndAt !== undefined;
}

export function toTrimRange(
  samples: readonly RideSample[],
  {trimStartAt, trimEndAt}: RideTrim,
): TrimRange {
  return {
    start: trimStartAt ? findSampleIndex(samples, 't', Date.parse(trimStartAt)) : 0,
    end: trimEndAt ? findSampleIndex(samples, 't', Date.parse(trimEndAt)) : samples.length - 1,
  };
}

export function toRideTrim(samples: readonly RideSample[], {start, end}: TrimRange): RideTrim {
  const getInstant = (index: number): string => new Date(samples[index]!.t).toISOString();
  return {
    trimStartAt: start > 0 ? getInstant(start) : undefined,
    trimEndAt: end < samples.length - 1 ? getInstant(end) : undefined,
  };
}

/**
 * Returns the nearest sample that is at least `offsetSec` away from the one at `index`, or else
 * that end of the ride.
 */
function offsetIndex(samples: readonly RideSample[], index: number, offsetSec: number): number {
  const nextIndex = findSampleIndex(samples, 'totalSec', samples[index]!.totalSec + offsetSec);
  const isPastTarget =
    offsetSec < 0 && samples[nextIndex]!.totalSec > samples[index]!.totalSec + offsetSec;
  return isPastTarget ? Math.max(0, nextIndex - 1) : nextIndex;
}

/** Moves `edge` to `index`, stopping short of the other edge. */
export function moveTrimEdge(
  samples: readonly RideSample[],
  range: TrimRange,
  edge: TrimEdge,
  index: number,
): TrimRange {
  return edge === 'start'
    ? {...range, start: Math.min(index, offsetIndex(samples, range.end, -MIN_KEPT_SEC))}
    : {...range, end: Math.max(index, offsetIndex(samples, range.start, MIN_KEPT_SEC))};
}

export function findNudgeIndex(
  samples: readonly RideSample[],
  index: number,
  direction: 1 | -1,
): number {
  return offsetIndex(samples, index, direction * NUDGE_SEC);
}

/**
 * Returns where riding resumes after the adjacent stop, or for the end edge where it ceases; else
 * that end of the ride.
 */
export function findAdjacentStopIndex(
  {samples, stops}: RideAnalysis,
  range: TrimRange,
  edge: TrimEdge,
  direction: 1 | -1,
): number {
  const indices = stops.map(({t, durationSec}) =>
    findSampleIndex(samples, 't', edge === 'start' ? t + durationSec * 1000 : t),
  );
  return direction > 0
    ? (indices.find(index => index > range[edge]) ?? samples.length - 1)
    : (indices.filter(index => index < range[edge]).at(-1) ?? 0);
}

/**
 * Analyses the ride again within `trim` and saves the result. No point is removed, so `NO_TRIM`
 * undoes it.
 */
export async function trimRide(
  account: AccountContext,
  {id, pointCount}: Ride,
  {trimStartAt, trimEndAt}: RideTrim,
  options?: StepOptions,
): Promise<void> {
  const details = {id, trimStartAt, trimEndAt};
  const track = await loadRideTrack(account, {...details, pointCount}, options);
  if (track.points.length < pointCount) {
    throw new Error(`trimRide: loaded ${track.points.length} of ${pointCount} points`);
  }
  const isDeleted = !selectRecord(account.store.getState(), 'rides', id);
  if (!isDeleted && !saveRide(account, details, track)) {
    throw new Error(`trimRide: no usable fix from ${trimStartAt} to ${trimEndAt}`);
  }
}
