import type {GeoPoint, TrackPoint} from '@roostline/core/geo/point';
import type {RideAnalysis, RideTotals} from '@roostline/core/rides/analysis';
import {createRideAnalyser} from '@roostline/core/rides/rideAnalyser';
import type {Steps} from '@roostline/core/steps/steps';
import {MAX_TAIL_POINTS, type TrackChunk, createLiveTrack} from './createLiveTrack';

const POINTS_PER_STEP = 100;

export interface RideProgress {
  totals: RideTotals;
  speedKph: number;
  /** Up to `lastPoint`, without pauses. `totals` runs a few seconds behind it. */
  elapsedSec: number;
  lastPoint: TrackPoint | undefined;
  chunks: readonly TrackChunk[];
  tail: readonly GeoPoint[];
}

/** One ride in memory. Adding a point and reading the progress take constant time. */
export interface LiveRide {
  points: readonly TrackPoint[];
  addPoint(point: TrackPoint): void;
  /** Brings the totals and the drawn track up to the last point. */
  endSegment(): void;
  getProgress(): RideProgress;
  finishAnalysis(): Steps<RideAnalysis>;
}

export function createLiveRide(): LiveRide {
  const analyser = createRideAnalyser();
  const track = createLiveTrack();
  const points: TrackPoint[] = [];
  let drawnSampleCount = 0;
  let elapsedMs = 0;

  function drawNewSamples(): void {
    analyser.samples.slice(drawnSampleCount).forEach(track.addSample);
    drawnSampleCount = analyser.samples.length;
  }

  function addPoint(point: TrackPoint): void {
    const previous = points.at(-1);
    elapsedMs += previous?.segment === point.segment ? point.t - previous.t : 0;
    points.push(point);
    analyser.addPoint(point);
    drawNewSamples();
  }

  function endSegment(): void {
    analyser.endSegment();
    drawNewSamples();
  }

  /** Continues the filtered tail with the points that the analyser has not settled yet. */
  function buildTail(lastPoint: TrackPoint): GeoPoint[] {
    const settledUntil = analyser.samples.at(-1)?.t ?? -Infinity;
    const unsettled = points.slice(-MAX_TAIL_POINTS).filter(point => point.t > settledUntil);
    return [...track.getTail(), ...unsettled].filter(point => point.segment === lastPoint.segment);
  }

  return {
    points,
    addPoint,
    endSegment,
    getProgress() {
      const lastPoint = points.at(-1);
      return {
        totals: analyser.getTotals(),
        speedKph: analyser.getSpeedKph(),
        elapsedSec: elapsedMs / 1000,
        lastPoint,
        chunks: track.getChunks(),
        tail: lastPoint ? buildTail(lastPoint) : [],
      };
    },
    finishAnalysis: () => analyser.finish(),
  };
}

/** Rebuilds a live ride from its stored points, with its last segment ended. */
export function* replayLiveRide(storedPoints: readonly TrackPoint[]): Steps<LiveRide> {
  const live = createLiveRide();
  for (let offset = 0; offset < storedPoints.length; offset += POINTS_PER_STEP) {
    yield offset / storedPoints.length;
    storedPoints.slice(offset, offset + POINTS_PER_STEP).forEach(live.addPoint);
  }
  live.endSegment();
  return live;
}
