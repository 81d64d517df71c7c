import {TILE_PIXELS, getMetresPerPixel} from '@roostline/core/geo/mercator';
import {clamp} from '@roostline/core/math/clamp';
import {hashToUnit, sampleNoise} from '../practiceArea/noise';
import {RASTER_SIDE, interpolateRaster, listGridPoints} from './sampleGrid';
import {type Tile, getPixelSizeM} from './tileGeometry';

export type TerrainStyle = 'topographic' | 'satellite' | 'relief';

type Rgb = readonly [red: number, green: number, blue: number];

const CHANNEL_COUNT = TILE_PIXELS * TILE_PIXELS * 3;

const PLAIN: Record<TerrainStyle, Rgb> = {
  topographic: [226, 231, 205],
  satellite: [74, 92, 58],
  relief: [232, 230, 222],
};
const MEADOW: Rgb = [228, 234, 199];
const WOODLAND: Rgb = [205, 222, 176];
const UPLAND: Rgb = [234, 226, 200];
const CONTOUR: Rgb = [146, 116, 74];
const SHADOW: Rgb = [62, 72, 66];
const SUNLIGHT: Rgb = [255, 253, 235];
const BLACK: Rgb = [4, 12, 16];
const CANOPY: Rgb = [52, 82, 48];
const PASTURE: Rgb = [116, 134, 78];
const ROCK: Rgb = [150, 141, 120];
const CROPS: Rgb[] = [
  [106, 132, 70],
  [126, 145, 80],
  [156, 152, 98],
  [96, 122, 68],
  [139, 126, 90],
  [117, 141, 79],
];

/** The pixel being painted. One instance is reused for a whole tile. */
class Pixel {
  /** Web Mercator metres, which anchor textures to the ground. */
  x = NaN;
  y = NaN;
  heightM = NaN;
  slope = NaN;
  /** From -1 facing away from the north-west light to 1 facing it. */
  light = NaN;
  /** Positive in woodland. */
  woodedness = NaN;
  red = 0;
  green = 0;
  blue = 0;

  constructor(readonly sizeM: number) {}

  setColor(color: Rgb): void {
    this.red = color[0];
    this.green = color[1];
    this.blue = color[2];
  }

  blendColor(color: Rgb, opacity: number): void {
    if (opacity > 0) {
      const share = opacity < 1 ? opacity : 1;
      this.red += (color[0] - this.red) * share;
      this.green += (color[1] - this.green) * share;
      this.blue += (color[2] - this.blue) * share;
    }
  }
}

function paintContours(pixel: Pixel): void {
  const intervalM = pixel.sizeM > 40 ? 100 : pixel.sizeM > 20 ? 50 : pixel.sizeM > 5 ? 20 : 10;
  const level = Math.round(pixel.heightM / intervalM);
  const riseM = pixel.slope * pixel.sizeM;
  const distancePixels = Math.abs(pixel.heightM - level * intervalM) / riseM;
  const opacity = level % 5 === 0 ? 0.48 * (1.15 - distancePixels) : 0.34 * (0.95 - distancePixels);
  if (opacity > 0) {
    // Lines fade where they crowd together.
    pixel.blendColor(CONTOUR, opacity * Math.min(1, intervalM / riseM / 7));
  }
}

function paintHillshade(pixel: Pixel, strength: number): void {
  pixel.blendColor(SHADOW, -pixel.light * strength);
  pixel.blendColor(SUNLIGHT, pixel.light * strength * 1.5);
}

function paintTopographic(pixel: Pixel): void {
  pixel.setColor(MEADOW);
  pixel.blendColor(UPLAND, (pixel.heightM - 850) / 300);
  pixel.blendColor(WOODLAND, Math.min(0.8, 0.4 + (pixel.woodedness * 60) / pixel.sizeM));
  paintHillshade(pixel, 0.5);
  paintContours(pixel);
}

