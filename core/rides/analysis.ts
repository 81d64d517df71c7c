import type {GeoPoint, RoutePoint} from '../geo/point';

/**
 * How the rider reached a sample from the previous one. `start` begins a segment, so nothing is
 * drawn or counted before it. `gap` is travel with no signal, counted as a straight line.
 */
export type Motion = 'start' | 'moving' | 'standing' | 'gap';

/** A filtered fix, with the ride's running totals up to it. Times are epoch milliseconds. */
export interface RideSample extends RoutePoint {
  t: number;
  segment: number;
  motion: Motion;
  speedMps: number;
  distanceM: number;
  movingSec: number;
  /** Time since the start, without pauses. */
  totalSec: number;
  ascentM: number;
}

/** Rounded as a Ride record stores them: whole metres and seconds, and tenths of km/h. */
export interface RideTotals {
  distanceM: number;
  movingSec: number;
  stoppedSec: number;
  /** `movingSec` plus `stoppedSec`. */
  totalSec: number;
  /** Time between segments. */
  pausedSec: number;
  maxKph: number;
  avgKph: number;
  /** Undefined when no fix has an elevation. */
  ascentM: number | undefined;
}

export interface Stop extends GeoPoint {
  /** When the stop began. */
  t: number;
  durationSec: number;
  /** Distance from the start of the ride. */
  distanceM: number;
}

export interface Turnaround extends GeoPoint {
  /** When the rider reached the far end. */
  t: number;
  /** Distance from the start of the ride. */
  distanceM: number;
  /** One-way length of the stretch that was ridden back. */
  retracedM: number;
  /** Time to ride that stretch out and back, halts included. */
  durationSec: number;
}

export interface Lap {
  startT: number;
  endT: number;
  /** Leaves out a stop or pause at the line. */
  durationSec: number;
  distanceM: number;
  maxKph: number;
}

/** Travel with no signal, drawn dashed. */
export interface Gap {
  from: RideSample;
  to: RideSample;
}

export interface RideAnalysis {
  totals: RideTotals;
  /** In time order. Empty when no fix was usable. */
  samples: readonly RideSample[];
  gaps: Gap[];
  stops: Stop[];
  turnarounds: Turnaround[];
  laps: Lap[];
}
