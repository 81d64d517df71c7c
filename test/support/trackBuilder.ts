import {movePoint} from '@roostline/core/geo/distance';
import type {GeoPoint, TrackPoint} from '@roostline/core/geo/point';
import {analyseRide} from '@roostline/core/rides/rideAnalyser';
import {runSteps} from '@roostline/core/steps/steps';

export const TRACK_ORIGIN = {lat: 46.5, lon: 11.3};
export const TRACK_START_T = Date.parse('2026-05-03T08:00:00Z');

export function analysePoints(points: readonly TrackPoint[]) {
  return runSteps(analyseRide(points));
}

/** Builds a noise-free track at one fix per second, heading north, one manoeuvre at a time. */
export function buildTrack(origin: GeoPoint = TRACK_ORIGIN) {
  const points: TrackPoint[] = [{...origin, t: TRACK_START_T, ele: 500, segment: 0}];
  let headingDeg = 0;

  function addPoint(intervalSec: number, distanceM: number, riseM = 0) {
    const last = points.at(-1)!;
    points.push({
      ...movePoint(last, distanceM, headingDeg),
      t: last.t + intervalSec * 1000,
      ele: last.ele! + riseM,
      segment: last.segment,
    });
  }

  const builder = {
    points,
    /** `turnDeg` is spread evenly over the stretch. */
    ride(distanceM: number, {kph = 36, turnDeg = 0, gradient = 0} = {}) {
      const count = Math.round(distanceM / (kph / 3.6));
      for (let index = 0; index < count; index += 1) {
        headingDeg += turnDeg / count / 2;
        addPoint(1, distanceM / count, (distanceM / count) * gradient);
        headingDeg += turnDeg / count / 2;
      }
      return builder;
    },
    /** A half circle between two legs that are `widthM` apart. */
    rideHairpin(widthM: number, gradient = 0) {
      return builder.ride((widthM * Math.PI) / 2, {kph: 15, turnDeg: 180, gradient});
    },
    turn(degrees: number) {
      headingDeg += degrees;
      return builder;
    },
    halt(durationSec: number) {
      const last = points.at(-1)!;
      for (let second = 1; second <= durationSec; second += 1) {
        points.push({...last, t: last.t + second * 1000});
      }
      return builder;
    },
    loseSignal(durationSec: number, distanceM: number) {
      addPoint(durationSec, distanceM);
      return builder;
    },
    pause(durationSec: number, distanceM = 0, riseM = 0) {
      addPoint(durationSec, distanceM, riseM);
      points.at(-1)!.segment += 1;
      return builder;
    },
  };
  return builder;
}

export function expectWithin(actual: number | undefined, expected: number, tolerance: number) {
  expect(actual).toBeGreaterThanOrEqual(expected - tolerance);
  expect(actual).toBeLessThanOrEqual(expected + tolerance);
}