function paintSatellite(pixel: Pixel): void {
  const {x, y} = pixel;
  const textureScale = Math.max(15, pixel.sizeM * 3);
  const texture = sampleNoise(x / textureScale, y / textureScale, 41);
  const strip = Math.floor((y * 0.9 + x * 0.4) / 190);
  const field = Math.floor((x * 0.9 - y * 0.4) / (170 + 260 * hashToUnit(strip, 0, 42)));
  const crop = CROPS[Math.floor(hashToUnit(strip, field, 43) * CROPS.length)]!;
  const canopyShare = clamp((pixel.woodedness + 0.07 * texture) * 22, 0, 1);
  pixel.setColor(PASTURE);
  pixel.blendColor(crop, (0.16 - pixel.slope) * 20);
  pixel.blendColor(ROCK, (pixel.heightM - 1000) / 1900 + 0.15 * texture);
  pixel.blendColor(CANOPY, canopyShare);
  const textureDepth = (0.03 + 0.2 * canopyShare) * Math.min(1, 0.4 + 2 / pixel.sizeM);
  pixel.blendColor(BLACK, 0.14 - 0.55 * pixel.light + textureDepth * texture);
}

function paintRelief(pixel: Pixel): void {
  pixel.setColor(PLAIN.relief);
  paintHillshade(pixel, 0.8);
}

const PAINTERS: Record<TerrainStyle, (pixel: Pixel) => void> = {
  topographic: paintTopographic,
  satellite: paintSatellite,
  relief: paintRelief,
};

/** Regions carry no land cover, so woodland is invented from noise. */
function createWoodlandRaster(tile: Tile): Float64Array {
  const gridValues = listGridPoints(tile).map(
    ({lat, lon}) =>
      0.6 * sampleNoise(lon * 30, lat * 43, 44) +
      0.28 * sampleNoise(lon * 100, lat * 143, 45) +
      0.12 * sampleNoise(lon * 300, lat * 430, 46),
  );
  return interpolateRaster(tile, gridValues);
}

/**
 * Returns the tile's RGB pixels, given the heights at `listGridPoints(tile)`; NaN is unknown and
 * drawn plain.
 */
export function paintTerrain(tile: Tile, style: TerrainStyle, gridHeights: number[]): Uint8Array {
  if (gridHeights.every(Number.isNaN)) {
    return Buffer.alloc(CHANNEL_COUNT, Buffer.from(PLAIN[style]));
  }
  const heights = interpolateRaster(tile, gridHeights);
  const woodland = createWoodlandRaster(tile);
  const paintPixel = PAINTERS[style];
  const plainColor = PLAIN[style];
  const mercatorPixelM = getMetresPerPixel(0, tile.z);
  const pixel = new Pixel(getPixelSizeM(tile));
  const channels = new Uint8Array(CHANNEL_COUNT);
  for (let row = 0; row < TILE_PIXELS; row += 1) {
    for (let column = 0; column < TILE_PIXELS; column += 1) {
      const index = row * RASTER_SIDE + column;
      const eastSlope = (heights[index + 1]! - heights[index]!) / pixel.sizeM;
      const southSlope = (heights[index + RASTER_SIDE]! - heights[index]!) / pixel.sizeM;
      pixel.slope = Math.sqrt(eastSlope * eastSlope + southSlope * southSlope);
      if (Number.isNaN(pixel.slope)) {
        pixel.setColor(plainColor);
      } else {
        pixel.x = (tile.x * TILE_PIXELS + column) * mercatorPixelM;
        pixel.y = (tile.y * TILE_PIXELS + row) * mercatorPixelM;
        pixel.heightM = heights[index]!;
        pixel.light = (eastSlope + southSlope) / (0.75 + 1.4 * pixel.slope);
        pixel.woodedness =
          woodland[index]! +
          Math.min(pixel.slope * 4, 0.7) -
          0.45 -
          Math.max(0, pixel.heightM - 1050) / 2600;
        paintPixel(pixel);
      }
      const offset = (row * TILE_PIXELS + column) * 3;
      channels[offset] = pixel.red;
      channels[offset + 1] = pixel.green;
      channels[offset + 2] = pixel.blue;
    }
  }
  return channels;
}
