import type {GeoPoint} from '@roostline/core/geo/point';

// A grid is a square of big-endian 16-bit heights in rows from north to south, as in an .hgt file.
// A one-degree tile is stored as smaller blocks, and neighbouring grids share their edge samples.

export const BYTES_PER_SAMPLE = 2;
export const VOID_SAMPLE = -32_768;
const BLOCKS_PER_DEGREE = 10;

const CELLS_PER_ROW = 360 * BLOCKS_PER_DEGREE;
/**
 * A height is known only if the samples that are not voids carry at least this share of its weight.
 */
const MIN_KNOWN_WEIGHT = 0.5;

export interface ElevationTile {
  southWest: GeoPoint;
  samples: Buffer;
}

export interface ElevationBlock {
  cell: number;
  samples: Buffer;
}

export function isPlausibleHeight(heightM: number): boolean {
  return heightM >= -500 && heightM <= 9000;
}

function getSideLength(samples: Buffer): number {
  return Math.sqrt(samples.length / BYTES_PER_SAMPLE);
}

/** The number of the block that contains `point`. */
export function getCell({lat, lon}: GeoPoint): number {
  return (
    Math.floor((lat + 90) * BLOCKS_PER_DEGREE) * CELLS_PER_ROW +
    (Math.floor((lon + 180) * BLOCKS_PER_DEGREE) % CELLS_PER_ROW)
  );
}

/** Splits `tile` into blocks, leaving out those that hold only voids. */
export function splitIntoBlocks({southWest, samples}: ElevationTile): ElevationBlock[] {
  const tileSide = getSideLength(samples);
  const stride = (tileSide - 1) / BLOCKS_PER_DEGREE;
  const rowBytes = (stride + 1) * BYTES_PER_SAMPLE;
  const voidBlock = createVoidGrid(stride + 1);
  const blocks: ElevationBlock[] = [];
  for (let blockRow = 0; blockRow < BLOCKS_PER_DEGREE; blockRow += 1) {
    for (let blockColumn = 0; blockColumn < BLOCKS_PER_DEGREE; blockColumn += 1) {
      const block = Buffer.alloc(voidBlock.length);
      for (let row = 0; row <= stride; row += 1) {
        const start =
          ((blockRow * stride + row) * tileSide + blockColumn * stride) * BYTES_PER_SAMPLE;
        samples.copy(block, row * rowBytes, start, start + rowBytes);
      }
      if (!block.equals(voidBlock)) {
        const rowsFromSouth = BLOCKS_PER_DEGREE - 1 - blockRow;
        const cell = getCell(southWest) + rowsFromSouth * CELLS_PER_ROW + blockColumn;
        blocks.push({cell, samples: block});
      }
    }
  }
  return blocks;
}

export function createVoidGrid(sideLength: number): Buffer {
  const voidBytes = Buffer.alloc(BYTES_PER_SAMPLE);
  voidBytes.writeInt16BE(VOID_SAMPLE);
  return Buffer.alloc(sideLength ** 2 * BYTES_PER_SAMPLE, voidBytes);
}

/** Interpolates the height at `point` in the samples of its block; undefined in a void. */
export function interpolateHeight(samples: Buffer, {lat, lon}: GeoPoint): number | undefined {
  const side = getSideLength(samples);
  const x = (((lon + 180) * BLOCKS_PER_DEGREE) % 1) * (side - 1);
  const y = (1 - (((lat + 90) * BLOCKS_PER_DEGREE) % 1)) * (side - 1);
  const firstColumn = Math.min(Math.floor(x), side - 2);
  const firstRow = Math.min(Math.floor(y), side - 2);
  let weightedSum = 0;
  let knownWeight = 0;
  for (let row = firstRow; row <= firstRow + 1; row += 1) {
    for (let column = firstColumn; column <= firstColumn + 1; column += 1) {
      const height = samples.readInt16BE((row * side + column) * BYTES_PER_SAMPLE);
      if (isPlausibleHeight(height)) {
        const weight = (1 - Math.abs(x - column)) * (1 - Math.abs(y - row));
        weightedSum += weight * height;
        knownWeight += weight;
      }
    }
  }
  return knownWeight >= MIN_KNOWN_WEIGHT ? weightedSum / knownWeight : undefined;
}

/** The SRTM name of the tile with the corner `southWest`, such as N49E011. */
export function formatTileName({lat, lon}: ElevationTile['southWest']): string {
  const latText = (lat < 0 ? 'S' : 'N') + String(Math.abs(lat)).padStart(2, '0');
  const lonText = (lon < 0 ? 'W' : 'E') + String(Math.abs(lon)).padStart(3, '0');
  return latText + lonText;
}
