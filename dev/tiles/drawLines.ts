import {TILE_PIXELS} from '@roostline/core/geo/mercator';
import {simplifyLine} from '@roostline/core/geo/simplifyLine';
import type {LineKind, MapLine} from './mapLines';
import type {TerrainStyle} from './paintTerrain';
import {type Tile, getPixelSizeM, toTilePixel} from './tileGeometry';

interface Stroke {
  kind: LineKind;
  color: string;
  /** The width at zoom 14. */
  widthPixels?: number;
  /** The width on the ground, used where it is greater. */
  widthM?: number;
  dashes?: string;
}

// Strokes are drawn in order, so casings precede fills.
const MAP_STROKES: Stroke[] = [
  {kind: 'river', color: '#6fa8cf', widthPixels: 3, widthM: 13},
  {kind: 'river', color: '#a9d3ec', widthPixels: 1.8, widthM: 10},
  {kind: 'building', color: '#8d857a', widthM: 11},
  {kind: 'footpath', color: '#b5544a', widthPixels: 1.1, dashes: '1.5 2.5'},
  {kind: 'trail', color: '#74603f', widthPixels: 1.1, dashes: '5 2.5'},
  {kind: 'track', color: '#faf6e655', widthPixels: 3},
  {kind: 'track', color: '#806a48', widthPixels: 1.25},
  {kind: 'circuit', color: '#a06c3c', widthPixels: 2.6, widthM: 13},
  {kind: 'circuit', color: '#e6c294', widthPixels: 1.3, widthM: 9.5},
  {kind: 'minorRoad', color: '#968e7c', widthPixels: 3.4},
  {kind: 'majorRoad', color: '#a58a55', widthPixels: 4.6},
  {kind: 'motorway', color: '#a8624c', widthPixels: 4.6},
  {kind: 'minorRoad', color: '#ffffff', widthPixels: 2.2},
  {kind: 'majorRoad', color: '#fbeec8', widthPixels: 3.3},
  {kind: 'motorway', color: '#f0b79f', widthPixels: 3.3},
];

const SATELLITE_STROKES: Stroke[] = [
  {kind: 'river', color: '#2c452cb0', widthM: 34},
  {kind: 'river', color: '#46666c', widthM: 11},
  {kind: 'building', color: '#1c241c90', widthM: 15},
  {kind: 'building', color: '#b8836a', widthM: 11},
  {kind: 'trail', color: '#a8987299', widthPixels: 0.7, widthM: 2},
  {kind: 'track', color: '#c0b08ccc', widthPixels: 1, widthM: 4.5},
  {kind: 'circuit', color: '#8e7a5680', widthM: 30},
  {kind: 'circuit', color: '#b9956a', widthM: 10},
  {kind: 'minorRoad', color: '#9a9a94', widthPixels: 1.3, widthM: 6},
  {kind: 'majorRoad', color: '#9a9b98', widthPixels: 1.9, widthM: 9},
  {kind: 'motorway', color: '#a3a4a2', widthPixels: 2.2, widthM: 12},
];

function toPathData(tile: Tile, {points}: MapLine): string {
  const pixels = simplifyLine(points, getPixelSizeM(tile) / 5).map(point =>
    toTilePixel(tile, point),
  );
  return `M${pixels.map(({x, y}) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}

/** Returns an SVG of `lines` to lay over the tile's terrain. */
export function drawLines(tile: Tile, style: TerrainStyle, lines: MapLine[]): string {
  const pathData: Partial<Record<LineKind, string>> = {};
  for (const line of lines) {
    pathData[line.kind] = (pathData[line.kind] ?? '') + toPathData(tile, line);
  }
  const paths = (style === 'satellite' ? SATELLITE_STROKES : MAP_STROKES)
    .filter(({kind}) => pathData[kind])
    .map(({kind, color, widthPixels = 0, widthM = 0, dashes = 'none'}) => {
      const width = Math.max(widthPixels * 1.27 ** (tile.z - 14), widthM / getPixelSizeM(tile));
      const cap = kind === 'building' || dashes !== 'none' ? 'butt' : 'round';
      return `<path d="${pathData[kind]}" stroke="${color}" stroke-width="${width}" stroke-dasharray="${dashes}" stroke-linecap="${cap}"/>`;
    });
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${TILE_PIXELS}" height="${TILE_PIXELS}" fill="none" stroke-linejoin="round">${paths.join('')}</svg>`;
}
