import {toGeoPoint} from '../geo/vector';
import {roundTo} from '../math/roundTo';
import type {RideSample, RideTotals} from './analysis';
import {createClimbMeter} from './climbMeter';
import type {Path} from './events/path';
import {createPathBuilder} from './events/pathBuilder';
import type {Leg} from './filter/estimateMotion';
import {KPH_PER_MPS} from './thresholds';

export interface RideLog {
  readonly samples: readonly RideSample[];
  readonly path: Path;
  addLeg(leg: Leg, segment: number): void;
  endSegment(): void;
  getTotals(): RideTotals;
}

/** Converts to km/h, rounded to one decimal. */
export function toRoundedKph(speedMps: number): number {
  return roundTo(speedMps * KPH_PER_MPS, 1);
}

/** Accumulates the filter's output into samples, totals and the path that events are found on. */
export function createRideLog(): RideLog {
  const samples: RideSample[] = [];
  const climbMeter = createClimbMeter();
  const pathBuilder = createPathBuilder();
  let previous: RideSample | undefined;
  let distanceM = 0;
  let movingMs = 0;
  let totalMs = 0;
  let pausedMs = 0;
  let maxSpeedMps = 0;

  return {
    samples,
    path: pathBuilder.path,
    endSegment: pathBuilder.endSection,
    addLeg(leg, segment) {
      const {end, motion} = leg;
      const intervalMs = previous ? end.t - previous.t : 0;
      if (motion === 'start') {
        pausedMs += intervalMs;
      } else {
        totalMs += intervalMs;
      }
      if (motion === 'moving' || motion === 'gap') {
        distanceM += leg.lengthM;
        movingMs += intervalMs;
        maxSpeedMps = Math.max(maxSpeedMps, leg.speedMps);
      }
      climbMeter.addLeg(leg, intervalMs / 1000);
      const {lat, lon} = toGeoPoint(end);
      previous = {
        t: end.t,
        lat,
        lon,
        ele: end.ele,
        segment,
        motion,
        speedMps: motion === 'standing' ? 0 : leg.speedMps,
        distanceM,
        movingSec: movingMs / 1000,
        totalSec: totalMs / 1000,
        ascentM: climbMeter.getAscentM() ?? 0,
      };
      samples.push(previous);
      pathBuilder.addLeg(leg, climbMeter.getHeightM());
    },
    getTotals() {
      const ascentM = climbMeter.getAscentM();
      const movingSec = Math.round(movingMs / 1000);
      const totalSec = Math.round(totalMs / 1000);
      const averageSpeedMps = movingMs > 0 ? (distanceM * 1000) / movingMs : 0;
      return {
        distanceM: Math.round(distanceM),
        movingSec,
        stoppedSec: totalSec - movingSec,
        totalSec,
        pausedSec: Math.round(pausedMs / 1000),
        maxKph: toRoundedKph(Math.max(maxSpeedMps, averageSpeedMps)),
        avgKph: toRoundedKph(averageSpeedMps),
        ascentM: ascentM === undefined ? undefined : Math.round(ascentM),
      };
    },
  };
}
