/* eslint-disable no-bitwise -- integer hashing */

/** A repeatable pseudo-random value in [0, 1) for the integers `x`, `y` and `seed`. */
export function hashToUnit(x: number, y: number, seed: number): number {
  let hash = Math.imul(x, 0x27d4eb2d) ^ Math.imul(y, 0x165667b1) ^ Math.imul(seed, 0x9e3779b1);
  hash = Math.imul(hash ^ (hash >>> 15), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
}

const SKEW = (Math.sqrt(3) - 1) / 2;
const UNSKEW = (3 - Math.sqrt(3)) / 6;
const GRADIENT_COUNT = 32;
const gradientAngles = Array.from(
  {length: GRADIENT_COUNT},
  (_, index) => (2 * Math.PI * index) / GRADIENT_COUNT,
);
const gradientXs = Float64Array.from(gradientAngles, Math.cos);
const gradientYs = Float64Array.from(gradientAngles, Math.sin);

function sampleCorner(x: number, y: number, column: number, row: number, seed: number): number {
  const dx = x - column + (column + row) * UNSKEW;
  const dy = y - row + (column + row) * UNSKEW;
  const falloff = 0.5 - dx * dx - dy * dy;
  if (falloff <= 0) {
    return 0;
  }
  const index = Math.floor(hashToUnit(column, row, seed) * GRADIENT_COUNT);
  return (
    falloff * falloff * falloff * falloff * (gradientXs[index]! * dx + gradientYs[index]! * dy)
  );
}

/** Simplex noise in about [-1, 1], with features about one unit wide. */
export function sampleNoise(x: number, y: number, seed: number): number {
  const skewedX = x + (x + y) * SKEW;
  const skewedY = y + (x + y) * SKEW;
  const column = Math.floor(skewedX);
  const row = Math.floor(skewedY);
  const columnStep = skewedX - column > skewedY - row ? 1 : 0;
  return (
    99 *
    (sampleCorner(x, y, column, row, seed) +
      sampleCorner(x, y, column + columnStep, row + 1 - columnStep, seed) +
      sampleCorner(x, y, column + 1, row + 1, seed))
  );
}
