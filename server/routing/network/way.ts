import type {GeoPoint} from '@roostline/core/geo/point';

/** Coordinates are integers in OpenStreetMap's own resolution, about 1 cm. */
export const UNITS_PER_DEGREE = 1e7;

/** Stored ways refer to a class by its index, so only append to this list. */
export const WAY_CLASSES = ['track', 'trail', 'own', 'minorRoad', 'majorRoad', 'motorway'] as const;

export type WayClass = (typeof WAY_CLASSES)[number];

/** The cost of one metre. None is below 1, so straight-line distance never overestimates a cost. */
export const COST_FACTORS: Record<WayClass, number> = {
  track: 1,
  trail: 1,
  own: 1.1,
  minorRoad: 1.7,
  majorRoad: 2.5,
  motorway: 5,
};

export interface WayRules {
  wayClass: WayClass;
  /** True if the way may be ridden only in the order of its points. */
  isOneWay: boolean;
  /** True for a tunnel or bridge, whose height is not that of the terrain. */
  isOffGround: boolean;
}

/** Ways connect wherever two of their points have equal coordinates. */
export interface Way extends WayRules {
  /** Latitude and longitude of each point, interleaved. */
  coordinates: Int32Array;
}

const HEADER_LENGTH = 4;

export function createWay(
  {wayClass, isOneWay, isOffGround}: WayRules,
  points: readonly GeoPoint[],
): Way {
  const coordinates = new Int32Array(points.length * 2);
  points.forEach(({lat, lon}, index) => {
    coordinates[index * 2] = Math.round(lat * UNITS_PER_DEGREE);
    coordinates[index * 2 + 1] = Math.round(lon * UNITS_PER_DEGREE);
  });
  return {wayClass, isOneWay, isOffGround, coordinates};
}

export function getPoint(coordinates: Int32Array, index: number): GeoPoint {
  return {
    lat: coordinates[index * 2]! / UNITS_PER_DEGREE,
    lon: coordinates[index * 2 + 1]! / UNITS_PER_DEGREE,
  };
}

export function listPoints(coordinates: Int32Array): GeoPoint[] {
  const points: GeoPoint[] = [];
  for (let index = 0; index < coordinates.length / 2; index += 1) {
    points.push(getPoint(coordinates, index));
  }
  return points;
}

/**
 * Each way is 32-bit integers: class, one-way flag, off-ground flag, coordinate count, coordinates.
 */
export function encodeWays(ways: Way[]): Buffer {
  const arrays = ways.flatMap(({wayClass, isOneWay, isOffGround, coordinates}) => [
    Int32Array.of(
      WAY_CLASSES.indexOf(wayClass),
      Number(isOneWay),
      Number(isOffGround),
      coordinates.length,
    ),
    coordinates,
  ]);
  return Buffer.concat(
    arrays.map(array => Buffer.from(array.buffer, array.byteOffset, array.byteLength)),
  );
}

export function decodeWays(bytes: Buffer): Way[] {
  // The copy aligns the bytes, which a pooled Buffer does not guarantee.
  const values = new Int32Array(new Uint8Array(bytes).buffer);
  const ways: Way[] = [];
  for (let offset = 0; offset < values.length;) {
    const end = offset + HEADER_LENGTH + values[offset + 3]!;
    ways.push({
      wayClass: WAY_CLASSES[values[offset]!]!,
      isOneWay: values[offset + 1] === 1,
      isOffGround: values[offset + 2] === 1,
      coordinates: values.subarray(offset + HEADER_LENGTH, end),
    });
    offset = end;
  }
  return ways;
}
