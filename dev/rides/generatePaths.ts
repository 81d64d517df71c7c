import {movePoint} from '@roostline/core/geo/distance';
import type {GeoPoint, RoutePoint} from '@roostline/core/geo/point';
import {createDrift, createRandom} from './createRandom';

const TRAIL_SPACING_M = 15;
const MAX_HEADING_SWING_DEG = 75;
const CIRCUIT_POINT_COUNT = 360;

/** A winding, hilly trail that never doubles back on itself. */
export function generateTrail(origin: GeoPoint, lengthM: number, seed: number): RoutePoint[] {
  const random = createRandom(seed);
  const mainHeadingDeg = random.drawUniform(0, 360);
  const driftHeading = createDrift(random, 0.7, 150);
  const driftGradient = createDrift(random, 0.08, 600);
  let point = {...origin, ele: 1200};
  const path = [point];
  for (let distanceM = 0; distanceM < lengthM; distanceM += TRAIL_SPACING_M) {
    const headingDeg =
      mainHeadingDeg + MAX_HEADING_SWING_DEG * Math.tanh(driftHeading(TRAIL_SPACING_M));
    // The last term keeps a long trail within real elevations.
    const gradient = driftGradient(TRAIL_SPACING_M) - (point.ele - 1200) / 10_000;
    point = {
      ...movePoint(point, TRAIL_SPACING_M, headingDeg),
      ele: point.ele + gradient * TRAIL_SPACING_M,
    };
    path.push(point);
  }
  return path;
}

/** A closed motocross track of about 1.5 km, with hairpins and two hills. */
export function generateCircuit(center: GeoPoint, seed: number): RoutePoint[] {
  const random = createRandom(seed);
  const lobeCount = Math.floor(random.drawUniform(4, 7));
  const phase = random.drawUniform(0, 2 * Math.PI);
  return Array.from({length: CIRCUIT_POINT_COUNT}, (_, index) => {
    const angle = (2 * Math.PI * index) / CIRCUIT_POINT_COUNT;
    const radiusM = 120 + 60 * Math.sin(lobeCount * angle) + 20 * Math.sin(2 * angle + phase);
    return {
      ...movePoint(center, radiusM, (360 * index) / CIRCUIT_POINT_COUNT),
      ele: 400 + 8 * Math.sin(2 * angle - phase),
    };
  });
}
