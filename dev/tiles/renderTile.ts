import {TILE_PIXELS} from '@roostline/core/geo/mercator';
import type {GeoPoint} from '@roostline/core/geo/point';
import {estimateDistanceM} from '@roostline/core/geo/projection';
import sharp from 'sharp';
import type {LoadedRegions} from '../../server/routing/regions/createRegionCache';
import {PADDOCK} from '../practiceArea/plane';
import {TERRAIN_RADIUS_M, getTerrainHeight} from '../practiceArea/terrain';
import {drawLines} from './drawLines';
import {findNetworkLines, findPracticeLines} from './mapLines';
import {type TerrainStyle, paintTerrain} from './paintTerrain';
import {listGridPoints} from './sampleGrid';
import {type Tile, getTileBounds} from './tileGeometry';

const MIN_LINE_ZOOM = 10;
/** Wider than half of any stroke, so that lines continue across tile edges. */
const LINE_MARGIN_PIXELS = 24;

function getPracticeHeight(point: GeoPoint): number {
  return estimateDistanceM(PADDOCK, point) < TERRAIN_RADIUS_M ? getTerrainHeight(point) : NaN;
}

/** Draws `regions` and the practice area as a JPEG. */
export async function renderTile(
  tile: Tile,
  style: TerrainStyle,
  regions: LoadedRegions,
): Promise<Buffer> {
  const gridPoints = listGridPoints(tile);
  const regionHeights = await regions.readHeights(gridPoints);
  const heights = gridPoints.map(
    (point, index) => regionHeights[index] ?? getPracticeHeight(point),
  );
  const bounds = getTileBounds(tile, LINE_MARGIN_PIXELS);
  const lines =
    tile.z >= MIN_LINE_ZOOM
      ? [...findPracticeLines(bounds), ...findNetworkLines(regions.network, bounds)]
      : [];
  return sharp(paintTerrain(tile, style, heights), {
    raw: {width: TILE_PIXELS, height: TILE_PIXELS, channels: 3},
  })
    .composite(lines.length > 0 ? [{input: Buffer.from(drawLines(tile, style, lines))}] : [])
    .jpeg({quality: style === 'satellite' ? 80 : 92, chromaSubsampling: '4:4:4'})
    .toBuffer();
}
