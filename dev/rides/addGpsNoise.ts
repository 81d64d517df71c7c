import type {TrackPoint} from '@roostline/core/geo/point';
import {createProjection} from '@roostline/core/geo/projection';
import {type Random, createDrift} from './createRandom';

const RECEPTIONS = {
  perfect: {driftM: 0, speedNoiseMps: 0, accuracyM: 3, spikesPerSec: 0, dropoutsPerSec: 0},
  open: {driftM: 1.8, speedNoiseMps: 0.1, accuracyM: 5, spikesPerSec: 0, dropoutsPerSec: 0},
  forest: {
    driftM: 4,
    speedNoiseMps: 0.14,
    accuracyM: 12,
    spikesPerSec: 0.002,
    dropoutsPerSec: 0.002,
  },
};

export type Reception = keyof typeof RECEPTIONS;

const DRIFT_CORRELATION_SEC = 60;
const VERTICAL_DRIFT_CORRELATION_SEC = 120;
const VERTICAL_DRIFT_RATIO = 1.6;
// A receiver's own filter smooths the drift over about this long.
const RECEIVER_RESPONSE_SEC = 1;

/**
 * Adds what a receiver does to exact `points`: drift, spikes of 50 to 150 m, and short dropouts.
 */
export function addGpsNoise(
  points: readonly TrackPoint[],
  reception: Reception,
  intervalSec: number,
  random: Random,
): TrackPoint[] {
  const {driftM, speedNoiseMps, accuracyM, spikesPerSec, dropoutsPerSec} = RECEPTIONS[reception];
  const driftEast = createDrift(random, driftM, DRIFT_CORRELATION_SEC);
  const driftNorth = createDrift(random, driftM, DRIFT_CORRELATION_SEC);
  const driftUp = createDrift(
    random,
    driftM * VERTICAL_DRIFT_RATIO,
    VERTICAL_DRIFT_CORRELATION_SEC,
  );
  const response = intervalSec / (intervalSec + RECEIVER_RESPONSE_SEC);
  const error = {x: 0, y: 0};
  let spike = {x: 0, y: 0, endT: -Infinity};
  let dropoutEndT = -Infinity;

  return points.flatMap(point => {
    const {t, ele, speedMps, segment} = point;
    error.x += (driftEast(intervalSec) - error.x) * response;
    error.y += (driftNorth(intervalSec) - error.y) * response;
    const verticalErrorM = driftUp(intervalSec);
    if (random.drawUniform(0, 1) < dropoutsPerSec * intervalSec) {
      dropoutEndT = t + random.drawUniform(3000, 9000);
    }
    if (random.drawUniform(0, 1) < spikesPerSec * intervalSec) {
      const sizeM = random.drawUniform(50, 150);
      const angle = random.drawUniform(0, 2 * Math.PI);
      spike = {
        x: sizeM * Math.cos(angle),
        y: sizeM * Math.sin(angle),
        endT: t + random.drawUniform(500, 2500),
      };
    }
    if (t < dropoutEndT) {
      return [];
    }
    const {lat, lon} = createProjection(point).unproject(t < spike.endT ? spike : error);
    return {
      t,
      lat,
      lon,
      segment,
      ele: ele === undefined ? undefined : ele + verticalErrorM,
      speedMps:
        speedMps === undefined
          ? undefined
          : Math.abs(speedMps + speedNoiseMps * random.drawNormal()),
      accuracyM,
    };
  });
}
