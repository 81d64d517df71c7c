import {createOutline} from '@roostline/core/geo/outline';
import type {TrackPoint} from '@roostline/core/geo/point';
import type {RecordDraft} from '@roostline/core/records/kinds';
import type {Ride} from '@roostline/core/records/rides';
import type {RideAnalysis, RideSample} from '@roostline/core/rides/analysis';
import {applyTrim} from '@roostline/core/tracks/applyTrim';
import {createRideStart} from './rideTime';

export interface RideTrack {
  /** Every stored point, trimmed ones included. */
  points: readonly TrackPoint[];
  /** The analysis of the points that the trim keeps. */
  analysis: RideAnalysis;
}

/** The fields of a ride that do not come from its track. */
export type RideDetails = Pick<Ride, 'id'> &
  Partial<
    Pick<
      Ride,
      | 'name'
      | 'notes'
      | 'bikeId'
      | 'setupId'
      | 'routeId'
      | 'direction'
      | 'utcOffsetMin'
      | 'trimStartAt'
      | 'trimEndAt'
    >
  >;

/**
 * Uses whole seconds and about 100 m, so the same track exported by another app has the same
 * fingerprint.
 */
export function getTrackFingerprint(points: readonly TrackPoint[]): string {
  return [points[0], points[points.length - 1]]
    .flatMap(point =>
      point ? [Math.floor(point.t / 1000), point.lat.toFixed(3), point.lon.toFixed(3)] : [],
    )
    .join(' ');
}

/** Breaks the track at pauses only, so that a thumbnail stays whole across signal gaps. */
function splitIntoSegments(samples: readonly RideSample[]): RideSample[][] {
  const segments: RideSample[][] = [];
  for (const sample of samples) {
    if (sample.motion === 'start') {
      segments.push([sample]);
    } else if (sample.motion !== 'standing') {
      segments.at(-1)?.push(sample);
    }
  }
  return segments;
}

/** Returns undefined if the analysis has no usable fix. */
export function buildRideRecord(
  details: RideDetails,
  {points, analysis}: RideTrack,
): RecordDraft<'rides'> | undefined {
  const {samples, totals, laps} = analysis;
  const [first, last] = [samples[0], samples[samples.length - 1]];
  if (!first || !last) {
    return undefined;
  }
  return {
    ...details,
    direction: details.direction ?? 'none',
    state: 'finished',
    ...createRideStart(first.t, details.utcOffsetMin),
    endedAt: new Date(last.t).toISOString(),
    distanceM: totals.distanceM,
    movingSec: totals.movingSec,
    totalSec: totals.totalSec,
    pausedSec: totals.pausedSec,
    maxKph: totals.maxKph,
    avgKph: totals.avgKph,
    ascentM: totals.ascentM,
    lapCount: laps.length,
    outline: createOutline(splitIntoSegments(samples)),
    pointCount: points.length,
    trackFingerprints: [...new Set([points, applyTrim(points, details)].map(getTrackFingerprint))],
  };
}
